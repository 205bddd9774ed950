import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { guide, upload } from '../server/content/testing/files';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import {
  button,
  callAsCustomer,
  hangUp,
  heading,
  openPanel,
  untilInCall,
} from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

test('a supervisor sets the hours, and a customer reads in their own zone when the desk opens', async () => {
  const boss = await server.addAgent('Sam Rivera', { role: 'supervisor' });
  const waiting = await callAsCustomer(browser, server.url, 'clinic');
  await waiting.getByText('Nobody is online for').waitFor();
  await heading(waiting, "You're number 1 in the queue").waitFor();

  const app = await AgentApp.signedIn(browser, server, boss, screens.portrait);
  const dialog = app.page.getByRole('dialog');
  await app.openTab('Admin');
  await app.openTab('Organisation');
  await app.button(/Opening hours.*Always open/).click();
  await dialog.getByLabel('Keep opening hours').click();
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await dialog.getByLabel(day).fill('');
  }
  const weekday = new Date(server.clock.now() + 3 * 86_400_000).toLocaleString(
    'en',
    { weekday: 'long', timeZone: 'UTC' },
  );
  await dialog.getByLabel(weekday).fill('9-5');
  await app.button('Save').click();
  await dialog.getByText('24-hour clock').waitFor();
  await inspect(app.page, 'hours-form');
  await dialog.getByLabel(weekday).fill('9am to 5pm');
  await app.button('Save').click();
  await app.button(/Hours of Billing.*Closed until/).waitFor();
  await inspect(app.page, 'hours-rows');

  const page = await browser.newPage({
    ...screens.phone,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
  });
  await page.goto(`${server.url}/join/clinic`);
  await page
    .getByText(new RegExp(`We open again on .?${weekday}.*18:00`))
    .waitFor();
  await inspect(page, 'hours-closed');
  await waiting.getByText('We open again on').waitFor();
  await inspect(waiting, 'hours-closed-while-waiting');
});

test('the customer takes a file home and rates the call, and its story stands beside the wrap-up', async () => {
  const ada = await server.addAgent('Ada Okafor', { role: 'supervisor' });
  await upload(ada, '/content/uploads', guide);
  const app = await AgentApp.available(browser, server, ada);
  const page = await callAsCustomer(browser, server.url, 'clinic');
  await app.button('Accept').click();
  await untilInCall(page);
  const chat = await openPanel(page, 'Chat');
  await chat.getByText('Chat is kept with the record').waitFor();
  await chat.getByRole('textbox').fill('My account is 4471');
  await chat.getByRole('textbox').press('Enter');
  await inspect(page, 'story-chat');
  await app.openPanel('Share');
  await app.button(/guide/i).first().click();
  await page.getByRole('region', { name: 'Share', exact: true }).waitFor();
  await hangUp(page);

  const story = app.page.getByRole('region', { name: "The call's story" });
  await story.getByText('My account is 4471').waitFor();
  await app.notes.fill('Sent the guide');
  await inspect(app.page, 'story-wrap-up');
  await app.page.setViewportSize(screens.portrait.viewport);
  await story.waitFor({ state: 'detached' });
  await app.text('My account is 4471').waitFor();
  expect(await app.notes.inputValue()).toBe('Sent the guide');
  await inspect(app.page, 'story-wrap-up-portrait');

  await page.getByRole('button', { name: /^Save/ }).waitFor();
  await page.reload();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Save/ }).click();
  expect(readFileSync(await (await download).path())).toEqual(
    Buffer.from(guide),
  );
  await page.getByRole('radio', { name: '4 out of 5' }).check();
  await inspect(page, 'takeaway');
  await button(page, 'Send rating').click();
  await page.getByText('You gave this call 4 out of 5').waitFor();
  await button(page, 'Start a new call').click();
  await page.reload();
  await page.getByLabel('Your name').waitFor();
});
