// Free of zod, because the recorder and the first script of the customer's page import it.

export const cobrowseLimits = {
  pathLength: 600,
  /** Scrolled boxes remembered for one page, the page itself included. */
  scrollers: 8,
  history: 50,
  sites: 50,
  width: { min: 240, max: 4096 },
  height: { min: 160, max: 4096 },
} as const;

/** The path that stands for the page itself among the scrolled boxes. */
export const WHOLE_PAGE = '';

/**
 * One scrolled box. `anchor` is an element near the middle of what shows, and `depth` says how
 * far down that element the middle lies. A tuple, because it is sent with every frame.
 */
export type Scroll = [
  box: string,
  left: number,
  top: number,
  extent: number,
  anchor: string,
  depth: number,
];

/** An element, or one character of its own text, and a point within it as fractions. */
export type Anchor = [
  path: string,
  character: number | null,
  across: number,
  down: number,
];

/** `x` and `y` are within the viewport. `taps` counts, so that each tap can be marked. */
export type Pointer = { x: number; y: number; anchor: Anchor; taps: number };

export type Place = { scrolls: Scroll[]; pointer: Pointer | null };
export type Move = Scroll | Pointer | null;

export const nowhere: Place = { scrolls: [], pointer: null };

export function applyMove({ scrolls, pointer }: Place, move: Move): Place {
  if (!Array.isArray(move)) {
    return { scrolls, pointer: move };
  }
  const all = [...scrolls.filter(([box]) => box !== move[0]), move];
  const boxes = all.filter(([box]) => box !== WHOLE_PAGE);
  return {
    pointer,
    scrolls: [
      ...all.filter(([box]) => box === WHOLE_PAGE),
      ...boxes.slice(1 - cobrowseLimits.scrollers),
    ],
  };
}

export function scrollYOf({ scrolls }: Place): number {
  return scrolls.find(([box]) => box === WHOLE_PAGE)?.[2] ?? 0;
}

/** What is left of a place once its page is loaded again, and its nodes have other ids. */
export function withoutAnchors({ scrolls }: Place): Place {
  return {
    pointer: null,
    scrolls: scrolls
      .filter(([box]) => box === WHOLE_PAGE)
      .map(([box, left, top, extent]) => [box, left, top, extent, '', 0]),
  };
}

/** The origin of a normalised web address; null for anything else. */
export function siteOf(url: string): string | null {
  return /^https?:\/\/[^/?#@\\]+(?=[/?#]|$)/.exec(url)?.[0] ?? null;
}
