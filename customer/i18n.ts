import i18next from 'i18next';
import { errorTexts, Refusal } from '../protocol/errors';

type Values = Record<string, string | number>;
type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

void i18next.init({
  lng: 'en',
  initAsync: false,
  resources: {},
  // Preact writes text nodes, so escaping here would show as entities.
  interpolation: { escapeValue: false },
});

/** Adds a namespace of English strings, and returns the `t` that reads it. */
export function translator<Key extends string>(
  namespace: string,
  english: Record<Key, string>,
): (key: WithoutPlural<Key>, values?: Values) => string {
  i18next.addResourceBundle('en', namespace, english);
  return (key, values) =>
    i18next.t(key as string, { ...values, ns: namespace });
}

export const errorText = translator('errors', errorTexts);

/** What to tell the user of anything thrown. */
export function explain(error: unknown): string {
  return errorText(error instanceof Refusal ? error.code : 'internal');
}
