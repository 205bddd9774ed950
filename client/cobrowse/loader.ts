import type { Failure, Viewing, Visited } from '../../protocol/cobrowse';
import type { RecorderMessage } from '../../protocol/cobrowse/mirror';
import type { Surface } from '../../protocol/cobrowse/surface';

export type PageMessage = Extract<RecorderMessage, { type: 'page' }>;

/** A little over the gateway's own limit, so that its reason comes first. */
const LOAD_TIMEOUT_MS = 30_000;

/** A load under way: one that was commanded, or one that the page began. */
type Loading = { commanded: boolean; replace: boolean };

/** A move that the page made by itself. A null `url` is a private page. */
export type OwnMove = {
  url: string | null;
  /** Set when it is a new load, and not a route within the last one. */
  document?: string;
  replace: boolean;
};

/** Gets one surface to show an address, and tracks what it really shows. */
export class Loader {
  page: PageMessage | null = null;
  loading: Loading | null = null;
  failure: Failure | null = null;

  private readonly surface: Surface;
  private readonly onTimeout: () => void;
  /** What the surface was last told to show, or moved to by itself. */
  private aimed: Visited | null = null;
  /** A WebView's last page goes on talking until the next one replaces it. */
  private retired: string | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(surface: Surface, onTimeout: () => void) {
    this.surface = surface;
    this.onTimeout = onTimeout;
  }

  /** Loads or routes as needed. A route waits for the page, so call again when it arrives. */
  aim(goal: Visited, frameOrigin: string | null): void {
    const needsRoute = this.aimed?.url !== goal.url;
    if (
      this.aimed?.document !== goal.document ||
      (needsRoute && this.failure)
    ) {
      this.aimed = goal;
      this.retired = this.page?.document ?? this.retired;
      this.page = null;
      this.begin({ commanded: true, replace: true });
      this.surface.load({ url: goal.url, frameOrigin });
    } else if (needsRoute && this.page && !this.loading) {
      this.aimed = goal;
      this.surface.post(JSON.stringify({ type: 'route', url: goal.url }));
    }
  }

  /** The page has got here by itself. */
  adopt(visited: Visited): void {
    this.aimed = visited;
  }

  /** Makes the next `aim` start afresh, if the page is not where it was sent. */
  forgetIfAstray(): void {
    if (!this.loading && !this.failure && this.page?.url !== this.aimed?.url) {
      this.aimed = null;
    }
  }

  leaving(replace: boolean): void {
    // A redirect on the way keeps the nature of the load that it is part of.
    this.begin(this.loading ?? { commanded: false, replace });
  }

  isRetired({ document }: PageMessage): boolean {
    return document === this.retired;
  }

  /** Notes a page, and says how it moved if that was not what it was told. */
  arrive(page: PageMessage): OwnMove | null {
    const { page: before, loading, aimed } = this;
    const { url, document } = page;
    this.end(page, page.failure ?? null);
    if (before?.document === document) {
      const replace = page.replace && before.url !== null;
      const isOwn = url !== aimed?.url || before.url === null;
      return url !== before.url && isOwn ? { url, replace } : null;
    }
    if (loading?.commanded) {
      return url === aimed?.url ? null : { url, replace: true };
    }
    return { url, document, replace: loading?.replace ?? false };
  }

  /** Ends a load that came to no page. */
  abandon(failure: Failure | null): void {
    this.end(null, failure);
  }

  get viewing(): Viewing {
    return (
      this.failure ?? (this.page && !this.loading ? 'following' : 'loading')
    );
  }

  /** How far the page has got, from 0 to 1; null when nothing is loading. */
  get progress(): number | null {
    if (this.loading) {
      return 0.3;
    }
    return this.page && !this.page.loaded ? 0.75 : null;
  }

  private begin(loading: Loading): void {
    this.loading = loading;
    this.failure = null;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.onTimeout, LOAD_TIMEOUT_MS);
  }

  private end(page: PageMessage | null, failure: Failure | null): void {
    clearTimeout(this.timer);
    this.page = page;
    this.loading = null;
    this.failure = failure;
  }
}
