import { MASK, NAMESPACES, ROOT } from '../common/content';
import {
  childNodesOf,
  type Field,
  isElement,
  isField,
  isToggle,
  type Root,
  rootIn,
} from '../common/dom';
import { words } from '../common/vocabulary';
import type { Assets } from './assets';
import { attributesOf, statesOf } from './attributes';
import { addStyle, computedCss, copyStyle } from './inlineStyle';
import { describeKind } from './kinds';
import { isPrivate, type Masks } from './masks';
import type { NamedInCss } from './named';
import type { Sheets } from './sheets';
import type { Description } from './tree';

/** These show nothing, and go as empty elements so that `:nth-child` and `+` count alike. */
const UNSEEN =
  'script, noscript, template, meta, base, title, source, track, param, input[type=hidden i], link:not([rel~=stylesheet i])';
const FRAMES = words('iframe frame object embed');
/** Their size does not come from their text. */
const REPLACED = words('img svg canvas video iframe frame object embed');
/** How a frame lies in the page, for the `div` that takes its place. */
const BOX = words(`display position top right bottom left z-index float margin
  padding border border-radius box-shadow box-sizing width height vertical-align
  flex align-self grid-area opacity visibility transform`);

export type Sources = {
  assets: Assets;
  masks: Masks;
  named: NamedInCss;
  sheets: Sheets;
  /** The last edit that a viewer made to each field. */
  edits: WeakMap<Element, string>;
  animated: Map<Element, string[]>;
};

/** An option has no box of its own, and a drawing's hidden parts are used elsewhere. */
export const isUndisplayed = (element: Element): boolean =>
  element.namespaceURI !== NAMESPACES.svg &&
  !element.matches('head, style, link, option, optgroup, datalist') &&
  (/^(none)?$/.test(getComputedStyle(element).display) ||
    element.matches('[hidden=until-found i]'));

function tagOf({ localName, namespaceURI }: Element): string {
  const prefix = Object.keys(NAMESPACES).find(
    name => NAMESPACES[name] === namespaceURI,
  );
  if (prefix) {
    return `${prefix}:${localName}`;
  }
  return FRAMES.has(localName) ? 'div' : localName;
}

function childrenOf(
  parent: Node,
  { masks }: Sources,
  isHidden: boolean,
): (Node | string)[] {
  const children: (Node | string)[] = [];
  const isHead = parent.nodeName === 'HEAD';
  for (const child of childNodesOf(parent)) {
    const { assignedSlot } = child as Text;
    if (assignedSlot && masks.surround(assignedSlot)) {
      continue;
    }
    if (isElement(child)) {
      if (
        !child.matches('[data-video-desk=ignore]') &&
        !(isHead && child.matches(UNSEEN))
      ) {
        children.push(child);
      }
    } else if (child.nodeType === Node.TEXT_NODE && !isHidden && !isHead) {
      const { data } = child as Text;
      children.push(masks.repeatsSecret(data) ? MASK : data);
    }
  }
  return children;
}

/** Its shape and no more. Only a picture keeps its width, since a text's would give away its length. */
function describeMasked(element: Element, described: Description): void {
  const { props } = described;
  props['.masked'] = '';
  if (element.matches('input, textarea')) {
    props['.value'] =
      !isToggle(element) && (element as Field).value ? MASK : '';
    copyStyle(props, element, ['display', 'width', 'height']);
  } else if (REPLACED.has(element.localName)) {
    props['.placeholder'] = 'masked';
    copyStyle(props, element, BOX);
  } else {
    described.children = [MASK];
    const { display, height } = getComputedStyle(element);
    addStyle(props, `display:${display};height:${height};overflow:hidden`);
  }
}

function describeField(
  field: Field,
  { props, isHidden }: Description,
  { edits }: Sources,
): void {
  if (isToggle(field)) {
    const { checked, indeterminate } = field as HTMLInputElement;
    props['.checked'] = indeterminate ? 'mixed' : String(checked);
  } else if (!isHidden) {
    props['.value'] =
      'selectedOptions' in field
        ? Array.from(field.selectedOptions, ({ index }) => index).join()
        : field.value;
  }
  const edit = edits.get(field);
  if (edit) {
    props['.edit'] = edit;
  }
}

function describeFrame(frame: Element, described: Description): void {
  const { props } = described;
  const page = rootIn(frame) as Document | null;
  copyStyle(props, frame, BOX);
  addStyle(props, 'contain:strict');
  described.children = page ? [page] : [];
  if (!page) {
    props['.placeholder'] = 'frame';
  } else if (isPrivate(page)) {
    props['.placeholder'] = 'masked';
  } else if (page.body) {
    copyStyle(props, page.body, ['background-color']);
  }
}

function describeElement(
  element: Element,
  withinHidden: boolean,
  sources: Sources,
): Description {
  if (element.matches(UNSEEN)) {
    return { tag: 'template', props: {}, children: [] };
  }
  const isHidden = withinHidden || isUndisplayed(element);
  const isMasked = sources.masks.covers(element);
  const exposure = isHidden ? 'hidden' : 'shown';
  const props = {
    ...attributesOf(
      element,
      isMasked ? 'masked' : exposure,
      sources.named,
      sources.assets,
    ),
    ...statesOf(element),
  };
  const described: Description = {
    tag: tagOf(element),
    props,
    children: [],
    isHidden,
    isMasked,
    isRestless:
      isMasked ||
      'vd-undefined' in props ||
      FRAMES.has(element.localName) ||
      element.matches('input, textarea, select, form, canvas, video'),
  };
  // The browser's own focus ring shows only where the focus really is.
  if (
    'vd-focus' in props &&
    getComputedStyle(element).outlineStyle === 'auto'
  ) {
    copyStyle(props, element, ['outline', 'outline-offset']);
  }
  const animated = sources.animated.get(element);
  if (animated && !isMasked) {
    addStyle(
      props,
      sources.assets.css(computedCss(element, animated), element.baseURI),
    );
  }
  if (element.matches('dialog[open]') && element.matches(':modal')) {
    props['.layer'] = 'modal';
    delete props.open;
  } else if ((element as HTMLElement).popover) {
    props.popover = 'manual';
    Object.assign(
      props,
      element.matches(':popover-open') && { '.layer': 'popover' },
    );
  }
  if (isMasked) {
    describeMasked(element, described);
  } else if (FRAMES.has(element.localName)) {
    describeFrame(element, described);
  } else {
    const root = rootIn(element);
    const children = childrenOf(element, sources, isHidden);
    described.children = root ? [root, ...children] : children;
    if (isField(element)) {
      describeField(element, described, sources);
    }
    describeKind(element, described, sources);
  }
  return described;
}

export function describe(
  node: Node,
  withinHidden: boolean,
  sources: Sources,
): Description {
  if (isElement(node)) {
    return describeElement(node, withinHidden, sources);
  }
  const isBlank =
    node.nodeType === Node.DOCUMENT_NODE && isPrivate(node as Document);
  return {
    tag: ROOT,
    props: { '.sheets': isBlank ? '' : sources.sheets.adoptedBy(node as Root) },
    children: isBlank ? [] : childrenOf(node, sources, withinHidden),
    isHidden: withinHidden,
    isRestless: true,
  };
}
