import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';

/** A migration from statements that both databases accept. `BLOB` becomes PostgreSQL's `BYTEA`. */
export function migrationOf(script: string): Migration {
  return {
    async up(db: Kysely<unknown>): Promise<void> {
      const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
      const text = isPostgres ? script.replace(/\bBLOB\b/g, 'BYTEA') : script;
      for (const statement of text.split(';').filter(part => part.trim())) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}
