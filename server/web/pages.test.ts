import { expect, test } from 'vitest';
import { translations } from '../../scripts/lib/translations';
import { startServer } from '../testing/setup';

const asBrowser = {
  headers: { accept: 'text/html,*/*;q=0.8' },
  redirect: 'manual',
} as const;

test("a slash after the customers' address leads to the same page", async () => {
  const { url } = await startServer();
  const reply = await fetch(`${url}/join/clinic/?topic=Billing`, asBrowser);
  expect(reply.headers.get('location')).toBe('/join/clinic?topic=Billing');
});

test('a wrong address is a page for a browser, and JSON for a script', async () => {
  const { url } = await startServer();
  for (const [path, status] of [
    ['/nowhere', 404],
    ['/join', 404],
    ['/join/clinic/more', 404],
    ['/agent/nowhere', 404],
    ['/join/%zz', 400],
    ['/calls', 401],
  ] as const) {
    const page = await fetch(url + path, asBrowser);
    expect([page.status, await page.text()], path).toEqual([
      status,
      expect.stringContaining('<h1>There is no page at this address</h1>'),
    ]);
    expect(await (await fetch(url + path)).json()).toHaveProperty('code');
  }
});

test("that page is in the browser's language", async () => {
  const { url } = await startServer({
    problemTexts: { ar: translations.ar.problem },
  });
  const headers = { accept: 'text/html', 'accept-language': 'fr, ar-EG;q=0.9' };
  const page = await (await fetch(`${url}/nowhere`, { headers })).text();
  expect(page).toContain('<html lang="ar" dir="rtl">');
  expect(page).toContain('لا توجد صفحة');
});
