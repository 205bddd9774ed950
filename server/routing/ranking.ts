import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../db/open';
import { allRows } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { Change } from '../desk/change';
import { isReady } from '../offers/ring';

/** Brings the ranking index in line with the agents whose status or skills have changed. */
export async function refreshRanks({ tx, agents }: Change): Promise<void> {
  if (agents.size > 0) {
    await sql`update "agentSkills" set "availableSince" = (
        select "lastStatusAt" from agents where id = "agentId" and status = 'available'
      ) where "agentId" in (${sql.join([...agents])})`.execute(tx);
  }
}

/** The agents who can be rung for a skill now: highest level first, then longest idle. */
export function rankedAgents(
  db: Db,
  skillId: Expression<string> | string,
): SelectQueryBuilder<Tables, 'agentSkills' | 'agents', { agentId: string }> {
  return db
    .selectFrom('agentSkills')
    .innerJoin('agents', 'agents.id', 'agentSkills.agentId')
    .select('agentId')
    .where('agentSkills.skillId', '=', skillId)
    .where('availableSince', 'is not', null)
    .where(isReady)
    .orderBy('level', 'desc')
    .orderBy('availableSince')
    .orderBy('agentId');
}

export const listBestAgents = allRows((db, skillId: string, limit: number) =>
  rankedAgents(db, skillId).limit(limit),
);
