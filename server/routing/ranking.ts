import { isReady } from '../agents/readiness';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, type Param, rowCount, write } from '../base/db/prepared';
import { stopwatch } from '../desk/timers';

export const leaveRanks = write((db, agentIds: Param<string[]>) =>
  db.deleteFrom('ranks').where(isAmong(db, 'agentId', agentIds)),
);

const enterRanks = write((db, agentIds: Param<string[]>) =>
  db
    .insertInto('ranks')
    .columns(['agentId', 'skillId', 'level', 'readySince'])
    .expression(
      db
        .selectFrom('agents')
        .innerJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
        .select(['agentId', 'skillId', 'level', 'lastStatusAt'])
        .where(isAmong(db, 'agents.id', agentIds))
        .where(isReady),
    ),
);

/** Brings the ranks in line with these agents: only those who can be rung are in them. */
export async function refreshRanks(tx: Db, agentIds: string[]): Promise<void> {
  if (agentIds.length > 0) {
    await leaveRanks(tx, agentIds);
    await enterRanks(tx, agentIds);
  }
}

/** The skills for which someone can be rung. */
export const listReadySkills = allRows((db, orgId: Param<string>) =>
  db
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', orgId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('ranks')
          .select('agentId')
          .whereRef('skillId', '=', 'skills.id'),
      ),
    ),
);

/** Highest level first, then longest idle. */
export const listBestAgents = allRows(
  (db, skillId: Param<string>, count: Param<number>) =>
    db
      .selectFrom('ranks')
      .select('agentId')
      .where('skillId', '=', skillId)
      .orderBy('level', 'desc')
      .orderBy('readySince')
      .orderBy('agentId')
      .limit(rowCount(count)),
);

export const rankStopwatch = stopwatch('ranks', 'readySince');
