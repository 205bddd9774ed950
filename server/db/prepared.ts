import {
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { fingerprint } from '../secrets';
import type { Db } from './open';
import type { Tables } from './tables';

// Building a query costs more than SQLite takes to run it, so those on every call's path are
// built once. `build` gets stand-ins for its arguments: it may bind them, and nothing else.
// A list is bound as one JSON text, which `lists.ts` reads.

type Build<Args extends unknown[], Row> = (
  db: Db,
  ...args: Args
) => Compilable<Row>;
export type Prepared<Args extends unknown[], Result> = (
  db: Db,
  ...args: Args
) => Promise<Result>;

/** A name for the text of each query that has been built here. */
export const statementNames = new Map<string, string>();

/** For `limit`. Given a bare parameter there, SQLite plans the query again on every run. */
export const rowCount = (count: number): RawBuilder<number> =>
  sql`cast(${count} as integer)`;

function prepare<Args extends unknown[], Row>(
  build: Build<Args, Row>,
  arity = build.length - 1,
): Prepared<Args, QueryResult<Row>> {
  const standIns = Array.from({ length: arity }, (_, index) => `\0${index}`);
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  function compile(db: Db): CompiledQuery<Row> {
    const query = build(db, ...(standIns as Args)).compile();
    byDialect.set(db.getExecutor().adapter, query);
    statementNames.set(query.sql, fingerprint(query.sql));
    return query;
  }
  return (db, ...args) => {
    const query = byDialect.get(db.getExecutor().adapter) ?? compile(db);
    const parameters = query.parameters.map(parameter => {
      const index = standIns.indexOf(parameter as string);
      const value = index < 0 ? parameter : args[index];
      return Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

/** An insert, update or delete, which resolves to how many rows it changed. */
export function write<Args extends unknown[]>(
  build: Build<Args, unknown>,
): Prepared<Args, number> {
  const run = prepare(build);
  return async (db, ...args) =>
    Number((await run(db, ...args)).numAffectedRows);
}

const inserts = new Map<string, Prepared<unknown[], unknown>>();

/** Built once for each table and set of columns. */
export async function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  const columns = Object.keys(row);
  const key = `${table} ${columns}`;
  const insert =
    inserts.get(key) ??
    prepare(
      (on, ...values: unknown[]) =>
        on
          .insertInto(table)
          .values(
            Object.fromEntries(
              columns.map((column, index) => [column, values[index]]),
            ) as never,
          ),
      columns.length,
    );
  inserts.set(key, insert);
  await insert(db, ...Object.values(row));
}

export function allRows<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Prepared<Args, Row[]> {
  const run = prepare(build);
  return async (db, ...args) => (await run(db, ...args)).rows;
}

export function maybeRow<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Prepared<Args, Row | undefined> {
  const read = allRows(build);
  return async (db, ...args) => (await read(db, ...args))[0];
}

export function oneRow<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Prepared<Args, Row> {
  const read = maybeRow(build);
  return async (db, ...args) => {
    const row = await read(db, ...args);
    if (!row) {
      throw new Error('A row that must exist is missing.');
    }
    return row;
  };
}
