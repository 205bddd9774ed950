import * as z from 'zod/mini';
import { Id, type Page, type PageQuery } from '../../protocol/fields';
import type { PersonalLink } from '../../protocol/links';
import type { Db } from '../base/db/open';
import { inOrder, readPage } from '../base/db/paging';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function selectOpenLinks(db: Db, now: number) {
  return db
    .selectFrom('links')
    .innerJoin('customers', 'customers.id', 'links.customerId')
    .leftJoin('skills', 'skills.id', 'links.skillId')
    .leftJoin('agents', 'agents.id', 'links.agentId')
    .select(({ selectFrom }) => [
      'links.id',
      'customers.name',
      'reference',
      'skills.name as skillName',
      'displayName as agentName',
      'priority',
      'startsAt',
      'expiresAt',
      'usedAt',
      selectFrom('visits')
        .select(({ fn }) => fn.count<number>('queueAt').as('early'))
        .whereRef('linkId', '=', 'links.id')
        .as('early'),
    ])
    .where('expiresAt', '>', now)
    .where('revokedAt', 'is', null);
}

async function readLinks(
  links: ReturnType<typeof selectOpenLinks>,
  order: 'expiresAt' | 'startsAt',
  query: PageQuery,
): Promise<Page<PersonalLink>> {
  const page = await readPage(query, {
    key: z.tuple([z.int(), Id]),
    rows: (after, limit) =>
      inOrder(links, [order, 'links.id'], after).limit(limit).execute(),
    keyOf: (link): [number, string] => [link[order] ?? 0, link.id],
  });
  const items = page.items.map(link => ({
    ...link,
    checkedIn: Boolean(link.early),
  }));
  return { ...page, items };
}

/** The links that still work, those that end soonest first. */
export function listLinks(
  db: Db,
  orgId: string,
  now: number,
  query: PageQuery,
): Promise<Page<PersonalLink>> {
  const links = selectOpenLinks(db, now).where('links.orgId', '=', orgId);
  return readLinks(links, 'expiresAt', query);
}

/** An agent's appointments whose customer has yet to be queued, the next first. */
export function listAppointments(
  db: Db,
  agentId: string,
  now: number,
  query: PageQuery,
): Promise<Page<PersonalLink>> {
  const links = selectOpenLinks(db, now)
    .where('agentId', '=', agentId)
    .where('startsAt', 'is not', null)
    .where('usedAt', 'is', null);
  return readLinks(links, 'startsAt', query);
}
