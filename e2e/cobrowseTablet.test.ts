import { expect, onTestFinished, test } from 'vitest';
import { listSites } from '../server/cobrowse/testing/calls';
import { launchBrowser } from './support/browser';
import { answerCustomer, startCobrowseServer } from './support/cobrowse/call';
import { Panel, TRUST_TEST_SITES } from './support/cobrowse/screens';
import { startPartner, startShop } from './support/cobrowse/shop';
import { ChromiumWebView, Tablet } from './support/cobrowse/tablet';
import { joinByLink } from './support/customer';

test('a tablet’s scripts host a page and mirror the customer’s, in a top-level page through its message bridge', async () => {
  const server = await startCobrowseServer();
  const partner = await startPartner();
  const shop = await startShop(partner.origin);
  const ownSite = await startShop(partner.origin, server.url);
  await listSites(server, ownSite.origin);
  const browser = await launchBrowser({ args: TRUST_TEST_SITES });
  const { agent, customer } = await answerCustomer(browser, server);
  const view = new ChromiumWebView(browser);
  let tablet = await Tablet.join(view, agent);
  onTestFinished(async () => {
    tablet.close();
    await browser.close();
    await Promise.all([shop, partner, ownSite].map(site => site.close()));
    await server.stop();
  });
  const bothShow = (heading: string) =>
    Promise.all([view.shows(heading), customer.shows(heading)]);

  // The page has no viewport tag, and its CSP forbids inline scripts and styles.
  await tablet.open(`${shop.host}/help`);
  await bothShow('Help');
  const layoutOf = (copy: typeof view | typeof customer) =>
    copy.read(() =>
      [innerWidth, innerHeight, document.body.scrollHeight].join(),
    );
  await expect
    .poll(async () => (await layoutOf(view)) === (await layoutOf(customer)))
    .toBe(true);
  await view.scrollTo(1300);
  await expect.poll(() => customer.scrollY()).toBe(1300);
  await view.scrollTo(0);
  await view.tap('Partner');
  await bothShow('Partner');
  await tablet.connection.ask('cobrowse.step', { by: -1 });
  await bothShow('Help');

  await customer.takeControl();
  await customer.typeIn('form input', 'boots');
  await expect.poll(() => view.valueOf('form input')).toBe('boots');
  tablet.connection.close();
  await view.read(
    () => (document.querySelector('h1')!.textContent = 'Changed offline'),
  );
  tablet.connection.open('force');
  await bothShow('Changed offline');
  expect(await customer.valueOf('form input')).toBe('boots');

  // A guest lands on the half-filled form, and leaves it as it was.
  const session = `/sessions/${agent.state.seat!.session.id}`;
  const { link } = await agent.must('POST', `${session}/invite`, {
    name: 'Gus',
  });
  const guest = new Panel(await joinByLink(browser, link));
  await expect.poll(() => guest.valueOf('form input')).toBe('boots');
  await guest.takeControl();
  await guest.page.getByRole('button', { name: 'End call' }).click();
  await customer.says('Ada is leading');
  expect(await view.valueOf('form input')).toBe('boots');

  // The host leaves, and the next agent's tablet opens the address afresh.
  await view.scrollTo(900);
  await expect.poll(() => customer.scrollY()).toBe(900);
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `${session}/transfer`, {
    toAgentId: colleague.id,
    warm: false,
  });
  await server.accept(colleague);
  tablet.close();
  tablet = await Tablet.join(view, colleague);
  await customer.says('The page had to be opened again');
  await bothShow('Help');
  await expect.poll(() => customer.scrollY()).toBe(900);
  expect(await customer.valueOf('form input')).toBe('');

  // This site carries the documented bridge.js tag.
  await tablet.open(`${ownSite.host}/help`);
  await customer.press('Share the page');
  await bothShow('Help');
  await expect.poll(() => view.page.url()).toContain('/cobrowse/viewer');
  await view.shows('Help');
  await view.typeIn('form input', 'socks');
  await expect.poll(() => customer.valueOf('form input')).toBe('socks');
  await view.tap('Account');
  await expect.poll(() => tablet.cobrowsing.state.shared?.paused).toBe(true);
  await customer.says('This page is private');
  await expect
    .poll(() => view.read(() => document.body?.innerText ?? ''))
    .toBe('');
  await customer.tap('Terms');
  await bothShow('Terms');
});
