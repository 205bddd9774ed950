import { appliedMigrations } from '../../base/db/migrate';
import { withConnection } from '../options';
import { runTool, runToolOn } from '../postgresTools';
import { assertBackupOf, assertOurs } from './backupFile';
import { type Later, NOTHING_LATER, readLater } from './later';
import { makeSafe } from './makeSafe';

/** The address of the database that is being replaced, or false where it is lost. */
export type OldDatabase = string | false | undefined;

/** PostgreSQL restores into an empty database, so only its user knows which one that replaces. */
async function readOldDatabase(url: OldDatabase): Promise<Later> {
  if (url === false) {
    return NOTHING_LATER;
  }
  if (!url) {
    throw new Error(
      'Set OLD_DATABASE_URL to the database that this one replaces, so that later password changes, deactivations and revoked links are kept. If it is lost, add --no-old-database.',
    );
  }
  return withConnection({ databaseUrl: url, dataDir: null }, readLater).catch(
    (error: Error) => {
      throw new Error(`The old database cannot be read: ${error.message}`);
    },
  );
}

export async function restorePostgres(
  file: string,
  databaseUrl: string,
  oldDatabase: OldDatabase,
): Promise<Later> {
  await assertBackupOf('PostgreSQL', file);
  const listed = await runTool('pg_restore', [
    ...['--data-only', '--table=kysely_migration', '--file=-', file],
  ]);
  assertOurs(file, listed.match(/^\S+(?=\t)/gm) ?? []);
  return withConnection({ databaseUrl, dataDir: null }, async db => {
    if ((await appliedMigrations(db).catch(() => [])).length > 0) {
      throw new Error(
        'The database in DATABASE_URL is in use. Create an empty one, and restore into that before a server starts on it.',
      );
    }
    const later = await readOldDatabase(oldDatabase);
    await runToolOn(databaseUrl, 'pg_restore', [
      ...['--no-owner', '--no-privileges', '--single-transaction', file],
    ]);
    await makeSafe(db, later);
    return later;
  });
}
