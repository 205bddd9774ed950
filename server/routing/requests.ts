import { type RawBuilder, sql, type SqlBool, type Updateable } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { limits, periods } from '../../protocol/limits';
import type { Channel, RequestState } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import { maybeRow } from '../base/db/prepared';
import { insertRow, updateRow } from '../base/db/rows';
import type { Tables } from '../base/db/tables';
import type { Change } from '../desk/change';
import type { RequestRow } from '../schema/tables/desk';

type RequestUpdate = Updateable<Tables['requests']>;

export const QUEUED_STATES: readonly RequestState[] = ['waiting', 'offered'];

/** When a waiting request last joined the queue, which is when its 15 minutes began. */
export const queuedAt = sql<number | null>`(requests."expiresAt" - ${sql.lit(
  periods.queueExpiry,
)})`;

/** True of a row of `requests` that comes after this place in the queue. */
export function isBehind(
  priority: number,
  arrival: number,
): RawBuilder<SqlBool> {
  return sql`(priority <= ${priority} and (priority < ${priority} or arrival > ${arrival}))`;
}

export const findRequest = maybeRow((db, id: string) =>
  db.selectFrom('requests').selectAll().where('id', '=', id),
);

export async function getRequest(db: Db, id: string): Promise<RequestRow> {
  const request = await findRequest(db, id);
  if (!request) {
    throw new Refusal('not_found');
  }
  return request;
}

export function isQueued(
  request: Pick<RequestRow, 'state'> | undefined,
): boolean {
  return request !== undefined && QUEUED_STATES.includes(request.state);
}

const findActiveSkill = maybeRow((db, orgId: string, skillId: string) =>
  db
    .selectFrom('skills')
    .select(['id', 'name'])
    .where('id', '=', skillId)
    .where('orgId', '=', orgId)
    .where('active', '=', 1),
);

export async function getActiveSkill(
  { tx, org }: Change,
  skillId: string,
): Promise<{ id: string; name: string }> {
  const skill = await findActiveSkill(tx, org.id, skillId);
  if (!skill) {
    throw new Refusal('unknown_skill');
  }
  return skill;
}

async function updateRequest(
  change: Change,
  id: string,
  update: RequestUpdate,
): Promise<void> {
  await updateRow(change.tx, 'requests', id, update);
  change.visits.add(id);
  change.reroute();
}

export async function enqueue(
  change: Change,
  request: {
    id: string;
    skillId: string;
    customerName: string;
    channel: Channel;
    priority: number;
    origin: string | null;
  },
): Promise<void> {
  const { tx, org, now } = change;
  await insertRow(tx, 'requests', {
    ...request,
    orgId: org.id,
    createdAt: now,
    arrival: org.revision,
    state: 'waiting',
    expiresAt: now + periods.queueExpiry,
  });
  change.reroute();
}

/** Back in the queue: one priority higher, in its first-come place, with its 15 minutes afresh. */
export function requeue(
  change: Change,
  request: RequestRow,
  skillId: string,
  sentBy: string | null,
): Promise<void> {
  return updateRequest(change, request.id, {
    state: 'waiting',
    skillId,
    priority: Math.min(limits.priority, request.priority + 1),
    passedBy: JSON.stringify(sentBy ? [sentBy] : []),
    expiresAt: change.now + periods.queueExpiry,
  });
}

export async function leaveQueue(
  change: Change,
  id: string,
  update: RequestUpdate & { state: RequestState },
): Promise<void> {
  await updateRequest(change, id, {
    expiresAt: null,
    heldUntil: null,
    origin: null,
    ...update,
  });
  await updateRow(change.tx, 'visitors', id, { placeLostAt: null });
}

export async function holdAfterDecline(
  change: Change,
  id: string,
  agentId: string,
): Promise<void> {
  const passedBy = JSON.parse(
    (await getRequest(change.tx, id)).passedBy,
  ) as string[];
  await updateRequest(change, id, {
    passedBy: JSON.stringify([...new Set([...passedBy, agentId])]),
    heldUntil: change.now + periods.declinedHold,
  });
}

export function releaseHold(change: Change, { id }: RequestRow): Promise<void> {
  return updateRequest(change, id, { heldUntil: null });
}
