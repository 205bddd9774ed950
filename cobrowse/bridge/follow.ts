import {
  nowhere,
  type Place,
  type Pointer,
} from '../../protocol/cobrowsePlace';
import { Highlight } from './highlight';
import { locate } from './pointer';
import { applyScroll, scrollerOf, windowOnto } from './scroll';

/** How much of the way to the middle a hidden pointer is brought, at each try. */
const REVEAL_STEPS = [0.25, 0.34, 0.5, 1];

/** Keeps the page at a place, and the ring on what is pointed at, however the layout shifts. */
export class Follower {
  private readonly highlight = new Highlight();
  private place = nowhere;
  /** False once the page has been scrolled since the pointer moved, perhaps away from it. */
  private pointerIsFresh = false;
  private painted = new Map<Element, string>();
  private frame = 0;

  /** Places that arrive within one frame are painted once, as the newest. */
  keep(place: Place): void {
    const differs = (part: keyof Place): boolean =>
      JSON.stringify(place[part]) !== JSON.stringify(this.place[part]);
    if (differs('scrolls') || differs('pointer')) {
      this.pointerIsFresh = !differs('scrolls');
    }
    this.place = place;
    this.paintSoon();
  }

  /** Lets the page scroll freely. The ring stays on its element. */
  release(): void {
    this.place = { ...this.place, scrolls: [] };
    this.pointerIsFresh = false;
    this.paintSoon();
  }

  /** Shows a leader their own ring. */
  point(pointer: Pointer | null): void {
    this.place = { ...this.place, pointer };
    this.pointerIsFresh = false;
    this.paintSoon();
  }

  get isHolding(): boolean {
    return this.place.scrolls.length > 0;
  }

  /** Whether a box is where the last paint put it. */
  placed(box: Element): boolean {
    return this.painted.get(box) === positionOf(box);
  }

  paintSoon(): void {
    this.frame ||= requestAnimationFrame(() => this.paint());
  }

  paint(): void {
    cancelAnimationFrame(this.frame);
    this.frame = 0;
    const { scrolls, pointer } = this.place;
    const boxes = scrolls.map(applyScroll).filter(box => box !== null);
    const spot = pointer && this.reveal(pointer);
    if (spot) {
      this.highlight.show(spot.point, pointer.taps);
    } else {
      this.highlight.hide();
    }
    this.painted = new Map(boxes.map(box => [box, positionOf(box)]));
  }

  /** With other fonts, what the leader sees near an edge may be just past it here. */
  private reveal({ anchor, x }: Pointer): ReturnType<typeof locate> {
    let spot = locate(anchor);
    const box = spot && !spot.shows && scrollerOf(spot.element);
    if (!spot || !box || !this.pointerIsFresh) {
      return spot;
    }
    const { scrollLeft, scrollTop } = box;
    const { top, height } = windowOnto(box);
    for (const share of REVEAL_STEPS) {
      const isAside = spot.point.x < 0 || spot.point.x >= innerWidth;
      box.scrollBy({
        left: isAside ? spot.point.x - x : 0,
        top: (spot.point.y - top - height / 2) * share,
        behavior: 'instant',
      });
      spot = locate(anchor);
      if (!spot || spot.shows) {
        return spot;
      }
    }
    box.scrollTo({ left: scrollLeft, top: scrollTop, behavior: 'instant' });
    return locate(anchor);
  }
}

function positionOf({ scrollLeft, scrollTop }: Element): string {
  return `${scrollLeft} ${scrollTop}`;
}
