import { sql } from 'kysely';
import { isOnline, isReady } from '../agents/readiness';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import { type Match, selectPresent } from './match';

/** At work, and not Busy by their own choice, which may last all day. */
const isSoonFree = sql`${isOnline} and (agents.status != 'busy' or exists (
  select 1 from seats where "userId" = agents.id and "leftAt" is null
))`;

const listNamedCalls = allRows((db, orgId: Param<string>) =>
  selectPresent(db)
    .innerJoin('agents', 'agents.id', 'stays.namedAgentId')
    .select([
      'agents.id as agentId',
      'keptUntil',
      sql<'now' | 'soon' | 'away'>`case when ${isReady} then 'now'
        when ${isSoonFree} then 'soon' else 'away' end`.as('free'),
    ])
    .where('stays.orgId', '=', orgId)
    .where('state', '=', sql.lit('waiting'))
    .where('namedAgentId', 'is not', null)
    .orderBy('precedence', 'desc')
    .orderBy('arrival'),
);

/** Pairs each call whose link names an agent with them, and leaves to its skill a call whose agent is away. */
export async function matchNamedCalls(tx: Db, orgId: string): Promise<Match[]> {
  const matches = new Map<string, Match>();
  for (const stay of await listNamedCalls(tx, orgId)) {
    const { agentId, free, keptUntil } = stay;
    if (free === 'now' && !matches.has(agentId)) {
      matches.set(agentId, { stay, agentId });
    } else if (free === 'away' && keptUntil !== null) {
      await updateRow(tx, 'stays', stay.id, { keptUntil: null });
    }
  }
  return [...matches.values()];
}
