import { type RefObject, useLayoutEffect, useRef } from 'react';

/** For a listener that outlives renders. `useEffectEvent` goes stale inside `memo` in React 19.2. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
