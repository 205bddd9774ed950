import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { periods } from '../protocol/limits';
import type { TestAgent } from '../server/testing/server';
import { expectFocus, inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import {
  button,
  callAsCustomer,
  hangUp,
  heading,
  joinByLink,
} from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';
import { expectMediaToEnd, expectMediaToFlow, tileOf } from './support/media';

// Six people are thirty encoders on one machine.
browserForFile({ capture: { width: 160, height: 90, frameRate: 5 } });
serverForEachTest();

const says = (page: Page | Locator, text: string | RegExp) =>
  page.getByText(text).waitFor();
const statusOf = async (agent: TestAgent) =>
  (await agent.must('GET', '/me')).status;

const addContact = (agent: TestAgent, name: string) =>
  agent.must('POST', '/contacts', {
    kind: 'associate',
    name,
    callAddress: '+44 20 7946 0958',
  });

/** Ada in a call with Carmen, and Ben signed in, Away, with another skill. */
async function callWithColleagueNearby() {
  const adaAgent = await server.addAgent('Ada Okafor');
  const benAgent = await server.addAgent('Ben Adler', {
    skills: { Claims: 4 },
  });
  const [ada, ben] = await Promise.all([
    AgentApp.available(browser, server, adaAgent),
    AgentApp.signedIn(browser, server, benAgent, screens.portrait),
  ]);
  const customer = await callAsCustomer(browser, server.url, server.org.slug);
  await ada.accept();
  return { adaAgent, benAgent, ada, ben, customer };
}

async function copyLink(app: AgentApp, name: string) {
  await app.page.evaluate(() => navigator.clipboard.writeText(''));
  await app.button(`Copy the link for ${name}`).click();
  const copied = () => app.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(copied).toContain('#invite=');
  return copied();
}

test('a sixth person joins, all six see and hear the other five, and Add is disabled', async () => {
  const { adaAgent, ada, ben, customer } = await callWithColleagueNearby();
  await addContact(adaAgent, 'Dr Priya Nair');
  const panel = await ada.openPanel('Add participant');
  const choose = (name: string) => panel.getByRole('radio', { name }).click();

  await ada.button('Add Ben Adler').waitFor();
  expect(await ada.button('Add Ben Adler').isDisabled()).toBe(true);
  await ben.setStatus('Available');
  await says(panel, 'Available');
  await inspect(ada.page, 'party-colleagues');
  await ada.button('Add Ben Adler').click();
  await says(panel, /^Ringing/);
  await says(ben.sheet, 'Ada Okafor invites you');
  await says(ben.sheet, 'Carmen Ruiz');
  await ben.button('Decline').click();
  await says(panel, 'Declined');
  await ada.button('Add someone').click();
  await ada.button('Add Ben Adler').click();
  await ben.accept();

  const links: string[] = [];
  for (const name of ['Ines Duarte', 'Tom Ruiz']) {
    await ada.button('Add someone').click();
    await choose('Guest');
    await panel.getByLabel('Name', { exact: true }).fill(name);
    await ada.button('Invite guest').click();
    links.push(await copyLink(ada, name));
  }
  await inspect(ada.page, 'party-invited');
  const guests = await Promise.all(
    links.map(link => joinByLink(browser, link)),
  );

  await ada.button('Add someone').click();
  await says(panel, '5 of 6 places taken');
  await choose('Contacts');
  await panel.getByLabel('Search contacts').fill('PRIYA');
  await ada.button('Add Dr Priya Nair').click();
  const add = ada.controls.getByRole('button', { name: 'Add participant' });
  await says(panel, 'The call is full');
  expect(await add.isDisabled()).toBe(true);
  const sixth = await joinByLink(browser, await copyLink(ada, 'Dr Priya Nair'));

  const everyone = [ada.page, ben.page, customer, ...guests, sixth];
  await Promise.all(
    everyone.map(page => expectMediaToFlow(page, { peers: 5 })),
  );
  expect(await add.isDisabled()).toBe(true);
  await ada.button('Close Add participant').press('Enter');
  await expectFocus(ada.page.getByRole('group', { name: 'In a call' }));
  await says(ben.page, 'The call is full');
  await ben.button('People').click();
  await ben.button('Remove Tom Ruiz').click();
  await ben.button('Remove from call').click();
  await heading(guests[1], 'You were removed from the call').waitFor();
  await expect.poll(() => add.isDisabled()).toBe(false);
  await expectMediaToFlow(customer, { peers: 4 });
  expect([...ada.errors, ...ben.errors]).toEqual([]);
});

test('an unanswered transfer expires and the agent keeps the call; a warm one hands it over', async () => {
  const { adaAgent, benAgent, ada, ben, customer } =
    await callWithColleagueNearby();
  await ben.setStatus('Available');
  const note = 'Charged twice in May';

  const panel = await ada.openPanel('Transfer');
  await ada.button('Choose Ben Adler').click();
  await panel.getByLabel('Note').fill(note);
  await inspect(ada.page, 'transfer-form');
  await ada.button('Transfer to Ben Adler').click();
  await says(ben.sheet, note);
  await says(customer, 'Transferring the call to Ben Adler…');
  await says(ada.page, /Transferring to Ben Adler… 00:/);
  await inspect(ada.page, 'transfer-pending');
  await inspect(ben.page, 'transfer-ringing');
  await server.advance(periods.transfer);
  await says(ada.page, 'No answer from Ben Adler. You still have the call.');
  await ben.sheet.waitFor({ state: 'detached' });
  await expectMediaToFlow(ada.page);
  await expectMediaToFlow(customer);

  await ada.openPanel('Transfer');
  await ada.button('Choose Ben Adler').click();
  await panel.getByRole('switch', { name: 'Warm' }).click();
  await ada.button('Transfer to Ben Adler').click();
  await says(ben.sheet, 'Warm transfer from Ada Okafor');
  await says(ben.sheet, note);
  await says(customer, 'Bringing Ben Adler into the call…');
  await ben.accept();
  await expectMediaToFlow(customer, { peers: 2 });
  await inspect(ada.page, 'transfer-joined');
  await ada.button('Complete transfer').click();
  await heading(ada.page, 'Wrap-up').waitFor();
  await expectMediaToEnd(ada.page);
  await expectMediaToFlow(ben.page);
  await expectMediaToFlow(customer);
  const { id } = await server.db
    .selectFrom('requests')
    .select('id')
    .executeTakeFirstOrThrow();
  expect(await benAgent.must('GET', `/requests/${id}`)).toMatchObject({
    state: 'connected',
    offeredAgentId: benAgent.id,
  });

  // Back to Billing, cold: the customer waits on the same page while Ada wraps up.
  const bens = await ben.openPanel('Transfer');
  await bens.getByRole('radio', { name: 'Skill queue' }).click();
  await ben.button('Choose Billing').click();
  await inspect(ben.page, 'transfer-to-skill');
  await ben.button('Transfer to Billing').click();
  await heading(ben.page, 'Wrap-up').waitFor();
  await says(customer, 'Transferring the call to Billing.');
  await ada.wrapUp('Escalated');
  await ada.accept();
  await expectMediaToFlow(customer);
  expect(await statusOf(adaAgent)).toBe('busy');
  expect([...ada.errors, ...ben.errors]).toEqual([]);
});

test('an agent who is Away dials, and is Away again after no answer, a decline or Cancel', async () => {
  const agent = await server.addAgent('Ada Okafor');
  const ben = await server.availableAgent('Ben Adler');
  await addContact(agent, 'Dr Priya Nair');
  const ada = await AgentApp.signedIn(browser, server, agent);
  await ada.setStatus('Away');
  await ada.openTab('Contacts');
  const dialPriya = async () => {
    await ada.text('Dr Priya Nair').click();
    await ada.button('Call').click();
    return copyLink(ada, 'Dr Priya Nair');
  };

  const missed = await dialPriya();
  expect(await statusOf(agent)).toBe('busy');
  const selfView = (await tileOf(ada.page, 'You')).locator('video');
  await expect
    .poll(() =>
      selfView.evaluate((video: HTMLVideoElement) => video.videoHeight),
    )
    .toBeGreaterThan(0);
  await inspect(ada.page, 'dialling');
  await server.advance(periods.dialling);
  await ada.text("Dr Priya Nair didn't answer").waitFor();
  expect(await statusOf(agent)).toBe('away');
  await expectMediaToEnd(ada.page);
  const priya = await browser.newPage(screens.phone);
  await priya.goto(missed);
  await heading(priya, 'You missed a call from Ada Okafor').waitFor();
  await button(priya, 'Call back').waitFor();
  expect(await button(priya, 'Join the call').count()).toBe(0);

  await ada.page.getByRole('radio', { name: 'Colleagues' }).click();
  await ada.button('Call Ben Adler').click();
  await expect.poll(() => ben.state.offer?.kind).toBe('colleague');
  await says(ada.page, /^Ringing · /);
  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  await ada.text('Ben Adler declined the call').waitFor();
  await ada.button('Call Ben Adler').click();
  await expect.poll(() => ben.state.offer?.kind).toBe('colleague');
  await ada.button('Cancel call').click();
  await expect.poll(() => ben.state.offer).toBeNull();
  expect(await statusOf(agent)).toBe('away');

  await ada.page.getByRole('radio', { name: 'My contacts' }).click();
  await joinByLink(priya, await dialPriya());
  await expectMediaToFlow(ada.page);
  await expectMediaToFlow(priya);
  await hangUp(priya);
  await heading(ada.page, 'Wrap-up').waitFor();
  expect(ada.errors).toEqual([]);
});
