import dayjs, { type Dayjs } from 'dayjs';
import type { ReportQuery } from '../../../protocol/reports';

/** Weeks begin on Monday, as they do in the opening hours. */
const monday = (day: Dayjs): Dayjs => day.subtract((day.day() + 6) % 7, 'day');

const spans = {
  today: today => [today, today],
  yesterday: today => [today.subtract(1, 'day'), today.subtract(1, 'day')],
  thisWeek: today => [monday(today), today],
  lastWeek: today => [
    monday(today).subtract(7, 'day'),
    monday(today).subtract(1, 'day'),
  ],
  thisMonth: today => [today.date(1), today],
  lastMonth: today => [today.date(0).date(1), today.date(0)],
} satisfies Record<string, (today: Dayjs) => [Dayjs, Dayjs]>;

export type Period = keyof typeof spans;
export const PERIODS = Object.keys(spans) as Period[];

/** The organisation's date may not be the device's. */
export function daysOf(
  period: Period,
  now: number,
  timeZone: string,
): ReportQuery {
  const [month, date, year] = new Intl.DateTimeFormat('en-US', { timeZone })
    .format(now)
    .split('/');
  const [from, to] = spans[period](dayjs(`${year}-${month}-${date}`));
  return { from: from.format('YYYY-MM-DD'), to: to.format('YYYY-MM-DD') };
}
