import { sql } from 'kysely';
import type { Db } from '../base/db/open';
import type { Change } from './change';
import type { Parts } from './commit';
import type { Desk } from './desk';
import type { Deadline } from './timers';

type Due = { kind: number; id: string; orgId: string };

const BATCH = 500;
const RETRY_MS = 5000;

/** What has fallen due, oldest first. */
async function findDue(
  db: Db,
  deadlines: Deadline[],
  now: number,
): Promise<Due[]> {
  const selects = deadlines.map(({ table, column }, kind) => {
    const dueAt = sql.ref(column);
    return sql`select ${sql.lit(kind)} as kind, id, "orgId", ${dueAt} as "dueAt"
      from ${sql.table(table)} where ${dueAt} <= ${now}`;
  });
  const { rows } = await sql<Due>`${sql.join(selects, sql` union all `)}
    order by "dueAt", kind limit ${sql.lit(BATCH)}`.execute(db);
  return rows;
}

/** Acts on a deadline, unless something since has cleared or moved it. */
async function meetDeadline(
  change: Change,
  { table, column, meet }: Deadline,
  id: string,
): Promise<void> {
  const { rows } = await sql<never>`select * from ${sql.table(table)}
    where id = ${id} and ${sql.ref(column)} <= ${change.now}`.execute(
    change.tx,
  );
  for (const row of rows) {
    await meet(change, row);
  }
}

async function putOff(
  { tx, now }: Change,
  { table, column }: Deadline,
  id: string,
): Promise<void> {
  const dueAt = sql.ref(column);
  await sql`update ${sql.table(table)} set ${dueAt} = ${now + RETRY_MS}
    where id = ${id} and ${dueAt} <= ${now}`.execute(tx);
}

/** Each deadline is a command of its own, so one that fails keeps no other waiting. */
export async function meetDueDeadlines(
  { db, clock, log }: Parts,
  desk: Desk,
): Promise<void> {
  const { deadlines } = desk.rules;
  const due = await findDue(db, deadlines, clock.now());
  await Promise.all(
    due.map(async ({ kind, id, orgId }) => {
      const deadline = deadlines[kind] as Deadline;
      try {
        await desk.run(orgId, change => meetDeadline(change, deadline, id));
      } catch (error) {
        const { table, column } = deadline;
        log.error({ err: error, table, column, id }, 'a deadline failed');
        await desk.runUnasked(orgId, change => putOff(change, deadline, id));
      }
    }),
  );
}
