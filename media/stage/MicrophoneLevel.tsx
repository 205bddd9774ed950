import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Icon } from './Icon';
import { t } from './strings';

const REFRESH_MS = 80;
const FALL = 0.8;

export function MicrophoneLevel({ track }: { track: MediaStreamTrack }): VNode {
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      const peak = samples.reduce(
        (most, sample) => Math.max(most, Math.abs(sample)),
        0,
      );
      // The square root lifts quiet speech to where it can be seen.
      setPercent(last =>
        Math.floor(Math.max(100 * Math.sqrt(Math.min(1, peak)), last * FALL)),
      );
    }, REFRESH_MS);
    return () => {
      clearInterval(timer);
      context.close();
    };
  }, [track]);

  return (
    <>
      <Icon name="mic" />
      <span
        class="stage-level"
        role="meter"
        aria-label={t('level')}
        aria-valuenow={percent}
      >
        <i style={{ transform: `scaleX(${percent / 100})` }} />
      </span>
    </>
  );
}
