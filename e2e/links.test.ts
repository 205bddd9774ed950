import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { issueLink, openLink } from '../server/links/testing/links';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { button, chooseFile, heading, untilInCall } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

it("a supervisor's link brings a known customer, who types nothing", async () => {
  const ben = await server.availableAgent('Ben Adeyemi');
  await openLink(server, await issueLink(server));
  const earlier = await server.accept(ben);
  await ben.must('PUT', '/agents/me/after-wrap-up', { status: 'away' });
  await ben.must('POST', `/sessions/${earlier.id}/leave`);
  await ben.must('PUT', `/callrecords/${earlier.id}`, {
    outcome: 'escalated',
    notes: 'Charged twice in March. Finance is looking into a refund.',
  });
  const sam = await server.addAgent('Sam Lee', { role: 'supervisor' });
  const app = await AgentApp.available(browser, server, sam);
  const { page } = app;
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });

  await app.openTab('Admin');
  await app.openTab('Organisation');
  await app.button(/^Privacy link/).click();
  await field('Address of your privacy notice').fill('clinic.example/privacy');
  await app.button('Save').click();
  await app.text('https://clinic.example/privacy').waitFor();

  const create = { width: 90, height: 60, background: 'teal' };
  const buffer = await sharp({ create: { ...create, channels: 3 } })
    .png()
    .toBuffer();
  await chooseFile(page, 'Choose a logo', 'a.png', buffer);
  await app.button('Remove the logo').waitFor();
  await inspect(page, 'admin-organisation');

  await app.button('Personal links').click();
  await app.button('New link').click();
  await field("Customer's name").fill('Carmen Ruiz');
  await field('Reference').fill(' P-1042 ');
  await field('Details for the agent').fill('Plan: Gold\nBorn');
  await app.button('Save').click();
  await app.text('Write each line').waitFor();
  await inspect(page, 'link-form');
  await field('Details for the agent').fill('Plan: Gold\nBorn: 4 May 1965');
  await app.button('Save').click();
  const url = await app.text(/#link=/).innerText();
  await inspect(page, 'link-issued');
  await app.button('Done').click();
  await inspect(page, 'links');

  const phone = await browser.newPage(screens.phone);
  const sent: string[] = [];
  phone.on('request', each => sent.push(each.headers().referer ?? ''));
  await phone.goto(url);
  await heading(phone, /Hello, .?Carmen Ruiz/).waitFor();
  await phone.getByRole('link', { name: 'Privacy notice' }).waitFor();
  await phone.locator('.logo').evaluate((logo: any) => logo.decode());
  await inspect(phone, 'customer-link');
  await button(phone, 'Join the queue').click();

  await app.sheet.getByText(/P-1042 · Last call: .* · Escalated/).waitFor();
  await inspect(page, 'incoming-verified');
  await app.accept();
  await untilInCall(phone);
  await app.text('Charged twice in March').waitFor();
  await app.text('4 May 1965').waitFor();
  await inspect(page, 'caller-pane');
  await page.setViewportSize(screens.portrait.viewport);
  await inspect(page, 'caller-pane-portrait');
  expect(sent.join()).not.toContain(url.split('=')[1]);
  expect(app.errors).toEqual([]);
});

it('an appointment shows in each zone, goes in a calendar, and rings on time', async () => {
  const ada = await server.addAgent('Ada Okafor');
  const app = await AgentApp.available(browser, server, ada, {
    timezoneId: 'UTC',
  });
  const startsAt = new Date(server.clock.now() + 10 * 60_000).setSeconds(0, 0);
  const clockIn = (timeZone: string) =>
    new Date(startsAt).toLocaleTimeString('en-GB', {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
    });
  const { url } = await issueLink(server, { agentId: ada.id, startsAt });
  const coming = app.page.getByRole('group', { name: 'Your appointments' });
  await coming.getByText(clockIn('UTC')).waitFor();

  const phone = await browser.newPage({
    ...screens.phone,
    locale: 'en-GB',
    timezoneId: 'Asia/Kolkata',
  });
  await phone.goto(url);
  await phone.getByText(clockIn('Asia/Kolkata')).waitFor();
  await inspect(phone, 'customer-appointment');
  const download = phone.waitForEvent('download');
  await phone.getByRole('link', { name: 'Add to calendar' }).click();
  const file = readFileSync(await (await download).path(), 'utf8');
  expect(file.replaceAll('\r\n ', '')).toContain(`URL:${url}`);

  await button(phone, 'Check your camera and microphone').click();
  await button(phone, 'Wait for my appointment').click();
  await coming.getByText('Checked in').waitFor();
  await phone.reload();
  await heading(phone, 'You are checked in').waitFor();
  await button(phone, 'Call me at that time').waitFor();
  // The stage is taller than the picture here, and the label belongs to the picture.
  await phone.getByText('Starting the camera').waitFor({ state: 'hidden' });
  const footOf = (selector: string) =>
    phone.locator(selector).evaluate(box => box.getBoundingClientRect().bottom);
  expect(await footOf('.stage-label')).toBeLessThan(
    await footOf('.stage-picture'),
  );
  await inspect(phone, 'customer-early');
  await inspect(app.page, 'queue-appointments');

  await server.advance(startsAt - server.clock.now());
  await app.sheet.getByText(/Appointment: .* · First call/).waitFor();
  await app.accept();
  await untilInCall(phone);
});
