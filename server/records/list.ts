import { sql } from 'kysely';
import { IANAZone } from 'luxon';
import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { Id, type Page } from '../../protocol/fields';
import type { CallRecord, CallsQuery } from '../../protocol/records';
import type { Condition, Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import { matches } from '../base/db/search';
import { findInSlices, type Walk } from '../base/db/slices';
import { readsEveryCall, type Staff } from '../base/principal';
import { getOrg } from '../desk/organisation';
import { startOfDay } from '../hours/calendar';
import { recordView, selectRecords } from './views';

type Key = [startedAt: number, sessionId: string, agentId: string];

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
  const org = await getOrg(db, orgId);
  if (timeZone !== undefined && !IANAZone.isValidZone(timeZone)) {
    throw new Refusal('time_zone_unknown');
  }
  const zone = timeZone ?? org.timeZone;
  return {
    newest: [to ? startOfDay(to, zone, 1) : Number.MAX_SAFE_INTEGER, '', ''],
    oldest: [from ? startOfDay(from, zone) : 0, '', ''],
  };
}

function testsOf({ q, outcome, direction, skillId }: CallsQuery): Condition[] {
  const tests: Condition[] = [sql`"endedAt" is not null`];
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
  const among: Condition = agentId
    ? sql`"agentId" = ${agentId}`
    : sql`"callRecords"."orgId" = ${orgId}`;
  const wanted = selectRecords(db)
    .$if(Boolean(agentId), some => some.where('agents.orgId', '=', orgId))
    .where(({ and }) => and(testsOf(query)));

  const page = await readPage(query, {
    key: z.tuple([z.int(), Id, Id]),
    rows(after: Key | null, limit) {
      const walk: Walk = {
        table: 'callRecords',
        among,
        columns: ['startedAt', 'sessionId', 'agentId'],
        after: after && after[0] < newest[0] ? after : newest,
        until: oldest,
      };
      return findInSlices(db, wanted, walk, limit, callerLeft);
    },
    keyOf: (row): Key => [row.startedAt, row.sessionId, row.agentId],
  });
  return { ...page, items: page.items.map(recordView) };
}
