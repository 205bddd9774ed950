import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { appliedMigrations } from '../../base/db/migrate';
import { type Db, type Place, SQLITE_FILE } from '../../base/db/open';
import { lockDataDir } from '../../base/db/sqlite';
import { withConnection } from '../options';
import { assertBackupOf, assertOurs } from './backupFile';
import { type Later, NOTHING_LATER, readLater } from './later';
import { makeSafe } from './makeSafe';

async function assertWhole(db: Db, file: string): Promise<void> {
  const { rows } = await sql<{
    integrity_check: string;
  }>`pragma integrity_check(1)`.execute(db);
  if (rows[0]?.integrity_check !== 'ok') {
    throw new Error(`${file} is damaged: ${rows[0]?.integrity_check}`);
  }
}

const sqliteIn = (dataDir: string): Place => ({
  dataDir,
  databaseUrl: null,
});

/** It may well be damaged, so whatever can be read of it will do. */
async function readOldDatabase(dataDir: string): Promise<Later> {
  return existsSync(join(dataDir, SQLITE_FILE))
    ? withConnection(sqliteIn(dataDir), old => readLater(old, () => [])).catch(
        () => NOTHING_LATER,
      )
    : NOTHING_LATER;
}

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
export async function restoreSqlite(
  file: string,
  dataDir: string,
): Promise<Later> {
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
      const known = await readOldDatabase(dataDir);
      await makeSafe(db, known);
      return known;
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
