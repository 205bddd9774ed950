import type { ComponentChildren, VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import type { Quality } from '../../protocol/media';
import type { Size } from '../peer/messages';
import { Icon } from './Icon';
import { initialsOf } from './initials';
import { usePlayback } from './playback';
import { t } from './strings';
import { useDrawnSize } from './useDrawnSize';

export type TileProps = {
  source: 'self' | 'camera' | 'screen';
  name: string;
  role?: string;
  track: MediaStreamTrack | null;
  /** Says why there is no picture, and covers what is left of it. */
  mark: string | null;
  uncropped: boolean;
  featured: boolean;
  muted?: boolean;
  speaking?: boolean;
  quality?: Quality;
  pinned?: boolean;
  onPin?: () => void;
  onSize?: (size: Size) => void;
  onBlocked: () => void;
  children?: ComponentChildren;
};

export function Tile(props: TileProps): VNode {
  const {
    source,
    name,
    role,
    mark,
    quality = 'unknown',
    pinned = false,
    onPin,
  } = props;
  const box = useRef<HTMLDivElement>(null);
  const video = usePlayback<HTMLVideoElement>(props.track, props.onBlocked);
  const [upright, setUpright] = useState(false);
  useDrawnSize(box, props.onSize);

  return (
    <div
      ref={box}
      class="stage-tile"
      role="group"
      aria-label={name}
      data-source={source}
      data-featured={props.featured}
      data-speaking={props.speaking}
      data-uncropped={props.uncropped}
      data-upright={upright}
    >
      <video
        ref={video}
        muted
        playsInline
        aria-hidden
        onResize={({ currentTarget }) =>
          setUpright(currentTarget.videoHeight > currentTarget.videoWidth)
        }
      />
      {mark && (
        <div class="stage-mark">
          <span class="stage-initials" aria-hidden>
            {initialsOf(name)}
          </span>
          {mark}
        </div>
      )}
      <div class="stage-label">
        {pinned && <Icon name="pin" label={t('pinned')} />}
        {props.muted && <Icon name="micOff" label={t('muted')} />}
        <bdi class="stage-name">{name}</bdi>
        {role && <span class="stage-role">{role}</span>}
        {quality !== 'unknown' && (
          <span
            class="stage-bars"
            data-quality={quality}
            role="img"
            aria-label={t(`quality.${quality}`)}
            title={t(`quality.${quality}`)}
          >
            <i />
            <i />
            <i />
          </span>
        )}
        {props.children}
      </div>
      {onPin && (
        <button
          type="button"
          class="stage-pin"
          aria-label={t('pin', { name })}
          aria-pressed={pinned}
          onClick={onPin}
        />
      )}
    </div>
  );
}
