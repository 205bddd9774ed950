import { sql } from 'kysely';
import type { Db } from '../db/open';
import { allRows } from '../db/prepared';
import { isReady } from '../offers/ring';

/** Brings the ranking index in line with these agents: only those who can be rung are in it. */
export async function refreshRanks(tx: Db, agentIds: string[]): Promise<void> {
  if (agentIds.length > 0) {
    await sql`update "agentSkills" set "readySince" = (
        select "lastStatusAt" from agents where id = "agentSkills"."agentId" and ${isReady}
      ) where "agentId" in (${sql.join(agentIds)})`.execute(tx);
  }
}

/** The agents who can be rung for a skill now: highest level first, then longest idle. */
export const listBestAgents = allRows((db, skillId: string, limit: number) =>
  db
    .selectFrom('agentSkills')
    .select('agentId')
    .where('skillId', '=', skillId)
    .where('readySince', 'is not', null)
    .orderBy('level', 'desc')
    .orderBy('readySince')
    .orderBy('agentId')
    .limit(limit),
);
