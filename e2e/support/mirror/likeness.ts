import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Frame, Page } from 'playwright-core';
import sharp from 'sharp';

/** Of 255. Smoothing differs by less than this between two drawings of one thing. */
const TOLERANCE = 16;

/** The percentage of pixels that are the same in two pictures of one size. */
export async function samePixels(one: Buffer, other: Buffer) {
  const [a, b] = await Promise.all(
    [one, other].map(png => sharp(png).removeAlpha().raw().toBuffer()),
  );
  let same = 0;
  for (let at = 0; at < a.length; at += 3) {
    same += Number(
      [0, 1, 2].every(by => Math.abs(a[at + by] - b[at + by]) <= TOLERANCE),
    );
  }
  return a.length === b.length ? (300 * same) / a.length : 0;
}

/** The words that a page draws and what its fields hold, through shadow roots and frames. */
export function visibleText(page: Page | Frame): Promise<string> {
  // As a string, since a test runner's compiler adds helpers to named functions.
  return page.evaluate(`(function read(node) {
    if (node.nodeType === 3) {
      const range = node.ownerDocument.createRange();
      range.selectNode(node);
      const isFolded = node.parentElement?.closest('[hidden=until-found]');
      return range.getClientRects().length && !isFolded ? node.data : '';
    }
    if (node.matches?.('input, textarea, select')) {
      if (!node.checkVisibility() || node.matches('[type=password], [type=file]')) return '';
      if (node.matches('[type=checkbox], [type=radio]')) return node.checked ? '[x]' : '[ ]';
      return node.selectedOptions ? [...node.selectedOptions].map(option => option.text).join() : node.value;
    }
    if (node.dataset?.videoDesk) return '';
    const inner = node.shadowRoot ?? node.contentDocument;
    return [...(inner ? [inner] : []), ...Reflect.get(Node.prototype, 'childNodes', node)].map(read).join(' ');
  })(document).replace(/\\s+/g, ' ').trim()`);
}

/** How alike a live page and its mirror look. With SCREENSHOTS set, both are kept under `name`. */
export async function likeness(host: Page, viewer: Page, name: string) {
  // Left as it is, since hiding the caret would write to the live page's fields.
  const pictures = await Promise.all(
    [host, viewer].map(page =>
      page.screenshot({ caret: 'initial', animations: 'disabled' }),
    ),
  );
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    mkdirSync(folder, { recursive: true });
    ['host', 'mirror'].forEach((side, at) =>
      writeFileSync(join(folder, `${name}-${side}.png`), pictures[at]),
    );
  }
  const [hostText, mirrorText] = await Promise.all(
    [host, viewer].map(visibleText),
  );
  return {
    pixels: await samePixels(pictures[0], pictures[1]),
    hostText,
    mirrorText,
  };
}
