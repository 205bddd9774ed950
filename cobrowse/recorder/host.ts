import type { RecorderPort } from '../../protocol/cobrowse/mirror';
import type { RecorderSettings } from '../../protocol/cobrowse/mirrorPages';
import type { TabPort } from '../../protocol/cobrowse/tab';
import { framePort, webViewPort } from '../common/port';

/** The app or page that shows this document, and how the document's addresses relate to real ones. */
export type Host = RecorderPort & {
  /** The real origin, which differs from `location.origin` on the gateway. */
  site: string;
  /** Set in the customer's own tab. */
  tab?: TabPort;
};

function tabHost(tab: TabPort): Host {
  return {
    tab,
    site: location.origin,
    send: message => tab.send(JSON.stringify(message)),
    listen: handle => {
      tab.receive = data => handle(JSON.parse(data));
    },
  };
}

/** Null where there is nothing to do: in an ordinary visit, or in a frame within the page. */
export function findHost(settings: RecorderSettings | undefined): Host | null {
  const { videoDeskTab } = window as { videoDeskTab?: TabPort };
  const isTop = window.parent === window;
  if (settings?.setting === 'webview') {
    return isTop && /^https?:$/.test(location.protocol)
      ? { ...webViewPort(), site: location.origin }
      : null;
  }
  if (!settings && videoDeskTab?.send) {
    return tabHost(videoDeskTab);
  }
  // `frameElement` is set only under a parent of the page's own origin.
  if (isTop || window.frameElement) {
    return null;
  }
  if (settings) {
    return { ...framePort(settings.desk), site: settings.site };
  }
  const { src } = document.currentScript as HTMLScriptElement;
  return { ...framePort(new URL(src).origin), site: location.origin };
}

function withOrigin(url: string, from: string, to: string): string {
  return url.startsWith(`${from}/`) ? to + url.slice(from.length) : url;
}

export const realAddress = ({ site }: Host, url: string): string =>
  withOrigin(url, location.origin, site);

export const localAddress = ({ site }: Host, url: string): string =>
  withOrigin(url, site, location.origin);
