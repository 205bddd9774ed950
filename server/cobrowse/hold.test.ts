import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';
import {
  browsingCall,
  changeOf,
  customersPage,
  does,
  reportOf,
  snapshotOf,
} from './testing/calls';

const cobrowseEvents = client =>
  client.events.filter(({ name }) => name.startsWith('cobrowse'));

test('an agent’s page reaches nobody on hold, and does again after Resume', async () => {
  const server = await startServer();
  const { agent, customer, session } = await browsingCall(server);
  await does(server, customer, 'behind');
  await does(server, agent, 'chunk', snapshotOf('one'));
  await server.act(agent, 'POST', `/sessions/${session.id}/hold`);
  customer.events = [];
  for (const [name, input] of [
    ['cobrowse.chunk', changeOf('one', 1)],
    ['cobrowse.state', reportOf(agent, 400)],
    ['cobrowse.status', { viewing: 'away' }],
  ] as const) {
    expect(await agent.ask(name, input)).toMatchObject({ code: 'on_hold' });
  }
  await server.settle();
  expect(cobrowseEvents(customer)).toEqual([]);

  await server.act(agent, 'DELETE', `/sessions/${session.id}/hold`);
  await does(server, agent, 'chunk', snapshotOf('two'));
  expect(customer.received('cobrowse.chunk')).toMatchObject([
    { stream: 'two' },
  ]);
});

test('a customer’s own page is not seen from aside', async () => {
  const server = await startServer();
  const { agent, customer, session } = await customersPage(server);
  await does(server, agent, 'behind');
  await does(server, customer, 'chunk', snapshotOf('one'));
  await server.act(agent, 'POST', `/sessions/${session.id}/hold`);
  agent.events = [];
  await does(server, customer, 'chunk', changeOf('one', 1));
  await does(server, customer, 'state', reportOf(customer, 400));
  expect(cobrowseEvents(agent)).toEqual([]);

  await server.act(agent, 'DELETE', `/sessions/${session.id}/hold`);
  await does(server, agent, 'behind');
  await does(server, customer, 'chunk', snapshotOf('one', 1));
  expect(agent.received('cobrowse.chunk')).toMatchObject([
    { kind: 'snapshot', seq: 1 },
  ]);
});
