import { useEffect } from 'react';
import type { SystemBarsProps } from './types';

export function SystemBars({ hidden }: SystemBarsProps): null {
  useEffect(() => {
    if (!hidden || !document.fullscreenEnabled) {
      return;
    }
    // If the browser refuses, the layout still fills its window.
    document.documentElement.requestFullscreen().catch(() => {});
    return () => {
      if (document.fullscreenElement) {
        void document.exitFullscreen();
      }
    };
  }, [hidden]);
  return null;
}
