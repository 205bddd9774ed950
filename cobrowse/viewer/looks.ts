// What a mirror draws in place of things that it cannot hold.
import { rectOf } from '../common/dom';
import { createMark, raiseMark } from '../common/marks';

const BUBBLE_MS = 5000;

export function drawPlaceholder(element: HTMLElement, label: string): void {
  const words = label.replace(/[<&]/g, sign => `&#${sign.charCodeAt(0)};`);
  const picture = `<svg xmlns="http://www.w3.org/2000/svg"><foreignObject width="100%" height="100%">
    <div xmlns="http://www.w3.org/1999/xhtml" dir="auto" style="display:grid;place-content:center;height:100%;
      padding:0 8px;text-align:center;font:14px system-ui,sans-serif;color:#374151">${words}</div>
    </foreignObject></svg>`;
  element.style.background = `#e5e7eb url("data:image/svg+xml,${encodeURIComponent(
    picture,
  )}")`;
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label);
}

export function drawPicture(canvas: HTMLCanvasElement, picture: string): void {
  if (picture.startsWith('data:image/')) {
    const image = new Image();
    image.onload = () => {
      const context = canvas.getContext('2d');
      context?.clearRect(0, 0, canvas.width, canvas.height);
      context?.drawImage(image, 0, 0);
    };
    image.src = picture;
  }
}

/** The host chose one of several files by its density, which decides the picture's own size. */
export function keepWidth(image: HTMLImageElement, width: number): void {
  const measured = new Image();
  measured.onload = () => {
    if (measured.src === image.src && !image.src.startsWith('data:')) {
      image.srcset = `${image.src.replace(/#.*/, '')} ${
        measured.naturalWidth / width
      }x`;
    }
  };
  measured.src = image.src;
}

const bubble = createMark(
  'video-desk-message',
  `max-width: min(320px, 90vw); padding: 8px 12px; border: 1px solid #9ca3af; border-radius: 6px;
  background: #fff; color: #111827; font: 14px/1.4 system-ui, sans-serif; box-shadow: 0 2px 8px #0004`,
);
let bubbleTimer = 0;

/** As the host's browser shows under a field that is not filled in properly. */
export function showBubble(field: Element, message: string): void {
  bubble.textContent = message;
  bubble.setAttribute('role', 'alert');
  raiseMark(bubble);
  const { left, bottom } = rectOf(field);
  bubble.style.position = 'absolute';
  bubble.style.left = `${
    scrollX + Math.min(left, innerWidth - bubble.offsetWidth)
  }px`;
  bubble.style.top = `${scrollY + bottom + 6}px`;
  clearTimeout(bubbleTimer);
  bubbleTimer = window.setTimeout(() => bubble.remove(), BUBBLE_MS);
}
