import { expect, test } from 'vitest';
import { expectWhole, inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens, screenshot } from './support/browser';
import { callAsCustomer, untilInCall } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import {
  expectMediaToEnd,
  expectMediaToFlow,
  stageOf,
  tileOf,
} from './support/media';

browserForFile({ allowMedia: false, cameras: 2 });
serverForEachTest({ onDisk: true });

/** Long enough that only the test's own skip of the server's clock ends an offer. */
function ringFor(offerSeconds: number) {
  return server.db.updateTable('organisations').set({ offerSeconds }).execute();
}

test('the best agent is rung, talks in fullscreen, and the wrap-up outlives a restart', async () => {
  await ringFor(90);
  const a = await AgentApp.available(
    browser,
    server,
    await server.addAgent('Ada Okafor', { skills: { Billing: 3 } }),
  );
  const ben = await server.addAgent('Ben Carter', {
    skills: { Billing: 5, Returns: 2 },
  });
  const b = await AgentApp.available(browser, server, ben);
  const { page } = b;
  await b.text('No one is waiting').waitFor();
  await b.openTab('Recent');
  await b.text('No calls yet').waitFor();

  // Check 1.
  const name = 'Carmen Ruiz de Montenegro';
  const customer = await callAsCustomer(browser, server.url, server.org.slug, {
    name,
    screen: { ...screens.phone, permissions: ['camera', 'microphone'] },
  });
  await b.sheet.waitFor();
  expect(await b.sheet.innerText()).toMatch(/Carmen Ruiz[^]*Billing[^]*Web/);
  await (await tileOf(page, 'You')).waitFor();
  await a.text('Ringing').waitFor();
  expect(await a.sheet.count()).toBe(0);
  await inspect(a.page, 'queue');
  await a.close();
  await inspect(page, 'incoming');

  // Check 3.
  await b.accept();
  await untilInCall(customer);
  await Promise.all([expectMediaToFlow(page), expectMediaToFlow(customer)]);
  await (await tileOf(page, name)).waitFor();
  await (await tileOf(page, 'You')).waitFor();
  await b.text(/^Busy$/).waitFor();
  await b.text(/(Good|Fair|Poor) connection/).waitFor();
  const timer = page.getByRole('timer');
  const shown = await timer.innerText();
  expect(shown).toMatch(/^\d\d:\d\d$/);
  await expect.poll(async () => (await timer.innerText()) > shown).toBe(true);
  await inspect(page, 'in-call');

  // Notes beside the video, then below it: the same stage is only moved.
  const stage = await stageOf(page);
  await stage.evaluate(() => Object.assign(window, { kept: true }));
  const panel = await b.openPanel('Notes');
  await b.notes.pressSequentially('Charged twice.');
  const video = page.getByTitle('Video', { exact: true });
  const gaps = async () => {
    const [first, second] = [
      (await video.boundingBox())!,
      (await panel.boundingBox())!,
    ];
    return {
      beside: second.x >= first.x + first.width - 1,
      below: second.y >= first.y + first.height - 1,
    };
  };
  expect(await gaps()).toEqual({ beside: true, below: false });
  await inspect(page, 'notes-landscape');
  await page.setViewportSize(screens.portrait.viewport);
  await expect.poll(gaps).toEqual({ beside: false, below: true });
  await inspect(page, 'notes-portrait');
  const captionHeight = async (caption: string) =>
    (await b.controls.getByText(caption).boundingBox())!.height;
  expect(await captionHeight('Co-browse')).toBe(await captionHeight('Notes'));

  // A narrow window shows the whole name, and all the controls in two rows.
  await page.setViewportSize(screens.phone.viewport);
  await b.button('Switch camera').waitFor();
  await expect
    .poll(() =>
      b.controls
        .getByRole('button')
        .evaluateAll(
          all => new Set(all.map(one => one.getBoundingClientRect().top)).size,
        ),
    )
    .toBe(2);
  await expectWhole(page.getByRole('heading', { name }));
  await inspect(page, 'in-call-phone');
  await page.setViewportSize(screens.landscape.viewport);

  // Check 4. The three seconds are counted exactly in the Jest suite.
  await b.button('Fullscreen').click();
  await b.controls.waitFor({ state: 'hidden' });
  await expect
    .poll(() => video.boundingBox())
    .toEqual({ x: 0, y: 0, ...screens.landscape.viewport });
  await expect
    .poll(() =>
      page.touchscreen.tap(500, 400).then(() => b.controls.isVisible()),
    )
    .toBe(true);
  await b.controls.waitFor({ state: 'hidden' });
  await inspect(page, 'fullscreen');
  await expect
    .poll(async () => {
      await page.touchscreen.tap(500, 400);
      await b
        .button('Exit fullscreen')
        .click({ timeout: 3000 })
        .catch(() => {});
      return panel.isVisible();
    })
    .toBe(true);
  // A click on the video gives its frame the keys, Escape among them.
  await b.button('Fullscreen').click();
  await panel.waitFor({ state: 'hidden' });
  await video.click();
  await page.keyboard.press('Escape');
  await panel.waitFor();
  // One press of Tab brings the controls back and lands on one.
  await b.button('Fullscreen').press('Enter');
  await b.controls.waitFor({ state: 'hidden' });
  await page.keyboard.press('Tab');
  expect(await b.controls.locator('button:focus-visible').count()).toBe(1);
  await screenshot(page, 'fullscreen-keyboard');
  await page.keyboard.press('Escape');
  await panel.waitFor();
  expect(await stage.evaluate(() => 'kept' in window)).toBe(true);

  await b.end();
  await expectMediaToEnd(page);
  await customer.close();
  expect(await b.notes.inputValue()).toBe('Charged twice.');
  await b.button('Save').click();
  await b.text('Choose an outcome.').waitFor();
  await inspect(page, 'wrap-up');
  await page.setViewportSize(screens.phone.viewport);
  await expectWhole(b.text(/Montenegro · \d\d:\d\d/));
  await inspect(page, 'wrap-up-phone');
  await b.wrapUp('Follow-up', 'Charged twice. Refund on its way.');

  await b.text(/^Available$/).waitFor();

  await server.restart();
  await page.reload();
  await b.openTab('Recent');
  const row = b.button(/Carmen Ruiz/);
  expect(await row.innerText()).toMatch(
    /Incoming · Billing[^]*Refund on its way[^]*Follow-up[^]*\d\d:\d\d/,
  );
  await expectWhole(row.getByText(name));
  await inspect(page, 'recent-phone');
  await page.setViewportSize(screens.landscape.viewport);
  await inspect(page, 'recent');
  await row.click();
  await b.button('Delete notes').waitFor();
  await inspect(page, 'call-detail');
  await b.button('Delete notes').click();
  await b.button('Delete').click();
  await expect.poll(() => b.notes.inputValue()).toBe('');
  expect((await ben.must('GET', '/calls')).items).toMatchObject([
    { outcome: 'followup', notes: '' },
  ]);
  await b.button('Back').press('Enter');
  await row.and(page.locator(':focus')).waitFor();
  expect(b.errors).toEqual([]);
});

test('two missed offers set Away and pass the call on, whatever the clock says', async () => {
  await ringFor(90);
  const ada = await server.addAgent('Ada Okafor', { skills: { Billing: 5 } });
  const app = await AgentApp.signedIn(browser, server, ada, screens.portrait);
  const { page } = app;
  await page.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() - 5 * 60_000;
  });
  await page.reload();
  await app.setStatus('Available');
  const other = await server.availableAgent('Ben', { skills: { Billing: 1 } });
  const offered = async (id: string) =>
    (await ada.must('GET', `/requests/${id}`)).offerExpiresAt;

  const customer = await server.caller('Carmen Ruiz');
  const secondsLeft = Number(await app.sheet.getByRole('timer').innerText());
  expect(secondsLeft).toBeGreaterThan(0);
  expect(secondsLeft).toBeLessThan(120);
  await inspect(page, 'incoming-portrait');

  for (const misses of [1, 2]) {
    await expect
      .poll(() =>
        server.db
          .selectFrom('offers')
          .select('id')
          .where('agentId', '=', ada.id)
          .where('acknowledgeBy', 'is', null)
          .execute(),
      )
      .toHaveLength(misses);
    await server.advance((await offered(customer.id)) - server.clock.now());
    await expect
      .poll(async () => (await ada.must('GET', '/me')).missedInRow)
      .toBe(misses);
  }
  await app.statusIs('Away');
  await app
    .text('You were set to Away after two missed calls in a row.')
    .waitFor();
  await expect.poll(() => other.state.offer?.requestId).toBe(customer.id);
  expect(await app.sheet.count()).toBe(0);
  await expectMediaToEnd(page);
  await inspect(page, 'away-portrait');

  await app.button('Go Available').click();
  await app.statusIs('Available');
  const leaver = await server.caller('Dev Patel');
  await app.sheet.waitFor();
  const told = app.text('Caller left').waitFor();
  await leaver.must('DELETE', `/requests/${leaver.id}`);
  await told;
  await app.sheet.waitFor({ state: 'hidden' });
  expect(app.errors).toEqual([]);
});

test('with the camera denied, Available is blocked until it is allowed', async () => {
  const ada = await server.addAgent('Ada Okafor');
  const app = await AgentApp.open(browser, server, {
    permissions: ['microphone'],
  });
  const { page } = app;
  await app.text(/^Version \d/).waitFor();
  await inspect(page, 'sign-in', ['page-has-heading-one']);
  await app.signIn(ada.email, await server.passwordFor(ada));

  await page.getByRole('radio', { name: 'Available' }).click();
  await app.text('Allow the camera and microphone to go Available').waitFor();
  await app.text(/Camera access is off/).waitFor();
  await app.text(/Notifications are off/).waitFor();
  await app.statusIs('Offline');
  expect((await ada.must('GET', '/me')).status).toBe('offline');
  await inspect(page, 'camera-denied');
  await app.button('Open Settings').first().click();
  await app.text(/icon at the left of the address bar/).waitFor();
  await app.button('Done').click();

  await page
    .context()
    .grantPermissions(['camera', 'microphone', 'notifications']);
  await app.button('Open Settings').first().waitFor({ state: 'hidden' });
  await app.setStatus('Available');
});
