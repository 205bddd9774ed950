import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { browsingCall, stateOf } from '../testing/calls';
import { AS_PAGE, HTML, relaying } from '../testing/gateway';
import { gatewayLimits } from './relay';

test('size is bounded: declared, streamed, and once unpacked', async () => {
  const tooMuch = Buffer.alloc(gatewayLimits.bytes + 1);
  const packed = gzipSync(tooMuch, { level: 1 });
  const { get } = await relaying(({ url }, answer) => {
    if (url === '/packed') {
      answer
        .writeHead(200, { ...HTML, 'content-encoding': 'gzip' })
        .end(packed);
    } else {
      answer
        .writeHead(
          200,
          url === '/declared' ? { 'content-length': tooMuch.length } : {},
        )
        .end(tooMuch);
    }
  });
  expect((await get('/declared')).failure).toBe('too_large');
  await expect(get('/streamed')).rejects.toMatchObject({ code: 'ECONNRESET' });
  await expect(get('/packed', AS_PAGE)).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test('time is bounded, before the first byte and after it', async () => {
  const { get, begin, site } = await relaying(
    ({ url }, answer) => url === '/drip' && answer.write('…'),
  );
  let deadline = new AbortController();
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => deadline.signal);
  onTestFinished(() => timeout.mockRestore());

  const silent = get('/silent');
  await expect.poll(() => site.requests.length).toBe(1);
  deadline.abort();
  expect(await silent).toMatchObject({ status: 504, failure: 'timeout' });
  expect(timeout).toHaveBeenCalledWith(gatewayLimits.milliseconds);

  deadline = new AbortController();
  const dripping = await begin('/drip');
  deadline.abort();
  await expect(buffer(dripping)).rejects.toMatchObject({ code: 'ECONNRESET' });
  await expect
    .poll(() => site.requests.every(({ socket }) => socket.destroyed))
    .toBe(true);
});

test('the rate is bounded for each session', async () => {
  const { get, server, site } = await relaying();
  const other = await browsingCall(server, site.origin, { skill: 'Claims' });
  const spend = async () => {
    for (
      let asked = 0;
      asked < gatewayLimits.requestsPerMinute / 10;
      asked += 1
    ) {
      expect((await get('/', {}, 'HEAD')).status).toBe(405);
    }
  };
  await Promise.all(Array.from({ length: 10 }, spend));
  expect(await get('/')).toMatchObject({
    status: 429,
    failure: 'rate_limited',
  });
  expect(
    (
      await get('/', {
        host: new URL(stateOf(other.agent).hosting.frameOrigin).host,
      })
    ).status,
  ).toBe(200);
});
