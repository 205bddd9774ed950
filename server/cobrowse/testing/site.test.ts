import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startSite } from './site';

test('a site closes though a browser has not finished its handshake', async () => {
  const site = await startSite(() => {});
  const browser = connect(Number(new URL(site.origin).port), '127.0.0.1');
  await expect.poll(site.connections).toBe(1);
  await Promise.all([site.close(), once(browser.resume(), 'close')]);
  expect(browser.destroyed).toBe(true);
});
