import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../scripts/lib/bundles';
import { byLanguage } from '../languages';

const folder = join(root, 'locales');

/** What a build finds with its glob. Benchmarks run the server unbuilt. */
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
