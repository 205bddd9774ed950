import type { Failure } from '.';
import type { ViewerOptions } from './mirror';

/** Sent by the gateway and by tablets, so that a site gives everyone the same page. */
export const COBROWSE_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36 VideoDesk';

/** What the live page runs in: a frame, a tablet's WebView, or the customer's own tab. */
export type Surface = {
  load(target: { url: string; frameOrigin: string | null }): void;
  /** Passes JSON text to the page's recorder. */
  post(data: string): void;
};

export type SurfaceListener = {
  /** `site` is the real origin of whatever sent it, as the browser vouches. */
  receive(data: unknown, site: string | null): void;
  /** The surface stopped a move to another site. */
  diverted(url: string): void;
  failed(failure: Failure): void;
};

export type PageClient = SurfaceListener & {
  attach(surface: Surface): void;
  /** Does nothing if another surface has already taken this one's place. */
  detach(surface: Surface): void;
};

/** The frame or WebView that holds the viewer. */
export type ViewerSurface = {
  post(data: string): void;
  labels: ViewerOptions['labels'];
};

export type MirrorClient = {
  attach(surface: ViewerSurface | null): void;
  receive(data: unknown): void;
};
