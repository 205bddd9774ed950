import { expect } from 'vitest';
import type { TestClient } from '../../testing/client';
import type { TestServer } from '../../testing/server';

export const HELP = 'https://shop.example/help';

export const seatId = (client: TestClient) => client.state.seat!.id;
export const stateOf = (client: TestClient) =>
  client.received('cobrowse.state').at(-1);

export const scrolledTo = (top: number) => ['', 0, top, 9000, 'body/p:3', 0.5];

/** What a leader's client sends at rest. */
export function reportOf(leader: TestClient, top: number, changes = {}) {
  const { turn, url, document } = stateOf(leader);
  const place = { scrolls: [scrolledTo(top)], pointer: null };
  return { turn, url, document, replace: false, ...place, ...changes };
}

/** A command that must be accepted, followed by all the events that it causes. */
export async function does(
  server: TestServer,
  client: TestClient,
  command: string,
  input: unknown = {},
) {
  expect(await client.ask(`cobrowse.${command}`, input)).toMatchObject({
    ok: true,
  });
  await server.settle();
}

/** A live call in which the agent has opened a page. */
export async function browsingCall(server: TestServer, url = HELP, call = {}) {
  const { agent, customer, session } = await server.liveCall(call);
  await does(server, agent, 'open', { url });
  return { agent, customer, session };
}

export const CLINIC = 'https://clinic.example';

export const listSites = (server: TestServer, ...sites: string[]) =>
  server.db
    .updateTable('organisations')
    .set({ cobrowseSites: JSON.stringify(sites) })
    .execute();

/** A live call in which the customer has agreed to share a listed site. */
export async function customersPage(
  server: TestServer,
  site = CLINIC,
  call = {},
) {
  await listSites(server, site);
  const browsing = await browsingCall(server, site, call);
  const { load } = stateOf(browsing.customer);
  await does(server, browsing.customer, 'consent', { load, agree: true });
  return browsing;
}

export const snapshotOf = (stream: string, seq = 0) => ({
  stream,
  kind: 'snapshot',
  seq,
  part: 0,
  parts: 1,
  data: 'AAAA',
});

export const changeOf = (stream: string, seq: number, length = 4) => ({
  ...snapshotOf(stream, seq),
  kind: 'change',
  data: 'A'.repeat(length),
});
