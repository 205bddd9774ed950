import { desktop, volumeHigh } from 'ionicons/icons';
import type { VNode } from 'preact';
import { useCallback, useRef, useState } from 'preact/hooks';
import { Icon } from './Icon';
import { Notices } from './Notices';
import './layout.css';
import './marks.css';
import { t } from './strings';
import { Tiles, type TilesProps } from './Tiles';
import { useScene } from './useMediaState';
import { Voice } from './Voice';

/** Draws a call of one to six, or the preview before it. It fills its parent. */
export function Stage(props: TilesProps): VNode {
  const { engine, layout = 'tiles' } = props;
  const scene = useScene(engine);
  const root = useRef<HTMLElement>(null);
  const [blocked, setBlocked] = useState(false);
  const onBlocked = useCallback(() => setBlocked(true), []);

  const { mode, people, state } = scene;

  function playAll(): void {
    setBlocked(false);
    root.current
      ?.querySelectorAll<HTMLMediaElement>('audio, video')
      .forEach(element => element.play().catch(() => {}));
  }

  return (
    <section
      ref={root}
      class="stage"
      aria-label={t('label')}
      data-layout={layout}
    >
      <Tiles {...props} scene={scene} onBlocked={onBlocked} />
      {people.map(person => (
        <Voice
          key={person.tile.id}
          track={person.tracks.microphone}
          outputId={state.devices.speaker.current}
          onBlocked={onBlocked}
        />
      ))}
      <Notices scene={scene} onRetry={() => engine.retryDevices()} />
      {layout === 'fullscreen' && state.screen && (
        <p class="stage-sharing">
          <Icon src={desktop} />
          {t('sharing')}
        </p>
      )}
      {blocked && mode === 'live' && (
        <button type="button" class="stage-play" onClick={playAll}>
          <Icon src={volumeHigh} />
          {t('tapToPlay')}
        </button>
      )}
    </section>
  );
}
