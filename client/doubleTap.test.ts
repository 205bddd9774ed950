import { expect, test } from 'vitest';
import { strayTaps } from './doubleTap';

test.each([
  ['on what took the first one’s place', { on: ['mute'] }, true],
  ['on the same thing', {}, false],
  ['a little later', { on: ['mute'], time: 600 }, false],
  ['somewhere else', { on: ['mute'], x: 60 }, false],
])('a second tap %s', (_name, second, stray) => {
  const isStray = strayTaps();
  const first = { time: 0, x: 0, y: 0, on: ['accept'] };
  expect(isStray(first)).toBe(false);
  expect(isStray({ ...first, time: 200, x: 5, ...second })).toBe(stray);
});

test('someone who keeps tapping gets through', () => {
  const isStray = strayTaps();
  const taps = [0, 200, 400, 600, 800].map(time =>
    isStray({ time, x: 0, y: 0, on: [time === 0] }),
  );
  expect(taps).toEqual([false, true, true, false, false]);
});
