import { type Scroll, WHOLE_PAGE } from '../../protocol/cobrowse/place';
import {
  chainOf,
  hitTest,
  type Nodes,
  rectOf,
  rounded,
  viewportBox,
} from './dom';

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

export const pageScroller = (): Element | undefined =>
  document.scrollingElement ?? document.documentElement ?? undefined;

function windowOnto(box: Element): DOMRect {
  return box === pageScroller() ? viewportBox() : rectOf(box);
}

const middleOf = ({ top, height }: DOMRect): number => top + height / 2;

function scrollsByItself(element: Element): boolean {
  return (
    element !== document.body &&
    element.scrollHeight > element.clientHeight + 1 &&
    /auto|scroll/.test(getComputedStyle(element).overflowY)
  );
}

/** Whether `box` moves this element up and down. Nothing moves what is pinned, like a sticky header. */
function movesWith(element: Element, box: Element): boolean {
  for (const link of chainOf(element)) {
    if (link !== element && (link === box || scrollsByItself(link))) {
      return link === box;
    }
    if (/fixed|sticky/.test(getComputedStyle(link).position)) {
      return false;
    }
  }
  return false;
}

/** The smaller the anchor, the less it matters that its text wraps differently elsewhere. */
function findAnchor(box: Element): Element | null {
  const { left, top, width, height } = windowOnto(box);
  let best: { element: Element; height: number } | null = null;
  for (const [across, down] of PROBES) {
    const element = hitTest(left + width * across, top + height * down);
    const size = element?.getBoundingClientRect().height ?? 0;
    const isBetter = size > 0 && size < (best?.height ?? Infinity);
    if (element && isBetter && movesWith(element, box)) {
      best = { element, height: size };
      if (size < height / 2) {
        break;
      }
    }
  }
  return best?.element ?? null;
}

export function readScroll(nodes: Nodes, box: Element): Scroll | null {
  const id = nodes.idOf(box);
  // A hidden box reads as scrolled to the top, and how far a secret runs is secret too.
  if (id === undefined || box.clientHeight === 0 || nodes.isMasked(box)) {
    return null;
  }
  // A frame's document and the box that stands for it are measured differently.
  const isAnchored = box.scrollTop > 0 && box.ownerDocument === document;
  const anchor = isAnchored ? findAnchor(box) : null;
  const rect = anchor && rectOf(anchor);
  return [
    box === pageScroller() ? WHOLE_PAGE : String(id),
    rounded(box.scrollLeft, 2),
    rounded(box.scrollTop, 2),
    box.scrollHeight,
    String((anchor && nodes.idOf(anchor)) ?? ''),
    rect ? rounded((middleOf(windowOnto(box)) - rect.top) / rect.height, 3) : 0,
  ];
}

function topFor(
  nodes: Nodes,
  box: Element,
  [, , top, extent, anchor, depth]: Scroll,
): number {
  if (top <= 0 || box.scrollHeight === extent) {
    return top;
  }
  if (top + box.clientHeight >= extent - SAME_PLACE_PX) {
    return box.scrollHeight;
  }
  const element =
    anchor && box.ownerDocument === document && nodes.elementAt(Number(anchor));
  const rect = element && rectOf(element);
  if (!rect || rect.height === 0) {
    return top;
  }
  const anchored =
    box.scrollTop + rect.top + rect.height * depth - middleOf(windowOnto(box));
  return Math.abs(anchored - top) < SAME_PLACE_PX ? top : anchored;
}

export const boxNamed = (nodes: Nodes, id: string): Element | undefined =>
  id === WHOLE_PAGE ? pageScroller() : nodes.elementAt(Number(id));

/** Returns the box that it moved, if this page has it. */
export function applyScroll(nodes: Nodes, scroll: Scroll): Element | undefined {
  const [id, left] = scroll;
  const box = boxNamed(nodes, id);
  // A site's `scroll-behavior: smooth` would otherwise leave followers trailing.
  box?.scrollTo({ left, top: topFor(nodes, box, scroll), behavior: 'instant' });
  return box;
}
