import { type Clock, systemClock } from '../base/clock';

export type TestClock = Clock & { advance(ms: number): Promise<void> };

/** Stands still until advanced; each advance runs the server's periodic work once. */
export function manualClock(start = Date.UTC(2030, 0, 7, 9)): TestClock {
  let now = start;
  const tasks = new Set<() => Promise<void>>();
  return {
    now: () => now,
    repeat(_everyMs, task) {
      tasks.add(task);
      return async () => {
        tasks.delete(task);
      };
    },
    async advance(ms) {
      now += ms;
      for (const task of tasks) {
        await task();
      }
    },
  };
}

/** Real time that can also skip ahead, for tests in which browsers keep their own. */
export function skippingClock(): TestClock {
  let skipped = 0;
  return {
    now: () => Date.now() + skipped,
    repeat: systemClock.repeat,
    async advance(ms) {
      skipped += ms;
    },
  };
}
