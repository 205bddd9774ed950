import type { RefObject } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

/** Plays a track in the element that gets the ref, and says if the browser wants a tap first. */
export function usePlayback<Element extends HTMLMediaElement>(
  track: MediaStreamTrack | null,
  onBlocked: () => void,
): RefObject<Element | null> {
  const ref = useRef<Element>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element || !track) {
      return;
    }
    const play = (): void => {
      element
        .play()
        .catch(
          (error: Error) => error.name === 'NotAllowedError' && onBlocked(),
        );
    };
    element.srcObject = new MediaStream([track]);
    // A phone pauses media for an interruption, and does not start it again.
    element.onpause = play;
    play();
    return () => {
      element.onpause = null;
      element.srcObject = null;
    };
  }, [track, onBlocked]);
  return ref;
}
