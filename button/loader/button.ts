import type { ButtonStatus } from '../../protocol/button';
import type { ErrorBody } from '../../protocol/errors';
import type { OpenCall } from '../contract';
import { element, icon, layer } from '../dom';
import { readPass } from '../kept';
import css from './button.css?inline';
import { wordsFor } from './words';

const REFRESH_MS = 20_000;
const CAMERA =
  'M5 6h8a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zm11 4.5L22 7v10l-6-3.5';

/** Shows the button once the desk has accepted this site, and keeps what it says true. */
export function showButton(desk: string, settings: DOMStringMap): void {
  const slug = (settings.org ?? '').trim().toLowerCase();
  const words = wordsFor(settings.lang);
  const note = element('small', {});
  const button = element(
    'button',
    { class: 'floating', lang: words.language },
    icon(CAMERA),
    element('span', { dir: 'auto' }, words.call, ' ', note),
  );
  const host = layer(css, button);
  const watching = new AbortController();
  let opening = false;

  async function open(resuming: boolean): Promise<void> {
    if (opening) {
      return;
    }
    opening = true;
    try {
      const { openCall }: { openCall: OpenCall } = await import(
        /* @vite-ignore */ `${desk}/button/call.js`
      );
      const { topic = '', name = '' } = settings;
      const parameters = { topic, name, lang: words.language };
      button.hidden = true;
      await openCall({ desk, slug, parameters, resuming });
      button.hidden = false;
      button.focus();
      void refresh();
    } catch {
      note.textContent = words.failed;
    }
    opening = false;
  }

  function draw(status: ButtonStatus): void {
    note.textContent = status.available ? '' : words.nobody;
    if (!host.isConnected) {
      document.documentElement.append(host);
      if (readPass('sessionStorage', slug)) {
        void open(true);
      }
    }
  }

  async function refresh(): Promise<void> {
    try {
      const reply = await fetch(
        `${desk}/embed/${encodeURIComponent(slug)}/status`,
        { signal: watching.signal },
      );
      if (reply.ok) {
        draw(await reply.json());
      } else if (reply.status < 429) {
        // The tag or the list of sites is wrong, and asking again will not mend it.
        const { message }: ErrorBody = await reply.json();
        console.error(`Video Desk: ${message}`);
        watching.abort();
        host.remove();
      }
    } catch {
      // Out of reach for now. The next refresh tries again.
    }
  }

  function refreshIfSeen(): void {
    if (!document.hidden && !button.hidden) {
      void refresh();
    }
  }

  button.onclick = () => open(false);
  void refresh();
  setInterval(refreshIfSeen, REFRESH_MS);
  document.addEventListener('visibilitychange', refreshIfSeen);
}
