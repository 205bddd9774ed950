import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import { spreadsheet } from '../../locales/en/spreadsheet';
import type { Db } from '../base/db/open';
import { spreadsheetText } from '../base/i18n';
import { type CallLine, readCallLines } from './calls';
import { inTurn, type Range, slicesOf } from './range';

/** Reading and writing this many takes about 10 ms. */
const SLICE_CALLS = 150;

type Column = keyof typeof spreadsheet;
const columns = Object.keys(spreadsheet) as Column[];

/** Where a comma is the decimal sign, a spreadsheet also starts a cell after a semicolon, even inside quotes. */
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

const format = {
  columns,
  record_delimiter: 'windows',
  cast: { string: (text: string) => text.replace(FORMULA_START, "$1'") },
} as const;

const seconds = (ms?: number | null): number | null =>
  typeof ms === 'number' ? Math.round(ms / 1000) : null;

function cellsOf(
  line: CallLine,
  zone: string,
): Partial<Record<Column, unknown>> {
  return {
    ...line,
    time: DateTime.fromMillis(line.at, { zone }).toFormat(
      'yyyy-MM-dd HH:mm:ss',
    ),
    waitSec: seconds(line.waitMs),
    holdSec: seconds(line.holdMs),
    wrapUpSec: seconds(line.wrapUpMs),
  };
}

/** The next piece is read only when the last has been taken. */
export async function* callsCsv(db: Db, range: Range): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads every script as Latin.
  yield stringify([columns.map(column => spreadsheetText(column))], {
    ...format,
    bom: true,
  });
  for await (const slice of slicesOf(db, range, SLICE_CALLS)) {
    const lines = await inTurn(() => readCallLines(db, slice));
    yield stringify(
      lines.map(line => cellsOf(line, range.timeZone)),
      format,
    );
  }
}
