import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig, type Plugin, runnerImport } from 'vite';

type Namespaces = Record<string, Record<string, unknown>>;

const withoutPlural = (key: string): string =>
  key.replace(/_(zero|one|two|few|many|other)$/, '');

/** `es.json?first` holds only the strings that `en/customer/first.ts` has, and `?later` likewise. */
const translationParts: Plugin = {
  name: 'translation-parts',
  enforce: 'pre',
  load: {
    filter: { id: /\.json\?(first|later)$/ },
    async handler(id) {
      const [file, name] = id.split('?') as [string, string];
      const whole: Namespaces = JSON.parse(readFileSync(file, 'utf8'));
      const { module: english } = await runnerImport<{ default: Namespaces }>(
        join(file, `../en/customer/${name}.ts`),
      );
      const part = Object.entries(english.default).map(
        ([namespace, strings]) => {
          const keys = Object.keys(strings).map(withoutPlural);
          const kept = Object.entries(whole[namespace] ?? {}).filter(([key]) =>
            keys.includes(withoutPlural(key)),
          );
          return [namespace, Object.fromEntries(kept)];
        },
      );
      return `export default ${JSON.stringify(Object.fromEntries(part))}`;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  base: '/customer/',
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
  plugins: [translationParts],
  build: {
    assetsInlineLimit: 0,
    // The page has no preload links of its own.
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // The icons are constants of one module. Inlined, each goes in the script that draws it.
      optimization: { inlineConst: { mode: 'all' } },
    },
  },
});
