import { expect, it } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

it("the browser's Back stays in the app, in a call and in a form", async () => {
  const app = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada'),
  );
  const { page } = app;
  const back = async () => {
    await page.evaluate(
      () =>
        new Promise(resolve => {
          addEventListener('popstate', ({ state }) => state && resolve(null));
          history.back();
        }),
    );
  };

  await app.openTab('Settings');
  await app.button(/Change password/).click();
  await page.getByRole('dialog').waitFor();
  await back();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await server.caller('Carmen');
  await app.accept();
  await back();
  await back();
  await app.end();

  // The history menu can still reach the page of a finished sign-in.
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => history.go(-2)),
  ]);
  await page.getByRole('heading', { name: 'Wrap-up' }).waitFor();
  expect(app.errors).toEqual([]);
});

it('signing out offline blanks each tab, leaves no readable notes, and ends the sign-in later', async () => {
  const ada = await server.addAgent('Ada');
  const app = await AgentApp.available(browser, server, ada);
  const context = app.page.context();
  await server.caller('Carmen');
  await app.accept();
  await app.end();
  await app.notes.fill('Charged twice');
  const signIns = async () =>
    (
      await server.db
        .selectFrom('credentials')
        .select('kind')
        .where('kind', '=', 'RefreshToken')
        .execute()
    ).length;

  const second = new AgentApp(await context.newPage(), server);
  await second.page.goto(`${server.url}/agent/`);
  await expect.poll(() => second.notes.inputValue()).toBe('Charged twice');
  await context.setOffline(true);
  await app.button('Sign out of this device').click();
  await inspect(app.page, 'sign-out-unsent');
  await app.button('Sign out anyway').click();
  await second.button('Sign in with your organisation').waitFor();
  expect(
    await second.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toMatch(/Charged|Carmen/);
  expect(await signIns()).toBe(1);

  await context.setOffline(false);
  await expect.poll(signIns).toBe(0);
  await second.signIn(ada.email, await server.passwordFor(ada));
  await second.openTab('Recent');
  await second.text('Charged twice').waitFor();
  expect([...app.errors, ...second.errors]).toEqual([]);
});
