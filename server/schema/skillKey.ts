import { createHash } from 'node:crypto';
import { tidyLine } from '../../protocol/names';
import { nameKeyOf } from '../base/db/search';

/**
 * Names that differ only in case, spacing or Unicode form are one skill. The key sorts like any
 * name's, and its ending keeps apart those that differ in an accent or a mark.
 */
export function skillKeyOf(name: string): string {
  const exact = tidyLine(name.normalize('NFKC'))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
  const hash = createHash('sha256').update(exact).digest('base64url');
  return `${nameKeyOf(exact)}\t${hash.slice(0, 16)}`;
}
