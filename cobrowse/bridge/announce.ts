import type { Failure } from '../../protocol/cobrowse';
import { type Host, realAddress } from './host';

/** Lets a router finish drawing, and mark the page private, before its address goes out. */
const ROUTE_SETTLE_MS = 40;
const CHANGE_SETTLE_MS = 200;
/** A link to a download leaves the page where it was. */
const STILL_HERE_MS = 10_000;

export function isPrivate(): boolean {
  return !!document.querySelector('meta[name="video-desk"][content="private"]');
}

/** Tells the host which page this is, whenever that changes. */
export class Announcer {
  private readonly host: Host;
  private readonly failure: Failure | undefined;
  private readonly id = Math.random().toString(36).slice(2, 10);
  private said = '';
  private address: string | null = null;
  private pushed = false;
  private timer = 0;

  /** Runs after the host has been told a new address, or that the page is no longer private. */
  onArrival: (pushed: boolean) => void = () => {};

  constructor(host: Host, failure?: Failure) {
    this.host = host;
    this.failure = failure;
  }

  /** Waits for the markup, where a page says that it is private. */
  start(): void {
    document.addEventListener('readystatechange', () => this.announce());
    addEventListener('pageshow', ({ persisted }) => persisted && this.repeat());
    this.announce();
  }

  watchContent(): void {
    new MutationObserver(() => {
      this.timer ||= window.setTimeout(() => this.announce(), CHANGE_SETTLE_MS);
    }).observe(document, {
      childList: true,
      subtree: true,
      attributeFilter: ['type', 'content'],
    });
  }

  /** Whether the host knows this address, so that a scroll would be understood. */
  get isCurrent(): boolean {
    return this.address === location.href && !isPrivate();
  }

  addressChanged(replace: boolean): void {
    this.pushed ||= !replace;
    clearTimeout(this.timer);
    this.timer = window.setTimeout(() => this.announce(), ROUTE_SETTLE_MS);
  }

  leaving(replace: boolean): void {
    this.said = '';
    this.host.send({ type: 'leaving', replace });
    clearTimeout(this.timer);
    this.timer = window.setTimeout(() => this.announce(), STILL_HERE_MS);
  }

  repeat(): void {
    this.said = '';
    this.announce();
  }

  private announce(): void {
    clearTimeout(this.timer);
    this.timer = 0;
    if (document.readyState === 'loading') {
      return;
    }
    const address = isPrivate() ? null : location.href;
    const page = {
      type: 'page',
      document: this.id,
      url: address && realAddress(this.host, address),
      loaded: document.readyState === 'complete',
      hasPassword: !!document.querySelector('input[type="password"]'),
      failure: this.failure,
    } as const;
    const { pushed, address: before } = this;
    this.pushed = false;
    this.address = address;
    if (JSON.stringify(page) !== this.said) {
      this.said = JSON.stringify(page);
      this.host.send({ ...page, replace: !pushed });
    }
    if (address !== before) {
      this.onArrival(pushed);
    }
  }
}
