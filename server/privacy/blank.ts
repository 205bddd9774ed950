import { sql } from 'kysely';
import type { Condition, Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { deleteFollowUp } from '../followups/rows';
import { tellNamedAgent } from '../links/appointments';
import { hasTraces, isKeptVisit } from './kept';

// What erasing does to each kind of row. Each function takes the condition that picks its rows.

export const has = (column: string, value: string): Condition =>
  sql`${sql.ref(column)} = ${value}`;

/** Their tokens stop working, and their ending allows neither a Reconnect nor a call-back. */
export async function blankVisits(db: Db, which: Condition): Promise<void> {
  const ids = db.selectFrom('visits').select('id').where(which);
  await db
    .updateTable('requests')
    .set({ customerName: '', pageUrl: null })
    .where('id', 'in', ids)
    .execute();
  await db
    .updateTable('visits')
    .set({
      displayName: '',
      language: null,
      tokenHash: sql`'erased ' || id`,
      ending: 'turned_away',
    })
    .where(which)
    .where(isKeptVisit)
    .execute();
}

export async function blankInvitations(
  db: Db,
  which: Condition,
): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ displayName: '', codeHash: null, addressHash: null })
    .where(which)
    .where('agentId', 'is', null)
    .execute();
}

export async function blankSeats(
  db: Db,
  sessionId: string,
  which: Condition,
): Promise<void> {
  await db
    .updateTable('seats')
    .set({ displayName: '', language: null })
    .where('sessionId', '=', sessionId)
    .where(which)
    .execute();
}

export async function deleteFollowUps(
  change: Change,
  which: Condition,
): Promise<void> {
  const rows = await change.tx
    .selectFrom('followUps')
    .selectAll()
    .where(which)
    .execute();
  for (const followUp of rows) {
    await deleteFollowUp(change, followUp);
  }
}

export async function deleteLinks(
  change: Change,
  which: Condition,
): Promise<void> {
  const { tx, now } = change;
  const links = tx.selectFrom('links').select('id').where(which);
  for (const { id } of await links.where('expiresAt', '>', now).execute()) {
    await tellNamedAgent(change, id);
  }
  await tx
    .updateTable('visits')
    .set({ linkId: null })
    .where('linkId', 'in', links)
    .execute();
  await tx.deleteFrom('links').where(which).execute();
}

/** The last step: after it, nothing finds them. */
export function blankCustomer(db: Db, id: string): Promise<void> {
  return updateRow(db, 'customers', id, {
    name: '',
    reference: null,
    referenceText: '',
    callAddress: null,
    language: null,
    details: '{}',
    searchText: '',
  });
}

/** A customer goes only with the last of their traces, since nothing else would find those. */
export async function blankIfTraceless(db: Db, id: string): Promise<void> {
  const isTraced = await db
    .selectFrom('customers')
    .select('id')
    .where('id', '=', id)
    .where(hasTraces)
    .executeTakeFirst();
  if (!isTraced) {
    await blankCustomer(db, id);
  }
}
