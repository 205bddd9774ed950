import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from './clock';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('setting the system clock shows as drift, and moves nothing until it is followed', () => {
  const clock = systemClock();
  const start = clock.now();
  vi.setSystemTime(start - 60_000);
  vi.advanceTimersByTime(5000);
  expect([clock.now() - start, clock.drift(), clock.stalled()]).toEqual([
    5000, -60_000, 0,
  ]);

  clock.step(clock.drift());
  expect(clock.now()).toBe(Date.now());
});

test('time in which no timer ran counts as a stall, before the next one does run', () => {
  const clock = systemClock();
  const later = vi
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + 23_000);
  expect([clock.stalled(), clock.stalled()]).toEqual([23_000, 23_000]);
  later.mockRestore();
});
