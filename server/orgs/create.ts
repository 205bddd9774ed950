import { randomUUID } from 'node:crypto';
import type { Role } from '../../protocol/agents';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { nameKeyOf } from '../base/db/search';
import { skillKeyOf } from '../schema/skillKey';

export async function createOrganisation(
  db: Db,
  org: {
    slug: string;
    name: string;
    offerSeconds?: number;
    wrapUpSeconds?: number;
  },
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('organisations')
    .values({ id, ...org })
    .execute();
  return id;
}

/** The skill of this name, made if it is missing. */
export async function ensureSkill(
  db: Db,
  orgId: string,
  name: string,
): Promise<string> {
  const nameKey = skillKeyOf(name);
  const { id } = await db
    .insertInto('skills')
    .values({ id: randomUUID(), orgId, name, nameKey })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'nameKey']).doUpdateSet({ nameKey }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function createAgent(
  db: Db,
  agent: {
    orgId: string;
    email: string;
    displayName: string;
    role: Role;
    skills: Record<string, number>;
  },
  now: number,
): Promise<string> {
  const { skills, ...fields } = agent;
  const id = randomUUID();
  await db
    .insertInto('agents')
    .values({
      id,
      ...fields,
      authIssuer: 'local',
      authSubject: id,
      nameKey: nameKeyOf(agent.displayName),
      lastStatusAt: now,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('email_taken'));
  for (const [name, level] of Object.entries(skills)) {
    const skillId = await ensureSkill(db, agent.orgId, name);
    await db
      .insertInto('agentSkills')
      .values({ agentId: id, skillId, level })
      .execute();
  }
  return id;
}
