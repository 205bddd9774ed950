import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { manualClock } from '../testing/clocks';
import { scratchFolder, startServer } from '../testing/setup';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

async function serverWithClock(options = {}) {
  const clock = manualClock();
  const server = await startServer({ clock, logLevel: 'silent', ...options });
  return { clock, server };
}

/** The server closes every socket when its time has moved, and real clients come straight back. */
async function reconnect(server, ...clients) {
  for (const client of clients) {
    await expect.poll(() => client.socket.connected).toBe(false);
    await client.connect();
  }
  await server.settle();
}

test('an offer has its whole time after the server was frozen, and the agent no miss', async () => {
  const { clock, server } = await serverWithClock();
  const ada = await server.availableAgent('Ada');
  const carmen = await server.caller('Carmen');
  const { id } = ada.state.offer!;
  await server.advance(5 * SECOND);

  clock.freeze(23 * SECOND);
  await server.advance(0);
  await reconnect(server, ada, carmen);
  await server.advance(14 * SECOND);

  expect(ada.state.offer).toMatchObject({
    id,
    expiresAt: clock.now() + SECOND,
  });
  expect(ada.state.me!.missedInRow).toBe(0);
});

test('an Accept that waited out a freeze is taken before any tick', async () => {
  const { clock, server } = await serverWithClock();
  const ada = await server.availableAgent('Ada');
  await server.caller('Carmen');
  clock.freeze(23 * SECOND);
  expect(await server.accept(ada)).toMatchObject({ state: 'live' });
});

test('a short stall moves the deadlines and closes no socket', async () => {
  const { clock, server } = await serverWithClock();
  const ada = await server.availableAgent('Ada');
  await server.caller('Carmen');
  await server.advance(19 * SECOND);
  clock.freeze(2 * SECOND);
  await server.advance(0);
  expect(ada.received('offer.withdrawn')).toEqual([]);
  expect(ada.socket!.connected).toBe(true);
  await server.advance(SECOND);
  expect(ada.received('offer.withdrawn')).toMatchObject([
    { reason: 'expired' },
  ]);
});

test.each([HOUR, -HOUR])(
  'a system clock that is set by %i ms is followed, and changes no wait or duration',
  async step => {
    const { clock, server } = await serverWithClock();
    const { agent, customer, session } = await server.liveCall();
    const waiting = await server.caller('Dev');
    const message = { sessionId: session.id, id: randomUUID(), text: 'Hello' };
    await customer.ask('chat', message);
    await server.advance(4 * SECOND);
    const before = clock.now();

    clock.setSystemClock(step);
    await server.advance(SECOND);
    await reconnect(server, agent, customer, waiting);
    await server.advance(SECOND);
    await server.act(agent, 'POST', `/sessions/${session.id}/leave`);

    expect(clock.now()).toBe(before + step + 2 * SECOND);
    expect(agent.state.me!.wrapUp!.durationSec).toBe(6);
    expect(
      (await agent.must('GET', `/sessions/${session.id}/story`)).chat,
    ).toMatchObject([{ text: 'Hello', sentAt: clock.now() - 6 * SECOND }]);
    expect((await agent.must('GET', '/calls')).items).toMatchObject([
      { startedAt: clock.now() - 6 * SECOND },
    ]);
    expect(await agent.must('GET', `/requests/${waiting.id}`)).toMatchObject({
      state: 'waiting',
      queuedAt: clock.now() - 6 * SECOND,
    });
  },
);

test('a set clock does not lengthen the hold of a customer who has already left', async () => {
  const { clock, server } = await serverWithClock();
  const { agent, customer, session } = await server.liveCall();
  const path = `/sessions/${session.id}`;
  const ben = await server.availableAgent('Ben');
  await server.act(agent, 'POST', `${path}/invite`, { agentId: ben.id });
  await server.accept(ben);
  await server.act(agent, 'POST', `${path}/hold`);
  await server.advance(4 * SECOND);
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  clock.setSystemClock(-HOUR);
  await server.advance(SECOND);
  await reconnect(server, agent, ben);
  await server.act(agent, 'DELETE', `${path}/hold`);

  expect(
    await server.db
      .selectFrom('callEvents')
      .select('lastedMs')
      .where('kind', '=', 'resumed')
      .execute(),
  ).toEqual([{ lastedMs: 4 * SECOND }]);
});

test('a clock that was set back while the server was down makes no duration negative', async () => {
  const { clock, server } = await serverWithClock({ dataDir: scratchFolder() });
  const { agent, customer, session } = await server.liveCall();
  await server.advance(6 * SECOND);
  const before = clock.now();
  await server.restart(async () => {
    clock.setSystemClock(-HOUR);
    clock.step(-HOUR);
  });
  await reconnect(server, agent, customer);
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);

  expect(agent.state.me!.wrapUp!.durationSec).toBe(6);

  // On PostgreSQL the former process counts as another node until it is buried.
  await server.advance(10 * SECOND);
  expect(clock.now()).toBe(before - HOUR + 10 * SECOND);
});

test('a deadline that keeps failing holds up no other, and is met once it can be', async () => {
  const { server } = await serverWithClock();
  const { agent, session } = await server.liveCall();
  const caller = await server.caller('Dev', { skill: 'Loans' });
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  await server.disconnect(caller);
  const stateOfCaller = async () =>
    (await agent.must('GET', `/requests/${caller.id}`)).state;

  await sql`alter table "statusSpans" rename to hidden`.execute(server.db);
  await server.advance(180 * SECOND);
  expect(agent.state.me!.status).toBe('wrapup');
  expect(await stateOfCaller()).toBe('abandoned');

  await sql`alter table hidden rename to "statusSpans"`.execute(server.db);
  await server.advance(5 * SECOND);
  expect(agent.state.me!.status).toBe('available');
});
