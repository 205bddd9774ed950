import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/kit/Text';
import { StageFrame } from '../platform/views/StageFrame';
import { colors, space } from '../theme';
import { type StageGreeting, stageRoom } from './StageRoom';

type Props = {
  serverUrl: string;
  /** Told on each load of the stage which side is too old for the other, if either is. */
  onOutdated?: (which: Exclude<StageGreeting, 'ready'> | null) => void;
};
type Status = StageGreeting | 'loading' | 'unreachable';

/** An iframe reports no failure, so a stage that stays silent is loaded again too. */
const RELOAD_AFTER_MS = {
  loading: 15_000,
  unreachable: 2000,
  appOutdated: 60_000,
  serverOutdated: 60_000,
};

/** The video, in a frame that fills its parent. Mount it once: unmounting ends the call. */
export function Stage({ serverUrl, onOutdated }: Props): ReactElement {
  const { t } = useTranslation('stage');
  const [status, setStatus] = useState<Status>('loading');
  const [loads, setLoads] = useState(0);

  const reload = useCallback(() => {
    setLoads(count => count + 1);
    setStatus('loading');
  }, []);

  const receive = useCallback(
    (json: string, reply: (json: string) => void) => {
      const greeting = stageRoom.receive(json, reply);
      if (greeting) {
        setStatus(greeting);
        onOutdated?.(greeting === 'ready' ? null : greeting);
      }
    },
    [onOutdated],
  );

  function lose(cause: string): void {
    stageRoom.detach(cause);
    // A call may be waiting, so only a stage that never worked waits its turn.
    if (status === 'ready') {
      reload();
    } else {
      setStatus('unreachable');
    }
  }

  useEffect(() => {
    if (status !== 'ready') {
      const timer = setTimeout(reload, RELOAD_AFTER_MS[status]);
      return () => clearTimeout(timer);
    }
  }, [status, loads, reload]);

  useEffect(() => () => stageRoom.detach('closed'), []);

  return (
    <View style={styles.stage}>
      <StageFrame
        key={loads}
        url={`${serverUrl}/stage/`}
        title={t('title')}
        onMessage={receive}
        onLost={lose}
      />
      {status !== 'ready' && (
        <View role="status" style={styles.cover}>
          <Text color="onInk" style={styles.words}>
            {t(status)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.ink,
  },
  words: { textAlign: 'center' },
});
