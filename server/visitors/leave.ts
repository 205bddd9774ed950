import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { findRequest, isQueued, leaveQueue } from '../routing/requests';
import { leaveSession } from '../sessions/leave';
import { findSeat } from '../sessions/queries';
import { endVisit } from '../sessions/seats';

/** Takes a customer out of the queue, and out of the session they were waiting in. */
export async function endWait(
  change: Change,
  id: string,
  ending: 'left' | 'expired' | 'place_lost',
): Promise<void> {
  const expired = ending === 'expired';
  await closeOfferWhere(
    change,
    'requestId',
    id,
    expired ? 'cancelled' : 'caller_left',
  );
  const seat = await findSeat(change.tx, id);
  if (seat) {
    await leaveSession(change, seat, 'left');
  }
  await leaveQueue(change, id, { state: expired ? 'expired' : 'abandoned' });
  await endVisit(change, id, ending);
}

/** The customer or guest hangs up, at any stage. */
export async function visitorLeaves(change: Change, id: string): Promise<void> {
  const seat = await findSeat(change.tx, id);
  if (seat) {
    await leaveSession(change, seat, 'left');
  } else if (isQueued(await findRequest(change.tx, id))) {
    await endWait(change, id, 'left');
  }
}
