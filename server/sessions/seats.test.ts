import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const stateOf = async (server, { id }) =>
  (
    await server.db
      .selectFrom('sessions')
      .select('state')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
  ).state;

test('someone who reconnects within 30 s has the same seat', async () => {
  const server = await startServer();
  const { agent, customer } = await server.liveCall();
  const seatId = customer.state.seat!.id;
  const seen = () =>
    agent.state.seat!.session.participants.map(({ id, connected }) => [
      id,
      connected,
    ]);

  await server.disconnect(customer);
  await server.advance(30 * SECOND - 1);
  expect(seen()).toEqual([
    [seatId, false],
    [agent.state.seat!.id, true],
  ]);

  await customer.connect();
  await server.advance(30 * SECOND);
  expect(seen()).toEqual([
    [seatId, true],
    [agent.state.seat!.id, true],
  ]);
});

test('losing the last agent fails the call, and Reconnect queues the customer one priority higher', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  await server.caller('Waiting');
  await server.disconnect(agent);
  await server.advance(30 * SECOND);

  expect(await stateOf(server, session)).toBe('failed');
  expect(await agent.must('GET', '/me')).toMatchObject({
    status: 'wrapup',
    wrapUp: { dropped: true },
  });
  expect(customer.state.visit).toMatchObject({
    ending: 'agent_lost',
    canReconnect: true,
  });

  await server.act(customer, 'POST', `/requests/${customer.id}/reconnect`);
  await server.act(customer, 'POST', `/requests/${customer.id}/reconnect`);
  expect((await agent.must('GET', `/requests/${customer.id}`)).priority).toBe(
    1,
  );
  const next = await server.availableAgent('Ben');
  expect(await server.accept(next)).toMatchObject({
    partyName: 'Carmen',
    state: 'live',
  });
  expect(customer.state.visit?.ending).toBeNull();
});

test('a client that gave up says so once it is back, and may say it twice', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const leave = () =>
    server.act(agent, 'POST', `/sessions/${session.id}/leave`, {
      reason: 'connection_lost',
    });
  await leave();
  await leave();

  expect(await stateOf(server, session)).toBe('failed');
  expect(customer.state.visit?.ending).toBe('agent_lost');
});

test('a customer who hangs up ends the call, and cannot reconnect it', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  expect(await stateOf(server, session)).toBe('ended');
  expect(agent.state).toMatchObject({
    seat: null,
    me: { status: 'wrapup', wrapUp: { dropped: false } },
  });
  expect(
    (await customer.http('POST', `/requests/${customer.id}/reconnect`)).body
      .code,
  ).toBe('cannot_reconnect');
});

test("one guest's lost connection ends only their leg", async () => {
  const server = await startServer();
  const { agent, customer } = await server.liveCall();
  await server.disconnect(await server.guest(agent, 'Interpreter'));
  await server.advance(30 * SECOND);

  expect(customer.received('participant.left')).toMatchObject([
    { participant: { displayName: 'Interpreter' }, reason: 'connection_lost' },
  ]);
  expect(customer.state.seat?.session).toMatchObject({
    state: 'live',
    seatsTaken: 2,
  });
});

test('customers and guests are not left together without an agent', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const guest = await server.guest(agent, 'Relative');
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);

  expect(
    [customer, guest].map(({ state }) => [state.seat, state.visit?.ending]),
  ).toEqual([
    [null, 'completed'],
    [null, 'completed'],
  ]);
});
