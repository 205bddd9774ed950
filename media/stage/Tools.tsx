import { camera, navigate } from 'ionicons/icons';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { Tile } from '../../protocol/media';
import type { Spot } from '../../protocol/pointing';
import { Icon } from './Icon';
import { t } from './strings';
import './tools.css';

type Tools = {
  point(spot: Spot): void;
  askForPhoto(ownerId: string): void;
};

export type OverlayProps = {
  tile: Tile;
  open: boolean;
  /** Whose picture has the tools open, if anyone's. */
  onOpen: (id: string | null) => void;
};
type Props = OverlayProps & { tools: Tools };

const OFFERED_MS = 6000;
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-0.05, 0],
  ArrowRight: [0.05, 0],
  ArrowUp: [0, -0.05],
  ArrowDown: [0, 0.05],
};

const within = (fraction: number): number => Math.min(1, Math.max(0, fraction));

/** Lies exactly over the picture, so a tap's place in it is the spot. The arrow keys move it too. */
function PointingSurface({ tools, tile }: Props): VNode {
  const [last, setLast] = useState({ x: 0.5, y: 0.5 });
  function point(x: number, y: number): void {
    const spot = { x: within(x), y: within(y) };
    setLast(spot);
    tools.point({ ownerId: tile.id, ...spot });
  }
  return (
    <button
      type="button"
      class="stage-picture stage-pointing"
      aria-label={t('tools.pointHint')}
      onClick={({ currentTarget, clientX, clientY, detail }) => {
        const { left, top, width, height } =
          currentTarget.getBoundingClientRect();
        return detail === 0
          ? point(last.x, last.y)
          : point((clientX - left) / width, (clientY - top) / height);
      }}
      onKeyDown={({ key }) => {
        const step = ARROWS[key];
        return step && point(last.x + step[0], last.y + step[1]);
      }}
    />
  );
}

/** Point and Take photo, shown on a tap. */
export function ToolsLayer(props: Props): VNode {
  const { tools, tile, open, onOpen } = props;
  const [wantsPointing, setPointing] = useState(false);
  const pointing = open && wantsPointing;
  const show = (shown: boolean): void => {
    setPointing(false);
    onOpen(shown ? tile.id : null);
  };

  useEffect(() => {
    if (open && !pointing) {
      const timer = setInterval(
        () =>
          document.querySelector('.stage-tools :focus-visible') || onOpen(null),
        OFFERED_MS,
      );
      return () => clearInterval(timer);
    }
  }, [open, pointing, onOpen]);
  // With no picture to point at, nothing is left to keep large.
  useEffect(() => () => onOpen(null), [onOpen]);

  return (
    <>
      {pointing ? (
        <PointingSurface {...props} />
      ) : (
        <button
          type="button"
          class="stage-tap"
          aria-label={t('tools.show', { name: tile.displayName })}
          aria-expanded={open}
          onClick={() => show(!open)}
        />
      )}
      {open && (
        <div class="stage-tools">
          <button
            type="button"
            aria-pressed={pointing}
            onClick={() => (pointing ? show(false) : setPointing(true))}
          >
            <Icon src={navigate} />
            <span>{t('tools.point')}</span>
          </button>
          {tile.kind !== 'agent' && (
            <button type="button" onClick={() => tools.askForPhoto(tile.id)}>
              <Icon src={camera} />
              <span>{t('tools.photo')}</span>
            </button>
          )}
        </div>
      )}
    </>
  );
}
