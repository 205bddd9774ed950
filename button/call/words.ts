import type { callWindow } from '../../locales/en/button';

/** Each language's strings, which the build fills in. */
declare const WORDS: Record<string, typeof callWindow>;

export const wordsIn = (language: string): typeof callWindow =>
  WORDS[language]!;
