import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type QueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import { fingerprint } from '../secrets';
import type { Db } from './open';

// Building a query costs more than SQLite takes to run it, so those on every call's path are
// built once. A list is bound as one JSON text, which `lists.ts` reads.

/** An argument's place in a query. It can be bound, but has no value to compute with. */
export type Param<Value> = Expression<Value>;

type ValuesOf<Params> = {
  [Index in keyof Params]: Params[Index] extends Param<infer Value>
    ? Value
    : never;
};
type Build<Params extends Param<unknown>[], Row> = (
  db: Db,
  ...params: Params
) => Compilable<Row>;
export type Prepared<Params extends Param<unknown>[], Result> = (
  db: Db,
  ...values: ValuesOf<Params>
) => Promise<Result>;

class Placeholder {
  readonly index: number;

  constructor(index: number) {
    this.index = index;
  }
}

/** A name for the text of each query that has been built here. */
export const statementNames = new Map<string, string>();

/** The texts of those that were built by `write`. */
export const unreadStatements = new Set<string>();

/** For `limit`. Given a bare parameter there, SQLite plans the query again on every run. */
export const rowCount = (count: Param<number>): RawBuilder<number> =>
  sql`cast(${count} as integer)`;

function prepare<Params extends Param<unknown>[], Row>(
  build: Build<Params, Row>,
  arity = build.length - 1,
  onBuilt?: (text: string) => void,
): Prepared<Params, QueryResult<Row>> {
  const params = Array.from({ length: arity }, (_, index) =>
    sql.val(new Placeholder(index)),
  ) as Param<unknown>[] as Params;
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  function compile(db: Db): CompiledQuery<Row> {
    const query = build(db, ...params).compile();
    byDialect.set(db.getExecutor().adapter, query);
    statementNames.set(query.sql, fingerprint(query.sql));
    onBuilt?.(query.sql);
    return query;
  }
  return (db, ...values) => {
    const query = byDialect.get(db.getExecutor().adapter) ?? compile(db);
    const parameters = query.parameters.map(bound => {
      const value = bound instanceof Placeholder ? values[bound.index] : bound;
      return Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return db.executeQuery<Row>({ ...query, parameters });
  };
}

/**
 * An insert, update or delete whose result is not read. In a transaction it may resolve before it
 * has run, and its failure is then that of the next query.
 */
export function write<Params extends Param<unknown>[]>(
  build: Build<Params, unknown>,
  arity = build.length - 1,
): Prepared<Params, void> {
  const run = prepare(build, arity, text => unreadStatements.add(text));
  return async (db, ...values) => {
    await run(db, ...values);
  };
}

export function allRows<Params extends Param<unknown>[], Row>(
  build: Build<Params, Row>,
): Prepared<Params, Row[]> {
  const run = prepare(build);
  return async (db, ...values) => (await run(db, ...values)).rows;
}

export function maybeRow<Params extends Param<unknown>[], Row>(
  build: Build<Params, Row>,
): Prepared<Params, Row | undefined> {
  const read = allRows(build);
  return async (db, ...values) => (await read(db, ...values))[0];
}

export function oneRow<Params extends Param<unknown>[], Row>(
  build: Build<Params, Row>,
): Prepared<Params, Row> {
  const read = maybeRow(build);
  return async (db, ...values) => {
    const row = await read(db, ...values);
    if (!row) {
      throw new Error('A row that must exist is missing.');
    }
    return row;
  };
}
