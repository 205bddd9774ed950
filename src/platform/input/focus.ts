import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

/** A tablet's system moves the focus itself. */
export function useFocusWhile(
  _open: boolean,
  _options?: { handBack: boolean },
): RefObject<View | null> {
  return useRef<View>(null);
}

/** A tablet's system keeps the focus off what is not on the screen. */
export function inertIf(_unseen: boolean): object {
  return {};
}
