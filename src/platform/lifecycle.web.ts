import type { Lifecycle } from './types';

export const lifecycle: Lifecycle = {
  suspendsInBackground: false,
  isForeground: () => !document.hidden,

  // A hidden tab's timers are only slowed.
  keepTimersRunning: () => () => {},

  onForegroundChange(listener) {
    const report = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },

  onNetworkChange(listener) {
    const report = (): void => listener(navigator.onLine);
    if (!navigator.onLine) {
      report();
    }
    addEventListener('online', report);
    addEventListener('offline', report);
    return () => {
      removeEventListener('online', report);
      removeEventListener('offline', report);
    };
  },

  // A hidden tab keeps its socket, so it has nothing to catch up on.
  onBackgroundFetch: () => () => {},
};
