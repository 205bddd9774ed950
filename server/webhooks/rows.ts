import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { WebhookRow } from '../schema/tables/webhooks';
import { TIMEOUT_MS } from './sender';

const MINUTE = 60_000;
/** The waits after the first failures. Each later one is an hour. */
const WAITS_MS = [5000, MINUTE, 5 * MINUTE, 30 * MINUTE];
/** A row that a node took is due again after this, in case the node has died. */
const TAKEN_MS = 2 * TIMEOUT_MS;
const SENT_AT_ONCE = 16;
const DELETED_AT_ONCE = 200;

/** `failure` is null for a row that is done with. */
export type Try = { row: WebhookRow; failure: string | null };

export async function findDueOrgIds(db: Db, now: number): Promise<string[]> {
  const orgs = await db
    .selectFrom('organisations')
    .select('id')
    .where(
      eb =>
        eb
          .selectFrom('webhooks')
          .select(({ fn }) => fn.min('dueAt').as('first'))
          .whereRef('orgId', '=', 'organisations.id'),
      '<=',
      now,
    )
    .execute();
  return orgs.map(({ id }) => id);
}

/** The rows that have been due the longest. Of two nodes that ask at once, only one gets each. */
export function takeDue(
  db: Db,
  orgId: string,
  now: number,
): Promise<WebhookRow[]> {
  const longestDue = db
    .selectFrom('webhooks')
    .select('id')
    .where('orgId', '=', orgId)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(SENT_AT_ONCE);
  return db
    .updateTable('webhooks')
    .set({ dueAt: now + TAKEN_MS })
    .where('id', 'in', longestDue)
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
}

export function storeTries(db: Db, tries: Try[], now: number): Promise<void> {
  return db.transaction().execute(async tx => {
    for (const { row, failure } of tries) {
      if (failure === null) {
        await tx.deleteFrom('webhooks').where('id', '=', row.id).execute();
      } else {
        await updateRow(tx, 'webhooks', row.id, {
          cause: failure,
          failures: row.failures + 1,
          dueAt: now + (WAITS_MS[row.failures] ?? 60 * MINUTE),
        });
      }
    }
  });
}

/** Deletes the events from before this time, in slices. Resolves to how many they were. */
export async function deleteEvents(
  db: Db,
  orgId: string,
  before: number,
): Promise<number> {
  const slice = db
    .selectFrom('webhooks')
    .select('id')
    .where('orgId', '=', orgId)
    .where('at', '<', before)
    .limit(DELETED_AT_ONCE);
  for (let total = 0; ; await nextTurn()) {
    const { numDeletedRows } = await db
      .deleteFrom('webhooks')
      .where('id', 'in', slice)
      .executeTakeFirst();
    total += Number(numDeletedRows);
    if (numDeletedRows < DELETED_AT_ONCE) {
      return total;
    }
  }
}
