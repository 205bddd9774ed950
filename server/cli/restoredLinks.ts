import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';

export async function readRevokedLinks(db: Db): Promise<string[]> {
  const links = await db
    .selectFrom('links')
    .select('id')
    .where('revokedAt', 'is not', null)
    .execute();
  return links.map(({ id }) => id);
}

/** Ends every API key, but only the links that were revoked since: otherwise each appointment would have to be booked again. */
export function revokeKeysAndLinks(db: Db, linkIds: string[]): Promise<void> {
  const revokedAt = Date.now();
  return db.transaction().execute(async tx => {
    await tx
      .updateTable('apiKeys')
      .set({ revokedAt })
      .where('revokedAt', 'is', null)
      .execute();
    for (const id of linkIds) {
      await updateRow(tx, 'links', id, { revokedAt });
    }
  });
}
