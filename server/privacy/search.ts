import { sql } from 'kysely';
import * as z from 'zod/mini';
import { Id, type Page } from '../../protocol/fields';
import type { Person } from '../../protocol/privacy';
import type { SearchQuery } from '../../protocol/search';
import type { Db } from '../base/db/open';
import { type Key, readPage } from '../base/db/paging';
import { matches } from '../base/db/search';
import { findInSlices, type Walk } from '../base/db/slices';
import { isKeptCustomer } from './kept';

type Search = { db: Db; orgId: string; q: string; callerLeft: AbortSignal };

/** What tells namesakes apart. */
async function describeCustomers(db: Db, ids: string[]): Promise<Person[]> {
  const calls = sql`from sessions where "customerId" = customers.id`;
  const followUps = sql`from "followUps" where "customerId" = customers.id`;
  const rows = await db
    .selectFrom('customers')
    .select(['id', 'name', 'reference', 'createdAt'])
    .select([
      sql<
        string | null
      >`coalesce("callAddress", (select "callAddress" ${followUps}
        and "callAddress" is not null order by "createdAt" desc limit 1))`.as(
        'callAddress',
      ),
      sql<number>`(select count(*) ${calls})`.as('calls'),
      sql<number | null>`(select max("startedAt") ${calls})`.as('lastCallAt'),
      sql<string | null>`coalesce((select skills.name from visits
          join stays on "requestId" = visits.id join skills on skills.id = "skillId"
          where "customerId" = customers.id order by "startedAt" desc limit 1),
        (select name from skills where id in (select "ownerId" ${followUps}) limit 1))`.as(
        'skillName',
      ),
      sql<number>`(select count(*) from invitations where "customerId" = customers.id)`.as(
        'invitations',
      ),
    ])
    .where('id', 'in', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ invitations, ...row }) => ({
    ...row,
    kind:
      invitations > 0 && row.calls === 0 && !row.reference
        ? 'guest'
        : 'customer',
    ownerName: null,
  }));
}

async function findCustomers(
  { db, orgId, q, callerLeft }: Search,
  after: Key | null,
  limit: number,
): Promise<Person[]> {
  const wanted = db
    .selectFrom('customers')
    .select('id')
    .where(matches(sql.ref('searchText'), q));
  const walk: Walk = {
    table: 'customers',
    among: sql`"orgId" = ${orgId} and ${isKeptCustomer}`,
    columns: ['createdAt', 'id'],
    after,
  };
  const found = await findInSlices(db, wanted, walk, limit, callerLeft);
  const ids = found.map(({ id }) => id);
  return ids.length > 0 ? describeCustomers(db, ids) : [];
}

async function findContacts(
  { db, orgId, q, callerLeft }: Search,
  after: Key | null,
  limit: number,
): Promise<Person[]> {
  // Not a join, or the planner might begin with the agents and read all their contacts.
  const ownerName = sql<string | null>`(select "displayName" from agents
    where agents.id = "ownerAgentId" and "orgId" = ${orgId})`;
  const wanted = db
    .selectFrom('contacts')
    .select(['id', 'name', 'callAddress', 'createdAt'])
    .select(ownerName.as('ownerName'))
    .where(matches(sql.ref('searchText'), q))
    .where(ownerName, 'is not', null);
  const walk: Walk = {
    table: 'contacts',
    among: sql.lit(true),
    columns: ['id'],
    after,
  };
  const found = await findInSlices(db, wanted, walk, limit, callerLeft);
  return found.map(contact => ({
    ...contact,
    kind: 'contact',
    reference: null,
    calls: 0,
    lastCallAt: null,
    skillName: null,
  }));
}

/** Customers and guests, newest first, and then agents' contacts. Those are listed only for a search. */
export function findPeople(
  db: Db,
  orgId: string,
  query: SearchQuery,
  callerLeft: AbortSignal,
): Promise<Page<Person>> {
  const search = { db, orgId, callerLeft, q: query.q?.trim() ?? '' };
  return readPage(query, {
    // A contact's key has no time.
    key: z.tuple([z.nullable(z.int()), Id]),
    keyOf: ({ kind, createdAt, id }: Person): [number | null, string] => [
      kind === 'contact' ? null : createdAt,
      id,
    ],
    async rows(after, limit) {
      if (after?.[0] === null) {
        return findContacts(search, [after[1]], limit);
      }
      const start = after && [after[0], after[1]];
      const customers = await findCustomers(search, start, limit);
      const room = search.q ? limit - customers.length : 0;
      return room > 0
        ? [...customers, ...(await findContacts(search, null, room))]
        : customers;
    },
  });
}
