import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Agent } from 'node:https';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import type { Failure } from '../../../protocol/cobrowse';
import { failureOf, getUpstream } from '../../base/http/outgoing';
import { headersFromSite, headersToSite } from './headers';
import { injectRecorder } from './inject';

export const gatewayLimits = {
  /** For one answer; for a page, after it is unpacked. */
  bytes: 25 * 1024 * 1024,
  milliseconds: 25_000,
  /** For one session, on one node. */
  requestsPerMinute: 3000,
} as const;

/** What the gateway says in place of a page. */
export type Notice = { failure: Failure } | { redirect: string };

const REDIRECTS = [301, 302, 303, 307, 308];
const HTML = /^\s*(text\/html|application\/xhtml\+xml)\b/i;
const KEEP_ASSETS = 'private, max-age=300';

/** A frame's own document, as opposed to something that it loads. Older browsers do not say. */
export function wantsPage({ headers }: IncomingMessage): boolean {
  const destination = headers['sec-fetch-dest'];
  return destination
    ? destination === 'iframe' || destination === 'frame'
    : /^text\/html/.test(headers.accept ?? '');
}

async function* bounded(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > gatewayLimits.bytes) {
      throw new RangeError('The answer is over the size limit.');
    }
    yield chunk;
  }
}

function redirect(
  request: IncomingMessage,
  response: ServerResponse,
  from: string,
  location: string,
): Notice | null {
  const to = URL.parse(location, from);
  if (to?.protocol !== 'https:' || to.username || to.password) {
    return { failure: 'insecure_redirect' };
  }
  const withinSite = to.origin === new URL(from).origin;
  if (!withinSite && wantsPage(request)) {
    return { redirect: to.href };
  }
  // The dot keeps a path that starts with two slashes from being read as a host.
  const path = to.href.slice(to.origin.length).replace(/^\/\//, '/.//');
  response.writeHead(302, { location: withinSite ? path : to.href }).end();
  return null;
}

function sendPage(
  answer: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const headers = headersFromSite(answer.headers);
  delete headers['content-length'];
  response.writeHead(answer.statusCode!, headers);
  return answer.headers['content-encoding'] === 'gzip'
    ? pipeline(
        answer,
        createGunzip(),
        bounded,
        injectRecorder,
        createGzip({ flush: constants.Z_SYNC_FLUSH }),
        response,
      )
    : pipeline(answer, bounded, injectRecorder, response);
}

function sendAsset(
  answer: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { statusCode = 502, headers } = answer;
  const isStatic = /max-age=[1-9]/.test(headers['cache-control'] ?? '');
  response.writeHead(statusCode, {
    ...headersFromSite(headers),
    ...(statusCode === 200 && isStatic && { 'cache-control': KEEP_ASSETS }),
  });
  return pipeline(answer, bounded, response);
}

function faultIn(answer: IncomingMessage, asPage: boolean): Failure | null {
  const { headers, statusCode = 0 } = answer;
  const encoding = headers['content-encoding'] ?? 'identity';
  if (Number(headers['content-length']) > gatewayLimits.bytes) {
    return 'too_large';
  }
  if (statusCode < 200) {
    return 'site_error';
  }
  const isPage =
    HTML.test(headers['content-type'] ?? '') &&
    ['gzip', 'identity'].includes(encoding) &&
    headers['content-length'] !== '0';
  if (!asPage || isPage) {
    return null;
  }
  return statusCode >= 400 ? 'site_error' : 'not_a_page';
}

/** Answers with what the site has at this path, or says what to answer in its place. */
export async function relay(
  agent: Agent,
  site: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<Notice | null> {
  const url = site + request.url;
  const finished = new AbortController();
  const deadline = AbortSignal.timeout(gatewayLimits.milliseconds);
  deadline.addEventListener('abort', () => finished.abort(), finished);
  response.once('close', () => finished.abort());
  try {
    const headers = headersToSite(request.headers);
    const answer = await getUpstream(agent, url, headers, finished.signal);
    const { location } = answer.headers;
    if (location && REDIRECTS.includes(answer.statusCode ?? 0)) {
      answer.destroy();
      return redirect(request, response, url, location);
    }
    const asPage = wantsPage(request);
    const failure = faultIn(answer, asPage);
    if (failure) {
      answer.destroy();
      return { failure };
    }
    // Also cuts off a reader who takes the answer too slowly.
    finished.signal.addEventListener('abort', () => {
      if (!response.writableFinished) {
        response.destroy();
      }
    });
    await (asPage ? sendPage : sendAsset)(answer, response);
    return null;
  } catch (error) {
    return response.headersSent ? null : { failure: failureOf(error) };
  }
}
