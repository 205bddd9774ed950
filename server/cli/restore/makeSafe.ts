import { sql } from 'kysely';
import { migrate } from '../../base/db/migrate';
import type { Db } from '../../base/db/open';
import { migrations } from '../../schema/migrations';
import { keepLater, type Later } from './later';

/**
 * A backup holds every way in that was open when it was made, and some have been closed since.
 * Personal links stay, or each appointment would have to be booked again.
 */
async function closeWaysIn(tx: Db): Promise<void> {
  await tx.deleteFrom('credentials').execute();
  await tx.updateTable('workstations').set({ revoked: 1 }).execute();
  await tx
    .updateTable('apiKeys')
    .set({ revokedAt: Date.now() })
    .where('revokedAt', 'is', null)
    .execute();
  await tx
    .updateTable('visits')
    .set({ tokenHash: sql`'restored ' || id` })
    .execute();
  await tx
    .updateTable('invitations')
    .set({ codeHash: null })
    .where('codeHash', 'is not', null)
    .execute();
}

/** Readies a backup that has been read in, for a server to start on. */
export async function makeSafe(db: Db, later: Later): Promise<void> {
  await migrate(db, migrations);
  await db.transaction().execute(async tx => {
    await closeWaysIn(tx);
    await keepLater(tx, later);
  });
}
