import { expect, onTestFinished } from 'vitest';
import { loopbackIntranet } from '../server/cobrowse/testing/site';
import { startShop } from './support/cobrowse/shop';
import { Tablet } from './support/cobrowse/tablet';
import { webViewIn } from './support/cobrowse/webKitView';
import {
  launchWebKit,
  standInForWebRtc,
  startServerForWebKit,
  webKitTest,
} from './support/webkit';

const PHONE = { width: 390, height: 820 };
const SEARCHED = 'return document.querySelector("form input").value';

webKitTest(
  'a tablet’s scripts host a page, and the customer’s page mirrors it and steers it',
  async () => {
    const [server, live, phone] = await Promise.all([
      startServerForWebKit([standInForWebRtc], {
        cobrowse: loopbackIntranet(),
      }),
      launchWebKit(PHONE),
      launchWebKit(PHONE),
    ]);
    const view = await webViewIn(live);
    const shop = await startShop(view.origin, view.origin);
    onTestFinished(shop.close);
    const ada = await server.availableAgent('Ada');
    await phone.goto(`${server.url}/join/clinic?name=Carmen&topic=Billing`);
    await phone.tap('Continue');
    await phone.tap('Join the queue');
    await expect.poll(() => ada.state.offer).toBeTruthy();
    await server.accept(ada);
    const tablet = await Tablet.join(view, ada);
    onTestFinished(() => tablet.close());
    const inMirror = (act: () => Promise<unknown>) =>
      phone.inFrame('iframe[sandbox]', act);

    await tablet.open(`${shop.host}/help`);
    await expect
      .poll(() => Object.values(tablet.cobrowsing.state.viewers))
      .toEqual(['following', 'following']);
    expect(tablet.cobrowsing.state.shared?.reopened).toBe(false);
    await live.type('Search', 'boots');
    await inMirror(async () => {
      await expect.poll(() => phone.evaluate(SEARCHED)).toBe('boots');
      // The stylesheet came by way of the desk.
      expect(
        await phone.evaluate(
          () => getComputedStyle(document.querySelector('header')!).position,
        ),
      ).toBe('sticky');
    });
    await phone.screenshot('webkit-cobrowse');

    await phone.tap('Take control');
    await phone.shows('You are leading');
    await inMirror(async () => {
      await phone.tap('Search');
      await phone.type('Search', ' and socks');
    });
    await expect.poll(() => live.evaluate(SEARCHED)).toContain(' and socks');
    await inMirror(async () => {
      await phone.tap('Terms');
      await expect
        .poll(() =>
          phone.evaluate('return document.querySelector("h1").innerText'),
        )
        .toBe('Terms');
    });
    await expect
      .poll(() => tablet.cobrowsing.state.shared?.url)
      .toBe(`${shop.origin}/terms`);
    expect(await phone.evaluate(() => faults)).toEqual([]);
  },
);
