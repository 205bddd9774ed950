import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type OpeningHours, Weekday } from '../../protocol/hours';
import { nextOpen } from './calendar';

const STEP = 15 * 60_000;
const DAY = 96 * STEP;

const sundays = (opens, closes, holidays: string[] = []) => ({
  week: { sun: [{ opens, closes }] },
  holidays,
});

test.each([
  [
    'a summer morning',
    sundays('09:00', '17:00'),
    '2027-03-27T12:00Z',
    '2027-03-28T08:00Z',
  ],
  [
    'a time that is skipped',
    sundays('01:30', '03:00'),
    '2027-03-27T12:00Z',
    '2027-03-28T01:00Z',
  ],
  [
    'a time that comes twice',
    sundays('01:30', '03:00'),
    '2027-10-30T12:00Z',
    '2027-10-31T00:30Z',
  ],
  [
    'closing time',
    sundays('09:00', '17:00'),
    '2027-01-10T17:00Z',
    '2027-01-17T09:00Z',
  ],
  [
    'the small hours',
    sundays('22:00', '06:00'),
    '2027-01-11T05:59Z',
    '2027-01-11T05:59Z',
  ],
  [
    'a holiday',
    sundays('22:00', '06:00', ['2027-01-11']),
    '2027-01-11T01:00Z',
    '2027-01-17T22:00Z',
  ],
])('London opens rightly after %s', (_, hours, now, opens) => {
  expect(nextOpen(hours, 'Europe/London', Date.parse(now))).toBe(
    Date.parse(opens),
  );
});

test('a week with no hours never opens', () => {
  expect(nextOpen({ week: { mon: [] }, holidays: [] }, 'UTC', 0)).toBeNull();
});

/** Watches the wall clock through Intl, a quarter of an hour at a time. A clock that is put back opens and closes nothing twice. */
function watchClock(
  { week, holidays }: OpeningHours,
  timeZone: string,
  now: number,
) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  let furthest = '';
  for (let at = now - 12 * STEP; ; at += STEP) {
    furthest = [furthest, format.format(at)].sort()[1]!;
    const [date, time] = furthest.split(' ') as [string, string];
    const periodsOn = (daysAgo: number) =>
      week[Weekday.options[(new Date(date).getUTCDay() + 6 - daysAgo) % 7]!] ??
      [];
    const isOpen =
      periodsOn(0).some(
        ({ opens, closes }) =>
          time >= opens && (time < closes || closes <= opens),
      ) ||
      periodsOn(1).some(
        ({ opens, closes }) => closes <= opens && time < closes,
      );
    if (at >= now && isOpen && !holidays.includes(date)) {
      return at;
    }
  }
}

test('agrees with the wall clock around changes of the clocks', () => {
  const change = fc.constantFrom(
    ['Europe/London', '2027-03-28T01:00Z'],
    ['Europe/London', '2027-10-31T01:00Z'],
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    // At midnight.
    ['America/Santiago', '2026-09-06T04:00Z'],
    ['America/Santiago', '2026-04-05T03:00Z'],
    // By half an hour.
    ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
    ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
    ['Asia/Kathmandu', '2027-01-01T00:00Z'],
  );
  const time = fc
    .oneof(fc.integer({ min: -4, max: 14 }), fc.nat(95))
    .map(step => new Date(step * STEP).toISOString().slice(11, 16));
  const periods = fc.array(fc.record({ opens: time, closes: time }), {
    maxLength: 2,
  });
  const week = fc
    .record({ fri: periods, sat: periods, sun: periods, mon: periods })
    .filter(days => Object.values(days).flat().length > 0);
  const steps = fc.oneof(
    fc.integer({ min: -8, max: 8 }),
    fc.integer({ min: -192, max: 96 }),
  );
  fc.assert(
    fc.property(
      change,
      week,
      fc.subarray([-1, 0, 1, 7]),
      steps,
      ([zone, moment], days, off, step) => {
        const at = Date.parse(moment);
        const holidays = off.map(day =>
          new Date(at + day * DAY).toISOString().slice(0, 10),
        );
        const hours = { week: days, holidays };
        const now = at + step * STEP;
        expect(nextOpen(hours, zone, now)).toBe(watchClock(hours, zone, now));
      },
    ),
    { seed: 24, numRuns: Number(process.env.PROPERTY_RUNS ?? 600) },
  );
});
