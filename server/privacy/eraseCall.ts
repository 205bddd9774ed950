import { sql } from 'kysely';
import type { Condition, Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import { releaseFile } from '../content/files';
import type { Change } from '../desk/change';
import type { Desk } from '../desk/desk';
import type { SessionRow } from '../schema/tables/calls';
import {
  blankIfTraceless,
  blankInvitations,
  blankSeats,
  blankVisits,
  deleteFollowUps,
  has,
} from './blank';

/** A share of some erasing that is small enough for one command. It says whether that was the last. */
export type Step = (change: Change) => Promise<boolean>;

export async function runSteps(
  desk: Desk,
  orgId: string,
  step: Step,
): Promise<void> {
  for (let isDone = false; !isDone; ) {
    isDone = await desk.run(orgId, step);
  }
}

/** One at a time, since a file can be 25 MB. False if none was left. */
async function deleteOneShared(
  db: Db,
  sessionId: string,
  which: Condition = sql.lit(true),
): Promise<boolean> {
  const item = await db
    .selectFrom('sharedItems')
    .select(['id', 'fileId'])
    .where('sessionId', '=', sessionId)
    .where(which)
    .limit(1)
    .executeTakeFirst();
  if (item) {
    await db.deleteFrom('sharedItems').where('id', '=', item.id).execute();
    await releaseFile(db, item.fileId);
  }
  return item !== undefined;
}

/** Outcomes and times stay. Whoever is still wrapping up sees the name go. */
async function blankRecords(change: Change, sessionId: string): Promise<void> {
  const records = await change.tx
    .updateTable('callRecords')
    .set({ partyName: '', partyText: '', notes: '', notesText: '' })
    .where('sessionId', '=', sessionId)
    .returning('agentId')
    .execute();
  records.forEach(({ agentId }) => change.agents.add(agentId));
}

/** Guests go too, since a guest's name may tell whose call it was. */
async function blankPeople(
  db: Db,
  { id, customerId }: SessionRow,
): Promise<void> {
  const seated = db
    .selectFrom('seats')
    .select('userId')
    .where('sessionId', '=', id);
  // After a Reconnect, a visit may have gone on to another call.
  await blankVisits(db, sql`id in ${seated} and ending is not null`);
  await blankSeats(db, id, sql`kind <> 'agent'`);
  await blankInvitations(db, has('sessionId', id));
  const guests = await db
    .selectFrom('invitations')
    .select('customerId')
    .where('sessionId', '=', id)
    .execute();
  for (const guest of guests) {
    if (guest.customerId && guest.customerId !== customerId) {
      await blankIfTraceless(db, guest.customerId);
    }
  }
}

/** All that is personal in a call that has ended. */
export const eraseCall =
  (session: SessionRow): Step =>
  async change => {
    const { tx } = change;
    const { id } = session;
    if (await deleteOneShared(tx, id)) {
      return false;
    }
    for (const table of ['chatMessages', 'browsedPages'] as const) {
      await tx.deleteFrom(table).where('sessionId', '=', id).execute();
    }
    await tx
      .updateTable('transfers')
      .set({ note: null })
      .where('sessionId', '=', id)
      .execute();
    await deleteFollowUps(change, has('sessionId', id));
    await blankRecords(change, id);
    await blankPeople(tx, session);
    // A customer who stays is no longer known to have made this call.
    await updateRow(tx, 'sessions', id, { partyName: '', customerId: null });
    return true;
  };

/** What a guest left in someone else's call. */
export const eraseGuestVisit =
  (sessionId: string, visitId: string): Step =>
  async ({ tx }) => {
    if (await deleteOneShared(tx, sessionId, has('sharedBy', visitId))) {
      return false;
    }
    await tx
      .deleteFrom('chatMessages')
      .where('sessionId', '=', sessionId)
      .where('senderId', '=', visitId)
      .execute();
    await blankSeats(tx, sessionId, has('userId', visitId));
    return true;
  };
