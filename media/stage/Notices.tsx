import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { Scene } from '../MediaEngine';
import { brokenPair } from './brokenPair';
import { t } from './strings';

const NEWS_MS = 5000;

/** Who has just joined or left. Those who were there at the start are no news. */
function useComingsAndGoings({ mode, state: { tiles } }: Scene): string[] {
  const [news, setNews] = useState<string[]>([]);
  const before = useRef<typeof tiles | null>(null);

  useEffect(() => {
    const earlier = before.current;
    before.current = mode === 'live' ? tiles : null;
    if (!earlier || !before.current) {
      return;
    }
    const tell = (
      key: 'joined' | 'left',
      among: typeof tiles,
      notAmong: typeof tiles,
    ): string[] =>
      among
        .filter(tile => !notAmong.some(({ id }) => id === tile.id))
        .map(({ displayName }) => t(key, { name: displayName }));
    const lines = [
      ...tell('joined', tiles, earlier),
      ...tell('left', earlier, tiles),
    ];
    if (lines.length > 0) {
      setNews(shown => [...shown, ...lines]);
      setTimeout(() => setNews(shown => shown.slice(lines.length)), NEWS_MS);
    }
  }, [mode, tiles]);

  return news;
}

function connectionTroubles({ people, quality }: Scene): string[] {
  const failures = people.flatMap(({ tile, failure }) =>
    failure ? [t(`failure.${failure}`, { name: tile.displayName })] : [],
  );
  const poor = people
    .filter(({ tile }) => tile.quality === 'poor')
    .map(({ tile }) =>
      t(quality === 'poor' ? 'poor.shared' : 'poor.theirs', {
        name: tile.displayName,
      }),
    );
  const own = quality === 'poor' && poor.length === 0 ? [t('poor.own')] : [];
  const pair = brokenPair(people);
  const cutOff = pair ? [t('cutOff', pair)] : [];
  // Five failures have one cause, and would cover the stage.
  return [...failures.slice(0, 1), ...cutOff, ...own, ...poor.slice(0, 1)];
}

type Props = { scene: Scene; onRetry: () => void };

export function Notices({ scene, onRetry }: Props): VNode {
  const { cameraFault, microphoneFault } = scene.state;
  const faults = [
    cameraFault && t(`cameraFault.${cameraFault}`),
    microphoneFault && t(`microphoneFault.${microphoneFault}`),
  ].filter(Boolean);
  const hint = scene.microphoneHint;
  const lines = [
    ...(hint ? [t(`microphoneHint.${hint}`)] : []),
    ...connectionTroubles(scene),
    ...useComingsAndGoings(scene),
  ];

  return (
    <div class="stage-notices" role="status">
      {faults.length > 0 && (
        <p>
          <span>{faults.join(' ')}</span>
          <button type="button" onClick={onRetry}>
            {t('retry')}
          </button>
        </p>
      )}
      {lines.map(line => (
        <p key={line}>{line}</p>
      ))}
    </div>
  );
}
