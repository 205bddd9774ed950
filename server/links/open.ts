import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { Welcome } from '../../protocol/links';
import type { Db } from '../base/db/open';
import { fingerprint } from '../base/secrets';
import { closureOf } from '../hours/closure';
import type { LinkRow } from '../schema/tables/links';

export type OpenLink = LinkRow & { name: string; language: string | null };

/** The link behind a code that still works, with its customer. */
export async function getOpenLink(
  db: Db,
  code: string,
  now: number,
): Promise<OpenLink> {
  const link = await db
    .selectFrom('links')
    .innerJoin('customers', 'customers.id', 'links.customerId')
    .selectAll('links')
    .select(['name', 'language'])
    .where('codeHash', '=', fingerprint(code))
    .executeTakeFirstOrThrow(() => new Refusal('link_unknown'));
  if (link.revokedAt !== null || link.expiresAt <= now) {
    throw new Refusal('link_expired');
  }
  return link;
}

/** The link's own skill, or else its agent's best. Failing both, the customer has every topic to choose from. */
export async function listTopicsFor(
  db: Db,
  { orgId, skillId, agentId }: Pick<LinkRow, 'orgId' | 'skillId' | 'agentId'>,
): Promise<{ id: string; name: string; hours: string | null }[]> {
  const skills = await db
    .selectFrom('skills')
    .leftJoin('agentSkills', join =>
      join
        .onRef('agentSkills.skillId', '=', 'skills.id')
        .on('agentSkills.agentId', '=', agentId ?? ''),
    )
    .select(['id', 'name', 'hours', 'level'])
    .where('orgId', '=', orgId)
    .where('active', '=', 1)
    .orderBy('nameKey')
    .execute();
  const best = Math.max(1, ...skills.map(({ level }) => level ?? 0));
  const settled =
    skills.find(({ id }) => id === skillId) ??
    skills.find(({ level }) => level === best);
  return settled ? [settled] : skills;
}

/** An appointment was agreed for its time, whatever the opening hours. */
export function ignoresHours({ startsAt }: LinkRow, now: number): boolean {
  return startsAt !== null && now < startsAt + periods.appointmentPassesHours;
}

export async function readWelcome(
  db: Db,
  code: string,
  now: number,
): Promise<Welcome> {
  const link = await getOpenLink(db, code, now);
  const { id, name, language, startsAt } = link;
  const names = await db
    .selectFrom('links')
    .innerJoin('organisations', 'organisations.id', 'links.orgId')
    .leftJoin('agents', join =>
      join.onRef('agents.id', '=', 'links.agentId').on('active', '=', 1),
    )
    .select([
      'name as organisationName',
      'displayName as agentName',
      'hours',
      'timeZone',
    ])
    .where('links.id', '=', id)
    .executeTakeFirstOrThrow();
  const topics = await listTopicsFor(db, link);
  return {
    ...names,
    id,
    name,
    language,
    startsAt,
    early: startsAt !== null && now < startsAt,
    items: topics.map(topic => ({
      ...topic,
      closed: ignoresHours(link, now)
        ? undefined
        : closureOf(names, topic, now),
    })),
  };
}
