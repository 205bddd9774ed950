import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import type { CallStore } from '../../client/callStore';

/** Runs a store for as long as its panel is mounted, and renders again on each change. */
export function useCallStore<Store extends CallStore<unknown>>(
  create: () => Store,
): Store {
  const [store] = useState(create);
  const [, setState] = useState(store.state);
  useLayoutEffect(() => store.subscribe(() => setState(store.state)), [store]);
  useEffect(() => store.start(), [store]);
  return store;
}
