import { expect, it } from 'vitest';
import { expectFocus, inspect } from './support/access';
import { AgentApp } from './support/agent';
import { joinByLink } from './support/customer';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

browserForFile();
serverForEachTest();

it('from an empty tab, an associate is added, called, edited and deleted', async () => {
  const agent = await server.addAgent('Ada Okafor');
  const app = await AgentApp.available(browser, server, agent);
  const { page } = app;
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });

  await app.openTab('Contacts');
  await app.text('No contacts yet').waitFor();
  await inspect(page, 'contacts-empty');
  // The server has no page for a tab, so a link to one would open an error.
  expect(await page.locator('[href][role=tab]').count()).toBe(0);
  // Tab passes over the Queue tab, which is still mounted.
  await page.getByRole('tab', { name: 'Contacts' }).press('Tab');
  await expectFocus(page.getByRole('radio', { name: 'My contacts' }));

  await app.button('Add contact').click();
  await field('Name').fill('Zoë Müller');
  await page.getByRole('combobox', { name: 'Kind' }).selectOption('associate');
  await field('Organisation').fill('Harbour Labs');
  await field('Phone or call address').fill('020 7946 0958');
  await app.button('Save').click();
  await app.text('Add the country code').waitFor();
  await inspect(page, 'contact-edit');
  await field('Phone or call address').fill('0044 (0)20 7946-0958');
  await app.button('Save').click();
  await app.text('Harbour Labs · +44 20 7946 0958').waitFor();

  await field('Search contacts').fill('nobody');
  await app.text('Nobody matches').waitFor();
  await field('Search contacts').fill('MULLER zoe');
  await app.button(/Zoë Müller/).waitFor();
  await inspect(page, 'contacts');
  await app.button(/Zoë Müller/).click();
  await inspect(page, 'contact-card');
  await app.button('Call').click();

  const link = await app.text(/#invite=/).innerText();
  expect(await agent.must('GET', '/me')).toMatchObject({ status: 'busy' });
  const guest = await joinByLink(browser, link);
  await app.end();
  await guest.close();
  await app.wrapUp();
  expect((await agent.must('GET', '/calls')).items).toMatchObject([
    { direction: 'outbound', partyName: 'Zoë Müller', answered: true },
  ]);

  await app.openTab('Contacts');
  await app.button('Clear search').click();
  await app.button(/Zoë Müller.*Associate/).click();
  await app.button('Edit').click();
  await field('Name').fill('Zoë Brandt');

  // By keyboard: a dialog takes the focus, keeps Tab inside, and hands back on Escape.
  await app.button('Back').press('Enter');
  await expectFocus(page.getByRole('dialog'));
  for (const name of ['Keep editing', 'Discard', 'Keep editing']) {
    await page.keyboard.press('Tab');
    await expectFocus(app.button(name));
  }
  await page.keyboard.press('Escape');
  await expectFocus(app.button('Back'));

  await app.button('Save').click();
  await app.button(/Zoë Brandt/).click();
  await app.button('Edit').click();
  await app.button('Delete contact').click();
  await app.button('Delete').click();
  await app.text('No contacts yet').waitFor();

  const colleague = await server.addAgent('Bo Lindqvist');
  await page.getByRole('radio', { name: 'Colleagues' }).press('Space');
  await page
    .getByRole('button', { name: 'Call Bo Lindqvist', disabled: true })
    .waitFor();
  await colleague.connect();
  await server.act(colleague, 'PUT', '/agents/me/status', {
    status: 'available',
  });
  await page
    .getByRole('button', { name: 'Call Bo Lindqvist', disabled: false })
    .waitFor();
  await inspect(page, 'colleagues');
  await app.button('Call Bo Lindqvist').click();
  await page.getByRole('heading', { name: 'Bo Lindqvist' }).waitFor();
  await server.settle();
  expect(colleague.state.offer).toMatchObject({
    kind: 'colleague',
    fromName: 'Ada Okafor',
  });
  expect(app.errors).toEqual([]);
});
