import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { isHoldInForce } from '../../../client/hold';
import { namesOf } from '../../../client/names';
import type { Seat } from '../../../protocol/events';
import { consultedBy, onHoldAmong } from '../../../protocol/hold';
import { periods } from '../../../protocol/limits';
import { removeParticipant } from '../../api/sessions';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useNow,
  useToast,
} from '../../hooks';
import { mediaRoom, useMediaState } from '../../media';
import { resumeCall } from '../../store/hold';
import { Clock } from '../Clock';
import { Banner, ErrorBanner } from '../kit';

type Props = { seat: Seat };

/** Whether the wait has grown long. A toast, which fullscreen does not hide, says so each time it grows as much again. */
function useReminder(since: number, names: string): boolean {
  const { t } = useTranslation('hold');
  const toast = useToast();
  const reminders = Math.floor((useNow() - since) / periods.holdReminder);
  useEffect(() => {
    if (reminders > 0 && names) {
      toast(t('reminder', { names }));
    }
  }, [reminders, names, t, toast]);
  return reminders > 0;
}

function Held({ seat, since }: Props & { since: number }): ReactElement {
  const { t } = useTranslation('hold');
  const dispatch = useAppDispatch();
  const { id: sessionId, participants, hold } = seat.session;
  const inForce = isHoldInForce(seat, useMediaState(mediaRoom));
  const names = namesOf(onHoldAmong(participants));
  const isLong = useReminder(since, names);
  const letGo = useAction((id: string) => removeParticipant(sessionId, id));
  const sending = participants.filter(
    ({ id }) => id !== seat.id && hold?.waitingFor.includes(id),
  );

  function text(): string {
    if (!names) {
      return t('nobody');
    }
    if (inForce) {
      return t('onHold', { names });
    }
    return sending.length > 0
      ? t('waitingFor', { names: namesOf(sending) })
      : t('asking');
  }

  const consulting = participants.some(
    ({ id, place }) => id !== seat.id && place === 'aside',
  );
  const actions = [
    ...consultedBy(participants, seat.id).map(({ id, displayName: name }) => ({
      label: t('letGo', { name }),
      busy: letGo.busy,
      onPress: () => letGo.run(id),
    })),
    { label: t('together'), onPress: () => dispatch(resumeCall(sessionId)) },
  ];
  return (
    <>
      <Banner
        tone={isLong || sending.length > 0 ? 'warning' : 'neutral'}
        icon="pause-circle-outline"
        text={text()}
        actions={consulting ? actions : []}
      >
        <Clock
          since={since}
          variant="detail"
          color="label"
          style={styles.clock}
        />
      </Banner>
      <ErrorBanner error={letGo.error} onDismiss={letGo.clear} />
    </>
  );
}

/** Who is on hold and for how long, and the ways out of a consultation. */
export function HoldBanner({ seat }: Props): ReactElement | null {
  const { t } = useTranslation('hold');
  const asked = useAppSelector(state => state.holdAsked);
  const { hold } = seat.session;
  if (hold) {
    return <Held seat={seat} since={hold.since} />;
  }
  return asked ? (
    <Banner icon="pause-circle-outline" text={t('asking')} />
  ) : null;
}

const styles = StyleSheet.create({ clock: { marginRight: space.sm } });
