import { sql, type SqlBool } from 'kysely';
import * as z from 'zod/mini';
import { Id, type Page } from '../../protocol/fields';
import type { Person } from '../../protocol/privacy';
import type { SearchQuery } from '../../protocol/search';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import { matches } from '../base/db/search';
import { findInSlices } from '../base/db/slices';
import { isKeptCustomer } from './kept';

type Age = [createdAt: number, id: string];
type Search = { db: Db; orgId: string; q: string; callerLeft: AbortSignal };

const NEWEST: Age = [Number.MAX_SAFE_INTEGER, ''];
const OLDEST: Age = [-1, ''];
const age = sql`(customers."createdAt", customers.id)`;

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
  start: Age,
  most: number,
): Promise<Person[]> {
  const newestFirst = db
    .selectFrom('customers')
    .select(['createdAt', 'id'])
    .where('orgId', '=', orgId)
    .where(isKeptCustomer)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  const past = (from: Age): typeof newestFirst =>
    newestFirst.where(sql<SqlBool>`${age} < (${sql.join(from)})`);
  const found = await findInSlices(
    most,
    {
      start,
      async edgeAfter(from, offset): Promise<Age | undefined> {
        const edge = await past(from)
          .offset(offset)
          .limit(1)
          .executeTakeFirst();
        return edge && [edge.createdAt, edge.id];
      },
      rowsBetween: (from, edge = OLDEST, limit) =>
        past(from)
          // Given only the pairs, PostgreSQL takes a slice for much of the table.
          .where(({ between }) => between('createdAt', edge[0], from[0]))
          .where(sql<SqlBool>`${age} >= (${sql.join(edge)})`)
          // PostgreSQL cannot tell from the pairs how few rows these are.
          .where(eb => eb.between('createdAt', edge[0], from[0]))
          .where(matches(sql.ref('searchText'), q))
          .limit(limit)
          .execute(),
    },
    callerLeft,
  );
  const ids = found.map(({ id }) => id);
  return ids.length > 0 ? describeCustomers(db, ids) : [];
}

async function findContacts(
  { db, orgId, q, callerLeft }: Search,
  start: string,
  most: number,
): Promise<Person[]> {
  const inOrder = db.selectFrom('contacts').orderBy('id');
  // Not a join, or the planner might begin with the agents and read all their contacts.
  const ownerName = sql<string | null>`(select "displayName" from agents
    where agents.id = "ownerAgentId" and "orgId" = ${orgId})`;
  const found = await findInSlices(
    most,
    {
      start,
      async edgeAfter(from, offset) {
        const edge = await inOrder
          .select('id')
          .where('id', '>', from)
          .offset(offset)
          .limit(1)
          .executeTakeFirst();
        return edge?.id;
      },
      rowsBetween: (from, edge, limit) =>
        inOrder
          .select(['id', 'name', 'callAddress', 'createdAt'])
          .select(ownerName.as('ownerName'))
          .where('id', '>', from)
          .where(eb => (edge ? eb('id', '<=', edge) : eb.lit(true)))
          .where(matches(sql.ref('searchText'), q))
          .where(ownerName, 'is not', null)
          .limit(limit)
          .execute(),
    },
    callerLeft,
  );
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
      const [createdAt, id] = after ?? NEWEST;
      if (createdAt === null) {
        return findContacts(search, id, limit);
      }
      const customers = await findCustomers(search, [createdAt, id], limit);
      const room = search.q ? limit - customers.length : 0;
      return room > 0
        ? [...customers, ...(await findContacts(search, '', room))]
        : customers;
    },
  });
}
