import { EventEmitter, once } from 'node:events';
import type { Agent } from 'node:https';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Asset } from '../../../protocol/cobrowse/mirror';
import { relayCss } from '../../../protocol/cobrowse/mirrorCss';
import type { AssetNews } from '../../../protocol/cobrowse/relay';
import { download, isMirrored } from './download';

export type Served = {
  mime: string;
  body: Buffer;
  gzip: boolean;
  /** Anyone could have fetched it, so a viewer's browser may keep it. */
  isPublic: boolean;
};

/** Where the desk can fetch an asset, and the one site for which it may then reach the intranet. */
type Source = { url: string | null; intranetSite: string | null };
type Part = Extract<AssetNews, { type: 'asset' }>;

export type Surroundings = {
  salt: string;
  /** Shared by all calls, so that it bounds the node's memory. */
  cache: LRUCache<string, Served>;
  agentFor(mayReachIntranet: boolean): Agent;
  askHost(id: string): void;
  /** Tells every node about the assets that a stylesheet names. */
  announce(assets: Asset[], traits: string[]): void;
};

const MOST_ASSETS = 5000;
const AT_ONCE = 8;
const ANNOUNCEMENT_MS = 3000;
const HOST_MS = 15_000;
const COMPRESSIBLE = /css|svg|ttf|otf|truetype|opentype/;

/** The assets of one host's pages, in memory alone. */
export class PageAssets {
  private readonly around: Surroundings;
  private readonly sources: LRUCache<string, Source>;
  private readonly pending = new Map<string, Promise<Served | null>>();
  /** The parts so far of what this node has asked the host for. */
  private readonly arriving = new Map<string, Buffer[]>();
  private readonly news = new EventEmitter().setMaxListeners(0);
  private readonly erased = new AbortController();
  private readonly inTurn = pLimit(AT_ONCE);
  private traits: string[] = [];

  constructor(around: Surroundings) {
    this.around = around;
    this.sources = new LRUCache({
      max: MOST_ASSETS,
      noDisposeOnSet: true,
      dispose: (_source, id) => around.cache.delete(this.keyOf(id)),
    });
  }

  receive(news: AssetNews, intranetSite: string | null): void {
    if (news.type === 'asset') {
      this.receivePart(news);
      return;
    }
    this.traits = news.traits;
    for (const { id, url } of news.assets) {
      this.sources.set(id, { url, intranetSite });
      this.news.emit(`named ${id}`);
    }
  }

  async get(id: string): Promise<Served | null> {
    const cached = this.around.cache.get(this.keyOf(id));
    if (cached) {
      return cached;
    }
    const fetching =
      this.pending.get(id) ??
      this.fetch(id)
        .catch(() => null)
        .finally(() => this.pending.delete(id));
    this.pending.set(id, fetching);
    return fetching;
  }

  erase(): void {
    this.erased.abort();
    this.sources.clear();
  }

  private keyOf(id: string): string {
    return `${this.around.salt} ${id}`;
  }

  private async next<Value>(event: string, ms: number): Promise<Value> {
    const signal = AbortSignal.any([
      this.erased.signal,
      AbortSignal.timeout(ms),
    ]);
    const [value] = await once(this.news, event, { signal });
    return value;
  }

  private async fetch(id: string): Promise<Served | null> {
    if (!this.sources.has(id)) {
      await this.next(`named ${id}`, ANNOUNCEMENT_MS);
    }
    const source = this.sources.get(id)!;
    const served = await this.inTurn(() =>
      this.fromSite(source).catch(() => this.fromHost(id)),
    );
    this.erased.signal.throwIfAborted();
    if (served && this.sources.has(id)) {
      this.around.cache.set(this.keyOf(id), served);
    }
    return served;
  }

  private async fromSite({ url, intranetSite }: Source): Promise<Served> {
    const { agentFor, salt, announce } = this.around;
    const {
      type,
      body,
      url: address,
    } = await download(
      ({ origin }) => agentFor(origin === intranetSite),
      url ?? '',
      this.erased.signal,
    );
    const mime = type.essence;
    let content: Buffer | string = body;
    if (mime === 'text/css') {
      const { traits } = this;
      const text = new TextDecoder(
        type.params.get('charset') ?? 'utf-8',
      ).decode(body);
      const { css, assets } = relayCss(text, address, { salt, traits });
      announce(assets.slice(0, MOST_ASSETS), traits);
      content = css;
    }
    return COMPRESSIBLE.test(mime)
      ? {
          mime,
          body: await promisify(gzip)(content),
          gzip: true,
          isPublic: true,
        }
      : { mime, body, gzip: false, isPublic: true };
  }

  private async fromHost(id: string): Promise<Served | null> {
    this.erased.signal.throwIfAborted();
    this.arriving.set(id, []);
    try {
      const arrival = this.next<Served | null>(`arrived ${id}`, HOST_MS);
      this.around.askHost(id);
      return await arrival;
    } finally {
      this.arriving.delete(id);
    }
  }

  private receivePart({ id, mime, part, parts, data, ...rest }: Part): void {
    const received = this.arriving.get(id);
    // Another node may have asked too, so the same parts can come twice.
    if (received?.length !== part) {
      return;
    }
    received.push(Buffer.from(data, 'base64'));
    if (received.length === parts) {
      const essence = mime?.split(';')[0]!.trim().toLowerCase();
      this.news.emit(
        `arrived ${id}`,
        essence === undefined
          ? null
          : {
              mime: isMirrored(essence) ? essence : 'application/octet-stream',
              body: Buffer.concat(received),
              gzip: rest.gzip,
              isPublic: false,
            },
      );
    }
  }
}
