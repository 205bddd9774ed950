import * as z from 'zod/mini';
import { PageQuery } from './fields';

const SEARCH_LENGTH = 200;

/** A page of a list, narrowed to what matches `q`. */
export const SearchQuery = z.extend(PageQuery, {
  q: z.optional(
    z.string().check(z.maxLength(SEARCH_LENGTH, 'search_too_long')),
  ),
});
export type SearchQuery = z.infer<typeof SearchQuery>;

const DIGIT = /\p{Nd}/u;

/** Digits of any script as 0–9. Unicode lays out every set of digits in order, from its zero. */
export function westernDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    const code = digit.codePointAt(0) as number;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) {
      zero -= 1;
    }
    return String((code - zero) % 10);
  });
}
