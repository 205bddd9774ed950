import type { JSX } from 'preact';
import type { QueuePlace } from '../../protocol/queue';
import type { Visit } from '../../protocol/visits';
import { closedLine } from '../hours/closedLine';
import { t } from '../strings';
import { Title } from '../ui/Title';
import type { VisitState } from '../visit/state';
import { Early } from './Early';
import { PLACE_KEPT_MINUTES, placeLine, waitLine } from './wording';

type Props = { visit: Visit; state: VisitState };

function Prospects({
  place: { agentsOnline, closed },
  topic,
}: {
  place: QueuePlace;
  topic: string;
}): JSX.Element | null {
  if (agentsOnline) {
    return closed ? <p class="note">{t('closedWhileWaiting')}</p> : null;
  }
  return (
    <p class="note">
      {closed
        ? `${t('topicClosed', { topic })}. ${closedLine(closed)}`
        : t('nobodyOnline', { topic })}
    </p>
  );
}

export function Waiting({ visit, state }: Props): JSX.Element {
  const { place, link } = state;
  const topic = visit.skillName ?? '';
  const offline = link.status !== 'online';
  if (visit.startsAt) {
    return <Early startsAt={visit.startsAt} offline={offline} />;
  }
  return (
    <div class="intro" role="status">
      <p class="eyebrow">
        <span class="pulse" />
        {t('waitingAs', { name: visit.displayName, topic })}
      </p>
      <Title text={visit.ringing ? t('ringing') : placeLine(place)} />
      {!offline && !visit.ringing && place?.wait && (
        // It changes too often to be read out each time.
        <p aria-live="off">{waitLine(place.wait)}</p>
      )}
      <p class="lead">{t('waitingText')}</p>
      {offline && (
        <p class="note">{t('placeKept', { count: PLACE_KEPT_MINUTES })}</p>
      )}
      {!offline && place && <Prospects place={place} topic={topic} />}
    </div>
  );
}
