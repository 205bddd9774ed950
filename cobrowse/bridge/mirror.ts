import type { Move, Place, Pointer } from '../../protocol/cobrowsePlace';
import { Follower } from './follow';
import { anchorAt, type Point } from './pointer';
import { pageScroller, readScroll } from './scroll';

/** Under a 60 Hz frame, and over a 120 Hz one. */
const LEAST_GAP_MS = 12;
const TAP_SLOP_PX = 10;
const REST_MS = 100;

/** What a follower's hands must not do to their copy of the page. */
const HELD_BACK = ['click', 'auxclick', 'wheel', 'touchmove', 'keydown'];
const TOUCHED = ['wheel', 'touchstart', 'pointerdown', 'keydown'];

/** Scroll and pointer: reported while this person leads, and applied while they follow. */
export class Mirror {
  leading = false;

  private readonly report: (move: Move) => void;
  private readonly follower = new Follower();
  /** Every box that has been scrolled, and those that the others have yet to hear of. */
  private readonly scrolled = new Set<Element>();
  private readonly unreported = new Set<Element>();
  private pointed: Point | null | undefined;
  private hovering: Point | null = null;
  private pressed: Point | null = null;
  private taps = 0;
  private reportedAt = 0;
  private timer = 0;
  private restTimer = 0;

  constructor(report: (move: Move) => void) {
    this.report = report;
    addEventListener('scroll', this.onScroll, true);
    for (const type of TOUCHED) {
      addEventListener(type, this.onTouched, { capture: true, passive: true });
    }
    this.watchPointer();
    this.watchLayout();
  }

  /** A new leader starts from the place, and holds it as the page loads until they move. */
  take(leading: boolean, place: Place): void {
    this.leading = leading;
    this.follower.keep(place);
    for (const type of HELD_BACK) {
      if (leading) {
        removeEventListener(type, holdBack, true);
      } else {
        addEventListener(type, holdBack, { capture: true, passive: false });
      }
    }
    this.reportAll();
  }

  /** What was pointed at belonged to the last address. */
  forgetPointer(): void {
    this.point(null);
  }

  reportAll(): void {
    if (this.leading && !this.follower.isHolding) {
      for (const box of [pageScroller(), ...this.scrolled]) {
        this.unreported.add(box);
      }
      this.flushSoon();
    }
  }

  private readonly onScroll = ({ target }: Event): void => {
    const box = target instanceof Element ? target : pageScroller();
    // What is typed is not shared, so neither is how far it runs.
    if (box.matches('input, textarea')) {
      return;
    }
    this.scrolled.add(box);
    const { follower } = this;
    if (follower.isHolding && follower.placed(box)) {
      return;
    }
    const isSettling = follower.isHolding && document.readyState !== 'complete';
    if (!this.leading || isSettling) {
      follower.paintSoon();
      return;
    }
    follower.release();
    this.unreported.add(box);
    this.flushSoon();
    // The page has moved under a mouse that has not.
    clearTimeout(this.restTimer);
    this.restTimer = window.setTimeout(
      () => this.hovering && this.point(this.hovering),
      REST_MS,
    );
  };

  private readonly onTouched = (event: Event): void => {
    if (this.leading && this.follower.isHolding) {
      this.follower.release();
    }
    // Scroll events do not leave a web component, so listen inside those that are touched.
    for (const node of event.composedPath()) {
      if (node instanceof ShadowRoot) {
        node.addEventListener('scroll', this.onScroll, true);
      }
    }
  };

  private watchPointer(): void {
    const on = (
      type: string,
      handle: (at: Point, event: PointerEvent) => void,
    ): void =>
      addEventListener(
        type,
        event => {
          const { clientX: x, clientY: y } = event as PointerEvent;
          handle({ x, y }, event as PointerEvent);
        },
        true,
      );
    on('pointermove', (at, { pointerType }) => {
      if (pointerType !== 'touch') {
        this.hovering = at;
        this.point(at);
      }
    });
    // The ring stays where the mouse left the page, so that it can be talked about.
    on('pointerout', (_at, { relatedTarget }) => {
      this.hovering = relatedTarget ? this.hovering : null;
    });
    on('pointerdown', at => {
      this.pressed = at;
    });
    on('pointerup', at => {
      const { x, y } = this.pressed ?? { x: Infinity, y: Infinity };
      if (this.leading && Math.hypot(at.x - x, at.y - y) < TAP_SLOP_PX) {
        this.taps += 1;
        this.pointed = at;
        // At once, before the click changes what is there.
        this.flush();
      }
    });
  }

  /** Lazy images, web fonts and late content all move the place without any scrolling. */
  private watchLayout(): void {
    const shifted = (): void => {
      this.follower.paint();
      this.reportAll();
    };
    const sizes = new ResizeObserver(shifted);
    const observe = (): void => {
      [document.documentElement, document.body]
        .filter(Boolean)
        .forEach(element => sizes.observe(element));
    };
    observe();
    document.addEventListener('DOMContentLoaded', observe);
    // These reach inner scrollers, whose content grows without the page doing so.
    document.addEventListener('load', shifted, true);
    document.fonts.addEventListener('loadingdone', shifted);
    new MutationObserver(() => this.follower.paintSoon()).observe(document, {
      childList: true,
      subtree: true,
    });
  }

  private point(at: Point | null): void {
    if (this.leading) {
      this.pointed = at;
      this.flushSoon();
    }
  }

  private flushSoon(): void {
    const wait = this.reportedAt + LEAST_GAP_MS - performance.now();
    if (wait <= 0) {
      this.flush();
    } else {
      this.timer ||= window.setTimeout(() => this.flush(), wait);
    }
  }

  private flush(): void {
    clearTimeout(this.timer);
    this.timer = 0;
    this.reportedAt = performance.now();
    for (const box of this.unreported) {
      const scroll = box.isConnected && readScroll(box);
      if (scroll) {
        this.report(scroll);
      } else {
        this.scrolled.delete(box);
      }
    }
    this.unreported.clear();
    if (this.pointed !== undefined) {
      const pointer = this.pointed && this.pointerAt(this.pointed);
      this.pointed = undefined;
      this.follower.point(pointer);
      this.report(pointer);
    }
  }

  private pointerAt({ x, y }: Point): Pointer | null {
    const anchor = anchorAt({ x, y });
    return (
      anchor && { x: Math.round(x), y: Math.round(y), anchor, taps: this.taps }
    );
  }
}

function holdBack(event: Event): void {
  // Tab still moves the focus, so that a keyboard is never trapped in the page.
  if (event.isTrusted && (event as KeyboardEvent).key !== 'Tab') {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
