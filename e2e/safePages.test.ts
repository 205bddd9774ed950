import { expect, test } from 'vitest';
import { inspect } from './support/access';
import { AgentApp } from './support/agent';
import { callAsCustomer, openPanel } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

const MARKUP = '<img src=x onerror=alert(1)>';

browserForFile();
serverForEachTest();

test('from sign-in to Recent, markup stays text and no page breaks its own policy', async () => {
  const agent = await server.addAgent(`Ada ${MARKUP}`, {
    skills: { [MARKUP]: 5 },
  });
  const app = await AgentApp.open(browser, server);
  const violations: string[] = [];
  const watch = page =>
    page.on('console', message => {
      if (/Content.Security.Policy/i.test(message.text())) {
        violations.push(message.text());
      }
    });
  watch(app.page);

  await app.signIn(MARKUP, 'not the password');
  await app.page.getByRole('alert').getByText("don't match").waitFor();
  expect(await app.page.getByLabel('Email').inputValue()).toBe(MARKUP);
  await app.page.getByLabel('Email').fill(agent.email);
  await inspect(app.page, 'sign-in-page');
  await app.page.getByLabel('Password').fill(await server.passwordFor(agent));
  await app.page.keyboard.press('Enter');
  await app.setStatus('Available');

  const customer = await browser.newPage();
  watch(customer);
  await callAsCustomer(customer, server.url, server.org.slug, {
    name: `Carmen ${MARKUP}`,
    topic: MARKUP,
  });
  await app.sheet.getByText(`Carmen ${MARKUP}`).waitFor();
  await app.accept();
  await (await openPanel(customer, 'Chat'))
    .getByRole('textbox')
    .fill(`Hello ${MARKUP}`);
  await customer.keyboard.press('Enter');
  await (await app.openPanel('Chat')).getByText(`Hello ${MARKUP}`).waitFor();
  for (const frame of [...app.page.frames(), ...customer.frames()]) {
    expect(await frame.locator('img[src="x"]').count()).toBe(0);
  }

  await app.end();
  await app.wrapUp('Resolved', `Notes ${MARKUP}`);
  await app.openTab('Recent');
  await app.text(`Notes ${MARKUP}`).waitFor();
  expect(violations).toEqual([]);
});
