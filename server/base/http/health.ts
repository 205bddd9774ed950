import { randomBytes, randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import { diskMayHold } from '../db/disk';
import type { Services } from '../services';
import { version } from '../version';
import type { Api } from './api';

const Health = z.object({
  /** `degraded`: this node works, but cannot reach the others through Redis. */
  status: z.enum(['ok', 'degraded', 'down']),
  version: z.string(),
});

/** Anyone may ask, so one trial answers everyone for this long. */
const TRIAL_MS = 1000;
/** More than the free room inside a page, so that the trial needs new ones. */
const TRIAL_BYTES = 8192;
/** With less, a small write gets through now and then, and a call's do not. */
const LEAST_ROOM_BYTES = 1024 * 1024;

async function canWrite({ db, config }: Services): Promise<boolean> {
  const name = `trial ${randomUUID()}`;
  const value = randomBytes(TRIAL_BYTES).toString('base64');
  try {
    await db.transaction().execute(async tx => {
      await tx.insertInto('serverKeys').values({ name, value }).execute();
      await tx.deleteFrom('serverKeys').where('name', '=', name).execute();
    });
    return await diskMayHold(config, LEAST_ROOM_BYTES);
  } catch {
    return false;
  }
}

export function healthRoute(
  api: Api,
  services: Services,
  reachesOtherNodes: () => boolean,
): void {
  let trial: { at: number; passed: Promise<boolean> } | undefined;
  api.get(
    '/healthz',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getHealth',
        summary: 'Whether this node can take calls',
        response: { 200: Health, 503: Health },
      },
    },
    async (_request, reply) => {
      const now = services.clock.now();
      if (!trial || Math.abs(now - trial.at) >= TRIAL_MS) {
        trial = { at: now, passed: canWrite(services) };
      }
      if (!(await trial.passed)) {
        return reply.status(503).send({ status: 'down', version });
      }
      return reply.send({
        status: reachesOtherNodes() ? 'ok' : 'degraded',
        version,
      });
    },
  );
}
