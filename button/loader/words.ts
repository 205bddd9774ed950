import type { button } from '../../locales/en/button';
import { matchLanguage } from '../../locales/languages';

/** Each language's strings, which the build fills in. */
declare const WORDS: Record<string, typeof button>;

const translations = WORDS;

/** In the language that the tag names, or else the browser's. */
export function wordsFor(named = ''): typeof button & { language: string } {
  const language =
    matchLanguage(
      [named.trim(), ...navigator.languages],
      Object.keys(translations),
    ) ?? 'en';
  return { ...translations[language]!, language };
}
