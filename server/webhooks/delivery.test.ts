import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { updateRow } from '../base/db/rows';
import { loopbackIntranet } from '../cobrowse/testing/site';
import { scratchFolder } from '../testing/setup';
import { deliverWebhooks } from './deliver';
import { silence, startReceiver, status } from './testing/receiver';
import {
  askForCallBack,
  stored,
  subscribe,
  subscribed,
  tick,
} from './testing/subscribed';

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

test('a failed event is tried again ever later, under the same id and a fresh signature', async () => {
  const { server, receiver } = await subscribed();
  receiver.answer = status(503);
  await askForCallBack(server);
  const waits = [5000, ...[1, 5, 30, 60, 60].map(n => n * MINUTE)];
  for (const [index, wait] of waits.entries()) {
    await tick(server, [
      {
        failures: index + 1,
        dueAt: server.clock.now() + wait,
        cause: 'It answered with status 503.',
      },
    ]);
    await server.advance(wait - 1);
    server.clock.step(1);
  }
  receiver.answer = status(204);
  await tick(server);
  expect(receiver.ids()).toEqual(Array(7).fill(receiver.ids()[0]));
  expect(new Set(receiver.deliveries.map(({ body }) => body)).size).toBe(1);
});

test('an event that was under way at a shutdown is sent after it, however long that took', async () => {
  const { server, receiver } = await subscribed({ dataDir: scratchFolder() });
  receiver.answer = silence;
  await askForCallBack(server);
  await server.advance(0);
  await expect.poll(receiver.ids).toHaveLength(1);
  await server.restart(() => server.clock.advance(2 * WEEK));
  receiver.answer = status(200);
  await tick(server);
  expect(receiver.ids()).toEqual([receiver.ids()[0], receiver.ids()[0]]);
});

test('several nodes send each event once', async () => {
  const { server, receiver } = await subscribed();
  // The manual clock runs its tasks in turn, and these must race.
  const ticks: (() => Promise<void>)[] = [];
  const clock = {
    ...server.clock,
    repeat(_ms, task) {
      ticks.push(task);
      return async () => {};
    },
  };
  const stops = [1, 2, 3].map(() =>
    deliverWebhooks({ ...server.app.context, clock }),
  );
  for (let count = 0; count < 50; count += 1) {
    await askForCallBack(server);
  }
  await Promise.all(ticks.map(task => task()));
  await tick(server);
  await Promise.all(stops.map(stop => stop()));
  expect(receiver.ids()).toHaveLength(50);
  expect(new Set(receiver.ids()).size).toBe(50);
});

test('a receiver that never answers holds up neither calls nor another organisation', async () => {
  const { server, receiver } = await subscribed();
  const bank = await server.addOrg('bank');
  const banks = await subscribe(server, bank);
  receiver.answer = silence;
  await askForCallBack(server);
  await server.advance(0);
  await expect.poll(receiver.ids).toHaveLength(1);

  await server.liveCall();
  await askForCallBack(server, {}, bank);
  await tick(server, [], { org: bank });
  expect(banks.events()).toMatchObject([{ organisation: 'bank' }]);
  expect(receiver.ids()).toHaveLength(1);
  expect(await stored(server)).toMatchObject([{ failures: 0 }]);
});

test('silence is a failure once the time is up', async () => {
  const { server, receiver } = await subscribed();
  receiver.answer = silence;
  await askForCallBack(server);
  const timeUp = new AbortController();
  const timer = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeUp.signal);
  onTestFinished(() => timer.mockRestore());
  await server.advance(0);
  await expect.poll(receiver.ids).toHaveLength(1);
  expect(timer).toHaveBeenCalledWith(15_000);
  timeUp.abort(new DOMException('', 'TimeoutError'));
  await tick(server, [{ cause: 'There was no answer in time.' }]);
});

test("a dead receiver's events are given up after a week", async () => {
  const { server, receiver } = await subscribed({ logLevel: 'silent' });
  receiver.answer = status(500);
  await askForCallBack(server);
  await tick(server, [{ failures: 1 }]);
  await tick(server, [{ failures: 2 }], { ms: WEEK });
  await server.advance(1);
  await askForCallBack(server);
  await tick(server, [{ at: server.clock.now(), failures: 1 }]);
});

test('after a week in which the server was down, one failure loses no event', async () => {
  const { server, receiver } = await subscribed({
    dataDir: scratchFolder(),
    logLevel: 'silent',
  });
  receiver.answer = status(503);
  await askForCallBack(server);
  await tick(server, [{ failures: 1 }]);
  await server.restart(() => server.clock.advance(WEEK + MINUTE));

  await tick(server, [{ failures: 2 }]);
  receiver.answer = status(204);
  await tick(server, [], { ms: MINUTE });
  expect(receiver.deliveries).toHaveLength(3);
});

test('a redirect is a failure, and an endless answer is cut off', async () => {
  const { server, receiver } = await subscribed();
  const elsewhere = await startReceiver();
  receiver.answer = status(307, { location: elsewhere.url });
  await askForCallBack(server);
  await tick(server, [{ cause: 'It answered with status 307.' }]);

  let closed;
  receiver.answer = response => {
    closed = once(response, 'close');
    response.write('and so on');
  };
  await tick(server, [], { ms: 5000 });
  await closed;
  expect(elsewhere.site.connections()).toBe(0);
});

test.each([
  ['https', '127.0.0.1'],
  ['https', 'localhost'],
  ['http', '127.0.0.1'],
])(
  'a private address is not reached by %s at %s, though co-browse may reach it',
  async (scheme, host) => {
    const { server, receiver } = await subscribed({
      cobrowse: loopbackIntranet(),
      webhookIntranet: [],
    });
    await updateRow(server.db, 'organisations', server.org.id, {
      eventWebhookUrl: `${scheme}://${host}:${new URL(receiver.url).port}`,
    });
    await askForCallBack(server);
    await tick(server, [{ cause: expect.stringMatching(/WEBHOOK_INTRANET/) }]);
    expect(receiver.site.connections()).toBe(0);
  },
);

test('a listed receiver on this host needs no certificate, and an https one needs a good one', async () => {
  const { server, receiver } = await subscribed({ cobrowse: { ca: null } });
  await askForCallBack(server);
  await tick(server, [{ cause: expect.stringMatching(/certificate/) }]);
  expect(receiver.ids()).toEqual([]);

  const plain = createServer((_request, response) => response.end());
  await once(plain.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    plain.close();
  });
  await updateRow(server.db, 'organisations', server.org.id, {
    eventWebhookUrl: `http://127.0.0.1:${plain.address().port}`,
  });
  await tick(server, [], { ms: 5000 });
});
