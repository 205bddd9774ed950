import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod/mini';
import { Refusal } from '../../../protocol/errors';
import type { Page, PageQuery } from '../../../protocol/fields';
import { limits } from '../../../protocol/limits';

/** A row's values in the columns that order it, and tell it from every other. */
export type Key = (string | number)[];

/** `select` in the order of these columns, from just past the row whose key is `after`. */
export function inOrder<Known, Table extends keyof Known, Row>(
  select: SelectQueryBuilder<Known, Table, Row>,
  columns: string[],
  after: Key | null,
  direction: 'asc' | 'desc' = 'asc',
): SelectQueryBuilder<Known, Table, Row> {
  const refs = columns.map(column => sql.ref(column));
  const past = direction === 'asc' ? sql`>` : sql`<`;
  return refs.reduce(
    (ordered, ref) => ordered.orderBy(ref, direction),
    after
      ? select.where(
          sql<SqlBool>`(${sql.join(refs)}) ${past} (${sql.join(after)})`,
        )
      : select,
  );
}

type Listing<Row, Cursor> = {
  /** The sort key that a cursor holds. */
  key: z.ZodMiniType<Cursor>;
  keyOf: (row: Row) => Cursor;
  /** Up to `limit` rows, in order, from just past `after`. */
  rows: (after: Cursor | null, limit: number) => Promise<Row[]>;
};

function decodeCursor<Cursor>(
  cursor: string,
  key: z.ZodMiniType<Cursor>,
): Cursor {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    return key.parse(JSON.parse(text));
  } catch {
    throw new Refusal('invalid_cursor');
  }
}

/** Keyset paging: a page costs the same wherever it is, and rows added meanwhile shift nothing. */
export async function readPage<Row, Cursor>(
  { cursor, limit = limits.pageSize }: PageQuery,
  { key, keyOf, rows }: Listing<Row, Cursor>,
): Promise<Page<Row>> {
  const found = await rows(
    cursor ? decodeCursor(cursor, key) : null,
    limit + 1,
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit),
    next: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}
