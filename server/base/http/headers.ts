import type { BaseConfig } from '../config';
import type { Api } from './api';

/** What every reply carries, unless its route says otherwise. */
export function setSafeHeaders(api: Api, { publicUrl }: BaseConfig): void {
  const headers = Object.entries({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  });
  api.addHook('onRequest', async (_request, reply) => {
    // On the raw reply, so that they also reach what the OpenID provider sends.
    headers.forEach(([name, value]) => reply.raw.setHeader(name, value));
  });
}
