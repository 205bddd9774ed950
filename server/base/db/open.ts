import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Dialect, Kysely, type Migration, Migrator } from 'kysely';
import type { BaseConfig } from '../config';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction use only that one: SQLite has one connection. */
export type Db = Kysely<Tables>;

type Migrations = Record<string, Migration>;

export const SQLITE_FILE = 'video-desk.sqlite';

function dialectFor({
  databaseUrl,
  dataDir,
}: Pick<BaseConfig, 'databaseUrl' | 'dataDir'>): Dialect {
  if (databaseUrl) {
    return postgresDialect(databaseUrl);
  }
  if (!dataDir) {
    return sqliteDialect(':memory:');
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(join(dataDir, SQLITE_FILE));
}

export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}

export async function openDatabase(
  config: Pick<BaseConfig, 'databaseUrl' | 'dataDir'>,
  migrations: Migrations,
): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: dialectFor(config) });
  try {
    await migrate(db, migrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
