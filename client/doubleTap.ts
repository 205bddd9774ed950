const WITHIN_MS = 500;
const WITHIN_POINTS = 32;

/** `on` tells apart what was hit, and is compared item by item. */
export type Tap = { time: number; x: number; y: number; on: unknown[] };

/**
 * Makes a test of each tap in turn: is it the second half of a double tap, which has landed
 * on something that the first half put there? Nobody means that one.
 */
export function strayTaps(): (tap: Tap) => boolean {
  let first: Tap | undefined;
  return tap => {
    const stray =
      first !== undefined &&
      tap.time - first.time < WITHIN_MS &&
      Math.hypot(tap.x - first.x, tap.y - first.y) < WITHIN_POINTS &&
      first.on.some((part, index) => part !== tap.on[index]);
    first = stray ? first : tap;
    return stray;
  };
}
