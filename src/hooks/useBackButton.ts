import { useEffect } from 'react';
import { onBackKey } from '../platform/input/keys';
import { useLatest } from './useLatest';

/** While `active`, Android's back button and a browser's Escape do this and nothing else. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const latest = useLatest(onBack);
  useEffect(
    () => (active ? onBackKey(() => latest.current()) : undefined),
    [active, latest],
  );
}
