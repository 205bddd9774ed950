import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';

export const DEFAULT_CAP_MEGABYTES = 10_240;

/** What an organisation's uploads take, and the most that they may, in megabytes. */
export async function readStorage(
  db: Db,
  orgId: string,
): Promise<{ used: number; cap: number }> {
  const { storedBytes, megabytes } = await db
    .selectFrom('organisations')
    .leftJoin('storageCaps', 'storageCaps.orgId', 'organisations.id')
    .select(['storedBytes', 'megabytes'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return {
    used: storedBytes / 2 ** 20,
    cap: megabytes ?? DEFAULT_CAP_MEGABYTES,
  };
}

export async function setStorageCap(
  db: Db,
  orgId: string,
  megabytes: number,
): Promise<void> {
  await db
    .insertInto('storageCaps')
    .values({ orgId, megabytes })
    .onConflict(row => row.column('orgId').doUpdateSet({ megabytes }))
    .execute();
}

export async function assertRoomFor(
  db: Db,
  orgId: string,
  bytes: number,
): Promise<void> {
  const { used, cap } = await readStorage(db, orgId);
  if (used + bytes / 2 ** 20 > cap) {
    throw new Refusal('storage_full');
  }
}

/** Call it with each file that is stored, resized or erased, in the same transaction. */
export async function addStoredBytes(
  db: Db,
  orgId: string,
  bytes: number,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set(eb => ({ storedBytes: eb('storedBytes', '+', bytes) }))
    .where('id', '=', orgId)
    .execute();
}
