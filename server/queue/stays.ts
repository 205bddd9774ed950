import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { limits, periods } from '../../protocol/limits';
import { allRows, maybeRow, type Param } from '../base/db/prepared';
import { insertRow, updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { deadline, stopwatch } from '../desk/timers';
import type { StayEnding, StayRow } from '../schema/tables/queue';
import { isCrowded, passPlaceOn } from './crowding';
import { BEHIND_EVERYONE, isQueued } from './order';

/** A request's stays, the latest first. */
const listStays = allRows((db, requestId: Param<string>) =>
  db
    .selectFrom('stays')
    .selectAll()
    .where('requestId', '=', requestId)
    .orderBy('turn', 'desc'),
);

/** The stay of a request that is waiting or ringing now. */
export const findOpenStay = maybeRow((db, requestId: Param<string>) =>
  db
    .selectFrom('stays')
    .selectAll()
    .where('requestId', '=', requestId)
    .where(isQueued),
);

const findActiveSkill = maybeRow(
  (db, orgId: Param<string>, skillId: Param<string>) =>
    db
      .selectFrom('skills')
      .select(['id', 'name', 'hours'])
      .where('id', '=', skillId)
      .where('orgId', '=', orgId)
      .where('active', '=', 1),
);

export async function getActiveSkill(
  { tx, org }: Change,
  skillId: string,
): Promise<{ id: string; name: string; hours: string | null }> {
  const skill = await findActiveSkill(tx, org.id, skillId);
  if (!skill) {
    throw new Refusal('unknown_skill');
  }
  return skill;
}

type NewStay = Pick<
  StayRow,
  'requestId' | 'turn' | 'cause' | 'skillId' | 'priority' | 'arrival'
> &
  Partial<
    Pick<
      StayRow,
      'precedence' | 'passedBy' | 'origin' | 'namedAgentId' | 'keptUntil'
    >
  >;

async function beginStay(change: Change, stay: NewStay): Promise<void> {
  const { tx, org, now } = change;
  const { requestId, skillId, cause, priority } = stay;
  await insertRow(tx, 'stays', {
    precedence: priority,
    passedBy: '[]',
    ...stay,
    id: randomUUID(),
    orgId: org.id,
    state: 'waiting',
    startedAt: now,
    expiresAt: now + periods.queueExpiry,
  });
  change.record({ kind: 'queued', requestId, skillId, reason: cause });
  change.reroute();
}

/** A request's first stay. `origin` is null for a caller whose address is not limited. */
export async function enqueue(
  change: Change,
  stay: Pick<StayRow, 'requestId' | 'skillId' | 'priority' | 'origin'> &
    Pick<NewStay, 'namedAgentId'>,
): Promise<void> {
  const crowded = stay.origin && (await isCrowded(change, stay.origin));
  await beginStay(change, {
    ...stay,
    turn: 1,
    cause: 'arrival',
    precedence: crowded ? BEHIND_EVERYONE : stay.priority,
    arrival: change.org.revision,
    keptUntil: stay.namedAgentId ? change.now + periods.namedAgent : null,
  });
}

/**
 * A further stay, in the request's first-come place and with its 15 minutes afresh. Each transfer
 * raises the priority by one, and so do all of a request's Reconnects together.
 */
export async function requeue(
  change: Change,
  requestId: string,
  transfer: { skillId: string; by: string } | null,
): Promise<void> {
  const stays = await listStays(change.tx, requestId);
  const last = stays.find(({ state }) => state !== 'withdrawn');
  const rises = transfer || !stays.some(({ cause }) => cause === 'reconnect');
  await beginStay(change, {
    requestId,
    turn: stays.length + 1,
    cause: transfer ? 'transfer' : 'reconnect',
    skillId: transfer?.skillId ?? last?.skillId ?? null,
    priority: Math.min(
      limits.priority,
      (last?.priority ?? 0) + (rises ? 1 : 0),
    ),
    arrival: last?.arrival ?? change.org.revision,
    passedBy: JSON.stringify(transfer ? [transfer.by] : []),
  });
  change.visits.add(requestId);
}

/** Takes a request out of the queue, if it is in it. An answer names its agent and session. */
export async function endStay(
  change: Change,
  requestId: string,
  state: StayEnding,
  answer?: { agentId: string; sessionId: string },
): Promise<void> {
  const { tx, now } = change;
  const stay = await findOpenStay(tx, requestId);
  if (!stay) {
    return;
  }
  await updateRow(tx, 'stays', stay.id, {
    state,
    endedAt: now,
    expiresAt: null,
    passedUntil: null,
    origin: null,
    namedAgentId: null,
    keptUntil: null,
  });
  await passPlaceOn(change, stay);
  change.record({
    ...answer,
    kind: state,
    requestId,
    skillId: stay.skillId,
    reason: stay.cause,
    lastedMs: now - stay.startedAt,
  });
  change.visits.add(requestId);
  change.reroute();
}

/** A transfer that this skill answered no longer says where the request stands. Its events stay. */
export async function withdrawAnswer(
  change: Change,
  requestId: string,
  skillId: string,
): Promise<void> {
  const stay = (await listStays(change.tx, requestId)).find(
    each =>
      each.skillId === skillId &&
      each.cause === 'transfer' &&
      each.state === 'answered',
  );
  if (stay) {
    await updateRow(change.tx, 'stays', stay.id, { state: 'withdrawn' });
    change.visits.add(requestId);
  }
}

/** Someone else is rung first, and for `pauseMs` this agent is not rung at all. */
export async function passOver(
  change: Change,
  stay: StayRow,
  agentId: string,
  pauseMs: number,
): Promise<void> {
  const passedBy = new Set(JSON.parse(stay.passedBy) as string[]).add(agentId);
  await updateRow(change.tx, 'stays', stay.id, {
    passedBy: JSON.stringify([...passedBy]),
    passedUntil: change.now + pauseMs,
  });
}

/** The agent whom a link names has missed the call, so it is anyone's. */
export async function leaveToSkill(
  change: Change,
  stay: StayRow,
  agentId: string,
): Promise<void> {
  await updateRow(change.tx, 'stays', stay.id, {
    namedAgentId: null,
    keptUntil: null,
  });
  await passOver(change, stay, agentId, periods.declinedPause);
}

export const namedAgentDeadline = deadline(
  'stays',
  'keptUntil',
  async (change, { id }) => {
    await updateRow(change.tx, 'stays', id, { keptUntil: null });
    change.reroute();
  },
);

export const passDeadline = deadline(
  'stays',
  'passedUntil',
  async (change, { id }) => {
    await updateRow(change.tx, 'stays', id, { passedUntil: null });
    change.reroute();
  },
);

// Naming the key of the queue's index spares a walk through past stays.
export const waitStopwatch = stopwatch(
  'stays',
  'startedAt',
  sql`${isQueued} and "orgId" > ''`,
);
