import type { RefObject } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import type { Size } from '../peer/messages';

const THUMBNAIL_MAX_PX = 340;
/** Layouts pass through small sizes on their way, and each change costs the sender a key frame. */
const SHRINK_DELAY_MS = 1000;

function sizeOf(
  { clientWidth, clientHeight }: HTMLElement,
  pinned: boolean,
): Size {
  if (document.hidden || clientWidth * clientHeight === 0) {
    return 'hidden';
  }
  return pinned || Math.max(clientWidth, clientHeight) > THUMBNAIL_MAX_PX
    ? 'large'
    : 'thumbnail';
}

/**
 * Reports how large an element is really drawn: at once when it grows, and after a pause when it
 * shrinks. A pinned picture is large at any size, since signing cannot be read from a thumbnail.
 */
export function useDrawnSize(
  ref: RefObject<HTMLElement | null>,
  onSize: ((size: Size) => void) | undefined,
  pinned: boolean,
): void {
  const report = useRef(onSize);
  report.current = onSize;

  useEffect(() => {
    const element = ref.current;
    if (!element) {
      return;
    }
    let reported: Size | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const send = (): void => {
      reported = sizeOf(element, pinned);
      report.current?.(reported);
    };
    const measure = (): void => {
      clearTimeout(timer);
      if (reported === 'hidden' || sizeOf(element, pinned) === 'large') {
        send();
      } else {
        timer = setTimeout(send, SHRINK_DELAY_MS);
      }
    };
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    document.addEventListener('visibilitychange', measure);
    measure();
    return () => {
      clearTimeout(timer);
      observer.disconnect();
      document.removeEventListener('visibilitychange', measure);
    };
  }, [ref, pinned]);
}
