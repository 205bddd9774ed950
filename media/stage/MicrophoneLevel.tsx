import { mic } from 'ionicons/icons';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { watchLoudness } from '../capture/loudness';
import { Icon } from './Icon';
import { t } from './strings';

const FALL = 0.8;

export function MicrophoneLevel({ track }: { track: MediaStreamTrack }): VNode {
  const [percent, setPercent] = useState(0);

  useEffect(
    () =>
      watchLoudness(track, peak =>
        // The square root lifts quiet speech to where it can be seen.
        setPercent(last =>
          Math.floor(Math.max(100 * Math.sqrt(Math.min(1, peak)), last * FALL)),
        ),
      ),
    [track],
  );

  return (
    <>
      <Icon src={mic} />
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
