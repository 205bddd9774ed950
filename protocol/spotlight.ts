import * as z from 'zod/mini';

/** `page` is the co-browsed page. */
export type Subject = 'faces' | 'document' | 'screen' | 'page';

/** What everyone in a call is looking at. A reload or a late join lands on it. */
export type Spotlight = {
  sessionId: string;
  /** The organisation's revision, which orders these whichever node sent them. */
  rev: number;
  subject: Subject;
  /** The revision at which it was last put in front of everyone. */
  since: number;
  /** Whose screen it is; null for any other subject. */
  presenterId: string | null;
  /** Those who have said that it is drawn in front of them. Anyone may look away. */
  seenBy: string[];
};

export const spotlightInputs = {
  sync: z.strictObject({}),
  screen: z.object({ sharing: z.boolean() }),
  seen: z.object({ since: z.int(), seen: z.boolean() }),
};

type Input<Name extends keyof typeof spotlightInputs> = z.infer<
  (typeof spotlightInputs)[Name]
>;

export type SpotlightEvents = { spotlight: Spotlight };

export type SpotlightCommands = {
  'spotlight.sync': { input: Input<'sync'>; output: Spotlight };
  'spotlight.screen': { input: Input<'screen'>; output: void };
  'spotlight.seen': { input: Input<'seen'>; output: void };
};
