import { DOCUMENT, type Op } from '../common/content';
import {
  chainOf,
  focusedElement,
  isElement,
  parentNodeOf,
  type Root,
  targetOf,
} from '../common/dom';
import { animatedIn } from './animations';
import { describe, isUndisplayed, type Sources } from './describe';
import { hookInto, hooks } from './hooks';
import { sheetsIn } from './sheets';
import { branchOf, Tree } from './tree';

const OBSERVED = {
  subtree: true,
  childList: true,
  attributes: true,
  attributeOldValue: true,
  characterData: true,
};
/** After these, an element may look different with no mutation to show for it. */
const EVENTS =
  `input change toggle load error focusin focusout pointerover pointerout
  keyup transitionend`.split(/\s+/);

export type WatcherOptions = {
  signal: AbortSignal;
  /** A document or a shadow root has joined the mirror. */
  found(root: Root): void;
  /** `isTyping` when someone is waiting to see it. */
  changed(isTyping: boolean): void;
};

/** Keeps the tree true to the page. */
export class Watcher {
  readonly tree: Tree;

  private readonly sources: Sources;
  private readonly options: WatcherOptions;
  private readonly roots = new Set<Root>();
  private readonly observer = new MutationObserver(mutations => {
    this.take(mutations);
    this.options.changed(false);
  });
  private hovered: Element | undefined;
  /** Those that were last hovered, focused or targeted. */
  private lit: Element[] = [];

  constructor(sources: Sources, options: WatcherOptions) {
    this.sources = sources;
    this.options = options;
    this.tree = new Tree((node, withinHidden) => {
      if (!isElement(node)) {
        this.watch(node as Root);
      }
      return describe(node, withinHidden, sources);
    });
    hooks.changed = node => {
      this.tree.touch(node);
      options.changed(false);
    };
    options.signal.addEventListener('abort', () => this.observer.disconnect());
  }

  start(): void {
    this.tree.add(document);
    this.sources.sheets.takeChanges();
  }

  /** Looks again at all that can change unannounced, such as a value that a script sets. */
  poll(): void {
    const { tree, sources } = this;
    const before = sources.animated;
    sources.animated = animatedIn(this.roots);
    [...before.keys(), ...sources.animated.keys()].forEach(element =>
      tree.touch(element),
    );
    tree.restless.forEach(({ node }) => tree.touch(node));
  }

  takeChanges(): Op[] {
    const { tree, sources } = this;
    this.take(this.observer.takeRecords());
    for (const root of this.roots) {
      if (tree.entries.has(root)) {
        this.review(root);
      } else {
        this.roots.delete(root);
      }
    }
    if (sources.named.takeGrowth()) {
      tree.entries.forEach(({ node }) => tree.touch(node));
    }
    for (const { node } of tree.hidden) {
      if (!isUndisplayed(node as Element)) {
        tree.touch(node);
      }
    }
    this.relight();
    const changes = tree.takeChanges();
    return [...sources.sheets.takeChanges(), ...changes];
  }

  /** All that mirrors have been sent so far, as one. */
  snapshot(): Op[] {
    const [, , props, ...children] = branchOf(this.tree.entries.get(document)!);
    return [
      ...this.sources.sheets.all(),
      ['splice', DOCUMENT, 0, 0, children],
      ['set', DOCUMENT, props],
    ];
  }

  private watch(root: Root): void {
    if (this.roots.has(root)) {
      return;
    }
    const { signal, found } = this.options;
    this.roots.add(root);
    this.observer.observe(root, OBSERVED);
    this.learnSecrets(root);
    this.sources.named.read(sheetsIn(root));
    for (const type of EVENTS) {
      root.addEventListener(type, this.onEvent, { capture: true, signal });
    }
    const view = (root as Document).defaultView;
    if (view) {
      hookInto(view);
    }
    found(root);
  }

  private readonly onEvent = (event: Event): void => {
    const target = targetOf(event);
    if (event.type === 'pointerover') {
      this.hovered = target;
    }
    this.sources.masks.follow(event, target);
    this.tree.touch(target);
    this.options.changed(event.type === 'input' && event.isTrusted);
  };

  private take(mutations: MutationRecord[]): void {
    this.sources.masks.notice(mutations);
    for (const { type, target, removedNodes } of mutations) {
      removedNodes.forEach(node => this.tree.remove(node));
      this.tree.touch(type === 'characterData' ? parentNodeOf(target) : target);
    }
  }

  /** What a change in one place may have done elsewhere in a root. */
  private review(root: Root): void {
    const { tree } = this;
    const { masks, named, sheets } = this.sources;
    if (root.nodeType === Node.DOCUMENT_NODE) {
      // It may have been marked private.
      tree.touch(root);
    }
    this.learnSecrets(root);
    for (const element of root.querySelectorAll(masks.selector)) {
      if (!tree.isMasked(element)) {
        tree.touch(element);
      }
    }
    named.read(sheetsIn(root));
    for (const sheet of sheetsIn(root)) {
      if (sheets.hasChanged(sheet)) {
        tree.touch(sheet.ownerNode);
      }
    }
  }

  /** Before anything is described, since a text may repeat a field that comes after it. */
  private learnSecrets(root: Root): void {
    const { tree, sources } = this;
    for (const field of root.querySelectorAll('input, textarea')) {
      if (!tree.entries.has(field) || tree.isMasked(field)) {
        sources.masks.covers(field);
      }
    }
  }

  private relight(): void {
    const lit = [
      ...chainOf(this.hovered),
      ...chainOf(focusedElement()),
      ...(location.hash ? document.querySelectorAll(':target') : []),
    ];
    [...this.lit, ...lit].forEach(element => this.tree.touch(element));
    this.lit = lit;
  }
}
