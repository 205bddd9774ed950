import { isAmong } from '../db/lists';
import { allRows, write } from '../db/prepared';
import { isReady } from '../offers/ring';

/** Brings the ranking index in line with these agents: only those who can be rung are in it. */
export const refreshRanks = write((db, agentIds: string[]) =>
  db
    .updateTable('agentSkills')
    .set('readySince', ({ selectFrom }) =>
      selectFrom('agents')
        .select('lastStatusAt')
        .whereRef('agents.id', '=', 'agentSkills.agentId')
        .where(isReady),
    )
    .where(isAmong(db, 'agentId', agentIds)),
);

/** The agents who can be rung for a skill now: highest level first, then longest idle. */
export const listBestAgents = allRows(
  (db, skillId: string, offset: number, limit: number) =>
    db
      .selectFrom('agentSkills')
      .select('agentId')
      .where('skillId', '=', skillId)
      .where('readySince', 'is not', null)
      .orderBy('level', 'desc')
      .orderBy('readySince')
      .orderBy('agentId')
      .limit(limit)
      .offset(offset),
);

export const listStaffedSkills = allRows((db, orgId: string) =>
  db
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', orgId)
    // Asked as `exists`, PostgreSQL may read every ready agent rather than the first of each skill.
    .where(
      ({ selectFrom }) =>
        selectFrom('agentSkills')
          .select('agentId')
          .whereRef('skillId', '=', 'skills.id')
          .where('readySince', 'is not', null)
          .orderBy('level', 'desc')
          .limit(1),
      'is not',
      null,
    ),
);
