import type { Frame } from 'playwright-core';
import { expect, test } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import { SiteTab, startSampleSite } from './support/button';
import { Panel } from './support/cobrowse/screens';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToFlow } from './support/media';
import { visibleText } from './support/mirror/likeness';

browserForFile();
serverForEachTest();

const PASSWORD = 'plum-otter-93';
const CARD = '4929123456789012';

test('an agent helps a customer on a phone through a signed-in form, sees no secret, and cannot pay', async () => {
  const site = await startSampleSite({ crossSite: true });
  const app = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  const tab = await SiteTab.open(`${site}/sign-in`, screens.phone);
  const posted: string[] = [];
  tab.page.on('request', request => {
    if (request.method() === 'POST' && request.url().startsWith(site)) {
      posted.push(new URL(request.url()).pathname);
    }
  });
  await tab.page.getByLabel('Name').fill('Carmen');
  await tab.page.getByLabel('Password').fill(PASSWORD);
  const call = await tab.joinQueue();
  await app.accept();
  await app.openPanel('Co-browse');
  const agent = new Panel(app.page);
  const mirror = () => agent.frame()!;
  const hasRecorder = () => tab.fetched.some(path => /recorder/.test(path));

  /** Everything in the agent's copy, drawn or not. */
  const mirrored = () =>
    agent.read(
      () =>
        document.documentElement.outerHTML +
        [...document.querySelectorAll('input')].map(({ value }) => value),
    );
  async function expectBothOn(heading: string) {
    const page = await tab.showing(heading);
    await agent.shows(heading);
    await expect
      .poll(() => visibleText(mirror()))
      .toBe(await visibleText(page));
    return page;
  }
  const press = (page: Frame, name: string) =>
    page.getByRole('button', { name }).tap();

  await agent.region.getByText('Ask to see their page').click();
  await call.getByText('Share the page that you have open').waitFor();
  await screenshot(tab.page, 'own-tab-question');
  expect(hasRecorder()).toBe(false);
  await press(call, 'Share the page');
  await tab.page.getByText('Ada Okafor can see this page').waitFor();
  const signIn = await expectBothOn('Sign in');
  expect(await mirrored()).toContain('Carmen');
  expect(await mirrored()).not.toContain(PASSWORD);
  await inspect(tab.page, 'own-tab-shared');

  await press(signIn, 'Sign in');
  const invoice = await expectBothOn('Which bill is it?');
  await agent.tap('Invoice number');
  await app.page.keyboard.type('RC-2077');
  await expect
    .poll(() => invoice.getByLabel('Invoice number').inputValue())
    .toBe('RC-2077');
  await press(invoice, 'Next');
  await expectBothOn('Where should the receipt go?');
  await tab.page.evaluate('history.go(-2)');
  await expectBothOn('Sign in');
  await tab.page.evaluate('history.go(2)');
  const address = await expectBothOn('Where should the receipt go?');
  await address.getByLabel('Address').fill('1 Mill Lane');
  await press(address, 'Next');

  const card = await expectBothOn('Pay by card');
  await card.getByLabel('Card number').fill(CARD);
  await card.getByLabel('Your password').fill(PASSWORD);
  await agent.tap('Pay £85.00');
  await agent.says('Only Carmen Ruiz can press that');
  await screenshot(app.page, 'own-tab-agent');
  await screenshot(tab.page, 'own-tab-card');
  expect(await mirrored()).toContain('RC-2077');
  expect(await mirrored()).not.toMatch(
    new RegExp(`${PASSWORD}|${CARD.slice(-6)}`),
  );
  expect(posted).not.toContain('/bill/card');
  await press(card, 'Pay £85.00');
  await expectBothOn('Thank you, that is paid');
  expect(posted).toEqual(['/sign-in', '/bill', '/bill/address', '/bill/card']);
  await expectMediaToFlow(call);

  // A reload drops the call for a moment, and the sharing comes back with it.
  await tab.page.reload();
  await tab.page.getByText('Ada Okafor can see this page').waitFor();
  await tab.page.evaluate(`document.querySelector('main').append('Reloaded')`);
  await agent.holds('Reloaded');
  await agent.tap('Prices');
  await expectBothOn('Prices');
  await tab.page.evaluate('history.back()');
  await expectBothOn('Thank you, that is paid');

  // Stop needs no network, and no modal dialog of the site's can get in its way.
  await tab.page.evaluate(
    `document.body.appendChild(document.createElement('dialog')).showModal()`,
  );
  const { io } = server.app.context.hub;
  let isCut = true;
  io.use((_socket, next) => next(isCut ? new Error('No network') : undefined));
  for (const socket of io.sockets.sockets.values()) {
    if (socket.data.principal.kind !== 'agent') {
      socket.conn.close();
    }
  }
  await agent.says('The page is paused while Carmen Ruiz reconnects');
  const stored = () =>
    tab.page.evaluate('JSON.stringify([sessionStorage, localStorage])');
  const beforeStop = await stored();
  await tab.button('Stop sharing this page').tap();
  await tab.page.getByText('can see this page').waitFor({ state: 'detached' });

  // Nor does a reload undo it, before the server has heard.
  // The call's frame stores the Stop a moment after the sign has gone.
  await expect.poll(stored).not.toBe(beforeStop);
  await tab.page.reload();
  tab.fetched.length = 0;
  isCut = false;
  await agent.says('Ask to see their page');
  expect(hasRecorder()).toBe(false);
  expect([...tab.errors, ...app.errors]).toEqual([]);
});
