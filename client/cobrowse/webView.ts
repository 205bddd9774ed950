import { bridgeWith } from '../../protocol/cobrowseBridge';

/** What a tablet injects into every page, given the bridge as the server serves it. */
export function injectedBridge(source: string): string {
  return bridgeWith({ setting: 'webview' }, source);
}

/**
 * Loads an address in a WebView that already shows a page. Changing its `source` would not do:
 * that ignores an address it was given before, and only scrolls to a new fragment.
 */
export function loadScript(url: string): string {
  return `(function (url) {
    location.replace(url);
    if (url.includes('#') && url.split('#')[0] === location.href.split('#')[0]) location.reload();
  })(${JSON.stringify(url)}); true;`;
}
