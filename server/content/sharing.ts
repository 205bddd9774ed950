import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { NewContent } from '../../protocol/content';
import { contentLimits } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import type { SharedItem } from '../../protocol/share';
import type { Db } from '../base/db/open';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import type { DescribedRow, SharedRow } from '../schema/tables/content';
import { assertReachesMainRoom, mainRoomOf, tellCall } from '../seats/tell';
import { putInSpotlight, takeFromSpotlight } from '../spotlight/spotlight';
import { releaseFile, storeSource } from './files';
import { getContent } from './library';
import type { Upload } from './uploads';
import { sharedView } from './views';

async function announce(
  change: Change,
  row: SharedRow,
  shown: boolean,
): Promise<void> {
  await tellCall(change, mainRoomOf(row.sessionId), 'share.item', {
    ...sharedView(change.config, row),
    shown,
    rev: change.org.revision,
  });
}

async function announceEnd(
  change: Change,
  name: 'share.closed' | 'share.removed',
  { id, sessionId, shown }: SharedRow,
): Promise<void> {
  const rev = change.org.revision;
  await tellCall(change, mainRoomOf(sessionId), name, { id, sessionId, rev });
  if (shown) {
    await takeFromSpotlight(change, sessionId, 'document');
  }
}

function insertShared(
  { tx, org, now }: Change,
  seat: SeatRow,
  { title, type, url, fileId }: Omit<DescribedRow, 'id'>,
  contentId: string | null,
): Promise<SharedRow> {
  return tx
    .insertInto('sharedItems')
    .values({
      id: randomUUID(),
      orgId: org.id,
      sessionId: seat.sessionId,
      sharedBy: seat.id,
      sharedByName: seat.displayName,
      contentId,
      title,
      type,
      url,
      fileId,
      page: 1,
      shown: 0,
      sharedAt: now,
      arrival: org.revision,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getItemInCall(
  db: Db,
  { sessionId }: SeatRow,
  id: string,
): Promise<SharedRow> {
  return db
    .selectFrom('sharedItems')
    .selectAll()
    .where('id', '=', id)
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function showToAll(change: Change, row: SharedRow): Promise<void> {
  await change.tx
    .updateTable('sharedItems')
    .set({ shown: sql`CASE WHEN id = ${row.id} THEN 1 ELSE 0 END` })
    .where('sessionId', '=', row.sessionId)
    .execute();
  await announce(change, row, true);
  await putInSpotlight(change, row.sessionId, 'document');
}

export async function closeForAll(
  change: Change,
  row: SharedRow,
): Promise<void> {
  await change.tx
    .updateTable('sharedItems')
    .set({ shown: 0 })
    .where('id', '=', row.id)
    .execute();
  await announceEnd(change, 'share.closed', row);
}

/** An item that the call already has opens again at the page it was left on. */
export async function shareFromLibrary(
  change: Change,
  seat: SeatRow,
  contentId: string,
): Promise<void> {
  const content = await getContent(change.tx, change.org.id, contentId);
  const earlier = await change.tx
    .selectFrom('sharedItems')
    .selectAll()
    .where('sessionId', '=', seat.sessionId)
    .where('contentId', '=', contentId)
    .execute();
  const same = earlier.find(
    ({ fileId, url }) => fileId === content.fileId && url === content.url,
  );
  await showToAll(
    change,
    same ?? (await insertShared(change, seat, content, contentId)),
  );
}

export async function assertMayShareMore(db: Db, seat: SeatRow): Promise<void> {
  assertReachesMainRoom(seat);
  const own = await db
    .selectFrom('sharedItems')
    .select('id')
    .where('sessionId', '=', seat.sessionId)
    .where('sharedBy', '=', seat.id)
    .where('contentId', 'is', null)
    .execute();
  if (own.length >= contentLimits.sharesPerVisitor) {
    throw new Refusal('too_many_shares');
  }
}

/** An agent's file opens for everyone. What a caller sends only joins the list. */
export async function shareOnce(
  change: Change,
  seat: SeatRow,
  source: Upload | NewContent,
): Promise<SharedItem> {
  await assertMayShareMore(change.tx, seat);
  const described = await storeSource(change.tx, change.org.id, source);
  const row = await insertShared(change, seat, described, null);
  if (seat.kind === 'agent') {
    await showToAll(change, row);
  } else {
    await announce(change, row, false);
  }
  return sharedView(change.config, row);
}

export async function turnPage(
  change: Change,
  { id, sessionId }: SharedRow,
  page: number,
  scroll = 0,
): Promise<void> {
  await change.tx
    .updateTable('sharedItems')
    .set({ page, scroll })
    .where('id', '=', id)
    .execute();
  const rev = change.org.revision;
  await tellCall(change, mainRoomOf(sessionId), 'share.page', {
    id,
    sessionId,
    page,
    scroll,
    rev,
  });
}

/** Erases what was sent for one call, name and all. */
export async function deleteShared(
  change: Change,
  row: SharedRow,
): Promise<void> {
  if (row.contentId) {
    throw new Refusal('forbidden');
  }
  await change.tx.deleteFrom('sharedItems').where('id', '=', row.id).execute();
  await releaseFile(change.tx, row.fileId);
  await announceEnd(change, 'share.removed', row);
}
