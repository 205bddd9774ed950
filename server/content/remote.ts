import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import type { Agent } from 'node:https';
import { Refusal } from '../../protocol/errors';
import { followRedirects } from '../base/http/outgoing';
import type { Flight } from './inFlight';
import { type CheckedFile, checkFile } from './inspect';

const HEADERS = { 'user-agent': 'Mozilla/5.0 (compatible; VideoDesk)' };
const FILE_TIMEOUT_MS = 30_000;
const PAGE_TIMEOUT_MS = 5000;
/** What a site sends instead of the file, such as its sign-in page. */
const NOT_THE_FILE = ['file_empty', 'file_unsupported'];

async function open(
  agent: Agent,
  url: string,
  timeoutMs: number,
): Promise<IncomingMessage> {
  const signal = AbortSignal.timeout(timeoutMs);
  const { response } = await followRedirects(() => agent, url, HEADERS, signal);
  return response;
}

/** Relays a library file from its own site, since few sites let a browser read theirs from ours. */
export async function fetchRemoteFile(
  agent: Agent,
  url: string,
  { collect, signal }: Flight,
): Promise<CheckedFile> {
  try {
    const bytes = await collect(await open(agent, url, FILE_TIMEOUT_MS));
    return await checkFile(bytes, signal);
  } catch (error) {
    const isExplained =
      error instanceof Refusal && !NOT_THE_FILE.includes(error.code);
    throw isExplained ? error : new Refusal('file_elsewhere');
  }
}

/** As browsers read them: every `frame-ancestors` must admit us, and replaces the older header. */
export function headersAllowFraming(
  headers: IncomingHttpHeaders,
  origin: string,
): boolean {
  const { protocol, host } = new URL(origin);
  const admitsUs = (source: string): boolean => {
    const pattern = source.replace(`${protocol}//`, '').replace(/\/$/, '');
    return (
      ['*', protocol, host].includes(pattern) ||
      (pattern.startsWith('*.') && host.endsWith(pattern.slice(1)))
    );
  };
  const ancestorLists = String(headers['content-security-policy'] ?? '')
    .toLowerCase()
    .split(/[;,]/)
    .map(directive => directive.trim().split(/\s+/))
    .filter(([name]) => name === 'frame-ancestors');
  return ancestorLists.length > 0
    ? ancestorLists.every(sources => sources.some(admitsUs))
    : !/deny|sameorigin/i.test(String(headers['x-frame-options']));
}

/** A browser cannot tell that a frame was refused, so the server looks. */
export function allowsFraming(
  agent: Agent,
  url: string,
  origin: string,
): Promise<boolean> {
  return open(agent, url, PAGE_TIMEOUT_MS).then(
    response => {
      response.destroy();
      const { headers } = response;
      const isPage = /^text\/html/i.test(headers['content-type'] ?? '');
      return isPage && headersAllowFraming(headers, origin);
    },
    () => false,
  );
}
