import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestServer } from '../server/testing/server';
import { launchBrowser, screenshot } from './support/browser';
import { answerCustomer, startCobrowseServer } from './support/cobrowse/call';
import {
  type ForeignSite,
  foreignSiteNames,
  STAY_ON_LOOPBACK,
  startForeignSites,
} from './support/cobrowse/foreignSites';
import { elementUnder, pointAt } from './support/cobrowse/pointing';
import {
  type PageCopy,
  type Panel,
  TRUST_TEST_SITES,
} from './support/cobrowse/screens';
import { Tablet } from './support/cobrowse/tablet';

let browser: Browser;
let server: TestServer;
let sites: ForeignSite[] = [];
let tablet: Tablet;
let customer: Panel;

beforeAll(async () => {
  server = await startCobrowseServer();
  sites = await startForeignSites(server.url);
  browser = await launchBrowser({
    args: [...TRUST_TEST_SITES, STAY_ON_LOOPBACK],
  });
  const call = await answerCustomer(browser, server);
  customer = call.customer;
  tablet = await Tablet.join(browser, call.agent);
});

afterAll(async () => {
  await tablet?.close();
  await browser?.close();
  await Promise.all(sites.map(site => site.close()));
  await server?.stop();
});

/** Waits until both copies give the same answer, and one other than `before`. */
async function agreeOn(
  reader: (box: string) => string,
  box = '',
  before?: string,
) {
  await expect
    .poll(async () => {
      const answers = [
        await tablet.read(reader, box),
        await customer.read(reader, box),
      ];
      return answers[0] && answers[0] === answers[1] && answers[0] !== before
        ? 'agreed'
        : { before, answers };
    })
    .toBe('agreed');
}

const whereabouts = (box: string) =>
  `${location.pathname}${location.hash} at ${
    document.querySelector(box)!.scrollTop
  }`;

async function leadsThrough(
  leader: PageCopy,
  follower: PageCopy,
  top: number,
  box: string,
) {
  const before = await leader.read(whereabouts, box);
  await leader.scrollTo(top, 0, box);
  await agreeOn(whereabouts, box, before);
  // A nudge each time, since a mouse that has not moved points at nothing new.
  let x = 150;
  await expect
    .poll(async () => {
      const pointed = await pointAt(leader, (x += 1), 160);
      return pointed && pointed === (await elementUnder(follower));
    })
    .toBe(true);
}

test.each(foreignSiteNames)(
  '%s: a tablet and a phone lead in turn',
  async name => {
    const { url, says, link, scroller } = sites.find(
      site => site.name === name,
    )!;
    await tablet.open(url);
    await Promise.all([tablet.holds(says), customer.holds(says)]);
    await agreeOn(
      () =>
        `${innerWidth}×${innerHeight} ${document.fonts.status} ${document.body.scrollHeight}`,
    );
    await leadsThrough(tablet, customer, 1400, scroller);
    await screenshot(
      customer.page,
      `foreign-${foreignSiteNames.indexOf(name)}`,
    );

    await customer.takeControl();
    await leadsThrough(customer, tablet, 400, scroller);

    const before = await customer.read(whereabouts, scroller);
    await customer.frame()!.locator(link).first().dispatchEvent('click');
    await agreeOn(whereabouts, scroller, before);
    await expect
      .poll(
        async () => (await customer.address.inputValue()) === tablet.page.url(),
      )
      .toBe(true);
    await customer.says('Ada is following');
  },
);
