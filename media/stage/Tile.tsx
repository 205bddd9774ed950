import { micOff, pin } from 'ionicons/icons';
import type { ComponentChildren, VNode } from 'preact';
import { useRef } from 'preact/hooks';
import type { Quality } from '../../protocol/media';
import type { Point } from '../../protocol/pointing';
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
  /** Its place on the stage. Without one it is not drawn. */
  style: Record<string, string> | undefined;
  aspect: number;
  /** Says why there is no picture, and covers what is left of it. */
  mark: string | null;
  point: Point | null;
  featured: boolean;
  mirrored?: boolean;
  muted?: boolean;
  speaking?: boolean;
  quality?: Quality;
  pinned?: boolean;
  overlay?: ComponentChildren;
  onPin?: () => void;
  onSize?: (size: Size) => void;
  onAspect: (aspect: number) => void;
  onBlocked: () => void;
  /** More for its label. */
  children?: ComponentChildren;
};

function PointMark({ point }: { point: Point }): VNode {
  return (
    <span
      class="stage-point"
      role="img"
      aria-label={t('pointedBy', { name: point.byName })}
      style={{ left: `${100 * point.x}%`, top: `${100 * point.y}%` }}
    />
  );
}

export function Tile(props: TileProps): VNode {
  const {
    name,
    role,
    mark,
    point,
    aspect,
    quality = 'unknown',
    pinned = false,
    onPin,
  } = props;
  const box = useRef<HTMLDivElement>(null);
  const video = usePlayback<HTMLVideoElement>(props.track, props.onBlocked);
  useDrawnSize(box, props.onSize, pinned);

  return (
    <div
      ref={box}
      class="stage-tile"
      role="group"
      aria-label={name}
      hidden={!props.style}
      style={{ ...props.style, '--aspect': aspect }}
      data-source={props.source}
      data-featured={props.featured}
      data-speaking={props.speaking}
      data-upright={aspect < 1}
    >
      <div class="stage-picture" data-mirrored={props.mirrored}>
        <video
          ref={video}
          muted
          playsInline
          aria-hidden
          onResize={({ currentTarget: { videoWidth, videoHeight } }) =>
            videoHeight > 0 && props.onAspect(videoWidth / videoHeight)
          }
        />
        {point && <PointMark key={`${point.x} ${point.y}`} point={point} />}
      </div>
      {mark && (
        <div class="stage-mark">
          <span class="stage-initials" aria-hidden>
            {initialsOf(name)}
          </span>
          {mark}
        </div>
      )}
      {props.overlay}
      <div class="stage-label">
        {props.muted && <Icon src={micOff} warning label={t('muted')} />}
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
          title={t('pin', { name })}
          aria-pressed={pinned}
          onClick={onPin}
        >
          <span>
            <Icon src={pin} />
            {pinned && <span aria-hidden>{t('pinned')}</span>}
          </span>
        </button>
      )}
    </div>
  );
}
