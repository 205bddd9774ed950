import { type RawBuilder, sql } from 'kysely';
import type { Outcome } from '../../protocol/records';
import type { Direction } from '../../protocol/sessions';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import { isCounted, type Span } from './range';

/** One agent's part in a call, or a wait that nobody answered. */
export type CallLine = {
  at: number;
  direction: Direction;
  result: string;
  name: string;
  reference: string | null;
  skill: string | null;
  requestId: string | null;
  waitMs: number | null;
  sessionId?: string;
  agent?: string;
  talkSec?: number;
  holdMs?: number | null;
  wrapUpMs?: number | null;
  transfers?: number | null;
  outcome?: Outcome | null;
  rating?: number | null;
};

/** Adds up the rows that belong to a record, as a number that either database returns as one. */
const sumOver = (
  table: 'callEvents' | 'statusSpans',
  value: RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
): RawBuilder<number | null> => sql`(
  select cast(sum(${value}) as bigint) from ${sql.table(table)} as fact
  where fact."sessionId" = record."sessionId" and fact."agentId" = record."agentId" and ${condition}
)`;

const lasted = sql`"lastedMs"`;

const agentsParts = allRows(
  (db, orgId: Param<string>, start: Param<number>, end: Param<number>) =>
    db
      .selectFrom('callRecords as record')
      .innerJoin('sessions', 'sessions.id', 'record.sessionId')
      .innerJoin('agents', 'agents.id', 'record.agentId')
      .leftJoin('skills', 'skills.id', 'record.skillId')
      .leftJoin('customers', 'customers.id', 'sessions.customerId')
      .select(eb => [
        'record.startedAt as at',
        'record.direction',
        sql<string>`case answered when 1 then 'answered' else 'unanswered' end`.as(
          'result',
        ),
        'record.partyName as name',
        'reference',
        eb.fn.coalesce('skills.name', 'record.skillName').as('skill'),
        'agents.displayName as agent',
        'durationSec as talkSec',
        'outcome',
        'sessions.requestId',
        'record.sessionId',
        sumOver('callEvents', lasted, sql`kind = 'answered'`).as('waitMs'),
        sumOver('callEvents', lasted, sql`kind = 'resumed'`).as('holdMs'),
        sumOver('callEvents', sql`1`, sql`kind = 'transferred'`).as(
          'transfers',
        ),
        sumOver(
          'callEvents',
          sql`cast(reason as integer)`,
          sql`kind = 'rated'`,
        ).as('rating'),
        sumOver(
          'statusSpans',
          sql`fact."endedAt" - fact."startedAt"`,
          sql`status = 'wrapup'`,
        ).as('wrapUpMs'),
      ])
      .where('record.orgId', '=', orgId)
      .where('record.startedAt', '>=', start)
      .where('record.startedAt', '<', end)
      .where('record.endedAt', 'is not', null),
);

const unansweredWaits = allRows(
  (db, orgId: Param<string>, start: Param<number>, end: Param<number>) =>
    db
      .selectFrom('callEvents as wait')
      .innerJoin('visits', 'visits.id', 'wait.requestId')
      // A wait can be erased by its age while its customer stays.
      .leftJoin('customers', join =>
        join
          .onRef('customers.id', '=', 'visits.customerId')
          .on('visits.displayName', '!=', ''),
      )
      .leftJoin('skills', 'skills.id', 'wait.skillId')
      .select([
        'at',
        sql.lit<Direction>('inbound').as('direction'),
        'kind as result',
        'visits.displayName as name',
        'reference',
        'skills.name as skill',
        'lastedMs as waitMs',
        'requestId',
      ])
      .where('wait.orgId', '=', orgId)
      .where('at', '>=', start)
      .where('at', '<', end)
      .where(isCounted)
      .where('kind', 'in', ['abandoned', 'deferred', 'expired', 'removed']),
);

export async function readCallLines(
  db: Db,
  { orgId, start, end }: Span,
): Promise<CallLine[]> {
  return [
    ...(await agentsParts(db, orgId, start, end)),
    ...(await unansweredWaits(db, orgId, start, end)),
  ].sort((a, b) => a.at - b.at);
}
