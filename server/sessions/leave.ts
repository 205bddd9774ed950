import type { Events } from '../../protocol/events';
import type { Departure } from '../../protocol/sessions';
import type { VisitEnding } from '../../protocol/visits';
import { beginWrapUp, setStatus } from '../agents/status';
import { getAgent } from '../agents/views';
import { updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { leaveQueue } from '../routing/requests';
import type { ParticipantRow, SessionRow } from '../schema/tables/desk';
import { announceTransfer, endInvitation, endTransfer } from './asks';
import {
  findPendingTransfer,
  getSession,
  listInvitations,
  listSeated,
} from './queries';
import { endVisit, vacateSeat } from './seats';

type Exit = {
  reason: Departure;
  /** Someone's lost connection is what ended this person's call. */
  failed: boolean;
  told?: Events['session.left']['reason'];
};

function endingFor({ reason, failed }: Exit): VisitEnding {
  if (reason === 'session_ended' || reason === 'transferred') {
    return failed ? 'agent_lost' : 'completed';
  }
  return reason;
}

async function closeRecord(
  change: Change,
  session: SessionRow,
  seat: ParticipantRow,
  failed: boolean,
): Promise<void> {
  const { tx, now } = change;
  const answered = session.state === 'live';
  const seconds = answered
    ? Math.round((now - Math.max(seat.joinedAt, session.startedAt)) / 1000)
    : 0;
  await tx
    .updateTable('callRecords')
    .set(eb => ({
      endedAt: now,
      durationSec: eb('durationSec', '+', seconds),
      answered: answered ? 1 : 0,
      dropped: failed ? 1 : 0,
    }))
    .where('sessionId', '=', session.id)
    .where('agentId', '=', seat.userId)
    .execute();
  if (answered) {
    await beginWrapUp(change, seat.userId, session.id);
  } else {
    const { statusBeforeDialling } = await getAgent(tx, seat.userId);
    await setStatus(change, seat.userId, statusBeforeDialling ?? 'available');
  }
}

async function release(
  change: Change,
  session: SessionRow,
  seat: ParticipantRow,
  exit: Exit,
): Promise<void> {
  await vacateSeat(change, seat, exit.reason);
  change.emit(audience.user(seat.userId), 'session.left', {
    ...change.stamp,
    sessionId: session.id,
    reason: exit.told ?? exit.reason,
  });
  if (seat.kind === 'agent') {
    await closeRecord(change, session, seat, exit.failed);
  } else {
    await endVisit(change, seat.userId, endingFor(exit));
  }
}

/** A pending transfer cannot outlive its customer, and outlives its sender only in a queue. */
async function settleTransfer(
  change: Change,
  session: SessionRow,
  leaver: ParticipantRow,
): Promise<void> {
  const transfer = await findPendingTransfer(change.tx, session.id);
  if (!transfer) {
    return;
  }
  if (leaver.userId === session.requestId) {
    await closeOfferWhere(change, 'transferId', transfer.id, 'caller_left');
    await endTransfer(change, transfer, 'cancelled');
    if (transfer.toSkillId) {
      await leaveQueue(change, session.requestId, { state: 'abandoned' });
    }
  } else if (leaver.userId === transfer.fromAgentId && !transfer.toSkillId) {
    await endTransfer(change, transfer, 'cancelled');
  } else if (leaver.userId === transfer.fromAgentId && transfer.warm) {
    const cold = { warm: 0, expiresAt: null } as const;
    await change.tx
      .updateTable('transfers')
      .set(cold)
      .where('id', '=', transfer.id)
      .execute();
    announceTransfer(change, { ...transfer, ...cold });
  }
}

/** Ends a session that no longer has a reason to go on. */
export async function settleSession(
  change: Change,
  sessionId: string,
  failed = false,
): Promise<void> {
  const { tx, now } = change;
  const session = await getSession(tx, sessionId);
  const seated = await listSeated(tx, sessionId);
  const invitations = await listInvitations(tx, sessionId);
  const pending = invitations.filter(({ state }) => state === 'pending');
  const transfer = await findPendingTransfer(tx, sessionId);

  const hasAgent = seated.some(({ kind }) => kind === 'agent');
  const dialling = session.state === 'connecting';
  const goesOn = dialling
    ? hasAgent && pending.length > 0
    : (hasAgent && seated.length > 1) || transfer?.toSkillId;
  if (goesOn || session.endedAt !== null) {
    return;
  }

  for (const invitation of pending) {
    await endInvitation(change, invitation, 'cancelled');
  }
  if (transfer) {
    await endTransfer(change, transfer, 'cancelled');
  }
  const unanswered =
    invitations[0]?.state === 'declined' ? 'declined' : 'no_answer';
  for (const seat of seated) {
    await release(change, session, seat, {
      reason: 'session_ended',
      failed,
      told: dialling ? unanswered : undefined,
    });
  }
  await updateRow(tx, 'sessions', sessionId, {
    state: failed || (dialling && hasAgent) ? 'failed' : 'ended',
    endedAt: now,
  });
}

/** Takes one person out, and ends the session if that leaves no call. */
export async function leaveSession(
  change: Change,
  seat: ParticipantRow,
  reason: Departure,
): Promise<void> {
  const session = await getSession(change.tx, seat.sessionId);
  const failed = reason === 'connection_lost';
  await release(change, session, seat, { reason, failed });
  await settleTransfer(change, session, seat);
  await settleSession(change, session.id, failed);
}
