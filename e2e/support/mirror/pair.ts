import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { gunzipSync, inflateRawSync } from 'node:zlib';
import type { Browser, Page } from 'playwright-core';
import {
  type RecorderCommand,
  RecorderMessage,
  type ViewerCommand,
  ViewerMessage,
} from '../../../protocol/cobrowse/mirror';
import {
  recorderWith,
  VIEWER_PAGE,
  VIEWER_PATH,
  viewerPolicy,
} from '../../../protocol/cobrowse/mirrorPages';
import { nowhere } from '../../../protocol/cobrowse/place';
import { distDir } from '../../../scripts/lib/bundles';

export const built = (name: string) =>
  readFileSync(join(distDir, `cobrowse/${name}.js`), 'utf8');

export const LABELS = {
  frame: 'A frame that is not shared',
  video: 'A video that is not shared',
  drawing: 'A drawing that is not shared',
  masked: 'Private',
};

/** Delivers in order, as a WebView does, and `delay` late. */
function pipeInto<Message>(page: Page, delay: () => number) {
  let last = Promise.resolve();
  return (message: Message) => {
    const due = new Promise(done => setTimeout(done, delay()));
    last = last
      .then(() => due)
      .then(() =>
        page.evaluate(data => {
          dispatchEvent(new MessageEvent('message', { data }));
        }, JSON.stringify(message)),
      )
      // A message to a page that is leaving is lost.
      .catch(() => {});
  };
}

async function hearFrom(page: Page, handle: (message: unknown) => void) {
  await page.exposeFunction('toApp', (data: string) =>
    handle(JSON.parse(data)),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: toApp }',
  );
}

/** A live page and its mirror, each as a tablet's WebView shows it, with the least that joins them. */
export class Pair {
  host!: Page;
  viewer!: Page;
  readonly fromHost: RecorderMessage[] = [];
  readonly fromViewer: ViewerMessage[] = [];
  toHost!: (command: RecorderCommand) => void;
  toViewer!: (command: ViewerCommand) => void;
  /** One way, in milliseconds. */
  delay = 0;
  isCut = false;

  private readonly desk = createServer((request, response) => {
    const path = request.url!;
    if (path === '/') {
      response.writeHead(200, {
        'content-type': 'text/html',
        'content-security-policy': viewerPolicy(
          this.origin,
          `${this.origin}/assets/`,
        ),
      });
      response.end(VIEWER_PAGE);
    } else if (path === VIEWER_PATH) {
      response
        .writeHead(200, { 'content-type': 'text/javascript' })
        .end(built('viewer'));
    } else {
      void this.asset(path.replace('/assets/', '')).then(({ mime, bytes }) =>
        response
          .writeHead(mime ? 200 : 404, {
            'content-type': mime ?? 'text/plain',
            'access-control-allow-origin': '*',
          })
          .end(bytes),
      );
    }
  });
  private readonly awaited = new Map<string, (() => void)[]>();
  private origin = '';

  static async open(
    browser: Browser,
    url: string,
    {
      customersPage = false,
      masked = [] as string[],
      hostScreen = {},
      viewport = { width: 390, height: 780 },
    } = {},
  ) {
    const pair = new Pair();
    await once(pair.desk.listen(0, '127.0.0.1'), 'listening');
    pair.origin = `http://127.0.0.1:${
      (pair.desk.address() as AddressInfo).port
    }`;
    pair.host = await browser.newPage({
      viewport,
      ignoreHTTPSErrors: true,
      ...hostScreen,
    });
    pair.viewer = await browser.newPage({ viewport });
    pair.toHost = pipeInto(pair.host, () => pair.delay);
    pair.toViewer = pipeInto(pair.viewer, () => pair.delay);
    await pair.joinViewer();
    await pair.joinHost({ type: 'start', customersPage, masked, salt: 'salt' });
    await pair.host.goto(url);
    await pair.drawn();
    return pair;
  }

  private async joinViewer() {
    await hearFrom(this.viewer, heard => {
      const message = ViewerMessage.parse(heard);
      this.fromViewer.push(message);
      if (message.type === 'ready') {
        this.toViewer({
          type: 'start',
          assetBase: `${this.origin}/assets/`,
          labels: LABELS,
        });
      }
      if (message.type === 'input' || message.type === 'move') {
        this.toHost(message);
      } else if (message.type !== 'drawn') {
        this.toHost({ type: 'snapshot' });
      }
    });
    await this.viewer.goto(this.origin);
  }

  private async joinHost(start: RecorderCommand & { type: 'start' }) {
    let document = '';
    await hearFrom(this.host, heard => {
      const message = RecorderMessage.parse(heard);
      this.fromHost.push(message);
      if (message.type === 'page' && message.document !== document) {
        document = message.document;
        this.toHost(start);
        this.lead(this.leader);
      } else if (
        message.type === 'asset' &&
        message.part === message.parts - 1
      ) {
        this.awaited
          .get(message.id)
          ?.splice(0)
          .forEach(done => done());
      } else if (
        (message.type === 'chunk' || message.type === 'move') &&
        !this.isCut
      ) {
        this.toViewer(message);
      }
    });
    // A customer's tab has the script without settings, and a port that the call button gives it.
    await this.host.addInitScript(
      start.customersPage
        ? `if (window === top) {
            window.videoDeskTab = { send: toApp };
            addEventListener('message', ({ data, source }) => source || videoDeskTab.receive(data));
            addEventListener('DOMContentLoaded', () => { ${built(
              'recorder',
            )} });
          }`
        : recorderWith({ setting: 'webview' }, built('recorder')),
    );
  }

  private leader: 'host' | 'viewer' = 'host';

  lead(leader: 'host' | 'viewer') {
    this.leader = leader;
    this.toHost({ type: 'place', leading: leader === 'host', place: nowhere });
    this.toViewer({
      type: 'place',
      leading: leader === 'viewer',
      place: nowhere,
    });
  }

  /** Gives control to the mirror, and waits until it knows. */
  async leadFromMirror() {
    const before = this.fromViewer.length;
    this.lead('viewer');
    await until(() =>
      this.fromViewer.slice(before).some(({ type }) => type === 'move'),
    );
  }

  said<Type extends RecorderMessage['type']>(type: Type) {
    return this.fromHost.filter(
      (message): message is RecorderMessage & { type: Type } =>
        message.type === type,
    );
  }

  /** Until the mirror has drawn the host's newest page. */
  drawn() {
    return until(() => {
      const stream = this.said('chunk').at(-1)?.chunk.stream;
      return this.fromViewer.some(
        message => message.type === 'drawn' && message.stream === stream,
      );
    });
  }

  async asset(id: string) {
    await new Promise<void>(done => {
      this.awaited.set(id, [...(this.awaited.get(id) ?? []), done]);
      this.toHost({ type: 'fetch', id });
    });
    const all = this.said('asset').filter(message => message.id === id);
    const parts = all.slice(-all.at(-1)!.parts);
    const bytes = Buffer.concat(
      parts.map(({ data }) => Buffer.from(data, 'base64')),
    );
    return {
      mime: parts[0].mime,
      bytes: parts[0].gzip ? gunzipSync(bytes) : bytes,
    };
  }

  /** All that the host's device has sent or would send if asked, with nothing left compressed. */
  async everythingSent() {
    const texts = [];
    const asked = new Set<string>();
    for (const message of this.fromHost) {
      for (const { id } of message.type === 'assets' ? message.assets : []) {
        if (!asked.has(id)) {
          asked.add(id);
          texts.push((await this.asset(id)).bytes.toString());
        }
      }
    }
    let parts: Buffer[] = [];
    for (const { chunk } of this.said('chunk')) {
      parts = [...(chunk.part ? parts : []), Buffer.from(chunk.data, 'base64')];
      if (parts.length === chunk.parts) {
        texts.push(inflateRawSync(Buffer.concat(parts)).toString());
      }
    }
    return [...texts, JSON.stringify(this.fromHost)].join('\n');
  }

  async close() {
    await Promise.all([this.host.close(), this.viewer.close()]);
    this.desk.closeAllConnections();
    this.desk.close();
  }
}

async function until(holds: () => boolean) {
  for (const end = Date.now() + 30_000; !holds(); ) {
    if (Date.now() > end) {
      throw new Error(`Waited in vain for ${holds}`);
    }
    await new Promise(done => setTimeout(done, 20));
  }
}
