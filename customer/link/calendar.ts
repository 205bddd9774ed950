type CalendarEvent = {
  id: string;
  title: string;
  url: string;
  startsAt: number;
};

const MINUTES = 30;
const LINE_BYTES = 75;
const encoder = new TextEncoder();

const stamp = (at: number): string =>
  new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text: string): string =>
  text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');

/** A long line goes on after a space, and never breaks inside a character. */
function folded(line: string): string {
  const parts = [];
  let part = '';
  for (const character of line) {
    if (encoder.encode(part + character).length > LINE_BYTES) {
      parts.push(part);
      part = ' ';
    }
    part += character;
  }
  return [...parts, part].join('\r\n');
}

/** An iCalendar file (RFC 5545). Its time is in UTC, so each calendar shows it in its own zone. */
export function calendarFile(
  { id, title, url, startsAt }: CalendarEvent,
  now: number,
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Video Desk//Appointment//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(startsAt)}`,
    `DURATION:PT${MINUTES}M`,
    `SUMMARY:${escaped(title)}`,
    // Not every calendar shows `URL`.
    `DESCRIPTION:${escaped(url)}`,
    `URL:${url}`,
    'CLASS:PRIVATE',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .map(folded)
    .join('\r\n');
}
