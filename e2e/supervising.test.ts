import { expect, it } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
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

browserForFile();
serverForEachTest();

async function supervisorAtAdmin(screen) {
  const sam = await server.addAgent('Sam Rivera', { role: 'supervisor' });
  const app = await AgentApp.signedIn(browser, server, sam, screen);
  await app.openTab('Admin');
  return { app, show: name => app.page.getByRole('radio', { name }).click() };
}

it('a supervisor reorders, sends on and removes waiting calls, and sets an agent Away', async () => {
  const { app, show } = await supervisorAtAdmin(screens.portrait);
  const ben = await server.availableAgent('Ben Adler', {
    skills: { Loans: 2 },
  });
  const phone = await callAsCustomer(browser, server.url, 'clinic');
  await server.caller('Dev Patel');

  await show('Waiting calls');
  await app.button('Actions for Dev Patel').click();
  await app.button('Move to the front').click();
  await phone.getByText("You're number 2 in the queue").waitFor();
  await inspect(app.page, 'supervisor-waiting');

  await app.button('Actions for Dev Patel').click();
  await app.button('Send to an agent').click();
  await app.button('Send to Ben Adler').waitFor();
  await inspect(app.page, 'supervisor-send');
  await app.button('Send to Ben Adler').click();
  await expect.poll(() => ben.state.offer?.customerName).toBe('Dev Patel');

  await app.button('Actions for Carmen Ruiz').click();
  await app.button('Remove from the queue').click();
  await app.button('Remove').click();
  await heading(phone, "We couldn't take your call").waitFor();
  await inspect(phone, 'customer-turned-away');

  await show('Who is working');
  await app.button('Set Away: Ben Adler').click();
  await expect.poll(() => ben.state.me!.statusReason).toBe('supervisor');
  await inspect(app.page, 'supervisor-agents');
  expect(app.errors).toEqual([]);
});

it('a supervisor answers a call for help, a guest comes back, and the call is ended for all', async () => {
  const { app, show } = await supervisorAtAdmin(screens.landscape);
  const { agent, customer, session } = await server.liveCall();
  const path = `/sessions/${session.id}`;
  const { link } = await agent.must('POST', `${path}/invite`, {
    name: 'Ines Duarte',
  });
  const guest = await joinByLink(browser, link);
  await hangUp(guest);
  await button(guest, 'Join again').waitFor();
  await inspect(guest, 'guest-left');
  await button(guest, 'Join again').click();
  await button(guest, 'Join the call').click();
  await untilInCall(guest);

  await show('Live calls');
  await agent.must('POST', `${path}/help`);
  await app.text('Ada asks for help in the call with Carmen.').waitFor();
  await app.text(/^Asks for help$/).waitFor();
  await inspect(app.page, 'supervisor-live');
  await app.button('Join').click();
  await app.controls.waitFor();
  await guest.getByText(/Sam Rivera.? joined/).waitFor();
  await app.openPanel('Add participant');
  await app.text('Ask a supervisor for help').waitFor();
  await inspect(app.page, 'supervisor-in-call');

  await app.end();
  await app.wrapUp();
  await app.openTab('Admin');
  await app.button('End the call with Carmen').click();
  await app.button('End for everyone').click();
  await heading(guest, 'The call has ended').waitFor();
  await app.text('No calls are going on').waitFor();
  expect(customer.state.visit!.ending).toBe('completed');
  expect(app.errors).toEqual([]);
});
