import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Command, Option } from 'commander';
import { sql } from 'kysely';
import { appliedMigrations, assertKnown, migrate } from '../base/db/migrate';
import { type Db, SQLITE_FILE } from '../base/db/open';
import { lockDataDir } from '../base/db/sqlite';
import { migrations } from '../schema/migrations';
import {
  configFor,
  type DataOption,
  dataOption,
  withConnection,
} from './options';
import { runTool, runToolOn } from './postgresTools';
import { type Access, closeOldWaysIn, readAccess } from './restoredAccess';
import {
  type Entry,
  keepLaterEntries,
  readAuditEntries,
} from './restoredAudit';
import { readRevokedLinks, revokeKeysAndLinks } from './restoredLinks';
import {
  keepLaterWebhooks,
  readWebhooks,
  type Webhooks,
} from './restoredWebhooks';

/** `oldDatabase` is false where the PostgreSQL database that is being replaced is lost. */
type Options = DataOption & { oldDatabase?: string | false };

const SIGNATURES = { SQLite: 'SQLite format 3', PostgreSQL: 'PGDMP' };

async function assertBackupOf(
  kind: keyof typeof SIGNATURES,
  file: string,
): Promise<void> {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(16))
    .finally(() => handle.close());
  if (!buffer.toString('latin1').startsWith(SIGNATURES[kind])) {
    throw new Error(
      `${file} is not a backup of ${kind}, which is what these settings use.`,
    );
  }
}

function assertOurs(file: string, applied: string[]): void {
  if (applied.length === 0) {
    throw new Error(`${file} is not a backup of Video Desk.`);
  }
  assertKnown(applied, migrations);
}

async function assertWhole(db: Db, file: string): Promise<void> {
  const { rows } = await sql<{
    integrity_check: string;
  }>`pragma integrity_check(1)`.execute(db);
  if (rows[0]?.integrity_check !== 'ok') {
    throw new Error(`${file} is damaged: ${rows[0]?.integrity_check}`);
  }
}

const sqliteIn = (dataDir: string): { dataDir: string; databaseUrl: null } => ({
  dataDir,
  databaseUrl: null,
});

/** Moves the database and its log out of the way together. */
async function setAside(dataDir: string): Promise<void> {
  const stamp = new Date().toISOString().replaceAll(':', '');
  const folder = join(dataDir, `replaced-${stamp}`);
  const names = ['', '-wal', '-shm']
    .map(suffix => SQLITE_FILE + suffix)
    .filter(name => existsSync(join(dataDir, name)));
  if (names.length > 0) {
    await mkdir(folder, { mode: 0o700 });
    for (const name of names) {
      await rename(join(dataDir, name), join(folder, name));
    }
    console.log(`What was here is in ${folder}. Delete it once all is well.`);
  }
}

/** The backup is checked and made safe beside the database, and only then takes its place. */
async function restoreSqlite(file: string, dataDir: string): Promise<Access> {
  await assertBackupOf('SQLite', file);
  if (statSync(`${file}-wal`, { throwIfNoEntry: false })?.size) {
    throw new Error(
      `Part of ${file} is still in its -wal file. Make a whole copy with the backup command.`,
    );
  }
  lockDataDir(dataDir);
  const staging = join(dataDir, 'restoring');
  await rm(staging, { recursive: true, force: true });
  await mkdir(staging, { mode: 0o700 });
  try {
    await copyFile(file, join(staging, SQLITE_FILE));
    const later = await withConnection(sqliteIn(staging), async db => {
      await assertWhole(db, file);
      assertOurs(file, await appliedMigrations(db).catch(() => []));
      await migrate(db, migrations);
      // A database that is being replaced may well be damaged.
      const readLater = async <Row>(
        read: (db: Db) => Promise<Row[]>,
      ): Promise<Row[]> =>
        existsSync(join(dataDir, SQLITE_FILE))
          ? withConnection(sqliteIn(dataDir), read).catch(() => [])
          : [];
      const access = await readLater(readAccess);
      await revokeKeysAndLinks(db, await readLater(readRevokedLinks));
      await closeOldWaysIn(db, access);
      await keepLaterEntries(db, await readLater(readAuditEntries));
      await keepLaterWebhooks(db, await readLater(readWebhooks));
      return access;
    });
    await setAside(dataDir);
    await rename(join(staging, SQLITE_FILE), join(dataDir, SQLITE_FILE));
    return later;
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'SQLITE_CORRUPT'
      ? new Error(`${file} is damaged or incomplete.`)
      : error;
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

/** PostgreSQL restores into an empty database, so only its user knows which one that replaces. */
async function readOldDatabase(url: Options['oldDatabase']): Promise<{
  access: Access;
  revokedLinks: string[];
  entries: Entry[];
  webhooks: Webhooks;
}> {
  if (url === false) {
    return { access: [], revokedLinks: [], entries: [], webhooks: [] };
  }
  if (!url) {
    throw new Error(
      'Set OLD_DATABASE_URL to the database that this one replaces, so that later password changes, deactivations and revoked links are kept. If it is lost, add --no-old-database.',
    );
  }
  return withConnection({ databaseUrl: url, dataDir: null }, async db => ({
    access: await readAccess(db),
    revokedLinks: await readRevokedLinks(db),
    entries: await readAuditEntries(db),
    webhooks: await readWebhooks(db),
  })).catch((error: Error) => {
    throw new Error(`The old database cannot be read: ${error.message}`);
  });
}

async function restorePostgres(
  file: string,
  databaseUrl: string,
  { oldDatabase }: Options,
): Promise<Access> {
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
    const { access, revokedLinks, entries, webhooks } = await readOldDatabase(
      oldDatabase,
    );
    await runToolOn(databaseUrl, 'pg_restore', [
      ...['--no-owner', '--no-privileges', '--single-transaction', file],
    ]);
    await migrate(db, migrations);
    await closeOldWaysIn(db, access);
    await revokeKeysAndLinks(db, revokedLinks);
    await keepLaterEntries(db, entries);
    await keepLaterWebhooks(db, webhooks);
    return access;
  });
}

async function restore(file: string, options: Options): Promise<void> {
  const { databaseUrl } = configFor(options);
  const later = await (databaseUrl
    ? restorePostgres(file, databaseUrl, options)
    : restoreSqlite(file, options.data));
  console.log(
    `Restored ${file}. Everyone must sign in again, and API keys must be made anew.`,
  );
  console.log(
    later.length > 0
      ? 'Later password changes, deactivations, demotions and revoked links were kept. Whoever was erased since is erased again a minute after the server starts.'
      : 'Passwords, roles, deactivations and personal links are as in the backup. Repeat any later changes and erasures.',
  );
}

export function restoreCommand(program: Command): void {
  program
    .command('restore')
    .description('put a backup in place, while the server is stopped')
    .argument('<file>')
    .addOption(dataOption())
    .addOption(
      new Option(
        '--old-database <url>',
        'the PostgreSQL database that is replaced',
      ).env('OLD_DATABASE_URL'),
    )
    .option('--no-old-database', 'go on although that database is lost')
    .action(restore);
}
