import { type Expression, sql, type SqlBool } from 'kysely';
import { IANAZone } from 'luxon';
import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { Id, type Page } from '../../protocol/fields';
import type { CallRecord, CallsQuery } from '../../protocol/records';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import { matches } from '../base/db/search';
import { findInSlices } from '../base/db/slices';
import { readsEveryCall, type Staff } from '../base/principal';
import { startOfDay } from '../hours/calendar';
import { recordView, selectRecords } from './views';

type Test = Expression<SqlBool>;
type Key = [startedAt: number, sessionId: string, agentId: string];

const ORDER = sql`"startedAt" desc, "sessionId" desc, "agentId" desc`;

const keyOf = (
  row: Pick<CallRecord, 'startedAt' | 'sessionId' | 'agentId'>,
): Key => [row.startedAt, row.sessionId, row.agentId];

/** The times are also given alone, or PostgreSQL takes a slice for much of the table and reads all of it. */
const between = (newer: Key, older: Key): Test =>
  sql`"startedAt" between ${older[0]} and ${newer[0]}
    and ("startedAt", "sessionId", "agentId") < (${sql.join(newer)})
    and ("startedAt", "sessionId", "agentId") >= (${sql.join(older)})`;

/** The one agent whose calls are listed, or undefined for everyone's. */
function listedAgent(
  reader: Staff,
  { scope, agentId }: CallsQuery,
): string | undefined {
  if (readsEveryCall(reader) && scope !== 'mine') {
    return agentId;
  }
  if (scope === 'organisation' || (agentId && agentId !== reader.id)) {
    throw new Refusal('forbidden');
  }
  return reader.id;
}

/** The keys that the chosen days lie between. */
async function endsOf(
  db: Db,
  orgId: string,
  { from, to, timeZone }: CallsQuery,
): Promise<{ newest: Key; oldest: Key }> {
  const org = await db
    .selectFrom('organisations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  if (timeZone !== undefined && !IANAZone.isValidZone(timeZone)) {
    throw new Refusal('time_zone_unknown');
  }
  const zone = timeZone ?? org.timeZone;
  return {
    newest: [to ? startOfDay(to, zone, 1) : Number.MAX_SAFE_INTEGER, '', ''],
    oldest: [from ? startOfDay(from, zone) : 0, '', ''],
  };
}

function testsOf({ q, outcome, direction, skillId }: CallsQuery): Test[] {
  const tests: Test[] = [sql`"endedAt" is not null`];
  if (outcome) {
    tests.push(
      outcome === 'none'
        ? sql`outcome is null and answered = 1`
        : sql`outcome = ${outcome}`,
    );
  }
  if (direction) {
    tests.push(
      direction === 'missed'
        ? sql`direction = 'inbound' and answered = 0`
        : sql`direction = ${direction}`,
    );
  }
  if (skillId) {
    tests.push(sql`"skillId" = ${skillId}`);
  }
  return [...tests, matches(sql`"partyText" || ' ' || "notesText"`, q)];
}

/** Finished calls, newest first. A page is short only if the history holds no more. */
export async function listRecords(
  db: Db,
  reader: Staff,
  query: CallsQuery,
  callerLeft: AbortSignal,
): Promise<Page<CallRecord>> {
  const { orgId } = reader;
  const agentId = listedAgent(reader, query);
  const { newest, oldest } = await endsOf(db, orgId, query);
  const owner: Test = agentId
    ? sql`"agentId" = ${agentId}`
    : sql`"callRecords"."orgId" = ${orgId}`;
  const wanted = selectRecords(db)
    .where(owner)
    .$if(Boolean(agentId), some => some.where('agents.orgId', '=', orgId))
    .where(({ and }) => and(testsOf(query)))
    .orderBy(ORDER);

  const page = await readPage(query, {
    key: z.tuple([z.int(), Id, Id]),
    keyOf,
    rows: (after: Key | null, count) =>
      findInSlices(
        count,
        {
          start: after && after[0] < newest[0] ? after : newest,
          async edgeAfter(start, offset) {
            const edge = await db
              .selectFrom('callRecords')
              .select(['startedAt', 'sessionId', 'agentId'])
              .where(owner)
              .where(between(start, oldest))
              .orderBy(ORDER)
              .limit(1)
              .offset(offset)
              .executeTakeFirst();
            return edge && keyOf(edge);
          },
          rowsBetween: (start, edge, limit) =>
            wanted
              .where(between(start, edge ?? oldest))
              .limit(limit)
              .execute(),
        },
        callerLeft,
      ),
  });
  return { ...page, items: page.items.map(recordView) };
}
