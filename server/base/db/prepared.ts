import {
  type Compilable,
  type CompiledQuery,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { fingerprint } from '../secrets';
import type { Db } from './open';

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

export function prepare<Args extends unknown[], Row>(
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
