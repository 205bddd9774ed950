import * as z from 'zod/mini';
import { Id } from '../fields';
import type { Participant } from '../sessions';
import {
  cobrowseLimits,
  type Move,
  type Place,
  type Pointer,
  type Scroll,
} from './place';

const within = (range: { min: number; max: number }): z.ZodMiniNumber<number> =>
  z.number().check(z.gte(range.min), z.lte(range.max));

const Pixels = within({ min: -1e8, max: 1e8 });
const Path = z.string().check(z.maxLength(cobrowseLimits.pathLength));
const Count = z.int().check(z.gte(0));
const Turn = Count;
/** As typed. The server completes it and judges it, since a listed site may be on http. */
const Address = z.string().check(z.maxLength(16_384));

const ScrollSchema: z.ZodMiniType<Scroll> = z.tuple([
  Path,
  Pixels,
  Pixels,
  Pixels,
  Path,
  Pixels,
]);
const PointerSchema: z.ZodMiniType<Pointer> = z.object({
  x: Pixels,
  y: Pixels,
  anchor: z.tuple([Path, z.nullable(Count), Pixels, Pixels]),
  taps: Count,
});
export const MoveSchema: z.ZodMiniType<Move> = z.union([
  ScrollSchema,
  z.nullable(PointerSchema),
]);

export const Viewport = z.object({
  width: within(cobrowseLimits.width),
  height: within(cobrowseLimits.height),
});
export type Viewport = z.infer<typeof Viewport>;

/** Why a page is not showing. */
export const Failure = z.enum([
  'no_gateway',
  'no_bridge',
  'not_found',
  'unreachable',
  'certificate',
  'private_address',
  'insecure_redirect',
  'redirect_loop',
  'timeout',
  'too_large',
  'not_a_page',
  'site_error',
  'get_only',
  'rate_limited',
  'crashed',
]);
export type Failure = z.infer<typeof Failure>;

/** What one person's screen is doing. `following` is drawn, and `away` is a closed panel. */
export const Viewing = z.enum([
  'following',
  'loading',
  'away',
  ...Failure.options,
]);
export type Viewing = z.infer<typeof Viewing>;
export type Viewers = Record<string, Viewing>;

/** An address, and the load that showed it: a single-page app's routes share a `document`. */
export type Visited = { url: string; document: string };

/** A site that a leading customer or guest wants, and that no agent has opened yet. */
export type SiteRequest = { url: string; replace: boolean; declined: boolean };

/** Where the page is alive: with an agent, in the customer's panel, or in the tab that they called from. */
export type Home = 'agent' | 'frame' | 'tab';

export type Consent = 'asked' | 'given' | 'declined';

/** The part of the state that the database keeps. */
export type Shared = Visited & {
  sessionId: string;
  /** The organisation's revision, which orders states whatever the clocks say. */
  rev: number;
  /** Changes with the leader, and when a command moves the page. Older reports are dropped. */
  turn: number;
  leaderId: string;
  /** Whose device runs the page. Null from when an agent host leaves until the next agent comes. */
  hostId: string | null;
  home: Home;
  /** The customer's answer about their own page; null on an agent's. */
  consent: Consent | null;
  /** Changes when a command moves the page, and not when it moves by itself. */
  load: number;
  /** The host left or reloaded, so the page was loaded afresh. */
  reopened: boolean;
  viewport: Viewport;
  /** The host is on a page that its site marks private. */
  paused: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  request: SiteRequest | null;
};

/** What the host alone is told. */
export type Hosting = {
  /** Where a browser loads the site from: its gateway host, or itself. Null without a gateway. */
  frameOrigin: string | null;
  masked: string[];
  salt: string;
};

/** The part of the state that differs for each person. */
export type Personal = { hosting: Hosting | null; assetBase: string };

export type CobrowseState = Shared &
  Personal &
  Place & { scrollY: number; ts: number };

/** Whether the page may run, and be seen. */
export const isPermitted = ({ consent }: Pick<Shared, 'consent'>): boolean =>
  consent === null || consent === 'given';

/** The customer, or on an outbound call whoever was dialled. */
export function customerAmong<Seated extends Pick<Participant, 'kind'>>(
  seated: Seated[],
): Seated | undefined {
  return (
    seated.find(({ kind }) => kind === 'customer') ??
    seated.find(({ kind }) => kind !== 'agent')
  );
}

/** Everyone lays the page out at this person's size: the customer's, where there is one. */
export function viewportOwner<Seated extends Pick<Participant, 'kind'>>(
  seated: Seated[],
): Seated | undefined {
  return customerAmong(seated) ?? seated[0];
}

export const cobrowseInputs = {
  nothing: z.strictObject({}),
  /** `turn` is set when the page asked, so that a link clicked before a handover opens nothing. */
  open: z.object({
    url: Address,
    /** For an agent: on their own device even if the site is listed, or in the customer's tab. */
    home: z.optional(z.literal(['agent', 'tab'])),
    turn: z.optional(Turn),
    replace: z.optional(z.boolean()),
  }),
  step: z.object({ by: z.literal([-1, 0, 1]) }),
  lead: z.object({ leaderId: Id }),
  answer: z.object({ url: Address, allow: z.boolean() }),
  /** It names the load, so that it cannot agree to a site that was asked for later. */
  consent: z.object({ load: Count, agree: z.boolean() }),
  tab: z.object({ site: Address }),
  pause: z.object({ turn: Turn }),
  status: z.object({ viewing: Viewing }),
  move: z.tuple([Turn, MoveSchema]),
  report: z.object({
    turn: Turn,
    url: Address,
    document: z.string().check(z.regex(/^[\w-]{1,32}$/)),
    replace: z.boolean(),
    scrolls: z.array(ScrollSchema).check(z.maxLength(cobrowseLimits.scrollers)),
    pointer: z.nullable(PointerSchema),
  }),
};

type Command<Name extends keyof typeof cobrowseInputs> = {
  input: z.infer<(typeof cobrowseInputs)[Name]>;
  output: void;
};

/** Some `cobrowse.state` and `cobrowse.move` events ask for an acknowledgement, which paces them. */
export type CobrowseEvents = {
  'cobrowse.state': CobrowseState;
  /** One frame of scrolling or pointing, between two whole states. */
  'cobrowse.move': [turn: number, move: Move];
  'cobrowse.viewers': Viewers;
  /** The customer called from a page of this site, and can be asked to share it. */
  'cobrowse.tab': { site: string };
  'cobrowse.stopped': { sessionId: string };
};

export type CobrowseCommands = {
  /** Asks for the present state, which comes as events. Returns the organisation's listed sites. */
  'cobrowse.join': {
    input: Record<string, never>;
    output: { sites: string[] };
  };
  'cobrowse.open': Command<'open'>;
  /** Back, reload or forward. */
  'cobrowse.step': Command<'step'>;
  /** Takes control with one's own id, and gives it with another's. */
  'cobrowse.lead': Command<'lead'>;
  'cobrowse.answer': Command<'answer'>;
  'cobrowse.consent': Command<'consent'>;
  'cobrowse.tab': Command<'tab'>;
  /** From a host whose app has restarted, and so has lost the page. */
  'cobrowse.reopen': Command<'nothing'>;
  /** Why a tablet must not load the open site, by the gateway's rule; null if it may. */
  'cobrowse.vet': { input: Record<string, never>; output: Failure | null };
  'cobrowse.stop': Command<'nothing'>;
  'cobrowse.viewport': { input: Viewport; output: void };
  'cobrowse.status': Command<'status'>;
  /** The leader's whole place at rest, or the host's new address within the site. */
  'cobrowse.state': Command<'report'>;
  'cobrowse.move': Command<'move'>;
  'cobrowse.pause': Command<'pause'>;
};
