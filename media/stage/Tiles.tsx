import { desktop } from 'ionicons/icons';
import type { VNode } from 'preact';
import { useMemo, useRef, useState } from 'preact/hooks';
import type { CameraState, StageLayout } from '../../protocol/media';
import type { Point } from '../../protocol/pointing';
import type { MediaEngine, Scene } from '../MediaEngine';
import { arrange, type Arrangement, type Shape } from './arrange';
import { Icon } from './Icon';
import { MicrophoneLevel } from './MicrophoneLevel';
import { keyOf, type Picture, picturesOf, ranksOf, SELF } from './pictures';
import { t } from './strings';
import { Tile, type TileProps } from './Tile';
import type { OverlayProps } from './Tools';
import { useRecent } from './useRecent';
import { useSize } from './useSize';

export type TilesProps = {
  engine: MediaEngine;
  layout?: StageLayout;
  /** The newest point. Each new object is drawn for a while. */
  point?: Point | null;
  /** Draws the tools over a large picture. Only agents have them. */
  tools?: (props: OverlayProps) => VNode;
};
type Props = TilesProps & { scene: Scene; onBlocked: () => void };

const USUAL_ASPECT = 16 / 9;
const MOST_PINNED = 2;
const POINT_SHOWN_MS = 5000;
/** Longer than the point, so that a picture does not shrink between one point and the next. */
const POINTED_LARGE_MS = 20_000;
/** A stage of less area than this floats over something else, and shows only who is large. */
const GLIMPSE_AREA = 40_000;

const cameraMark = (camera: CameraState): string | null =>
  camera === 'on' ? null : t(`camera.${camera}`);

const keyPointedAt = (point: Point | null): string | null =>
  point && (point.own ? SELF : keyOf('camera', point.ownerId));

/** In percentages, so that a tile follows the stage before it is arranged again. */
function useStyles(
  shapes: Shape[],
  width: number,
  height: number,
): Map<string, TileProps['style']> {
  const signature = JSON.stringify(shapes);
  return useMemo(() => {
    const all: Shape[] = JSON.parse(signature);
    const stage = { x: 0, y: 0, width: width || 1, height: height || 1 };
    const boxes: Arrangement =
      all.length === 1 ? new Map([[all[0]!.key, stage]]) : arrange(all, stage);
    return new Map(
      [...boxes].map(([key, box]) => [
        key,
        {
          insetInlineStart: `${(100 * box.x) / stage.width}%`,
          top: `${(100 * box.y) / stage.height}%`,
          width: `${(100 * box.width) / stage.width}%`,
          height: `${(100 * box.height) / stage.height}%`,
        },
      ]),
    );
  }, [signature, width, height]);
}

/** Everyone's picture, whole, at the size that its part in the call earns it. */
export function Tiles({
  engine,
  scene,
  layout,
  point = null,
  tools,
  onBlocked,
}: Props): VNode {
  const root = useRef<HTMLDivElement>(null);
  const { width, height } = useSize(root);
  const [aspects, setAspects] = useState<Record<string, number>>({});
  const [pinnedKeys, setPinnedKeys] = useState<string[]>([]);
  const [toolsId, setToolsId] = useState<string | null>(null);
  const shownPoint = useRecent(point, POINT_SHOWN_MS);
  const lastPoint = useRecent(point, POINTED_LARGE_MS);

  const { mode, tracks, status, state } = scene;
  const glimpse = width * height < GLIMPSE_AREA;
  const pointedKey = keyPointedAt(glimpse ? shownPoint : lastPoint);
  const pictures = picturesOf(scene);
  const drawn = pictures.filter(
    ({ source }) => !glimpse || source !== 'screen',
  );
  const pinned = pinnedKeys.filter(key =>
    pictures.some(each => each.key === key),
  );
  // Whoever holds a rear camera has to see what it is aimed at.
  const aiming =
    !glimpse && tracks.camera?.getSettings().facingMode === 'environment';
  const ranks = ranksOf(
    drawn,
    [
      ...pinned,
      pointedKey,
      toolsId && keyOf('camera', toolsId),
      aiming ? SELF : null,
    ],
    scene.speakerId,
  );
  const aspectOf = (key: string): number => aspects[key] ?? USUAL_ASPECT;
  const shapes = drawn
    .map(({ key }, index) => ({
      key,
      aspect: aspectOf(key),
      rank: ranks[index]!,
    }))
    .filter(
      ({ rank }) => rank !== 'small' || !(glimpse || layout === 'fullscreen'),
    );
  const styles = useStyles(shapes, width, height);
  const leftOut = shapes.filter(({ key }) => key !== SELF && !styles.has(key));
  const mayPin = pictures.length > 2 && layout !== 'fullscreen' && !glimpse;

  function togglePin(key: string): void {
    setPinnedKeys(
      pinned.includes(key)
        ? pinned.filter(other => other !== key)
        : [...pinned, key].slice(-MOST_PINNED),
    );
  }

  function draw({ key, source, person }: Picture): VNode {
    const rank = shapes.find(shape => shape.key === key)?.rank ?? 'small';
    const common = {
      source,
      style: styles.get(key),
      featured: rank !== 'small',
      aspect: aspectOf(key),
      point: keyPointedAt(shownPoint) === key ? shownPoint : null,
      onAspect: (aspect: number) =>
        setAspects(known => ({ ...known, [key]: aspect })),
      onBlocked,
    };
    if (!person) {
      return (
        <Tile
          key={key}
          {...common}
          name={t('you')}
          track={tracks.camera}
          mark={
            cameraMark(status.camera) ?? (tracks.camera ? null : t('starting'))
          }
          mirrored={!scene.showsThings}
          muted={status.muted}
          quality={scene.quality}
        >
          {state.screen && <Icon src={desktop} label={t('sharing')} />}
          {mode === 'preview' && tracks.microphone && !status.muted && (
            <MicrophoneLevel track={tracks.microphone} />
          )}
        </Tile>
      );
    }
    const { id, displayName, kind, path, camera, muted, quality } = person.tile;
    const pathMark = path === 'connected' ? null : t(`path.${path}`);
    const isPinned = pinned.includes(key);
    const apartMark = t(kind === 'agent' ? 'apart.agent' : 'apart.other');
    const mark =
      pathMark ?? (person.tile.apart ? apartMark : cameraMark(camera));
    const about: Pick<TileProps, 'name' | 'mark'> & Partial<TileProps> =
      source === 'screen'
        ? { name: t('screenOf', { name: displayName }), mark: pathMark }
        : {
            name: displayName,
            mark,
            role: t(`role.${kind}`),
            muted,
            quality,
            speaking: scene.people.length > 1 && scene.talkingIds.includes(id),
            pinned: isPinned,
            onPin:
              mayPin || (isPinned && !glimpse)
                ? () => togglePin(key)
                : undefined,
            overlay:
              tools &&
              common.featured &&
              !mark &&
              tools({
                tile: person.tile,
                open: toolsId === id,
                onOpen: setToolsId,
              }),
          };
    return (
      <Tile
        key={key}
        {...common}
        {...about}
        track={person.tracks[source]}
        onSize={size => engine.want(id, source, size)}
      />
    );
  }

  return (
    <div ref={root} class="stage-tiles" data-mode={mode} data-glimpse={glimpse}>
      {pictures.map(draw)}
      {leftOut.length > 0 && <bdi class="stage-more">+{leftOut.length}</bdi>}
    </div>
  );
}
