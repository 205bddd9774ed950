import type { Browser, Page } from 'playwright-core';
import { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import { contentOf } from '../../../client/cobrowse/view';
import { Connection } from '../../../client/connection';
import type { Viewport } from '../../../protocol/cobrowse';
import {
  RECORDER_PATH,
  recorderWith,
} from '../../../protocol/cobrowse/mirrorPages';
import { siteOf } from '../../../protocol/cobrowse/place';
import type { TestClient } from '../../../server/testing/client';
import { PageCopy } from './screens';

/** What react-native-webview gives the app. A top-level page of any engine can stand in for it. */
export type WebView = {
  /** Loads `url`, runs `script` first in each document, and reports `ReactNativeWebView.postMessage`. */
  mount(
    url: string,
    script: string,
    onMessage: (data: string, url: string) => void,
  ): Promise<unknown>;
  postMessage(data: string): void;
  resize(viewport: Viewport): void;
};

export class ChromiumWebView extends PageCopy implements WebView {
  page!: Page;

  constructor(private browser: Browser) {
    super();
  }

  async mount(...[url, script, onMessage]: Parameters<WebView['mount']>) {
    await this.page?.context().close();
    this.page = await this.browser.newPage({ hasTouch: true, isMobile: true });
    await this.page.exposeBinding('toApp', ({ frame }, data) =>
      onMessage(data, frame.url()),
    );
    await this.page.addInitScript(
      `window.ReactNativeWebView = { postMessage: toApp };${script}`,
    );
    await this.page.goto(url, { waitUntil: 'commit' });
  }

  /** As Android delivers them. One that meets a page on its way out is lost, in a WebView too. */
  postMessage(data: string) {
    this.page
      .evaluate(
        text =>
          document.dispatchEvent(new MessageEvent('message', { data: text })),
        data,
      )
      .catch(() => {});
  }

  resize(viewport: Viewport) {
    this.page?.setViewportSize(viewport).catch(() => {});
  }

  frame() {
    return this.page?.mainFrame();
  }
}

const LABELS = {
  frame: 'Frame',
  video: 'Video',
  drawing: 'Drawing',
  masked: 'Hidden',
};

/**
 * A tablet without a tablet: the app's own co-browse client, and the very scripts that the app
 * injects or loads, as the server serves them.
 */
export class Tablet {
  private readonly stop: () => void;
  private showing: string | undefined;

  constructor(
    readonly connection: Connection,
    readonly cobrowsing: Cobrowsing,
    private view: WebView,
    private recorder: string,
  ) {
    cobrowsing.subscribe(() => this.render());
    this.stop = cobrowsing.start();
  }

  /** Takes over the seat of an agent who is in a call. */
  static async join(view: WebView, agent: TestClient) {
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
    const source = await (await fetch(agent.url + RECORDER_PATH)).text();
    const recorder = recorderWith({ setting: 'webview' }, source);
    return new Tablet(
      connection,
      new Cobrowsing(connection, agent.state.seat!),
      view,
      recorder,
    );
  }

  open(url: string) {
    return this.cobrowsing.command('cobrowse.open', { url });
  }

  close() {
    this.stop();
    this.cobrowsing.page.attach(null);
    this.cobrowsing.mirror.attach(null);
    this.connection.close();
  }

  private render() {
    const { view, cobrowsing } = this;
    const content = contentOf(cobrowsing.state);
    if (cobrowsing.state.shared) {
      view.resize(cobrowsing.state.shared.viewport);
    }
    if (content?.key !== this.showing) {
      this.showing = content?.key;
      // As React would, once the state has settled.
      setImmediate(() => this.mount(content));
    }
  }

  private mount(content: ReturnType<typeof contentOf>) {
    const { view, cobrowsing } = this;
    const { page, mirror } = cobrowsing;
    const post = (data: string) => view.postMessage(data);
    const fit = () => view.resize(cobrowsing.state.shared!.viewport);
    let isMounted = false;
    async function load(url: string, recorder: string) {
      if (!(await page.mayLoad())) {
        return;
      }
      if (isMounted) {
        post(JSON.stringify({ type: 'load', url }));
        return;
      }
      isMounted = true;
      await view.mount(url, recorder, (data, from) =>
        page.receive(data, siteOf(from)),
      );
      fit();
    }
    page.attach(
      content?.kind === 'page'
        ? { post, load: ({ url }) => load(url, this.recorder) }
        : null,
    );
    mirror.attach(content?.kind === 'mirror' ? { post, labels: LABELS } : null);
    if (content?.kind === 'mirror') {
      void view.mount(content.url, '', data => mirror.receive(data)).then(fit);
    }
  }
}
