import type { Browser, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { periods } from '../protocol/limits';
import { audience } from '../server/base/sockets/hub';
import type { TestAgent } from '../server/testing/server';
import { inspect } from './support/access';
import { screens } from './support/browser';
import {
  button,
  callAsCustomer,
  hangUp,
  heading,
  joinByLink,
  untilInCall,
} from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToEnd, expectMediaToFlow, tileOf } from './support/media';

// The agents here are sockets without a camera; guests bring the real video.

browserForFile({ cameras: 2 });
serverForEachTest();

const call = (device: Browser | Page, name?: string) =>
  callAsCustomer(device, server.url, server.org.slug, { name });
const says = (page: Page, text: string) => page.getByText(text).waitFor();
const sessionPath = (agent: TestAgent) =>
  `/sessions/${agent.state.seat!.session.id}`;
const namesSeenBy = (agent: TestAgent) =>
  agent.state.seat?.session.participants.map(each => each.displayName);

async function answer(agent: TestAgent, page: Page) {
  await expect.poll(() => agent.state.offer).not.toBeNull();
  await server.accept(agent);
  await untilInCall(page);
}

async function linkFor(agent: TestAgent, name: string) {
  const path = `${sessionPath(agent)}/invite`;
  return (await server.act(agent, 'POST', path, { name })).link as string;
}

/** Counts the notes that the page plays and the wake locks that it holds. */
function watchPhone() {
  const seen = Object.assign(window, { notes: 0, wakeLocks: 0 });
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function (when) {
    seen.notes += 1;
    start.call(this, when);
  };
  navigator.wakeLock.request = async () => {
    seen.wakeLocks += 1;
    return { release: async () => (seen.wakeLocks -= 1) } as any;
  };
}
const phoneOf = (page: Page) =>
  page.evaluate('({ notes, wakeLocks })') as Promise<object>;

test('a customer gives a name and topic, checks the camera, waits through a reload, is answered and is thanked', async () => {
  const ada = await server.addAgent('Ada Okafor');
  await server.skillId('Prescriptions');
  await server.skillId('Appointments');
  const earlier = await server.caller('Earlier caller');
  const page = await browser.newPage(screens.phone);
  await page.addInitScript(watchPhone);

  await page.goto(`${server.url}/join/nowhere`);
  await says(page, 'There is no organisation at this address.');
  await page.goto(`${server.url}/join/clinic`);
  await page.getByLabel('Your name').fill(' \u200b ');
  await button(page, 'Continue').click();
  await says(page, 'Enter a name.');
  await says(page, 'Choose a topic.');
  await inspect(page, 'customer-details-refused');

  await page.goto(
    `${server.url}/join/Clinic?channel=mobile&topic=+BILLING&name=<b>Zoë</b>++Ruiz`,
  );
  await button(page, 'Continue').waitFor();
  await inspect(page, 'customer-details');
  await button(page, 'Continue').click();
  await page.getByLabel('Microphone level').waitFor();
  const selfView = await (await tileOf(page, 'You')).boundingBox();
  expect(selfView!.height).toBeGreaterThan(200);
  await button(page, 'Switch camera').click();
  await inspect(page, 'customer-device-check');
  await button(page, 'Join the queue').click();
  await heading(page, "You're number 2 in the queue").waitFor();
  await says(page, '<b>Zoë</b> Ruiz · Billing');
  await says(page, 'Nobody is online for Billing');
  await inspect(page, 'customer-waiting');

  await page.reload();
  await heading(page, "You're number 2 in the queue").waitFor();
  await server.act(earlier, 'DELETE', `/requests/${earlier.id}`);
  await heading(page, "You're number 1 in the queue").waitFor();
  await expect.poll(() => phoneOf(page)).toEqual({ notes: 0, wakeLocks: 1 });

  await ada.connect();
  await server.act(ada, 'PUT', '/agents/me/status', { status: 'available' });
  await heading(page, 'Calling an agent…').waitFor();
  expect(ada.state.offer).toMatchObject({
    customerName: '<b>Zoë</b> Ruiz',
    channel: 'mobile',
  });
  await answer(ada, page);
  await expect.poll(() => phoneOf(page)).toEqual({ notes: 2, wakeLocks: 1 });

  await server.act(ada, 'POST', `${sessionPath(ada)}/leave`);
  await heading(page, 'The call has ended').waitFor();
  await expectMediaToEnd(page);
  await expect.poll(() => phoneOf(page)).toEqual({ notes: 2, wakeLocks: 0 });
  await inspect(page, 'customer-ended');
  await button(page, 'Start a new call').click();
  expect(await page.getByLabel('Your name').inputValue()).toBe(
    '<b>Zoë</b> Ruiz',
  );
});

test('another app, a reload or a second tab returns to the same seat, still muted, and a removed guest stays out', async () => {
  const ada = await server.availableAgent('Ada Okafor');
  const phone = await browser.newContext(screens.phone);
  const page = await call(await phone.newPage());
  await answer(ada, page);
  const link = await linkFor(ada, 'Ines Duarte');
  const guest = await browser.newPage(screens.landscape);
  await guest.goto(link);
  await heading(guest, 'Ada Okafor invites you').waitFor();
  await inspect(guest, 'guest-device-check');
  await guest.goto('about:blank');
  await Promise.all([
    says(page, 'Ines Duarte joined'),
    joinByLink(guest, `${link}.`),
  ]);
  await expectMediaToFlow(page);
  await inspect(page, 'customer-call');
  await inspect(guest, 'guest-call');
  const seats = ada.state.seat!.session.participants;

  // Switching apps freezes the page, and its socket dies meanwhile.
  const devTools = await phone.newCDPSession(page);
  await devTools.send('Page.setWebLifecycleState', { state: 'frozen' });
  const { id } = seats.find(({ kind }) => kind === 'customer')!;
  server.app.context.hub.io.in(audience.user(id)).disconnectSockets(true);
  await expect
    .poll(() => ada.state.seat!.session.participants)
    .not.toEqual(seats);
  await devTools.send('Page.setWebLifecycleState', { state: 'active' });
  await expect.poll(() => ada.state.seat!.session.participants).toEqual(seats);
  await expectMediaToFlow(guest);

  await button(page, 'Mute').click();
  await page.reload();
  await button(page, 'Unmute').waitFor();
  await expectMediaToFlow(page);
  await expectMediaToFlow(guest, { audio: false });
  const seen = await tileOf(guest, 'Carmen Ruiz');
  await seen.getByLabel('Muted').waitFor();

  const second = await phone.newPage();
  await second.goto(page.url());
  await heading(second, 'You already have a call open').waitFor();
  await button(second, 'Continue here').click();
  await button(second, 'Unmute').click();
  await heading(page, 'Your call continues in another window').waitFor();
  await expectMediaToEnd(page);
  await expectMediaToFlow(guest);
  await button(second, 'Turn camera off').click();
  await button(second, 'Turn camera on').waitFor();
  await button(page, 'Continue here').click();
  await button(page, 'Turn camera on').click();
  await expectMediaToEnd(second);
  await expectMediaToFlow(page);
  expect(await seen.count()).toBe(1);
  await expect.poll(() => ada.state.seat!.session.participants).toEqual(seats);

  const guestPath = `${sessionPath(ada)}/participants/${seats[2].id}`;
  await Promise.all([
    says(page, 'Ines Duarte left'),
    server.act(ada, 'DELETE', guestPath),
  ]);
  await heading(guest, 'You were removed from the call').waitFor();
  await expectMediaToEnd(guest);
  await guest.reload();
  await says(guest, 'This link has already been used.');

  await guest.goto(await linkFor(ada, 'Late guest'));
  await says(guest, 'You will join as Late guest.');
  await server.advance(periods.linkInvitation);
  await button(guest, 'Join the call').click();
  await says(guest, 'This link has expired.');
  await expectMediaToEnd(guest);
  await inspect(guest, 'guest-too-late');
});

test('the customer is told each step of a transfer, and reconnects when the agent drops', async () => {
  const ada = await server.availableAgent('Ada Okafor');
  const ben = await server.availableAgent('Ben Adler', {
    skills: { Claims: 3 },
  });
  const page = await call(browser);
  await answer(ada, page);
  const transfer = (body: object) =>
    server.act(ada, 'POST', `${sessionPath(ada)}/transfer`, body);

  await transfer({ toAgentId: ben.id, warm: false });
  await says(page, 'Transferring the call to Ben Adler…');
  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  await says(page, "The transfer didn't go ahead.");

  await transfer({ toSkillId: await server.skillId('Claims'), warm: false });
  await says(page, 'Transferring the call to Claims.');
  await says(page, "You're next");
  await inspect(page, 'customer-transfer');
  await Promise.all([says(page, 'Ben Adler joined'), answer(ben, page)]);
  await page.getByText('Transferring').waitFor({ state: 'detached' });

  await server.disconnect(ben);
  await server.advance(periods.seatGrace);
  await heading(page, 'The agent lost their connection').waitFor();
  await expectMediaToEnd(page);
  await page.reload();
  await button(page, 'Reconnect').waitFor();
  await inspect(page, 'customer-agent-lost');
  const cy = await server.availableAgent('Cy Tan', { skills: { Claims: 3 } });
  await button(page, 'Reconnect').click();
  await answer(cy, page);
  expect(namesSeenBy(cy)).toContain('Carmen Ruiz');
  expect(cy.received('offer')).toHaveLength(1);
});

test('offline, the page says Reconnecting, gives up after 30 s, can reconnect, and End still works', async () => {
  const ada = await server.availableAgent('Ada Okafor');
  const page = await browser.newPage(screens.phone);
  const network = page.context();
  const status = page.locator('.call-status').getByText('Reconnecting…');
  await page.clock.install();
  await answer(ada, await call(page));

  await network.setOffline(true);
  await status.waitFor();
  await inspect(page, 'customer-reconnecting');
  await page.clock.fastForward(periods.seatGrace);
  await heading(page, 'Your connection was lost').waitFor();
  await expectMediaToEnd(page);
  await button(page, 'Reconnect').click();
  await says(page, "Can't reach the server.");
  await network.setOffline(false);
  await button(page, 'Reconnect').click();
  await untilInCall(page);

  await network.setOffline(true);
  await status.waitFor();
  await hangUp(page);
  await heading(page, 'You left the call').waitFor();
  await expectMediaToEnd(page);
  await network.setOffline(false);
  await expect.poll(() => ada.state.me!.wrapUp?.dropped).toBe(false);
});

test('each way out of the queue says what happened and stops a camera that was still opening', async () => {
  const ada = await server.addAgent('Ada Okafor');
  const queued = async () => (await ada.must('GET', '/queue')).items.length;
  const page = await browser.newPage(screens.phone);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    const allowed = new Promise(allow => Object.assign(window, { allow }));
    mediaDevices.getUserMedia = async wanted => {
      const stream = await open(wanted);
      Object.assign(window, { prompted: true });
      return allowed.then(() => stream);
    };
  });
  await call(page);
  await expect.poll(() => page.evaluate('window.prompted')).toBe(true);
  await button(page, 'Leave the queue').click();
  await heading(page, 'You left the queue').waitFor();
  await page.evaluate('allow()');
  await expectMediaToEnd(page);
  await expect.poll(queued).toBe(0);

  await call(page);
  await page.context().setOffline(true);
  await says(page, 'We keep your place for 3 minutes.');
  await page.context().setOffline(false);
  await says(page, 'Nobody is online');
  await page.goto('about:blank');
  await expect
    .poll(() => server.app.context.hub.io.sockets.sockets.size)
    .toBe(0);
  await server.settle();
  await server.advance(periods.queuePlaceGrace);
  await expect.poll(queued).toBe(0);
  await page.goBack();
  await heading(page, 'Your place in the queue was released').waitFor();

  await call(page);
  await server.advance(periods.queueExpiry + 1000);
  await heading(page, 'Nobody was able to answer').waitFor();
});

test('Back leads from the device check to the form, a new call ends the old one, and an answer reaches another tab', async () => {
  const ada = await server.addAgent('Ada Okafor');
  const phone = await browser.newContext(screens.phone);
  await call(await phone.newPage(), 'First try');
  const page = await phone.newPage();
  await page.addInitScript(watchPhone);
  await page.goto(`${server.url}/join/clinic`);
  await button(page, 'Start a new call').click();
  await expect
    .poll(async () => (await ada.must('GET', '/queue')).items)
    .toEqual([]);

  await page.getByLabel('Your name').fill('Second try');
  for (const goBack of [
    () => page.goBack(),
    () => button(page, 'Back').click(),
  ]) {
    await button(page, 'Continue').click();
    await page.getByLabel('Microphone level').waitFor();
    await goBack();
    expect(await page.getByLabel('Your name').inputValue()).toBe('Second try');
    await expectMediaToEnd(page);
  }
  await button(page, 'Continue').click();
  await button(page, 'Join the queue').click();
  await heading(page, "You're number 1 in the queue").waitFor();

  // Under a test, a tab is never hidden.
  const hide = (hidden: boolean) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);
  await hide(true);
  await ada.connect();
  await server.act(ada, 'PUT', '/agents/me/status', { status: 'available' });
  await answer(ada, page);
  await expect.poll(() => page.title()).toBe('Your call has been answered');
  await expect.poll(() => page.evaluate('notes')).toBeGreaterThan(2);
  await hide(false);
  expect(await page.title()).toBe('Video call · Riverside Clinic');
});

test('a customer whose camera another app holds is told why, and is heard', async () => {
  const ada = await server.availableAgent('Ada Okafor');
  const page = await browser.newPage(screens.phone);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = wanted =>
      wanted?.video
        ? Promise.reject(new DOMException('In use', 'NotReadableError'))
        : open(wanted);
  });
  await call(page);
  await says(page, 'Another app is using the camera');
  await inspect(page, 'customer-no-camera');
  await answer(ada, page);
  const guest = await joinByLink(browser, await linkFor(ada, 'Ines Duarte'));
  await expectMediaToFlow(guest, { video: false });
  await expectMediaToFlow(page);
});
