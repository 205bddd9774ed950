// A mirror is a stranger's content. The viewer's policy stops scripts and most requests, and
// these lists stop the rest, such as a `preconnect` or a frame.
import { rewriteCss } from '../../protocol/cobrowse/mirrorCss';
import { ASSET_ID } from '../../protocol/cobrowse/mirrorLimits';
import { NAMESPACES } from '../common/content';
import { PLAIN, WORDED, words } from '../common/vocabulary';

const HTML =
  words(`html head body style link template slot a abbr address article
  aside audio b bdi bdo big blockquote br button canvas caption center cite code
  col colgroup data datalist dd del details dfn dialog div dl dt em fieldset
  figcaption figure font footer form h1 h2 h3 h4 h5 h6 header hgroup hr i img input
  ins kbd label legend li main mark menu meter nav nobr ol optgroup option output
  p picture pre progress q rp rt ruby s samp search section select small span
  strike strong sub summary sup table tbody td textarea tfoot th thead time tr tt
  u ul var video wbr`);
const FOREIGN: Record<string, Set<string>> = {
  svg: words(`svg g a defs symbol use switch style desc path rect circle ellipse line
    polyline polygon text tspan textPath image foreignObject clipPath mask marker
    pattern linearGradient radialGradient stop filter feBlend feColorMatrix
    feComposite feDropShadow feFlood feGaussianBlur feMerge feMergeNode feOffset`),
  math: words(`math semantics annotation mrow mi mn mo ms mtext mspace mfrac msqrt
    mroot msub msup msubsup munder mover munderover mtable mtr mtd mstyle mpadded`),
};
/** No custom element is ever defined here, so one has no behaviour. */
const CUSTOM_TAG = /^[a-z][a-z\d]*-[a-z\d._-]*$/;
/** HTML keeps such names free for authors, as with `data-state` and `_ngcontent-c1`. */
const AUTHORS_NAME = /^(_|[a-z\d]+-)[\w-]*$/;

export function createAllowed(tag: string): Element {
  const [prefix = '', name = ''] = tag.split(':');
  if (Object.keys(FOREIGN).includes(prefix)) {
    const fallback = prefix === 'svg' ? 'desc' : 'mrow';
    return document.createElementNS(
      NAMESPACES[prefix] ?? null,
      FOREIGN[prefix]?.has(name) ? name : fallback,
    );
  }
  const element = document.createElement(
    HTML.has(tag) || CUSTOM_TAG.test(tag) ? tag : 'span',
  );
  if (element instanceof HTMLLinkElement) {
    element.rel = 'stylesheet';
  } else if (element.matches('input, textarea, select')) {
    // What this person's browser remembers is not for the host's page.
    element.setAttribute('autocomplete', 'off');
  }
  return element;
}

function assetAddress(name: string, assetBase: string): string {
  const [id = ''] = name.split('#');
  if (ASSET_ID.test(id)) {
    return assetBase + name;
  }
  return /^data:/i.test(name) ? name : '';
}

export const allowedCss = (css: string, assetBase: string): string =>
  rewriteCss(css, name => assetAddress(name, assetBase));

/** What an attribute may be set to here. Null if it may not be set. */
export function allowedValue(
  element: Element,
  name: string,
  value: string,
  assetBase: string,
): string | null {
  const { localName } = element;
  const asset = (): string | null => assetAddress(value, assetBase) || null;
  switch (name) {
    case 'style':
      return allowedCss(value, assetBase);
    case 'src':
      return element.matches('img, input') ? asset() : null;
    case 'href':
      if (element.matches('link, image')) {
        return asset();
      }
      return localName !== 'a' && value.startsWith('#') ? value : '#';
    case 'popover':
      return 'manual';
    case 'id':
    case 'name':
      // Such a name would hide a property of its form, or of the document.
      return value in Node.prototype ||
        (name === 'name' && element.matches('img, form'))
        ? null
        : value;
  }
  const isInert =
    PLAIN.has(name) ||
    WORDED.has(name) ||
    name === 'value' ||
    AUTHORS_NAME.test(name) ||
    (CUSTOM_TAG.test(localName) &&
      /^(?!on|autofocus|contenteditable)[a-z]+$/.test(name));
  return isInert ? value : null;
}
