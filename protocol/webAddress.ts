import * as z from 'zod/mini';
import { contentLimits } from './contentLimits';
import { tidyLine } from './names';

const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const SCHEME_AND_HOST = /^(?:[^/／]*[:：][/／]{2})?[^/／?#]*／?/;

function parse(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** People leave the scheme out, paste with spaces around, and type in full-width letters. */
function complete(typed: string): string {
  const text = tidyLine(typed).replace(SCHEME_AND_HOST, start =>
    start.normalize('NFKC'),
  );
  const address = SCHEME.test(text) ? text : `https://${text}`;
  return parse(address)?.href ?? text;
}

function isSite(text: string): boolean {
  const url = parse(text);
  return (
    !!url && (url.protocol !== 'https:' || /^[^%]+\.[^%]+$/.test(url.hostname))
  );
}

/** A name before the host would let a link pose as another site. */
function hasNoCredentials(text: string): boolean {
  const url = parse(text);
  return !url?.username && !url?.password;
}

/** An https address as people type it, in its standard form. */
export const WebAddress = z
  .string()
  .check(
    z.overwrite(complete),
    z.maxLength(contentLimits.addressLength, 'url_too_long'),
    z.refine(isSite, 'url_invalid'),
    z.startsWith('https://', 'url_not_https'),
    z.refine(hasNoCredentials, 'url_credentials'),
  );
