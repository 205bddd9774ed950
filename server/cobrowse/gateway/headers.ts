import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { COBROWSE_USER_AGENT } from '../../../protocol/cobrowse/surface';

// Both directions pass only what is listed, so cookies and credentials cross in neither.
const TO_SITE = ['accept', 'range', 'if-range'];
const FROM_SITE = [
  'content-type',
  'content-language',
  'content-length',
  'content-encoding',
  'content-range',
  'accept-ranges',
];

const DENIED_FEATURES = [
  'camera',
  'microphone',
  'display-capture',
  'geolocation',
  'payment',
  'usb',
];

function pick(
  headers: IncomingHttpHeaders,
  names: string[],
): OutgoingHttpHeaders {
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => names.includes(name)),
  );
}

export function headersToSite(asked: IncomingHttpHeaders): OutgoingHttpHeaders {
  const takesGzip = /\bgzip\b/.test(asked['accept-encoding'] ?? '');
  return {
    ...pick(asked, TO_SITE),
    'accept-encoding': takesGzip ? 'gzip' : 'identity',
    'user-agent': COBROWSE_USER_AGENT,
  };
}

export function headersFromSite(
  answered: IncomingHttpHeaders,
): OutgoingHttpHeaders {
  return pick(answered, FROM_SITE);
}

/** On every answer. The site's own policy is replaced, since it speaks of another origin. */
export function confinement(desk: string): Map<string, string> {
  return new Map([
    [
      'content-security-policy',
      `sandbox allow-scripts allow-same-origin allow-forms allow-modals allow-downloads; frame-ancestors 'self' ${desk}`,
    ],
    [
      'permissions-policy',
      DENIED_FEATURES.map(name => `${name}=()`).join(', '),
    ],
    // A gateway host is a secret of its session, so other hosts are not told it as a referrer.
    ['referrer-policy', 'same-origin'],
    ['origin-agent-cluster', '?1'],
    ['cross-origin-resource-policy', 'same-origin'],
    ['x-robots-tag', 'noindex'],
    ['cache-control', 'no-store'],
  ]);
}
