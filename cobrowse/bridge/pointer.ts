import type { Anchor } from '../../protocol/cobrowsePlace';
import { elementAt, hitTest, pathOf, rounded, viewportBox } from './paths';

export type Point = { x: number; y: number };

/** How far from a letter a point may be and still mean it: the gap between lines or words. */
const NEAR_TEXT_PX = 12;
const SEARCH_STEPS = [-0.04, 0.04, -0.12, 0.12, -0.3, 0.3, -1, 1];

const ownText = (element: Element): Text[] =>
  Array.from(element.childNodes).filter(node => node instanceof Text);

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** The root is hit wherever nothing else is, even outside its own box. */
const boxOf = (element: Element): DOMRect =>
  element === document.documentElement
    ? viewportBox()
    : element.getBoundingClientRect();

function characterRect(element: Element, character: number): DOMRect | null {
  let offset = character;
  for (const text of ownText(element)) {
    if (offset < text.length) {
      const range = new Range();
      range.setStart(text, offset);
      range.setEnd(text, offset + 1);
      const rects = Array.from(range.getClientRects());
      // A space may end up at a line break, where it has no place of its own.
      return /\S/.test(text.data.charAt(offset))
        ? rects.find(({ width }) => width > 0) ?? null
        : null;
    }
    offset -= text.length;
  }
  return null;
}

function caretAt({ x, y }: Point): [Node | undefined, number] {
  if (document.caretPositionFromPoint) {
    const position = document.caretPositionFromPoint(x, y);
    return [position?.offsetNode, position?.offset ?? 0];
  }
  const range = document.caretRangeFromPoint(x, y);
  return [range?.startContainer, range?.startOffset ?? 0];
}

function distance({ x, y }: Point, rect: DOMRect | null): number {
  return rect
    ? Math.hypot(
        x - clamp(x, rect.left, rect.right),
        y - clamp(y, rect.top, rect.bottom),
      )
    : Infinity;
}

function characterAt(element: Element, point: Point): number | null {
  const [node, offset] = caretAt(point);
  const texts = ownText(element);
  const index = texts.indexOf(node as Text);
  if (index < 0) {
    return null;
  }
  const caret = texts
    .slice(0, index)
    .reduce((sum, { length }) => sum + length, offset);
  const [nearest] = [caret, caret - 1, caret + 1, caret - 2]
    .filter(character => character >= 0)
    .map(character => ({
      character,
      away: distance(point, characterRect(element, character)),
    }))
    .sort((a, b) => a.away - b.away);
  return nearest && nearest.away <= NEAR_TEXT_PX ? nearest.character : null;
}

/** Names what is under a point by the letter where there is one, since words move as lines wrap. */
export function anchorAt(point: Point): Anchor | null {
  const element = hitTest(point.x, point.y);
  const path = element && pathOf(element);
  if (!element || path === null) {
    return null;
  }
  const character = characterAt(element, point);
  const { left, top, width, height } =
    (character !== null && characterRect(element, character)) || boxOf(element);
  return [
    path,
    character,
    rounded((point.x - left) / (width || 1), 4),
    rounded((point.y - top) / (height || 1), 4),
  ];
}

function pointIn(rect: DOMRect, across: number, down: number): Point {
  return {
    x: rect.left + rect.width * across,
    y: rect.top + rect.height * down,
  };
}

/** Points of the same box, ever further from the first. */
function* alternatives(
  rect: DOMRect,
  across: number,
  down: number,
): Generator<Point> {
  const inside = (x: number, y: number): Point => {
    const point = pointIn(rect, x, y);
    return {
      x: clamp(point.x, rect.left + 1, Math.min(rect.right, innerWidth) - 1),
      y: clamp(point.y, rect.top + 1, rect.bottom - 1),
    };
  };
  yield inside(across, down);
  for (const step of SEARCH_STEPS) {
    const stride = Math.min(1, (Math.abs(step) * innerHeight) / rect.height);
    yield inside(across, down + Math.sign(step) * stride);
    yield inside(across + step, down);
  }
}

/** Where an anchor is on this screen. `shows` is false when it is out of view or covered. */
export function locate([path, character, across, down]: Anchor): {
  element: Element;
  point: Point;
  shows: boolean;
} | null {
  const element = elementAt(path);
  if (!element || element.getClientRects().length === 0) {
    return null;
  }
  const letter = character === null ? null : characterRect(element, character);
  const rect = letter ?? boxOf(element);
  const exact = pointIn(rect, across, down);
  const hits = ({ x, y }: Point): boolean => hitTest(x, y) === element;
  if (hits(exact)) {
    return { element, point: exact, shows: true };
  }
  // In another layout, a spot that was blank may hold a link. The pointer must not seem to mean that.
  const inView = exact.y >= 0 && exact.y < innerHeight;
  const boxes = letter ? [letter] : [rect, ...element.getClientRects()];
  for (const box of inView ? boxes : []) {
    for (const point of alternatives(box, across, down)) {
      if (hits(point)) {
        return { element, point, shows: true };
      }
    }
  }
  return { element, point: exact, shows: false };
}
