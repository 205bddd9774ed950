import { Refusal } from '../../protocol/errors';
import type { Change } from '../desk/change';
import { tellNamedAgent } from '../links/appointments';
import { closeOfferWhere } from '../offers/ring';
import { endStay, findOpenStay } from '../queue/stays';
import { hasAgent, pendingTransfer, readCall } from '../seats/call';
import { leaveSeat } from '../seats/leave';
import { findSeat } from '../seats/queries';
import { dropTransfer } from '../transfers/end';
import { endVisit, getVisit } from '../visits/visits';
import { getStanding, isWaiting } from './views';

const STAY_ENDINGS = {
  left: 'abandoned',
  callback: 'deferred',
  place_lost: 'abandoned',
  expired: 'expired',
  turned_away: 'removed',
} as const;

/** Takes a customer out of the queue, and out of the session they were waiting in. */
export async function endWait(
  change: Change,
  id: string,
  ending: keyof typeof STAY_ENDINGS,
): Promise<void> {
  const state = STAY_ENDINGS[ending];
  const withdrawal =
    state === 'abandoned' || state === 'deferred' ? 'caller_left' : 'cancelled';
  await closeOfferWhere(change, 'requestId', id, withdrawal);
  await endStay(change, id, state);
  const seat = await findSeat(change.tx, id);
  if (seat) {
    await leaveSeat(change, seat, 'left');
  }
  const { linkId } = await getVisit(change.tx, id);
  await endVisit(change, id, ending);
  if (linkId) {
    await tellNamedAgent(change, linkId);
  }
}

/** The desk stops a wait. A customer who is talking to someone meanwhile loses only the transfer. */
export async function giveUpWait(
  change: Change,
  id: string,
  ending: 'expired' | 'turned_away',
): Promise<void> {
  const seat = await findSeat(change.tx, id);
  const call = seat && (await readCall(change.tx, seat.sessionId));
  const transfer = call && hasAgent(call) && pendingTransfer(call);
  if (transfer) {
    const state = ending === 'expired' ? 'expired' : 'cancelled';
    await dropTransfer(change, transfer, state);
  } else {
    await endWait(change, id, ending);
  }
}

/** A supervisor takes a call out of the queue. It may have ended meanwhile, but not been answered. */
export async function removeWaitingCall(
  change: Change,
  id: string,
): Promise<void> {
  const { tx, org } = change;
  await tx
    .selectFrom('requests')
    .select('id')
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (await findOpenStay(tx, id)) {
    await giveUpWait(change, id, 'turned_away');
  } else if (await findSeat(tx, id)) {
    throw new Refusal('already_answered');
  }
}

/** The customer or guest hangs up, at any stage. */
export async function visitorLeaves(change: Change, id: string): Promise<void> {
  const seat = await findSeat(change.tx, id);
  if (seat) {
    await leaveSeat(change, seat, 'left');
  } else if (isWaiting(await getStanding(change.tx, id))) {
    await endWait(change, id, 'left');
  }
}
