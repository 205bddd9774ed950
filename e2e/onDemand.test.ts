import { test } from 'vitest';
import { issueLink } from '../server/links/testing/links';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { screens } from './support/browser';
import { button, heading } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

test('Admin is fetched when it is opened, and a failed load offers a retry', async () => {
  const supervisor = await server.addAgent('Sam', { role: 'supervisor' });
  const app = await AgentApp.signedIn(browser, server, supervisor);
  await app.page.route('**/AdminScreen-*.js', route => route.abort(), {
    times: 1,
  });
  await app.openTab('Admin');
  await app.button('Retry').waitFor();
  await inspect(app.page, 'admin-not-loaded');
  await Promise.all([
    app.page.waitForEvent('load'),
    app.button('Retry').click(),
  ]);
  await app.openTab('Admin');
  await app.text('Live calls').waitFor();
});

test("Try again reloads a customer's link whose script did not arrive", async () => {
  await server.addAgent('Ada');
  const { url } = await issueLink(server);
  const phone = await browser.newPage(screens.phone);
  await phone.route('**/LinkEntry-*.js', route => route.abort(), { times: 1 });
  await phone.goto(url);
  await heading(phone, "We can't open this page").waitFor();
  await inspect(phone, 'customer-link-not-loaded');
  await Promise.all([
    phone.waitForEvent('load'),
    button(phone, 'Try again').click(),
  ]);
  await heading(phone, /Hello, .?Carmen Ruiz/).waitFor();
});
