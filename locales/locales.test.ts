import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import { root } from '../scripts/lib/bundles';
import { translations } from '../scripts/lib/translations';
import { agentStrings } from './en/agent';
import { button, callWindow } from './en/button';
import customerStrings from './en/customer';
import { delivery } from './en/delivery';
import { problem } from './en/problem';
import { signIn } from './en/signIn';
import { startI18n, translator } from './i18n';
import { matchLanguage } from './languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** A plural form may spell its count out, as Arabic does for one and two. */
const placeholdersIn = (text: string) =>
  [...new Set(text.match(/{{(?!count}}).*?}}/g))].sort();

describe.each(Object.keys(translations))('%s.json', language => {
  const english = new Map(
    flatten({ ...customerStrings, delivery, problem, button, callWindow }),
  );
  const translated = new Map(flatten(translations[language]));

  test('has every string, in each plural form of its language, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const needed = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect({
      missing: needed.filter(key => !translated.get(key)),
      unused: [...translated.keys()].filter(key => !needed.includes(key)),
    }).toEqual({ missing: [], unused: [] });
  });

  test('fills in what the English fills in', () => {
    for (const [key, text] of translated) {
      const original = english.get(key.replace(PLURAL, '_other')) ?? text;
      expect(placeholdersIn(text), key).toEqual(placeholdersIn(original));
    }
  });
});

/** Whether the source in these folders spells a key out, builds it in a template, or reads it off `english`. */
function usageIn(folders: string[]) {
  const source = folders
    .flatMap(folder =>
      readdirSync(join(root, folder), {
        recursive: true,
        encoding: 'utf8',
      }).map(file => join(root, folder, file)),
    )
    .filter(file => /\.tsx?$/.test(file) && !/\.test\.|\/testing\//.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  const templates = [...source.matchAll(/`((?:[\w.-]|\${[^}`]*})+)`/g)]
    .map(([, template]) => template.split(/\${[^}]*}/))
    .filter(parts => /[a-z]{3}/i.test(parts.join('')))
    .map(parts => new RegExp(`^${parts.join('\\w+').replaceAll('.', '\\.')}$`));
  const isNamed = (key: string) =>
    new RegExp(`['":]${key}['"]|\\benglish\\.${key}\\b`).test(source) ||
    templates.some(template => template.test(key));
  return (key: string) => {
    const [prefix, ...rest] = key.split('.');
    const underPrefix = source.includes(`keyPrefix: '${prefix}'`);
    const asObject = new RegExp(`'${prefix}', {[^}]*returnObjects`).test(
      source,
    );
    return isNamed(key) || asObject || (underPrefix && isNamed(rest.join('.')));
  };
}

const { errors, ...app } = agentStrings;

test.each([
  ['the agent app', app, ['src', 'client', 'customer/cobrowse']],
  [
    'the customer’s page',
    { ...customerStrings, errors: {} },
    ['customer', 'client', 'media', 'scripts/lib', 'src/components/cobrowse'],
  ],
  ['the server', { signIn, delivery, problem }, ['server']],
  [
    'refusals',
    { errors },
    ['server', 'protocol', 'client', 'customer', 'src', 'pdf'],
  ],
])('every English string of %s is used', (_name, namespaces, folders) => {
  const isUsed = usageIn(folders);
  const unused = Object.entries(namespaces).flatMap(([namespace, strings]) =>
    flatten(strings)
      .filter(([key]) => !isUsed(key.replace(PLURAL, '')))
      .map(([key]) => `${namespace}:${key}`),
  );
  expect(unused).toEqual([]);
});

const pageIn = (language: string) =>
  translator<typeof customerStrings.page>(
    'page',
    startI18n(
      createInstance(),
      language,
      translations[language] ?? customerStrings,
    ),
  );

test('a count picks its language’s plural form', () => {
  const t = pageIn('ar');
  expect(t('placeKept', { count: 2 })).toContain('دقيقتين');
  expect(t('placeKept', { count: 3 })).toContain('دقائق');
  expect(pageIn('es')('placeKept', { count: 1 })).toContain('1 minuto.');
});

test('a name is isolated where directions mix, and stays text', () => {
  const values = { name: '<b>{{topic}}</b>', topic: 'الفواتير' };
  expect(pageIn('en')('waitingAs', values)).toBe(
    '<b>{{topic}}</b> · \u2068الفواتير\u2069',
  );
  expect(pageIn('ar')('transferToAgent', { name: 'Ada (2)' })).toContain(
    '\u2068Ada (2)\u2069',
  );
});

test.each([
  [['fr', 'es-MX', 'en'], 'es'],
  [['AR_eg'], 'ar'],
  [['pt-PT'], 'pt-BR'],
  [['pt-br'], 'pt-BR'],
  [['constructor', ''], undefined],
])('someone who reads %j is given %s', (wanted, given) => {
  expect(matchLanguage(wanted, ['en', 'es', 'ar', 'pt-BR'])).toBe(given);
});
