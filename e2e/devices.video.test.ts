import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import { button, callAsCustomer, hangUp } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToFlow, stageOf } from './support/media';

browserForFile({ cameras: 2 });
serverForEachTest();

const MICROPHONE = 'Fake Audio Input 2';
const SPEAKER = 'Fake Audio Output 1';
const CAMERA = 'fake_device_2';

/** The names of the devices that the call is really using. */
async function inUse(page: Page) {
  return (await stageOf(page)).evaluate(async () => {
    const [microphone, camera] = probe.open()[0]?.getSenders() ?? [];
    const speaker = (await navigator.mediaDevices.enumerateDevices()).find(
      ({ deviceId }) => deviceId === document.querySelector('audio')?.sinkId,
    );
    return [microphone?.track?.label, speaker?.label, camera?.track?.label];
  });
}

async function choose(
  page: Page,
  menu: string,
  close: string,
  ...names: string[]
) {
  await button(page, menu).click();
  for (const name of names) {
    await page.getByRole('radio', { name }).click();
    await page.getByRole('radio', { name, checked: true }).waitFor();
  }
  await inspect(page, `devices-${close}-${names.length}`);
  await button(page, close).click();
}

/** The second click comes once `next` is there to be hit, as soon after the first as the browser tells it. */
async function doubleClick(first: Locator, next: Locator) {
  const page = first.page();
  const { x, y, width, height } = (await first.boundingBox())!;
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const click = async (clickCount: number) => {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await input.send('Input.dispatchMouseEvent', {
        type,
        clickCount,
        button: 'left',
        x: x + width / 2,
        y: y + height / 2,
        timestamp: start + 0.2 * (clickCount - 1),
      });
    }
  };
  await click(1);
  await next.waitFor();
  // Wherever the layout has put it, it now lies under the pointer.
  await next.evaluate(
    ({ style }) =>
      (style.cssText = 'position:fixed;inset:0;max-width:none;z-index:9'),
  );
  await click(2);
  await next.evaluate(({ style }) => (style.cssText = ''));
}

test('both sides choose their devices, and nothing that the agent does is lost or doubled', async () => {
  await server.db
    .updateTable('organisations')
    .set({ offerSeconds: 90 })
    .execute();
  const ada = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  const { page } = ada;
  await ada.openTab('Settings');
  await ada.button(/^Camera and microphone/).click();
  await page.getByRole('radio', { name: CAMERA }).click();
  await page.getByRole('radio', { name: CAMERA, checked: true }).waitFor();
  await inspect(page, 'devices-settings');
  await ada.button('Back').click();

  const carmen = await callAsCustomer(browser, server.url, server.org.slug);
  await choose(carmen, 'Choose camera', 'Close', CAMERA);
  await screenshot(carmen, 'devices-waiting');
  await screenshot(page, 'devices-incoming');
  await doubleClick(ada.button('Accept'), ada.button('Mute'));
  expect(await ada.button('Unmute').count()).toBe(0);

  const sound = 'Choose microphone and speaker';
  await choose(page, sound, 'Done', MICROPHONE, SPEAKER);
  await choose(carmen, sound, 'Close', MICROPHONE, SPEAKER);
  await carmen.reload();
  for (const side of [page, carmen]) {
    await expect.poll(() => inUse(side)).toEqual([MICROPHONE, SPEAKER, CAMERA]);
    await expectMediaToFlow(side);
  }
  await inspect(carmen, 'devices-phone');

  await ada.button('Fullscreen').click();
  await page.waitForFunction(() => document.fullscreenElement);
  await page.evaluate(() => document.exitFullscreen());
  await ada.button('Fullscreen').waitFor();

  await ada.button(/status after this call/).click();
  await ada.setStatus('Away');
  await ada.button('Done').click();
  await screenshot(page, 'devices-landscape');
  await page.setViewportSize(screens.portrait.viewport);
  await screenshot(page, 'devices-portrait');

  await ada.openPanel('Notes');
  await ada.notes.pressSequentially('Send a router');
  for (let step = 0; step < 'router'.length; step += 1) {
    await page.keyboard.press('ArrowLeft');
  }
  const hungUp = hangUp(carmen);
  let typed = '';
  do {
    typed += 'new ';
    await page.keyboard.type('new ');
  } while (await ada.controls.isVisible());
  await Promise.all([hungUp, ada.text(/Away in/).waitFor()]);
  await page.keyboard.type('blue ');
  expect(await ada.notes.inputValue()).toBe(`Send a ${typed}blue router`);
  expect(ada.errors).toEqual([]);
});

test('a double tap on Continue does not join the queue', async () => {
  await server.addAgent('Ada');
  const carmen = await browser.newPage(screens.landscape);
  await carmen.goto(`${server.url}/join/${server.org.slug}`);
  await carmen.getByLabel('Your name').fill('Carmen Ruiz');
  await carmen.getByRole('radio', { name: 'Billing' }).check();
  const join = button(carmen, 'Join the queue');
  await doubleClick(button(carmen, 'Continue'), join);
  expect(await join.getAttribute('aria-busy')).toBe('false');
});
