import type { SkillCounts } from '../../protocol/queue';
import { isOnline } from '../agents/readiness';
import type { Db } from '../base/db/open';
import { isQueued } from './order';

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
    .selectFrom('stays')
    .select(({ fn }) => [
      'skillId',
      fn.countAll<number>().as('waiting'),
      fn.min('startedAt').as('since'),
    ])
    .where('orgId', '=', orgId)
    .where(isQueued)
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
