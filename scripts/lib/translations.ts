import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { byLanguage } from '../../locales/languages';

const folder = join(__dirname, '../../locales');

/** Each language's file, for code that runs unbuilt and so has no glob. */
export const translations = byLanguage(
  Object.fromEntries(
    readdirSync(folder)
      .filter(name => name.endsWith('.json'))
      .map(name => [
        name,
        JSON.parse(readFileSync(join(folder, name), 'utf8')),
      ]),
  ),
);
