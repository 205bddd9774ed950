import { type RawBuilder, sql, type SqlBool, SqliteAdapter } from 'kysely';
import type { Db } from './open';
import type { Param } from './prepared';

// Lists inside a prepared query, so that one statement serves any length.
// The two databases spell these differently.

const isSqlite = (db: Db): boolean =>
  db.getExecutor().adapter instanceof SqliteAdapter;

export function isAmong(
  db: Db,
  column: string,
  list: Param<string[]>,
): RawBuilder<SqlBool> {
  const id = sql.ref(column);
  return isSqlite(db)
    ? sql`${id} in (select value from json_each(${list}))`
    : sql`${id} = any(array(select json_array_elements_text(${list})))`;
}

/** Selects these columns of rows that are meant for this table. */
export function selectList<Row>(
  db: Db,
  table: string,
  columns: readonly (keyof Row & string)[],
  list: Param<Row[]>,
): RawBuilder<unknown> {
  if (isSqlite(db)) {
    const values = columns.map(column => sql`value ->> ${sql.lit(column)}`);
    return sql`select ${sql.join(values)} from json_each(${list})`;
  }
  return sql`select ${sql.join(columns.map(sql.ref))}
    from json_populate_recordset(null::${sql.table(table)}, ${list})`;
}
