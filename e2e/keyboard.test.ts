import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { expectFocus, inspect, tabTo } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { SiteTab, startSampleSite } from './support/button';
import { button, heading } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

test('a call is made, answered and wrapped up by keyboard alone, in narrow windows', async () => {
  await server.db
    .updateTable('organisations')
    .set({ name: 'Riverside and District Health Trust', offerSeconds: 120 })
    .execute();
  await server.availableAgent('Ben Adler', { skills: { Loans: 2 } });
  const ada = await server.addAgent('Ada Okafor');
  const app = await AgentApp.signedIn(browser, server, ada, screens.phone);
  const { page } = app;
  const radio = (name: string) => page.getByRole('radio', { name });
  await tabTo(radio('Busy'));
  await page.keyboard.press('ArrowLeft');
  await expectFocus(radio('Available'));
  await page.keyboard.press('Space');
  await app.statusIs('Available');

  const phone = await browser.newPage({
    viewport: { width: 320, height: 568 },
  });
  await phone.goto(`${server.url}/join/clinic`);
  await type(phone.getByLabel('Your name'), 'Carmen Ruiz');
  await press(phone.getByRole('radio', { name: 'Billing' }), 'Space');
  await press(button(phone, 'Continue'));
  await press(button(phone, 'Join the queue'));

  await expectFocus(app.sheet);
  await press(app.button('Accept'));
  await expectFocus(page.getByRole('group', { name: 'In a call' }));
  const { width, height } = (await phone.getByRole('timer').boundingBox())!;
  expect(width, 'the clock keeps to one line').toBeGreaterThan(height);

  // Send is disabled once it has sent, and the focus stays in the panel.
  await press(button(phone, 'Chat'));
  await type(phone.getByRole('textbox'), 'Hello');
  await press(button(phone, 'Send'));
  await inspect(phone, 'keyboard-customer-chat');
  await phone.keyboard.press('Escape');
  await expectFocus(button(phone, 'Chat'));

  await press(app.button('Add participant'));
  await tabTo(app.button('Add Ben Adler'));
  await inspect(page, 'keyboard-add');
  await page.keyboard.press('Escape');
  await expectFocus(app.button('Add participant'));

  // The pane hands back to the button that opened it, whichever tab it is on by then.
  await press(app.button('Notes'));
  await type(app.notes, 'No mouse.');
  await tabTo(page.getByRole('tab', { name: 'Caller' }), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expectFocus(page.getByRole('region', { name: 'Caller' }));
  await page.keyboard.press('Escape');
  await expectFocus(app.button('Notes'));

  await press(app.button('End'));
  await expectFocus(heading(phone, 'The call has ended'));
  await type(page.getByRole('combobox', { name: 'Outcome' }), 'Resolved');
  await press(app.button('Save'));
  await expect
    .poll(async () => (await ada.must('GET', '/calls')).items)
    .toMatchObject([{ outcome: 'resolved', notes: 'No mouse.' }]);
  expect(app.errors).toEqual([]);
});

test('a dialog holds the focus through a refusal and the dialogs after it, and hands it back', async () => {
  const sam = await server.addAgent('Sam Rivera', { role: 'supervisor' });
  await server.addAgent('Ben Adler');
  await server.caller('Carmen');
  const app = await AgentApp.signedIn(browser, server, sam);
  const { page } = app;
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  const dialog = (name: string) => page.getByRole('dialog', { name });
  await press(tab('Admin'));
  await press(tab('Skills'));
  await app.button('Add skill').waitFor();
  await page.setViewportSize(screens.phone.viewport);
  for (const name of ['Content', 'Queues', 'Organisation']) {
    await tabTo(tab(name));
  }

  await press(app.button('Delete Billing'));
  await press(app.button('Delete'));
  await app.text('Calls are waiting for this skill').waitFor();
  await expectFocus(app.button('Delete'));
  await page.keyboard.press('Tab');
  await expectFocus(app.button('Cancel'));
  await page.mouse.click(4, 4);
  await page.keyboard.press('Shift+Tab');
  await expectFocus(app.button('Delete'));
  await page.keyboard.press('Escape');
  await expectFocus(app.button('Delete Billing'));

  await press(tab('Agents'));
  await press(app.button('More for Ben Adler'));
  await press(app.button('Reset password'));
  await expectFocus(dialog('Reset the password of Ben Adler?'));
  await press(app.button('Reset password'));
  await expectFocus(dialog('Sign-in for Ben Adler'));
  await inspect(page, 'keyboard-password');
  await page.keyboard.press('Escape');
  await expectFocus(app.button('More for Ben Adler'));
});

test('Tab stays in the call button’s window while that covers the site', async () => {
  await server.addAgent('Ada Okafor');
  const site = await SiteTab.open(await startSampleSite(), screens.phone);
  await press(site.button(/^Video call/));
  const call = await site.call();
  const last = call.getByRole('button', { name: 'Continue' });
  await last.press('Tab');
  await expectFocus(site.button('Close'));
  await site.page.keyboard.press('Enter');
  await expectFocus(site.button(/^Video call/));
});
