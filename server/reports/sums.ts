import { type RawBuilder, sql } from 'kysely';
import { allRows, type Param } from '../base/db/prepared';
import { isCounted } from './range';

// Each query sums one slice for each agent and skill.

export const HOUR_MS = 3_600_000;
const PROMPT_MS = 20_000;

const count = sql<number>`count(*)`.as('count');

/** PostgreSQL's sum of big integers would arrive as text. */
const total = (value: RawBuilder<unknown>): RawBuilder<number> =>
  sql`cast(coalesce(sum(${value}), 0) as bigint)`;

/** `hour` counts from the epoch, on a clock that is `offset` ahead. */
export const sumEvents = allRows(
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
        'agentId',
        'skillId',
        'kind',
        sql<number>`(at + cast(${offset} as bigint)) / ${sql.lit(HOUR_MS)}`.as(
          'hour',
        ),
        count,
        sql<number>`count("lastedMs")`.as('timed'),
        total(
          sql`case kind when 'rated' then cast(reason as integer) else "lastedMs" end`,
        ).as('amount'),
        total(sql`cast("lastedMs" <= ${sql.lit(PROMPT_MS)} as integer)`).as(
          'prompt',
        ),
      ])
      .where('orgId', '=', orgId)
      .where('at', '>=', start)
      .where('at', '<', end)
      .where(isCounted)
      .where('kind', '!=', sql.lit('dialled'))
      .groupBy(['agentId', 'skillId', 'hour', 'kind']),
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
      .where('startedAt', '>=', start)
      .where('startedAt', '<', end)
      .where('endedAt', 'is not', null)
      .where('answered', '=', sql.lit(1))
      .groupBy(['agentId', 'skillId', 'outcome']),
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
      .where('endedAt', '>=', start)
      .where('endedAt', '<', end)
      .where('status', '=', sql.lit('wrapup'))
      .groupBy(['agentId', 'skillId']),
);

type RowOf<Query extends (...args: never[]) => Promise<unknown[]>> = Awaited<
  ReturnType<Query>
>[number];

export type EventSum = RowOf<typeof sumEvents>;
export type RecordSum = RowOf<typeof sumRecords>;
export type WrapUpSum = RowOf<typeof sumWrapUps>;
