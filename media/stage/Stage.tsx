import type { VNode } from 'preact';
import { useCallback, useRef, useState } from 'preact/hooks';
import type { CameraState, StageLayout } from '../../protocol/media';
import type { MediaEngine, Scene } from '../MediaEngine';
import type { Person } from '../Mesh';
import type { VideoSource } from '../peer/messages';
import { Icon } from './Icon';
import { MicrophoneLevel } from './MicrophoneLevel';
import { Notices } from './Notices';
import './layout.css';
import './marks.css';
import { t } from './strings';
import { Tile } from './Tile';
import { useScene } from './useMediaState';
import { Voice } from './Voice';

type Props = { engine: MediaEngine; layout?: StageLayout };
type Picture = { key: string; person: Person; source: VideoSource };

const cameraMark = (camera: CameraState): string | null =>
  camera === 'on' ? null : t(`camera.${camera}`);

function picturesOf({ people }: Scene): Picture[] {
  return people.flatMap(person => {
    const sources: VideoSource[] = person.tile.sharingScreen
      ? ['camera', 'screen']
      : ['camera'];
    return sources.map(source => ({
      key: `${source} ${person.tile.id}`,
      person,
      source,
    }));
  });
}

function markOf({ person: { tile }, source }: Picture): string | null {
  if (tile.path !== 'connected') {
    return t(`path.${tile.path}`);
  }
  return source === 'camera' ? cameraMark(tile.camera) : null;
}

/** Draws a call of one to six, or the preview before it. It fills its parent. */
export function Stage({ engine, layout = 'tiles' }: Props): VNode {
  const scene = useScene(engine);
  const root = useRef<HTMLElement>(null);
  const [pinnedKey, setPinnedKey] = useState<string | null>(null);
  const [blocked, setBlocked] = useState(false);
  const onBlocked = useCallback(() => setBlocked(true), []);

  const { mode, people, tracks, status, state } = scene;
  const pictures = picturesOf(scene);
  const featured =
    pictures.find(({ key }) => key === pinnedKey) ??
    pictures.find(({ source }) => source === 'screen') ??
    pictures.find(({ person }) => person.tile.id === scene.speakerId);
  const several = pictures.length > 1;

  function playAll(): void {
    setBlocked(false);
    root.current
      ?.querySelectorAll<HTMLMediaElement>('audio, video')
      .forEach(element => element.play().catch(() => {}));
  }

  function drawPicture(picture: Picture): VNode {
    const { key, person, source } = picture;
    const { id, displayName, kind, muted, quality } = person.tile;
    const pinned = several && key === pinnedKey;
    const about =
      source === 'screen'
        ? { name: t('screenOf', { name: displayName }) }
        : { name: displayName, role: t(`role.${kind}`), muted, quality };
    return (
      <Tile
        key={key}
        {...about}
        source={source}
        track={person.tracks[source]}
        mark={markOf(picture)}
        uncropped={source === 'screen' || person.uncropped}
        featured={picture === featured}
        speaking={
          people.length > 1 && source === 'camera' && id === scene.speakerId
        }
        pinned={pinned}
        onPin={
          several && layout === 'tiles'
            ? () => setPinnedKey(pinned ? null : key)
            : undefined
        }
        onSize={size => engine.want(id, source, size)}
        onBlocked={onBlocked}
      />
    );
  }

  return (
    <section
      ref={root}
      class="stage"
      aria-label={t('label')}
      data-layout={layout}
    >
      <div
        class="stage-tiles"
        data-several={several}
        data-crowded={pictures.length > 3}
        style={{
          '--thumbnails': pictures.length,
          '--rows-of-three': Math.ceil(pictures.length / 3),
        }}
      >
        {pictures.map(drawPicture)}
        {mode !== 'idle' && (
          <Tile
            key="self"
            source="self"
            name={t('you')}
            track={tracks.camera}
            mark={
              cameraMark(status.camera) ??
              (tracks.camera ? null : t('starting'))
            }
            uncropped={status.uncropped}
            featured={!featured}
            muted={status.muted}
            quality={scene.quality}
            onBlocked={onBlocked}
          >
            {state.screen && <Icon name="desktop" label={t('sharing')} />}
            {mode === 'preview' && tracks.microphone && !status.muted && (
              <MicrophoneLevel track={tracks.microphone} />
            )}
          </Tile>
        )}
      </div>
      {people.map(person => (
        <Voice
          key={person.tile.id}
          track={person.tracks.microphone}
          outputId={state.devices.speaker.current}
          onBlocked={onBlocked}
        />
      ))}
      <Notices scene={scene} onRetry={() => engine.retryDevices()} />
      {blocked && mode === 'live' && (
        <button type="button" class="stage-play" onClick={playAll}>
          <Icon name="volume" />
          {t('tapToPlay')}
        </button>
      )}
    </section>
  );
}
