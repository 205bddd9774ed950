import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { afterEach, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { skippingClock } from '../../server/testing/clocks';
import type { TestServer } from '../../server/testing/server';
import { startServer } from '../../server/testing/setup';
import { launchBrowser } from './browser';

// Set while a test runs, in a file that has called the function for each.
export let browser: Browser;
export let server: TestServer;

/** A launch is slow, so the file's tests share one. Each test's pages close before its server stops. */
export function browserForFile(options?: Parameters<typeof launchBrowser>[0]) {
  beforeAll(async () => {
    browser = await launchBrowser(options);
    return () => browser.close();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
}

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'video-desk-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Only a server that is `onDisk` can be restarted. */
export function serverForEachTest({ onDisk = false } = {}) {
  beforeEach(async () => {
    server = await startServer({
      clock: skippingClock(),
      dataDir: onDisk ? scratchFolder() : null,
    });
  });
}
