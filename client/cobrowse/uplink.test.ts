import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Uplink } from './uplink';

const chunk = (kind: 'snapshot' | 'change', length: number) =>
  ({
    stream: 'one',
    kind,
    seq: 1,
    part: 0,
    parts: 1,
    data: 'A'.repeat(length),
  } as const);

/** An uplink whose server takes this long to acknowledge. */
function uplinkWith(delayMs: number) {
  const sent: any[] = [];
  const needs: string[] = [];
  const ask = (_name: string, parcel: unknown) => {
    sent.push(parcel);
    return new Promise(resolve => setTimeout(resolve, delayMs));
  };
  return {
    sent,
    needs,
    uplink: new Uplink({ ask } as any, need => needs.push(need)),
  };
}

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('the largest snapshot goes whole, under the rate at which the server cuts a socket', async () => {
  const { uplink, sent, needs } = uplinkWith(1);
  for (let part = 0; part < 128; part += 1) {
    uplink.send(chunk('snapshot', 64_000));
  }
  uplink.needSnapshot();
  uplink.needSnapshot();
  await vi.advanceTimersByTimeAsync(999);
  expect([sent.length, needs]).toEqual([13, []]);
  await vi.runAllTimersAsync();
  expect([sent.length, needs]).toEqual([128, ['snapshot']]);
});

test('changes that outrun the network are dropped for a new stream, and assets are not', async () => {
  const { uplink, sent, needs } = uplinkWith(500);
  const assets = { type: 'assets' as const, assets: [], traits: [] };
  for (let count = 0; count < 100; count += 1) {
    uplink.send(count === 20 ? assets : chunk('change', 60_000));
  }
  await vi.runAllTimersAsync();
  expect([sent.length, sent.at(-1), needs]).toEqual([5, assets, ['start']]);
});
