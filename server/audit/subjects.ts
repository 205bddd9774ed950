import type { AuditValues } from '../../protocol/audit';
import type { Db } from '../base/db/open';

// What the audit list may say of each kind of subject: never a secret, and nothing of a customer.

export type Subject = AuditValues & { name: string };
type Reader = (db: Db, id: string) => Promise<Subject | undefined>;

const readAgent: Reader = async (db, id) => {
  const agent = await db
    .selectFrom('agents')
    .select(['displayName as name', 'email', 'role', 'active'])
    .where('id', '=', id)
    .executeTakeFirst();
  const skills = await db
    .selectFrom('agentSkills')
    .innerJoin('skills', 'skills.id', 'skillId')
    .select(['name', 'level'])
    .where('agentId', '=', id)
    .orderBy('nameKey')
    .execute();
  return (
    agent && {
      ...agent,
      active: agent.active === 1,
      skills: skills.map(({ name, level }) => `${name} ${level}`).join(', '),
    }
  );
};

const readSkill: Reader = async (db, id) => {
  const skill = await db
    .selectFrom('skills')
    .select(['name', 'active'])
    .where('id', '=', id)
    .executeTakeFirst();
  return skill && { ...skill, active: skill.active === 1 };
};

const readContent: Reader = (db, id) =>
  db
    .selectFrom('contentItems')
    .select(['title as name', 'type', 'url'])
    .where('id', '=', id)
    .executeTakeFirst();

const readKey: Reader = (db, id) =>
  db
    .selectFrom('apiKeys')
    .select('name')
    .where('id', '=', id)
    .executeTakeFirst();

const readOrganisation: Reader = (db, id) =>
  db
    .selectFrom('organisations')
    .leftJoin('storageCaps', 'storageCaps.orgId', 'id')
    .select([
      'name',
      'timeZone',
      'privacyUrl',
      'retentionDays',
      'offerSeconds',
      'wrapUpSeconds',
      'cobrowseSites',
      'cobrowseMasks',
      'megabytes as storageMegabytes',
    ])
    .where('id', '=', id)
    .executeTakeFirst();

const readers: Record<string, Reader> = {
  agent: readAgent,
  skill: readSkill,
  content: readContent,
  key: readKey,
  organisation: readOrganisation,
};

/** Nothing for a kind that is listed by its id alone. */
export async function readSubject(
  db: Db,
  kind: string,
  id?: string | null,
): Promise<Subject | undefined> {
  return id ? readers[kind]?.(db, id) : undefined;
}
