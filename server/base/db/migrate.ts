import { type Migration, PostgresAdapter, sql } from 'kysely';
import type { Db } from './open';

export type Migrations = Record<string, Migration>;

// Kysely's own Migrator holds a lock of the session, which behind a pooler is never given back.
// This keeps its table and its lock's number, and holds the lock for the transaction.
const LOCK = sql`select pg_advisory_xact_lock(3853314791062309107)`;

/** Refuses a database that has had a migration which this release does not have. */
export function assertKnown(applied: string[], migrations: Migrations): void {
  const unknown = applied.find(name => !Object.hasOwn(migrations, name));
  if (unknown) {
    throw new Error(
      `This database was written by a newer release of Video Desk (it has migration ${unknown}), and was left as it is. Run that release, or restore a backup from before the upgrade.`,
    );
  }
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

/** Applies those that are missing, in order: all of them, or none. */
export function migrate(db: Db, migrations: Migrations): Promise<void> {
  return db.transaction().execute(async tx => {
    if (tx.getExecutor().adapter instanceof PostgresAdapter) {
      await LOCK.execute(tx);
    }
    await sql`create table if not exists kysely_migration
      (name varchar(255) not null primary key, "timestamp" varchar(255) not null)`.execute(
      tx,
    );
    const applied = await appliedMigrations(tx);
    assertKnown(applied, migrations);
    for (const [name, migration] of Object.entries(migrations)) {
      if (!applied.includes(name)) {
        await migration.up(tx);
        await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
          tx,
        );
      }
    }
  });
}
