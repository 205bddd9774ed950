import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod/mini';
import {
  freeText,
  Id,
  type Page,
  type PageQuery,
} from '../../../protocol/fields';
import { readPage } from './paging';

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
      select
        .where(
          after
            ? sql<boolean>`("nameKey", id) > (${after[0]}, ${after[1]})`
            : sql.lit(true),
        )
        .orderBy(sql.ref('nameKey'))
        .orderBy(sql.ref('id'))
        .limit(limit)
        .execute() as Promise<Row[]>,
  });
}
