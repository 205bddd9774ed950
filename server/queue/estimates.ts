import { LRUCache } from 'lru-cache';
import type { WaitRange } from '../../protocol/queue';
import { isOnline } from '../agents/readiness';
import type { Db } from '../base/db/open';
import type { StayRow } from '../schema/tables/queue';
import { forecastWaits, type Recent, type Worker } from './forecast';
import { readRecent } from './recent';

/** However fast the queue changes, the forecast is made no more often than this. */
export const FORECAST_MS = 5000;
const RECENT_MS = 60_000;

type Stay = Pick<StayRow, 'id' | 'skillId' | 'expiresAt'>;
type Made = {
  at: number;
  byStay: Map<string, WaitRange | undefined>;
  recentAt: number;
  recent: Recent;
};

/** An agent who chose Busy with no call may stay so all day, and is not counted on. */
async function listWorkers(
  db: Db,
  orgId: string,
  now: number,
): Promise<Worker[]> {
  const rows = await db
    .selectFrom('agents')
    .innerJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .leftJoin('seats', join =>
      join
        .onRef('seats.userId', '=', 'agents.id')
        .on('seats.leftAt', 'is', null),
    )
    .select(['agents.id', 'skillId', 'status', 'lastStatusAt'])
    .where('agents.orgId', '=', orgId)
    .where(isOnline)
    .where('afterWrapUp', '=', 'available')
    .where(eb => eb('status', '!=', 'busy').or('seats.id', 'is not', null))
    .orderBy('agents.id')
    .execute();
  const workers = new Map<string, Worker>();
  for (const { id, skillId, status, lastStatusAt } of rows) {
    workers.set(id, {
      skillIds: [...(workers.get(id)?.skillIds ?? []), skillId],
      status: status as Worker['status'],
      forMs: now - lastStatusAt,
    });
  }
  return [...workers.values()];
}

/** Each organisation's latest forecast. */
export class Estimates {
  private readonly db: Db;
  private readonly made = new LRUCache<string, Made>({ max: 1000 });

  constructor(db: Db) {
    this.db = db;
  }

  /** By stay. One that began since the last forecast is in the next. */
  async of(orgId: string, queue: Stay[], now: number): Promise<Made['byStay']> {
    const last = this.made.get(orgId);
    if (last && Math.abs(now - last.at) < FORECAST_MS) {
      return last.byStay;
    }
    const { recent, recentAt } =
      last && Math.abs(now - last.recentAt) < RECENT_MS
        ? last
        : { recent: await readRecent(this.db, orgId, now), recentAt: now };
    const ranges = forecastWaits(
      queue.map(({ skillId, expiresAt }) => ({
        skillId: skillId ?? '',
        leftMs: (expiresAt ?? now) - now,
      })),
      await listWorkers(this.db, orgId, now),
      recent,
    );
    const byStay = new Map(queue.map(({ id }, index) => [id, ranges[index]]));
    this.made.set(orgId, { at: now, byStay, recent, recentAt });
    return byStay;
  }
}
