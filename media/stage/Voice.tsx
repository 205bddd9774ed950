import type { VNode } from 'preact';
import { useEffect } from 'preact/hooks';
import { usePlayback } from './playback';

type Props = {
  track: MediaStreamTrack | null;
  /** The device to play on. Null is the system's default. */
  outputId: string | null;
  onBlocked: () => void;
};

/** Sound has elements of its own, so that no change of layout interrupts it. */
export function Voice({ track, outputId, onBlocked }: Props): VNode {
  const audio = usePlayback<HTMLAudioElement>(track, onBlocked);
  useEffect(() => {
    // A browser without `setSinkId` lists no speakers. One that refuses plays on where it was.
    audio.current?.setSinkId?.(outputId ?? '').catch(() => {});
  }, [audio, outputId]);
  return <audio ref={audio} />;
}
