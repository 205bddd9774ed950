export type Clock = {
  /** Epoch milliseconds. It runs evenly, whatever is done to the system's clock. */
  now(): number;
  /** How far the system's clock is ahead of this one, since someone set it. */
  drift(): number;
  /** Moves this clock. Whoever calls it moves the stored times as well. */
  step(byMs: number): void;
  /** All the time for which this process has stood still, as when it was suspended. */
  stalled(): number;
  /** Runs `task` until stopped, never overlapping itself. Stopping waits for a run in progress. */
  repeat(everyMs: number, task: () => Promise<void>): () => Promise<void>;
};

const PULSE_MS = 100;
/** A shorter wait for a turn is only a busy moment. */
const STALL_MS = 1000;

function repeat(
  everyMs: number,
  task: () => Promise<void>,
): () => Promise<void> {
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
}

export function systemClock(): Clock {
  let pulsedAt = performance.now();
  let origin = Date.now() - pulsedAt;
  let stalledMs = 0;

  const now = (): number => Math.floor(origin + performance.now());
  function stalled(): number {
    const gap = performance.now() - pulsedAt;
    pulsedAt += gap;
    stalledMs += gap > STALL_MS ? Math.round(gap) : 0;
    return stalledMs;
  }
  setInterval(stalled, PULSE_MS).unref();

  return {
    now,
    stalled,
    repeat,
    drift: () => Date.now() - now(),
    step(byMs) {
      origin += byMs;
    },
  };
}
