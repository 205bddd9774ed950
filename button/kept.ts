import { passKey, type StorageScope } from '../protocol/button';

// With site data blocked, storage throws. The call then still works, but for a reload.

export function readPass(scope: StorageScope, slug: string): string | null {
  try {
    return window[scope].getItem(passKey(slug));
  } catch {
    return null;
  }
}

export function keepPass(
  scope: StorageScope,
  slug: string,
  value: string | null,
): void {
  try {
    if (value === null) {
      window[scope].removeItem(passKey(slug));
    } else {
      window[scope].setItem(passKey(slug), value);
    }
  } catch {}
}
