import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { AgentApp } from './support/agent';
import { screenshot } from './support/browser';
import { callAsCustomer } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectNoPackets } from './support/hold';
import {
  expectMediaToEnd,
  expectMediaToFlow,
  readFlows,
  stageOf,
} from './support/media';

browserForFile({ capture: { width: 160, height: 90, frameRate: 10 } });
serverForEachTest();

const connectionsOf = async (page: Page) =>
  (await readFlows(page)).map(({ connection }) => connection);
const tilesOn = async (page: Page) =>
  (await stageOf(page)).locator('.stage-tile[data-source=camera]').count();

test('a colleague connects while it rings, and no packet of sound or picture flows before Accept', async () => {
  const [adaAgent, benAgent] = [
    await server.addAgent('Ada Okafor'),
    await server.addAgent('Ben Adler', { skills: { Claims: 4 } }),
  ];
  const [ada, ben, carmen] = await Promise.all([
    AgentApp.available(browser, server, adaAgent),
    AgentApp.available(browser, server, benAgent),
    callAsCustomer(browser, server.url, server.org.slug),
  ]);
  await ada.accept();
  const { id } = await server.db
    .selectFrom('sessions')
    .select('id')
    .executeTakeFirstOrThrow();

  await adaAgent.must('POST', `/sessions/${id}/invite`, {
    agentId: benAgent.id,
  });
  await expect.poll(() => connectionsOf(carmen)).toHaveLength(2);
  await ben.button('Decline').click();
  await expectMediaToEnd(ben.page);
  await expect.poll(() => connectionsOf(carmen)).toHaveLength(1);

  await adaAgent.must('POST', `/sessions/${id}/transfer`, {
    toAgentId: benAgent.id,
    warm: false,
  });
  expect(await expectNoPackets(ben.page, 2)).toEqual([0, 0]);
  const whileRinging = await readFlows(ben.page);
  expect(
    whileRinging.map(
      flow =>
        flow.audioPacketsSent +
        flow.camera.packetsSent +
        flow.screen.packetsSent,
    ),
  ).toEqual([0, 0]);
  expect(await Promise.all([ada.page, carmen, ben.page].map(tilesOn))).toEqual([
    1, 1, 0,
  ]);
  await screenshot(ben.page, 'ringing-colleague');
  await screenshot(carmen, 'ringing-customer');

  await ben.accept();
  await Promise.all([ben.page, carmen].map(page => expectMediaToFlow(page)));
  const [kept] = await connectionsOf(ben.page);
  expect(whileRinging.map(({ connection }) => connection)).toContain(kept);
  expect([...ada.errors, ...ben.errors]).toEqual([]);
});
