import { useEffect } from 'preact/hooks';

/** Keeps the screen on, since a locked phone drops the connection. */
export function useWakeLock(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | null> | undefined;
    // The browser releases the lock whenever the page is hidden, and refuses it on low battery.
    function keepAwake(): void {
      if (!document.hidden) {
        lock = navigator.wakeLock?.request('screen').catch(() => null);
      }
    }
    keepAwake();
    document.addEventListener('visibilitychange', keepAwake);
    return () => {
      document.removeEventListener('visibilitychange', keepAwake);
      void lock?.then(held => held?.release());
    };
  }, []);
}
