import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';

/** The two types that the databases spell differently: bytes, and a key that counts up by itself. */
function spell(script: string, isPostgres: boolean): string {
  return isPostgres
    ? script
        .replace(/\bBLOB\b/g, 'BYTEA')
        .replaceAll('COUNTING KEY', 'BIGSERIAL PRIMARY KEY')
    : script.replaceAll('COUNTING KEY', 'INTEGER PRIMARY KEY');
}

/** A migration from statements that both databases accept. */
export function migrationOf(script: string): Migration {
  return {
    async up(db: Kysely<unknown>): Promise<void> {
      const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
      const text = spell(script, isPostgres);
      for (const statement of text.split(';').filter(part => part.trim())) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}
