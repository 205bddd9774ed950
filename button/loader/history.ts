import type { FramedEntry } from '../contract';

/**
 * Pages that were shown under a call are, to the browser, entries of one document. After a reload
 * their frame is gone, and Back or Forward among them would change nothing but the address.
 */
export function reloadFramedEntries(): void {
  const loaded = location.href;
  const firstPage = (history.state as FramedEntry)?.videoDesk?.firstPage;
  addEventListener('popstate', () => {
    const framed = (history.state as FramedEntry)?.videoDesk;
    const isOrphan = framed
      ? framed.holder !== performance.timeOrigin
      : location.href === firstPage;
    if (isOrphan && location.href !== loaded) {
      location.reload();
    }
  });
}
