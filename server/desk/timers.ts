import { type Selectable, sql } from 'kysely';
import type { Condition, Db } from '../base/db/open';
import type { Tables } from '../base/db/tables';
import type { Change } from './change';

// Every timer is a column, so it survives a restart.

type Timer = { table: string; column: string };

export type Deadline = Timer & {
  meet: (change: Change, row: never) => Promise<void>;
  onCalendar?: true;
};

export type Stopwatch = Timer & { isRunning: Condition };

/** A column that is null unless something is due then. `meet` clears it. */
export function deadline<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  meet: (change: Change, row: Selectable<Tables[Table]>) => Promise<void>,
): Deadline {
  return { table, column, meet };
}

/** A deadline at a time of day that someone was told, which neither an outage nor a corrected clock moves. */
export const calendarDeadline: typeof deadline = (table, column, meet) => ({
  ...deadline(table, column, meet),
  onCalendar: true,
});

/** A column that holds when something began, whose length will be measured from it. */
export function stopwatch<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  isRunning: Condition = sql.lit(true),
): Stopwatch {
  return { table, column, isRunning };
}

/** Moves these timers of every organisation later, or earlier. */
export async function shiftTimers(
  tx: Db,
  timers: (Deadline | Stopwatch)[],
  byMs: number,
): Promise<void> {
  // Takes every organisation's lock, or this could deadlock with a command on another node.
  await tx
    .updateTable('organisations')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .execute();
  for (const timer of timers.filter(each => !('onCalendar' in each))) {
    const time = sql.ref(timer.column);
    const isSet =
      'isRunning' in timer ? timer.isRunning : sql`${time} is not null`;
    await sql`update ${sql.table(timer.table)}
      set ${time} = ${time} + ${byMs} where ${isSet}`.execute(tx);
  }
}
