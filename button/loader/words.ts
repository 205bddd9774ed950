import { button } from '../../locales/en/button';
import { byLanguage, matchLanguage } from '../../locales/languages';

const translations: Record<string, typeof button> = {
  en: button,
  ...byLanguage(
    import.meta.glob<typeof button>('../../locales/*.json', {
      eager: true,
      import: 'button',
    }),
  ),
};

/** In the language that the tag names, or else the browser's. */
export function wordsFor(named = ''): typeof button & { language: string } {
  const language =
    matchLanguage(
      [named.trim(), ...navigator.languages],
      Object.keys(translations),
    ) ?? 'en';
  return { ...translations[language]!, language };
}
