import type { Steering as Command } from '../../protocol/cobrowse/mirror';
import type { Move, Pointer, Scroll } from '../../protocol/cobrowse/place';
import { anchorAt, locate } from './anchors';
import { isElement, type Nodes, originOf, type Point, type Root } from './dom';
import { Ring } from './marks';
import { applyScroll, boxNamed, pageScroller, readScroll } from './scroll';

/** Under a 60 Hz frame, and over a 120 Hz one. */
const LEAST_GAP_MS = 12;
const TAP_SLOP_PX = 10;
const REST_MS = 120;
/** A move from the host this soon after the leader's own may have crossed it on the way. */
const CROSSING_MS = 1000;

const BLOCKED = `click auxclick dblclick mousedown pointerdown pointerup wheel
  touchmove keydown beforeinput`.split(/\s+/);

export type SteeringOptions = {
  nodes: Nodes;
  report(move: Move): void;
  /** Whether a follower's hands are kept off the page. */
  blocksInput: boolean;
  /** A mirror that follows returns to its place. The live page is where it is, and says so. */
  isLive: boolean;
  signal?: AbortSignal;
};

const positionOf = (box: Element): string =>
  `${box.scrollLeft} ${box.scrollTop}`;

/** Scroll and pointer: reported while this person leads, and applied while they follow. */
export class Steering {
  leading = false;

  private readonly options: SteeringOptions;
  private readonly ring = new Ring();
  private pointer: Pointer | null = null;
  /** Where each box was put from outside, until it is scrolled here. */
  private readonly pinned = new Map<string, Scroll>();
  private readonly placed = new WeakMap<
    Element,
    { position: string; extent: number }
  >();
  private readonly unreported = new Set<Element>();
  private pointed: Point | undefined;
  private hovering: Point | undefined;
  private pressed: Point | undefined;
  private taps = 0;
  private reportedAt = 0;
  private scrolledAt = -Infinity;
  private timer = 0;
  private restTimer = 0;

  constructor(options: SteeringOptions) {
    this.options = options;
    options.signal?.addEventListener('abort', () => {
      this.leading = false;
      this.showPointer(null);
    });
  }

  /** Scroll events leave neither a frame nor a shadow root, so each root is listened to. */
  listenIn(root: Root): void {
    const { signal, blocksInput } = this.options;
    const options = { capture: true, passive: true, signal };
    root.addEventListener('scroll', this.onScroll, options);
    root.addEventListener('load', this.onShift, options);
    root.addEventListener('transitionend', this.onShift, options);
    (root as Document).fonts?.addEventListener(
      'loadingdone',
      this.onShift,
      options,
    );
    const view = (root as Document).defaultView;
    for (const type of ['move', 'down', 'up', 'out'] as const) {
      view?.addEventListener(`pointer${type}`, this.onPointer, options);
    }
    for (const type of blocksInput ? BLOCKED : []) {
      view?.addEventListener(type, this.block, {
        ...options,
        passive: false,
      });
    }
  }

  obey(command: Command): void {
    const wasLeading = this.leading;
    if (command.type === 'place') {
      this.leading = command.leading;
    }
    // A leader's place is an echo of where they were.
    if (wasLeading && this.leading && command.type === 'place') {
      return;
    }
    const moves =
      command.type === 'move'
        ? [command.move]
        : [...command.place.scrolls, command.place.pointer];
    for (const move of moves) {
      if (!Array.isArray(move)) {
        this.showPointer(move);
      } else {
        this.pin(move);
      }
    }
    const mayHaveCrossed = performance.now() - this.scrolledAt < CROSSING_MS;
    if (this.leading && (!wasLeading || mayHaveCrossed)) {
      this.reportSoon(pageScroller());
    }
  }

  pin(scroll: Scroll): void {
    this.pinned.set(scroll[0], scroll);
    const box = applyScroll(this.options.nodes, scroll);
    if (box) {
      this.placed.set(box, {
        position: positionOf(box),
        extent: box.scrollHeight,
      });
    }
  }

  /** Late pictures, fonts and content all move the place without any scrolling. */
  restore(): void {
    this.pinned.forEach(scroll => this.pin(scroll));
    this.showPointer();
  }

  /** A scroll's event comes a frame late. Call this before a change, lest `restore` undo the leader's. */
  catchUp(): void {
    for (const id of this.leading ? this.pinned.keys() : []) {
      const box = boxNamed(this.options.nodes, id);
      if (box && this.placed.has(box)) {
        this.noteScroll(box);
      }
    }
  }

  /** For another page, whose nodes have other ids. */
  forget(): void {
    this.scrolledAt = -Infinity;
    this.pinned.clear();
    this.showPointer(null);
  }

  showPointer(pointer = this.pointer): void {
    this.pointer = pointer;
    const spot = pointer && locate(this.options.nodes, pointer.anchor);
    if (spot) {
      this.ring.show(spot.point, pointer.taps, spot.element);
    } else {
      this.ring.hide();
    }
  }

  reportSoon(box: Element | undefined): void {
    if (box && (this.leading || this.options.isLive)) {
      this.unreported.add(box);
      this.flushSoon();
    }
  }

  private readonly onShift = (): void =>
    this.options.isLive ? this.showPointer() : this.restore();

  private readonly block = (event: Event): void => {
    // Tab still moves the focus, so that a keyboard is never trapped in the page.
    const isTab = (event as KeyboardEvent).key === 'Tab';
    if (!this.leading && event.isTrusted && !isTab) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  };

  private readonly onScroll = ({ target }: Event): void => {
    const box = isElement(target)
      ? target
      : (target as Document).scrollingElement;
    this.showPointer();
    if (box) {
      this.noteScroll(box);
    }
  };

  private noteScroll(box: Element): void {
    const placed = this.placed.get(box);
    if (placed?.position === positionOf(box)) {
      return;
    }
    this.placed.delete(box);
    // The browser also scrolls, to keep its place as the layout shifts.
    const hasShifted =
      this.pinned.size > 0 && placed && placed.extent !== box.scrollHeight;
    if (!this.options.isLive && (!this.leading || hasShifted)) {
      this.restore();
      return;
    }
    this.pinned.clear();
    this.scrolledAt = performance.now();
    this.reportSoon(box);
    // The page has moved under a mouse that has not.
    clearTimeout(this.restTimer);
    this.restTimer = window.setTimeout(() => {
      this.pointed = this.hovering;
      this.flushSoon();
    }, REST_MS);
  }

  private readonly onPointer = (event: PointerEvent): void => {
    if (!this.leading || !event.isTrusted) {
      return;
    }
    const origin = originOf(event.target as Node);
    const at = { x: origin.x + event.clientX, y: origin.y + event.clientY };
    if (event.type === 'pointerdown') {
      this.pressed = at;
    } else if (event.type === 'pointerup') {
      const { x, y } = this.pressed ?? { x: Infinity, y: Infinity };
      if (Math.hypot(at.x - x, at.y - y) < TAP_SLOP_PX) {
        this.taps += 1;
        this.pointed = at;
        // The click may open another page, where a later report of this spot would mean nothing.
        this.hovering = undefined;
        // At once, before the click changes what is there.
        this.flush();
      }
    } else if (event.type === 'pointerout') {
      // The ring stays where the mouse left the page, so that it can be talked about.
      this.hovering = event.relatedTarget ? this.hovering : undefined;
    } else if (event.pointerType !== 'touch') {
      this.hovering = this.pointed = at;
      this.flushSoon();
    }
  };

  private flushSoon(): void {
    const wait = this.reportedAt + LEAST_GAP_MS - performance.now();
    if (wait <= 0) {
      this.flush();
    } else {
      this.timer ||= window.setTimeout(() => this.flush(), wait);
    }
  }

  private flush(): void {
    const { nodes, report } = this.options;
    const { pointed, taps, leading } = this;
    clearTimeout(this.timer);
    this.timer = 0;
    this.reportedAt = performance.now();
    for (const box of this.unreported) {
      const scroll = readScroll(nodes, box);
      if (scroll) {
        report(scroll);
      }
    }
    this.unreported.clear();
    this.pointed = undefined;
    if (pointed && leading) {
      const anchor = anchorAt(nodes, pointed);
      const [x, y] = [Math.round(pointed.x), Math.round(pointed.y)];
      this.showPointer(anchor && { x, y, anchor, taps });
      report(this.pointer);
    }
  }
}
