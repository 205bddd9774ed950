import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';
import { selectList } from '../../base/db/lists';
import type { Db } from '../../base/db/open';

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

/** Sets the other columns of the rows that `keys` names, in one statement. */
export async function storeColumns<Row extends object>(
  db: Db,
  table: string,
  keys: string[],
  rows: Row[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const list = sql.val(JSON.stringify(rows)).$castTo<Row[]>();
  const settings = names
    .filter(name => !keys.includes(name))
    .map(name => sql`${sql.id(name)} = ${sql.id('folded', name)}`);
  const links = keys.map(
    key => sql`${sql.id(table, key)} = ${sql.id('folded', key)}`,
  );
  await sql`with folded (${sql.join(names.map(name => sql.id(name)))})
    as (${selectList(db, table, names, list)})
    update ${sql.table(table)} set ${sql.join(settings)}
    from folded where ${sql.join(links, sql` and `)}`.execute(db);
}
