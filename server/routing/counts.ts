import { sql, type SqlBool } from 'kysely';
import type { SkillCounts } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import { QUEUED_STATES, queuedAt } from './requests';

/** True of a row of `agents` that is at work: connected, and neither Away nor Offline. */
export const isOnline = sql<SqlBool>`(
  agents.status in ('available', 'busy', 'wrapup') and agents."socketId" is not null
)`;

export async function readSkillCounts(
  db: Db,
  orgId: string,
): Promise<SkillCounts[]> {
  const skills = await db
    .selectFrom('skills')
    .select(['id', 'name', 'active'])
    .where('orgId', '=', orgId)
    .orderBy('nameKey')
    .execute();
  const queues = await db
    .selectFrom('requests')
    .select(({ fn }) => [
      'skillId',
      fn.countAll<number>().as('waiting'),
      fn.min(queuedAt).as('since'),
    ])
    .where('orgId', '=', orgId)
    .where('state', 'in', QUEUED_STATES)
    .groupBy('skillId')
    .execute();
  const staffs = await db
    .selectFrom('agents')
    .innerJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .select(({ fn }) => [
      'skillId',
      fn.countAll<number>().as('online'),
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'available')
        .as('available'),
    ])
    .where('orgId', '=', orgId)
    .where(isOnline)
    .groupBy('skillId')
    .execute();
  const queueOf = new Map(queues.map(queue => [queue.skillId, queue]));
  const staffOf = new Map(staffs.map(staff => [staff.skillId, staff]));
  return skills.map(({ id, name, active }) => ({
    skillId: id,
    name,
    active: active === 1,
    waiting: queueOf.get(id)?.waiting ?? 0,
    longestWaitingSince: queueOf.get(id)?.since ?? null,
    agentsAvailable: staffOf.get(id)?.available ?? 0,
    agentsOnline: staffOf.get(id)?.online ?? 0,
  }));
}
