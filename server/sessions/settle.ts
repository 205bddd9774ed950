import { updateRow } from '../base/db/rows';
import { queueWebhook } from '../delivery/outbox';
import type { Change } from '../desk/change';
import { resume } from '../hold/hold';
import { endInvitation, settleInvitations } from '../invitations/end';
import {
  type Call,
  hasAgent,
  pendingInvitations,
  pendingTransfer,
  readCall,
} from '../seats/call';
import { leaveSeat } from '../seats/leave';
import { settleConsultations } from '../transfers/consultation';
import { dropTransfer, settleTransfer } from '../transfers/end';

function hasReasonToGoOn(call: Call): boolean {
  if (call.session.state === 'connecting') {
    return hasAgent(call) && pendingInvitations(call).length > 0;
  }
  const awaitsSkill = Boolean(pendingTransfer(call)?.toSkillId);
  return (hasAgent(call) && call.seated.length > 1) || awaitsSkill;
}

export async function endSession(
  change: Change,
  call: Call,
  told?: 'ended_by_supervisor',
): Promise<void> {
  await resume(change, call);
  const { id: sessionId, requestId } = call.session;
  const dialling = call.session.state === 'connecting';
  const failed = change.exits.some(
    ({ seat, reason }) =>
      seat.sessionId === sessionId && reason === 'connection_lost',
  );
  for (const invitation of pendingInvitations(call)) {
    await endInvitation(change, invitation, 'cancelled');
  }
  const transfer = pendingTransfer(call);
  if (transfer) {
    await dropTransfer(change, transfer, 'cancelled');
  }
  const unanswered =
    call.invitations[0]?.state === 'declined' ? 'declined' : 'no_answer';
  for (const seat of call.seated) {
    await leaveSeat(change, seat, 'session_ended', {
      failed,
      told: dialling ? unanswered : told,
    });
  }
  const state = failed || (dialling && hasAgent(call)) ? 'failed' : 'ended';
  await updateRow(change.tx, 'sessions', sessionId, {
    state,
    endedAt: change.now,
  });
  change.record({ kind: 'ended', sessionId, requestId, reason: state });
  await queueWebhook(change, 'call.ended', sessionId);
}

/** After each command: ends the transfers, invitations, holds and sessions that it left without a purpose. */
export async function settleSessions(change: Change): Promise<void> {
  for (const sessionId of change.unsettled) {
    let call = await readCall(change.tx, sessionId);
    await settleConsultations(change, call);
    const changes = [
      await settleTransfer(change, call),
      await settleInvitations(change, call),
    ];
    if (changes.includes(true)) {
      call = await readCall(change.tx, sessionId);
    }
    if (call.session.endedAt === null && !hasReasonToGoOn(call)) {
      await endSession(change, call);
    } else if (!hasAgent(call)) {
      await resume(change, call);
    }
  }
}
