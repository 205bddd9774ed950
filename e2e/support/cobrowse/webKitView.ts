import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startSite } from '../../../server/cobrowse/testing/site';
import type { WebKitPage } from '../webkit';
import type { WebView } from './tablet';

/** Runs in the page. Messages keep their order, and arrive on `window`, as iOS delivers them. */
function bridge(app: string) {
  const inbox = new EventSource(`${app}/messages`);
  inbox.onmessage = ({ data }) =>
    dispatchEvent(new MessageEvent('message', { data }));
  let sent = new Promise<unknown>(open => (inbox.onopen = open));
  (window as any).ReactNativeWebView = {
    postMessage(data: string) {
      const body = JSON.stringify([data, location.href]);
      sent = sent.then(() => fetch(app, { method: 'POST', body }));
    },
  };
}

/**
 * WebDriver can neither add a script to a page as it loads nor hear from one. So a site must put
 * any script of `origin` first in its pages, and is given the bridge and the injected script there.
 */
export async function webViewIn(
  page: WebKitPage,
): Promise<WebView & { origin: string }> {
  let mounted: Parameters<WebView['mount']>;
  let inbox: ServerResponse | undefined;
  const app = await startSite(async (request, response) => {
    const [, script, onMessage] = mounted;
    response.setHeader('access-control-allow-origin', '*');
    if (request.method === 'POST') {
      onMessage(...(JSON.parse(await text(request)) as [string, string]));
      response.end();
    } else if (request.url === '/messages') {
      inbox = response.writeHead(200, { 'content-type': 'text/event-stream' });
      inbox.write(':\n\n');
    } else {
      response
        .writeHead(200, { 'content-type': 'text/javascript; charset=utf-8' })
        .end(`(${bridge})('${app.origin}');${script}`);
    }
  });
  onTestFinished(app.close);
  return {
    origin: app.origin,
    mount(...given) {
      mounted = given;
      return page.goto(given[0]);
    },
    postMessage: data => inbox?.write(`data: ${data}\n\n`),
    // The window keeps its size, so the two layouts differ as they may on a device.
    resize() {},
  };
}
