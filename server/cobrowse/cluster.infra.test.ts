import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { freePort } from '../testing/ports';
import { TestServer } from '../testing/server';
import {
  reportOf,
  scrolledTo,
  seatId,
  snapshotOf,
  stateOf,
} from './testing/calls';

test('host and viewer may be on different nodes', async () => {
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

  await customer.ask('cobrowse.behind');
  await expect
    .poll(() => agent.received('cobrowse.demand'))
    .toEqual([{ type: 'snapshot' }]);
  await agent.ask('cobrowse.chunk', snapshotOf('one'));
  await expect
    .poll(() => customer.received('cobrowse.chunk'))
    .toEqual([snapshotOf('one')]);

  // The viewer's node serves an asset that only the host's browser has.
  const id = '0123456789abcdef';
  const address =
    second.url + new URL(stateOf(customer).assetBase).pathname + id;
  await agent.ask('cobrowse.assets', {
    type: 'assets',
    assets: [{ id, url: null }],
    traits: [],
  });
  const asset = fetch(address);
  await expect
    .poll(() => agent.received('cobrowse.demand').at(-1))
    .toEqual({ type: 'fetch', id });
  await agent.ask('cobrowse.assets', {
    type: 'asset',
    id,
    mime: 'image/png',
    gzip: false,
    part: 0,
    parts: 1,
    data: btoa('portrait'),
  });
  expect(await (await asset).text()).toBe('portrait');

  await customer.ask('cobrowse.stop');
  expect((await fetch(address)).status).toBe(404);
  await expect.poll(() => agent.received('cobrowse.stopped')).toHaveLength(1);
});
