import type { Me, WrapUp } from '../../protocol/agents';
import type { Db } from '../db/open';
import { allRows, oneRow } from '../db/prepared';
import type { AgentRow } from '../db/tables/desk';

export const getAgent = oneRow((db, agentId: string) =>
  db.selectFrom('agents').selectAll().where('id', '=', agentId),
);

const getOrganisation = oneRow((db, id: string) =>
  db
    .selectFrom('organisations')
    .select(['id', 'slug', 'name', 'offerSeconds', 'wrapUpSeconds'])
    .where('id', '=', id),
);

const listSkillsOf = allRows((db, agentId: string) =>
  db
    .selectFrom('agentSkills')
    .innerJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select(['skillId', 'name', 'level'])
    .where('agentId', '=', agentId)
    .orderBy('nameKey'),
);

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
  const organisation = await getOrganisation(db, agent.orgId);
  const skills = await listSkillsOf(db, agentId);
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
