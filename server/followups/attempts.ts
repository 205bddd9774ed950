import { Refusal } from '../../protocol/errors';
import { getAgent } from '../agents/views';
import type { Db } from '../base/db/open';
import { insertRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import type { FollowUpRow } from '../schema/tables/followUps';
import { closeFollowUp, updateFollowUp } from './rows';
import { listOwnerIds } from './views';

/** One that this agent may act on, as its owner or a supervisor, and that nobody is dialling. */
async function getOwnFollowUp(
  { tx, org }: Change,
  agentId: string,
  id: string,
): Promise<FollowUpRow> {
  const followUp = await tx
    .selectFrom('followUps')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const mayAct =
    (await listOwnerIds(tx, agentId)).includes(followUp.ownerId) ||
    (await getAgent(tx, agentId)).role === 'supervisor';
  if (!mayAct) {
    throw new Refusal('not_found');
  }
  if (followUp.takenBy) {
    throw new Refusal('followup_taken');
  }
  return followUp;
}

export async function getFollowUpToDial(
  change: Change,
  agentId: string,
  id: string,
): Promise<FollowUpRow> {
  const followUp = await getOwnFollowUp(change, agentId, id);
  if (followUp.closedAt !== null) {
    throw new Refusal('followup_closed');
  }
  return followUp;
}

/** The agent has it to themselves until the dialling ends. */
export async function beginAttempt(
  change: Change,
  followUp: FollowUpRow,
  agentId: string,
  sessionId: string,
): Promise<void> {
  await insertRow(change.tx, 'followUpCalls', {
    sessionId,
    followUpId: followUp.id,
  });
  await updateFollowUp(change, followUp, { takenBy: agentId });
}

export function findDialledFollowUp(
  db: Db,
  sessionId: string,
): Promise<FollowUpRow | undefined> {
  return db
    .selectFrom('followUpCalls')
    .innerJoin('followUps', 'followUps.id', 'followUpCalls.followUpId')
    .selectAll('followUps')
    .where('followUpCalls.sessionId', '=', sessionId)
    .executeTakeFirst();
}

/** The person is talking to an agent, in this session. */
async function reachFollowUp(
  change: Change,
  followUp: FollowUpRow,
  call: { sessionId: string; agentId: string | null },
): Promise<void> {
  const { cause, closedAt, requestId, ownerId, createdAt } = followUp;
  if (cause === 'callback' && closedAt === null) {
    change.record({
      ...call,
      kind: 'callback_reached',
      requestId,
      skillId: ownerId,
      lastedMs: change.now - createdAt,
    });
  }
  await closeFollowUp(change, followUp, 'reached');
}

/** A dialling is over. If it was for a follow-up, an answer closes that, and anything else leaves it open. */
export async function endAttempt(
  change: Change,
  sessionId: string,
  isAnswered: boolean,
): Promise<void> {
  const followUp = await findDialledFollowUp(change.tx, sessionId);
  if (!followUp) {
    return;
  }
  await updateFollowUp(change, followUp, { takenBy: null });
  if (isAnswered) {
    const agentId = followUp.takenBy;
    await reachFollowUp(change, followUp, { sessionId, agentId });
  } else {
    await change.tx
      .updateTable('followUpCalls')
      .set({ missedAt: change.now })
      .where('sessionId', '=', sessionId)
      .execute();
  }
}

/** The person called back after this dialling rang out, and was answered. */
export async function reachByReturn(
  change: Change,
  dialledId: string,
  call: { sessionId: string; agentId: string },
): Promise<void> {
  const followUp = await findDialledFollowUp(change.tx, dialledId);
  if (followUp) {
    await reachFollowUp(change, followUp, call);
  }
}

/** Closes one without a call. */
export async function dismissFollowUp(
  change: Change,
  agentId: string,
  id: string,
): Promise<void> {
  const followUp = await getOwnFollowUp(change, agentId, id);
  await closeFollowUp(change, followUp, 'dismissed');
}
