import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { button, callAsCustomer, openPanel } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import {
  expectNoPackets,
  ignoreHolds,
  restartIce,
  tapSockets,
} from './support/hold';
import { expectMediaToFlow, readFlows, stageOf } from './support/media';

browserForFile({ capture: { width: 160, height: 90, frameRate: 10 } });
serverForEachTest({ onDisk: true });

const ON_HOLD = "On hold: Carmen Ruiz. They can't see or hear you.";
const says = (page: Page | Locator, text: string | RegExp) =>
  page.getByText(text).waitFor();

async function write(chat: Locator, text: string) {
  await chat.getByRole('textbox').fill(text);
  await chat.getByRole('button', { name: 'Send' }).click();
}

async function adaWithCarmen(alter?: (phone: Page) => Promise<unknown>) {
  const carmen = await browser.newPage(screens.phone);
  const sentToCarmen = tapSockets(carmen);
  await alter?.(carmen);
  const ada = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  await callAsCustomer(carmen, server.url, server.org.slug);
  await ada.accept();
  await expectMediaToFlow(carmen);
  return { ada, carmen, sentToCarmen };
}

test('an agent holds, consults a colleague in private, brings them in and hands over with the story', async () => {
  const [{ ada, carmen, sentToCarmen }, ben] = await Promise.all([
    adaWithCarmen(),
    server
      .addAgent('Ben Adler', { skills: { Claims: 4 } })
      .then(agent =>
        AgentApp.available(browser, server, agent, screens.portrait),
      ),
  ]);
  const share = await openPanel(carmen, 'Share');
  await share.getByRole('textbox').fill('https://example.com/invoice');
  await share.getByRole('textbox').press('Enter');
  await says(ada.page, /shared “example.com\/invoice”/);
  await button(carmen, 'Share').click();

  await ada.button('Hold').click();
  await says(ada.page, ON_HOLD);
  await says(carmen, /You are on hold.*Nobody can see or hear you/);
  await carmen.getByRole('timer', { name: 'Time on hold' }).waitFor();
  await Promise.all([expectNoPackets(carmen), expectNoPackets(ada.page)]);
  await inspect(carmen, 'hold-customer');
  const carmensChat = await openPanel(carmen, 'Chat');
  await write(carmensChat, 'My policy is 4471');

  const note = [...'123456789'].map(step => `Step ${step} done`).join('\n');
  const transfer = await ada.openPanel('Transfer');
  await ada.button('Choose Ben Adler').click();
  await transfer.getByRole('switch', { name: 'Warm' }).click();
  await transfer.getByLabel('Note (optional)').fill(note);
  await ada.button('Transfer to Ben Adler').click();
  await ben.accept();
  await says(ben.page, ON_HOLD);
  await says(ben.page, /Note from Ada Okafor: Step 1 .* Step 9 done/);
  await Promise.all([ada.page, ben.page].map(page => expectMediaToFlow(page)));

  await write(await ada.openPanel('Chat'), 'Her claim looks doubtful');
  const bensChat = await ben.openPanel('Chat');
  await says(bensChat, 'My policy is 4471');
  await says(bensChat, 'Her claim looks doubtful');
  await says(bensChat, 'Aside · never shown to the customer');
  await bensChat.getByRole('radio', { name: 'Everyone' }).click();
  await write(bensChat, 'One more minute');
  await says(carmensChat, 'One more minute');
  expect(await expectNoPackets(carmen, 2)).toContain(0);
  await inspect(ada.page, 'hold-consult');
  await inspect(ben.page, 'hold-colleague');
  await inspect(carmen, 'hold-customer-chat');

  await ada.button('Bring everyone together').click();
  await Promise.all(
    [ada.page, ben.page, carmen].map(page =>
      expectMediaToFlow(page, { peers: 2 }),
    ),
  );
  expect(await carmen.getByText('You are on hold').count()).toBe(0);
  await ada.button('Complete transfer').click();
  await ada.page.getByRole('heading', { name: 'Wrap-up' }).waitFor();

  const notes = await ben.openPanel('Notes');
  expect(await notes.getByText('Step 1 done').textContent()).toBe(note);
  await says(await ben.openPanel('Share'), 'example.com/invoice');
  await inspect(ben.page, 'hold-taken-over');
  await carmen.reload();
  await says(await openPanel(carmen, 'Chat'), 'One more minute');
  expect(sentToCarmen()).toContain('One more minute');
  expect(sentToCarmen()).not.toMatch(/doubtful|Step 1/);
  expect([...ada.errors, ...ben.errors]).toEqual([]);
});

test('an altered page gets no packet from the tap on Hold, through an ICE restart, a restart of the server and a reload', async () => {
  const { ada, carmen } = await adaWithCarmen(ignoreHolds);
  await ada.page.route('**/hold', route => route.abort());
  await ada.button('Hold').click();
  await expectNoPackets(carmen);
  await says(ada.page, 'Putting the call on hold…');
  await ada.page.unroute('**/hold');
  await says(ada.page, ON_HOLD);

  // It goes on sending, and none of that is played.
  const sent = async () => (await readFlows(carmen))[0].audioPacketsSent;
  await expect.poll(sent).toBeGreaterThan(await sent());
  const playing = await (
    await stageOf(ada.page)
  ).evaluate(
    () =>
      [...document.querySelectorAll('audio')].filter(
        ({ srcObject }) => srcObject,
      ).length,
  );
  expect(playing).toBe(0);

  await restartIce(ada.page);
  await expectNoPackets(carmen);
  await server.restart();
  const [{ connection }] = await readFlows(carmen);
  await ada.page.reload();
  await says(ada.page, ON_HOLD);
  await expect
    .poll(async () => (await readFlows(carmen))[0]?.connection)
    .toBeGreaterThan(connection);
  expect(await expectNoPackets(carmen)).toEqual([0]);

  await ada.resume();
  await Promise.all([ada.page, carmen].map(page => expectMediaToFlow(page)));
});
