import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { NewTransfer, Transfer } from '../../protocol/sessions';
import { isOnline } from '../agents/readiness';
import { insertRow, updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { getReadyColleague, ringColleague } from '../offers/ring';
import { getActiveSkill, requeue } from '../queue/stays';
import type { SeatRow, TransferRow } from '../schema/tables/calls';
import {
  type Call,
  pendingTransfer,
  readCall,
  hasPartyLeft,
  isFull,
  partyIdOf,
} from '../seats/call';
import { leaveSeat } from '../seats/leave';
import { cardOf } from '../seats/views';
import { announceTransfer, transferView } from './views';

type Target = Pick<TransferRow, 'toAgentId' | 'toSkillId' | 'toName'>;

async function assertSomeoneOnline(
  { tx }: Change,
  skillId: string,
  { seated }: Call,
): Promise<void> {
  await tx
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
    .executeTakeFirstOrThrow(() => new Refusal('nobody_online'));
}

/** The customer's request. An outbound call gets one now, for whoever was dialled. */
async function requestToQueue(
  { tx, org, now }: Change,
  call: Call,
): Promise<string> {
  const { session, seated } = call;
  const partyId = partyIdOf(call);
  const party = seated.find(({ kind, userId }) =>
    partyId ? userId === partyId : kind !== 'agent',
  );
  if (!party) {
    throw new Refusal('nobody_to_transfer');
  }
  const id = party.userId;
  if (!session.requestId) {
    await insertRow(tx, 'requests', {
      id,
      orgId: org.id,
      customerName: party.displayName,
      channel: 'web',
      createdAt: now,
    });
    await updateRow(tx, 'sessions', session.id, { requestId: id });
  }
  return id;
}

async function sendToQueue(
  change: Change,
  call: Call,
  from: SeatRow,
  skillId: string,
): Promise<Target> {
  const skill = await getActiveSkill(change, skillId);
  await assertSomeoneOnline(change, skillId, call);
  const requestId = await requestToQueue(change, call);
  await requeue(change, requestId, { skillId, by: from.userId });
  return { toAgentId: null, toSkillId: skillId, toName: skill.name };
}

async function chooseColleague(
  change: Change,
  from: SeatRow,
  agentId: string,
): Promise<Target> {
  const { displayName } = await getReadyColleague(change, from.userId, agentId);
  return { toAgentId: agentId, toSkillId: null, toName: displayName };
}

export async function startTransfer(
  change: Change,
  from: SeatRow,
  input: NewTransfer,
): Promise<Transfer> {
  const { tx, org, now } = change;
  const { toAgentId, toSkillId, warm } = input;
  const call = await readCall(tx, from.sessionId);
  if (call.session.state !== 'live') {
    throw new Refusal('not_answered_yet');
  }
  if (pendingTransfer(call)) {
    throw new Refusal('transfer_pending');
  }
  if (hasPartyLeft(call)) {
    throw new Refusal('party_left');
  }
  if (warm && isFull(call)) {
    throw new Refusal('session_full');
  }

  const leavesNow = Boolean(toSkillId) && !warm;
  const expiresAt = now + periods.transfer;
  const transfer: TransferRow = {
    id: randomUUID(),
    orgId: org.id,
    sessionId: from.sessionId,
    fromAgentId: from.userId,
    fromName: from.displayName,
    ...(toSkillId
      ? await sendToQueue(change, call, from, toSkillId)
      : await chooseColleague(change, from, toAgentId as string)),
    warm: warm ? 1 : 0,
    note: input.note?.trim() || null,
    state: 'pending',
    takenBySeatId: null,
    createdAt: now,
    arrival: org.revision,
    expiresAt: leavesNow ? null : expiresAt,
  };
  await insertRow(tx, 'transfers', transfer);
  announceTransfer(change, transfer);

  if (toAgentId) {
    await ringColleague(change, {
      agentId: toAgentId,
      kind: 'transfer',
      sessionId: from.sessionId,
      transferId: transfer.id,
      card: { ...cardOf(call, from), note: transfer.note, warm },
      expiresAt,
    });
  } else if (leavesNow) {
    await leaveSeat(change, from, 'transferred');
  }
  return transferView(transfer);
}
