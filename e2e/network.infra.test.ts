import type { Page } from 'playwright-core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { skippingClock } from '../server/testing/clocks';
import { TestServer } from '../server/testing/server';
import { AgentApp } from './support/agent';
import { screenshot } from './support/browser';
import { callAsCustomer } from './support/customer';
import { expectMediaToFlow, readFlows, stageOf, tileOf } from './support/media';
import { Network } from './support/network';
import type { Site } from './support/site';

let network: Network;
let server: TestServer;

beforeEach(async () => {
  network = await Network.create();
});
afterEach(async () => {
  await network.close();
  await server.stop();
});

async function serve(relay: TestServer['config']['relay']) {
  server = await TestServer.start({ clock: skippingClock(), relay });
  await network.expose(server.port);
}

async function call(office: Site, home: Site) {
  const agent = await server.addAgent('Ada Okafor');
  const ada = await AgentApp.available(office.browser, server, agent);
  const carmen = await callAsCustomer(
    home.browser,
    server.url,
    server.org.slug,
  );
  await ada.accept();
  return { agent, ada, carmen };
}

const expectAllToFlow = (...pages: Page[]) =>
  Promise.all(
    pages.map(page => expectMediaToFlow(page, { peers: pages.length - 1 })),
  );

const routes = async (page: Page) =>
  (await readFlows(page)).map(({ route }) => route);

const stageSays = async (page: Page, text: string | RegExp) =>
  (await stageOf(page)).getByText(text).waitFor({ timeout: 60_000 });

const relayUser = async (page: Page) =>
  (await stageOf(page)).evaluate(
    () => probe.open()[0].getConfiguration().iceServers![0].username,
  );

test('through coturn over UDP, the call comes back after an outage and after each side changes address', async () => {
  await serve(network.startRelay(['udp']));
  const [office, home] = await Promise.all([
    network.addSite(),
    network.addSite(),
  ]);
  const { ada, carmen } = await call(office, home);
  await expectAllToFlow(ada.page, carmen);
  expect(await routes(ada.page)).toEqual(['relay/udp']);
  const toldOfAgent = await carmen.evaluate(async () => {
    const [connection] = probe.open();
    const remote = [...(await connection.getStats()).values()].filter(
      ({ type }) => type === 'remote-candidate',
    );
    return JSON.stringify([connection.remoteDescription, remote]);
  });
  expect(toldOfAgent).toContain('typ relay');
  expect(toldOfAgent).not.toContain(office.address);

  const seen = await tileOf(ada.page, 'Carmen Ruiz');
  home.drop();
  await seen.getByText('Reconnecting…').waitFor();
  await carmen.getByRole('status').getByText('Reconnecting…').waitFor();
  await screenshot(carmen, 'stage-reconnecting');
  home.mend();
  await expectAllToFlow(ada.page, carmen);
  await carmen.getByText('Reconnecting…').first().waitFor({ state: 'hidden' });

  const firstUsers = [await relayUser(ada.page), await relayUser(carmen)];
  home.loseAddress();
  await seen.getByText('Reconnecting…').waitFor();
  home.takeNewAddress();
  await expectAllToFlow(ada.page, carmen);

  await ada.button('Mute').click();
  office.loseAddress();
  await (await tileOf(carmen, 'Ada Okafor'))
    .getByText('Reconnecting…')
    .waitFor();
  office.takeNewAddress();
  await expectMediaToFlow(ada.page);
  await expectMediaToFlow(carmen, { audio: false });
  const microphoneIsOn = await (
    await stageOf(ada.page)
  ).evaluate(() => probe.open()[0].getSenders()[0].track!.enabled);
  expect(microphoneIsOn).toBe(false);
  expect(firstUsers).not.toContain(await relayUser(ada.page));
  expect(firstUsers).not.toContain(await relayUser(carmen));
});

test('with UDP blocked the call goes through coturn over TCP, also between two relay-only agents', async () => {
  await serve(network.startRelay());
  const [office, home] = await Promise.all([
    network.addSite(),
    network.addSite(),
  ]);
  office.drop('ip protocol udp');
  home.drop('ip protocol udp');
  const benAgent = await server.addAgent('Ben Adler', {
    skills: { Claims: 3 },
  });
  const ben = await AgentApp.available(home.browser, server, benAgent);
  const { agent, ada, carmen } = await call(office, home);
  const { id } = await server.db
    .selectFrom('sessions')
    .select('id')
    .executeTakeFirstOrThrow();
  await agent.must('POST', `/sessions/${id}/invite`, { agentId: benAgent.id });
  await ben.accept();

  await expectAllToFlow(ada.page, ben.page, carmen);
  for (const page of [ada.page, ben.page, carmen]) {
    expect(await routes(page)).toEqual(['relay/tcp', 'relay/tcp']);
  }
});

test('at 10% loss and at 300 kbit/s speech flows, video steps down and recovers, and both know whose link is poor', async () => {
  await serve(null);
  const capture = { width: 1280, height: 720, frameRate: 20 };
  const [office, home] = await Promise.all([
    network.addSite(),
    network.addSite({ capture }),
  ]);
  const { ada, carmen } = await call(office, home);
  const received = async () => (await readFlows(ada.page))[0].camera.lines;
  const slowly = { timeout: 90_000 };
  await expect.poll(received).toBe(720);

  office.lose(10);
  await stageSays(ada.page, 'Your connection is poor.');
  await stageSays(carmen, 'Ada Okafor’s connection is poor.');
  await expectAllToFlow(ada.page, carmen);
  office.mend();
  await (await tileOf(carmen, 'Ada Okafor'))
    .getByLabel('Good connection')
    .waitFor(slowly);

  home.throttle(300);
  await stageSays(carmen, 'Your connection is poor.');
  await stageSays(ada.page, 'Carmen Ruiz’s connection is poor.');
  await screenshot(ada.page, 'stage-poor');
  await expect.poll(received, slowly).toBeLessThan(720);
  await expectAllToFlow(ada.page, carmen);
  const steppedDown = await received();
  home.mend();
  await expect.poll(received, slowly).toBeGreaterThan(steppedDown);
  await (await tileOf(ada.page, 'Carmen Ruiz'))
    .getByLabel('Good connection')
    .waitFor(slowly);
});

test('a call that cannot connect says why on each side, and connects once the way is clear', async () => {
  await serve(network.startRelay());
  const [office, home] = await Promise.all([
    network.addSite(),
    network.addSite(),
  ]);
  home.drop('ip protocol udp');
  home.drop('tcp dport 3478');
  const { ada, carmen } = await call(office, home);

  await stageSays(
    carmen,
    /Cannot connect to Ada Okafor. The video relay cannot be reached from here/,
  );
  await stageSays(
    ada.page,
    /Cannot connect to Carmen Ruiz. Their network seems to block video calls/,
  );
  await screenshot(carmen, 'stage-cannot-connect');
  home.mend();
  await expectAllToFlow(ada.page, carmen);
});
