import type { Me, WrapUp } from '../../protocol/agents';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { allRows, oneRow } from '../base/db/prepared';
import type { AgentRow } from '../schema/tables/desk';

export const getAgent = oneRow((db, agentId: string) =>
  db.selectFrom('agents').selectAll().where('id', '=', agentId),
);

/** One row for each of the agent's skills, or a single row if they have none. */
const listProfile = allRows((db, agentId: string) =>
  db
    .selectFrom('agents')
    .innerJoin('organisations', 'organisations.id', 'agents.orgId')
    .leftJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .leftJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select([
      'agents.orgId',
      'displayName',
      'email',
      'role',
      'status',
      'statusReason',
      'missedInRow',
      'lastStatusAt',
      'afterWrapUp',
      'wrapUpSessionId',
      'wrapUpEndsAt',
      'slug',
      'organisations.name as orgName',
      'offerSeconds',
      'wrapUpSeconds',
      'skillId',
      'skills.name',
      'level',
    ])
    .where('agents.id', '=', agentId)
    .orderBy('skills.nameKey'),
);

const getRecordToWrapUp = oneRow((db, agentId: string, sessionId: string) =>
  db
    .selectFrom('callRecords')
    .select(['sessionId', 'partyName', 'durationSec', 'dropped', 'version'])
    .where('sessionId', '=', sessionId)
    .where('agentId', '=', agentId),
);

async function readWrapUp(
  db: Db,
  agentId: string,
  {
    wrapUpSessionId,
    wrapUpEndsAt,
  }: Pick<AgentRow, 'wrapUpSessionId' | 'wrapUpEndsAt'>,
): Promise<WrapUp | null> {
  if (wrapUpSessionId === null || wrapUpEndsAt === null) {
    return null;
  }
  const record = await getRecordToWrapUp(db, agentId, wrapUpSessionId);
  return { ...record, dropped: record.dropped === 1, endsAt: wrapUpEndsAt };
}

export async function readMe(db: Db, agentId: string): Promise<Me> {
  const rows = await listProfile(db, agentId);
  const [agent] = rows;
  if (!agent) {
    throw new Refusal('not_found');
  }
  const { orgId, slug, orgName, offerSeconds, wrapUpSeconds } = agent;
  return {
    id: agentId,
    orgId,
    displayName: agent.displayName,
    email: agent.email,
    role: agent.role,
    status: agent.status,
    statusReason: agent.statusReason,
    maxConcurrent: 1,
    missedInRow: agent.missedInRow,
    lastStatusAt: agent.lastStatusAt,
    afterWrapUp: agent.afterWrapUp,
    wrapUp: await readWrapUp(db, agentId, agent),
    skills: rows.flatMap(({ skillId, name, level }) =>
      skillId && name && level ? { skillId, name, level } : [],
    ),
    organisation: {
      id: orgId,
      slug,
      name: orgName,
      offerSeconds,
      wrapUpSeconds,
    },
  };
}
