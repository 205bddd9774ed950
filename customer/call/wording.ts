import { periods } from '../../protocol/limits';
import type { QueuePlace, WaitRange } from '../../protocol/queue';
import { t } from '../strings';

/** How long a closed or offline page keeps its place in the queue. */
export const PLACE_KEPT_MINUTES = periods.queuePlaceGrace / 60_000;

export function placeLine(place: QueuePlace | null): string {
  if (!place) {
    return t('inQueue');
  }
  const { position, agentsOnline } = place;
  // "Next" is a promise, which needs someone there to keep it.
  return position === 1 && agentsOnline
    ? t('next')
    : t('position', { position });
}

export function waitLine({
  fromMinutes: from,
  toMinutes: to,
}: WaitRange): string {
  return from === 0 ? t('waitUpTo', { to }) : t('waitBetween', { from, to });
}
