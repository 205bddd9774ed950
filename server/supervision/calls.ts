import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import type { Session } from '../../protocol/sessions';
import { graceWithoutSocket, updateAgent } from '../agents/status';
import { getAgent } from '../agents/views';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import { openOfferWhere } from '../offers/ring';
import type { AgentRow } from '../schema/tables/desk';
import { type Call, readCall, readCalls, isFull } from '../seats/call';
import { findSeat, getOwnSeat } from '../seats/queries';
import { seatAgent } from '../seats/take';
import { particularsOf } from '../seats/views';
import { acceptOffer } from '../sessions/accept';
import { endSession } from '../sessions/settle';
import { sessionView } from '../sessions/views';
import { endHelp } from './help';

async function getAnsweredCall(change: Change, id: string): Promise<Call> {
  const [call] = await readCalls(change.tx, [id]);
  if (call?.session.orgId !== change.org.id) {
    throw new Refusal('not_found');
  }
  if (call.session.state === 'connecting') {
    throw new Refusal('not_answered_yet');
  }
  return call;
}

/** An invitation to this very call already keeps them a seat. */
async function seatSupervisor(
  change: Change,
  call: Call,
  { id }: AgentRow,
): Promise<void> {
  const offer = await openOfferWhere(change.tx, 'agentId', id);
  if (offer?.invitationId && offer.sessionId === call.session.id) {
    await acceptOffer(change, id, offer.id);
    return;
  }
  if (isFull(call)) {
    throw new Refusal('session_full');
  }
  await withdrawOfferOf(change, id);
  await seatAgent(change, call.session, id, randomUUID());
}

/** A supervisor takes a seat like anyone else, so nobody listens unseen. */
export async function joinCall(
  change: Change,
  supervisorId: string,
  sessionId: string,
): Promise<Session> {
  const { tx } = change;
  const call = await getAnsweredCall(change, sessionId);
  const supervisor = await getAgent(tx, supervisorId);
  const present = await findSeat(tx, supervisorId);
  if (present?.sessionId === sessionId) {
    change.isRepeat = true;
    return sessionView(change, call);
  }
  if (call.session.endedAt !== null) {
    throw new Refusal('call_ended');
  }
  if (present || supervisor.status === 'wrapup') {
    throw new Refusal(present ? 'in_call' : 'in_wrap_up');
  }
  await seatSupervisor(change, call, supervisor);
  await updateAgent(change, supervisorId, {
    // Someone who was not taking calls is not rung afterwards.
    afterWrapUp: supervisor.status === 'available' ? 'available' : 'away',
    ...graceWithoutSocket(change, supervisor),
  });
  const seat = await getOwnSeat(tx, supervisorId);
  await tx
    .updateTable('seats')
    .set({ supervising: 1 })
    .where('sessionId', '=', sessionId)
    .where('id', '=', seat.id)
    .execute();
  change.record({
    kind: 'supervised',
    reason: 'join',
    requestId: call.session.requestId,
    ...particularsOf(seat),
  });
  await endHelp(change, seat);
  return sessionView(change, await readCall(tx, sessionId));
}

export async function endCallForAll(
  change: Change,
  supervisorId: string,
  sessionId: string,
): Promise<void> {
  const call = await getAnsweredCall(change, sessionId);
  if (call.session.endedAt !== null) {
    change.isRepeat = true;
    return;
  }
  change.record({
    kind: 'supervised',
    reason: 'end',
    requestId: call.session.requestId,
    sessionId,
    agentId: supervisorId,
  });
  await endSession(change, call, 'ended_by_supervisor');
}
