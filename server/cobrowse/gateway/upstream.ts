import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { type Agent, get } from 'node:https';
import { rootCertificates, createSecureContext } from 'node:tls';
import ipaddr from 'ipaddr.js';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { Failure } from '../../../protocol/cobrowse';
import type { Config } from '../../config';

/** Connects only to public addresses and the operator's intranet list, judged after each DNS answer. */
export function guardedAgent({ intranet, ca }: Config['cobrowse']): Agent {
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

/** The gateway's rule about private addresses, for a tablet, which loads the site by itself. */
export async function faultInAddress(
  { intranet }: Config['cobrowse'],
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
