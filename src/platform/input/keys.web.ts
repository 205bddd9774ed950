import { flushSync } from 'react-dom';
import { holdTabInDialog, moveByArrow, showWholeTab } from './keyMoves.web';

const backListeners: (() => void)[] = [];
const tabListeners = new Set<() => void>();

function onKeyDown(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key === 'Escape' && !event.isComposing) {
    backListeners.at(-1)?.();
  } else if (event.key === 'Tab') {
    tabListeners.forEach(listener => flushSync(listener));
    holdTabInDialog(event);
  } else if (event.key === ' ' && /^(radio|tab)$/.test(target.role ?? '')) {
    // react-native-web lets Space press only buttons.
    event.preventDefault();
    target.click();
  } else {
    moveByArrow(event);
  }
}

/** A frame of the app's own needs this too, since a click in it takes the keys from the page. */
export function hearKeysIn(page: Document | null): void {
  // In the capture phase, since a text field keeps its keys to itself.
  page?.addEventListener('keydown', onKeyDown, { capture: true });
}

hearKeysIn(document);
document.addEventListener('focusin', showWholeTab);

/** Escape. The newest listener alone hears it. */
export function onBackKey(listener: () => void): () => void {
  backListeners.push(listener);
  return () => backListeners.splice(backListeners.indexOf(listener), 1);
}

/**
 * Keeps the browser's Back in the app, since the pages behind it are those of sign-in. It does
 * what Escape would, or else `otherwise`.
 */
export function interceptBrowserBack(otherwise: () => void): () => void {
  const HELD = 'held';
  if (history.state !== HELD) {
    history.pushState(HELD, '');
  }
  const onMove = ({ state }: PopStateEvent): void => {
    if (state !== HELD) {
      // Not a new entry: a browser skips over those that a page adds without a tap.
      history.forward();
      (backListeners.at(-1) ?? otherwise)();
    }
  };
  addEventListener('popstate', onMove);
  return () => removeEventListener('popstate', onMove);
}

/** Tab. What the listener shows is drawn before the focus moves, so the same press can reach it. */
export function onTabKey(listener: () => void): () => void {
  tabListeners.add(listener);
  return () => tabListeners.delete(listener);
}

/** A button that was only clicked or tapped does not count. */
export function keyboardIsOnButton(): boolean {
  return document.querySelector('button:focus-visible') !== null;
}
