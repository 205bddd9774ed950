import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '../../../protocol/errors';

/**
 * Refuses what a browser sends for another site's page. Scripts name no origin, and the tablet's
 * socket names the server that it is calling.
 */
export function assertOwnOrigin(
  publicUrl: string,
  { origin, host }: IncomingHttpHeaders,
): void {
  if (!origin) {
    return;
  }
  const url = URL.parse(origin);
  if (url?.origin !== publicUrl && url?.host !== host) {
    throw new Refusal('origin_refused');
  }
}
