import * as z from 'zod/mini';
import type { Caller, EarlierCall } from '../../protocol/caller';
import { Refusal } from '../../protocol/errors';
import { Id, type Page, type PageQuery } from '../../protocol/fields';
import type { Db } from '../base/db/open';
import { inOrder, readPage } from '../base/db/paging';
import { readsEveryCall, type Staff } from '../base/principal';
import { findSeat } from '../seats/queries';

const CALLS_PER_PAGE = 10;

type Call = { id: string; customerId: string; startedAt: number };

/** The customer's answered calls before this one, newest first. */
async function listEarlierCalls(
  db: Db,
  call: Call,
  query: PageQuery,
): Promise<Page<EarlierCall>> {
  const calls = db
    .selectFrom('sessions')
    .select(['id as sessionId', 'startedAt', 'skillName'])
    .where('customerId', '=', call.customerId)
    .where('startedAt', '<=', call.startedAt)
    .where('id', '!=', call.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('callRecords')
          .select('agentId')
          .whereRef('sessionId', '=', 'sessions.id')
          .where('answered', '=', 1),
      ),
    );
  const { items, next } = await readPage(
    { limit: CALLS_PER_PAGE, ...query },
    {
      key: z.tuple([z.int(), Id]),
      rows: (after, limit) =>
        inOrder(calls, ['startedAt', 'id'], after, 'desc')
          .limit(limit)
          .execute(),
      keyOf: (row): [number, string] => [row.startedAt, row.sessionId],
    },
  );
  const ids = items.map(({ sessionId }) => sessionId);
  const records = ids.length
    ? await db
        .selectFrom('callRecords')
        .innerJoin('agents', 'agents.id', 'callRecords.agentId')
        .select([
          'sessionId',
          'agentId',
          'displayName as agentName',
          'outcome',
          'notes',
        ])
        .where('sessionId', 'in', ids)
        .orderBy('startedAt')
        .execute()
    : [];
  return {
    next,
    items: items.map(earlier => ({
      ...earlier,
      records: records.filter(each => each.sessionId === earlier.sessionId),
    })),
  };
}

/** Who a call is with. It is for the agents who are in it now, supervisors and API keys. */
export async function readCaller(
  db: Db,
  reader: Staff,
  sessionId: string,
  query: PageQuery,
): Promise<Caller> {
  const mayRead =
    readsEveryCall(reader) ||
    (await findSeat(db, reader.id))?.sessionId === sessionId;
  const call = await db
    .selectFrom('sessions')
    .leftJoin('customers', 'customers.id', 'sessions.customerId')
    .leftJoin('requests', 'requests.id', 'sessions.requestId')
    .leftJoin('visits', 'visits.id', 'sessions.requestId')
    .leftJoin('links', 'links.id', 'visits.linkId')
    .select(({ fn }) => [
      'sessions.id',
      'sessions.orgId',
      'sessions.customerId',
      'sessions.startedAt',
      'partyName as name',
      'reference',
      'callAddress',
      fn.coalesce('visits.language', 'customers.language').as('language'),
      'details',
      'requests.pageUrl',
      'links.startsAt as appointmentAt',
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!mayRead || call?.orgId !== reader.orgId) {
    throw new Refusal('not_found');
  }
  const { customerId, reference, details } = call;
  const { items, next } = customerId
    ? await listEarlierCalls(db, { ...call, customerId }, query)
    : { items: [], next: null };
  return {
    ...call,
    verified: reference !== null,
    details: JSON.parse(details ?? '{}') as Caller['details'],
    earlierCalls: items,
    next,
  };
}
