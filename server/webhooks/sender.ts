import { once } from 'node:events';
import { type Agent, type OutgoingHttpHeaders, request } from 'node:http';
import { RequestFilteringHttpAgent } from 'request-filtering-agent';
import { failureOf, guardedAgent } from '../base/http/outgoing';
import type { Config } from '../config';
import { causeOf } from '../delivery/cause';

export const TIMEOUT_MS = 15_000;

function explain(error: Error): never {
  throw new Error(
    failureOf(error) === 'private_address'
      ? 'Its address is private, and WEBHOOK_INTRANET does not list it.'
      : causeOf(error),
  );
}

/**
 * Reaches receivers under the usual rule for addresses, but with an intranet list of its own:
 * letting events reach a private system must not let co-browse reach it too.
 */
export class Sender {
  private readonly https: Agent;
  private readonly http: Agent;

  constructor(config: Pick<Config, 'cobrowse' | 'webhookIntranet'>) {
    const intranet = config.webhookIntranet;
    this.http = new RequestFilteringHttpAgent({ allowIPAddressList: intranet });
    this.https = guardedAgent({ ...config.cobrowse, intranet });
    // With a shared cap, one organisation's slow receiver could use up another's connections.
    this.https.maxSockets = Infinity;
    this.https.maxTotalSockets = Infinity;
  }

  /** Resolves to the answer's status. It follows no redirect, and reads none of the answer's body. */
  async send(
    method: 'HEAD' | 'POST',
    url: string,
    headers?: OutgoingHttpHeaders,
    body?: string,
  ): Promise<number> {
    const agent = url.startsWith('https:') ? this.https : this.http;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const sent = request(url, { method, agent, headers, signal });
    // Some firewalls turn away a request that has none.
    sent.setHeader('user-agent', 'VideoDesk');
    sent.on('error', () => {}).end(body);
    const [response] = await once(sent, 'response', { signal }).catch(explain);
    response.destroy();
    return response.statusCode;
  }

  /** Cuts off whatever is under way. */
  close(): void {
    this.https.destroy();
    this.http.destroy();
  }
}
