import type { Me, WrapUp } from '../../protocol/agents';
import { Refusal } from '../../protocol/errors';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, oneRow, type Param } from '../base/db/prepared';
import type { Change } from '../desk/change';

export const getAgent = oneRow((db, agentId: Param<string>) =>
  db.selectFrom('agents').selectAll().where('id', '=', agentId),
);

/** For an agent whom someone has named. */
export async function assertActiveAgent(
  { tx, org }: Change,
  agentId: string,
): Promise<void> {
  await tx
    .selectFrom('agents')
    .select('id')
    .where('id', '=', agentId)
    .where('orgId', '=', org.id)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_agent'));
}

/** One row for each of an agent's skills, or a single row if they have none. */
const listProfileRows = allRows((db, agentIds: Param<string[]>) =>
  db
    .selectFrom('agents')
    .innerJoin('organisations', 'organisations.id', 'agents.orgId')
    .leftJoin('callRecords', join =>
      join
        .onRef('callRecords.sessionId', '=', 'wrapUpSessionId')
        .onRef('callRecords.agentId', '=', 'agents.id'),
    )
    .leftJoin('agentSkills', 'agentSkills.agentId', 'agents.id')
    .leftJoin('skills', 'skills.id', 'agentSkills.skillId')
    .select([
      'agents.id',
      'agents.orgId',
      'displayName',
      'email',
      'role',
      'status',
      'statusReason',
      'missedInRow',
      'lastStatusAt',
      'afterWrapUp',
      'statusBeforeDialling',
      'wrapUpSessionId',
      'wrapUpEndsAt',
      'partyName',
      'durationSec',
      'dropped',
      'callRecords.version',
      'slug',
      'organisations.name as orgName',
      'offerSeconds',
      'wrapUpSeconds',
      'agentSkills.skillId',
      'skills.name',
      'level',
    ])
    .where(isAmong(db, 'agents.id', agentIds))
    .orderBy('skills.nameKey'),
);

type ProfileRow = Awaited<ReturnType<typeof listProfileRows>>[number];

function wrapUpOf(row: ProfileRow): WrapUp | null {
  const { wrapUpSessionId: sessionId, wrapUpEndsAt: endsAt } = row;
  if (sessionId === null || endsAt === null) {
    return null;
  }
  return {
    sessionId,
    endsAt,
    partyName: row.partyName ?? '',
    durationSec: row.durationSec ?? 0,
    dropped: row.dropped === 1,
    version: row.version ?? 0,
    dialledWhile: row.statusBeforeDialling ?? undefined,
  };
}

function profileOf(row: ProfileRow): Me {
  const { id, orgId, slug, orgName, offerSeconds, wrapUpSeconds } = row;
  return {
    id,
    orgId,
    displayName: row.displayName,
    email: row.email,
    role: row.role,
    status: row.status,
    statusReason: row.statusReason,
    maxConcurrent: 1,
    missedInRow: row.missedInRow,
    lastStatusAt: row.lastStatusAt,
    afterWrapUp: row.afterWrapUp,
    wrapUp: wrapUpOf(row),
    skills: [],
    organisation: {
      id: orgId,
      slug,
      name: orgName,
      offerSeconds,
      wrapUpSeconds,
    },
  };
}

export async function readProfiles(db: Db, agentIds: string[]): Promise<Me[]> {
  const profiles = new Map<string, Me>();
  for (const row of agentIds.length
    ? await listProfileRows(db, agentIds)
    : []) {
    const { id, skillId, name, level } = row;
    const me = profiles.get(id) ?? profileOf(row);
    profiles.set(id, me);
    if (skillId && name && level) {
      me.skills.push({ skillId, name, level });
    }
  }
  return [...profiles.values()];
}

export async function readMe(db: Db, agentId: string): Promise<Me> {
  const [me] = await readProfiles(db, [agentId]);
  if (!me) {
    throw new Refusal('not_found');
  }
  return me;
}
