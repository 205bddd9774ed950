import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Param } from '../base/db/prepared';

// Spelled out, not bound: a planner uses a partial index only for values that it can see.
export const isQueued = sql<SqlBool>`stays.state in ('waiting', 'offered')`;

/** The precedence of a call from an address that already has its share of the queue. */
export const BEHIND_EVERYONE = -1;

/** Above every precedence, those of calls that a supervisor moved to the front included. */
export const AHEAD_OF_EVERYONE = 2 ** 31 - 1;

/** True of a stay that comes after this place in the queue. */
export function isBehind(
  precedence: number | Param<number>,
  arrival: number | Param<number>,
): RawBuilder<SqlBool> {
  return sql`(precedence <= ${precedence} and (precedence < ${precedence} or arrival > ${arrival}))`;
}

/** True of the stay that says where a row of `requests` stands. */
export const isLatestStay = sql<SqlBool>`stays."requestId" = requests.id and stays.turn = (
  select turn from stays as own where own."requestId" = requests.id
  order by own.state = 'withdrawn', turn desc limit 1
)`;
