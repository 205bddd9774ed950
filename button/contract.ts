// What the loader and the call's script agree on. They are built apart.

export type CallOptions = {
  /** The desk's origin. */
  desk: string;
  slug: string;
  /** For the customer's page, as in a link to it. */
  parameters: { topic: string; name: string; lang: string };
  /** The tab was in a visit when it loaded this page. */
  resuming: boolean;
};

/** Resolves once the customer has closed the call's window. */
export type OpenCall = (options: CallOptions) => Promise<void>;

/** A page in the frame under the call sends this to that frame, well before its `load`. */
export const PAGE_ARRIVED = 'video-desk.page';

/** The state of a history entry whose page was shown in that frame. */
export type FramedEntry = {
  videoDesk?: {
    /** The `timeOrigin` of the document that held the frame. */
    holder: number;
    /** That document's own address. */
    firstPage: string;
  };
} | null;
