import type { Parts } from './commit';
import { meetDueDeadlines } from './deadlines';
import type { Desk } from './desk';
import { beat, joinNodes, leaveNodes, NODE_SILENCE_MS } from './nodes';

const TICK_MS = 200;
const BEAT_MS = 1000;

/** Keeps this node among the running ones, and meets deadlines. Resolves to the function that stops it. */
export async function keepTime(
  parts: Parts,
  desk: Desk,
): Promise<() => Promise<void>> {
  const { clock, hub, log } = parts;
  let joined = false;
  let beatAt = 0;
  let stalled = clock.stalled();

  async function stayJoined(): Promise<void> {
    await desk.downtime.forgiveStall();
    // After a long stall, clients have given up on their sockets and on their countdowns.
    joined &&= clock.stalled() - stalled < NODE_SILENCE_MS;
    stalled = clock.stalled();
    if (joined && clock.now() - beatAt < BEAT_MS) {
      return;
    }
    if (!joined || !(await beat(parts, desk))) {
      await joinNodes(parts, desk);
    }
    joined = true;
    if (await desk.downtime.followSystemClock()) {
      hub.resyncAll();
    }
    beatAt = clock.now();
  }

  desk.on('outOfStep', () => {
    joined = false;
  });

  await stayJoined();
  const stopTicking = clock.repeat(TICK_MS, async () => {
    try {
      await stayJoined();
      await meetDueDeadlines(parts, desk);
    } catch (error) {
      if (joined) {
        log.error({ err: error }, 'the database is not answering');
      }
      joined = false;
    }
  });

  return async () => {
    desk.closing = true;
    await stopTicking();
    await desk.idle();
    await leaveNodes(parts, desk).catch((error: unknown) =>
      log.warn({ err: error }, 'sockets were not released'),
    );
  };
}
