import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';

// SQLite's `secure_delete` zeroes a deleted row, but not the copy that it left behind when it
// earlier moved to another page. Those copies lie in the gap between a page's cell pointers and
// its cells, which SQLite never reads. The layouts are from https://sqlite.org/fileformat2.html.

const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;

/** By a page's first byte: interior and leaf pages of indexes and tables. */
const TREE_HEADER_BYTES: Record<number, number> = {
  2: 12,
  5: 12,
  10: 8,
  13: 8,
};

/** Every other page starts with a page's number, which below this never looks like one of those. */
export const MAX_PAGES = 2 ** 25;

/** The numbers of the pages that a write-ahead log holds. */
export function pagesInLog(logFile: string, pageSize: number): number[] {
  const log = openSync(logFile, 'r');
  try {
    const { size } = fstatSync(log);
    const frameBytes = FRAME_HEADER_BYTES + pageSize;
    const number = Buffer.alloc(4);
    const pages: number[] = [];
    for (let at = LOG_HEADER_BYTES; at + frameBytes <= size; at += frameBytes) {
      readSync(log, number, { position: at });
      pages.push(number.readUInt32BE());
    }
    return pages;
  } finally {
    closeSync(log);
  }
}

/** Returns whether any gap held something. Nothing else may write to the file meanwhile. */
export function zeroGaps(
  file: number,
  pageSize: number,
  pages: Iterable<number>,
): boolean {
  const page = Buffer.alloc(pageSize);
  const zeros = Buffer.alloc(pageSize);
  let found = false;
  for (const number of pages) {
    const position = (number - 1) * pageSize;
    const isWhole =
      number > 0 && readSync(file, page, { position }) === pageSize;
    const headerBytes = TREE_HEADER_BYTES[page.readUInt8()];
    if (isWhole && headerBytes) {
      const start = headerBytes + 2 * page.readUInt16BE(3);
      const gap = page.subarray(start, page.readUInt16BE(5) || pageSize);
      if (!gap.equals(zeros.subarray(0, gap.length))) {
        writeSync(file, zeros, 0, gap.length, position + start);
        found = true;
      }
    }
  }
  return found;
}
