import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { askForCallBack } from '../server/followups/testing/followUps';
import { placesOf, say, send, wrapUp } from '../server/privacy/testing/traces';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { button, callAsCustomer, heading } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

it('a supervisor finds, exports and erases a person, sets a retention period, and reads the audit list', async () => {
  const { agent, customer } = await server.liveCall({
    customerName: 'Carmen Ruíz',
  });
  await say(customer, 'My card ends in 4111');
  await send(customer, 'Statement');
  await wrapUp(server, agent, { notes: 'Refund agreed' });
  await askForCallBack(server, 'Carmen Ortega');
  const sam = await server.addAgent('Sam Lee', { role: 'supervisor' });
  const app = await AgentApp.available(browser, server, sam);
  const { page } = app;
  const field = (name: RegExp) => page.getByRole('textbox', { name });
  await app.openTab('Admin');
  await app.openTab('Organisation');

  await app.button(/^Find a person/).click();
  await field(/^Name, reference/).fill('CARMEN');
  await app.button(/^Erase .?Carmen Ortega/).waitFor();
  await inspect(page, 'privacy-people');
  const saving = page.waitForEvent('download');
  await app.button(/^Export .?Carmen Ruíz/).click();
  const zip = unzipSync(readFileSync(await (await saving).path()));
  expect(Object.keys(zip)).toEqual(['data.json', 'files/1.pdf']);
  expect(strFromU8(zip['data.json'])).toContain('Refund agreed');

  await app.button(/^Erase .?Carmen Ruíz/).click();
  await app.button('Erase').waitFor();
  await inspect(page, 'privacy-erase');
  await app.button('Erase').click();
  await app.button(/^Erase .?Carmen Ruíz/).waitFor({ state: 'detached' });
  expect(await placesOf(server, 'ruíz')).toEqual([]);
  await app.button('Back').click();

  await app.button(/^Retention period/).click();
  await field(/^Days to keep/).fill('1.000');
  await app.button('Save').click();
  await app.text('Give a whole number').waitFor();
  await field(/^Days to keep/).fill(' ٩٠ ');
  await app.button('Save').click();
  await app.text('Erase what is older than 90 days?').waitFor();
  await inspect(page, 'privacy-retention');
  expect(await sam.must('GET', '/organisation/retention')).toEqual({
    days: null,
  });
  await app.button('Set and erase').click();
  await app.text('Personal data is erased after 90 days').waitFor();
  await inspect(page, 'privacy-rows');

  await app.button(/^Audit list/).click();
  await app.text('Exported a person').waitFor();
  await app.text(/Retention in days.*90/).waitFor();
  await inspect(page, 'privacy-audit');
  await app.button('Back').click();

  await app.openTab('Home');
  await app.openTab('Recent');
  await app.button(/^Erased/).click();
  await app.text('Only its outcome is kept.').waitFor();
  await inspect(page, 'privacy-erased-call');
});

it('someone who is erased while waiting sees the wait end, and can call anew', async () => {
  const sam = await server.addAgent('Sam Lee', { role: 'supervisor' });
  const phone = await callAsCustomer(browser, server.url, 'clinic');
  const [{ id }] = (await sam.must('GET', '/customers')).items;
  await sam.must('DELETE', `/customers/${id}`);
  await heading(phone, "We couldn't take your call").waitFor();
  await inspect(phone, 'privacy-customer');
  await phone.reload();
  await button(phone, 'Continue').waitFor();
  expect(await phone.getByLabel('Your name').inputValue()).toBe('');
});
