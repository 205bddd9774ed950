import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { freePort } from '../testing/ports';
import { TestServer } from '../testing/server';
import { reportOf, scrolledTo, seatId, stateOf } from './testing/calls';

test('leader and follower may be on different nodes', async () => {
  const { url: databaseUrl, drop } = await scratchDatabase();
  const first = await TestServer.start({
    databaseUrl,
    redisUrl: process.env.TEST_REDIS_URL,
  });
  const second = new TestServer(
    first.config,
    first.clock,
    await freePort(),
    async () => {},
  );
  await second.listen();
  onTestFinished(async () => {
    await second.stop();
    await first.stop();
    await drop();
  });
  const { agent, customer: onFirst } = await first.liveCall();
  await first.disconnect(onFirst);
  const customer = await second.client(onFirst.id, onFirst.token).connect();

  await agent.ask('cobrowse.open', { url: 'shop.example' });
  const { turn } = stateOf(agent);
  await agent.ask('cobrowse.move', [turn, scrolledTo(300)]);
  await expect
    .poll(() => customer.received('cobrowse.move'))
    .toEqual([[turn, scrolledTo(300)]]);

  await customer.ask('cobrowse.lead', { leaderId: seatId(customer) });
  await expect
    .poll(() => stateOf(agent))
    .toMatchObject({ leaderId: seatId(customer), scrollY: 300 });
  expect(await agent.ask('cobrowse.move', [turn, scrolledTo(1)])).toMatchObject(
    { code: 'cobrowse_not_leader' },
  );
  await customer.ask('cobrowse.state', reportOf(customer, 900));
  await expect.poll(() => stateOf(agent).scrollY).toBe(900);

  await customer.ask('cobrowse.stop');
  await expect.poll(() => agent.received('cobrowse.stopped')).toHaveLength(1);
});
