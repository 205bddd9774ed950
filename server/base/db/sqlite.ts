import { chmodSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

const CACHED_STATEMENTS = 1000;

/** Takes the write lock first, so that a `video-desk` command beside the server waits its turn. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back by itself, and its complaint at this would hide the cause. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await super.rollbackTransaction(connection).catch((error: Error) => {
      if (!error.message.includes('no transaction is active')) {
        throw error;
      }
    });
  }
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  if (!sqlite.memory) {
    chmodSync(file, 0o600);
  }
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Savepoints would otherwise copy pages to a temporary file, which is slow and is never scrubbed.
  sqlite.pragma('temp_store = MEMORY');

  const statements = new Map<string, Sqlite.Statement>();
  function prepare(text: string): Sqlite.Statement {
    const statement = statements.get(text) ?? sqlite.prepare(text);
    if (statements.size >= CACHED_STATEMENTS) {
      statements.clear();
    }
    statements.set(text, statement);
    return statement;
  }

  return {
    createDriver: () =>
      new ImmediateDriver({
        database: { prepare, close: () => sqlite.close() },
      }),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}

/** Holds the folder for one server until its process ends, however it ends. */
export function lockDataDir(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    lock.exec('begin exclusive');
  } catch (cause) {
    throw new Error(`A server is already running on ${resolve(dataDir)}.`, {
      cause,
    });
  }
  process.on('exit', () => lock.close());
}
