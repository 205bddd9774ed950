// Co-browse has one live page. The *recorder* runs in it, on the host's device, and a *viewer*
// draws its mirror on each other device. This is what the two say to whatever shows them.
// A page can forge all that its recorder says, so parse whatever comes out of a port.
import * as z from 'zod/mini';
import { Failure, MoveSchema } from '.';
import { ASSET_ID, mirrorLimits } from './mirrorLimits';
import type { Move, Place } from './place';

/** Carries JSON values, in order. A frame's or a WebView's port carries them as JSON text. */
export type Port<Sent, Heard> = {
  send(message: Sent): void;
  listen(handle: (message: Heard) => void): void;
};

const Count = z.int().check(z.gte(0));
const Fraction = z.number().check(z.gte(0), z.lte(1));
const Name = z.string().check(z.regex(/^\w{1,32}$/));
const text = (most: number): z.ZodMiniString<string> =>
  z.string().check(z.maxLength(most));

const Part = {
  part: Count,
  parts: z.int().check(z.gte(1), z.lte(mirrorLimits.parts)),
  /** Base64. */
  data: text(mirrorLimits.partLength),
};

/**
 * A piece of the page's content, compressed, for the server to relay unread and in order.
 *
 * A `stream` begins with a snapshot, which everyone needs. Its changes count from 1 in `seq`.
 * A later snapshot of the same stream holds all changes up to its own `seq`, and only those who
 * are behind need it: a viewer that is in step ignores it, and one that waits for a snapshot
 * ignores changes. So a relay may drop anything, and the viewer will say `behind`.
 */
export const Chunk = z.object({
  stream: Name,
  kind: z.enum(['snapshot', 'change']),
  seq: Count,
  ...Part,
});
export type Chunk = z.infer<typeof Chunk>;

/** What a leader does on a mirror. Relay it unread. The recorder decides what is allowed. */
export const Input = z.intersection(
  z.object({ stream: Name, node: Count }),
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('tap'), across: Fraction, down: Fraction }),
    z.object({ kind: z.literal('focus') }),
    z.object({ kind: z.literal('blur') }),
    z.object({ kind: z.literal('key'), key: text(16), shift: z.boolean() }),
    z.object({
      kind: z.literal('edit'),
      /** Which viewer typed, and its count of edits, by which it knows an old echo. */
      edit: z.tuple([Name, Count]),
      /** A field's whole text, or the places of a select's chosen options. */
      value: z.union([
        text(mirrorLimits.valueLength),
        z.array(Count).check(z.maxLength(mirrorLimits.choices)),
      ]),
    }),
  ]),
);
export type Input = z.infer<typeof Input>;

/** Of a tap, or of any input that was refused. For the leader's panel to put into words. */
export const Outcome = z.enum([
  'applied',
  /** Only the host may press this, and it is now ringed on every screen. */
  'highlighted',
  /** Only the host may type here. */
  'masked',
]);
export type Outcome = z.infer<typeof Outcome>;

/** Part of the page that the others see as a labelled box. */
export const Unmirrored = z.enum(['frame', 'video', 'drawing']);
export type Unmirrored = z.infer<typeof Unmirrored>;

/** Something that happened on the host's device and that no mirror shows. Tell everyone. */
export const Notice = z.enum([
  /** `alert`, `confirm`, `prompt` or `print` waits for the host, until `dialog_closed`. */
  'dialog',
  'dialog_closed',
  /** The page offers a file, which goes to the host's device if anywhere. */
  'download',
  /** The page asks for a file, which only the host can choose. */
  'file_picker',
  /** The gateway relays no POST. */
  'form_post',
  /** A GET form with a password was stopped, since everyone is shown the address. */
  'form_secret',
  /** A private page, or a customer's, leads to another site. The address stays on the device. */
  'private_link',
  /** The page is past `mirrorLimits`, so mirrors are blank until the next page. */
  'too_large',
]);
export type Notice = z.infer<typeof Notice>;

const AssetId = z.string().check(z.regex(ASSET_ID));

/**
 * A stylesheet, picture or font, which viewers load from `assetBase + id`. An id is the same on
 * every page of one sharing, so let browsers cache it. With a `url`, the desk fetches it, and
 * passes a stylesheet through `relayCss`. Without one, or if that fails, it sends `fetch`.
 * A viewer may ask for an id a moment before the desk has heard of it.
 */
export const Asset = z.object({
  id: AssetId,
  url: z.nullable(text(mirrorLimits.urlLength)),
});
export type Asset = z.infer<typeof Asset>;

/** The media features that hold on the host's device, such as `prefers-color-scheme:dark`. */
const Traits = z.array(text(48)).check(z.maxLength(16));

export const RecorderMessage = z.discriminatedUnion('type', [
  /** At each load, before `start` too, and whenever any of it changes. Answer a new `document` with `start`. */
  z.object({
    type: z.literal('page'),
    /** Differs for each load. */
    document: Name,
    /**
     * Null on a page marked private, whose mirror is blank. It has no query or fragment on a
     * customer's page, which a page is taken for until `start` unless the gateway or a tablet loaded it.
     */
    url: z.nullable(z.string()),
    replace: z.boolean(),
    loaded: z.boolean(),
    /** The size that the page is laid out at. Give mirrors the same. */
    viewport: z.object({ width: Count, height: Count }),
    failure: z.optional(Failure),
  }),
  z.object({ type: z.literal('chunk'), chunk: Chunk }),
  /** Comes before the chunk or the stylesheet that names them. */
  z.object({
    type: z.literal('assets'),
    assets: z.array(Asset).check(z.maxLength(mirrorLimits.assetsAtOnce)),
    traits: Traits,
  }),
  /** Answers `fetch`. Serve it as it is: CSS is already rewritten. `mime` is null if it cannot be had. */
  z.object({
    type: z.literal('asset'),
    id: AssetId,
    mime: z.nullable(text(100)),
    /** The joined parts are gzip, fit to serve with `Content-Encoding`. */
    gzip: z.boolean(),
    ...Part,
  }),
  /** The leader's, or a scroll that the page or its host made while another leads. Paths are node ids. */
  z.object({ type: z.literal('move'), move: MoveSchema }),
  z.object({ type: z.literal('outcome'), outcome: Outcome }),
  /** All that the page now holds of these, whenever that changes. Tell the host. */
  z.object({
    type: z.literal('unmirrored'),
    kinds: z.array(Unmirrored).check(z.maxLength(Unmirrored.options.length)),
  }),
  z.object({ type: z.literal('notice'), notice: Notice }),
  /** Another page of the same site has begun to load. */
  z.object({ type: z.literal('leaving'), replace: z.boolean() }),
  /** An agent's page wants another site, which only the server can open. */
  z.object({ type: z.literal('open'), url: z.string(), replace: z.boolean() }),
  /** What the gateway was loading has redirected to another site. */
  z.object({ type: z.literal('diverted'), url: z.string() }),
]);
export type RecorderMessage = z.infer<typeof RecorderMessage>;

/** For recorder and viewer alike. */
export type Steering =
  /** A follower is kept at `place`. A leader starts from it. Until told, each one follows. */
  | { type: 'place'; leading: boolean; place: Place }
  /** One move between two places: the leader's, or for a leader, the host's. */
  | { type: 'move'; move: Move };

export type RecorderOptions = {
  /**
   * Others may then only follow links, open menus and fill unmasked fields, and the host can use
   * the page whoever leads. An agent's page takes any input, and only from the leader.
   */
  customersPage: boolean;
  /** The organisation's selectors, masked on top of what always is. */
  masked: string[];
  /** Keeps asset ids opaque. Random, the same for one whole sharing, and never given to a viewer. */
  salt: string;
};

export type RecorderCommand =
  /** Begins a stream. No content leaves before it. A second `start` begins another stream. */
  | ({ type: 'start' } & RecorderOptions)
  | { type: 'stop' }
  /** Asks for a snapshot. Requests that come close together share one. */
  | { type: 'snapshot' }
  | { type: 'input'; input: Input }
  /** Asks for the bytes of an asset that this document has named. */
  | { type: 'fetch'; id: string }
  | Steering
  /** Another address in the same document. */
  | { type: 'route'; url: string }
  /** For a WebView, which keeps its cookies only as long as it is not replaced. */
  | { type: 'load'; url: string }
  /** Asks for `page` again. */
  | { type: 'ping' };

export const ViewerMessage = z.discriminatedUnion('type', [
  /** The viewer has loaded. Answer with `start`, and get it a snapshot. */
  z.object({ type: z.literal('ready') }),
  /** A snapshot is on the screen, with its stylesheets. */
  z.object({ type: z.literal('drawn'), stream: Name }),
  /** A chunk was missed, and the mirror stands still. Repeated until a snapshot comes. */
  z.object({ type: z.literal('behind') }),
  /** These two come only while leading. */
  z.object({ type: z.literal('input'), input: Input }),
  z.object({ type: z.literal('move'), move: MoveSchema }),
]);
export type ViewerMessage = z.infer<typeof ViewerMessage>;

export type ViewerOptions = {
  /** An absolute address that ends in a slash. A stylesheet names its own assets relative to it. */
  assetBase: string;
  /** The words on placeholders, and the accessible name of whatever is masked. */
  labels: Record<Unmirrored | 'masked', string>;
};

export type ViewerCommand =
  /** May be repeated with other options, which hold from the next snapshot. */
  | ({ type: 'start' } & ViewerOptions)
  | { type: 'chunk'; chunk: Chunk }
  | Steering;

export type RecorderPort = Port<RecorderMessage, RecorderCommand>;
export type ViewerPort = Port<ViewerMessage, ViewerCommand>;
