import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Site } from '../server/cobrowse/testing/site';
import { addContent } from '../server/content/library';
import { serveListed } from '../server/sample/serve';
import { buildSampleSite } from '../server/sample/site';
import type { TestServer } from '../server/testing/server';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { launchBrowser, screens, screenshot } from './support/browser';
import { startCobrowseServer } from './support/cobrowse/call';
import { Panel, TRUST_TEST_SITES } from './support/cobrowse/screens';
import { startPartner, startShop } from './support/cobrowse/shop';
import {
  button,
  callAsCustomer,
  openPanel,
  untilInCall,
} from './support/customer';
import { expectMediaToFlow } from './support/media';

const SEARCH = 'form input';
const dataDir = mkdtempSync(join(tmpdir(), 'video-desk-'));

let browser: Browser;
let server: TestServer;
let shop: Site;
let partner: Site;
let clinic: Awaited<ReturnType<typeof buildSampleSite>>;
let clinicUrl: string;
let app: AgentApp;
let agent: Panel;
let customer: Panel;

const bothShow = (heading: string) =>
  Promise.all([agent.shows(heading), customer.shows(heading)]);

/** Opens a page afresh, with the agent hosting and leading. */
async function agentOpens(url: string, heading: string) {
  const before = agent.frame();
  await agent.open(url);
  await expect.poll(() => before?.isDetached() ?? true).toBe(true);
  await bothShow(heading);
  await agent.says('Carmen Ruiz is following');
}

/** Runs `meanwhile` with the customer's socket cut, and unable to reconnect. */
async function offline(page: Page, meanwhile: () => Promise<unknown>) {
  await page.context().setOffline(true);
  for (const socket of server.app.context.hub.io.sockets.sockets.values()) {
    if (socket.data.principal.kind !== 'agent') {
      socket.conn.close();
    }
  }
  await page.getByText('Reconnecting').first().waitFor();
  await meanwhile();
  await page.context().setOffline(false);
}

beforeAll(async () => {
  browser = await launchBrowser({ args: TRUST_TEST_SITES });
  server = await startCobrowseServer(dataDir);
  partner = await startPartner();
  shop = await startShop(partner.origin);
  const { slug } = server.org;
  clinic = await buildSampleSite(server.url, slug);
  clinicUrl = await serveListed(clinic, { db: server.db, slug, port: 0 });

  app = await AgentApp.available(browser, server, await server.addAgent('Ada'));
  const phone = await callAsCustomer(browser, server.url, slug);
  await app.accept();
  await untilInCall(phone);
  agent = new Panel(app.page);
  customer = new Panel(phone);
  await app.openPanel('Co-browse');
});

afterAll(async () => {
  await browser?.close();
  await Promise.all([shop, partner, clinic].map(site => site?.close()));
  await server?.stop();
  rmSync(dataDir, { recursive: true });
});

describe('a page that the agent hosts', () => {
  test('the customer’s scrollY matches the agent’s, and http is rejected', async () => {
    await agent.open(`http://${shop.host}/help`);
    await agent.says('Only https addresses can be used.');
    await inspect(app.page, 'cobrowse-agent-rejected');
    expect(shop.requests).toEqual([]);

    await agentOpens(` HTTPS://${shop.host}/help `, 'Help');
    expect(await customer.address.inputValue()).toBe(`${shop.origin}/help`);
    await customer.says('Ada is leading');
    await agent.wheel(1500);
    await expect.poll(() => agent.scrollY()).toBeGreaterThan(500);
    await expect
      .poll(async () => (await agent.scrollY())! - (await customer.scrollY())!)
      .toBe(0);
    await inspect(app.page, 'cobrowse-agent-leading');
    await inspect(customer.page, 'cobrowse-customer-following');
    // The page gets most of the phone's height.
    expect(await customer.read(() => innerHeight)).toBeGreaterThan(
      0.6 * screens.phone.viewport.height,
    );
  });

  test('a hold pauses it, and Resume brings the customer up to date', async () => {
    await agentOpens(`${shop.origin}/help`, 'Help');
    await app.button('Hold').click();
    await customer.says('Co-browse is paused');
    await customer.page.getByText('You are on hold').waitFor();
    await agent.read(() => {
      document.querySelector('h1')!.textContent = 'Changed meanwhile';
    });
    await inspect(app.page, 'cobrowse-agent-held');
    await inspect(customer.page, 'cobrowse-customer-held');
    await app.resume();
    await bothShow('Changed meanwhile');
    await agent.says('Carmen Ruiz is following');
  });

  test('a leading customer types, follows links and goes back, and asks before another site', async () => {
    await agentOpens(`${shop.host}/help`, 'Help');
    await agent.press('Give control');
    await customer.says('You are leading');
    await customer.typeIn(SEARCH, 'boots');
    await customer.page.keyboard.press('Enter');
    await bothShow('Results for boots');
    await expect
      .poll(() => customer.address.inputValue())
      .toContain('?q=boots');
    await customer.press('Back');
    await bothShow('Help');

    const question = app.page.waitForEvent('dialog');
    await customer.tap('Scripted');
    await customer.says('The page is showing Ada a message');
    await (await question).accept();
    await bothShow('Results for script');
    await expect
      .poll(() => customer.address.inputValue())
      .toContain('?q=script');
    await customer.press('Back');
    await bothShow('Help');

    await customer.tap('Order');
    await customer.says('This form cannot be sent');
    await customer.tap('Partner');
    await customer.says(`Waiting for an agent to allow ${partner.host}`);
    await button(app.page, 'Allow').click();
    await bothShow('Partner');

    await customer.open(`${shop.host}/app`);
    await bothShow('Route /app');
    await customer.tap('Orders');
    await bothShow('Route /app/orders');
    await expect.poll(() => customer.address.inputValue()).toContain('/orders');
    await customer.press('Back');
    await bothShow('Route /app');
    await customer.open(`${shop.host}/guide.pdf`);
    await customer.says('This is a file, not a web page.');
  });

  test('what is typed outlasts a viewer’s outage and reload, and a restart of the server', async () => {
    const link = {
      title: 'Older',
      type: 'link',
      url: `${partner.origin}/`,
    } as const;
    const createdBy = (
      await server.db
        .selectFrom('agents')
        .select('id')
        .executeTakeFirstOrThrow()
    ).id;
    await addContent(
      server.db,
      { orgId: server.org.id, createdBy },
      link,
      server.clock.now(),
    );
    const share = await app.openPanel('Share');
    await share.getByRole('button', { name: /Older/ }).click();
    await share.getByText('Open for everyone in the call').waitFor();
    await app.openPanel('Co-browse');
    await agentOpens(`${shop.host}/help`, 'Help');
    await app.openPanel('Share');
    await share.getByText('Not on screen for Carmen Ruiz').waitFor();
    await app.openPanel('Co-browse');

    const customerSees = (text: string) =>
      expect.poll(() => customer.valueOf(SEARCH)).toBe(text);
    await offline(customer.page, async () => {
      await agent.says('Carmen Ruiz is reconnecting');
      await agent.typeIn(SEARCH, 'one');
    });
    await customerSees('one');
    await customer.page.reload();
    await customerSees('one');
    await agent.says('Carmen Ruiz is following');

    await server.restart();
    await app.page.keyboard.type(' two');
    await customerSees('one two');
    await agent.says('Carmen Ruiz is following');

    await app.page.reload();
    await customer.says('The page had to be opened again');
    await customerSees('');
    await screenshot(customer.page, 'cobrowse-customer-reopened');
  });

  test('a large, busy page keeps up, and so do the sound and picture', async () => {
    await agentOpens(`${shop.host}/busy`, 'Busy');
    const tickOn = (panel: Panel) =>
      panel.read(() =>
        Number(document.querySelector('p')!.textContent!.slice(5)),
      );
    await expect.poll(() => tickOn(customer)).toBeGreaterThan(20);
    await expectMediaToFlow(customer.page, { peers: 1 });
    await agent.read(() => (window as any).calm());
    const textOn = (panel: Panel) =>
      panel.read(() => document.querySelector('main')!.textContent);
    await expect
      .poll(async () => (await textOn(customer)) === (await textOn(agent)))
      .toBe(true);
    await agent.press('Stop co-browsing');
    await customer.page.getByText('Co-browsing has stopped').waitFor();
  });
});

describe('the customer’s own page', () => {
  test('an agent helps through a signed-in form, never sees the password or card, and cannot pay', async () => {
    const [password, card] = ['tangerine-otter', '4111111111111111'];
    const requests: string[] = [];
    customer.page.on('request', request => requests.push(request.url()));
    await agent.region.getByRole('button', { name: /^localhost/ }).click();
    await customer.press('Not now');
    await agent.says('Carmen Ruiz chose not to share the page');
    await agent.press('Listed sites');
    await app.page
      .getByRole('dialog')
      .getByRole('button', { name: /^localhost/ })
      .click();
    await agent.says('Waiting for Carmen Ruiz to agree');
    await customer.says(
      'Ada, and anyone who joins this call, will see the page',
    );
    await inspect(customer.page, 'cobrowse-customer-question');
    await screenshot(app.page, 'cobrowse-agent-waiting');
    expect(requests.filter(url => url.startsWith(clinicUrl))).toEqual([]);
    await customer.press('Share the page');
    await customer.says('Ada can see this page');
    await agent.holds('Pay your bill');
    await agent.says('Carmen Ruiz is following');

    await agent.tapOn('main a');
    await bothShow('Sign in');
    await customer.typeIn('[name=name]', 'Carmen');
    await customer.typeIn('[name=password]', password);
    await customer.tapOn('form button');
    for (const [heading, value] of [
      ['Which bill is it?', 'RC-1042'],
      ['Where should the receipt go?', '4 Mill Lane'],
    ]) {
      await bothShow(heading);
      await agent.typeIn('form input', value);
      await expect.poll(() => customer.valueOf('form input')).toBe(value);
      await customer.tapOn('form button');
    }
    await bothShow('Pay by card');
    await agent.holds('4 Mill Lane');
    await customer.typeIn('[name=card]', card);
    await customer.typeIn('[name=password]', password);
    await expect.poll(() => agent.valueOf('form input')).not.toBe('');

    await agent.tapOn('form button');
    await agent.says('Only Carmen Ruiz can press that');
    await customer.says('Ada has highlighted something');
    const mirrored = await agent.read(() =>
      [
        document.documentElement.outerHTML,
        ...Array.from(document.querySelectorAll('input'), ({ value }) => value),
      ].join(),
    );
    expect(mirrored).toContain('RC-1042');
    expect(mirrored).not.toMatch(/tangerine|41111/);
    await bothShow('Pay by card');
    await inspect(app.page, 'cobrowse-agent-form');
    await inspect(customer.page, 'cobrowse-customer-form');
    await app.page.setViewportSize(screens.portrait.viewport);
    await screenshot(app.page, 'cobrowse-agent-portrait');

    await customer.tapOn('form button');
    await bothShow('Thank you, that is paid');
  });

  test('the sign stays when the panel is closed, and Stop works without the network', async () => {
    await openPanel(customer.page, 'Chat');
    await agent.says('Carmen Ruiz is not looking');
    await inspect(customer.page, 'cobrowse-customer-sign');
    await offline(customer.page, async () => {
      await agent.says('The page is paused while Carmen Ruiz reconnects');
      await button(customer.page, 'Stop co-browsing').click();
      await expect.poll(() => customer.frame()).toBeUndefined();
    });
    await agent.says('Browse a page together');
    expect(agent.frame()).toBeUndefined();
  });
});
