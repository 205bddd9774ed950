import { expect, it } from 'vitest';
import { signIn } from '../server/testing/signIn';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToEnd, stageOf } from './support/media';

browserForFile();
serverForEachTest();

it('a supervisor sets up a skill and an agent, watches the queue, and goes through Settings', async () => {
  const supervisor = await server.addAgent('Sam Rivera', {
    role: 'supervisor',
  });
  const app = await AgentApp.signedIn(
    browser,
    server,
    supervisor,
    screens.portrait,
  );
  const { page } = app;
  const dialog = page.getByRole('dialog');
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());

  await app.openTab('Admin');
  await app.button('Copy customer link').click();
  await expect.poll(clipboard).toBe(`${server.url}/join/clinic`);

  await app.openTab('Skills');
  await app.button('Add skill').click();
  await dialog.getByLabel('Name').fill('Lab results');
  await inspect(page, 'admin-skill-form');
  await app.button('Save').click();
  await app.text('Lab results').waitFor();
  const customer = await server.caller('Carmen', { skill: 'Lab results' });
  await app.button('Delete Lab results').click();
  await app.button('Delete').click();
  await dialog.getByText('Calls are waiting for this skill').waitFor();
  await inspect(page, 'admin-skill-refused');
  await app.button('Cancel').click();

  await app.openTab('Agents');
  await app.button('Add agent').click();
  await dialog.getByLabel('Name').fill('Bo Lindqvist');
  await dialog.getByLabel('Email').fill('Bo@Clinic.example');
  await dialog
    .getByRole('radiogroup', { name: 'Lab results' })
    .getByRole('radio', { name: '4' })
    .click();
  await inspect(page, 'admin-agent-form');
  await app.button('Save').click();
  const password = await dialog.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  await inspect(page, 'admin-agent-password');
  await app.button('Done').click();

  const { access_token } = await signIn(
    server.url,
    'bo@clinic.example',
    password,
  );
  const bo = await server.client('', access_token).connect();
  await server.act(bo, 'PUT', '/agents/me/status', { status: 'away' });
  await app.button(/Bo Lindqvist.*Lab results 4.*Away/).waitFor();
  await inspect(page, 'admin-agents');

  await app.openTab('Queues');
  const queue = page.getByRole('group', { name: 'Lab results' });
  await queue.getByText(/^Waiting\s*1$/).waitFor();
  await inspect(page, 'admin-queues');
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);
  await queue.getByText(/^Abandoned today\s*1$/).waitFor();

  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Pulse' }).click();
  await app.button(/Change password/).waitFor();
  await inspect(page, 'settings');
  await app.button(/Camera and microphone/).click();
  const meter = (await stageOf(page)).getByRole('meter', {
    name: 'Microphone level',
  });
  await expect
    .poll(async () => Number(await meter.getAttribute('aria-valuenow')), {
      interval: 20,
      timeout: 20_000,
    })
    .toBeGreaterThan(0);
  await inspect(page, 'settings-test');
  await app.openTab('Home');
  await expectMediaToEnd(page);

  await page.reload();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Pulse', checked: true }).waitFor();
  await app.button('Sign out').click();
  await app.signIn('bo@clinic.example', password);
  await app.openTab('Settings');
  expect(await page.getByRole('tab', { name: 'Admin' }).count()).toBe(0);
  await app.button(/Change password/).click();
  await dialog.getByLabel('Current password').fill(password);
  for (const label of ['New password', 'Repeat the new password']) {
    await dialog
      .getByLabel(label, { exact: true })
      .fill('a longer phrase of my own');
  }
  await inspect(page, 'settings-password');
  await app.button('Save').click();
  await app.text('Password changed').waitFor();
  expect(
    await signIn(server.url, 'bo@clinic.example', 'a longer phrase of my own'),
  ).toHaveProperty('access_token');
  expect(app.errors).toEqual([]);
});

it('a long form shows its errors, and a long skill name keeps to its place', async () => {
  const long = 'W'.repeat(60);
  const skills = Object.fromEntries(
    [long, ...'abcdefghijkl'].map(name => [name, 1]),
  );
  const sam = await server.addAgent('Sam', { role: 'supervisor', skills });
  const app = await AgentApp.signedIn(browser, server, sam);
  const dialog = app.page.getByRole('dialog');
  const canBeSeen = element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === element;
  };
  const edgeOf = async locator => {
    const { x, width } = await locator.boundingBox();
    return x + width;
  };

  await app.openTab('Admin');
  await app.openTab('Queues');
  const queue = app.page.getByRole('group', { name: long });
  await queue.waitFor();
  await inspect(app.page, 'admin-long-skill');
  const figure = queue.getByText('Waiting', { exact: true });
  expect(await edgeOf(queue.getByText(long))).toBeLessThan(
    (await figure.boundingBox())!.x,
  );

  await app.openTab('Agents');
  await app.button('Add agent').click();
  const levels = dialog.getByRole('radiogroup', { name: long });
  await levels.getByRole('radio', { name: '2' }).click();
  expect(await edgeOf(dialog.getByText(long))).toBeLessThan(
    await edgeOf(dialog),
  );
  await inspect(app.page, 'admin-long-form');
  await app.button('Save').click();
  await expect
    .poll(() => dialog.getByRole('alert').first().evaluate(canBeSeen))
    .toBe(true);

  await dialog.getByLabel('Name').fill('Bo');
  await dialog.getByLabel('Email').fill(sam.email);
  await app.button('Save').click();
  const taken = dialog.getByText(/already exists/);
  await expect.poll(() => taken.evaluate(canBeSeen)).toBe(true);
  await inspect(app.page, 'admin-agent-refused');
});
