import type {
  BridgeMessage,
  BridgeSettings,
  HostMessage,
} from '../../protocol/cobrowseBridge';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

/** The app or page that shows this document, and how the document's addresses relate to real ones. */
export type Host = {
  send(message: BridgeMessage): void;
  listen(handle: (message: HostMessage) => void): void;
  /** The real origin, which differs from `location.origin` on the gateway. */
  site: string;
};

function listenFor(
  isFromHost: (event: MessageEvent) => boolean,
  handle: (message: HostMessage) => void,
): void {
  // Capturing also catches what Android dispatches on `document`.
  addEventListener(
    'message',
    event => {
      if (
        isFromHost(event) &&
        typeof event.data === 'string' &&
        /^\{"type":"(place|route|load|ping)"/.test(event.data)
      ) {
        event.stopImmediatePropagation();
        handle(JSON.parse(event.data));
      }
    },
    true,
  );
}

function webViewHost(): Host {
  return {
    site: location.origin,
    send: message =>
      window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
    // The app's messages have no source window, and a frame's always have one.
    listen: handle => listenFor(({ source }) => source === null, handle),
  };
}

function frameHost(desk: string, site: string): Host {
  const { parent } = window;
  return {
    site,
    send: message => parent.postMessage(JSON.stringify(message), desk),
    listen: handle =>
      listenFor(
        ({ source, origin }) => source === parent && origin === desk,
        handle,
      ),
  };
}

/** Null where there is nothing to do: in an ordinary visit, or in a frame within the page. */
export function findHost(settings: BridgeSettings | undefined): Host | null {
  const isTop = window.parent === window;
  if (settings?.setting === 'webview') {
    return isTop && location.protocol === 'https:' ? webViewHost() : null;
  }
  // `frameElement` is set only under a parent of the page's own origin.
  if (isTop || window.frameElement) {
    return null;
  }
  if (settings) {
    return frameHost(settings.desk, settings.site);
  }
  const { src } = document.currentScript as HTMLScriptElement;
  return frameHost(new URL(src).origin, location.origin);
}

function withOrigin(url: string, from: string, to: string): string {
  return url.startsWith(`${from}/`) ? to + url.slice(from.length) : url;
}

export const realAddress = ({ site }: Host, url: string): string =>
  withOrigin(url, location.origin, site);

export const localAddress = ({ site }: Host, url: string): string =>
  withOrigin(url, site, location.origin);
