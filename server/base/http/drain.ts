import { EventEmitter, once } from 'node:events';
import type { Api } from './api';

const DRAIN_MS = 5000;

/** On shutdown, lets the requests under way finish before their connections are cut. */
export function drainOnClose(api: Api): void {
  const requests = new EventEmitter();
  let open = 0;

  api.addHook('onRequest', async (_request, reply) => {
    open += 1;
    reply.raw.once('close', () => {
      open -= 1;
      if (open === 0) {
        requests.emit('drained');
      }
    });
  });

  api.addHook('preClose', async () => {
    if (open > 0) {
      await once(requests, 'drained', {
        signal: AbortSignal.timeout(DRAIN_MS),
      }).catch(() => api.log.warn({ open }, 'requests were cut short'));
    }
  });
}
