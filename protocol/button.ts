// Free of zod, because the call button imports it.

/** GET /embed/{slug}/status: whether anyone is online for one of the organisation's topics. */
export type ButtonStatus = { available: boolean };

export type StorageScope = 'sessionStorage' | 'localStorage';

/** Where a browser keeps the pass of an organisation's customer, or of one invitation's guest. */
export const passKey = (name: string): string => `video-desk.pass.${name}`;

/** The call's frame posts this to the site's page, which answers with a `Welcome` and a port. */
export const CALL_READY = 'video-desk.ready';

export type Welcome = {
  /** The page that the customer is on, without query or fragment. */
  pageUrl: string;
  /** A frame's own storage can be blocked, so the site's page keeps the pass. */
  kept: Record<StorageScope, string | null>;
};

/** What the window around the call needs to know of it. */
export type CallState = {
  /** In the queue or in the call, which leaving the page would interrupt. */
  visiting: boolean;
  live: boolean;
  panel: 'narrow' | 'wide' | null;
  language: string;
  direction: string;
};

export type ToSite =
  | { type: 'state'; change: Partial<CallState> }
  | { type: 'keep'; scope: StorageScope; value: string | null }
  /** Stands in for the tab's title, until null. */
  | { type: 'alert'; text: string | null }
  | { type: 'tab.share' }
  | { type: 'tab.sign'; text: string }
  | { type: 'tab.post'; data: string }
  | { type: 'tab.load'; url: string }
  | { type: 'tab.close' };

export type ToCall =
  | { type: 'minimised' }
  | { type: 'tab.data'; data: string }
  /** The customer pressed Stop, and nothing more leaves the page. */
  | { type: 'tab.stopped' };
