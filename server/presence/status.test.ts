import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const end = (server, agent, session) =>
  server.act(agent, 'POST', `/sessions/${session.id}/leave`);

test('Accept means Busy, End means wrap-up, and its timer means Available', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  expect(agent.state.me?.status).toBe('busy');
  expect(
    (await agent.http('PUT', '/agents/me/status', { status: 'available' })).body
      .code,
  ).toBe('in_call');

  await server.advance(75 * SECOND);
  await end(server, agent, session);
  expect(agent.state).toMatchObject({
    seat: null,
    me: {
      status: 'wrapup',
      wrapUp: {
        sessionId: session.id,
        partyName: 'Carmen',
        durationSec: 75,
        dropped: false,
      },
    },
  });
  expect(customer.state).toMatchObject({
    seat: null,
    visit: { ending: 'completed', canReconnect: false },
  });
  expect(
    (await agent.http('PUT', '/agents/me/status', { status: 'available' })).body
      .code,
  ).toBe('in_wrap_up');

  await server.caller('Next');
  await server.advance(120 * SECOND - 1);
  expect(agent.state).toMatchObject({ offer: null, me: { status: 'wrapup' } });
  await server.advance(1);
  expect(agent.state).toMatchObject({
    offer: { customerName: 'Next' },
    me: { status: 'available', wrapUp: null },
  });
});

test('an agent may ask for Away after wrap-up, for that call alone', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  await server.act(agent, 'PUT', '/agents/me/after-wrap-up', {
    status: 'away',
  });
  await end(server, agent, session);
  await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
    outcome: 'resolved',
    notes: '',
  });

  expect(agent.state.me).toMatchObject({
    status: 'away',
    statusReason: null,
    afterWrapUp: 'available',
  });
});

test('60 s without a connection means Offline, and says why', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.disconnect(agent);
  await server.advance(60 * SECOND - 1);
  expect((await agent.must('GET', '/me')).status).toBe('available');

  await server.advance(1);
  await agent.connect();
  expect(agent.state.me).toMatchObject({
    status: 'offline',
    statusReason: 'connection_lost',
  });
});

test('coming back in time cancels that', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.disconnect(agent);
  await server.advance(59 * SECOND);
  await agent.connect();
  await server.advance(59 * SECOND);

  expect((await agent.must('GET', '/me')).status).toBe('available');
});

test('the newest device takes over, and the other cannot slip back in', async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const tablet = await agent.connect({ deviceId: 'tablet' });
  await server.act(agent, 'PUT', '/agents/me/status', { status: 'available' });
  const desk = await server
    .client(agent.id, agent.token)
    .connect({ deviceId: 'desk' });
  await server.caller('Carmen');

  expect(tablet.received('dismissed')).toEqual([{ reason: 'replaced' }]);
  expect([tablet.state.offer, desk.state.offer?.customerName]).toEqual([
    null,
    'Carmen',
  ]);
  await expect(
    tablet.connect({ deviceId: 'tablet', claim: 'resume' }),
  ).rejects.toMatchObject({ code: 'replaced' });
});

test('during a call another device has to insist, and then gets the same seat', async () => {
  const server = await startServer();
  const { agent, customer } = await server.liveCall();
  const other = server.client(agent.id, agent.token);
  await expect(other.connect({ deviceId: 'desk' })).rejects.toMatchObject({
    code: 'in_call_elsewhere',
  });

  await other.connect({ deviceId: 'desk', claim: 'force' });
  await server.advance(60 * SECOND);
  expect(other.state.seat?.id).toBe(agent.state.seat?.id);
  expect(customer.state.seat?.session.participants).toMatchObject([
    { connected: true },
    { connected: true },
  ]);
});

test('an old device that wakes while the new one is reconnecting does not take its call', async () => {
  const server = await startServer();
  const { agent } = await server.liveCall();
  const desk = server.client(agent.id, agent.token);
  await desk.connect({ deviceId: 'desk', claim: 'force' });
  await server.disconnect(desk);

  await expect(
    agent.connect({ deviceId: 'tablet', claim: 'resume' }),
  ).rejects.toMatchObject({ code: 'replaced' });
  await desk.connect({ deviceId: 'desk', claim: 'resume' });
  expect(desk.state.seat).not.toBeNull();
});
