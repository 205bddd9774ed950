import type { Frame } from 'playwright-core';
import puppeteer from 'puppeteer-core';
import { expect, onTestFinished, test } from 'vitest';
import { skippingClock } from '../server/testing/clocks';
import { freePort } from '../server/testing/ports';
import { TestServer } from '../server/testing/server';
import { AgentApp } from './support/agent';
import {
  expectMediaToEnd,
  expectMediaToFlow,
  installProbe,
  SMALL_CAPTURE,
  tileOf,
} from './support/media';
import { Network } from './support/network';
import type { Site } from './support/site';

async function openFirefox(network: Network, machine: Site) {
  const debuggingPort = await freePort();
  await network.forward(debuggingPort, null, machine.namespace);
  const firefox = await puppeteer.launch({
    browser: 'firefox',
    executablePath: network.wrap(machine, 'firefox-esr'),
    debuggingPort,
    extraPrefsFirefox: {
      'media.navigator.streams.fake': true,
      'media.navigator.permission.disabled': true,
    },
  });
  onTestFinished(() => firefox.close());
  const page = await firefox.newPage();
  await page.evaluateOnNewDocument(installProbe, SMALL_CAPTURE);
  return page;
}

test('the probe leaves out a connection that Firefox closes while it is being read', async () => {
  const network = await Network.create();
  onTestFinished(() => network.close());
  const page = await openFirefox(network, await network.addMachine());
  await page.goto('data:text/html,');

  const read = await page.evaluate(async () => {
    const [, replaced] = [new RTCPeerConnection(), new RTCPeerConnection()];
    const reading = probe.flows();
    replaced.close();
    return (await reading).map(flow => flow.connection);
  });
  expect(read).toEqual([1]);
});

test('a customer in Firefox and an agent in Chromium see and hear each other, also after the agent changes address', async () => {
  const network = await Network.create();
  const server = await TestServer.start({
    clock: skippingClock(),
    relay: network.startRelay(),
  });
  onTestFinished(async () => {
    await network.close();
    await server.stop();
  });
  const [office, home] = [await network.addSite(), await network.addMachine()];
  await network.expose(server.port);
  await network.forward(server.port, home.namespace, null);
  const page = await openFirefox(network, home);

  const ada = await AgentApp.available(
    office.browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  await page.goto(
    `${server.url}/join/${server.org.slug}?name=Carmen&topic=Billing`,
  );
  const press = (text: string) =>
    page.locator(`button::-p-text(${text})`).click();
  await press('Continue');
  await press('Join the queue');
  await ada.accept();

  // The probe needs only `evaluate`, which Puppeteer's frames have too.
  const carmen = page.mainFrame() as unknown as Frame;
  const expectBothToFlow = () =>
    Promise.all([ada.page, carmen].map(each => expectMediaToFlow(each)));
  await expectBothToFlow();
  await expect
    .poll(() =>
      page.$eval('[aria-label="Ada Okafor"] video', video => video.videoHeight),
    )
    .toBe(180);

  office.loseAddress();
  await page.waitForSelector(
    '[aria-label="Ada Okafor"] ::-p-text(Reconnecting)',
  );
  office.takeNewAddress();
  await expectBothToFlow();

  await press('Mute');
  await (await tileOf(ada.page, 'Carmen')).getByLabel('Muted').waitFor();
  await ada.end();
  await expectMediaToEnd(carmen);
});
