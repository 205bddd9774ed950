import css from './movable.css?inline';

/** As `--margin` in the stylesheet. */
const MARGIN = 12;
/** A finger that moves less than this has tapped. */
const TAP_PIXELS = 6;

const clamp = (share: number): number => Math.min(1, Math.max(0, share));

/** Where a floating box is, as a share of the room that it has on each axis. */
export class Movable {
  static readonly css = css;
  private x = 0;
  private y = 0;
  private readonly box: HTMLElement;

  constructor(box: HTMLElement, x: number, y: number) {
    this.box = box;
    this.moveTo(x, y);
  }

  /** Anticlockwise, for those who cannot drag. */
  toNextCorner(): void {
    this.moveTo(Math.round(this.y), 1 - Math.round(this.x));
  }

  dragBy(handle: HTMLElement, onTap?: () => void): void {
    const { box } = this;
    let dragged = false;
    handle.onpointerdown = down => {
      const { x, y } = this;
      const room = (whole: number, own: number): number =>
        Math.max(1, whole - own - 2 * MARGIN);
      dragged = false;
      handle.setPointerCapture(down.pointerId);
      handle.onpointermove = ({ clientX, clientY }) => {
        const [across, along] = [
          clientX - down.clientX,
          clientY - down.clientY,
        ];
        dragged ||= Math.hypot(across, along) > TAP_PIXELS;
        if (dragged) {
          box.classList.add('dragged');
          this.moveTo(
            x + across / room(innerWidth, box.offsetWidth),
            y + along / room(innerHeight, box.offsetHeight),
          );
        }
      };
    };
    handle.onlostpointercapture = () => {
      handle.onpointermove = null;
      box.classList.remove('dragged');
    };
    handle.onclick = () => dragged || onTap?.();
  }

  private moveTo(x: number, y: number): void {
    this.x = clamp(x);
    this.y = clamp(y);
    this.box.style.setProperty('--x', String(this.x));
    this.box.style.setProperty('--y', String(this.y));
  }
}
