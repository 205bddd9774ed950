import type { Locator, Page, Route } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  guide,
  lockedPdf,
  rotatedPhoto,
} from '../server/content/testing/files';
import { startOtherSite } from '../server/content/testing/site';
import { skippingClock } from '../server/testing/clocks';
import { startServer } from '../server/testing/setup';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import {
  button,
  callAsCustomer,
  chooseFile,
  joinByLink,
  openPanel,
  untilInCall,
} from './support/customer';
import { browser, browserForFile } from './support/fixture';
import { readFlows } from './support/media';

browserForFile({ args: ['--ignore-certificate-errors'] });

/** A supervisor at the workstation, and another site that the server may reach. */
async function openDesk() {
  const site = await startOtherSite();
  const server = await startServer({
    clock: skippingClock(),
    cobrowse: site.cobrowse,
  });
  const ada = await server.addAgent('Ada Okafor', { role: 'supervisor' });
  const app = await AgentApp.available(browser, server, ada);
  async function answerCall(screen = screens.phone) {
    const customer = await callAsCustomer(
      browser,
      server.url,
      server.org.slug,
      { screen },
    );
    await app.accept();
    await untilInCall(customer);
    return customer;
  }
  return { site, server, ada, app, answerCall };
}

/** Waits for this page of the PDF: its text, and ink on the canvas. */
async function expectDrawn(page: Page, text: string) {
  const canvas = page
    .getByRole('document')
    .locator('canvas', { hasText: text });
  await expect
    .poll(async () => {
      const corner = await sharp(await canvas.screenshot())
        .extract({ left: 20, top: 20, width: 200, height: 100 })
        .toBuffer();
      return (await sharp(corner).stats()).channels[0];
    })
    .toMatchObject({ min: 0, max: 255 });
}

/** Upright, the photo is red above and blue below. */
async function expectUpright(image: Locator) {
  await expect
    .poll(async () => {
      const rows = await sharp(await image.screenshot())
        .removeAlpha()
        .resize(5, 5, { fit: 'fill', kernel: 'nearest' })
        .raw()
        .toBuffer();
      return [7, 17].map(pixel =>
        rows[pixel * 3] > rows[pixel * 3 + 2] ? 'red' : 'blue',
      );
    })
    .toEqual(['red', 'blue']);
}

/** The Share panel makes room, and the second video track plays. */
async function expectScreen(watcher: Page, picture: string) {
  await watcher
    .getByRole('region', { name: 'Share', exact: true })
    .waitFor({ state: 'hidden' });
  await expect
    .poll(async () => (await readFlows(watcher))[0].screen.frames)
    .toBeGreaterThan(0);
  await inspect(watcher, picture);
}

test('a library PDF opens for the customer and a late joiner, and page 3 syncs', async () => {
  const { site, server, ada, app, answerCall } = await openDesk();
  const { page } = app;
  const dialog = page.getByRole('dialog');
  await app.openTab('Admin');
  await app.openTab('Content');
  await app.text('No content yet').waitFor();
  await chooseFile(page, 'Upload a file', 'Statement.pdf', lockedPdf);
  await app.button('Save').click();
  await dialog.getByText('That PDF is password-protected').waitFor();
  await inspect(page, 'content-refused');
  await app.button('Cancel').click();
  await chooseFile(page, 'Upload a file', 'guide_v2.pdf', guide);
  await dialog.getByLabel('Title').fill('Patient guide');
  await app.button('Save').click();
  await dialog.waitFor({ state: 'detached' });

  await app.button('Add by address').click();
  await dialog.getByLabel('Title').fill('Prices');
  await dialog.getByLabel('Address').fill('http://example.com');
  await app.button('Save').click();
  await dialog.getByText('Only https addresses').waitFor();
  await inspect(page, 'content-address');
  await dialog.getByLabel('Address').fill(`${site.url}/prices`);
  await app.button('Save').click();
  await dialog.waitFor({ state: 'detached' });
  await ada.must('POST', '/content', {
    title: 'Your account',
    type: 'link',
    url: `${site.url}/account`,
  });
  await ada.must('POST', '/content', {
    title: 'Old leaflet',
    type: 'pdf',
    url: `${site.url}/gone.pdf`,
  });
  await app.button(/^Prices/).click();
  await dialog.getByLabel('Title').fill('Price list');
  await app.button('Save').click();
  await app.text('Your account').waitFor();
  await inspect(page, 'content');

  const customer = await answerCall();
  const scripts: string[] = [];
  customer.on('request', request => scripts.push(request.url()));
  const panel = await app.openPanel('Share');
  const share = (title: string) =>
    panel.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await panel.getByText('Price list').waitFor();
  await inspect(page, 'share-menu');

  await share('Price list');
  for (const viewer of [page, customer]) {
    await viewer
      .frameLocator('iframe[title="Price list"]')
      .getByText('Our prices')
      .waitFor();
  }
  // The row that had the focus is gone, so the panel holds it and Tab starts there.
  await panel.and(page.locator(':focus-within')).waitFor();
  await page.keyboard.press('Tab');
  expect(await panel.locator(':focus').count()).toBe(1);
  await screenshot(page, 'share-keyboard');
  await inspect(customer, 'customer-link');
  for (const [title, why, path] of [
    ['Your account', "can't be shown inside", '/account'],
    ['Old leaflet', 'This file is on another site', '/gone.pdf'],
  ]) {
    await app.button('Stop showing').click();
    await share(title);
    await panel.getByText(why).waitFor();
    await customer.getByText(why).waitFor();
    expect(
      await customer.getByText('Open in a new tab').getAttribute('href'),
    ).toBe(site.url + path);
  }
  await inspect(page, 'share-elsewhere');
  await inspect(customer, 'customer-elsewhere');
  expect(scripts.filter(url => url.includes('pdf.worker'))).toEqual([]);

  await app.button('Stop showing').press('Enter');
  await panel.and(page.locator(':focus-within')).waitFor();
  await share('Patient guide');
  await expectDrawn(customer, 'Chapter One');
  await app.button('Next page').click();
  await app.button('Next page').click();
  await customer.getByText('Page 3 of 4').waitFor();
  await expectDrawn(customer, 'Chapter Three');
  await expectDrawn(page, 'Chapter Three');
  await inspect(page, 'share-pdf');
  await inspect(customer, 'customer-pdf');

  const { items } = await ada.must('GET', '/content');
  await ada.must(
    'DELETE',
    `/content/${items.find(({ uploaded }) => uploaded).id}`,
  );
  const session = await server.db
    .selectFrom('sessions')
    .select('id')
    .executeTakeFirstOrThrow();
  const { link } = await ada.must('POST', `/sessions/${session.id}/invite`, {
    name: 'Gil',
  });
  const guest = await joinByLink(browser, link);
  await expectDrawn(guest, 'Chapter Three');
  await button(guest, 'Previous page').click();
  await expectDrawn(page, 'Chapter Two');
  await page.setViewportSize(screens.portrait.viewport);
  await inspect(page, 'share-pdf-portrait');
  expect(app.errors).toEqual([]);
});

test('a customer chats, sends a photo and shares a screen, and a supervisor erases the photo', async () => {
  const { server, app, answerCall } = await openDesk();
  const { page } = app;
  const customer = await answerCall();
  async function type(panel: Locator, text: string) {
    await panel.getByRole('textbox').fill(text);
    await panel.getByRole('textbox').press('Enter');
  }

  const theirChat = await openPanel(customer, 'Chat');
  await type(theirChat, 'My meter shows <b>E4</b>');
  await type(theirChat, 'What does that mean?');
  await app.controls.getByRole('button', { name: /Chat.*2/ }).waitFor();
  const ourChat = await app.openPanel('Chat');
  await app.controls
    .getByRole('button', { name: 'Chat', exact: true })
    .waitFor();
  server.app.context.hub.resyncAll();
  await type(ourChat, 'Could you send me a photo of it?');
  await theirChat.getByText('Could you send').waitFor();
  expect(
    await theirChat.getByRole('log').locator('p').allTextContents(),
  ).toEqual([
    'My meter shows <b>E4</b>',
    'What does that mean?',
    'Could you send me a photo of it?',
  ]);
  await inspect(page, 'chat');
  await inspect(customer, 'customer-chat');

  // By keyboard: Escape hands the focus back to the panel's button, and Enter hands it over again.
  await customer.keyboard.press('Escape');
  await theirChat.waitFor({ state: 'hidden' });
  await customer.keyboard.press('Enter');
  await theirChat.and(customer.locator(':focus')).waitFor();

  const sending = await openPanel(customer, 'Share');
  await chooseFile(
    customer,
    'Send a photo or PDF',
    'notes.pdf',
    Buffer.from('Just text'),
  );
  await sending.getByText('That kind of file is not supported').waitFor();
  await type(sending, 'example.com/order/12');
  await sending.getByText('example.com/order/12').waitFor();
  await chooseFile(
    customer,
    'Send a photo or PDF',
    'Meter.jpg',
    await rotatedPhoto(),
  );
  await app.text('Carmen Ruiz shared “Meter”').waitFor();
  await inspect(page, 'share-arrived');
  await inspect(customer, 'customer-share');
  const download = new Promise<Route>(resolve =>
    customer.route('**/files/*', resolve, { times: 1 }),
  );
  await app.button('Open').click();
  const heldBack = await download;
  await expectUpright(page.getByRole('img', { name: 'Meter' }).locator('..'));
  await app.text('Not on screen for Carmen Ruiz').waitFor();
  await heldBack.continue();
  await app.text('Open for everyone in the call').waitFor();
  await expectUpright(customer.getByRole('img', { name: 'Meter' }));
  await inspect(page, 'share-photo');
  await app.button('Stop showing').click();

  await sending.waitFor({ state: 'hidden' });

  await openPanel(customer, 'Share');
  await customer.evaluate(() => {
    const devices = navigator.mediaDevices;
    const real = devices.getDisplayMedia;
    devices.getDisplayMedia = async () => {
      devices.getDisplayMedia = real;
      throw new DOMException('Denied by the system', 'NotAllowedError');
    };
  });
  await button(customer, 'Share my screen').click();
  await sending.getByText("Your screen wasn't shared").waitFor();
  await button(customer, 'Share my screen').click();
  await customer
    .getByText('Everyone in the call can see your screen')
    .waitFor();
  await expectScreen(page, 'screen-for-agent');
  await button(customer, 'Stop sharing my screen').click();
  await app.openPanel('Share');
  await app.button('Share my screen').click();
  await expectScreen(customer, 'screen-for-customer');
  await app.openPanel('Notes');
  await app.text('Hidden while you share your screen').waitFor();
  expect(await app.notes.isVisible()).toBe(false);
  await screenshot(page, 'screen-covers-notes');
  await app.button('Stop sharing').click();
  await app.notes.waitFor();

  await app.end();
  await app.wrapUp();
  await app.openTab('Home');
  await app.openTab('Recent');
  await app.button(/Carmen Ruiz/).click();
  await app.button('Open Meter').click();
  await expectUpright(page.getByRole('img', { name: 'Meter' }).locator('..'));
  await inspect(page, 'detail-shared');
  await app.button('Close').click();
  await app.button('Delete Meter').click();
  await app.button('Delete').click();
  await app.button('Open Meter').waitFor({ state: 'detached' });
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual(
    [],
  );
  expect(app.errors).toEqual([]);
});
