import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { limits, periods } from '../../protocol/limits';
import type { NewTransfer, Transfer } from '../../protocol/sessions';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { getReadyColleague, openOffers } from '../offers/ring';
import { isOnline } from '../routing/counts';
import {
  enqueue,
  getActiveSkill,
  getRequest,
  leaveQueue,
  requeue,
} from '../routing/requests';
import type {
  OfferRow,
  ParticipantRow,
  RequestRow,
  TransferRow,
} from '../schema/tables/desk';
import { announceTransfer, endTransfer } from './asks';
import { leaveSession, settleSession } from './leave';
import {
  findPendingTransfer,
  findSeat,
  getOwnSeat,
  getSession,
} from './queries';
import { seatAgent } from './seats';
import {
  readSession,
  type SessionView,
  swapsSeats,
  transferView,
} from './views';

type Target = Pick<
  TransferRow,
  'toAgentId' | 'toSkillId' | 'toName' | 'formerSkillId' | 'formerPriority'
>;

async function assertSomeoneOnline(
  { tx }: Change,
  skillId: string,
  seated: ParticipantRow[],
): Promise<void> {
  const someone = await tx
    .selectFrom('agentSkills')
    .innerJoin('agents', 'agents.id', 'agentSkills.agentId')
    .select('agentId')
    .where('skillId', '=', skillId)
    .where(
      'agentId',
      'not in',
      seated.map(({ userId }) => userId),
    )
    .where(isOnline)
    .limit(1)
    .executeTakeFirst();
  if (!someone) {
    throw new Refusal('nobody_online');
  }
}

/** The customer's request. An outbound call gets one now, for whoever was dialled. */
async function requestToQueue(
  change: Change,
  { session, seated }: SessionView,
  skillId: string,
): Promise<RequestRow> {
  const visitors = seated.filter(({ kind }) => kind !== 'agent');
  const party = session.requestId
    ? visitors.find(({ userId }) => userId === session.requestId)
    : visitors[0];
  if (!party) {
    throw new Refusal('nobody_to_transfer');
  }
  const id = party.userId;
  if (!session.requestId) {
    await enqueue(change, {
      id,
      skillId,
      customerName: party.displayName,
      channel: 'web',
      priority: 0,
      origin: null,
    });
    await updateRow(change.tx, 'sessions', session.id, { requestId: id });
  }
  return getRequest(change.tx, id);
}

async function sendToQueue(
  change: Change,
  view: SessionView,
  from: ParticipantRow,
  skillId: string,
): Promise<Target> {
  const skill = await getActiveSkill(change, skillId);
  await assertSomeoneOnline(change, skillId, view.seated);
  const request = await requestToQueue(change, view, skillId);
  await requeue(change, request, skillId, from.userId);
  return {
    toAgentId: null,
    toSkillId: skillId,
    toName: skill.name,
    formerSkillId: request.skillId,
    formerPriority: request.priority,
  };
}

async function chooseColleague(
  change: Change,
  from: ParticipantRow,
  agentId: string,
): Promise<Target> {
  const { displayName } = await getReadyColleague(change, from.userId, agentId);
  return {
    toAgentId: agentId,
    toSkillId: null,
    toName: displayName,
    formerSkillId: null,
    formerPriority: null,
  };
}

export async function startTransfer(
  change: Change,
  from: ParticipantRow,
  input: NewTransfer,
): Promise<Transfer> {
  const { tx, org, now } = change;
  const { toAgentId, toSkillId, warm } = input;
  const view = await readSession(change, from.sessionId);
  const { session } = view;
  if (session.state !== 'live') {
    throw new Refusal('not_answered_yet');
  }
  if (session.transfer?.state === 'pending') {
    throw new Refusal('transfer_pending');
  }
  if (warm && session.seatsTaken >= limits.participants) {
    throw new Refusal('session_full');
  }

  const leavesNow = Boolean(toSkillId) && !warm;
  const expiresAt = now + periods.transfer;
  const transfer: TransferRow = {
    id: randomUUID(),
    orgId: org.id,
    sessionId: session.id,
    fromAgentId: from.userId,
    fromName: from.displayName,
    ...(toSkillId
      ? await sendToQueue(change, view, from, toSkillId)
      : await chooseColleague(change, from, toAgentId as string)),
    warm: warm ? 1 : 0,
    note: input.note?.trim() || null,
    state: 'pending',
    createdAt: now,
    arrival: org.revision,
    expiresAt: leavesNow ? null : expiresAt,
  };
  await tx.insertInto('transfers').values(transfer).execute();
  announceTransfer(change, transfer);

  if (toAgentId) {
    const { partyName: customerName, skillName } = session;
    const card = {
      customerName,
      skillName,
      channel: null,
      fromName: from.displayName,
      note: transfer.note,
      warm,
    };
    await openOffers(change, [
      {
        agentId: toAgentId,
        kind: 'transfer',
        sessionId: session.id,
        transferId: transfer.id,
        card,
        expiresAt,
      },
    ]);
  } else if (leavesNow) {
    await leaveSession(change, from, 'transferred');
  }
  return transferView(transfer);
}

export async function acceptTransfer(
  change: Change,
  transfer: TransferRow,
  offer: OfferRow,
): Promise<void> {
  const { tx } = change;
  const { sessionId } = transfer;
  await endTransfer(change, transfer, 'accepted');
  const { requestId } = await getSession(tx, sessionId);
  // A customer who left a call that went on without them may be in another by now.
  if (requestId && (await findSeat(tx, requestId))?.sessionId === sessionId) {
    await leaveQueue(change, requestId, {
      state: 'connected',
      agentId: offer.agentId,
    });
  }
  if (transfer.toSkillId) {
    await updateRow(tx, 'sessions', sessionId, { skillName: transfer.toName });
  }
  await seatAgent(change, sessionId, offer.agentId, offer.id);
  if (swapsSeats(transfer)) {
    const sender = await getOwnSeat(tx, transfer.fromAgentId, sessionId);
    await leaveSession(change, sender, 'transferred');
  }
}

export async function cancelTransfer(
  change: Change,
  { sessionId }: ParticipantRow,
): Promise<void> {
  const transfer = await findPendingTransfer(change.tx, sessionId);
  if (transfer) {
    await endTransfer(change, transfer, 'cancelled');
    await settleSession(change, sessionId);
  }
}
