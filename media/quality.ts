import type { Quality } from '../protocol/media';

const ORDER: Quality[] = ['unknown', 'good', 'fair', 'poor'];

export const isBad = (quality: Quality): boolean =>
  quality === 'fair' || quality === 'poor';

export const worst = (a: Quality, b: Quality): Quality =>
  ORDER.indexOf(a) > ORDER.indexOf(b) ? a : b;

const best = (a: Quality, b: Quality): Quality => (worst(a, b) === a ? b : a);

export type Path = { id: string; quality: Quality; echoMs: number | null };
export type Verdict = { own: Quality; others: Record<string, Quality> };

const clearlySlower = (a: number | null, b: number | null): boolean =>
  a !== null && b !== null && a > 1.5 * b + 20;

/**
 * Says whose link is at fault. Statistics describe a path, which has two ends: among three or
 * more, a link is as good as its best path; between two, the slower echo from the server
 * decides, and until it does both ends share the blame.
 */
export function attribute(paths: Path[], ownEchoMs: number | null): Verdict {
  const known = paths.filter(({ quality }) => quality !== 'unknown');
  const [first] = known;
  if (!first) {
    return { own: 'unknown', others: {} };
  }
  if (known.length === 1) {
    return {
      own: clearlySlower(first.echoMs, ownEchoMs) ? 'good' : first.quality,
      others: {
        [first.id]: clearlySlower(ownEchoMs, first.echoMs)
          ? 'good'
          : first.quality,
      },
    };
  }
  const own = known.map(({ quality }) => quality).reduce(best);
  return {
    own,
    others: Object.fromEntries(
      known.map(({ id, quality }) => [id, isBad(own) ? 'good' : quality]),
    ),
  };
}
