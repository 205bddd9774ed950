import * as z from 'zod/mini';
import { Viewable } from './content';
import { contentLimits } from './contentLimits';
import { Id, Time } from './fields';
import { WebAddress } from './webAddress';

export const SharedItem = z.extend(Viewable, {
  sessionId: Id,
  /** The participant's id. */
  sharedBy: Id,
  sharedByName: z.string(),
  /** Null for what was sent for this call alone. It outlives the library item. */
  contentId: z.nullable(Id),
  page: z.number(),
  /** How far the page is scrolled, from 0 to 1. */
  scroll: z.number(),
  sharedAt: Time,
});
export type SharedItem = z.infer<typeof SharedItem>;

/** A call's items, oldest first, and the one that is open for everyone. */
export type Shared = { items: SharedItem[]; shownId: string | null };

/** `rev` is the organisation's revision, which orders these whichever node sent them. */
type Revised = { sessionId: string; rev: number };

export type ShareEvents = {
  /** `shown` when an agent opened it for everyone; otherwise it only joins the list. */
  'share.item': Revised & SharedItem & { shown: boolean };
  'share.page': Revised & { id: string; page: number; scroll: number };
  'share.closed': Revised & { id: string };
  'share.removed': Revised & { id: string };
};

export const InSession = z.object({ sessionId: Id });
export const ItemInSession = z.extend(InSession, { id: Id });
export const LibraryShare = z.extend(InSession, { contentId: Id });
export const LinkShare = z.extend(InSession, { url: WebAddress });
export const PageTurn = z.extend(ItemInSession, {
  page: z.int().check(z.gte(1), z.lte(contentLimits.pages)),
  scroll: z.optional(z.number().check(z.gte(0), z.lte(1))),
});

type Command<Schema, Output> = { input: z.infer<Schema>; output: Output };

export type ShareCommands = {
  'share.sync': Command<typeof InSession, Revised & Shared>;
  /** Agents: opens a library item for everyone. */
  'share.item': Command<typeof LibraryShare, void>;
  /** Agents: opens for everyone what is in the call's list. */
  'share.open': Command<typeof ItemInSession, void>;
  /** Agents: closes it for everyone. */
  'share.close': Command<typeof ItemInSession, void>;
  /** Customers and guests: adds a link to the list. */
  'share.link': Command<typeof LinkShare, void>;
  'share.page': Command<typeof PageTurn, void>;
};

/** GET /shared/{id}/framing: whether a browser may show this link inside our pages. */
export const Framing = z.object({ allowed: z.boolean() });
export type Framing = z.infer<typeof Framing>;
