import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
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

function prepare<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Prepared<Args, QueryResult<Row>> {
  const standIns = Array.from(
    { length: build.length - 1 },
    (_, index) => `\0${index}`,
  );
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return (db, ...args) => {
    const { adapter } = db.getExecutor();
    const query =
      byDialect.get(adapter) ?? build(db, ...(standIns as Args)).compile();
    byDialect.set(adapter, query);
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
