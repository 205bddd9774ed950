import type { CallState } from '../../protocol/button';
import type { CallOptions } from '../contract';
import { element, icon, layer } from '../dom';
import { Movable } from './Movable';
import css from './window.css?inline';
import { wordsIn } from './words';

const OUTLINES = {
  close: 'M6 6l12 12M18 6 6 18',
  minimise: 'M4 14h6v6M20 10h-6V4M14 10l6-6M4 20l6-6',
  enlarge: 'M14 4h6v6M10 20H4v-6M20 4l-6 6M4 20l6-6',
  move: 'M12 3v18M3 12h18M9.5 5.5 12 3l2.5 2.5m-5 13L12 21l2.5-2.5m-9-9L3 12l2.5 2.5m13-5L21 12l-2.5 2.5',
};
type Tool = keyof typeof OUTLINES;

const FEATURES = 'camera; microphone; autoplay; screen-wake-lock';

/** The call's frame, floating over the page: open, or a small tile that leaves the page in use. */
export class CallWindow {
  readonly frame: HTMLIFrameElement;
  readonly closed: Promise<void>;
  state: CallState;
  private small: boolean;
  private readonly box: HTMLElement;
  private readonly tools: Record<Tool, HTMLButtonElement>;
  private readonly onMinimised: () => void;

  constructor(
    { desk, slug, parameters, resuming }: CallOptions,
    onMinimised: () => void,
  ) {
    const { direction } = getComputedStyle(document.documentElement);
    const query = new URLSearchParams({ ...parameters, site: location.origin });
    const tool = (name: Tool): HTMLButtonElement =>
      element('button', { class: name }, icon(OUTLINES[name]));
    const edge = (): HTMLElement =>
      element('span', { class: 'edge', tabindex: '0' });
    this.onMinimised = onMinimised;
    this.state = {
      visiting: false,
      live: false,
      panel: null,
      language: parameters.lang,
      direction,
    };
    this.small = resuming;
    this.tools = {
      move: tool('move'),
      minimise: tool('minimise'),
      enlarge: tool('enlarge'),
      close: tool('close'),
    };
    this.frame = element('iframe', {
      src: `${desk}/embed/${slug}?${query}`,
      allow: FEATURES,
    });
    const handle = element('div', { class: 'handle' });
    const [before, after] = [edge(), edge()];
    this.box = element(
      'section',
      { class: 'floating movable window' },
      before,
      handle,
      element('div', { class: 'tools' }, ...Object.values(this.tools)),
      this.frame,
      after,
    );
    const host = layer(Movable.css + css, this.box);

    const place = new Movable(this.box, direction === 'rtl' ? 0 : 1, 1);
    place.dragBy(handle, () => this.resize(false));
    before.onfocus = () => this.frame.focus();
    after.onfocus = () =>
      this.tools[this.state.visiting ? 'minimise' : 'close'].focus();
    this.tools.move.onclick = () => place.toNextCorner();
    this.tools.minimise.onclick = () => {
      this.resize(true);
      this.tools.enlarge.focus();
    };
    this.tools.enlarge.onclick = () => {
      this.resize(false);
      this.tools.minimise.focus();
    };
    this.closed = new Promise(resolve => {
      this.tools.close.onclick = () => {
        host.remove();
        resolve();
      };
    });

    this.draw();
    document.documentElement.append(host);
    if (!resuming) {
      this.frame.focus();
    }
  }

  /** It opens by itself for whatever needs reading: a panel, or the ending. */
  update(change: Partial<CallState>): void {
    this.state = { ...this.state, ...change };
    this.resize(this.small && change.visiting !== false && !change.panel);
  }

  /** It shrinks as sharing starts, so that the page can be seen. */
  setShared(shared: boolean): void {
    this.box.classList.toggle('shared', shared);
    this.resize(this.small || shared);
  }

  private resize(small: boolean): void {
    if (small && !this.small) {
      this.onMinimised();
    }
    this.small = small;
    this.draw();
  }

  private draw(): void {
    const { small, tools } = this;
    const { visiting, live, panel, language, direction } = this.state;
    const words = wordsIn(language);
    Object.assign(this.box, { lang: language, dir: direction });
    this.box.setAttribute('aria-label', words.title);
    this.frame.title = words.title;
    for (const name of Object.keys(tools) as Tool[]) {
      tools[name].title = words[name];
      tools[name].setAttribute('aria-label', words[name]);
    }
    this.box.classList.toggle('small', small);
    this.box.classList.toggle('live', live);
    this.box.classList.toggle('wide', panel === 'wide');
    // A visit is ended by its own buttons, never by closing its window.
    tools.close.hidden = visiting || small;
    tools.minimise.hidden = !visiting || small;
    tools.enlarge.hidden = !small;
  }
}
