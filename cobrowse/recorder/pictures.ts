import { resolveAsset } from '../../protocol/cobrowse/mirrorCss';
import { rectOf } from '../common/dom';
import { refetch } from './assets';

const DRAWING_EVERY_MS = 500;
/** Characters of PNG past which a drawing goes as a photograph would. */
const LARGEST_EXACT = 150_000;

const drawings = new WeakMap<Element, { at: number; picture: string | null }>();
const sprites = new Map<string, Document | null>();
const symbols = new WeakMap<Element, { href: string; symbol: Element }>();

function photograph(canvas: HTMLCanvasElement): string | null {
  try {
    const exact = canvas.toDataURL();
    return exact.length > LARGEST_EXACT
      ? canvas.toDataURL('image/webp', 0.6)
      : exact;
  } catch {
    return null;
  }
}

/** What a canvas shows, at most twice a second. Null if it holds another origin's pixels. */
export function pictureOf(canvas: HTMLCanvasElement): string | null {
  const last = drawings.get(canvas);
  const { top, bottom } = rectOf(canvas);
  const isNear = bottom > -innerHeight && top < 2 * innerHeight;
  if (last && (!isNear || performance.now() - last.at < DRAWING_EVERY_MS)) {
    return last.picture;
  }
  const picture = photograph(canvas);
  drawings.set(canvas, { at: performance.now(), picture });
  return picture;
}

async function loadSprite(url: string): Promise<void> {
  sprites.set(url, null);
  const text = await (await refetch(url)).text();
  sprites.set(url, new DOMParser().parseFromString(text, 'image/svg+xml'));
}

/** A mirror may not `use` a symbol from another file, so it is given a copy. Null until that has loaded. */
export function symbolFor(use: Element, href: string): Element | null {
  const [url, fragment] = resolveAsset(href, use.baseURI) ?? [];
  if (url && !sprites.has(url)) {
    loadSprite(url).catch(() => {});
  }
  const found =
    url && sprites.get(url)?.getElementById(fragment?.slice(1) ?? '');
  if (found && symbols.get(use)?.href !== href) {
    const symbol = found.cloneNode(true) as Element;
    symbol.id = `vd-${symbol.id}`;
    symbols.set(use, { href, symbol });
  }
  return found ? symbols.get(use)?.symbol ?? null : null;
}
