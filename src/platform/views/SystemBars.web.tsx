import { useEffect, useEffectEvent } from 'react';
import type { SystemBarsProps } from '../types';

export function SystemBars({ hidden, onShown }: SystemBarsProps): null {
  const onChange = useEffectEvent(
    () => document.fullscreenElement || onShown?.(),
  );
  useEffect(() => {
    if (!hidden || !document.fullscreenEnabled) {
      return;
    }
    // If the browser refuses, the layout still fills its window.
    document.documentElement.requestFullscreen().catch(() => {});
    const listener = (): unknown => onChange();
    document.addEventListener('fullscreenchange', listener);
    return () => {
      document.removeEventListener('fullscreenchange', listener);
      if (document.fullscreenElement) {
        void document.exitFullscreen();
      }
    };
  }, [hidden]);
  return null;
}
