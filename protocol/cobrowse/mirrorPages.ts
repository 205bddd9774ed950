// How the recorder and the viewer get into their pages. Free of zod.
import type { Failure } from '.';

/** Built as `dist/cobrowse/recorder.js` and `dist/cobrowse/viewer.js`. */
export const RECORDER_PATH = '/cobrowse/recorder.js';
export const VIEWER_PATH = '/cobrowse/viewer.js';

/** A framed recorder or viewer posts this to its parent, with the port that carries all the rest. */
export const FRAME_CHANNEL = 'video-desk.channel';

/**
 * The recorder finds its own port in a WebView and in a frame of the desk's: JSON text, both ways,
 * through `ReactNativeWebView` or a channel to the parent. A listed site includes the script
 * without settings. Its frame needs `allow-modals` and `allow-downloads`. In the customer's own
 * tab it uses `videoDeskTab`, and leaves links and layout alone.
 */
export type RecorderSettings =
  | { setting: 'webview' }
  | {
      setting: 'gateway';
      desk: string;
      site: string;
      /** These two are set on the gateway's own notices, which stand in for a page. */
      failure?: Failure;
      redirect?: string;
    };

/** The recorder as the gateway serves it and as a tablet injects it. iOS wants a plain last value. */
export function recorderWith(
  settings: RecorderSettings,
  source: string,
): string {
  const json = JSON.stringify(settings).replace(/</g, '\\u003c');
  return `(function(videoDeskSettings){${source}\n})(${json});true;`;
}

/**
 * The viewer's document, for a frame or a WebView, to be served with `viewerPolicy`. It speaks
 * JSON text as the recorder does. Its origin is opaque, so know it by `event.source`,
 * expect no cookie on its requests, and allow any origin to read assets.
 */
export const VIEWER_PAGE = `<!doctype html><meta charset="utf-8"><script src="${VIEWER_PATH}"></script>`;

/** The viewer's Content-Security-Policy. `assets` is `assetBase`, or a folder above it. */
export function viewerPolicy(desk: string, assets: string): string {
  return [
    'sandbox allow-scripts',
    "default-src 'none'",
    `script-src ${desk}${VIEWER_PATH}`,
    `style-src 'unsafe-inline' ${assets}`,
    `img-src data: ${assets}`,
    `font-src data: ${assets}`,
    "frame-src 'none'",
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}
