import * as z from 'zod/mini';
import { Refusal } from '../../../protocol/errors';
import type { Page, PageQuery } from '../../../protocol/fields';
import { limits } from '../../../protocol/limits';

type Listing<Row, Key> = {
  /** The sort key that a cursor holds. */
  key: z.ZodMiniType<Key>;
  keyOf: (row: Row) => Key;
  /** Up to `limit` rows, in order, from just past `after`. */
  rows: (after: Key | null, limit: number) => Promise<Row[]>;
};

function decodeCursor<Key>(cursor: string, key: z.ZodMiniType<Key>): Key {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    return key.parse(JSON.parse(text));
  } catch {
    throw new Refusal('invalid_cursor');
  }
}

/** Keyset paging: a page costs the same wherever it is, and rows added meanwhile shift nothing. */
export async function readPage<Row, Key>(
  { cursor, limit = limits.pageSize }: PageQuery,
  { key, keyOf, rows }: Listing<Row, Key>,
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
