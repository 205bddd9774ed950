import { sql } from 'kysely';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, rowCount, write } from '../base/db/prepared';
import { isReady } from '../offers/conditions';

export const leaveRanks = write((db, agentIds: string[]) =>
  db.deleteFrom('ranks').where(isAmong(db, 'agentId', agentIds)),
);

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

/** Who can be rung for a row of `skills`: highest level first, then longest idle. */
const ORDER = sql`order by level desc, "readySince", "agentId"`;
const RANKED = sql`from ranks where "skillId" = skills.id ${ORDER}`;

/** Each of an organisation's skills, with the agent who would be rung first. */
export const listFirstAgents = allRows((db, orgId: string) =>
  db
    .selectFrom('skills')
    .select([
      'id as skillId',
      sql<string | null>`(select "agentId" ${RANKED} limit 1)`.as('agentId'),
    ])
    .where('orgId', '=', orgId),
);

// One text for each skill, because SQLite has no lateral join.
const listBestAsText = allRows((db, skillIds: string[], depth: number) =>
  db
    .selectFrom('skills')
    .select([
      'id as skillId',
      sql<string | null>`(
        select string_agg("agentId", ',' ${ORDER})
        from (select * ${RANKED} limit ${rowCount(depth)}) as best
      )`.as('agents'),
    ])
    .where(isAmong(db, 'id', skillIds)),
);

/** The start of each of these skills' rankings. */
export async function listBestAgents(
  db: Db,
  skillIds: string[],
  depth: number,
): Promise<Map<string, string[]>> {
  const rows = await listBestAsText(db, skillIds, depth);
  return new Map(
    rows.map(({ skillId, agents }) => [skillId, agents?.split(',') ?? []]),
  );
}
