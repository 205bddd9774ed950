// Free of zod, because the call button imports it.

/**
 * The bridge's way out of the customer's own tab. Whoever puts the bridge in a page of that tab
 * first sets this as `videoDeskTab` on the page's window. The text in both directions is opaque.
 */
export type TabPort = {
  send(data: string): void;
  /** Set by the bridge as it starts. */
  receive?: (data: string) => void;
  /** Also set by the bridge. It stops the recorder at once, whatever the network is doing. */
  stop?: () => void;
};

/** The tab while it is shared. */
export type SharedTab = {
  /** Passes text to the `receive` of the page that is showing. */
  post(data: string): void;
  /** Shows another address of the same site, as a link would. */
  load(url: string): void;
  /** The names for the sign on the page, whenever they change. */
  showSeenBy(names: string[]): void;
  /** Sharing has ended: later pages get no bridge. */
  close(): void;
};

/** The page that the customer called from, as the call within it reaches it. */
export type OwnTab = {
  /** Its origin, as the browser vouches. It must be a site that the organisation lists. */
  site: string;
  /**
   * Puts the bridge in the page that is showing and in each later one, and passes on what they
   * send. It is called only once the customer has agreed. `stop` is for the sign's button.
   */
  share(receive: (data: string) => void, stop: () => void): SharedTab;
};
