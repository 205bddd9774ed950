import type { JSX } from 'preact';
import { formatMoment } from '../moment';
import { t } from '../strings';
import { Title } from '../ui/Title';

type Props = { startsAt: number; offline: boolean };

/** The wait for an appointment's time, before there is any place in a queue. */
export function Early({ startsAt, offline }: Props): JSX.Element {
  return (
    <div class="intro" role="status">
      <Title text={t('earlyTitle')} />
      <p class="lead">{t('appointmentAt', { time: formatMoment(startsAt) })}</p>
      <p class="lead">{t('waitingText')}</p>
      {offline && <p class="note">{t('reconnecting')}</p>}
    </div>
  );
}
