import { strayTaps } from './doubleTap';

const CONTROLS = 'a, button, input, select, textarea, [role=radio], [role=tab]';

/** Keeps a double tap or click from pressing whatever its first half brought up. */
export function ignoreStrayClicks(): void {
  const isStray = strayTaps();
  let byTouch = false;
  addEventListener(
    'pointerdown',
    ({ pointerType }) => (byTouch = pointerType === 'touch'),
    true,
  );
  addEventListener(
    'click',
    event => {
      const { detail: clicks, timeStamp: time, clientX: x, clientY: y } = event;
      const target = event.target as Element;
      const control =
        target.closest('label')?.control ?? target.closest(CONTROLS);
      // A key or a screen reader counts no clicks. A mouse counts its own, and a finger may not.
      const stray =
        clicks > 0 &&
        // The next screen may reuse the element under another name.
        isStray({ time, x, y, on: [control, control?.textContent] });
      if (stray && (byTouch || clicks > 1)) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    true,
  );
}
