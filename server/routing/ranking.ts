import { type Expression, sql, type RawBuilder } from 'kysely';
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
export function bestAgents(
  skillId: Expression<string>,
  limit: number,
): RawBuilder<{ agentId: string }> {
  return sql`select "agentId" from "agentSkills" join agents on agents.id = "agentSkills"."agentId"
    where "agentSkills"."skillId" = ${skillId} and "availableSince" is not null and ${isReady}
    order by level desc, "availableSince", "agentId" limit ${limit}`;
}
