import { twoDigits } from '../../client/duration';
import { westernDigits } from '../../protocol/search';

const CLOCK = /^(\d{1,2})[:.h]?([0-5]\d)?(?:([ap])\.?m\.?|h)?$/;

/** Lower case, with Western digits and one kind of dash. */
export const plain = (text: string): string =>
  westernDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]|\bto\b/g, '-');

/** A `Day`, from such as 2027/3/5. What cannot be read is passed on, for the schema to refuse. */
export const readDate = (text: string): string =>
  plain(text)
    .trim()
    .split(/[\s\-/.]+/)
    .map(twoDigits)
    .join('-');

/** `HH:mm` up to 24:00, from such as 14:30, 14.30, 1430, 14h30 and 2:30 pm. */
export function readClock(text: string): string | null {
  const [, hour, minute = '00', half] =
    CLOCK.exec(plain(text).replace(/\s/g, '')) ?? [];
  if (!hour || (half && Number(hour) > 12)) {
    return null;
  }
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour;
  const clock = `${twoDigits(hours)}:${minute}`;
  return clock <= '24:00' ? clock : null;
}
