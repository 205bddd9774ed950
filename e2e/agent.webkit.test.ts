import { expect } from 'vitest';
import {
  launchWebKit,
  startServerForWebKit,
  webKitTest,
} from './support/webkit';

webKitTest('a supervisor uses every screen outside a call', async () => {
  const server = await startServerForWebKit();
  const sam = await server.addAgent('Sam Rivera', { role: 'supervisor' });
  const page = await launchWebKit();
  async function open(tab: string, text: string) {
    await page.tap(tab);
    await page.shows(text);
    await page.screenshot(`webkit-${tab.toLowerCase()}`);
  }

  await page.goto(`${server.url}/agent/`);
  await page.tap('Sign in with your organisation');
  await page.type('Email', sam.email);
  await page.type('Password', await server.passwordFor(sam));
  await page.tap('Sign in');
  await page.shows('No one is waiting');
  const waiting = await server.caller('Gil Amari');
  await page.shows('Gil Amari');
  await server.act(waiting, 'DELETE', `/requests/${waiting.id}`);
  await open('Recent', 'No calls yet');

  await open('Contacts', 'No contacts yet');
  await page.tap('Add contact');
  await page.type('Name', 'Zoe Miller');
  await page.type('Phone or call address', '+442079460958');
  await page.tap('Save');
  await page.shows('+44 20 7946 0958');

  await open('Admin', 'Abandoned today');
  await open('Skills', 'Add skill');
  await page.tap('Add skill');
  await page.type('Name', 'Lab results');
  await page.tap('Save');
  await page.shows('Lab results');
  await open('Agents', sam.email);
  await open('Content', 'No content yet');

  await open('Settings', 'Change password');
  await page.tap('Camera and microphone');
  await page.inFrame('iframe[src$="/stage/"]', async () => {
    await expect
      .poll(() =>
        page.evaluate(() => document.querySelector('video')?.videoWidth ?? 0),
      )
      .toBeGreaterThan(0);
    expect(await page.evaluate(() => faults)).toEqual([]);
  });
  expect(await page.evaluate(() => faults)).toEqual([]);

  // The sign-in outlives a reload. The call is only the way to Wrap-up and Call Detail.
  await page.reload();
  await page.tap('Available');
  await page.shows('Calls for your skills will ring here');
  const customer = await server.caller('Carmen Ruiz');
  await page.tap('Accept');
  await expect.poll(() => customer.state.seat).toBeTruthy();
  await page.tap('End');
  await page.type('Notes', 'Ring back on Monday');
  await page.choose('Outcome', 'Resolved');
  await page.screenshot('webkit-wrap-up');
  await page.tap('Save');
  await open('Recent', 'Ring back on Monday');
  await page.tap('Carmen Ruiz');
  await page.shows('Billing');
  await page.screenshot('webkit-call-detail');
  expect(await page.evaluate(() => faults)).toEqual([]);
});
