import type { Branch, Op, Props } from '../common/content';
import { isElement, type Nodes } from '../common/dom';

/** A node as mirrors may know it. Nothing leaves the device that did not come from one of these. */
export type Description = {
  tag: string;
  props: Props;
  children: (Node | string)[];
  /** Not on the screen, so its words are held back, and its descendants' too. */
  isHidden?: boolean;
  isMasked?: boolean;
  /** It can change without any event or mutation, so it is looked at again and again. */
  isRestless?: boolean;
};

export type Entry = Omit<Description, 'children'> & {
  id: number;
  node: Node;
  parent: Entry | undefined;
  depth: number;
  children: (Entry | string)[];
};

type Describe = (node: Node, withinHidden: boolean) => Description;

const isEntry = (child: Entry | Node | string): child is Entry =>
  typeof child !== 'string' && 'depth' in child && !('nodeType' in child);

export const branchOf = ({ id, tag, props, children }: Entry): Branch => [
  id,
  tag,
  props,
  ...children.map(child => (isEntry(child) ? branchOf(child) : child)),
];

function difference(
  before: Props,
  after: Props,
): Record<string, string | null> {
  return Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter(name => before[name] !== after[name])
      .map(name => [name, after[name] ?? null]),
  );
}

/** The page as mirrors have it. Changes are found by describing a node again and comparing. */
export class Tree implements Nodes {
  readonly entries = new Map<Node, Entry>();
  readonly restless = new Set<Entry>();
  /** The outermost of what is hidden. */
  readonly hidden = new Set<Entry>();

  private readonly describe: Describe;
  private readonly byId = new Map<number, Entry>();
  private readonly dirty = new Set<Entry>();
  private nextId = 0;

  constructor(describe: Describe) {
    this.describe = describe;
  }

  idOf(node: Node): number | undefined {
    return this.entries.get(node)?.id;
  }

  elementAt(id: number): Element | undefined {
    const node = this.byId.get(id)?.node;
    return isElement(node) ? node : undefined;
  }

  isMasked(element: Element): boolean {
    return !!this.entries.get(element)?.isMasked;
  }

  add(node: Node, parent?: Entry): Entry {
    const { children, ...described } = this.describe(node, !!parent?.isHidden);
    const entry: Entry = {
      ...described,
      id: this.nextId++,
      node,
      parent,
      depth: parent ? parent.depth + 1 : 0,
      children: [],
    };
    this.entries.set(node, entry);
    this.byId.set(entry.id, entry);
    this.file(entry);
    entry.children = children.map(child =>
      typeof child === 'string' ? child : this.add(child, entry),
    );
    return entry;
  }

  /** At once when a node leaves its place, so that it is judged afresh wherever it lands. */
  remove(node: Node): void {
    const entry = this.entries.get(node);
    if (entry) {
      this.forget(entry);
    }
  }

  touch(node: Node | null | undefined): void {
    const entry = node && this.entries.get(node);
    if (entry) {
      this.dirty.add(entry);
    }
  }

  /** Outermost first, so that a new mask covers what changed beneath it. */
  takeChanges(): Op[] {
    const ops: Op[] = [];
    for (const entry of [...this.dirty].sort((a, b) => a.depth - b.depth)) {
      if (this.dirty.has(entry)) {
        this.update(entry, ops);
      }
    }
    return ops;
  }

  private file(entry: Entry): void {
    this.restless[entry.isRestless ? 'add' : 'delete'](entry);
    this.hidden[entry.isHidden && !entry.parent?.isHidden ? 'add' : 'delete'](
      entry,
    );
  }

  private forget(entry: Entry): void {
    if (this.entries.get(entry.node) === entry) {
      this.entries.delete(entry.node);
    }
    this.byId.delete(entry.id);
    [this.dirty, this.restless, this.hidden].forEach(set => set.delete(entry));
    entry.children.filter(isEntry).forEach(child => this.forget(child));
  }

  private update(entry: Entry, ops: Op[]): void {
    this.dirty.delete(entry);
    const { props, children, isHidden, isMasked, isRestless } = this.describe(
      entry.node,
      !!entry.parent?.isHidden,
    );
    const changed = difference(entry.props, props);
    if (Object.keys(changed).length > 0) {
      ops.push(['set', entry.id, changed]);
    }
    const wasHidden = entry.isHidden;
    Object.assign(entry, { props, isHidden, isMasked, isRestless });
    this.file(entry);
    this.splice(entry, children, ops);
    if (!wasHidden !== !isHidden) {
      entry.children.filter(isEntry).forEach(child => this.update(child, ops));
    }
  }

  /** Sends only what lies between the children that are the same at each end. */
  private splice(entry: Entry, nodes: (Node | string)[], ops: Op[]): void {
    const before = entry.children;
    const after = nodes.map(node => {
      const known = typeof node !== 'string' && this.entries.get(node);
      return known && known.parent === entry ? known : node;
    });
    const shorter = Math.min(before.length, after.length);
    let start = 0;
    while (start < shorter && before[start] === after[start]) {
      start += 1;
    }
    let end = 0;
    while (
      start + end < shorter &&
      before[before.length - 1 - end] === after[after.length - 1 - end]
    ) {
      end += 1;
    }
    const gone = before.slice(start, before.length - end);
    const come = after.slice(start, after.length - end);
    if (gone.length + come.length === 0) {
      return;
    }
    const staying = new Set(come.filter(isEntry));
    gone
      .filter(isEntry)
      .filter(child => !staying.has(child))
      .forEach(child => this.forget(child));
    const middle = come.map(child =>
      typeof child === 'string' || isEntry(child)
        ? child
        : this.add(child, entry),
    );
    entry.children = before
      .slice(0, start)
      .concat(middle, before.slice(before.length - end));
    ops.push([
      'splice',
      entry.id,
      start,
      gone.length,
      middle.map(child => {
        if (!isEntry(child)) {
          return child;
        }
        return staying.has(child) ? child.id : branchOf(child);
      }),
    ]);
  }
}
