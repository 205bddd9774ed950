import { type Scroll, WHOLE_PAGE } from '../../protocol/cobrowsePlace';
import {
  elementAt,
  hitTest,
  parentOf,
  pathOf,
  rounded,
  viewportBox,
} from './paths';

/** Where to look for an anchor, as fractions of the box's width and height, best first. */
const PROBES = [
  [0.5, 0.5],
  [0.25, 0.47],
  [0.5, 0.56],
  [0.2, 0.4],
  [0.75, 0.62],
  [0.3, 0.3],
  [0.3, 0.72],
] as const;

/** Below this, two layouts agree and the leader's own number is used. */
const SAME_PLACE_PX = 1.5;

export const pageScroller = (): Element =>
  document.scrollingElement ?? document.documentElement;

export function windowOnto(box: Element): DOMRect {
  return box === pageScroller() ? viewportBox() : box.getBoundingClientRect();
}

const middleOf = ({ top, height }: DOMRect): number => top + height / 2;

function scrollsByItself(element: Element): boolean {
  return (
    element !== document.body &&
    element.scrollHeight > element.clientHeight + 1 &&
    /auto|scroll/.test(getComputedStyle(element).overflowY)
  );
}

/** The box that moves this element up and down; null if it is pinned, like a sticky header. */
export function scrollerOf(element: Element, known?: Element): Element | null {
  let node: Element | null = element;
  for (; node && node !== document.documentElement; node = parentOf(node)) {
    if (node !== element && (node === known || scrollsByItself(node))) {
      return node;
    }
    if (/fixed|sticky/.test(getComputedStyle(node).position)) {
      return null;
    }
  }
  return pageScroller();
}

/** The smaller the anchor, the less it matters that its text wraps differently elsewhere. */
function findAnchor(box: Element): Element | null {
  const { left, top, width, height } = windowOnto(box);
  let best: { element: Element; height: number } | null = null;
  for (const [across, down] of PROBES) {
    const element = hitTest(left + width * across, top + height * down);
    const size = element?.getBoundingClientRect().height ?? 0;
    const isBetter = size > 0 && size < (best?.height ?? Infinity);
    if (element && isBetter && scrollerOf(element, box) === box) {
      best = { element, height: size };
      if (size < height / 2) {
        break;
      }
    }
  }
  return best?.element ?? null;
}

export function readScroll(box: Element): Scroll | null {
  const path = box === pageScroller() ? WHOLE_PAGE : pathOf(box);
  // A hidden box reads as scrolled to the top.
  if (path === null || box.clientHeight === 0) {
    return null;
  }
  const anchor = box.scrollTop > 0 ? findAnchor(box) : null;
  const rect = anchor?.getBoundingClientRect();
  return [
    path,
    rounded(box.scrollLeft, 2),
    rounded(box.scrollTop, 2),
    box.scrollHeight,
    (anchor && pathOf(anchor)) ?? '',
    rect ? rounded((middleOf(windowOnto(box)) - rect.top) / rect.height, 3) : 0,
  ];
}

function topFor(
  box: Element,
  [, , top, extent, anchor, depth]: Scroll,
): number {
  if (top <= 0 || box.scrollHeight === extent) {
    return top;
  }
  if (top + box.clientHeight >= extent - SAME_PLACE_PX) {
    return box.scrollHeight;
  }
  const rect = anchor && elementAt(anchor)?.getBoundingClientRect();
  if (!rect || rect.height === 0) {
    return top;
  }
  const anchored =
    box.scrollTop + rect.top + rect.height * depth - middleOf(windowOnto(box));
  return Math.abs(anchored - top) < SAME_PLACE_PX ? top : anchored;
}

/** Returns the box that it moved, if this page has it. */
export function applyScroll(scroll: Scroll): Element | null {
  const [path, left] = scroll;
  const box = path === WHOLE_PAGE ? pageScroller() : elementAt(path);
  // A site's `scroll-behavior: smooth` would otherwise leave followers trailing.
  box?.scrollTo({ left, top: topFor(box, scroll), behavior: 'instant' });
  return box;
}
