import type { Browser, Page } from 'playwright-core';
import { Cobrowsing } from '../../../client/cobrowse/cobrowsing';

import { Connection } from '../../../client/connection';
import {
  BRIDGE_PATH,
  type HostMessage,
  injectedBridge,
} from '../../../protocol/cobrowseBridge';
import { siteOf } from '../../../protocol/cobrowsePlace';
import type { TestClient } from '../../../server/testing/client';
import { PageCopy } from './screens';

/**
 * The tablet's setting without a tablet: the app's own co-browse client, and a top-level Chromium
 * page in the WebView's place, given the very string that the app injects.
 */
export class Tablet extends PageCopy {
  page: Page;
  connection: Connection;
  cobrowsing: Cobrowsing;
  stop: () => void;

  constructor(page: Page, connection: Connection, cobrowsing: Cobrowsing) {
    super();
    this.page = page;
    this.connection = connection;
    this.cobrowsing = cobrowsing;
    this.stop = cobrowsing.start();
  }

  /** Takes over the seat of an agent who is in a call. */
  static async join(browser: Browser, agent: TestClient, screen = {}) {
    const connection = await new Promise<Connection>(resolve => {
      const opening: Connection = new Connection({
        url: agent.url,
        token: async () => agent.token!,
        onState: () => {},
        onConnectionState: ({ status }) =>
          status === 'online' && resolve(opening),
      });
      opening.open('force');
    });
    const cobrowsing = new Cobrowsing(connection, agent.state.seat!);
    const page = await browser.newPage({
      hasTouch: true,
      isMobile: true,
      ...screen,
    });
    await page.exposeBinding('toApp', ({ frame }, data) =>
      cobrowsing.page.heard(data, siteOf(frame.url())),
    );
    const source = await (await fetch(agent.url + BRIDGE_PATH)).text();
    await page.addInitScript(
      `window.ReactNativeWebView = { postMessage: toApp };${injectedBridge(
        source,
      )}`,
    );
    // As Android delivers them. One that meets a page on its way out is lost, in a WebView too.
    const post = (message: HostMessage) =>
      page
        .evaluate(
          data => document.dispatchEvent(new MessageEvent('message', { data })),
          JSON.stringify(message),
        )
        .catch(() => {});
    cobrowsing.page.attach({
      post,
      load: ({ url }) =>
        siteOf(page.url())
          ? post({ type: 'load', url })
          : page.goto(url, { waitUntil: 'commit' }),
    });
    cobrowsing.subscribe(() => {
      const { shared } = cobrowsing.state;
      if (shared) {
        page.setViewportSize(shared.viewport).catch(() => {});
      }
    });
    return new Tablet(page, connection, cobrowsing);
  }

  frame() {
    return this.page.mainFrame();
  }

  open(url: string) {
    return this.connection.ask('cobrowse.open', { url });
  }

  async close() {
    this.stop();
    this.cobrowsing.page.attach(null);
    this.connection.close();
    await this.page.context().close();
  }
}
