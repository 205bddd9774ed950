import { expect, test } from 'vitest';
import { translations } from '../scripts/lib/translations';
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

const { ar, es } = translations;

test('the page speaks the browser’s language, loads no other, and switches without losing the form or the call', async () => {
  const app = await AgentApp.signedIn(
    browser,
    server,
    await server.addAgent('Ada Okafor'),
  );
  await app.setStatus('Available');
  const page = await browser.newPage({ ...screens.phone, locale: 'es-MX' });
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url()));
  await page.goto(`${server.url}/join/${server.org.slug}`);
  await page.getByLabel(es.page.yourName).fill('Omar (Jr.)');
  await inspect(page, 'language-es-form');
  expect(fetched.filter(url => /\/(ar|es)-|arabic/.test(url))).toEqual([
    expect.stringContaining('/es-'),
  ]);

  await page.getByLabel(es.page.language).selectOption('ar');
  await heading(page, ar.page.detailsTitle).waitFor();
  expect(await page.getAttribute('html', 'dir')).toBe('rtl');
  expect(await page.getByLabel(ar.page.yourName).inputValue()).toBe(
    'Omar (Jr.)',
  );
  await page.getByRole('radio', { name: 'Billing' }).check();
  await inspect(page, 'language-ar-form');
  await button(page, ar.page.continue).click();
  await button(page, ar.page.joinQueue).click();
  await app.sheet.getByText('Arabic').waitFor();
  await inspect(page, 'language-ar-queue');
  await inspect(app.page, 'language-offer');
  await app.button('Accept').click();

  await button(page, ar.page.endCall).waitFor();
  await app.text('Billing · Arabic').waitFor();
  await app.openPanel('Add participant');
  await app.page.getByRole('radio', { name: 'Guest' }).click();
  await app.page.getByLabel('Phone or email').fill('ines@example.com');
  await app.page
    .getByRole('combobox', { name: 'Language' })
    .selectOption('Spanish');
  await inspect(app.page, 'language-invite');
  await page.reload();
  await button(page, ar.page.chat).click();
  await page
    .getByRole('textbox', { name: ar.chat.message })
    .fill('مرحبًا Ada!');
  await button(page, ar.chat.send).click();
  await page.getByText(ar.stage.role.agent).waitFor();
  await inspect(page, 'language-ar-call');
  await page.getByLabel(ar.page.language).selectOption('es');
  await page.getByText(es.stage.role.agent).waitFor();
  await inspect(page, 'language-es-call');
  await button(page, es.page.endCall).click();
  await heading(page, /llamada/).waitFor();
});

test('a language that does not load says so, and trying again mends it', async () => {
  const page = await browser.newPage({ ...screens.phone, locale: 'ar' });
  await page.route('**/{ar,es}-*.js', route => route.abort(), { times: 1 });
  await page.goto(`${server.url}/join/nowhere`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText(ar.errors.unknown_organisation).waitFor();

  await page.route('**/es-*.js', route => route.abort());
  await page.getByLabel(ar.page.language).selectOption('es');
  await page.getByText(ar.page.languageFailed).waitFor();
  expect(await page.getByLabel(ar.page.language).inputValue()).toBe('ar');
});
