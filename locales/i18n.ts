import i18next, { type i18n, type ResourceLanguage } from 'i18next';
import { chatLimits, contentLimits } from '../protocol/contentLimits';
import { limits } from '../protocol/limits';

/** Any string can name these, so that no translation holds a figure that may change. */
const figures = { limits, contentLimits, chatLimits };

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a name or a number from reordering the sentence around it, where directions mix. */
function isolate(value: string, inRightToLeft: boolean): string {
  return inRightToLeft || RIGHT_TO_LEFT_LETTER.test(value)
    ? `\u2068${value}\u2069`
    : value;
}

/** Starts an instance in one language, or starts it again in another. */
export function startI18n(
  instance: i18n,
  language: string,
  namespaces: ResourceLanguage,
): i18n {
  const rightToLeft = instance.dir(language) === 'rtl';
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: namespaces },
    defaultNS: 'common',
    initAsync: false,
    interpolation: {
      // Strings are drawn or sent as text, so markup needs no escape. `{{- link}}` is left bare.
      escape: value => isolate(value, rightToLeft),
      // Users' text must not be read as a template.
      skipOnVariables: true,
      defaultVariables: figures,
    },
  });
  return instance;
}

/** The dotted path of each string, without its plural ending. */
type KeyOf<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string
    ? Key extends `${infer Base}_${'one' | 'other'}`
      ? Base
      : Key
    : `${Key}.${KeyOf<Strings[Key]>}`;
}[keyof Strings & string];

type Translate<Key> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/** The `t` of one namespace, whose keys are checked against its English. */
export function translator<Strings>(
  namespace: string,
  instance: i18n = i18next,
): Translate<KeyOf<Strings>> {
  return (key, values) =>
    (instance.t as Translate<string>)(key, { ...values, ns: namespace });
}
