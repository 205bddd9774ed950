import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import { contentOf, scaleToFit } from '../../../client/cobrowse/view';
import { mirrorLabels, type Words } from '../../../client/cobrowse/wording';
import type { Viewport } from '../../../protocol/cobrowse';
import { fetchRecorder } from '../../api/cobrowse';
import { CobrowseMirror } from '../../platform/views/CobrowseMirror';
import { CobrowsePage } from '../../platform/views/CobrowsePage';
import { colors } from '../../theme';

type Props = {
  cobrowsing: Cobrowsing;
  viewport: Viewport;
  ownsViewport: boolean;
  progress: number | null;
  /** Drawn over the page, since taking room from it would rescale it. */
  children: ReactNode;
};

/** The live page or its mirror, laid out at the shared viewport and scaled to fit. */
export function PageRoom({
  cobrowsing,
  viewport,
  ownsViewport,
  progress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('cobrowse');
  const [room, setRoom] = useState<Viewport | null>(null);
  useEffect(
    () => cobrowsing.offerRoom(ownsViewport ? room : null),
    [cobrowsing, ownsViewport, room],
  );
  const scale = room ? scaleToFit(viewport, room) : 1;
  const content = contentOf(cobrowsing.state);
  const labels = useMemo(() => mirrorLabels({ t: t as Words['t'] }), [t]);

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        // A closed panel measures nothing, and keeps its last size.
        layout.width > 0 && layout.height > 0 && setRoom(layout)
      }
    >
      <View style={[styles.page, viewport, { transform: [{ scale }] }]}>
        {content?.kind === 'page' && (
          <CobrowsePage
            key={content.key}
            page={cobrowsing.page}
            title={t('page')}
            fetchRecorder={fetchRecorder}
          />
        )}
        {content?.kind === 'mirror' && (
          <CobrowseMirror
            key={content.key}
            mirror={cobrowsing.mirror}
            title={t('page')}
            url={content.url}
            labels={labels}
          />
        )}
      </View>
      {children}
      {progress !== null && (
        <View
          role="progressbar"
          aria-label={t('loading')}
          aria-valuenow={progress * 100}
          style={[styles.progress, { width: `${progress * 100}%` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.divider,
  },
  page: { position: 'absolute', backgroundColor: colors.surface },
  progress: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: 3,
    backgroundColor: colors.link,
  },
});
