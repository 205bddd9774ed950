import * as z from 'zod/mini';
import {
  Holidays,
  type OpeningHours,
  type Period,
  Periods,
  Weekday,
} from '../../../protocol/hours';
import { plain, readClock, readDate } from '../../utils/typedDates';

/** What cannot be read is passed on as it is, for the schema to refuse. */
const readTime = (text: string): string =>
  readClock(text)?.replace('24:00', '00:00') ?? text;

function readPeriod(text: string): Period {
  const [from = '', ...rest] = text.split('-');
  const to = rest.join('-');
  const period = { opens: readTime(from), closes: readTime(to) };
  // "9-5" means the afternoon to most people, and "1-5pm" too. Neither is guessed at.
  const isUnclear =
    (period.closes <= period.opens &&
      period.opens < '13:00' &&
      !/^0|^24|m/.test(to)) ||
    (/^[1-6](\D[\d]*)?$/.test(from) && to.includes('p'));
  return isUnclear ? { opens: from, closes: '' } : period;
}

const readDay = (text: string): Period[] =>
  plain(text)
    .replace(/\s|^\s*closed\s*$/g, '')
    .split(/[,;،&]/)
    .filter(Boolean)
    .map(readPeriod);

function readDates(text: string): string[] {
  const dates = plain(text)
    .split(/[\s,;،]+/)
    .filter(Boolean)
    .map(readDate);
  return [...new Set(dates)].sort();
}

const Day = z.pipe(z.pipe(z.string(), z.transform(readDay)), Periods);

/** The form's texts, read as the server takes them. */
export const TypedHours = z.object({
  ...(Object.fromEntries(Weekday.options.map(day => [day, Day])) as Record<
    Weekday,
    typeof Day
  >),
  holidays: z.pipe(z.pipe(z.string(), z.transform(readDates)), Holidays),
  openOnHolidays: z.boolean(),
});
export type TypedHours = z.input<typeof TypedHours>;

export function readHours(typed: TypedHours): OpeningHours {
  const { holidays, openOnHolidays, ...week } = TypedHours.parse(typed);
  return { week, holidays, openOnHolidays };
}

const writeDay = (periods: Period[] = []): string =>
  periods
    .map(({ opens, closes }) => `${opens}–${closes.replace('00:00', '24:00')}`)
    .join(', ');

export function writeHours({
  week,
  holidays,
  openOnHolidays = false,
}: OpeningHours): TypedHours {
  const days = Weekday.options.map(day => [day, writeDay(week[day])]);
  return {
    ...(Object.fromEntries(days) as Record<Weekday, string>),
    holidays: holidays.join(', '),
    openOnHolidays,
  };
}
