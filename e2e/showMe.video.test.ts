import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { guide } from '../server/content/testing/files';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import {
  button,
  callAsCustomer,
  chooseFile,
  openPanel,
  untilInCall,
} from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToFlow, tileOf } from './support/media';

browserForFile({ cameras: 2 });
serverForEachTest();

async function call() {
  const ada = await server.addAgent('Ada Okafor');
  const app = await AgentApp.available(browser, server, ada);
  const customer = await callAsCustomer(browser, server.url, server.org.slug);
  await app.accept();
  await untilInCall(customer);
  return { app, customer };
}

const boxOf = async (element: Locator) => (await element.boundingBox())!;

/** Where the ring is in the picture as it is drawn, in hundredths from its top left. */
async function ringOn(tile: Locator) {
  const picture = await boxOf(tile.locator('video'));
  const ring = await boxOf(
    tile.getByRole('img', { name: /Ada Okafor.* is pointing/ }),
  );
  return [
    (ring.x + ring.width / 2 - picture.x) / picture.width,
    (ring.y + ring.height / 2 - picture.y) / picture.height,
  ].map(fraction => Math.round(fraction * 100));
}

test('a customer shows a device, and the agent points, takes a photo for the record and keeps notes', async () => {
  const { app, customer } = await call();
  const { page } = app;
  await app.openPanel('Notes');
  const seen = await tileOf(page, 'Carmen Ruiz');
  const own = await tileOf(customer, 'You');
  await expectMediaToFlow(page, { audio: false });
  await seen.getByRole('button', { name: /^Tools/ }).click();
  await seen.getByRole('button', { name: 'Point', exact: true }).click();
  const rings = async () => {
    const { x, y, width, height } = await boxOf(seen.locator('video'));
    await page.mouse.click(x + width * 0.2, y + height * 0.3);
    return [await ringOn(seen), await ringOn(own)];
  };
  // She sees her front camera as in a mirror, and the other as it is.
  await expect.poll(rings).toEqual([
    [20, 30],
    [80, 30],
  ]);
  await button(customer, 'Switch camera').click();
  await expect.poll(rings).toEqual([
    [20, 30],
    [20, 30],
  ]);
  await screenshot(page, 'point');
  await screenshot(customer, 'customer-point');

  const takePhoto = seen.getByRole('button', { name: 'Take photo' });
  await takePhoto.click();
  await button(customer, 'No').click();
  await app.text('Carmen Ruiz declined the photo').waitFor();
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual(
    [],
  );
  await takePhoto.click();
  await button(customer, 'Take the photo').waitFor();
  await inspect(customer, 'customer-photo-question');
  await button(customer, 'Take the photo').click();
  await app.button('Open').click();
  await customer.getByRole('img', { name: /^Photo/ }).waitFor();

  await app.notes.fill('Cracked seal, left of the dial');
  await app.button('Zoom in').click();
  await app.button('Rotate').click();
  const parts = await Promise.all(
    [page.getByRole('region', { name: 'Share' }), app.notes, seen].map(boxOf),
  );
  const [shared, notes, face] = parts;
  expect(face.width).toBeGreaterThan(250);
  expect(face.x).toBeGreaterThan(shared.x + shared.width);
  expect(notes.y).toBeGreaterThan(face.y + face.height);
  // The call has its own size of picture back.
  expect(
    await customer.evaluate(() =>
      probe.tracks
        .filter(
          ({ kind, readyState }) => kind === 'video' && readyState === 'live',
        )
        .map(track => track.getSettings().width),
    ),
  ).toEqual([320]);
  await expectMediaToFlow(page, { audio: false });
  await inspect(page, 'photo-and-notes');
  await button(customer, 'Rotate').click();
  await screenshot(customer, 'customer-photo');
  await page.setViewportSize(screens.portrait.viewport);
  await screenshot(page, 'photo-and-notes-portrait');

  await app.end();
  await app.wrapUp();
  await app.openTab('Recent');
  await app.button(/Carmen Ruiz.*Cracked seal/).click();
  await app.button(/^Open Photo/).click();
  const saving = page.waitForEvent('download');
  await app.button('Save a copy').click();
  const saved = await saving;
  expect(saved.suggestedFilename()).toMatch(/^Photo.*\.jpe?g$/);
  const { width } = await sharp(await saved.path()).metadata();
  expect(width).toBeGreaterThanOrEqual(1920);
  expect(app.errors).toEqual([]);
});

test("an agent's own file waits for a customer who is typing, and its scrolling is followed", async () => {
  const { app, customer } = await call();
  const { page } = app;
  const chat = await openPanel(customer, 'Chat');
  await chat.getByRole('textbox').fill('It is at https://example.com/order.');
  await app.openPanel('Share');
  await chooseFile(page, 'Send a file', 'Letter.pdf', Buffer.from('Just text'));
  await app.text('That kind of file is not supported').waitFor();
  await chooseFile(page, 'Send a file', 'Letter.pdf', guide);
  await app.text('Not on screen for Carmen Ruiz').waitFor();
  await button(customer, 'Show').waitFor();

  // What a keyboard leaves of a phone.
  await customer.setViewportSize({ width: 390, height: 420 });
  const face = await tileOf(customer, 'Ada Okafor');
  await screenshot(customer, 'customer-keyboard');
  expect((await boxOf(face)).height).toBeGreaterThan(90);
  await chat.getByRole('textbox').press('Enter');
  await chat
    .getByRole('link', { name: 'https://example.com/order', exact: true })
    .waitFor();

  await customer.setViewportSize({ width: 780, height: 390 });
  await button(customer, 'Show').click();
  await app.text('Open for everyone in the call').waitFor();
  const [ours, theirs] = [page, customer].map(each =>
    each.getByRole('document', { name: 'Letter' }),
  );
  const scrolled = (frame: Locator) =>
    frame.evaluate(box =>
      Math.round((100 * box.scrollTop) / (box.scrollHeight - box.clientHeight)),
    );
  await ours.locator('canvas').waitFor();
  await ours.evaluate(box =>
    box.scrollTo(0, (box.scrollHeight - box.clientHeight) * 0.6),
  );
  await expect.poll(() => scrolled(theirs)).toBe(60);
  await theirs.evaluate(box => box.scrollTo(0, box.scrollHeight));
  await expect.poll(() => scrolled(ours)).toBe(100);

  const before = await boxOf(face);
  await customer.mouse.move(before.x + 20, before.y + 20);
  await customer.mouse.down();
  await customer.mouse.move(before.x - 280, before.y - 30, { steps: 3 });
  await customer.mouse.up();
  expect((await boxOf(face)).x).toBeCloseTo(before.x - 300, -1.5);
  await screenshot(customer, 'customer-floating');
  expect(app.errors).toEqual([]);
});
