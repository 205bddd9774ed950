import { expect, onTestFinished, test } from 'vitest';
import { launchBrowser, screens } from './support/browser';
import { answerCustomer, startCobrowseServer } from './support/cobrowse/call';
import { Panel, TRUST_TEST_SITES } from './support/cobrowse/screens';
import { startPartner, startShop } from './support/cobrowse/shop';
import { Tablet } from './support/cobrowse/tablet';
import { joinByLink } from './support/customer';

test('the string that a tablet injects leads and follows in a top-level page, through a reconnect and a transfer', async () => {
  const server = await startCobrowseServer();
  const partner = await startPartner();
  const shop = await startShop(partner.origin);
  const browser = await launchBrowser({ args: TRUST_TEST_SITES });
  const tablets: Tablet[] = [];
  onTestFinished(async () => {
    await Promise.all(tablets.map(each => each.close()));
    await browser.close();
    await Promise.all([shop.close(), partner.close(), server.stop()]);
  });
  const { agent, customer } = await answerCustomer(browser, server);
  const session = `/sessions/${agent.state.seat!.session.id}`;
  const tablet = await Tablet.join(browser, agent);
  tablets.push(tablet);
  const bothShow = (heading: string) =>
    Promise.all([tablet.shows(heading), customer.shows(heading)]);

  // The page has no viewport tag, and its CSP forbids inline scripts and styles.
  await tablet.open(`${shop.host}/help`);
  await bothShow('Help');
  const heightOf = (copy: Tablet | Panel) =>
    copy.read(() =>
      [innerWidth, innerHeight, document.body.scrollHeight].join(),
    );
  await expect
    .poll(async () => (await heightOf(tablet)) === (await heightOf(customer)))
    .toBe(true);
  await tablet.centre('landmark0');
  await tablet.tap('landmark0');
  await expect.poll(() => customer.pointedWord()).toBe('landmark0');
  await tablet.scrollTo(0);
  await tablet.tap('Partner');
  await bothShow('Partner');
  await tablet.connection.ask('cobrowse.step', { by: -1 });
  await bothShow('Help');

  await customer.takeControl();
  await customer.tap('App');
  await bothShow('Route /app');
  await customer.tap('Orders');
  await bothShow('Route /app/orders');
  // A hash with no target: a smooth scroll to one would still be running at the next step.
  await customer.open(`${shop.host}/help#nowhere`);
  await bothShow('Help');
  await tablet.page.evaluate(() => (document.title = 'Stale'));
  await customer.press('Reload');
  await expect.poll(() => tablet.read(() => document.title)).toBe('Help');
  await bothShow('Help');

  tablet.connection.close();
  await customer.scrollTo(2100);
  tablet.connection.open('force');
  await expect.poll(() => tablet.scrollY()).toBe(2100);

  // A late joiner, in a browser without the Navigation API and with storage blocked.
  const { link } = await agent.must('POST', `${session}/invite`, {
    name: 'Gus',
  });
  const older = await browser.newPage(screens.phone);
  await older.addInitScript(() => {
    if (top !== window) {
      Object.defineProperty(window, 'navigation', { value: undefined });
      Object.defineProperty(window, 'localStorage', {
        configurable: true,
        get() {
          throw new DOMException('Blocked', 'SecurityError');
        },
      });
    }
  });
  const guest = new Panel(await joinByLink(older, link));
  await expect.poll(() => guest.scrollY()).toBe(2100);
  await guest.takeControl();
  await guest.scrollTo(0);
  await guest.tap('Gallery');
  await bothShow('Gallery');
  await guest.open(`${shop.host}/app`);
  await guest.shows('Route /app');
  await guest.open(`${shop.host}/help`);
  await bothShow('Help');
  await guest.shows('Help');
  await guest.scrollTo(1300);
  await expect.poll(() => customer.scrollY()).toBe(1300);

  await tablet.connection.ask('cobrowse.lead', {
    leaderId: agent.state.seat!.id,
  });
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `${session}/transfer`, {
    toAgentId: colleague.id,
    warm: false,
  });
  await server.accept(colleague);
  const next = await Tablet.join(browser, colleague);
  tablets.push(next);
  await customer.says('Bo is leading');
  await next.shows('Help');
  await expect.poll(() => next.scrollY()).toBe(1300);
  expect(await customer.scrollY()).toBe(1300);
  await next.scrollTo(500);
  await expect.poll(() => guest.scrollY()).toBe(500);
});
