import type { Compilable, Insertable, Updateable } from 'kysely';
import type { Db } from './open';
import { type Param, type Prepared, write } from './prepared';
import type { Tables } from './tables';

// Writes of one row, prepared once for each table and set of columns.

type Values = Record<string, unknown>;
type TableWithId = {
  [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never;
}[keyof Tables];

const statements = new Map<string, Prepared<Param<unknown>[], unknown>>();

async function run(
  db: Db,
  name: string,
  row: Values,
  build: (on: Db, params: Values) => Compilable,
): Promise<void> {
  const columns = Object.keys(row).filter(column => row[column] !== undefined);
  const key = `${name} ${columns}`;
  const statement =
    statements.get(key) ??
    write(
      (on, ...params: Param<unknown>[]) =>
        build(
          on,
          Object.fromEntries(
            columns.map((column, index) => [column, params[index]]),
          ),
        ),
      columns.length,
    );
  statements.set(key, statement);
  await statement(db, ...columns.map(column => row[column]));
}

export function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  return run(db, `insert ${table}`, row, (on, values) =>
    on.insertInto(table).values(values as never),
  );
}

export function updateRow<Table extends TableWithId>(
  db: Db,
  table: Table,
  rowId: string,
  update: Updateable<Tables[Table]>,
): Promise<void> {
  return run(
    db,
    `update ${table}`,
    { rowId, ...update },
    (on, { rowId: id, ...values }) =>
      on
        .updateTable(table as TableWithId)
        .set(values)
        .where('id', '=', id as Param<string>),
  );
}
