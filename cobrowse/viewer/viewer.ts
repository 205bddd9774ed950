import type { ViewerOptions, ViewerPort } from '../../protocol/cobrowse/mirror';
import type { Op } from '../common/content';
import { focusedElement } from '../common/dom';
import { SAME_EVERYWHERE, viewportMeta } from '../common/layout';
import { outlineToPress } from '../common/marks';

import { Steering } from '../common/steering';
import { forwardInput } from './hands';
import { Inbox } from './inbox';
import { showBubble } from './looks';
import { attempt, Mirror } from './mirror';
import { Typing } from './typing';

/** A stylesheet that takes longer than this no longer holds the page back. */
const STYLES_WAIT_MS = 8000;

function styleOf(css: string): HTMLStyleElement {
  return Object.assign(document.createElement('style'), { textContent: css });
}

function stylesLoaded(): Promise<unknown> {
  const pending = Array.from(
    document.querySelectorAll('link[href]'),
    link =>
      new Promise(done => {
        link.addEventListener('load', done);
        link.addEventListener('error', done);
      }),
  );
  return Promise.race([
    Promise.all(pending),
    new Promise(done => setTimeout(done, STYLES_WAIT_MS)),
  ]);
}

/** Draws a mirror in this document, and forwards what its leader does. */
export class Viewer {
  private readonly port: ViewerPort;
  private readonly typing = new Typing();
  private readonly mirror = new Mirror(this.typing, root =>
    this.steering.listenIn(root),
  );
  private readonly steering: Steering = new Steering({
    nodes: this.mirror,
    blocksInput: true,
    report: move => this.isDrawn && this.port.send({ type: 'move', move }),
    isLive: false,
  });
  private readonly inbox: Inbox = new Inbox({
    snapshot: (ops, isNewPage) => this.draw(ops, isNewPage),
    change: ops => {
      this.steering.catchUp();
      this.apply(ops);
    },
    inStep: () => this.sayDrawn(),
    behind: () => this.port.send({ type: 'behind' }),
  });
  private readonly sizes = new ResizeObserver(() => this.steering.restore());
  private options: ViewerOptions | undefined;
  /** Keeps the page from showing without its styles. */
  private veil: HTMLStyleElement | undefined;
  private isApplying = false;

  constructor(port: ViewerPort) {
    this.port = port;
    this.steering.listenIn(document);
    forwardInput(this.mirror, this.typing, act => {
      if (this.steering.leading && !this.isApplying) {
        port.send({
          type: 'input',
          input: { ...act, stream: this.inbox.stream },
        });
      }
    });

    port.listen(command => {
      if (command.type === 'start') {
        this.options = command;
      } else if (command.type === 'place' || command.type === 'move') {
        this.steering.obey(command);
      } else if (command.type === 'chunk' && this.options) {
        this.inbox.take(command.chunk);
      }
    });
    port.send({ type: 'ready' });
  }

  private get isDrawn(): boolean {
    return this.inbox.stream !== '' && !this.veil;
  }

  private sayDrawn(): void {
    if (this.isDrawn) {
      this.port.send({ type: 'drawn', stream: this.inbox.stream });
    }
  }

  private async draw(ops: Op[], isNewPage: boolean): Promise<void> {
    const focused = focusedElement();
    const focusedId =
      focused && !isNewPage ? this.mirror.idOf(focused) : undefined;
    const veil = styleOf('html { display: none !important }');
    this.veil = veil;
    if (isNewPage) {
      this.typing.forget();
      this.steering.forget();
    }
    this.mirror.clear(this.options!);
    this.apply(ops);
    await stylesLoaded();
    if (this.veil !== veil) {
      return;
    }
    veil.remove();
    this.veil = undefined;
    this.steering.restore();

    if (focusedId !== undefined) {
      this.apply([['focus', focusedId]]);
    }
    this.sayDrawn();
  }

  private apply(ops: Op[]): void {
    const root = document.documentElement;
    this.isApplying = true;
    ops.forEach(op => attempt(() => this.mirror.apply(op)));
    if (document.documentElement !== root) {
      this.furnish();
    }
    this.mirror.settle();
    ops.forEach(op => attempt(() => this.show(op)));
    this.steering.restore();
    this.isApplying = false;
  }

  /** Gives a new root element what the viewer itself needs in it. */
  private furnish(): void {
    const own = [viewportMeta(), styleOf(SAME_EVERYWHERE), this.veil ?? ''];
    (document.head ?? document.documentElement)?.append(...own);
    this.sizes.disconnect();
    document
      .querySelectorAll('html, body')
      .forEach(box => this.sizes.observe(box));
  }

  /** What is not a change to the tree. */
  private show(op: Op): void {
    if (op[0] === 'scroll') {
      this.steering.pin(op[1]);
      return;
    }
    const element = this.mirror.elementAt(op[1]) as HTMLElement;
    if (op[0] === 'press') {
      outlineToPress(element);
    } else if (op[0] === 'invalid') {
      showBubble(element, op[2] || this.options!.labels.masked);
    } else if (
      op[0] === 'focus' &&
      this.steering.leading &&
      document.hasFocus()
    ) {
      element.focus({ preventScroll: true });
    }
  }
}
