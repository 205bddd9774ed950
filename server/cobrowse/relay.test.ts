import { expect, test } from 'vitest';
import type { TestClient } from '../testing/client';
import { startServer } from '../testing/setup';
import {
  browsingCall,
  changeOf,
  customersPage,
  does,
  seatId,
  snapshotOf,
  stateOf,
} from './testing/calls';

const TAP = { stream: 'one', node: 7, kind: 'tap', across: 0.5, down: 0.5 };
const chunksOf = (viewer: TestClient) =>
  viewer.received('cobrowse.chunk').map(({ kind, seq }) => `${kind} ${seq}`);

async function watchedCall() {
  const server = await startServer();
  const call = await browsingCall(server);
  await does(server, call.customer, 'behind');
  await does(server, call.agent, 'chunk', snapshotOf('one'));
  return { server, ...call };
}

test('a late viewer gets a fresh snapshot, which those in step are spared', async () => {
  const { server, agent, customer } = await watchedCall();
  const guest = await server.guest(agent, 'Gus');
  await does(server, agent, 'chunk', changeOf('one', 1));
  await does(server, guest, 'behind');
  await does(server, agent, 'chunk', changeOf('one', 2));
  expect(agent.received('cobrowse.demand')).toEqual([
    { type: 'snapshot' },
    { type: 'snapshot' },
  ]);
  await does(server, agent, 'chunk', snapshotOf('one', 2));
  await does(server, agent, 'chunk', changeOf('one', 3));
  expect(chunksOf(guest)).toEqual(['snapshot 2', 'change 3']);
  expect(chunksOf(customer)).toEqual([
    'snapshot 0',
    'change 1',
    'change 2',
    'change 3',
  ]);
  expect(chunksOf(agent)).toEqual([]);
});

test('a slow viewer gets a snapshot and no backlog, and slows nobody else', async () => {
  const { server, agent, customer } = await watchedCall();
  const guest = await server.guest(agent, 'Gus');
  await does(server, guest, 'behind');
  await does(server, agent, 'chunk', snapshotOf('one'));
  customer.acknowledges = false;
  for (let seq = 1; seq <= 60; seq += 1) {
    await agent.ask('cobrowse.chunk', changeOf('one', seq, 20_000));
    await guest.ask('heartbeat');
  }
  await server.settle();
  expect(chunksOf(guest)).toHaveLength(61);
  const before = chunksOf(customer).length;
  expect(before).toBeLessThan(10);

  agent.events = [];
  customer.acknowledges = true;
  customer.sendWithheldAcks();
  await expect
    .poll(() => agent.received('cobrowse.demand'))
    .toEqual([{ type: 'snapshot' }]);
  await does(server, agent, 'chunk', snapshotOf('one', 60));
  expect(chunksOf(customer).slice(before)).toEqual(['snapshot 60']);
});

test('a large snapshot reaches a slow viewer whole, and what is left of it dies with Stop', async () => {
  const { server, agent, customer } = await watchedCall();
  customer.acknowledges = false;
  const send = async (stream: string) => {
    for (let part = 0; part < 10; part += 1) {
      await agent.ask('cobrowse.chunk', {
        ...snapshotOf(stream),
        part,
        parts: 10,
        data: 'A'.repeat(64_000),
      });
    }
  };
  const partsOf = (stream: string) =>
    customer
      .received('cobrowse.chunk')
      .filter(chunk => chunk.stream === stream)
      .map(({ part }) => part);
  await send('two');
  customer.acknowledges = true;
  await server.settle();
  customer.sendWithheldAcks();
  await expect
    .poll(() => partsOf('two'))
    .toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);

  await server.settle();
  customer.acknowledges = false;
  await send('three');
  await does(server, agent, 'stop');
  const sent = partsOf('three');
  customer.sendWithheldAcks();
  await server.settle();
  expect([sent.length < 10, partsOf('three')]).toEqual([true, sent]);
});

test('only the host sends content, and only the leader’s input reaches the host alone', async () => {
  const server = await startServer();
  const { agent, customer } = await customersPage(server);
  const guest = await server.guest(agent, 'Gus');
  const { turn } = stateOf(agent);
  for (const [command, input, code] of [
    ['chunk', snapshotOf('one'), 'cobrowse_not_host'],
    ['assets', { type: 'assets', assets: [], traits: [] }, 'cobrowse_not_host'],
    ['happened', { happening: 'dialog' }, 'cobrowse_not_host'],
    ['input', [turn, TAP], 'cobrowse_not_leader'],
  ] as const) {
    expect(await guest.ask(`cobrowse.${command}`, input)).toMatchObject({
      code,
    });
  }
  await does(server, agent, 'input', [turn, TAP]);
  await does(server, customer, 'happened', { happening: 'highlighted' });
  expect(customer.received('cobrowse.demand')).toEqual([
    { type: 'input', input: TAP },
  ]);
  expect(guest.received('cobrowse.demand')).toEqual([]);
  expect(agent.received('cobrowse.happened')).toEqual(['highlighted']);

  await does(server, customer, 'lead', { leaderId: seatId(customer) });
  expect(await agent.ask('cobrowse.input', [turn, TAP])).toMatchObject({
    code: 'cobrowse_not_leader',
  });
});

test('someone who has left is sent nothing more', async () => {
  const { server, agent, customer, session } = await watchedCall();
  const guest = await server.guest(agent, 'Gus');
  await does(server, guest, 'behind');
  await server.act(
    agent,
    'DELETE',
    `/sessions/${session.id}/participants/${seatId(guest)}`,
  );
  await does(server, agent, 'chunk', snapshotOf('two'));
  expect([chunksOf(guest).length, chunksOf(customer).length]).toEqual([0, 2]);
});
