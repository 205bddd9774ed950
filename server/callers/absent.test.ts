import { expect, test } from 'vitest';
import { limits } from '../../protocol/limits';
import { startServer } from '../testing/setup';

const SECOND = 1000;

/** A request whose caller has opened no socket. */
async function request(server, customerName, address?) {
  const from = server.client();
  from.headers = address ? { 'x-forwarded-for': address } : {};
  const { id, token } = await from.must('POST', '/orgs/clinic/requests', {
    skillId: await server.skillId('Billing'),
    customerName,
    channel: 'web',
  });
  await server.settle();
  return server.client(id, token);
}

const namesInQueue = async agent =>
  (await agent.must('GET', '/queue')).items.map(item => item.customerName);

test('ten requests with nobody behind them cost ten agents no miss, and soon stop ringing', async () => {
  const server = await startServer();
  const agents: any[] = [];
  for (let count = 0; count < 10; count += 1) {
    agents.push(await server.availableAgent('Agent'));
    await request(server, 'Nobody');
  }
  for (let seconds = 0; seconds < 60; seconds += 10) {
    await server.advance(10 * SECOND);
    expect(agents.filter(({ state }) => state.offer)).toEqual([]);
  }
  for (const { state } of agents) {
    expect(state.me).toMatchObject({ status: 'available', missedInRow: 0 });
  }
  await server.advance(130 * SECOND);
  expect(await namesInQueue(agents[0])).toEqual([]);
});

test('nor does an offer that runs out before the ten seconds', async () => {
  const server = await startServer();
  await server.db
    .updateTable('organisations')
    .set({ offerSeconds: 5 })
    .execute();
  const ada = await server.availableAgent('Ada');
  await request(server, 'Nobody');
  await server.advance(5 * SECOND);
  expect(ada.state.me!.missedInRow).toBe(0);
});

test('a caller who connects late has kept their place, and was shown as disconnected', async () => {
  const server = await startServer();
  const late = await request(server, 'Late');
  await server.caller('Prompt');
  await server.advance(60 * SECOND);
  const ada = await server.addAgent('Ada');
  expect((await ada.must('GET', '/queue')).items).toMatchObject([
    { disconnected: true },
    { disconnected: false },
  ]);

  await late.connect();
  await ada.connect();
  await server.act(ada, 'PUT', '/agents/me/status', { status: 'available' });
  expect(ada.state.offer!.customerName).toBe('Late');
});

test('Reconnect is refused for a call that never connected', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const nobody = await request(server, 'Nobody');
  await server.accept(ada);
  await server.advance(30 * SECOND);
  expect(ada.state.me!.wrapUp).toMatchObject({ dropped: true, durationSec: 0 });
  expect(
    (await nobody.http('POST', `/requests/${nobody.id}/reconnect`)).body.code,
  ).toBe('cannot_reconnect');
});

test('all of a caller’s Reconnects give one step of priority', async () => {
  const server = await startServer();
  const { agent, customer } = await server.liveCall();
  const priorities: number[] = [];
  for (let round = 0; round < 3; round += 1) {
    const { id } = agent.state.seat!.session;
    await server.act(agent, 'POST', `/sessions/${id}/leave`, {
      reason: 'connection_lost',
    });
    await server.act(agent, 'PUT', `/callrecords/${id}`, {
      outcome: 'dropped',
      notes: '',
    });
    await server.act(customer, 'POST', `/requests/${customer.id}/reconnect`);
    priorities.push(
      (await agent.must('GET', `/requests/${customer.id}`)).priority,
    );
    await server.accept(agent);
  }
  expect(priorities).toEqual([1, 1, 1]);
});

test('past its share, an address’s calls wait behind other people’s, and move up as its earlier ones end', async () => {
  const server = await startServer();
  const ada = await server.addAgent('Ada');
  const first = await request(server, 'Office', '203.0.113.7');
  for (let count = 1; count < limits.placesPerAddress; count += 1) {
    await request(server, 'Office', '203.0.113.7');
  }
  await request(server, 'Extra 1', '203.0.113.7');
  await request(server, 'Extra 2', '203.0.113.7');
  await request(server, 'Carmen', '198.51.100.1');
  expect((await namesInQueue(ada)).slice(-4)).toEqual([
    'Office',
    'Carmen',
    'Extra 1',
    'Extra 2',
  ]);

  await server.act(first, 'DELETE', `/requests/${first.id}`);
  await request(server, 'Dev', '198.51.100.2');
  expect((await namesInQueue(ada)).slice(-4)).toEqual([
    'Carmen',
    'Extra 1',
    'Dev',
    'Extra 2',
  ]);
});

test('a supervisor sees every skill’s waiting calls and removes one, but not one that was answered', async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
  const { customer } = await server.liveCall();
  const ada = await server.availableAgent('Ada');
  const dev = await server.caller('Dev');
  expect(
    (await sam.must('GET', '/queue?scope=organisation')).items,
  ).toMatchObject([{ id: dev.id }]);
  expect((await ada.http('GET', '/queue?scope=organisation')).status).toBe(403);

  await server.act(sam, 'DELETE', `/requests/${dev.id}`);
  await server.act(sam, 'DELETE', `/requests/${dev.id}`);
  expect(dev.state.visit).toMatchObject({
    waiting: false,
    ending: 'turned_away',
  });
  expect(ada.state).toMatchObject({ offer: null, me: { missedInRow: 0 } });
  expect((await sam.http('DELETE', `/requests/${customer.id}`)).body.code).toBe(
    'already_answered',
  );
});
