import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { focusIsAdrift, keepFocus } from '../../../client/focusKeeper.web';

keepFocus();

/** For each view that has held the focus, where it goes back to. */
const waysBack = new WeakMap<Element, HTMLElement[]>();

/** The control, and in case it has gone by then, the list or panel that it is in and what opened that. */
function wayBackTo(control: Element | null | undefined): HTMLElement[] {
  return control instanceof HTMLElement && control !== document.body
    ? [
        control,
        ...(waysBack.get(control) ??
          wayBackTo(control.parentElement?.closest('[tabindex]'))),
      ]
    : [];
}

function takesFocus(element: HTMLElement): boolean {
  element.focus({ preventScroll: true });
  return document.activeElement === element;
}

/**
 * Gives the focus to a view as it opens, and hands it back afterwards. The view takes it, and
 * not its first button, which someone in mid-sentence would press with their next space.
 */
export function useFocusWhile(
  open: boolean,
  { handBack } = { handBack: true },
): RefObject<View | null> {
  const view = useRef<View>(null);
  // Read while rendering, before a field in the view can have focused itself.
  const wayBack = useMemo(
    () => (open ? wayBackTo(document.activeElement) : []),
    [open],
  );

  useEffect(() => {
    const scope = view.current as HTMLElement | null;
    if (!open || !scope) {
      return;
    }
    scope.tabIndex = -1;
    waysBack.set(scope, wayBack);
    // A panel that someone else opens must not take the keys from a field beside it.
    const typing =
      scope.matches('[role=region]') &&
      document.activeElement?.matches('input, textarea');
    if (!typing && !scope.contains(document.activeElement)) {
      takesFocus(scope);
    }
    // For when what opened the view has gone or been disabled, with nothing around it.
    const around = scope.parentElement?.closest<HTMLElement>('[tabindex]');
    return () => {
      const held = focusIsAdrift() || scope.contains(document.activeElement);
      scope.removeAttribute('tabindex');
      if (held && handBack && !wayBack.some(takesFocus) && around) {
        takesFocus(around);
      }
    };
  }, [open, wayBack, handBack]);

  return view;
}

/** The props that keep Tab out of a view that is mounted but cannot be seen. */
export function inertIf(unseen: boolean): object {
  return { inert: unseen };
}
