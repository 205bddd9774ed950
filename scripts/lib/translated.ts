import { createInstance } from 'i18next';
import { startI18n, translator } from '../../locales/i18n';
import { translations } from './translations';

/** A namespace's strings by language, put through i18next now for a script too small to carry it. */
export function translated<Strings extends Record<string, string>>(
  namespace: string,
  english: Strings,
): Record<string, Strings> {
  const languages = { en: { [namespace]: english }, ...translations };
  return Object.fromEntries(
    Object.entries(languages).map(([language, namespaces]) => {
      const t = translator<Record<string, string>>(
        namespace,
        startI18n(createInstance(), language, namespaces),
      );
      const strings = Object.keys(english).map(key => [key, t(key)]);
      return [language, Object.fromEntries(strings)];
    }),
  );
}
