import type { Anchor } from '../../protocol/cobrowse/place';
import {
  clamp,
  hitTest,
  type Nodes,
  type Point,
  rectOf,
  rounded,
  viewportBox,
} from './dom';

/** How far from a letter a point may be and still mean it: the gap between lines or words. */
const NEAR_TEXT_PX = 12;
const SEARCH_STEPS = [-0.04, 0.04, -0.12, 0.12, -0.3, 0.3, -1, 1];

/** Letters are found only in the page's own document, and not in its frames. */
const ownText = (element: Element): Text[] =>
  element.ownerDocument === document
    ? Array.from(element.childNodes).filter(node => node instanceof Text)
    : [];

/** The root is hit wherever nothing else is, even outside its own box. */
const boxOf = (element: Element): DOMRect =>
  element === document.documentElement ? viewportBox() : rectOf(element);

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

/**
 * Names what is under a point by the letter where there is one, since words move as lines wrap.
 * Null over what is masked, where the taps on a keypad would spell its secret.
 */
export function anchorAt(nodes: Nodes, point: Point): Anchor | null {
  const element = hitTest(point.x, point.y);
  const id = element ? nodes.idOf(element) : undefined;
  if (!element || id === undefined || nodes.isMasked(element)) {
    return null;
  }
  const character = characterAt(element, point);
  const { left, top, width, height } =
    (character !== null && characterRect(element, character)) || boxOf(element);
  return [
    String(id),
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

/** Where an anchor is on this screen. */
export function locate(
  nodes: Nodes,
  [id, character, across, down]: Anchor,
): { element: Element; point: Point } | null {
  const element = nodes.elementAt(Number(id));
  if (!element || element.getClientRects().length === 0) {
    return null;
  }
  const letter = character === null ? null : characterRect(element, character);
  const rect = letter ?? boxOf(element);
  const exact = pointIn(rect, across, down);
  const hits = ({ x, y }: Point): boolean => hitTest(x, y) === element;
  if (hits(exact)) {
    return { element, point: exact };
  }
  // In another layout, a spot that was blank may hold a link. The pointer must not seem to mean that.
  const inView = exact.y >= 0 && exact.y < innerHeight;
  const boxes = letter ? [letter] : [rect, ...element.getClientRects()];
  for (const box of inView ? boxes : []) {
    for (const point of alternatives(box, across, down)) {
      if (hits(point)) {
        return { element, point };
      }
    }
  }
  return { element, point: exact };
}
