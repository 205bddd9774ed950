import {
  readHours,
  TypedHours,
  writeHours,
} from '../src/components/organisation/hoursText';

const blank = writeHours({ week: {}, holidays: [] });
const tidied = (typed: Partial<TypedHours>) =>
  writeHours(readHours({ ...blank, ...typed }));

test.each([
  ['9-17', '09:00–17:00'],
  [' 9.30 AM to 5 p.m. ', '09:30–17:00'],
  ['0830 — 12h30; 14h-18h,', '08:30–12:30, 14:00–18:00'],
  ['٩:٠٠-١٧:٠٠', '09:00–17:00'],
  ['22-6', '22:00–06:00'],
  ['10:00-02:00', '10:00–02:00'],
  ['0-24', '00:00–24:00'],
  ['12am-12pm', '00:00–12:00'],
  ['Closed', ''],
])('reads "%s" as "%s"', (mon, clean) => {
  expect(tidied({ mon }).mon).toBe(clean);
});

test.each(['9-5', '9:00-5:00', '1-5pm', '9', '9-25', '9-12-17', 'mornings'])(
  'does not guess at "%s"',
  mon => {
    expect(
      TypedHours.safeParse({ ...blank, mon }).error?.issues[0]?.message,
    ).toBe('hours_invalid');
  },
);

test('reads holidays year first, and refuses other dates', () => {
  expect(
    tidied({ holidays: '2027/12/25\n2027-1-1, 2027.12.25' }).holidays,
  ).toBe('2027-01-01, 2027-12-25');
  for (const holidays of ['01/02/2027', '2027-02-30']) {
    expect(
      TypedHours.safeParse({ ...blank, holidays }).error?.issues[0]?.message,
    ).toBe('holiday_invalid');
  }
});
