import { readFile } from 'node:fs/promises';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { join } from 'node:path';
import type { Duplex } from 'node:stream';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Failure } from '../../../protocol/cobrowse';
import {
  RECORDER_PATH,
  recorderWith,
} from '../../../protocol/cobrowse/mirrorPages';
import type { Api } from '../../base/http/api';
import { guardedAgent } from '../../base/http/outgoing';
import type { Context } from '../../context';
import { labelIn } from '../hosts';
import { findLiveSite } from '../store';
import { confinement } from './headers';
import { INJECTED_PATH } from './inject';
import { gatewayLimits, type Notice, relay, wantsPage } from './relay';

const STATUS: Partial<Record<Failure, number>> = {
  get_only: 405,
  rate_limited: 429,
  private_address: 403,
  timeout: 504,
};

/** Puts `divert` ahead of Fastify and Socket.IO, which never see what it takes. */
function intercept<Other>(
  server: Server,
  event: 'request' | 'upgrade',
  divert: (request: IncomingMessage, other: Other) => boolean,
): void {
  const listeners = server.listeners(event);
  server.removeAllListeners(event);
  server.on(event, (request: IncomingMessage, other: Other, head?: Buffer) => {
    if (!divert(request, other)) {
      listeners.forEach(listener =>
        listener.call(server, request, other, head),
      );
    }
  });
}

/** A page on its own tab would be this server lending its name to someone else's content. */
function isForbidden({ headers, url }: IncomingMessage): boolean {
  return (
    !url?.startsWith('/') ||
    'service-worker' in headers ||
    headers['sec-fetch-dest'] === 'document'
  );
}

/** Relays each opened site under a host of its own, on the server's port. */
export function serveGateway(api: Api, { config, db, log }: Context): void {
  const agent = guardedAgent(config.cobrowse);
  const allowance = new RateLimiterMemory({
    points: gatewayLimits.requestsPerMinute,
    duration: 60,
  });
  const confined = confinement(config.publicUrl);

  async function recorderFor(site: string, notice?: Notice): Promise<string> {
    return recorderWith(
      { setting: 'gateway', desk: config.publicUrl, site, ...notice },
      await readFile(join(config.distDir, RECORDER_PATH), 'utf8'),
    );
  }

  async function answerFor(
    site: { sessionId: string; origin: string },
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<Notice | null> {
    if (!(await allowance.consume(site.sessionId).catch(() => null))) {
      return { failure: 'rate_limited' };
    }
    if (request.method !== 'GET') {
      return { failure: 'get_only' };
    }
    if (request.url !== INJECTED_PATH) {
      return relay(agent, site.origin, request, response);
    }
    const script = await recorderFor(site.origin);
    response.writeHead(200, { 'content-type': 'text/javascript' }).end(script);
    return null;
  }

  async function serve(
    label: string,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    response.setHeaders(confined);
    const site = await findLiveSite(db, label);
    if (!site || isForbidden(request)) {
      response.writeHead(site ? 403 : 404).end();
      return;
    }
    const notice = await answerFor(site, request, response);
    if (!notice) {
      return;
    }
    // The panel words the notice. This page only carries it there, through the recorder.
    const page = wantsPage(request)
      ? `<!doctype html><script>${await recorderFor(
          site.origin,
          notice,
        )}</script>`
      : '';
    const failure = 'failure' in notice ? notice.failure : null;
    response
      .writeHead(failure ? STATUS[failure] ?? 502 : 200, {
        'content-type': 'text/html; charset=utf-8',
        ...(failure && { 'x-gateway-failure': failure }),
      })
      .end(page);
  }

  intercept<ServerResponse>(api.server, 'request', (request, response) => {
    const label = labelIn(config, request.headers.host);
    if (label !== null) {
      serve(label, request, response).catch((error: unknown) => {
        log.error({ err: error }, 'the co-browse gateway failed');
        response.destroy();
      });
    }
    return label !== null;
  });

  intercept<Duplex>(api.server, 'upgrade', (request, socket) => {
    const onGateway = labelIn(config, request.headers.host) !== null;
    if (onGateway) {
      socket.destroy();
    }
    return onGateway;
  });

  api.addHook('onClose', async () => agent.destroy());
}
