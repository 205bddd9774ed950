// What co-browse draws over a page. Styles go through the CSSOM, which a site's CSP does not restrict.
import type { Point } from './dom';

const BLUE = '#2563eb';
const PRESS_MS = 8000;
export const PRESS_ANIMATION = 'video-desk-press';

const prefersStillness = (): boolean =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;

/** An element that is no part of the page, and that no mirror shows. */
export function createMark(tag: string, css: string): HTMLElement {
  const mark = document.createElement(tag);
  mark.dataset.videoDesk = 'ignore';
  mark.popover = 'manual';
  mark.style.cssText = `all: initial; position: fixed; z-index: 2147483647;
    pointer-events: none; box-sizing: border-box; ${css}`;
  return mark;
}

/** Outside the body, where the page's scripts do not meet it, and above any modal dialog. */
export function raiseMark(mark: HTMLElement): void {
  document.documentElement?.append(mark);
  if (mark.isConnected) {
    mark.showPopover?.();
  }
}

/** The ring that shows where the leader points. It stays where a finger last tapped. */
export class Ring {
  private readonly ring = createMark(
    'video-desk-pointer',
    `left: -15px; top: -15px; width: 30px; height: 30px; border: 3px solid ${BLUE};
    border-radius: 50%; background: ${BLUE}29; box-shadow: 0 0 0 2px #fff`,
  );
  private taps = 0;
  private over: Element | null = null;

  show({ x, y }: Point, taps: number, element: Element): void {
    const over = element.closest('dialog, [popover]');
    if (!this.ring.isConnected || over !== this.over) {
      this.ring.ariaHidden = 'true';
      this.over = over;
      raiseMark(this.ring);
    }
    this.ring.style.translate = `${x}px ${y}px`;
    const isTap = taps > 0 && taps !== this.taps;
    this.taps = taps;
    if (isTap && !prefersStillness()) {
      this.ring.animate(
        { boxShadow: [`0 0 0 2px ${BLUE}99`, `0 0 0 30px ${BLUE}00`] },
        { duration: 600, iterations: 2, easing: 'ease-out' },
      );
    }
  }

  hide(): void {
    this.ring.remove();
  }
}

let pressing: Animation | undefined;

/** Outlines the control that the host is asked to press. An animation leaves the DOM as it is. */
export function outlineToPress(element: Element): void {
  const outline = `4px solid ${BLUE}`;
  pressing?.cancel();
  pressing = element.animate(
    {
      outline: [outline, outline],
      outlineOffset: ['2px', prefersStillness() ? '2px' : '7px'],
    },
    {
      id: PRESS_ANIMATION,
      duration: 500,
      iterations: PRESS_MS / 500,
      direction: 'alternate',
    },
  );
}
