import { callWindow } from '../../locales/en/button';
import { byLanguage } from '../../locales/languages';

const translations = byLanguage(
  import.meta.glob<typeof callWindow>('../../locales/*.json', {
    eager: true,
    import: 'callWindow',
  }),
);

export function wordsIn(language: string): typeof callWindow {
  return translations[language] ?? callWindow;
}
