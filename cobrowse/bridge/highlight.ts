import type { Point } from './pointer';

const SIZE = 30;

// Set through the CSSOM, which a site's Content-Security-Policy does not restrict.
const RING = `all: initial; position: fixed; z-index: 2147483647; pointer-events: none;
  left: ${-SIZE / 2}px; top: ${
  -SIZE / 2
}px; width: ${SIZE}px; height: ${SIZE}px;
  box-sizing: border-box; border: 3px solid #2563eb; border-radius: 50%;
  background: rgba(37, 99, 235, 0.16); box-shadow: 0 0 0 2px #fff`;

/** The ring that shows where the leader points. It stays where a finger last tapped. */
export class Highlight {
  private readonly ring = document.createElement('video-desk-pointer');
  private taps = 0;

  constructor() {
    this.ring.style.cssText = RING;
    this.ring.setAttribute('aria-hidden', 'true');
  }

  show({ x, y }: Point, taps: number): void {
    // Outside the body, where neither the page's scripts nor element paths meet it.
    if (!this.ring.isConnected) {
      document.documentElement.append(this.ring);
    }
    this.ring.style.translate = `${x}px ${y}px`;
    const isTap = taps > 0 && taps !== this.taps;
    this.taps = taps;
    if (isTap && !matchMedia('(prefers-reduced-motion: reduce)').matches) {
      this.ring.animate(
        {
          boxShadow: [
            '0 0 0 2px rgba(37, 99, 235, 0.6)',
            '0 0 0 30px rgba(37, 99, 235, 0)',
          ],
        },
        { duration: 600, iterations: 2, easing: 'ease-out' },
      );
    }
  }

  hide(): void {
    this.ring.remove();
  }
}
