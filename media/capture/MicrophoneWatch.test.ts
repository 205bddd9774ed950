import { expect, test, vi } from 'vitest';
import { LOUDNESS_EVERY_MS } from './loudness';
import { MicrophoneWatch } from './MicrophoneWatch';

const listeners = vi.hoisted(() => new Set<(peak: number) => void>());
vi.mock('./loudness', async original => ({
  ...(await original()),
  watchLoudness(_track: unknown, onPeak: (peak: number) => void) {
    listeners.add(onPeak);
    return () => listeners.delete(onPeak);
  },
}));

const newTrack = () => ({} as MediaStreamTrack);

function hear(peak: number, ms: number) {
  for (let at = 0; at < ms; at += LOUDNESS_EVERY_MS) {
    listeners.forEach(listener => listener(peak));
  }
}

test('talk while muted is noticed, a cough is not, and the hint goes by itself or on Unmute', () => {
  const watch = new MicrophoneWatch(() => {});
  const track = newTrack();
  watch.follow(track, true);
  hear(0.6, 400);
  hear(0, 10_000);
  expect(watch.hint).toBeNull();
  hear(0.3, 1200);
  expect(watch.hint).toBe('talkingMuted');
  hear(0.01, 5000);
  expect(watch.hint).toBeNull();
  hear(0.3, 1200);
  watch.follow(track, false);
  expect(watch.hint).toBeNull();
  watch.follow(null, false);
  expect(listeners.size).toBe(0);
});

test('a microphone is silent until its first sound, and each new one must prove itself', () => {
  const watch = new MicrophoneWatch(() => {});
  watch.follow(newTrack(), false);
  hear(0, 7000);
  expect(watch.hint).toBeNull();
  hear(0, 2000);
  expect(watch.hint).toBe('silent');
  hear(0.001, 80);
  hear(0, 60_000);
  expect([watch.hint, listeners.size]).toEqual([null, 0]);
  watch.follow(newTrack(), false);
  hear(0, 9000);
  expect(watch.hint).toBe('silent');
  watch.follow(null, false);
});
