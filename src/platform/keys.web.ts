import { type RefObject, useEffect, useMemo, useRef } from 'react';
import { flushSync } from 'react-dom';
import type { View } from 'react-native';

const TAB_STOPS = 'a[href], button, input, select, textarea, [tabindex]';

const backListeners: (() => void)[] = [];
const tabListeners = new Set<() => void>();

function onKeyDown(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key === 'Escape' && !event.isComposing) {
    backListeners.at(-1)?.();
  } else if (event.key === 'Tab') {
    tabListeners.forEach(listener => flushSync(listener));
  } else if (event.key === ' ' && /^(radio|tab)$/.test(target.role ?? '')) {
    // react-native-web lets Space press only buttons.
    event.preventDefault();
    target.click();
  }
}

/** A frame of the app's own needs this too, since a click in it takes the keys from the page. */
export function hearKeysIn(page: Document | null): void {
  // In the capture phase, since a text field keeps its keys to itself.
  page?.addEventListener('keydown', onKeyDown, { capture: true });
}

hearKeysIn(document);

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

function loopTab(scope: HTMLElement, event: KeyboardEvent): void {
  const stops = [...scope.querySelectorAll<HTMLElement>(TAB_STOPS)].filter(
    stop => stop.tabIndex >= 0 && !stop.matches(':disabled'),
  );
  const [first, last] = [stops[0], stops.at(-1)];
  const edges = event.shiftKey ? [first, scope] : [last];
  if (event.key === 'Tab' && edges.includes(event.target as HTMLElement)) {
    event.preventDefault();
    (event.shiftKey ? last : first)?.focus();
  }
}

/**
 * Gives the focus to a view as it opens, and hands it back afterwards. The view takes it, and
 * not its first button, which someone in mid-sentence would press with their next space.
 */
export function useFocusWhile(
  open: boolean,
  { loop } = { loop: false },
): RefObject<View | null> {
  const view = useRef<View>(null);
  // Read while rendering, before a field in the view can have focused itself.
  const opener = useMemo(
    () => (open ? (document.activeElement as HTMLElement | null) : null),
    [open],
  );

  useEffect(() => {
    const scope = view.current as HTMLElement | null;
    if (!open || !scope) {
      return;
    }
    scope.tabIndex = -1;
    // A panel that someone else opens must not take the keys from a field beside it.
    const typing = !loop && document.activeElement?.matches('input, textarea');
    if (!typing && !scope.contains(document.activeElement)) {
      scope.focus({ preventScroll: true });
    }
    const onKey = (event: KeyboardEvent): unknown =>
      loop && loopTab(scope, event);
    scope.addEventListener('keydown', onKey);
    return () => {
      scope.removeEventListener('keydown', onKey);
      const { activeElement, body } = document;
      if (activeElement === body || scope.contains(activeElement)) {
        opener?.focus({ preventScroll: true });
      }
    };
  }, [open, opener, loop]);

  return view;
}

/** When new `content` in a view removes the focused control, the panel around it takes the focus. */
export function useFocusKept(
  view: RefObject<View | null>,
  content: unknown,
): void {
  useEffect(() => {
    if (document.activeElement === document.body) {
      (view.current as HTMLElement | null)
        ?.closest<HTMLElement>('[tabindex="-1"]')
        ?.focus({ preventScroll: true });
    }
  }, [view, content]);
}

/** The props that keep Tab out of a view that is mounted but cannot be seen. */
export function inertIf(unseen: boolean): object {
  return { inert: unseen };
}
