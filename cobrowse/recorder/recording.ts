import type {
  Input,
  RecorderCommand,
  RecorderOptions,
  Steering as SteeringCommand,
  Unmirrored,
} from '../../protocol/cobrowse/mirror';
import type { Op } from '../common/content';
import {
  type Field,
  focusedElement,
  isElement,
  type Root,
  targetOf,
} from '../common/dom';
import { outlineToPress } from '../common/marks';
import { pageScroller, readScroll } from '../common/scroll';
import { Steering } from '../common/steering';
import { Assets } from './assets';
import { Forwarded } from './forwarded';
import { Hover } from './gestures';
import { hooks } from './hooks';
import type { Host } from './host';
import { Masks } from './masks';
import { NamedInCss } from './named';
import { Sheets } from './sheets';
import { Stream } from './stream';
import { Watcher } from './watcher';

const LEAST_GAP_MS = 40;
const POLL_MS = 200;
const SNAPSHOT_GAP_MS = 500;
/** A busy page is sent less often, to leave the call four fifths of the time and all but 400 kbit/s. */
const REST_PER_WORK = 4;
const BYTES_PER_MS = 50;
const LONGEST_REST_MS = 3000;
const SMALLEST_WORTH_TELLING_PX = 20;

/** One stream of this page, from `start` to `stop`. */
export class Recording {
  private readonly host: Host;
  private readonly ended = new AbortController();
  private readonly stream: Stream;
  private readonly assets: Assets;
  private readonly masks: Masks;
  private readonly watcher: Watcher;
  private readonly steering: Steering;
  private readonly forwarded: Forwarded;
  private readonly hover = new Hover();
  /** What goes with the next change, once the nodes that it names have their ids. */
  private readonly extras = [] as (() => Op | undefined)[];
  private readonly pollTimer: number;
  private timer = 0;
  private snapshotTimer = 0;
  private restUntil = 0;
  private snapshotAt = 0;

  private unmirrored = '';

  constructor(port: Host, options: RecorderOptions) {
    const { signal } = this.ended;
    const { customersPage } = options;
    const host: Host = {
      ...port,
      send: message => signal.aborted || port.send(message),
    };
    const assets = new Assets(host, options);
    const masks = new Masks(options.masked);
    const edits = new WeakMap<Element, string>();
    this.host = host;
    this.assets = assets;
    this.masks = masks;
    this.stream = new Stream(host);
    this.watcher = new Watcher(
      {
        assets,
        masks,
        edits,
        animated: new Map(),
        named: new NamedInCss(),
        sheets: new Sheets(assets),
      },
      {
        signal,
        found: root => this.listenIn(root),
        changed: isTyping => (isTyping ? this.flush() : this.flushSoon()),
      },
    );
    this.steering = new Steering({
      signal,
      nodes: this.watcher.tree,
      blocksInput: !customersPage,
      report: move => host.send({ type: 'move', move }),
      isLive: true,
    });
    this.forwarded = new Forwarded({
      signal,
      masks,
      edits,
      customersPage,
      refocused: element => this.mention(element, id => ['focus', id]),
      highlight: control => {
        // At the edge, the notice that comes with it would push it out of view.
        control.scrollIntoView({ block: 'center', inline: 'nearest' });
        outlineToPress(control);
        this.mention(control, id => ['press', id]);
      },
    });
    hooks.notice = notice => host.send({ type: 'notice', notice });
    this.pollTimer = window.setInterval(() => {
      this.watcher.poll();
      this.flushSoon();
    }, POLL_MS);
    this.watcher.start();
    this.sendSnapshot();
    this.steering.reportSoon(pageScroller());
  }

  stop(): void {
    this.ended.abort();
    this.hover.moveTo(undefined);
    [this.pollTimer, this.timer, this.snapshotTimer].forEach(clearTimeout);
    hooks.notice = hooks.changed = undefined;
  }

  obey(command: RecorderCommand): void {
    if (this.ended.signal.aborted) {
      return;
    }
    if (command.type === 'snapshot') {
      this.snapshotTimer ||= window.setTimeout(
        () => this.sendSnapshot(),
        this.snapshotAt + SNAPSHOT_GAP_MS - performance.now(),
      );
    } else if (command.type === 'fetch') {
      void this.assets.supply(command.id);
    } else if (command.type === 'input') {
      this.take(command.input);
    } else if (command.type === 'place' || command.type === 'move') {
      this.steer(command);
    }
  }

  private listenIn(root: Root): void {
    this.steering.listenIn(root);
    this.forwarded.listenIn(root);
    root.addEventListener('invalid', this.onInvalid, {
      capture: true,
      signal: this.ended.signal,
    });
  }

  private take(input: Input): void {
    const element = this.watcher.tree.elementAt(input.node);
    if (
      element?.isConnected &&
      input.stream === this.stream.name &&
      !this.steering.leading
    ) {
      const outcome = this.forwarded.apply(input, element);
      if (outcome) {
        this.host.send({ type: 'outcome', outcome });
      }
      this.watcher.poll();
      this.flushSoon();
    }
  }

  private steer(command: SteeringCommand): void {
    this.steering.obey(command);
    if (this.steering.leading) {
      this.hover.moveTo(undefined);
    } else if (command.type === 'move' && !Array.isArray(command.move)) {
      const [id, , across = 0, down = 0] = command.move?.anchor ?? [];
      const element = this.watcher.tree.elementAt(Number(id));
      this.hover.moveTo(
        element && !this.masks.surround(element) ? element : undefined,
        [across, down],
      );
    }
  }

  /** The browser shows its message on the field that it then focuses. The message can quote the value. */
  private readonly onInvalid = (event: Event): void => {
    const field = targetOf(event) as Field;
    if (!hooks.isChecking) {
      this.mention(field, id => {
        const isSafe =
          field.validity.valueMissing || !this.masks.surround(field);
        return !event.defaultPrevented && focusedElement() === field
          ? ['invalid', id, isSafe ? field.validationMessage : '']
          : undefined;
      });
    }
  };

  private mention(
    element: Element,
    opFor: (id: number) => Op | undefined,
  ): void {
    this.extras.push(() => {
      const id = this.watcher.tree.idOf(element);
      return id === undefined ? undefined : opFor(id);
    });
    this.flushSoon();
  }

  private flushSoon(): void {
    this.timer ||= window.setTimeout(
      () => this.flush(),
      this.restUntil - performance.now(),
    );
  }

  private flush(): void {
    clearTimeout(this.timer);
    this.timer = 0;
    if (this.ended.signal.aborted) {
      return;
    }
    const startedAt = performance.now();
    const ops = this.watcher.takeChanges().concat(
      this.extras
        .splice(0)
        .map(extra => extra())
        .filter(op => op !== undefined),
    );
    const bytes = ops.length > 0 ? this.send('change', ops) : 0;
    const now = performance.now();
    const rest = Math.max(
      bytes && LEAST_GAP_MS,
      bytes / BYTES_PER_MS,
      (now - startedAt) * REST_PER_WORK,
    );
    this.restUntil = now + Math.min(rest, LONGEST_REST_MS);
  }

  private sendSnapshot(): void {
    this.snapshotTimer = 0;
    const scrolls = [...this.watcher.tree.entries.keys()]
      .filter(isElement)
      .filter(box => box.scrollTop || box.scrollLeft)
      .map(box => readScroll(this.watcher.tree, box))
      .filter(scroll => scroll !== null)
      .map((scroll): Op => ['scroll', scroll]);
    this.send('snapshot', [...this.watcher.snapshot(), ...scrolls]);
    this.snapshotAt = performance.now();
  }

  private send(kind: 'snapshot' | 'change', ops: Op[]): number {
    this.assets.tell();
    const bytes = this.stream.send(kind, ops);
    if (bytes === null) {
      new Stream(this.host).send('snapshot', []);
      this.host.send({ type: 'notice', notice: 'too_large' });
      this.stop();
      return 0;
    }
    this.steering.showPointer();
    this.tellUnmirrored();
    return bytes;
  }

  private tellUnmirrored(): void {
    const kinds = new Set<Unmirrored>();
    for (const { node, props } of this.watcher.tree.restless) {
      const kind = props['.placeholder'];
      if (
        kind &&
        kind !== 'masked' &&
        (node as Element).clientHeight >= SMALLEST_WORTH_TELLING_PX
      ) {
        kinds.add(kind as Unmirrored);
      }
    }
    if ([...kinds].join() !== this.unmirrored) {
      this.unmirrored = [...kinds].join();
      this.host.send({ type: 'unmirrored', kinds: [...kinds] });
    }
  }
}
