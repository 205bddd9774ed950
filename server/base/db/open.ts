import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { type Dialect, type Expression, Kysely, type SqlBool } from 'kysely';
import type { BaseConfig } from '../config';
import { migrate, type Migrations } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction use only that one: SQLite has one connection. */
export type Db = Kysely<Tables>;

export type Condition = Expression<SqlBool>;

export const SQLITE_FILE = 'video-desk.sqlite';

export type Place = Pick<BaseConfig, 'databaseUrl' | 'dataDir'>;

/** Null on PostgreSQL, and for a database in memory. */
export function sqliteFile({ databaseUrl, dataDir }: Place): string | null {
  return !databaseUrl && dataDir ? join(dataDir, SQLITE_FILE) : null;
}

function dialectFor(place: Place): Dialect {
  if (place.databaseUrl) {
    return postgresDialect(place.databaseUrl);
  }
  const file = sqliteFile(place);
  if (file) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  }
  return sqliteDialect(file ?? ':memory:');
}

/** The database as it is, with no migration. */
export function connectDatabase(place: Place): Db {
  return new Kysely<Tables>({ dialect: dialectFor(place) });
}

export async function openDatabase(
  config: Place,
  migrations: Migrations,
): Promise<Db> {
  const db = connectDatabase(config);
  try {
    await migrate(db, migrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
