import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { CompiledQuery, type Dialect, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import { migrate } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction use only that one: SQLite has one connection. */
export type Db = Kysely<Tables>;

export const SQLITE_FILE = 'video-desk.sqlite';

function postgresDialect(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection fails its own query, and the pool replaces it. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({
    pool,
    // A node that loses power in a transaction would keep its organisation locked for hours.
    async onCreateConnection(connection) {
      await connection.executeQuery(
        CompiledQuery.raw("set idle_in_transaction_session_timeout = '15s'"),
      );
    },
  });
}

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
