import { cobrowseLimits, WHOLE_PAGE } from '../../protocol/cobrowsePlace';

// A path reads like `#billing/ul/li:2`: from an id or the root, each step is a tag and its index
// among siblings of that tag, so a script or banner that only one person has shifts little.

const SHADOW = '~';
/** Leaves out generated ids such as `:r1:` or `ember412`, which differ between loads. */
const AUTHORED_ID = /^[a-z][a-z_-]{0,40}\d?$/i;

const siblingsLike = (parent: ParentNode, tag: string): Element[] =>
  Array.from(parent.children).filter(({ localName }) => localName === tag);

export function parentOf(element: Element): Element | null {
  const { parentNode, parentElement } = element;
  return parentNode instanceof ShadowRoot ? parentNode.host : parentElement;
}

/** Null for an element that is gone, or nested too deep to name. */
export function pathOf(element: Element): string | null {
  const steps: string[] = [];
  let node: Element | null = element;
  for (; node && node !== document.documentElement; node = parentOf(node)) {
    const { id, localName, parentNode } = node;
    if (AUTHORED_ID.test(id) && document.getElementById(id) === node) {
      steps.unshift(`#${id}`);
      break;
    }
    const index =
      parentNode && siblingsLike(parentNode, localName).indexOf(node);
    steps.unshift(index ? `${localName}:${index}` : localName);
    if (parentNode instanceof ShadowRoot) {
      steps.unshift(SHADOW);
    }
  }
  const path = steps.join('/');
  return node && path.length <= cobrowseLimits.pathLength ? path : null;
}

function stepInto(
  node: Element | ShadowRoot,
  step: string,
): typeof node | null {
  if (step === SHADOW) {
    return (node as Element).shadowRoot;
  }
  if (step.startsWith('#')) {
    return document.getElementById(step.slice(1));
  }
  const [, tag = '', index = 0] = /^(.*?)(?::(\d+))?$/.exec(step) ?? [];
  return siblingsLike(node, tag)[Number(index)] ?? null;
}

export function elementAt(path: string): Element | null {
  let node: Element | ShadowRoot | null = document.documentElement;
  for (const step of path === WHOLE_PAGE ? [] : path.split('/')) {
    node = node && stepInto(node, step);
  }
  return node instanceof Element ? node : null;
}

/** The innermost element at a point of the viewport, inside web components too. */
export function hitTest(x: number, y: number): Element | null {
  let element = document.elementFromPoint(x, y);
  for (;;) {
    const inner = element?.shadowRoot?.elementFromPoint(x, y);
    if (!inner || inner === element) {
      return element;
    }
    element = inner;
  }
}

export const viewportBox = (): DOMRect =>
  new DOMRect(0, 0, innerWidth, innerHeight);

export const rounded = (value: number, places: number): number =>
  Number(value.toFixed(places));
