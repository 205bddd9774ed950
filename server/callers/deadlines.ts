import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { deadline } from '../desk/timers';
import { closeOfferWhere } from '../offers/ring';
import { findOpenStay } from '../queue/stays';
import type { SeatRow } from '../schema/tables/calls';
import type { VisitRow } from '../schema/tables/queue';
import { hasAgent, readCall } from '../seats/call';
import { keepSeatUntil } from '../seats/keep';
import { leaveSeat } from '../seats/leave';
import { getVisit } from '../visits/visits';
import { endWait, giveUpWait } from './leave';
import { keepPlace, markDropped } from './visitorSocket';

/** A request with nobody behind it stops ringing, and is nobody's miss. */
async function neverConnected(change: Change, visit: VisitRow): Promise<void> {
  await markDropped(change, visit);
  await closeOfferWhere(change, 'requestId', visit.id, 'caller_disconnected');
}

async function losePlace(
  change: Change,
  { id, queueAt }: VisitRow,
): Promise<void> {
  if (queueAt !== null || (await findOpenStay(change.tx, id))) {
    await endWait(change, id, 'place_lost');
  } else {
    await updateRow(change.tx, 'visits', id, { placeLostAt: null });
  }
}

/** A seat's grace is over. A customer who is only waiting for a transfer keeps it as long as their place. */
async function releaseSeat(change: Change, seat: SeatRow): Promise<void> {
  const { tx } = change;
  const { userId } = seat;
  const onlyWaits =
    (await findOpenStay(tx, userId)) &&
    !hasAgent(await readCall(tx, seat.sessionId));
  if (onlyWaits) {
    const { placeLostAt } = await getVisit(tx, userId);
    const until = placeLostAt ?? (await keepPlace(change, userId));
    await keepSeatUntil(change, seat, until);
  } else {
    await leaveSeat(change, seat, 'connection_lost');
  }
}

export const callerDeadlines = [
  deadline('stays', 'expiresAt', (change, { requestId }) =>
    giveUpWait(change, requestId, 'expired'),
  ),
  deadline('visits', 'connectBy', neverConnected),
  deadline('visits', 'placeLostAt', losePlace),
  deadline('seats', 'releaseAt', releaseSeat),
];
