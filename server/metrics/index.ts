import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { Refusal } from '../../protocol/errors';
import { bearerToken } from '../base/http/access';
import type { Api } from '../base/http/api';
import { fingerprint } from '../base/secrets';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { addGauges } from './gauges';

const SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5];

/** Every label comes from a list of the server's own, so no caller can add a series. */
function addTimings(
  registry: Registry,
  api: Api,
  commands: CommandTable,
): void {
  const common = { buckets: SECONDS, registers: [registry] };
  const requests = new Histogram({
    ...common,
    name: 'video_desk_request_duration_seconds',
    help: 'How long this node took to answer HTTP requests.',
    labelNames: ['method', 'route', 'status'],
  });
  api.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const route = routeOptions.url ?? 'none';
    const status = `${Math.floor(reply.statusCode / 100)}xx`;
    requests.observe({ method, route, status }, reply.elapsedTime / 1000);
  });
  const socketCommands = new Histogram({
    ...common,
    name: 'video_desk_command_duration_seconds',
    help: 'How long this node took to run socket commands.',
    labelNames: ['command'],
  });
  commands.onTimed = (command, ms) =>
    socketCommands.observe({ command }, ms / 1000);
}

/** `GET /metrics` for Prometheus. Without a token in the settings there is no such route, and nothing is measured. */
export function serveMetrics(
  api: Api,
  commands: CommandTable,
  context: Context,
): void {
  const { metricsToken } = context.config;
  if (!metricsToken) {
    return;
  }
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauges(registry, context);
  addTimings(registry, api, commands);
  api.get(
    '/metrics',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      // As hashes, so that the time this takes says nothing of the token.
      if (
        fingerprint(bearerToken(request) ?? '') !== fingerprint(metricsToken)
      ) {
        throw new Refusal('unauthenticated');
      }
      reply.type(registry.contentType);
      return registry.metrics();
    },
  );
}
