import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';
import { skillKeyOf } from '../skillKey';

// A skill's key kept its accents, which put "É" after "Z".
export const skillOrder: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    if (db.getExecutor().adapter instanceof PostgresAdapter) {
      // A language's collation would read through the tab, into the key's ending.
      await sql`alter table skills alter column "nameKey" type text collate "C"`.execute(
        db,
      );
    }
    const { rows } = await sql<{
      id: string;
      name: string;
    }>`select id, name from skills`.execute(db);
    for (const { id, name } of rows) {
      const key = skillKeyOf(name);
      await sql`update skills set "nameKey" = ${key} where id = ${id}`.execute(
        db,
      );
    }
  },
};
