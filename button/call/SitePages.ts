import type { FramedEntry } from '../contract';
import { type Departure, watchDepartures } from './departures';
import { PageFrame, siteAllowsFrames } from './PageFrame';

/** No event tells of a new title, nor in every browser of a single-page app's new address. */
const IN_STEP_MS = 250;

/**
 * The site's pages as the customer moves among them. Leaving the tab's own document would end
 * the call's frame with it, so during a visit later pages load in a frame under the call.
 */
export class SitePages {
  /** Called whenever another document is showing. */
  onChange = (): void => {};
  private visiting = false;
  private framable: Promise<void> | undefined;
  private refusesFrames = false;
  private frame: PageFrame | null = null;
  /** Set while the frame is showing. */
  private covered: { title: string; timer: number } | null = null;
  /** Null until the frame has had its first page. */
  private entry: FramedEntry = null;
  /** The address last asked of the frame. */
  private wanted = '';
  private leaving = false;
  private alerted: { text: string; title: string } | null = null;
  private watching = new AbortController();

  constructor() {
    addEventListener('popstate', () => {
      const framed = (history.state as FramedEntry)?.videoDesk;
      const isOurs = framed?.holder === performance.timeOrigin;
      if (isOurs && !this.entry) {
        // The frame that showed it has made way for one that got no page, as for a download.
        location.reload();
      } else {
        this.cover(isOurs);
      }
    });
  }

  get showing(): Window {
    return this.covered && this.frame?.document ? this.frame.window : window;
  }

  /** Says whether there is a visit to keep alive. */
  setVisiting(visiting: boolean): void {
    if (visiting === this.visiting) {
      return;
    }
    this.visiting = visiting;
    this.framable ??= siteAllowsFrames().then(allowed => {
      this.refusesFrames = !allowed;
    });
    this.watch();
  }

  /** Goes to an address as a link would. */
  go(departure: Departure): void {
    const { href } = departure.url;
    const target = this.targetFor(departure);
    if (target === '_blank') {
      open(href, target, 'noopener');
    } else {
      (target === '_top' ? window : this.frame!.window).location.assign(href);
    }
  }

  /** Puts a line in place of the tab's title, until null. */
  alert(text: string | null): void {
    const title = this.alerted?.title ?? document.title;
    this.alerted = text === null ? null : { text, title };
    document.title = text ?? title;
  }

  private targetFor({ url, needsWholeTab }: Departure): string {
    const isOurs = url.origin === location.origin;
    this.leaving =
      !this.visiting || needsWholeTab || (isOurs && this.refusesFrames);
    if (this.leaving) {
      return '_top';
    }
    if (!isOurs) {
      return '_blank';
    }
    this.wanted = url.href;
    if (!this.frame || !this.covered) {
      // A new frame's first page adds no history entry, so `arrive` can add the only one.
      this.frame?.remove();
      this.entry = null;
      this.frame = new PageFrame(
        () => this.arrive(),
        () => this.leaveFrame(),
      );
    }
    return this.covered ? '_self' : this.frame.name;
  }

  /** Outside a visit the site is left alone, but for leading its next link out of the frame. */
  private watch(): void {
    this.watching.abort();
    this.watching = new AbortController();
    if (!this.visiting && !this.covered) {
      return;
    }
    for (const page of new Set([window, this.showing])) {
      watchDepartures(
        page,
        {
          link: departure => this.go(departure),
          form: departure => this.targetFor(departure),
          other: url => this.divert(page, url),
        },
        this.watching.signal,
      );
    }
  }

  private divert(page: Window, url: URL): boolean {
    if (page !== window) {
      this.wanted = url.href;
      return false;
    }
    // A framed page that breaks out of its frame would otherwise be put back for ever.
    const breaksOut = !!this.covered || url.href === this.frame?.document?.URL;
    const framed =
      this.visiting &&
      !breaksOut &&
      !this.leaving &&
      !this.refusesFrames &&
      url.origin === location.origin;
    if (framed) {
      this.go({ url, needsWholeTab: false });
    }
    return framed;
  }

  private arrive(): void {
    if (this.entry) {
      // A jump back to the first page moves the hidden frame too, which changes nothing.
      if (this.covered) {
        this.changed();
      }
      return;
    }
    this.entry = {
      videoDesk: { holder: performance.timeOrigin, firstPage: location.href },
    };
    history.pushState(this.entry, '', this.frame!.window.location.href);
    this.cover(true);
  }

  /** The page will not be framed, so it gets the whole tab, and the call resumes there. */
  private leaveFrame(): void {
    this.leaving = true;
    location[this.covered ? 'replace' : 'assign'](this.wanted);
  }

  private cover(covering: boolean): void {
    if (!this.frame || covering === !!this.covered) {
      return;
    }
    if (this.covered) {
      clearInterval(this.covered.timer);
      document.title = this.covered.title;
      this.covered = null;
    } else {
      const timer = window.setInterval(() => this.keepInStep(), IN_STEP_MS);
      this.covered = { title: document.title, timer };
    }
    this.frame.show(covering);
    this.changed();
  }

  private changed(): void {
    this.keepInStep();
    this.watch();
    this.onChange();
  }

  /** The address bar, the title, a reload and a bookmark all mean the page that is showing. */
  private keepInStep(): void {
    const page = this.frame?.document;
    if (!this.frame || !page || !this.covered) {
      return;
    }
    if (page.URL !== location.href) {
      history.replaceState(this.entry, '', page.URL);
    }
    const title = this.alerted?.text ?? page.title;
    if (title !== document.title) {
      document.title = title;
    }
    this.frame.title = page.title;
  }
}
