import { beforeEach, expect, test } from 'vitest';
import type { TestAgent } from '../server/testing/server';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToEnd, tileOf } from './support/media';

browserForFile();
serverForEachTest();

let ada: TestAgent;
beforeEach(async () => {
  await server.db
    .updateTable('organisations')
    .set({ offerSeconds: 90 })
    .execute();
  ada = await server.addAgent('Ada Okafor');
});

const records = async () => (await ada.must('GET', '/calls')).items;

const status = async () => (await ada.must('GET', '/me')).status;

async function inCall() {
  const app = await AgentApp.available(browser, server, ada);
  await server.caller('Carmen Ruiz');
  await app.accept();
  return app;
}

test('notes saved offline show "Will sync", and outlive a restart and an expired token', async () => {
  const app = await inCall();
  const context = app.page.context();
  await app.end();
  await expect.poll(status).toBe('wrapup');
  await context.setOffline(true);
  await app.text(/You're offline/).waitFor();
  const toast = app.text('Will sync').waitFor();
  await app.wrapUp('Resolved', 'Written in airplane mode.');
  await toast;
  await app.statusIs('Offline');
  await inspect(app.page, 'offline');
  expect(await records()).toMatchObject([{ outcome: null }]);

  await app.page.close();
  await expect.poll(() => server.advance(60_000).then(status)).toBe('offline');
  await server.advance(2 * 60 * 60_000);
  await context.setOffline(false);
  const again = new AgentApp(await context.newPage(), server);
  await again.page.goto(`${server.url}/agent/`);
  await expect.poll(records).toMatchObject([
    {
      agentId: ada.id,
      outcome: 'resolved',
      notes: 'Written in airplane mode.',
      version: 1,
    },
  ]);
  await expect
    .poll(() => again.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('.outbox.');

  await again.text(/set to Offline because your connection was lost/).waitFor();
  await again.button('Go Available').click();
  await again.statusIs('Available');
  await again.openTab('Settings');
  await again.button(/Connection log/).click();
  await again.button('Copy the log').click();
  await again.text('Copied').waitFor();
  const log = await again.page.evaluate(() => navigator.clipboard.readText());
  expect(log).toMatch(/token renewed[^]*PUT \/callrecords\/\S+ 200/);
  expect(log).not.toMatch(/Carmen|airplane/);
  await inspect(again.page, 'connection-log');
});

test('a call that cannot reconnect in 30 seconds ends as Dropped, and its late notes meet newer ones', async () => {
  const app = await inCall();
  const { page } = app;
  const context = page.context();
  await page.clock.install();
  await app.openPanel('Notes');
  await app.notes.fill('Typed before the drop.');
  await context.setOffline(true);
  await app.text(/^Reconnecting…$/).waitFor();
  await inspect(page, 'reconnecting');
  await page.clock.fastForward(30_000);
  await page.getByRole('heading', { name: 'Wrap-up' }).waitFor();
  await expectMediaToEnd(page);
  expect(
    await page.getByRole('combobox', { name: 'Outcome' }).inputValue(),
  ).toBe('dropped');
  await inspect(page, 'dropped');
  await app.button('Save').click();
  await app.statusIs('Offline');

  const { id } = await server.db
    .selectFrom('sessions')
    .select('id')
    .executeTakeFirstOrThrow();
  await ada.must('PUT', `/callrecords/${id}`, {
    outcome: 'followup',
    notes: 'From another device.',
  });
  await context.setOffline(false);
  await app.button('Review').click();
  await app.text('From another device.').waitFor();
  await inspect(page, 'conflict');
  await app.button('Keep both').click();
  await app.button('Save').click();
  await expect.poll(records).toMatchObject([
    {
      dropped: true,
      outcome: 'dropped',
      notes: 'From another device.\n\nTyped before the drop.',
    },
  ]);
  expect(
    await server.db.selectFrom('sessions').select('state').execute(),
  ).toEqual([{ state: 'failed' }]);
  expect(app.errors).toEqual([]);
});

test('the newest device takes over, and asks first during a call', async () => {
  const tablet = await inCall();
  const laptop = await AgentApp.open(browser, server);
  await laptop.signIn(ada.email, await server.passwordFor(ada));
  await laptop.text("You're in a call on another device").waitFor();
  await inspect(laptop.page, 'take-over');
  expect(await tablet.controls.isVisible()).toBe(true);

  await laptop.button('Move the call here').click();
  await (await tileOf(laptop.page, 'Carmen Ruiz')).waitFor();
  await tablet.text("You're working on another device").waitFor();
  await expectMediaToEnd(tablet.page);
  await laptop.end();
  await laptop.wrapUp();

  await tablet.button('Use this device').click();
  await laptop.text("You're working on another device").waitFor();
  await server.caller('Dev Patel');
  await tablet.sheet.waitFor();
  expect(await laptop.sheet.count()).toBe(0);
});

test('a request with no answer gets a retry banner; a hidden tab then rings aloud and notifies', async () => {
  const app = await AgentApp.signedIn(browser, server, ada);
  const { page } = app;
  await page.evaluate(() => {
    // Safari's rule, which is the strictest: an element plays only once a tap has played it.
    const { play } = HTMLMediaElement.prototype;
    const seen = {
      player: null as HTMLMediaElement | null,
      notices: [] as string[],
    };
    HTMLMediaElement.prototype.play = function () {
      if (window.event?.type === 'click') {
        seen.player = this;
      }
      return seen.player === this
        ? play.call(this)
        : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        seen.notices.push(`${title}: ${options.body}`);
        return new Real(title, options);
      },
      get: (Real, name) =>
        name === 'permission' ? 'granted' : Reflect.get(Real, name),
    });
    Object.assign(window, { seen });
  });

  await page.route('**/agents/me/status', () => {}, { times: 1 });
  await page.getByRole('radio', { name: 'Available' }).click();
  await app.text('The server took too long to answer. Try again.').waitFor();
  await inspect(page, 'timeout');
  await app.button('Retry').click();
  await app.statusIs('Available');

  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await server.caller('Carmen Ruiz');
  const seen = () =>
    page.evaluate(() => {
      const { player, notices } = (window as any).seen;
      return { sounding: !player.paused && player.currentTime > 0, notices };
    });
  await expect.poll(seen).toEqual({
    sounding: true,
    notices: ['Carmen Ruiz: Incoming call · Billing'],
  });
  await app.accept();
  expect((await seen()).sounding).toBe(false);
});

test('a browser without WebRTC says so, and cannot go Available', async () => {
  const app = await AgentApp.signedIn(browser, server, ada);
  await app.page.addInitScript('delete window.RTCPeerConnection');
  await app.page.reload();
  const notices = app.page.getByText('This browser can’t make video calls');
  await notices.waitFor();
  await inspect(app.page, 'no-webrtc');

  await app.page.getByRole('radio', { name: 'Available' }).click();
  await notices.nth(1).waitFor();
  expect(await status()).not.toBe('available');
});
