import { DateTime } from 'luxon';
import { type OpeningHours, Weekday } from '../../protocol/hours';

const MINUTE = 60_000;

/** A reading of the local clock, kept in UTC so that every day of it has 24 hours. */
type Reading = DateTime;

/** When a zone's clocks first reach a reading: the first time if it comes twice, and the jump if it is skipped. */
function instantOf(reading: Reading, zone: string): number {
  const readingAt = (at: number): number =>
    at + DateTime.fromMillis(at, { zone }).offset * MINUTE;
  const local = reading.setZone(zone, { keepLocalTime: true });
  let at = Math.min(...local.getPossibleOffsets().map(Number));
  while (readingAt(at - MINUTE) >= Number(reading)) {
    at -= MINUTE;
  }
  return at;
}

/** The first moment of a `Day` in a zone, or of a day that many later. */
export function startOfDay(day: string, zone: string, daysLater = 0): number {
  const date = DateTime.fromISO(day, { zone: 'utc' });
  return instantOf(date.plus({ days: daysLater }), zone);
}

/** The open stretches of one date: its own periods, and what runs on from the night before. */
function stretchesOf(
  { week }: OpeningHours,
  date: Reading,
): [Reading, Reading][] {
  const midnight = date.plus({ days: 1 });
  return [date.minus({ days: 1 }), date].flatMap(day => {
    const at = (time: string): Reading =>
      DateTime.fromISO(`${day.toISODate()}T${time}`, { zone: 'utc' });
    const periods = week[Weekday.options[day.weekday - 1]!] ?? [];
    return periods.map(({ opens, closes }): [Reading, Reading] => [
      DateTime.max(date, at(opens)),
      DateTime.min(midnight, at(closes).plus({ days: closes > opens ? 0 : 1 })),
    ]);
  });
}

/** The first moment from `now` on at which it is open, which is `now` itself if it is. Null if it never opens. */
export function nextOpen(
  hours: OpeningHours,
  zone: string,
  now: number,
): number | null {
  if (Object.values(hours.week).every(periods => periods.length === 0)) {
    return null;
  }
  let date = DateTime.fromMillis(now, { zone })
    .toUTC(0, { keepLocalTime: true })
    .startOf('day');
  // It ends, because some weekday has hours and the holidays run out.
  for (; ; date = date.plus({ days: 1 })) {
    if (hours.holidays.includes(date.toISODate()!)) {
      continue;
    }
    const openings = stretchesOf(hours, date).flatMap(([opens, closes]) => {
      const from = Math.max(now, instantOf(opens, zone));
      return from < instantOf(closes, zone) ? [from] : [];
    });
    if (openings.length > 0) {
      return Math.min(...openings);
    }
  }
}
