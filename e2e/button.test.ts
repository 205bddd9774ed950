import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { inspect } from './support/access';
import { screens, screenshot } from './support/browser';
import { SiteTab, startSampleSite } from './support/button';
import { browserForFile, server, serverForEachTest } from './support/fixture';

browserForFile();
serverForEachTest();

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const HOME = 'Care close to home';

test('the loader is at most 5 kB gzipped', async () => {
  const script = await (await fetch(`${server.url}/button.js`)).text();
  expect(script).toContain('/embed/');
  expect(gzipSync(script).length).toBeLessThanOrEqual(5000);
});

test('the button says when nobody is available, speaks the browser’s language, and shows on listed sites only', async () => {
  const site = await startSampleSite();
  const tab = await SiteTab.open(site, screens.phone);
  await tab.button('Video call Nobody is available right now').waitFor();
  await inspect(tab.page, 'button-nobody');
  expect(tab.fetched).toEqual(['/button.js', '/embed/clinic/status']);

  await server.availableAgent('Ada');
  await tab.page.evaluate(
    `document.dispatchEvent(new Event('visibilitychange'))`,
  );
  await tab.button('Video call').waitFor();

  const arabic = await SiteTab.open(site, { ...screens.phone, locale: 'ar' });
  await arabic.button('مكالمة فيديو').click();
  await (await arabic.call()).locator('html[dir=rtl] form').waitFor();
  await screenshot(arabic.page, 'button-arabic');

  const complaint = tab.page.waitForEvent('console', line =>
    line.text().includes('This site is not listed'),
  );
  await tab.page.goto(site.replace('localhost', '127.0.0.1'));
  await complaint;
  expect(await tab.button(/Video call/).count()).toBe(0);
});

test('a call can be moved, and outlives links, a POST, Back, a script and a reload', async () => {
  const site = await startSampleSite({ crossSite: true });
  const ada = await server.availableAgent('Ada');
  const tab = await SiteTab.open(`${site}/?token=secret#part`, DESKTOP);
  const { page } = tab;
  const asked = page.waitForRequest(/\/requests$/);
  const call = await tab.joinQueue();
  expect((await asked).postDataJSON().pageUrl).toBe(`${site}/`);
  await screenshot(page, 'button-desktop-waiting');
  await expect.poll(() => ada.state.offer).not.toBeNull();
  await server.accept(ada);
  await call.getByRole('button', { name: 'End call' }).waitFor();
  await inspect(page, 'button-desktop-call');

  await tab.button('Minimise the call').click();
  const before = (await tab.window.boundingBox())!;
  await page.mouse.move(before.x + 100, before.y + 80);
  await page.mouse.down();
  await page.mouse.move(before.x + 100, before.y - 2000, { steps: 2 });
  await page.mouse.up();
  expect(await tab.window.boundingBox()).toEqual({ ...before, y: 12 });
  await tab.button('Move the call to another corner').click();
  await tab.button('Move the call to another corner').click();
  expect(await tab.window.boundingBox()).toEqual({ ...before, x: 12 });

  async function expectPage(heading: string, path: string, title = heading) {
    const frame = await tab.showing(heading);
    await expect.poll(() => page.url()).toBe(site + path);
    await expect.poll(() => page.title()).toBe(`${title} · Riverside Clinic`);
    return frame;
  }
  await page.getByRole('link', { name: 'Pay your bill' }).click();
  const signIn = await expectPage('Sign in', '/sign-in');
  await signIn.getByLabel('Name').fill('Carmen');
  await signIn.getByLabel('Password').fill('anything');
  await signIn.evaluate(`document.forms[0].target = '_top'`);
  await signIn.getByRole('button', { name: 'Sign in' }).click();
  await expectPage('Which bill is it?', '/bill');
  await screenshot(page, 'button-desktop-tile');
  await page.evaluate('history.back()');
  await expectPage('Sign in', '/sign-in');
  await page.evaluate('history.back()');
  await expectPage(HOME, '/?token=secret#part', 'Home');
  await page.evaluate('history.forward()');
  await expectPage('Sign in', '/sign-in');
  await page.evaluate('history.back()');
  await expectPage(HOME, '/?token=secret#part', 'Home');
  await page.evaluate(`location.href = '/prices'`);
  await expectPage('Prices', '/prices');
  expect(tab.fetched.filter(path => path === '/embed/clinic')).toHaveLength(1);

  await call.getByRole('button', { name: 'Mute' }).click();
  await call.getByRole('button', { name: 'Unmute' }).waitFor();
  await page.reload();
  await (await tab.call()).getByRole('button', { name: 'Unmute' }).waitFor();
  await page.evaluate('history.back()');
  await page.getByRole('heading', { name: HOME }).waitFor();
  const resumed = await tab.call();
  await resumed.getByRole('button', { name: 'Unmute' }).waitFor();

  // The first page's own form goes to the frame too, with the site's Strict cookie.
  await page.goto(`${site}/bill`);
  const last = await tab.call();
  await last.getByRole('button', { name: 'Unmute' }).waitFor();
  await page.getByLabel('Invoice number').fill('RC-7');
  await page.getByRole('button', { name: 'Next' }).click();
  const step = await expectPage(
    'Where should the receipt go?',
    '/bill/address',
  );
  await step.getByLabel('Address').fill('1 Mill Lane');

  await last.getByRole('button', { name: 'End call' }).click();
  await last.getByRole('heading', { name: 'You left the call' }).waitFor();
  await tab.button('Close').click();
  await tab.button(/^Video call/).waitFor();
  await step.getByRole('button', { name: 'Next' }).click();
  await page.getByText('1 Mill Lane').waitFor();
  expect(page.frames()).toHaveLength(1);
  expect(tab.fetched.filter(path => /recorder/.test(path))).toEqual([]);
  expect(tab.errors).toEqual([]);
});

test('a page that refuses frames or breaks out of one gets the whole tab, and the wait resumes there', async () => {
  const site = await startSampleSite({ unframed: ['/prices'] });
  const ada = await server.addAgent('Ada');
  const tab = await SiteTab.open(site, screens.phone);
  await tab.joinQueue();
  await screenshot(tab.page, 'button-phone-waiting');
  await tab.button('Minimise the call').tap();
  await screenshot(tab.page, 'button-phone-waiting-tile');
  await tab.page.getByRole('link', { name: 'Prices' }).tap();
  await tab.page.getByRole('heading', { name: 'Prices' }).waitFor();
  const call = await tab.call();
  await call.getByText('Nobody is online for Billing').waitFor();

  await tab.page.getByRole('link', { name: 'Home' }).tap();
  const framed = await tab.showing(HOME);
  await framed.evaluate('setTimeout(() => (top.location = location.href))');
  await tab.page.getByRole('heading', { name: HOME }).waitFor();
  await (await tab.call()).getByText('Nobody is online for Billing').waitFor();
  expect((await ada.must('GET', '/queue')).items).toHaveLength(1);
});
