import type { ViewerOptions } from '../../protocol/cobrowse/mirror';
import {
  type Branch,
  DOCUMENT,
  MASK,
  type Op,
  type Props,
  ROOT,
} from '../common/content';
import { isField, isToggle, type Nodes, type Root } from '../common/dom';
import { allowedCss, allowedValue, createAllowed } from './allowed';
import { drawPicture, drawPlaceholder, keepWidth } from './looks';
import type { Typing } from './typing';

type Item = {
  id: number;
  node: Element | Root;
  props: Props;
  /** In the host's order. The DOM also holds the viewer's own marks, and no shadow root. */
  children: (Item | Text)[];
};

type Changes = Record<string, string | null>;

/** Builds the host's page in this document. */
export class Mirror implements Nodes {
  private readonly typing: Typing;
  private readonly found: (root: ShadowRoot) => void;
  private options!: ViewerOptions;
  private readonly items = new Map<number, Item>();
  private readonly byNode = new WeakMap<Node, Item>();
  private readonly sheets = new Map<number, CSSStyleSheet>();
  /** Those whose state waits until they are in the document, with their children. */
  private readonly unsettled = new Map<Item, Changes>();

  constructor(typing: Typing, found: (root: ShadowRoot) => void) {
    this.typing = typing;
    this.found = found;
  }

  idOf(node: Node): number | undefined {
    return this.byNode.get(node)?.id;
  }

  elementAt(id: number): Element | undefined {
    const node = this.items.get(id)?.node;
    return node instanceof Element ? node : undefined;
  }

  isMasked(element: Element): boolean {
    return '.masked' in (this.byNode.get(element)?.props ?? {});
  }

  clear(options: ViewerOptions): void {
    this.options = options;
    this.items.clear();
    this.sheets.clear();
    document.documentElement?.remove();
    this.items.set(DOCUMENT, {
      id: DOCUMENT,
      node: document,
      props: {},
      children: [],
    });
  }

  apply(op: Op): void {
    const item = this.items.get(op[1] as number);
    if (op[0] === 'sheet') {
      this.sheet(op[1]).replaceSync(allowedCss(op[2], this.options.assetBase));
    } else if (op[0] === 'set' && item) {
      this.set(item, op[2]);
    } else if (op[0] === 'splice' && item) {
      this.splice(item, op[2], op[3], op[4]);
    }
  }

  /** Shows a field's value as the host has it. */
  revert(id: number): void {
    const item = this.items.get(id);
    if (item) {
      this.settleItem(item, {});
    }
  }

  /** Ends a batch of changes. */
  settle(): void {
    const unsettled = [...this.unsettled];
    this.unsettled.clear();
    for (const [item, changes] of unsettled) {
      attempt(() => this.settleItem(item, changes));
    }
  }

  private sheet(id: number): CSSStyleSheet {
    const sheet = this.sheets.get(id) ?? new CSSStyleSheet();
    this.sheets.set(id, sheet);
    return sheet;
  }

  private build([id, tag, props, ...children]: Branch, parent: Item): Item {
    const item: Item = {
      id,
      node:
        tag === ROOT ? this.rootIn(parent.node as Element) : createAllowed(tag),
      props: {},
      children: [],
    };
    this.items.set(id, item);
    this.byNode.set(item.node, item);
    this.set(item, props);
    this.splice(item, 0, 0, children);
    return item;
  }

  private rootIn(host: Element): ShadowRoot {
    const root = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
    root.replaceChildren();
    this.found(root);
    return root;
  }

  private set(item: Item, changes: Changes): void {
    const { node, props } = item;
    const { assetBase } = this.options;
    // A placeholder is drawn into the style, which must then start again.
    const all =
      '.placeholder' in changes
        ? { style: props.style ?? '', ...changes }
        : changes;
    for (const [name, value] of Object.entries(all)) {
      if (node instanceof Element && !name.startsWith('.')) {
        const allow = (sent?: string | null): string | null =>
          typeof sent === 'string'
            ? allowedValue(node, name, sent, assetBase)
            : null;
        const allowed = allow(value);
        if (allowed !== null) {
          node.setAttribute(name, allowed);
        } else if (allow(props[name]) !== null) {
          node.removeAttribute(name);
        }
      }
      if (value === null) {
        delete props[name];
      } else {
        props[name] = String(value);
      }
    }
    if (Object.keys({ ...props, ...all }).some(name => name.startsWith('.'))) {
      this.unsettled.set(item, { ...this.unsettled.get(item), ...all });
    }
  }

  private splice(
    item: Item,
    start: number,
    count: number,
    sent: (Branch | string | number)[],
  ): void {
    const { node, children } = item;
    const staying = new Set(sent.filter(child => typeof child === 'number'));
    const kept = new Map<number, Item>();
    for (const child of children.slice(start, start + count)) {
      if (!(child instanceof Text) && staying.has(child.id)) {
        kept.set(child.id, child);
      } else {
        this.discard(child);
      }
    }
    const middle = sent.flatMap(child => {
      if (typeof child === 'string') {
        return this.text(child, item);
      }
      return (
        (typeof child === 'number'
          ? kept.get(child)
          : attempt(() => this.build(child, item))) ?? []
      );
    });
    item.children = children
      .slice(0, start)
      .concat(middle, children.slice(start + count));
    // Those that stay are not moved, which would lose their focus and scroll.
    const anchors = item.children
      .map(nodeOf)
      .filter((child, at) => at >= start && child.parentNode === node);
    let next = 0;
    for (const child of middle.map(nodeOf)) {
      if (child === anchors[next]) {
        next += 1;
      } else if (!(child instanceof ShadowRoot)) {
        node.insertBefore(child, anchors[next] ?? null);
      }
    }
    const select = node instanceof Element && node.closest('select');
    const chooser = select && this.byNode.get(select);
    if (chooser && !this.unsettled.has(chooser)) {
      this.unsettled.set(chooser, {});
    }
  }

  private text(data: string, { node }: Item): Text {
    const isCss = node instanceof Element && node.localName === 'style';
    return new Text(isCss ? allowedCss(data, this.options.assetBase) : data);
  }

  private discard(child: Item | Text): void {
    const node = nodeOf(child);
    if (node instanceof ShadowRoot) {
      node.replaceChildren();
    } else {
      node.parentNode?.removeChild(node);
    }
    this.forget(child);
  }

  private forget(child: Item | Text): void {
    if (!(child instanceof Text)) {
      this.items.delete(child.id);
      child.children.forEach(inner => this.forget(inner));
    }
  }

  private settleItem({ id, node, props }: Item, changes: Changes): void {
    if (!(node instanceof Element)) {
      const ids = props['.sheets']?.split(',').filter(Boolean) ?? [];
      node.adoptedStyleSheets = ids.map(each => this.sheet(Number(each)));
      return;
    }
    const { labels } = this.options;
    const placeholder = props['.placeholder'] as
      | keyof typeof labels
      | undefined;
    if (placeholder) {
      drawPlaceholder(node as HTMLElement, String(labels[placeholder]));
    } else if (node instanceof HTMLCanvasElement) {
      drawPicture(node, props['.picture'] ?? '');
    } else if (
      node instanceof HTMLImageElement &&
      ('src' in changes || '.width' in changes)
    ) {
      node.removeAttribute('srcset');
      if (props['.width']) {
        keepWidth(node, Number(props['.width']));
      }
    } else if (isToggle(node)) {
      Object.assign(node, {
        checked: props['.checked'] === 'true',
        indeterminate: props['.checked'] === 'mixed',
      });
    } else if (node instanceof HTMLSelectElement && '.masked' in props) {
      node.replaceChildren(new Option(MASK));
    } else if (isField(node)) {
      this.typing.hear(id, node, props);
    }
    if ('.masked' in props && isField(node)) {
      Object.assign(node, { placeholder: labels.masked, title: labels.masked });
    }
    if ('.layer' in changes) {
      setLayer(node as HTMLDialogElement, props);
    }
  }
}

const nodeOf = (child: Item | Text): Node =>
  child instanceof Text ? child : child.node;

/** One thing that this browser refuses must not cost the rest of the page. */
export function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

function setLayer(element: HTMLDialogElement, props: Props): void {
  if (props['.layer'] === 'modal') {
    element.removeAttribute('open');
    element.showModal();
  } else if (element.popover) {
    element.togglePopover(props['.layer'] === 'popover');
  } else {
    element.close();
    element.toggleAttribute('open', 'open' in props);
  }
}
