import { setImmediate as nextTurn } from 'node:timers/promises';
import { type SelectQueryBuilder, sql } from 'kysely';
import { Refusal } from '../../../protocol/errors';
import type { Condition, Db } from './open';
import { inOrder, type Key } from './paging';
import type { Tables } from './tables';

/** Few enough to read in a few milliseconds, even if each holds long notes. */
const SLICE_ROWS = 500;

/** A walk down one index, from just below `after` to `until`. */
export type Walk = {
  table: keyof Tables;
  /** What the index answers besides its order: its leading columns, and its condition. */
  among: Condition;
  columns: string[];
  after: Key | null;
  until?: Key;
};

/** The first column is also bounded alone, or PostgreSQL takes a slice for much of the table and reads all of it. */
function spanOf({ among, columns, after, until }: Walk): Condition {
  const refs = columns.map(column => sql.ref(column));
  const key = sql`(${sql.join(refs)})`;
  const bounds = [
    among,
    after && sql`${refs[0]} <= ${after[0]} and ${key} < (${sql.join(after)})`,
    until && sql`${refs[0]} >= ${until[0]} and ${key} >= (${sql.join(until)})`,
  ];
  return sql`${sql.join(bounds.filter(Boolean), sql` and `)}`;
}

/** Where the walk's first slice ends, read from the index alone. */
async function findEdge(db: Db, walk: Walk): Promise<Key | undefined> {
  const keys = db
    .selectFrom(walk.table)
    .select(walk.columns.map((name, n) => sql.ref(name).as(`key${n}`)))
    .where(spanOf(walk));
  const edge = await inOrder(keys, walk.columns, null, 'desc')
    .limit(1)
    .offset(SLICE_ROWS)
    .executeTakeFirst();
  return edge && (Object.values(edge) as Key);
}

/** The condition for each slice of a walk. Other work runs between them, since SQLite's queries never yield. */
export async function* walkIndex(
  db: Db,
  walk: Walk,
): AsyncGenerator<Condition> {
  for (let { after } = walk; ; await nextTurn()) {
    const edge = await findEdge(db, { ...walk, after });
    yield spanOf({ ...walk, after, until: edge ?? walk.until });
    if (!edge) {
      return;
    }
    after = edge;
  }
}

/** The first `limit` rows of `wanted`, whose test no index answers. It walks to the end if it must. */
export async function findInSlices<Known, Table extends keyof Known, Row>(
  db: Db,
  wanted: SelectQueryBuilder<Known, Table, Row>,
  walk: Walk,
  limit: number,
  callerLeft: AbortSignal,
): Promise<Row[]> {
  const found: Row[] = [];
  for await (const slice of walkIndex(db, walk)) {
    if (callerLeft.aborted) {
      throw new Refusal('unreachable');
    }
    const rows = inOrder(wanted.where(slice), walk.columns, null, 'desc');
    found.push(
      ...((await rows.limit(limit - found.length).execute()) as Row[]),
    );
    if (found.length === limit) {
      break;
    }
  }
  return found;
}
