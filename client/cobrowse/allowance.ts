/** Returns a test that passes at most `most` times in any one period. */
export function allowance(most: number, periodMs: number): () => boolean {
  let used = 0;
  return () => {
    if (used === 0) {
      setTimeout(() => {
        used = 0;
      }, periodMs);
    }
    used += 1;
    return used <= most;
  };
}
