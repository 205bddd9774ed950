import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { stageOf } from './mediaProbe';

/** What has arrived on each connected link: media packets, and the statuses that come twice a second. */
async function arrivals(page: Page) {
  return (await stageOf(page)).evaluate(() =>
    Promise.all(
      probe
        .open()
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(async connection => {
          const stats = [...(await connection.getStats()).values()];
          const sum = (type: string, field: string): number =>
            stats.reduce(
              (total, each) => total + (each.type === type ? each[field] : 0),
              0,
            );
          return {
            packets: sum('inbound-rtp', 'packetsReceived'),
            statuses: sum('data-channel', 'messagesReceived'),
          };
        }),
    ),
  );
}

/** Passes if no media packet reaches this page while each of its `links` goes on proving itself alive. */
export async function expectNoPackets(page: Page, links = 1) {
  async function afterStatuses(count: number) {
    await expect.poll(() => arrivals(page)).toHaveLength(links);
    const before = await arrivals(page);
    await expect
      .poll(async () =>
        (
          await arrivals(page)
        ).every(
          ({ statuses }, index) => statuses >= before[index].statuses + count,
        ),
      )
      .toBe(true);
    return (await arrivals(page)).map(({ packets }) => packets);
  }
  // The first lets whatever was on its way arrive.
  const packets = await afterStatuses(2);
  expect(await afterStatuses(3)).toEqual(packets);
  return packets;
}

/** Makes a page take everyone to be in the main room, so that it sends, asks for and plays all it can. */
export function ignoreHolds(page: Page) {
  return page.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(
      MessageEvent.prototype,
      'data',
    )!;
    Object.defineProperty(MessageEvent.prototype, 'data', {
      get() {
        const data = get!.call(this);
        return typeof data === 'string'
          ? data.replaceAll('"place":"aside"', '"place":"main"')
          : data;
      },
    });
  });
}

/** All that the server sends this page over its sockets, as it arrives. */
export function tapSockets(page: Page) {
  const frames: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  return () => frames.join('\n');
}

/** Has the page hear nothing of its one link, until it has restarted ICE. */
export async function restartIce(page: Page) {
  await (
    await stageOf(page)
  ).evaluate(async () => {
    const [connection] = probe.open();
    const ufrag = () =>
      connection.localDescription!.sdp.match(/ice-ufrag:\S+/)![0];
    const [before, stats] = [ufrag(), await connection.getStats()];
    const { get } = Object.getOwnPropertyDescriptor(
      MessageEvent.prototype,
      'data',
    )!;
    Object.defineProperty(MessageEvent.prototype, 'data', {
      get() {
        if (this.target instanceof RTCDataChannel && ufrag() === before) {
          throw new Error('unheard');
        }
        return get!.call(this);
      },
    });
    const getStats = connection.getStats.bind(connection);
    connection.getStats = async () => (ufrag() === before ? stats : getStats());
    while (ufrag() === before) {
      await new Promise(resolve => setTimeout(resolve, 100));
    }
  });
}
