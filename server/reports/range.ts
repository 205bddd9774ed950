import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import pLimit from 'p-limit';
import type { ReportQuery } from '../../protocol/reports';
import type { Db } from '../base/db/open';
import { maybeRow, type Param, rowCount } from '../base/db/prepared';
import { getOrg } from '../desk/organisation';
import { startOfDay } from '../hours/calendar';

/** From `start`, up to but not including `end`. */
export type Span = { orgId: string; start: number; end: number };
export type Range = Span & { timeZone: string };

export async function rangeOf(
  db: Db,
  orgId: string,
  { from, to }: ReportQuery,
): Promise<Range> {
  const { timeZone } = await getOrg(db, orgId);
  const start = startOfDay(from, timeZone);
  return { orgId, timeZone, start, end: startOfDay(to, timeZone, 1) };
}

/** The condition of the index `counted_events`, which a query must repeat to use it. Every call has such an event, and a plain call only one. */
export const isCounted = sql<SqlBool>`kind in (
  'answered', 'abandoned', 'deferred', 'expired', 'removed', 'missed',
  'callback_reached', 'dialled', 'resumed', 'transferred', 'rated'
)`;

const countedEventAfter = maybeRow(
  (db, orgId: Param<string>, start: Param<number>, skipped: Param<number>) =>
    db
      .selectFrom('callEvents')
      .select('at')
      .where('orgId', '=', orgId)
      .where('at', '>', start)
      .where(isCounted)
      .orderBy('at')
      .limit(1)
      .offset(rowCount(skipped)),
);

/** Cuts a span into pieces of about this many calls each, at multiples of `grainMs`. */
export async function* slicesOf(
  db: Db,
  { orgId, start, end }: Span,
  calls: number,
  grainMs = 1,
): AsyncGenerator<Span> {
  while (start < end) {
    const edge = await countedEventAfter(db, orgId, start, calls);
    const next = Math.min(
      Math.ceil((edge?.at ?? end) / grainMs) * grainMs,
      end,
    );
    yield { orgId, start, end: next };
    start = next;
  }
}

const oneAtATime = pLimit(1);

/** A request takes a few turns of the event loop to reach its offer, and should wait for only one piece. */
const TURNS_FOR_OTHERS = 5;

/** SQLite's queries never yield, so however many reports are being read, calls go first before each piece. */
export function inTurn<Result>(read: () => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    for (let turn = 0; turn < TURNS_FOR_OTHERS; turn += 1) {
      await nextTurn();
    }
    return read();
  });
}
