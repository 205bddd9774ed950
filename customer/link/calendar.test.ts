import { expect, test } from 'vitest';
import { calendarFile } from './calendar';

test("a name in any script stays one property's text", () => {
  const file = calendarFile(
    {
      id: 'one',
      title: `Smith, Jones; \\\nEND:VEVENT ${'عيادة😀'.repeat(20)}`,
      url: 'https://desk.example/join/clinic#link=abc',
      startsAt: Date.parse('2027-03-28T09:30:00+02:00'),
    },
    0,
  );
  for (const line of file.split('\r\n')) {
    expect(new TextEncoder().encode(line).length).toBeLessThanOrEqual(75);
    expect(() => encodeURIComponent(line)).not.toThrow();
  }
  const lines = file.replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toContain('DTSTART:20270328T073000Z');
  expect(lines).toContain(
    String.raw`SUMMARY:Smith\, Jones\; \\\nEND:VEVENT ` + 'عيادة😀'.repeat(20),
  );
});
