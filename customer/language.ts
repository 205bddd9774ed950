import i18next, { type ResourceLanguage } from 'i18next';
import { startI18n } from '../locales/i18n';
import { byLanguage, matchLanguage } from '../locales/languages';

type Load = () => Promise<{ default: ResourceLanguage }>;

const loaders: Record<string, Load> = {
  en: () => import('../locales/en/customer'),
  ...byLanguage(
    import.meta.glob<{ default: ResourceLanguage }>('../locales/*.json'),
  ),
};

export const languages = Object.keys(loaders);

export const currentLanguage = (): string => i18next.language;

let wanted = '';

async function show(language: string): Promise<void> {
  wanted = language;
  const strings = await loaders[language]!();
  // A later choice may have loaded sooner.
  if (language === wanted) {
    document.documentElement.lang = language;
    document.documentElement.dir = i18next.dir(language);
    startI18n(i18next, language, strings.default);
  }
}

/** Loads the language that the address names, or else the browser's. */
export function loadFirstLanguage(): Promise<void> {
  const named = new URL(location.href).searchParams.getAll('lang');
  return show(
    matchLanguage(
      [...named.map(tag => tag.trim()), ...navigator.languages],
      languages,
    ) ?? 'en',
  );
}

/** The choice goes in the address, so that it outlives a reload. */
export function chooseLanguage(language: string): Promise<void> {
  const address = new URL(location.href);
  address.searchParams.set('lang', language);
  history.replaceState(history.state, '', address);
  return show(language);
}

/** Changes to the language that the organisation knows its customer by, unless they have chosen one. */
export async function suggestLanguage(tag: string | null): Promise<void> {
  const language = tag && matchLanguage([tag], languages);
  if (language && !new URL(location.href).searchParams.has('lang')) {
    await chooseLanguage(language);
  }
}
