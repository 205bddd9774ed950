import { expect, test } from 'vitest';
import { findInSlices } from './slices';

test('a walk lets other work in, and stops once its caller has left', async () => {
  const caller = new AbortController();
  let slices = 0;
  setImmediate(() => caller.abort());

  const walk = findInSlices(
    1,
    {
      start: 0,
      edgeAfter: async (start, offset) =>
        slices < 100 ? start + offset : undefined,
      rowsBetween: async () => {
        slices += 1;
        return [];
      },
    },
    caller.signal,
  );

  await expect(walk).rejects.toMatchObject({ code: 'unreachable' });
  expect(slices).toBe(2);
});
