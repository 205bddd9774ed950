import { westernDigits } from '../../protocol/search';

export const twoDigits = (value: number | string): string =>
  String(value).padStart(2, '0');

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
