export type Clock = {
  now(): number;
  /** Runs `task` until stopped, never overlapping itself. Stopping waits for a run in progress. */
  repeat(everyMs: number, task: () => Promise<void>): () => Promise<void>;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  repeat(everyMs, task) {
    let running: Promise<void> | null = null;
    const timer = setInterval(() => {
      running ??= task().finally(() => {
        running = null;
      });
    }, everyMs);
    return async () => {
      clearInterval(timer);
      await running;
    };
  },
};
