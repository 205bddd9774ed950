import {
  type Kysely,
  type Migration,
  PostgresAdapter,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { selectList } from '../../base/db/lists';
import type { Db } from '../../base/db/open';
import { inOrder, type Key } from '../../base/db/paging';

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

const BATCH = 2000;

/** Sets the other columns of the rows that `keys` names, in one statement. */
async function storeColumns<Row extends object>(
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

/**
 * Fills columns that only code can work out, a batch at a time. `keys` is the table's primary
 * key, and `fill` gives a row's other columns.
 */
export async function fillColumns<Known, From extends keyof Known, Row>(
  db: Db,
  table: string,
  keys: (keyof Row & string)[],
  select: SelectQueryBuilder<Known, From, Row>,
  fill: (row: Row) => object,
): Promise<void> {
  const columns = keys.map(key => `${table}.${key}`);
  for (let after: Key | null = null; ; ) {
    const batch = inOrder(select, columns, after).limit(BATCH);
    const rows = (await batch.execute()) as Row[];
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    const filled = rows.map(row => ({
      ...Object.fromEntries(keys.map(key => [key, row[key]])),
      ...fill(row),
    }));
    await storeColumns(db, table, keys, filled);
    after = keys.map(key => last[key]) as Key;
  }
}
