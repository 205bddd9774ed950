import { type Expression, sql, type SqlBool } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { dialledDigits } from '../../../protocol/callAddress';
import { westernDigits } from '../../../protocol/search';

// Neither database folds case or accents outside ASCII in the same way as the other, so text is
// folded here, both when it is stored and when it is looked for.

/** Accents and optional vowel points, but not the vowel signs that Indic scripts spell with. */
const ACCENTS = /(?=\p{M})[\p{Diacritic}\p{Script=Inherited}]|[\p{Cf}\u0640]/gu;
const PUNCTUATION = /[\p{P}\p{Cc}+ʼʻ`]/gu;
/** Beside a digit, and in scripts that write a name with or without one. */
const OPTIONAL_SPACE = / (?=[\d\p{sc=Han}\p{sc=Hira}\p{sc=Hang}])|(?<=\d) /gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** Letters that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ə: 'e',
  ς: 'σ',
};

// In any script, a key fits a cursor, and the two together fit one entry of a PostgreSQL index.
const KEY_LENGTH = 160;
const TEXT_LENGTH = 450;

function fold(text: string): string {
  // Through upper case and back, "ß" becomes "ss" and the Turkish "ı" becomes "i".
  return westernDigits(text.normalize('NFKD'))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/\P{ASCII}/gu, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    );
}

/** What is stored to be searched: folded, with "O'Brien" as "obrien". */
export function searchText(text: string, length = TEXT_LENGTH): string {
  return [...fold(text).replace(PUNCTUATION, '')].slice(0, length).join('');
}

/** As `searchText`, but whole, and "ACC 1042" or "020 7946 0958" is also found without its spaces. */
export function proseText(text: string): string {
  return fold(text)
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .replace(OPTIONAL_SPACE, '');
}

/** What a name is sorted by. */
export function nameKeyOf(name: string): string {
  return searchText(name, KEY_LENGTH);
}

/** A number as it is dialled at home, such as 020 7946 0958 for +44 20 7946 0958. */
export function nationalDigits(address: string): string | undefined {
  return parsePhoneNumberFromString(address, { extract: false })
    ?.formatNational()
    .replace(/\D/g, '');
}

/** A number is one term, however it is spaced. Anything else is one term for each word. */
function searchTerms(query: string): string[] {
  // The zero of "+44 (0)20" is not dialled from abroad.
  const digits = dialledDigits(query.replace('(0)', ''));
  return digits
    ? [digits.replace('+', '')]
    : fold(query).replace(PUNCTUATION, ' ').split(/\s+/).filter(Boolean);
}

/** True where `text` holds every term. LIKE's wildcards are punctuation, so no term has one. */
export function matches(
  text: Expression<string>,
  query = '',
): Expression<SqlBool> {
  const tests = searchTerms(query).map(
    term => sql`${text} like ${`%${term}%`}`,
  );
  return sql`(${sql.join([sql.lit(true), ...tests], sql` and `)})`;
}
