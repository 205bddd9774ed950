import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { type Agent, get } from 'node:https';
import { rootCertificates, createSecureContext } from 'node:tls';
import ipaddr from 'ipaddr.js';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { Failure } from '../../../protocol/cobrowse';

// Requests to addresses that users and other sites choose.

const MOST_REDIRECTS = 5;

export type Reach = {
  /** Private addresses and ranges that may be reached. */
  intranet: string[];
  /** Further certificate authorities, as PEM. */
  ca: string | null;
};

/** Connects only to public addresses and the operator's intranet list, judged after each DNS answer. */
export function guardedAgent({ intranet, ca }: Reach): Agent {
  return new RequestFilteringHttpsAgent({
    allowIPAddressList: intranet,
    keepAlive: true,
    maxSockets: 32,
    maxTotalSockets: 1024,
    timeout: 30_000,
    ...(ca && {
      secureContext: createSecureContext({ ca: [...rootCertificates, ca] }),
    }),
  });
}

/** One GET. It follows no redirect, so that every hop is a connection of its own to check. */
export async function getUpstream(
  agent: Agent,
  url: string,
  headers: OutgoingHttpHeaders,
  signal: AbortSignal,
): Promise<IncomingMessage> {
  const request = get(url, { agent, headers, signal });
  // Once there is a response, its own stream reports what goes wrong.
  request.on('error', () => {});
  const [response] = await once(request, 'response', { signal });
  return response;
}

/** The first answer with status 200, over https alone, and where it came from. Each hop's address is checked. */
export async function followRedirects(
  agentFor: (url: URL) => Agent,
  address: string,
  headers: OutgoingHttpHeaders,
  signal: AbortSignal,
): Promise<{ url: string; response: IncomingMessage }> {
  let url = new URL(address);
  for (let hop = 0; hop <= MOST_REDIRECTS && !url.username; hop += 1) {
    const response = await getUpstream(
      agentFor(url),
      url.href,
      headers,
      signal,
    );
    if (response.statusCode === 200) {
      return { url: url.href, response };
    }
    response.destroy();
    if (!response.headers.location) {
      break;
    }
    url = new URL(response.headers.location, url);
  }
  throw new Error('The site has nothing at that address.');
}

export function failureOf(error: unknown): Failure {
  const { code = '', message } = error as NodeJS.ErrnoException;
  // The filter's errors carry no code.
  if (/is not allowed\. Because/.test(message)) {
    return 'private_address';
  }
  if (code === 'ABORT_ERR' || code === 'ETIMEDOUT') {
    return 'timeout';
  }
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
    return 'not_found';
  }
  return /CERT|TLS|SSL|SIGNATURE|EPROTO/.test(code)
    ? 'certificate'
    : 'unreachable';
}

/** The same rule about private addresses, for a tablet, which loads a site by itself. */
export async function faultInAddress(
  { intranet }: Reach,
  url: string,
): Promise<Failure | null> {
  const ranges = intranet.map(entry =>
    entry.includes('/')
      ? ipaddr.parseCIDR(entry)
      : ipaddr.parseCIDR(`${entry}/${entry.includes(':') ? 128 : 32}`),
  );
  const isAllowed = ({ address }: { address: string }): boolean => {
    const ip = ipaddr.process(address);
    return (
      ip.range() === 'unicast' ||
      ranges.some(range => range[0].kind() === ip.kind() && ip.match(range))
    );
  };
  const name = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return lookup(name, { all: true }).then(
    found => (found.every(isAllowed) ? null : 'private_address'),
    failureOf,
  );
}
