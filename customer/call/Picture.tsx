import type { ComponentChildren, JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { t } from '../strings';
import './picture.css';

/** How far across and down the room that it has to move in. */
type Place = { x: number; y: number };

const [TOP, BOTTOM] = [0.18, 0.82];
const DRAG_FROM_PX = 6;

const within = (fraction: number): number => Math.min(1, Math.max(0, fraction));

function nextCorner({ x, y }: Place): Place {
  const [right, low] = [x > 0.5, y > 0.5];
  return { x: low ? 0 : 1, y: right ? BOTTOM : TOP };
}

/** The stage's place. Where it floats over a shared thing, a drag or a tap moves it. */
export function Picture({
  children,
}: {
  children: ComponentChildren;
}): JSX.Element {
  const [place, setPlace] = useState<Place>({ x: 1, y: BOTTOM });
  const grip = useRef<{ from: Place; at: Place; dragged: boolean }>(null);

  function drag({
    currentTarget,
    clientX,
    clientY,
    pointerId,
  }: PointerEvent): void {
    const handle = currentTarget as HTMLElement;
    const room = handle.closest('.call')?.querySelector('.panel:not([hidden])');
    if (!grip.current || !room || !handle.hasPointerCapture(pointerId)) {
      return;
    }
    const { from, at } = grip.current;
    const [across, down] = [clientX - at.x, clientY - at.y];
    grip.current.dragged ||= Math.hypot(across, down) > DRAG_FROM_PX;
    if (grip.current.dragged) {
      setPlace({
        x: within(from.x + across / (room.clientWidth - handle.clientWidth)),
        y: within(from.y + down / (room.clientHeight - handle.clientHeight)),
      });
    }
  }

  return (
    <div
      class="picture"
      data-low={place.y > 0.5}
      style={{ '--x': place.x, '--y': place.y }}
    >
      {children}
      <button
        class="picture-handle"
        aria-label={t('movePicture')}
        onPointerDown={({ currentTarget, pointerId, clientX, clientY }) => {
          currentTarget.setPointerCapture(pointerId);
          grip.current = {
            from: place,
            at: { x: clientX, y: clientY },
            dragged: false,
          };
        }}
        onPointerMove={drag}
        onClick={({ detail }) =>
          (detail === 0 || !grip.current?.dragged) && setPlace(nextCorner)
        }
      />
    </div>
  );
}
