import type { Failure } from '../../protocol/cobrowse';
import { randomName } from '../common/dom';
import { type Host, realAddress } from './host';
import { isPrivate } from './masks';

/** Lets a router finish drawing, and mark the page private, before its address goes out. */
const ROUTE_SETTLE_MS = 40;
const CHANGE_SETTLE_MS = 200;
/** A link to a download leaves the page where it was. */
const STILL_HERE_MS = 10_000;

/** Says which page this is, whenever that changes. */
export class Announcer {
  /** A customer's query and fragment stay on their device. */
  isCustomers: boolean;

  private readonly host: Host;
  private readonly failure: Failure | undefined;
  private id = randomName();
  private said = '';
  private pushed = false;
  private timer = 0;

  constructor(host: Host, isCustomers: boolean, failure?: Failure) {
    this.host = host;
    this.isCustomers = isCustomers;
    this.failure = failure;
  }

  /** Waits for the markup, where a page says that it is private. */
  start(): void {
    document.addEventListener('readystatechange', () => this.announce());
    addEventListener('pageshow', ({ persisted }) => {
      // Back has woken this page, and the mirrors are on another.
      if (persisted) {
        this.id = randomName();
        this.announce();
      }
    });
    this.announce();
  }

  watchContent(): void {
    const changed = (): void => {
      this.timer ||= window.setTimeout(() => this.announce(), CHANGE_SETTLE_MS);
    };
    addEventListener('resize', changed);
    new MutationObserver(changed).observe(document, {
      childList: true,
      subtree: true,
      attributeFilter: ['content'],
    });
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

  announce(): void {
    clearTimeout(this.timer);
    this.timer = 0;
    if (document.readyState === 'loading') {
      return;
    }
    const isSecret = isPrivate(document);
    // A path's parameters, as in `;jsessionid=`, are a query by another name.
    const address = this.isCustomers
      ? location.origin + location.pathname.replace(/;[^/]*/g, '')
      : realAddress(this.host, location.href);
    const page = {
      type: 'page',
      document: this.id,
      url: isSecret ? null : address,
      loaded: document.readyState === 'complete',
      viewport: {
        width: document.documentElement.clientWidth,
        height: innerHeight,
      },
      failure: this.failure,
    } as const;
    const { pushed } = this;
    this.pushed = false;
    if (JSON.stringify(page) !== this.said) {
      this.said = JSON.stringify(page);
      this.host.send({ ...page, replace: !pushed });
    }
  }
}
