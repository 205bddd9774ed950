import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { findRequest, isQueued, leaveQueue } from '../routing/requests';
import type { ParticipantRow, RequestRow } from '../schema/tables/desk';
import { endTransfer } from '../sessions/asks';
import { leaveSession } from '../sessions/leave';
import { findPendingTransfer, findSeat, listSeated } from '../sessions/queries';
import { endVisit, setReleaseAt } from '../sessions/seats';
import { holdPlace } from './presence';
import { getVisitor } from './views';

async function isAttended(
  { tx }: Change,
  { sessionId }: ParticipantRow,
): Promise<boolean> {
  return (await listSeated(tx, sessionId)).some(({ kind }) => kind === 'agent');
}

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

/** Nobody answered in time. A customer who is talking to someone meanwhile loses only the transfer. */
export async function requestExpired(
  change: Change,
  { id }: RequestRow,
): Promise<void> {
  const seat = await findSeat(change.tx, id);
  const transfer =
    seat && (await findPendingTransfer(change.tx, seat.sessionId));
  if (transfer && (await isAttended(change, seat))) {
    await endTransfer(change, transfer, 'expired');
  } else {
    await endWait(change, id, 'expired');
  }
}

/** A seat's grace is over. A customer who is only waiting for a transfer keeps it as long as their place. */
export async function releaseSeat(
  change: Change,
  seat: ParticipantRow,
): Promise<void> {
  const { userId } = seat;
  if (
    isQueued(await findRequest(change.tx, userId)) &&
    !(await isAttended(change, seat))
  ) {
    const { placeLostAt } = await getVisitor(change.tx, userId);
    const until = placeLostAt ?? (await holdPlace(change, userId));
    await setReleaseAt(change, userId, until);
  } else {
    await leaveSession(change, seat, 'connection_lost');
  }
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
