import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Page } from '../../protocol/fields';
import type { Agent, AgentsQuery } from '../../protocol/roster';
import { readPageByName } from '../base/db/byName';
import type { Db } from '../base/db/open';
import { matches } from '../base/db/search';
import type { AgentPrincipal } from '../base/principal';
import type { AgentRow } from '../schema/tables/desk';

async function agentViews(db: Db, rows: AgentRow[]): Promise<Agent[]> {
  if (rows.length === 0) {
    return [];
  }
  const skills = await db
    .selectFrom('agentSkills')
    .innerJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select(['agentId', 'skillId', 'name', 'level'])
    .where(
      'agentId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('nameKey')
    .execute();
  return rows.map(({ id, displayName, email, role, status, active }) => ({
    id,
    displayName,
    email,
    role,
    status,
    active: active === 1,
    skills: skills.filter(({ agentId }) => agentId === id),
  }));
}

export async function listAgents(
  db: Db,
  caller: AgentPrincipal,
  query: AgentsQuery,
): Promise<Page<Agent>> {
  const wholeRoster = query.scope === 'roster';
  if (wholeRoster && caller.role !== 'supervisor') {
    throw new Refusal('forbidden');
  }
  const everyone = db
    .selectFrom('agents')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .where(matches(sql`"nameKey" || ' ' || email`, query.q));
  const { items, next } = await readPageByName(
    wholeRoster
      ? everyone
      : everyone.where('active', '=', 1).where('id', '!=', caller.id),
    query,
  );
  return { items: await agentViews(db, items), next };
}

export function getMember(
  db: Db,
  orgId: string,
  id: string,
): Promise<AgentRow> {
  return db
    .selectFrom('agents')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function readAgent(
  db: Db,
  orgId: string,
  id: string,
): Promise<Agent> {
  const [agent] = await agentViews(db, [await getMember(db, orgId, id)]);
  return agent as Agent;
}
