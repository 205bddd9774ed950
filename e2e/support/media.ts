import type { Frame, Page } from 'playwright-core';
import { expect } from 'vitest';
import { type Flow, readFlows, stageOf } from './mediaProbe';

export * from './mediaProbe';

/**
 * Passes once this page has decoded more frames and played more sound from each of `peers`
 * people than it had when called. Give it an agent's page, a customer's, or the stage's frame.
 */
export async function expectMediaToFlow(
  target: Page | Frame,
  { peers = 1, video = true, audio = true } = {},
) {
  const first = new Map<number, Flow>();
  const advanced = (flow: Flow) => {
    const before = first.get(flow.connection) ?? flow;
    first.set(flow.connection, before);
    return (
      (!video || flow.camera.frames > before.camera.frames + 2) &&
      (!audio || flow.audioEnergy > before.audioEnergy + 0.001)
    );
  };
  await expect
    .poll(async () => (await readFlows(target)).filter(advanced).length, {
      message: 'people whose picture and sound advance',
    })
    .toBe(peers);
}

/** Passes once every track that the page ever captured has stopped, and every connection is closed. */
export async function expectMediaToEnd(target: Page | Frame) {
  await expect
    .poll(async () =>
      (
        await stageOf(target)
      ).evaluate(() => ({
        tracks: probe.tracks.filter(track => track.readyState === 'live')
          .length,
        connections: probe.open().length,
      })),
    )
    .toEqual({ tracks: 0, connections: 0 });
}

/** Someone's tile on this page's stage; `You` is the self-view. */
export async function tileOf(target: Page | Frame, name: string) {
  return (await stageOf(target)).getByRole('group', { name, exact: true });
}
