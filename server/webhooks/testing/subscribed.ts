import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { updateRow } from '../../base/db/rows';
import { loopbackIntranet } from '../../cobrowse/testing/site';
import { manualClock } from '../../testing/clocks';
import type { TestServer } from '../../testing/server';
import { startServer } from '../../testing/setup';
import { newSecret } from '../signature';
import { startReceiver } from './receiver';

export async function subscribe(server: TestServer, org = server.org) {
  const receiver = await startReceiver();
  const secret = newSecret();
  await updateRow(server.db, 'organisations', org.id, {
    eventWebhookUrl: receiver.url,
    eventWebhookSecret: secret,
  });
  return Object.assign(receiver, { events: () => receiver.verified(secret) });
}

/** A server whose organisation has an event webhook. Its clock starts at the real time, which receivers check. */
export async function subscribed(
  options: Parameters<typeof startServer>[0] = {},
) {
  const server = await startServer({
    clock: manualClock(Date.now()),
    cobrowse: { ca: loopbackIntranet().ca },
    webhookIntranet: ['127.0.0.1'],
    ...options,
  });
  return { server, receiver: await subscribe(server) };
}

export const stored = (server: TestServer, org = server.org) =>
  server.db
    .selectFrom('webhooks')
    .selectAll()
    .where('orgId', '=', org.id)
    .execute();

/** Lets time pass, and waits until the organisation's stored events are as expected. */
export async function tick(
  server: TestServer,
  expected: object[] = [],
  { ms = 0, org = server.org } = {},
) {
  await server.advance(ms);
  await expect
    .poll(async () => {
      await server.clock.advance(0);
      return stored(server, org);
    })
    .toMatchObject(expected);
}

export async function askForCallBack(
  server: TestServer,
  fields = {},
  org = server.org,
) {
  await server.client().must('POST', `/orgs/${org.slug}/callbacks`, {
    customerName: 'Cy',
    skillId: await server.skillId('Billing', org),
    callAddress: `${randomUUID()}@example.com`,
    ...fields,
  });
}
