import type { StorageScope } from '../../protocol/button';
import type { Site } from './site';

export type PassStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** Storage for the one pass, which the site's page keeps: a frame's own may be blocked. */
export function storageOf(
  { kept, tell }: Site,
  scope: StorageScope,
): PassStorage {
  function keep(value: string | null): void {
    kept[scope] = value;
    tell({ type: 'keep', scope, value });
  }
  return {
    getItem: () => kept[scope],
    setItem: (_key, value) => keep(value),
    removeItem: () => keep(null),
  };
}
