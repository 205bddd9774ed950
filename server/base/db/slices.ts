import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../../protocol/errors';

/** Few enough to read in a few milliseconds, even if each holds long notes. */
const SLICE_ROWS = 500;

/** A walk along an index. A slice runs from just past `start` up to and including `edge`. */
type Walk<Row, Key> = {
  start: Key;
  /** The key that is `offset` rows further on, whatever its row holds. Read it from the index alone. */
  edgeAfter: (start: Key, offset: number) => Promise<Key | undefined>;
  /** Up to `limit` of the slice's wanted rows, in order. The last slice has no edge. */
  rowsBetween: (
    start: Key,
    edge: Key | undefined,
    limit: number,
  ) => Promise<Row[]>;
};

/**
 * The first `limit` rows that pass a test which no index answers. It reads to the end if it must,
 * and lets other work run between slices, since SQLite's queries never yield.
 */
export async function findInSlices<Row, Key>(
  limit: number,
  { start, edgeAfter, rowsBetween }: Walk<Row, Key>,
  callerLeft?: AbortSignal,
): Promise<Row[]> {
  const found: Row[] = [];
  for (let from = start; ; await nextTurn()) {
    const edge = await edgeAfter(from, SLICE_ROWS);
    found.push(...(await rowsBetween(from, edge, limit - found.length)));
    if (edge === undefined || found.length === limit) {
      return found;
    }
    if (callerLeft?.aborted) {
      throw new Refusal('unreachable');
    }
    from = edge;
  }
}
