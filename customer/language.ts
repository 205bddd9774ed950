import i18next from 'i18next';
import { startI18n } from '../locales/i18n';
import { byLanguage, matchLanguage } from '../locales/languages';

type Strings = { default: Record<string, object> };
type Loaders = Record<string, () => Promise<Strings>>;

// The build cuts each translation into the same two parts as the English.
const first: Loaders = {
  en: () => import('../locales/en/customer/first'),
  ...byLanguage(
    import.meta.glob<Strings>('../locales/*.json', { query: '?first' }),
  ),
};
const later: Loaders = {
  en: () => import('../locales/en/customer/later'),
  ...byLanguage(
    import.meta.glob<Strings>('../locales/*.json', { query: '?later' }),
  ),
};

export const languages = Object.keys(first);

export const currentLanguage = (): string => i18next.language;

let wanted = '';
let needsLater = false;

async function show(language: string): Promise<void> {
  wanted = language;
  const strings = await first[language]!();
  const more = needsLater ? await later[language]!() : null;
  // A later choice may have loaded sooner.
  if (language === wanted) {
    document.documentElement.lang = language;
    document.documentElement.dir = i18next.dir(language);
    startI18n(i18next, language, {
      ...strings.default,
      ...more?.default,
      errors: { ...strings.default.errors, ...more?.default.errors },
      page: { ...strings.default.page, ...more?.default.page },
    });
  }
}

async function addLaterStrings(): Promise<void> {
  needsLater = true;
  const language = currentLanguage();
  const strings = await later[language]!();
  for (const [namespace, bundle] of Object.entries(strings.default)) {
    i18next.addResourceBundle(language, namespace, bundle);
  }
}

/** Gives a script that loads on demand once the strings that the page began without are there too. */
export async function withStrings<Script>(
  script: Promise<Script>,
): Promise<Script> {
  const [loaded] = await Promise.all([script, addLaterStrings()]);
  return loaded;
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
