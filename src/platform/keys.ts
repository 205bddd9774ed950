import { type RefObject, useRef } from 'react';
import { BackHandler, Platform, type View } from 'react-native';

/** Android's back button. The newest listener alone hears it. */
export function onBackKey(listener: () => void): (() => void) | undefined {
  if (Platform.OS === 'android') {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  }
}

/** A tablet has no history of pages. */
export function interceptBrowserBack(_otherwise: () => void): () => void {
  return () => {};
}

/** A tablet's system does not tell the app of Tab. */
export function onTabKey(_listener: () => void): () => void {
  return () => {};
}

export function keyboardIsOnButton(): boolean {
  return false;
}

/** A tablet's system moves the focus itself. */
export function useFocusWhile(
  _open: boolean,
  _options?: { loop: boolean },
): RefObject<View | null> {
  return useRef<View>(null);
}

export function useFocusKept(
  _view: RefObject<View | null>,
  _content: unknown,
): void {}

/** A tablet's system keeps the focus off what is not on the screen. */
export function inertIf(_unseen: boolean): object {
  return {};
}
