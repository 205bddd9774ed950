import type { CallState } from '../../protocol/button';
import { element, icon, layer } from '../dom';
import { Movable } from './Movable';
import css from './sign.css?inline';
import { wordsIn } from './words';

const EYE =
  'M2 12s3.6-7 10-7 10 7 10 7-3.6 7-10 7S2 12 2 12zm7 0a3 3 0 1 0 6 0 3 3 0 0 0-6 0';

/** An outline round the shared page, who can see it, and Stop. */
export class SharingSign {
  private readonly text = element('span', { role: 'status' });
  private readonly stop = element('button', {});
  private readonly sign = element('div', { class: 'floating movable sign' });
  private readonly host: HTMLElement;
  private readonly watcher = new MutationObserver(() => this.stayOnTop());

  constructor(onStop: () => void) {
    const handle = element('p', { class: 'handle' }, icon(EYE), this.text);
    this.sign.append(handle, this.stop);
    this.stop.onclick = onStop;
    new Movable(this.sign, 0.5, 0).dragBy(handle);
    this.host = layer(
      Movable.css + css,
      element('div', { class: 'floating outline' }),
      this.sign,
    );
    this.host.popover = 'manual';
    this.stayOnTop();
    this.watcher.observe(document, {
      subtree: true,
      childList: true,
      attributeFilter: ['open'],
    });
  }

  say(text: string, { language, direction }: CallState): void {
    const words = wordsIn(language);
    Object.assign(this.sign, { lang: language, dir: direction });
    this.stop.textContent = words.stop;
    this.stop.setAttribute('aria-label', words.stopSharing);
    this.text.textContent = text;
  }

  remove(): void {
    this.watcher.disconnect();
    this.host.remove();
  }

  /** A modal dialog makes all else inert, so while the site shows one the sign goes inside it. */
  private stayOnTop(): void {
    const holder =
      [...document.querySelectorAll('dialog:modal')].at(-1) ??
      document.documentElement;
    if (this.host.parentNode !== holder) {
      holder.append(this.host);
      // The top layer, where there is one, frees it from the dialog's clipping.
      this.host.showPopover?.();
    }
  }
}
