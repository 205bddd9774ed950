import { sql, type SqlBool } from 'kysely';
import type { QueueStatistics } from '../../protocol/skills';
import type { Db } from '../base/db/open';
import { readSkillCounts } from '../queue/counts';

/** Each skill's live counts, with the calls that arrived from `since` on and were never answered. */
export async function readQueueStatistics(
  db: Db,
  orgId: string,
  since: number,
): Promise<QueueStatistics[]> {
  const losses = await db
    .selectFrom('stays')
    .select(({ fn }) => [
      'skillId',
      fn
        .countAll<number>()
        .filterWhere('state', '=', 'abandoned')
        .as('abandoned'),
      fn.countAll<number>().filterWhere('state', '=', 'expired').as('expired'),
    ])
    .where('orgId', '=', orgId)
    .where('startedAt', '>=', since)
    // A call that comes back to a queue has been answered.
    .where('cause', '=', 'arrival')
    // Spelled out, as in the index.
    .where(sql<SqlBool>`state in ('abandoned', 'expired')`)
    .groupBy('skillId')
    .execute();
  const lossOf = new Map(losses.map(loss => [loss.skillId, loss]));
  return (await readSkillCounts(db, orgId)).map(counts => ({
    ...counts,
    abandoned: lossOf.get(counts.skillId)?.abandoned ?? 0,
    expired: lossOf.get(counts.skillId)?.expired ?? 0,
  }));
}
