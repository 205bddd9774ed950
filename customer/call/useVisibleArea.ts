import { useEffect } from 'preact/hooks';

/**
 * Tells the styles what the keyboard leaves of the screen. Safari does not shrink the page for it,
 * but scrolls the top, and the faces with it, out of view.
 */
export function useVisibleArea(): void {
  useEffect(() => {
    const viewport = visualViewport!;
    const { style } = document.documentElement;
    function follow(): void {
      const covered = viewport.scale === 1 && viewport.height < innerHeight - 1;
      style.setProperty(
        '--visible-top',
        covered ? `${viewport.offsetTop}px` : '',
      );
      style.setProperty(
        '--visible-height',
        covered ? `${viewport.height}px` : '',
      );
    }
    const listening = new AbortController();
    for (const name of ['resize', 'scroll']) {
      viewport.addEventListener(name, follow, { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
}
