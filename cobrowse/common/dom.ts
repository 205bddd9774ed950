// A frame's nodes belong to another realm, so nothing here may rely on `instanceof`.

export type Point = { x: number; y: number };
export type Root = Document | ShadowRoot;
export type Field = HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement;

/** How the recorder and the viewer name the same elements. */
export type Nodes = {
  idOf(node: Node): number | undefined;
  elementAt(id: number): Element | undefined;
  isMasked(element: Element): boolean;
};

/** Closed roots too, where the recorder saw them being made. */
export const shadowRoots = new WeakMap<Element, ShadowRoot>();

export const isElement = (node: unknown): node is HTMLElement =>
  (node as Node | null)?.nodeType === Node.ELEMENT_NODE;

export const isField = (element: Element): element is Field =>
  element.matches(
    'textarea, select, input:not([type=button i], [type=submit i], [type=reset i], [type=image i], [type=file i])',
  );

export const isToggle = (element: Element): boolean =>
  element.matches('input:is([type=checkbox i], [type=radio i])');

export const isTextField = (element: Element): boolean =>
  isField(element) &&
  !isToggle(element) &&
  !element.matches('select, [type=range i]');

/** Through a walker, since some frameworks make `childNodes` and `parentNode` mimic a shadow tree. */
export function childNodesOf(parent: Node): Node[] {
  const walker = document.createTreeWalker(parent);
  const children: Node[] = [];
  for (let child = walker.firstChild(); child; child = walker.nextSibling()) {
    children.push(child);
  }
  return children;
}

export function parentNodeOf(node: Node): Node | null {
  const walker = document.createTreeWalker(document);
  walker.currentNode = node;
  return walker.parentNode();
}

/** The shadow root or the frame's document that an element shows, if it can be read. */
export function rootIn(element: Element): Root | null {
  return element.matches('iframe, frame')
    ? (element as HTMLIFrameElement).contentDocument
    : element.shadowRoot ?? shadowRoots.get(element) ?? null;
}

/** The parent as things are drawn: through slots, shadow roots and frames. */
function parentOf(element: Element): Element | null {
  const parent = element.assignedSlot ?? parentNodeOf(element);
  if (isElement(parent) || !parent) {
    return parent;
  }
  if (parent.nodeType !== Node.DOCUMENT_NODE) {
    return (parent as ShadowRoot).host ?? null;
  }
  return parent === document
    ? null
    : (parent as Document).defaultView?.frameElement ?? null;
}

/** An element and all that it is drawn within, innermost first. */
export function chainOf(element: Element | null | undefined): Element[] {
  const chain: Element[] = [];
  for (let link = element; link; link = parentOf(link)) {
    chain.push(link);
  }
  return chain;
}

function innermost(pick: (root: Root) => Element | null): Element | null {
  let element = pick(document);
  for (;;) {
    const root = element && rootIn(element);
    const inner = root && pick(root);
    if (!inner || inner.getRootNode() !== root) {
      return element;
    }
    element = inner;
  }
}

export const focusedElement = (): Element | null =>
  innermost(root => root.activeElement);

/** Where the viewport of a node's document lies within the page's. */
export function originOf(node: Node): Point {
  const owner = node.ownerDocument ?? (node as Document);
  const frame = owner !== document && owner.defaultView?.frameElement;
  if (!frame) {
    return { x: 0, y: 0 };
  }
  const { left, top } = rectOf(frame);
  return { x: left + frame.clientLeft, y: top + frame.clientTop };
}

export function rectOf(element: Element): DOMRect {
  const { x, y } = originOf(element);
  const { left, top, width, height } = element.getBoundingClientRect();
  return new DOMRect(x + left, y + top, width, height);
}

export const hitTest = (x: number, y: number): Element | null =>
  innermost(root => {
    const origin = originOf(root);
    return root.elementFromPoint(x - origin.x, y - origin.y);
  });

export const targetOf = (event: Event): Element | undefined =>
  event.composedPath().find(isElement);

export const viewportBox = (): DOMRect =>
  new DOMRect(0, 0, innerWidth, innerHeight);

export const rounded = (value: number, places: number): number =>
  Number(value.toFixed(places));

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export const randomName = (): string => Math.random().toString(36).slice(2, 10);
