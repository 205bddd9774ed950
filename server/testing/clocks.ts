import { type Clock, systemClock } from '../base/clock';

export type TestClock = Clock & { advance(ms: number): Promise<void> };

/** Stands still until advanced; each advance runs the server's periodic work once. */
export function manualClock(start = Date.UTC(2030, 0, 7, 9)) {
  let now = start;
  let drift = 0;
  let stalled = 0;
  const tasks = new Set<() => Promise<void>>();
  return {
    now: () => now,
    drift: () => drift,
    stalled: () => stalled,
    step(ms: number) {
      now += ms;
      drift -= ms;
    },
    repeat(_everyMs: number, task: () => Promise<void>) {
      tasks.add(task);
      return async () => {
        tasks.delete(task);
      };
    },
    async advance(ms: number) {
      now += ms;
      for (const task of tasks) {
        await task();
      }
    },
    /** Time passes while the server does nothing at all. */
    freeze(ms: number) {
      now += ms;
      stalled += ms;
    },
    /** Someone sets the system's clock. */
    setSystemClock(byMs: number) {
      drift += byMs;
    },
  };
}

const realTime = systemClock();

/** Real time that can also skip ahead, for tests in which browsers keep their own. */
export function skippingClock(): TestClock {
  let skipped = 0;
  return {
    ...manualClock(),
    now: () => Date.now() + skipped,
    repeat: realTime.repeat,
    step(ms) {
      skipped += ms;
    },
    async advance(ms) {
      skipped += ms;
    },
  };
}
