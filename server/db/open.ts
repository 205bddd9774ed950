import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';
import type { Config } from '../config';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction use only that one: SQLite has one connection. */
export type Db = Kysely<Tables>;

export const SQLITE_FILE = 'video-desk.sqlite';

function dialectFor({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Dialect {
  if (databaseUrl) {
    return postgresDialect(databaseUrl);
  }
  if (!dataDir) {
    return sqliteDialect(':memory:');
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(join(dataDir, SQLITE_FILE));
}

export async function openDatabase(
  config: Pick<Config, 'databaseUrl' | 'dataDir'>,
): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: dialectFor(config) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
