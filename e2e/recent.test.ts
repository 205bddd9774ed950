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

it('a supervisor searches and filters Recent, and finds the way back to every call', async () => {
  for (const [agentName, customerName, skill, outcome, notes] of [
    ['Ada Okafor', 'Zoë Müller', 'Billing', 'resolved', 'Refund sent'],
    ['Ben Carter', 'Dev Patel', 'Loans', 'escalated', 'Wants a refund too'],
  ]) {
    const { agent, session } = await server.liveCall({
      agentName,
      customerName,
      skill,
    });
    await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
    await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
      outcome,
      notes,
    });
  }
  const sam = await server.addAgent('Sam Reed', { role: 'supervisor' });
  const app = await AgentApp.signedIn(browser, server, sam);
  const { page } = app;
  const rows = app.button(/Zoë Müller|Dev Patel/);
  const shows = (...names: string[]) =>
    expect
      .poll(() => rows.allTextContents(), { timeout: 10_000 })
      .toEqual(names.map(name => expect.stringContaining(name)));
  const choose = (name: string, label: string) =>
    page.getByRole('combobox', { name }).selectOption({ label });
  const search = page.getByRole('textbox', { name: /^Search name/ });

  await app.openTab('Recent');
  await search.fill('zoe MULLER');
  await shows('Zoë Müller');
  await search.fill('refund');
  await shows('Dev Patel', 'Zoë Müller');

  await app.button('Filter').click();
  await choose('Agent', 'Ben Carter');
  await choose('Skill', 'Loans');
  await choose('Days', 'Other days');
  await page.getByLabel('First day').fill('5/3/2020');
  await app.button('Show calls').click();
  await app.text('Write the date with its year first').waitFor();
  await inspect(page, 'recent-filter');
  await page.getByLabel('First day').fill('2020/3/5');
  await app.button('Show calls').click();
  await shows('Dev Patel');
  await inspect(page, 'recent-found');

  await app.button('Filter (3)').click();
  await choose('Days', 'Last 7 days');
  await choose('Outcome', 'Resolved');
  await app.button('Show calls').click();
  await app.text('No calls match').waitFor();
  await inspect(page, 'recent-no-match');
  await app.button('Clear search and filters').click();
  await shows('Dev Patel', 'Zoë Müller');
  expect(await search.inputValue()).toBe('');
  expect(app.errors).toEqual([]);
});
