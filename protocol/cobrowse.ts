import * as z from 'zod/mini';
import {
  cobrowseLimits,
  type Move,
  type Place,
  type Pointer,
  type Scroll,
} from './cobrowsePlace';
import { Id } from './fields';
import type { Participant } from './sessions';
import { WebAddress } from './webAddress';

const within = (range: { min: number; max: number }): z.ZodMiniNumber<number> =>
  z.number().check(z.gte(range.min), z.lte(range.max));

const Pixels = within({ min: -1e8, max: 1e8 });
const Path = z.string().check(z.maxLength(cobrowseLimits.pathLength));
const Count = z.int().check(z.gte(0));
const Turn = Count;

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

/** What one person's screen is doing. `away` means that their panel is closed. */
export const Viewing = z.enum([
  'following',
  'loading',
  'elsewhere',
  'away',
  ...Failure.options,
]);
export type Viewing = z.infer<typeof Viewing>;
export type Viewers = Record<string, Viewing>;

/** An address, and the load that showed it: a single-page app's routes share a `document`. */
export type Visited = { url: string; document: string };

/** A site that a leading customer or guest wants, and that no agent has opened yet. */
export type SiteRequest = { url: string; replace: boolean; declined: boolean };

/** The part of the state that the database keeps. */
export type Shared = Visited & {
  sessionId: string;
  /** The organisation's revision, which orders states whatever the clocks say. */
  rev: number;
  /** Changes with the leader, and when a command moves the page. Older reports are dropped. */
  turn: number;
  leaderId: string;
  /** Where browsers load the site from: its gateway host, or itself. Null without a gateway. */
  frameOrigin: string | null;
  viewport: Viewport;
  /** The leader is on a page that its site marks private. */
  paused: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  request: SiteRequest | null;
};

export type CobrowseState = Shared & Place & { scrollY: number; ts: number };

/** Everyone lays the page out at this person's size: the customer's, where there is one. */
export function viewportOwner<Seated extends Pick<Participant, 'kind'>>(
  seated: Seated[],
): Seated | undefined {
  return (
    seated.find(({ kind }) => kind === 'customer') ??
    seated.find(({ kind }) => kind !== 'agent') ??
    seated[0]
  );
}

export const cobrowseInputs = {
  nothing: z.strictObject({}),
  /** `turn` is set when the page asked, so that a link clicked before a handover opens nothing. */
  open: z.object({
    url: WebAddress,
    turn: z.optional(Turn),
    replace: z.optional(z.boolean()),
  }),
  step: z.object({ by: z.literal([-1, 0, 1]) }),
  lead: z.object({ leaderId: Id }),
  answer: z.object({ url: WebAddress, allow: z.boolean() }),
  pause: z.object({ turn: Turn }),
  status: z.object({ viewing: Viewing }),
  move: z.tuple([Turn, MoveSchema]),
  report: z.object({
    turn: Turn,
    url: WebAddress,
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
  'cobrowse.stopped': { sessionId: string };
};

export type CobrowseCommands = {
  /** Asks for the present state, which comes as events. */
  'cobrowse.join': Command<'nothing'>;
  'cobrowse.open': Command<'open'>;
  /** Back, reload or forward. */
  'cobrowse.step': Command<'step'>;
  /** Takes control with one's own id, and gives it with another's. */
  'cobrowse.lead': Command<'lead'>;
  'cobrowse.answer': Command<'answer'>;
  'cobrowse.stop': Command<'nothing'>;
  'cobrowse.viewport': { input: Viewport; output: void };
  'cobrowse.status': Command<'status'>;
  /** The leader's whole place, at rest or at a new address within the site. */
  'cobrowse.state': Command<'report'>;
  'cobrowse.move': Command<'move'>;
  'cobrowse.pause': Command<'pause'>;
};
