import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startSite } from '../../../server/cobrowse/testing/site';
import { launchBrowser } from '../browser';
import { STAY_ON_LOOPBACK } from '../cobrowse/foreignSites';
import { likeness } from './likeness';
import { Pair } from './pair';

const TYPES: Record<string, string> = {
  css: 'text/css',
  svg: 'image/svg+xml',
  json: 'application/json',
};

type Options = Parameters<typeof Pair.open>[2];

/** Gives a test file ways to mirror pages, and closes them after each test. */
export function mirrorsForFile() {
  let browser: Browser;
  const opened: { close(): Promise<void> }[] = [];
  beforeAll(async () => {
    browser = await launchBrowser({ args: [STAY_ON_LOOPBACK] });
  });
  afterEach(async () => {
    await Promise.all(opened.splice(0).map(each => each.close()));
  });
  afterAll(() => browser.close());

  /** Serves `files` by path. All but the first page need the cookie that it sets. */
  async function serve(files: Record<string, string>) {
    const site = await startSite(({ url, headers }, response) => {
      const [path] = url!.split('?');
      const type = TYPES[path.split('.').at(-1)!];
      const isAllowed = path in files && (!type || headers.cookie);
      response
        .writeHead(isAllowed ? 200 : 404, {
          'content-type': type ?? 'text/html; charset=utf-8',
          'set-cookie': 'signed=in; Secure',
        })
        .end(isAllowed ? `${type ? '' : '<!doctype html>'}${files[path]}` : '');
    });
    opened.push(site);
    return site;
  }

  async function mirrorOf(url: string, options?: Options) {
    const pair = await Pair.open(browser, url, options);
    opened.push(pair);
    return pair;
  }

  async function mirror(html: string, options?: Options, files = {}) {
    const { origin } = await serve({ '/': html, ...files });
    return mirrorOf(origin, options);
  }

  return { serve, mirror, mirrorOf };
}

/** Waits until the mirror has the live page's text, and at least `least` per cent of its pixels. */
export async function expectAlike(
  { host, viewer }: Pair,
  name: string,
  least = 99.9,
) {
  await expect
    .poll(
      async () => {
        const { hostText, mirrorText, pixels } = await likeness(
          host,
          viewer,
          name,
        );

        expect(mirrorText).toBe(hostText);
        return pixels;
      },
      { timeout: 15_000 },
    )
    .toBeGreaterThanOrEqual(least);
}
