// Free of zod, which would add an eighth to the script that a customer loads before a call.
import { limits } from './limits';

// Control characters and direction overrides would let a name disguise the text around it.
const UNPRINTABLE = /[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** Letters and symbols that draw nothing: Hangul's fillers, the empty Braille cell and the like. */
const BLANK =
  /[\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{13441}\u{13442}\u{1d159}]/gu;

export function isVisible(text: string): boolean {
  return VISIBLE.test(text.replace(BLANK, ''));
}

/** One line of text as people type it, with its spacing and Unicode form tidied. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(UNPRINTABLE, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** What is wrong with a tidied name, as an error code. */
export function nameFault(name: string): 'name_blank' | 'name_too_long' | null {
  if (!isVisible(name)) {
    return 'name_blank';
  }
  return [...name].length > limits.nameLength ? 'name_too_long' : null;
}
