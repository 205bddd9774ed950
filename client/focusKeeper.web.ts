/** Holds the focus for a control that has gone or been disabled. */
let standIn: HTMLElement | null = null;

/** Whether the focus is nowhere that anyone chose, so that a screen may take it. */
export function focusIsAdrift(): boolean {
  return [document.body, standIn].some(one => one === document.activeElement);
}

function standInWith(element: HTMLElement): boolean {
  if (!element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.toggleAttribute('data-stand-in', true);
  }
  standIn = element;
  element.focus({ preventScroll: true });
  return document.activeElement === element;
}

function dismissStandIns(): void {
  standIn = null;
  for (const element of document.querySelectorAll('[data-stand-in]')) {
    element.removeAttribute('data-stand-in');
    element.removeAttribute('tabindex');
  }
}

/**
 * A browser drops the focus with a control that is removed, hidden or disabled, which throws a keyboard
 * out of its dialog or panel. Here the nearest thing around the control takes it, and gives it
 * back if the control returns.
 */
export function keepFocus(): void {
  let control: HTMLElement | undefined;
  let around: HTMLElement[] = [];

  addEventListener('pointerdown', () => (control = undefined), true);
  addEventListener('focusin', event => {
    if (event.target !== standIn) {
      dismissStandIns();
      [control, ...around] = event
        .composedPath()
        .filter(node => node instanceof HTMLElement)
        .filter(element => !element.contains(document.body));
    }
  });

  new MutationObserver(() => {
    const { activeElement, body } = document;
    // Without the focus, a page in a frame would take it from the site around it.
    if (!control || !document.hasFocus()) {
      return;
    }
    if (control.isConnected && !control.matches(':disabled, [hidden] *')) {
      if (activeElement === standIn) {
        dismissStandIns();
        control.focus({ preventScroll: true });
      }
    } else if (activeElement === body || activeElement === control) {
      around = around.filter(({ isConnected }) => isConnected);
      if (!around.some(standInWith)) {
        control = undefined;
      }
    }
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['disabled', 'hidden'],
  });
}
