import { sql } from 'kysely';
import { isAmong } from '../db/lists';
import type { Db } from '../db/open';
import { allRows, rowCount, write } from '../db/prepared';
import { isReady, leaveRanks } from '../offers/ring';

const enterRanks = write((db, agentIds: string[]) =>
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

/** The agents who can be rung for a skill now: highest level first, then longest idle. */
export const listBestAgents = allRows(
  (db, skillId: string, offset: number, limit: number) =>
    db
      .selectFrom('ranks')
      .select('agentId')
      .where('skillId', '=', skillId)
      .orderBy('level', 'desc')
      .orderBy('readySince')
      .orderBy('agentId')
      .limit(rowCount(limit))
      .offset(rowCount(offset)),
);

export const listStaffedSkills = allRows((db, orgId: string) =>
  db
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', orgId)
    // Asked as `exists`, PostgreSQL may read every ready agent rather than the first of each skill.
    .where(
      ({ selectFrom }) =>
        selectFrom('ranks')
          .select('agentId')
          .whereRef('skillId', '=', 'skills.id')
          .orderBy('level', 'desc')
          .limit(sql.lit(1)),
      'is not',
      null,
    ),
);
