import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { allRows, type Param } from '../base/db/prepared';
import { isCounted } from './range';

// Sorting rows to group them costs SQLite several times more than reading them. So the indexes
// named `…_sums` keep each half day's rows by agent and skill, with all that is added up here.
export const HALF_DAY_MS = 43_200_000;
export const HOUR_MS = 3_600_000;
const PROMPT_MS = 20_000;

const whole = (value: Param<number>): RawBuilder<number> =>
  sql`cast(${value} as bigint)`;

const halfDayOf = (time: RawBuilder<unknown>): RawBuilder<number> =>
  sql`${time} / ${sql.lit(HALF_DAY_MS)}`;

/** The time is compared as a sum, or SQLite would take the index by time alone. */
function within(
  column: string,
  start: Param<number>,
  end: Param<number>,
): RawBuilder<SqlBool> {
  const time = sql.ref(column);
  return sql`${halfDayOf(time)} between ${halfDayOf(
    whole(start),
  )} and ${halfDayOf(sql`(${whole(end)} - 1)`)}
    and ${time} + 0 >= ${start} and ${time} + 0 < ${end}`;
}

const count = sql<number>`count(*)`.as('count');
const timed = sql<number>`count("lastedMs")`.as('timed');

/** PostgreSQL's sum of big integers would arrive as text. */
const total = (value: RawBuilder<unknown>): RawBuilder<number> =>
  sql`cast(coalesce(sum(${value}), 0) as bigint)`;

export const sumEvents = allRows(
  (db, orgId: Param<string>, start: Param<number>, end: Param<number>) =>
    db
      .selectFrom('callEvents')
      .select([
        'agentId',
        'skillId',
        'kind',
        count,
        timed,
        total(
          sql`case kind when 'rated' then cast(reason as integer) else "lastedMs" end`,
        ).as('amount'),
        total(sql`cast("lastedMs" <= ${sql.lit(PROMPT_MS)} as integer)`).as(
          'prompt',
        ),
      ])
      .where('orgId', '=', orgId)
      .where(within('at', start, end))
      .where(isCounted)
      .where('kind', '!=', sql.lit('dialled'))
      .groupBy([halfDayOf(sql.ref('at')), 'agentId', 'skillId', 'kind']),
);

export const sumRecords = allRows(
  (db, orgId: Param<string>, start: Param<number>, end: Param<number>) =>
    db
      .selectFrom('callRecords')
      .select([
        'agentId',
        'skillId',
        'outcome',
        count,
        total(sql`"durationSec"`).as('seconds'),
      ])
      .where('orgId', '=', orgId)
      .where(within('startedAt', start, end))
      .where('endedAt', 'is not', null)
      .where('answered', '=', sql.lit(1))
      .groupBy([
        halfDayOf(sql.ref('startedAt')),
        'agentId',
        'skillId',
        'outcome',
      ]),
);

export const sumWrapUps = allRows(
  (db, orgId: Param<string>, start: Param<number>, end: Param<number>) =>
    db
      .selectFrom('statusSpans')
      .select([
        'agentId',
        'skillId',
        count,
        total(sql`"endedAt" - "startedAt"`).as('ms'),
      ])
      .where('orgId', '=', orgId)
      .where(within('endedAt', start, end))
      .where('status', '=', sql.lit('wrapup'))
      .groupBy([halfDayOf(sql.ref('endedAt')), 'agentId', 'skillId']),
);

/** `hour` counts from the epoch, on a clock that is `offset` ahead. */
export const sumHours = allRows(
  (
    db,
    orgId: Param<string>,
    start: Param<number>,
    end: Param<number>,
    offset: Param<number>,
  ) =>
    db
      .selectFrom('callEvents')
      .select([
        sql<number>`(at + ${whole(offset)}) / ${sql.lit(HOUR_MS)}`.as('hour'),
        'kind',
        count,
        timed,
        total(sql`"lastedMs"`).as('amount'),
      ])
      .where('orgId', '=', orgId)
      .where('at', '>=', start)
      .where('at', '<', end)
      .where(isCounted)
      .groupBy(['hour', 'kind']),
);

type RowOf<Query extends (...args: never[]) => Promise<unknown[]>> = Awaited<
  ReturnType<Query>
>[number];

export type EventSum = Omit<RowOf<typeof sumHours>, 'hour'> & {
  prompt?: number;
};
export type RecordSum = RowOf<typeof sumRecords>;
export type WrapUpSum = RowOf<typeof sumWrapUps>;
