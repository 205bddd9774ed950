import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';

export const DEFAULT_CAP_MEGABYTES = 10_240;

/** What an organisation's uploads take, and the most that they may, in megabytes. */
export async function readStorage(
  db: Db,
  orgId: string,
): Promise<{ used: number; cap: number }> {
  const { bytes } = await db
    .selectFrom('files')
    .select(({ fn }) => fn.sum<number | null>('size').as('bytes'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const own = await db
    .selectFrom('storageCaps')
    .select('megabytes')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return {
    used: (bytes ?? 0) / 2 ** 20,
    cap: own?.megabytes ?? DEFAULT_CAP_MEGABYTES,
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
