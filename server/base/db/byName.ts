import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod/mini';
import {
  freeText,
  Id,
  type Page,
  type PageQuery,
} from '../../../protocol/fields';
import { inOrder, readPage } from './paging';

const NameCursor = z.tuple([freeText(1000, 'invalid_cursor'), Id]);

/** One page of `select`, in the order of its rows' names. */
export function readPageByName<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string; nameKey: string },
>(
  select: SelectQueryBuilder<Tables, Table, Row>,
  query: PageQuery,
): Promise<Page<Row>> {
  return readPage(query, {
    key: NameCursor,
    keyOf: ({ nameKey, id }): [string, string] => [nameKey, id],
    rows: (after, limit) =>
      inOrder(select, ['nameKey', 'id'], after)
        .limit(limit)
        .execute() as Promise<Row[]>,
  });
}
