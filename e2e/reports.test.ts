import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openDiary } from '../server/reports/testing/diary';
import { manualClock } from '../server/testing/clocks';
import { startServer } from '../server/testing/setup';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { browser, browserForFile } from './support/fixture';

browserForFile();

const HOUR = 3_600_000;

it('a supervisor learns how last week went, and saves it for a spreadsheet', async () => {
  // A Friday morning in Auckland.
  const clock = manualClock(Date.parse('2030-01-03T20:00Z'));
  const server = await startServer({ clock });
  const { play, supervisor } = await openDiary(server);
  await supervisor.must('PUT', '/organisation', {
    timeZone: 'Pacific/Auckland',
  });
  const call = { ending: 'answered', talkSec: 200, wrapUpSec: 30 } as const;
  await play({ ...call, skill: 'Billing', waitSec: 5, rating: 5 });
  await play({ ...call, skill: 'Billing', waitSec: 40, transferTo: 'Loans' });
  await server.advance(2 * HOUR);
  await play({ ...call, skill: 'Loans', waitSec: 15, holdSec: 45 });
  await play({
    skill: 'Loans',
    waitSec: 90,
    ending: 'abandoned',
    name: 'ليلى',
  });
  // Monday there, and still Sunday on the device.
  await server.advance(70 * HOUR);

  const app = await AgentApp.signedIn(browser, server, supervisor, {
    timezoneId: 'Europe/London',
  });
  const { page } = app;
  await app.openTab('Admin');
  await app.openTab('Reports');
  await app.text('No calls on these days').waitFor();
  await page.getByLabel('Period').selectOption({ label: 'Last week' });
  await app.text('31 Dec 2029 to 6 Jan 2030, Pacific/Auckland').waitFor();
  const totals = page.getByRole('group', { name: 'All calls' });
  expect(await totals.textContent()).toMatch(
    /^Offered5Answered4Within 20 s60%Abandoned1/,
  );
  await page
    .getByLabel('9:00: 3 offered, 3 answered, average wait 00:15')
    .waitFor();
  await page.getByRole('row', { name: /^Ada 3 3 67%/ }).waitFor();
  await inspect(page, 'reports-landscape');
  await page.getByRole('radio', { name: 'Times' }).click();
  await page
    .getByRole('row', { name: 'Loans 00:08 02:18 00:45 00:30' })
    .waitFor();
  for (const size of ['portrait', 'phone'] as const) {
    const { viewport } = screens[size];
    await page.setViewportSize(viewport);
    await expect
      .poll(
        async () => {
          const { x, width } = (await totals.boundingBox())!;
          return x >= 0 && x + width <= viewport.width;
        },
        { timeout: 10_000 },
      )
      .toBe(true);
    await inspect(page, `reports-${size}`);
  }

  const saving = page.waitForEvent('download');
  await app.button('Export CSV').click();
  const file = await saving;
  expect(file.suggestedFilename()).toBe('calls-2029-12-31-2030-01-06.csv');
  expect(readFileSync(await file.path(), 'utf8')).toContain(',abandoned,ليلى,');

  await app.button('Choose days').click();
  await page.getByLabel('First day').fill('2030/1/9');
  await app.button('Show report').click();
  await app.text('The last day is before the first.').waitFor();
  await page.getByLabel('First day').fill('2030/1/5');
  await app.button('Show report').click();
  await app.text('5 Jan 2030 to 6 Jan 2030').waitFor();
  await app.text('No calls on these days').waitFor();
  expect(app.errors).toEqual([]);
});
