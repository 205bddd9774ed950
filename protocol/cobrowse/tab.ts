// Free of zod, because the call button imports it.

/**
 * The recorder's way out of the customer's own tab. Whoever puts the recorder in a page of that tab
 * first sets this as `videoDeskTab` on the page's window. The text in both directions is opaque.
 */
export type TabPort = {
  send(data: string): void;
  /** Set by the recorder as it starts. */
  receive?: (data: string) => void;
};

/** The tab while it is shared. */
export type SharedTab = {
  /** Passes text to the `receive` of the page that is showing. */
  post(data: string): void;
  /** Shows another address of the same site, as a link would. */
  load(url: string): void;
  /** Says on the page who sees it. Its Stop ends the recorder there, and then calls `onStop`. */
  sign(text: string, onStop: () => void): void;
  /** Sharing has ended: later pages get no recorder. */
  close(): void;
};

/** The page that the customer called from, as the call within it reaches it. */
export type OwnTab = {
  /** Its origin, as the browser vouches. It must be a site that the organisation lists. */
  site: string;
  /**
   * Puts the recorder in the page that is showing and in each later one, and passes on what they
   * send. It is called only once the customer has agreed.
   */
  share(receive: (data: string) => void): SharedTab;
};
