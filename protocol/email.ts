import * as z from 'zod/mini';
import { tidyLine } from './names';

const EMAIL_LENGTH = 254;

// One mailbox in any script. Nothing that could name a second recipient or header is allowed.
const ATOM = "[\\p{L}\\p{M}\\p{N}#$%&'*+/=?^_`{|}~!-]+";
const LABEL = '[\\p{L}\\p{M}\\p{N}-]+';
const MAILBOX = new RegExp(
  `^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+\\p{L}${LABEL}$`,
  'u',
);

/** An address as people type or paste it: `mailto:` and `Name <…>` are dropped, and so is case. */
export function tidyEmail(text: string): string {
  return tidyLine(text.normalize('NFKC'))
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim()
    .toLowerCase();
}

export function isEmail(text: string): boolean {
  return text.length <= EMAIL_LENGTH && MAILBOX.test(text);
}

export const Email = z
  .string()
  .check(z.overwrite(tidyEmail), z.refine(isEmail, 'email_invalid'));
