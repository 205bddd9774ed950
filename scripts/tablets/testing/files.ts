import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../lib/bundles';

export const read = (path: string) => readFileSync(join(root, path), 'utf8');
export const manifest = JSON.parse(read('package.json'));
