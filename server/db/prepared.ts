import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './open';

// Building a query costs more than SQLite takes to run it, so those on every call's path are
// built once. `build` gets stand-ins for its arguments: it may bind them, and nothing else.

type Build<Args extends unknown[], Row> = (
  db: Db,
  ...args: Args
) => Compilable<Row>;
type Read<Args extends unknown[], Result> = (
  db: Db,
  ...args: Args
) => Promise<Result>;

export function allRows<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Read<Args, Row[]> {
  const standIns = Array.from(
    { length: build.length - 1 },
    (_, index) => `\0${index}`,
  );
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const { adapter } = db.getExecutor();
    const query =
      byDialect.get(adapter) ?? build(db, ...(standIns as Args)).compile();
    byDialect.set(adapter, query);
    const parameters = query.parameters.map(value => {
      const index = standIns.indexOf(value as string);
      return index < 0 ? value : args[index];
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function maybeRow<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Read<Args, Row | undefined> {
  const read = allRows(build);
  return async (db, ...args) => (await read(db, ...args))[0];
}

export function oneRow<Args extends unknown[], Row>(
  build: Build<Args, Row>,
): Read<Args, Row> {
  const read = maybeRow(build);
  return async (db, ...args) => {
    const row = await read(db, ...args);
    if (!row) {
      throw new Error('A row that must exist is missing.');
    }
    return row;
  };
}
