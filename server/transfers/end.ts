import { Refusal } from '../../protocol/errors';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { deadline } from '../desk/timers';
import { closeOfferWhere, refusalOf } from '../offers/ring';
import { endStay } from '../queue/stays';
import type { SeatRow, TransferRow } from '../schema/tables/calls';
import type { OfferRow } from '../schema/tables/queue';
import {
  type Call,
  partyIdOf,
  pendingTransfer,
  readCall,
  swapsSeats,
} from '../seats/call';
import { leaveSeat } from '../seats/leave';
import { getOwnSeat, getSession } from '../seats/queries';
import { skillOfPart } from '../seats/skill';
import { seatAgent } from '../seats/take';
import { announceTransfer } from './views';

// Every way in which a pending transfer ends.

async function updateTransfer(
  change: Change,
  transfer: TransferRow,
  update: Partial<TransferRow>,
): Promise<void> {
  const stored = { ...update, expiresAt: null };
  await updateRow(change.tx, 'transfers', transfer.id, stored);
  announceTransfer(change, { ...transfer, ...stored });
}

/** It came to nothing, and the call stays with whoever is in it. */
export async function dropTransfer(
  change: Change,
  transfer: TransferRow,
  state: 'declined' | 'expired' | 'cancelled',
): Promise<void> {
  await closeOfferWhere(change, 'transferId', transfer.id, state);
  await updateTransfer(change, transfer, { state });
  const { requestId } = await getSession(change.tx, transfer.sessionId);
  if (transfer.toSkillId && requestId) {
    await endStay(change, requestId, 'withdrawn');
  }
  change.unsettled.add(transfer.sessionId);
}

/** A transfer is its sender's to cancel, for as long as they are in the call. */
export async function cancelTransfer(
  change: Change,
  by: SeatRow,
): Promise<void> {
  const call = await readCall(change.tx, by.sessionId);
  const transfer = pendingTransfer(call);
  if (!transfer) {
    return;
  }
  const sender = call.seated.find(
    ({ userId }) => userId === transfer.fromAgentId,
  );
  if (sender && sender.id !== by.id) {
    throw new Refusal('not_your_transfer');
  }
  await dropTransfer(change, transfer, 'cancelled');
}

export async function acceptTransfer(
  change: Change,
  { id: seatId, sessionId, agentId }: OfferRow,
): Promise<void> {
  const { tx } = change;
  const call = await readCall(tx, sessionId);
  const { requestId } = call.session;
  const transfer = call.transfer as TransferRow;
  await updateTransfer(change, transfer, {
    state: 'accepted',
    takenBySeatId: seatId,
  });
  if (requestId) {
    await endStay(change, requestId, 'answered', { agentId, sessionId });
    await updateRow(tx, 'requests', requestId, { agentId });
  }
  const skillName = transfer.toSkillId
    ? transfer.toName
    : call.session.skillName;
  await updateRow(tx, 'sessions', sessionId, { skillName });
  change.record({
    kind: 'transferred',
    reason: transfer.warm ? 'warm' : 'cold',
    requestId,
    sessionId,
    seatId,
    agentId: transfer.fromAgentId,
    skillId: await skillOfPart(tx, sessionId, transfer.fromAgentId),
  });
  await seatAgent(change, { ...call.session, skillName }, agentId, seatId);
  if (swapsSeats(transfer)) {
    const sender = await getOwnSeat(tx, transfer.fromAgentId, sessionId);
    await leaveSeat(change, sender, 'transferred');
  }
}

/**
 * A pending transfer ends with its colleague's refusal or its customer's leaving, and outlives its
 * sender only in a queue. Resolves to whether the transfer changed.
 */
export async function settleTransfer(
  change: Change,
  call: Call,
): Promise<boolean> {
  const transfer = pendingTransfer(call);
  if (!transfer) {
    return false;
  }
  const partyId = partyIdOf(call);
  const hasLeft = (userId: string | null): boolean =>
    change.exits.some(({ seat }) => seat.userId === userId);
  const refusal = refusalOf(change, 'transferId', transfer.id);

  if (partyId && hasLeft(partyId)) {
    await closeOfferWhere(change, 'transferId', transfer.id, 'caller_left');
    await endStay(change, partyId, 'abandoned');
    await dropTransfer(change, transfer, 'cancelled');
  } else if (refusal) {
    await dropTransfer(change, transfer, refusal);
  } else if (hasLeft(transfer.fromAgentId) && !transfer.toSkillId) {
    await dropTransfer(change, transfer, 'cancelled');
  } else if (hasLeft(transfer.fromAgentId) && transfer.warm) {
    await updateTransfer(change, transfer, { warm: 0 });
  } else {
    return false;
  }
  return true;
}

export const transferDeadline = deadline(
  'transfers',
  'expiresAt',
  (change, transfer) => dropTransfer(change, transfer, 'expired'),
);
