import { expect, test } from 'vitest';
import { scratchFolder, startServer } from '../testing/setup';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

async function startDurableServer() {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir });
  /** Down for an hour, which no deadline here would survive if it counted. */
  const restart = () => server.restart(() => server.clock.advance(HOUR));
  return { server, restart };
}

test('a call goes on through a restart, with the same seats', async () => {
  const { server, restart } = await startDurableServer();
  const { agent, customer, session } = await server.liveCall();
  const seatIds = [agent, customer].map(({ state }) => state.seat!.id);
  await restart();
  await server.advance(29 * SECOND);
  await agent.connect();
  await customer.connect();
  await server.advance(HOUR);

  expect([agent, customer].map(({ state }) => state.seat?.id)).toEqual(seatIds);
  await agent.ask('signal', { room: session.id, to: customer.id, data: {} });
  await server.settle();
  expect(customer.received('signal')).toHaveLength(1);
});

test('an offer, a queue place and a wrap-up each keep the time they had left', async () => {
  const { server, restart } = await startDurableServer();
  const { agent: wrapping, session } = await server.liveCall();
  await server.act(wrapping, 'POST', `/sessions/${session.id}/leave`);
  const rung = await server.availableAgent('Ben');
  const callers = [await server.caller('First'), await server.caller('Second')];
  await server.advance(5 * SECOND);
  const offerId = rung.state.offer!.id;

  await restart();
  for (const client of [wrapping, rung, ...callers]) {
    await client.connect();
  }
  await server.advance(0);
  const now = server.clock.now();
  expect(rung.state).toMatchObject({
    offer: { id: offerId, expiresAt: now + 15 * SECOND },
    me: { missedInRow: 0 },
  });
  expect(wrapping.state.me?.wrapUp?.endsAt).toBe(now + 115 * SECOND);
  expect(callers[1].received('queue.place').at(-1).position).toBe(2);
  expect(await server.accept(rung)).toMatchObject({ partyName: 'First' });
});

test('those who never come back are released, and charged no miss', async () => {
  const { server, restart } = await startDurableServer();
  const { agent: inCall } = await server.liveCall();
  const rung = await server.availableAgent('Ben');
  await server.caller('Waiting');
  await restart();
  await server.advance(60 * SECOND);

  for (const agent of [inCall, rung]) {
    expect(await agent.must('GET', '/me')).toMatchObject({
      status: 'offline',
      missedInRow: 0,
    });
  }
  expect((await inCall.must('GET', '/calls')).items).toMatchObject([
    { dropped: true },
  ]);
});

test('when the server asks everyone to resync, whatever was ringing rings on', async () => {
  const server = await startServer();
  const rung = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  const dialling = await server.availableAgent('Ben');
  const dialled = await server.availableAgent('Cleo');
  await server.act(dialling, 'POST', '/calls/outbound', {
    agentId: dialled.id,
  });
  const offerIds = () => [rung, dialled].map(({ state }) => state.offer?.id);
  const before = offerIds();

  const everyone = [customer, rung, dialling, dialled];
  server.app.context.hub.resyncAll();
  await expect
    .poll(() => everyone.some(({ socket }) => socket!.connected))
    .toBe(false);
  for (const client of everyone) {
    await client.connect();
  }

  expect(offerIds()).toEqual(before);
  expect(await server.accept(dialled)).toMatchObject({ state: 'live' });
});
