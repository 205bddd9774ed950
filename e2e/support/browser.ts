import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';
import { type Capture, probeMedia, SMALL_CAPTURE } from './mediaProbe';

export const screens = {
  landscape: { viewport: { width: 1180, height: 820 }, hasTouch: true },
  portrait: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  phone: {
    viewport: { width: 390, height: 780 },
    hasTouch: true,
    isMobile: true,
  },
} satisfies Record<string, BrowserContextOptions>;

export function chromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

/**
 * Chromium with fake cameras and a microphone, and the media probe in every context.
 * Without `allowMedia`, each context decides.
 */
export async function launchBrowser({
  allowMedia = true,
  capture = SMALL_CAPTURE as Capture | null,
  cameras = 1 as 1 | 2,
  overLoopback = true,
  args = [] as string[],
  executablePath = chromiumPath(),
} = {}): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath,
    args: [
      `--use-fake-device-for-media-stream=fps=${
        capture?.frameRate ?? 30
      },device-count=${cameras === 1 ? 1 : 3}`,
      ...(allowMedia ? ['--use-fake-ui-for-media-stream'] : []),
      ...(overLoopback ? ['--allow-loopback-in-peer-connection'] : []),
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
      ...args,
    ],
  });
  const newContext = browser.newContext.bind(browser);
  browser.newContext = async options => {
    const context = await newContext(options);
    await probeMedia(context, capture);
    return context;
  };
  return browser;
}

/** Pictures are saved when SCREENSHOTS names a folder, for a person to look at. */
export function screenshotPath(name: string) {
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    mkdirSync(folder, { recursive: true });
    return join(folder, `${name}.png`);
  }
}

export async function screenshot(page: Page, name: string) {
  const path = screenshotPath(name);
  if (path) {
    await page.screenshot({ path });
  }
}
