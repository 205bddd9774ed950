import * as z from 'zod/mini';
import { Failure, MoveSchema, type Shared } from './cobrowse';
import type { Place } from './cobrowsePlace';

/** Something that the page tried and co-browse cannot do. */
export const Obstacle = z.enum(['form_post', 'form_password', 'private_link']);
export type Obstacle = z.infer<typeof Obstacle>;

/** What the bridge tells its host, as JSON. The page can forge all of it. */
export const BridgeMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('page'),
    /** Differs for each load. */
    document: z.string().check(z.regex(/^\w{1,32}$/)),
    /** Null on a private page. */
    url: z.nullable(z.string()),
    replace: z.boolean(),
    loaded: z.boolean(),
    hasPassword: z.boolean(),
    failure: z.optional(Failure),
  }),
  z.object({ type: z.literal('move'), move: MoveSchema }),
  /** Another page of the same site has begun to load. */
  z.object({ type: z.literal('leaving'), replace: z.boolean() }),
  /** The page wants another site, which only the server can open. */
  z.object({ type: z.literal('open'), url: z.string(), replace: z.boolean() }),
  /** What was loading has redirected to another site. */
  z.object({ type: z.literal('diverted'), url: z.string() }),
  z.object({ type: z.literal('blocked'), obstacle: Obstacle }),
]);
export type BridgeMessage = z.infer<typeof BridgeMessage>;
export type PageMessage = Extract<BridgeMessage, { type: 'page' }>;

export type HostMessage =
  /** A follower is kept at `place`. A leader starts from it. */
  | { type: 'place'; leading: boolean; place: Place }
  /** Another address in the same document. */
  | { type: 'route'; url: string }
  /** For a WebView, which keeps its cookies only as long as it is not replaced. */
  | { type: 'load'; url: string }
  /** Asks the bridge to say again which page it is in. */
  | { type: 'ping' };

/** How the bridge got into the page. A site that includes it by itself passes no settings. */
export type BridgeSettings =
  | { setting: 'webview' }
  | {
      setting: 'gateway';
      desk: string;
      site: string;
      /** These two are set on the gateway's own notices, which stand in for a page. */
      failure?: Failure;
      redirect?: string;
    };

export const BRIDGE_PATH = '/cobrowse/bridge.js';

/** The bridge as the gateway serves it and as a tablet injects it. iOS wants a plain last value. */
export function bridgeWith(settings: BridgeSettings, source: string): string {
  const json = JSON.stringify(settings).replace(/</g, '\\u003c');
  return `(function(videoDeskSettings){${source}\n})(${json});true;`;
}

/** What a tablet injects into every page, given the bridge as the server serves it. */
export function injectedBridge(source: string): string {
  return bridgeWith({ setting: 'webview' }, source);
}

/** Sent by the gateway and by tablets, so that a site gives everyone the same page. */
export const COBROWSE_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36 VideoDesk';

/** What shows the page: a frame in a browser, a WebView on a tablet. */
export type Surface = {
  load(target: Pick<Shared, 'url' | 'frameOrigin'>): void;
  post(message: HostMessage): void;
};

export type SurfaceListener = {
  /** `site` is the real origin of whatever sent it, as the browser vouches. */
  heard(data: unknown, site: string | null): void;
  /** The surface stopped a move to another site. */
  diverted(url: string): void;
  failed(failure: Failure): void;
};
