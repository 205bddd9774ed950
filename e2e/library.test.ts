import { expect, test } from 'vitest';
import { guide, sample } from '../server/content/testing/files';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { chooseFile } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

test('a supervisor cancels an upload, and previews a HEIC photo, a PDF and a link', async () => {
  const sam = await server.addAgent('Sam Rivera', { role: 'supervisor' });
  await sam.must('POST', '/content', {
    title: 'Intranet',
    type: 'link',
    url: `https://127.0.0.1:${server.port}/`,
  });
  const app = await AgentApp.signedIn(browser, server, sam);
  const { page } = app;
  const dialog = page.getByRole('dialog');
  async function upload(name: string, buffer: Buffer) {
    await chooseFile(page, 'Upload a file', name, buffer);
    await app.button('Save').click();
  }
  await app.openTab('Admin');
  await app.openTab('Content');

  await page.route('**/content/uploads', () => {}, { times: 1 });
  const sent = page.waitForRequest('**/content/uploads');
  await upload('Wrong file.pdf', guide);
  const request = await sent;
  await app.button('Cancel').click();
  await expect.poll(() => request.failure()?.errorText).toMatch(/ABORTED/);

  await upload('Meter.heic', sample('photo.heic'));
  await app.button('Preview Meter').click();
  await expect
    .poll(() => dialog.locator('img').evaluate(img => img.naturalWidth))
    .toBe(320);
  await inspect(page, 'content-preview-photo');
  await page.keyboard.press('Escape');

  await upload('Guide.pdf', guide);
  await app.button('Preview Guide').click();
  await app.button('Next page').click();
  await dialog.getByText('Chapter Two').waitFor();
  await page.setViewportSize(screens.portrait.viewport);
  await inspect(page, 'content-preview-pdf');
  await app.button('Close').click();

  await page.route('**/framing', route => route.abort(), { times: 1 });
  await app.button('Preview Intranet').click();
  await app.button('Retry').click();
  await dialog.getByText("can't be shown inside").waitFor();
  await app.button('Close').click();
  await inspect(page, 'content-list');
  expect(await app.text('Wrong file').count()).toBe(0);
});
