import type { Me, WrapUp } from '../../protocol/agents';
import type { Db } from '../db/open';
import type { AgentRow } from '../db/tables/desk';

export function getAgent(db: Db, agentId: string): Promise<AgentRow> {
  return db
    .selectFrom('agents')
    .selectAll()
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
}

async function readWrapUp(
  db: Db,
  { id, wrapUpSessionId, wrapUpEndsAt }: AgentRow,
): Promise<WrapUp | null> {
  if (wrapUpSessionId === null || wrapUpEndsAt === null) {
    return null;
  }
  const record = await db
    .selectFrom('callRecords')

    .select(['sessionId', 'partyName', 'durationSec', 'dropped', 'version'])
    .where('sessionId', '=', wrapUpSessionId)
    .where('agentId', '=', id)
    .executeTakeFirstOrThrow();
  return { ...record, dropped: record.dropped === 1, endsAt: wrapUpEndsAt };
}

export async function readMe(db: Db, agentId: string): Promise<Me> {
  const agent = await getAgent(db, agentId);
  const organisation = await db
    .selectFrom('organisations')
    .select(['id', 'slug', 'name', 'offerSeconds', 'wrapUpSeconds'])
    .where('id', '=', agent.orgId)
    .executeTakeFirstOrThrow();
  const skills = await db
    .selectFrom('agentSkills')
    .innerJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select(['skillId', 'name', 'level'])
    .where('agentId', '=', agentId)
    .orderBy('nameKey')
    .execute();
  return {
    id: agent.id,
    orgId: agent.orgId,
    displayName: agent.displayName,
    email: agent.email,
    role: agent.role,
    status: agent.status,
    statusReason: agent.statusReason,
    maxConcurrent: 1,
    missedInRow: agent.missedInRow,
    lastStatusAt: agent.lastStatusAt,
    afterWrapUp: agent.afterWrapUp,
    wrapUp: await readWrapUp(db, agent),
    skills,
    organisation,
  };
}
