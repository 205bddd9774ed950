import { gzipSync, strToU8 } from 'fflate';
import type { Asset, RecorderOptions } from '../../protocol/cobrowse/mirror';
import {
  assetId,
  resolveAsset,
  rewriteCss,
  TRAITS,
} from '../../protocol/cobrowse/mirrorCss';
import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';
import { toParts } from '../common/parts';
import { type Host, localAddress, realAddress } from './host';

/** A page may name anything as a picture, and its HTML or JSON must not leave that way. */
const ASSET_TYPE =
  /^(text\/css|image\/|font\/|application\/((x-)?font|vnd\.ms-font))/;
const UNTYPED_FILE = /\.(woff2?|[ot]tf|png|jpe?g|gif|webp|avif|ico)$/i;

/** As the page itself got it, where the browser still has that. */
export async function refetch(url: string): Promise<Response> {
  const response = await fetch(url, { cache: 'force-cache' });
  if (!response.ok) {
    throw new Error(`${response.status}`);
  }
  return response;
}

/** Gives the page's stylesheets, pictures and fonts opaque names, and their bytes on request. */
export class Assets {
  private readonly host: Host;
  private readonly options: RecorderOptions;
  private readonly urls = new Map<string, string>();
  private readonly untold: Asset[] = [];
  private readonly traits = Object.entries(TRAITS)
    .flatMap(([feature, values]) => values.map(value => `${feature}:${value}`))
    .filter(trait => matchMedia(`(${trait})`).matches);

  constructor(host: Host, options: RecorderOptions) {
    this.host = host;
    this.options = options;
  }

  /** What a mirror calls an address. Empty if it is none. */
  name(address: string, base: string): string {
    if (/^data:/i.test(address)) {
      return address;
    }
    const [local, fragment] = resolveAsset(address, base) ?? [];
    if (!local) {
      return '';
    }
    const url = realAddress(this.host, local);
    const id = assetId(this.options.salt, url);
    if (!this.urls.has(id)) {
      this.urls.set(id, url);
      this.untold.push({ id, url: this.isPublic(url) ? url : null });
    }
    // Only a drawing has parts to name, and any other fragment may be a token.
    return /\.svg$/i.test(local) ? id + fragment : id;
  }

  css(text: string, base: string): string {
    return rewriteCss(text, address => this.name(address, base), this.traits);
  }

  /** Tells the desk of those named since the last time. */
  tell(): void {
    while (this.untold.length > 0) {
      const assets = this.untold.splice(0, mirrorLimits.assetsAtOnce);
      this.host.send({ type: 'assets', assets, traits: this.traits });
    }
  }

  async supply(id: string): Promise<void> {
    const file = await this.read(id).catch(() => null);
    const parts = file && toParts(file.bytes);
    this.tell();
    for (const part of parts ?? [{ part: 0, parts: 1, data: '' }]) {
      const { mime = null, gzip = false } = parts ? file : {};
      this.host.send({ type: 'asset', id, mime, gzip, ...part });
    }
  }

  /** On a customer's page, the site's own addresses and any query may hold a token. */
  private isPublic(url: string): boolean {
    const { protocol, origin, search, username } = new URL(url);
    return (
      protocol === 'https:' &&
      !username &&
      url.length <= mirrorLimits.urlLength &&
      !(this.options.customersPage && (search || origin === this.host.site))
    );
  }

  private async read(
    id: string,
  ): Promise<{ mime: string; gzip: boolean; bytes: Uint8Array } | null> {
    const url = this.urls.get(id);
    if (!url) {
      return null;
    }
    const response = await refetch(localAddress(this.host, url));
    const [type = ''] = (response.headers.get('content-type') ?? '').split(';');
    const mime = type.trim().toLowerCase() || 'application/octet-stream';
    if (
      !ASSET_TYPE.test(mime) &&
      !(
        mime.endsWith('/octet-stream') &&
        UNTYPED_FILE.test(new URL(url).pathname)
      )
    ) {
      return null;
    }
    const bytes =
      mime === 'text/css'
        ? strToU8(this.css(await response.text(), response.url))
        : new Uint8Array(await response.arrayBuffer());
    const gzip = /css|svg|[ot]tf/.test(mime);
    return { mime, gzip, bytes: gzip ? gzipSync(bytes) : bytes };
  }
}
