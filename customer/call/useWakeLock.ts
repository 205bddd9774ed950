import { useEffect } from 'preact/hooks';

// The browser releases the lock whenever the page is hidden, and Safari grants it only after a tap.
const CHANCES = ['visibilitychange', 'pointerup', 'keydown'];

/** Keeps the screen on, since a locked phone drops the connection. */
export function useWakeLock(): void {
  useEffect(() => {
    let lock = Promise.resolve<WakeLockSentinel | undefined>(undefined);
    function request(): void {
      lock = lock.then(held =>
        document.hidden || held?.released === false
          ? held
          : navigator.wakeLock?.request('screen').catch(() => undefined),
      );
    }
    request();
    CHANCES.forEach(event => document.addEventListener(event, request));
    return () => {
      CHANCES.forEach(event => document.removeEventListener(event, request));
      void lock.then(held => held?.release());
    };
  }, []);
}
