import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Site } from '../server/cobrowse/testing/site';
import type { TestServer } from '../server/testing/server';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { launchBrowser, screens, screenshot } from './support/browser';
import { startCobrowseServer } from './support/cobrowse/call';
import { Panel, TRUST_TEST_SITES } from './support/cobrowse/screens';
import { startPartner, startShop } from './support/cobrowse/shop';
import { callAsCustomer, untilInCall } from './support/customer';
import { expectMediaToFlow } from './support/media';

let browser: Browser;
let server: TestServer;
let shop: Site;
let partner: Site;
let ownSite: Site;
let app: AgentApp;
let agent: Panel;
let customer: Panel;

const bothShow = (heading: string) =>
  Promise.all([agent.shows(heading), customer.shows(heading)]);

async function addressIs(url: string) {
  for (const { address } of [agent, customer]) {
    await expect.poll(() => address.inputValue()).toBe(url);
  }
}

/** Opens a page afresh, with the agent leading and the customer following. */
async function agentOpens(url: string, heading: string) {
  const before = [agent.frame(), customer.frame()];
  await agent.open(url);
  await expect
    .poll(() => before.every(frame => frame?.isDetached() ?? true))
    .toBe(true);
  await bothShow(heading);
  await agent.says('Carmen Ruiz is following');
}

beforeAll(async () => {
  browser = await launchBrowser({ args: TRUST_TEST_SITES });
  server = await startCobrowseServer();
  partner = await startPartner();
  shop = await startShop(partner.origin);
  ownSite = await startShop(partner.origin, server.url);
  await server.db
    .updateTable('organisations')
    .set({ cobrowseSites: JSON.stringify([ownSite.origin]) })
    .execute();

  app = await AgentApp.available(browser, server, await server.addAgent('Ada'));
  const phone = await browser.newPage({
    ...screens.phone,
    deviceScaleFactor: 2,
  });
  // The customer's clock is an hour ahead throughout.
  await phone.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() + 3_600_000;
  });
  await callAsCustomer(phone, server.url, server.org.slug);
  await app.accept();
  await untilInCall(phone);
  agent = new Panel(app.page);
  customer = new Panel(phone);
  await app.openPanel('Co-browse');
});

afterAll(async () => {
  await browser?.close();
  await Promise.all([shop, partner, ownSite].map(site => site?.close()));
  await server?.stop();
});

describe('an agent on a tablet-sized screen and a customer on a phone', () => {
  test('the customer’s scrollY matches the agent’s, and http is rejected', async () => {
    await agent.open(`http://${shop.host}/help`);
    await agent.says('Only https addresses can be used.');
    await inspect(app.page, 'cobrowse-agent-rejected');
    expect(shop.requests).toEqual([]);

    await agentOpens(` HTTPS://${shop.host}/help `, 'Help');
    await addressIs(`${shop.origin}/help`);
    await customer.says('Ada is leading');
    const viewportOf = (panel: Panel) =>
      panel.read(() => [innerWidth, innerHeight]);
    await expect
      .poll(
        async () =>
          String(await viewportOf(agent)) ===
          String(await viewportOf(customer)),
      )
      .toBe(true);

    await agent.wheel(1500);
    await expect.poll(() => agent.scrollY()).toBeGreaterThan(500);
    await expect
      .poll(async () => (await agent.scrollY())! - (await customer.scrollY())!)
      .toBe(0);
    await expectMediaToFlow(app.page, { peers: 1 });
    await expectMediaToFlow(customer.page, { peers: 1 });
  });

  test('a tap marks the same word on both screens, in other fonts too', async () => {
    await agentOpens(`${shop.host}/help`, 'Help');
    await agent.centre('landmark30');
    await agent.tap('landmark30');
    await expect.poll(() => customer.pointedWord()).toBe('landmark30');
    expect(await agent.pointedWord()).toBe('landmark30');
    await inspect(app.page, 'cobrowse-agent-leading');
    await inspect(customer.page, 'cobrowse-customer-following');

    await customer.read(
      () => (document.body.style.font = '19px/1.7 monospace'),
    );
    await expect
      .poll(async () => (await customer.scrollY())! - (await agent.scrollY())!)
      .toBeGreaterThan(1000);
    await expect.poll(() => customer.pointedWord()).toBe('landmark30');
  });

  test('an inner container and the page both follow, on both axes', async () => {
    await agentOpens(`${shop.host}/terms`, 'Terms');
    await agent.scrollTo(640, 210, '#terms');
    await agent.scrollTo(90, 120);
    await expect
      .poll(() =>
        customer.read(() => {
          const { scrollLeft, scrollTop } = document.querySelector('#terms')!;
          return [scrollLeft, scrollTop, scrollX, scrollY];
        }),
      )
      .toEqual([210, 640, 120, 90]);
  });

  test('links, redirects, hashes, forms, new windows and history are mirrored', async () => {
    await agentOpens(`${shop.host}/help`, 'Help');
    const visit = async (link: string, heading: string, path: string) => {
      await agent.tap(link);
      await bothShow(heading);
      await addressIs(shop.origin + path);
      await agent.press('Back');
      await addressIs(`${shop.origin}/help`);
      await bothShow('Help');
      await agent.says('Carmen Ruiz is following');
    };
    await visit('Moved', 'Terms', '/terms?moved');
    await visit('Gallery', 'Gallery', '/gallery');
    await visit('Scripted', 'Results for script', '/search?q=script');
    expect(app.page.context().pages()).toHaveLength(1);

    await agent.tap('Order');
    await agent.says('This form cannot be sent while co-browsing.');
    await agent.tap('Insecure');
    await agent.says('Only https addresses can be used.');
    await agent.press('Dismiss');

    await agent.tap('To the end');
    await addressIs(`${shop.origin}/help#end`);
    const endShows = () =>
      document.querySelector('#end')!.getBoundingClientRect().top < 1;
    await expect.poll(() => agent.read(endShows)).toBe(true);
    await expect.poll(() => customer.read(endShows)).toBe(true);
    const left = await agent.restingScrollY();

    await agent.frame()!.evaluate(() => {
      const [search] = document.forms;
      search.q.value = 'größe 42';
      search.requestSubmit();
    });
    await bothShow('Results for größe 42');
    await agent.press('Back');
    await bothShow('Help');
    await expect.poll(() => customer.scrollY()).toBe(left);
    await agent.press('Forward');
    await bothShow('Results for größe 42');
  });

  test('followers follow a single-page app’s routes and hashes without reloading', async () => {
    await agentOpens(`${shop.host}/app`, 'Route /app');
    await customer.read(() => (document.body.dataset.kept = 'yes'));
    await agent.tap('Orders');
    await bothShow('Route /app/orders');
    await agent.tap('Basket');
    await bothShow('Route /app/orders#/basket');
    await addressIs(`${shop.origin}/app/orders#/basket`);
    await agent.press('Back');
    await bothShow('Route /app/orders');
    await agent.press('Back');
    await bothShow('Route /app');
    expect(await customer.read(() => document.body.dataset.kept)).toBe('yes');
  });

  test('one leads at a time, whoever scrolls or takes control and whatever their clock says', async () => {
    await agentOpens(`${shop.host}/help`, 'Help');
    await Promise.all([
      agent.scrollTo(900),
      customer.wheel(3000),
      customer.scrollTo(2500),
    ]);
    await expect.poll(() => customer.scrollY()).toBe(900);
    expect(await agent.scrollY()).toBe(900);

    await agent.press('Give control');
    await customer.says('You are leading');
    await agent.says('Carmen Ruiz is leading');
    await customer.says('Ada is following');
    await customer.scrollTo(1700);
    await expect.poll(() => agent.scrollY()).toBe(1700);
    await inspect(customer.page, 'cobrowse-customer-leading');

    // The customer's moves are an hour "newer" by her clock, and the later command still wins.
    await agent.takeControl();
    await customer.says('Ada is leading');
    await agent.scrollTo(300);
    await expect.poll(() => customer.scrollY()).toBe(300);
  });

  test('a leading customer needs an agent’s approval for another site, by link or by redirect', async () => {
    await agentOpens(`${shop.host}/help`, 'Help');
    await customer.takeControl();
    const pagesAsked = () =>
      partner.requests.filter(({ url }) => !url!.endsWith('.svg'));
    await customer.tap('Partner');
    await customer.says(`Waiting for an agent to allow ${partner.host}`);
    await app.text(`Carmen Ruiz wants to open ${partner.host}`).waitFor();
    await inspect(app.page, 'cobrowse-agent-asked');
    await app.button("Don't allow").click();
    await customer.says(`${partner.host} was not allowed.`);

    await customer.tap('Outlet');
    await app.button('Allow').waitFor();
    expect(pagesAsked()).toEqual([]);
    await app.button('Allow').click();
    await bothShow('Partner');
    await addressIs(`${partner.origin}/outlet`);
    await customer.press('Back');
    await bothShow('Help');
  });

  test('a page that fails says why, and a password field says that it is not shared', async () => {
    await agent.open(`${shop.host}/guide.pdf`);
    await agent.says('This is a file, not a web page.');
    await customer.says('This is a file, not a web page.');
    await agent.says('The page failed for Carmen Ruiz');
    await inspect(app.page, 'cobrowse-agent-failed');
    await inspect(customer.page, 'cobrowse-customer-failed');

    await agentOpens(`${shop.host}/account`, 'Account');
    await agent.says('Signing in is not shared.');
    await customer.says('Signing in is not shared.');
    await agent.frame()!.evaluate(() => {
      document.forms[0].q.value = 'hunter2';
      document.forms[0].requestSubmit();
    });
    await agent.says('it would show your password');
    expect(shop.requests.map(({ url }) => url).join()).not.toContain('hunter2');

    await customer.read(() => history.replaceState(null, '', '/strayed'));
    await agent.says('Carmen Ruiz is on a different address');
  });

  test('a relayed page cannot reach the app, the camera or a service worker, nor forge another site', async () => {
    await app.page.evaluate(() => (document.cookie = 'secret=1'));
    await agentOpens(`${shop.host}/help`, 'Help');
    const reach = await agent.frame()!.evaluate(async other => {
      const outcome = (attempt: () => unknown) =>
        Promise.resolve()
          .then(attempt)
          .then(
            () => 'allowed',
            ({ name }) => name,
          );
      const forged = {
        type: 'page',
        document: 'x',
        url: `${other}/forged`,
        replace: false,
        loaded: true,
        hasPassword: false,
      };
      parent.postMessage(JSON.stringify(forged), '*');
      return {
        cookies: document.cookie,
        parent: await outcome(() => parent.document),
        top: await outcome(() => (top!.location.href = other)),
        camera: await outcome(() =>
          navigator.mediaDevices.getUserMedia({ video: true }),
        ),
        microphone: await outcome(() =>
          navigator.mediaDevices.getUserMedia({ audio: true }),
        ),
        worker: await outcome(() =>
          navigator.serviceWorker.register('/router.js'),
        ),
      };
    }, partner.origin);
    expect(reach).toEqual({
      cookies: '',
      parent: 'SecurityError',
      top: 'SecurityError',
      camera: 'NotAllowedError',
      microphone: 'NotAllowedError',
      worker: expect.stringMatching(/Error$/),
    });
    // The right origin is not enough from the wrong window.
    await app.page.evaluate(
      ([origin, url]) =>
        dispatchEvent(
          new MessageEvent('message', {
            origin,
            source: window,
            data: JSON.stringify({ type: 'open', url, replace: false }),
          }),
        ),
      [new URL(agent.frame()!.url()).origin, partner.origin],
    );
    await agent.scrollTo(420);
    await expect.poll(() => customer.scrollY()).toBe(420);
    await addressIs(`${shop.origin}/help`);
  });

  test('a listed site is shown directly: POST works, and a private page pauses mirroring', async () => {
    await agentOpens(`${ownSite.host}/help`, 'Help');
    expect(customer.frame()!.url()).toBe(`${ownSite.origin}/help`);
    await customer.takeControl();
    await customer.tap('Account');
    await agent.says('Carmen Ruiz is on a private page');
    await customer.says('This page is private.');
    await screenshot(app.page, 'cobrowse-agent-private');
    await customer.shows('Account');
    await customer.tap('Statement');
    await expect
      .poll(() => customer.read(() => document.readyState + location.search))
      .toBe('complete?statement=42');
    await addressIs(`${ownSite.origin}/help`);
    await customer.tap('Terms');
    await bothShow('Terms');
    expect(
      ownSite.requests.filter(({ url }) => url!.includes('account')),
    ).toHaveLength(2);

    await agentOpens(`${ownSite.host}/help`, 'Help');
    await agent.tap('Order');
    await agent.shows('Ordered item=boots');
    await agent.open(`${ownSite.host}/bare`);
    await customer.says('This listed site lacks the co-browse script');
  });

  test('a reload lands at the place despite lazy pictures, and so does a panel that was closed', async () => {
    await agentOpens(`${shop.host}/gallery`, 'Gallery');
    // The agent has seen every picture. A newcomer loads only those that come into view.
    await agent.read(() =>
      [...document.images].forEach(picture => (picture.loading = 'eager')),
    );
    await expect
      .poll(() =>
        agent.read(() =>
          [...document.images].every(({ height }) => height > 0),
        ),
      )
      .toBe(true);
    await agent.centre('Clause 41.');
    const offsetOfClause = () =>
      Math.round(
        document.querySelectorAll('p')[41].getBoundingClientRect().top,
      );
    const drift = async () =>
      Math.abs(
        (await agent.read(offsetOfClause))! -
          (await customer.read(offsetOfClause))!,
      );
    await customer.page.reload();
    await customer.shows('Gallery');
    await expect.poll(drift).toBeLessThanOrEqual(2);

    await customer.press('Close');
    await agent.says('Carmen Ruiz is not looking');
    await agent.centre('Clause 40.');
    await customer.page.getByRole('button', { name: 'Co-browse' }).click();
    await agent.says('Carmen Ruiz is following');
    await expect.poll(drift).toBeLessThanOrEqual(2);

    await app.page.setViewportSize(screens.portrait.viewport);
    await inspect(app.page, 'cobrowse-agent-portrait');
  });

  test('Stop ends it for everyone, and the call goes on', async () => {
    await customer.press('Stop co-browsing');
    await agent.says('Browse a page together');
    await customer.region.waitFor({ state: 'hidden' });
    expect([agent.frame(), customer.frame()]).toEqual([undefined, undefined]);
    await expectMediaToFlow(customer.page, { peers: 1 });
    expect(app.errors).toEqual([]);
  });
});
