import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';
import { compose } from './message';

const message = {
  address: 'pat@example.com',
  link: 'https://desk.example/join/clinic#invite=abc',
  inviterName: 'Ada',
  displayName: 'Pat',
  expiresAt: null,
};

test('a message is written in the chosen language, and its link opens the page in it', async () => {
  const { config } = await startServer();
  const write = (language?: string) =>
    compose(config, 'Clinic', { ...message, language });

  expect(write('es-MX').subject).toBe('Ada, de Clinic, le está llamando');
  const arabic = write('ar');
  expect(arabic.subject).toContain('\u2068Ada\u2069');
  // A direction mark beside the link would become part of it in some apps.
  expect(arabic.short).toMatch(/ https:\S+\/clinic\?lang=ar#invite=abc$/);
  for (const other of [undefined, 'fr']) {
    expect(write(other)).toMatchObject({
      language: 'en',
      link: message.link,
      subject: 'Ada at Clinic is calling you',
    });
  }
});

test('an agent is told which languages there are', async () => {
  const agent = await (await startServer()).availableAgent('Ada');
  const { items } = await agent.must('GET', '/languages');
  expect(items).toContainEqual({ tag: 'en', name: 'English' });
  expect(items).toContainEqual({ tag: 'ar', name: 'Arabic' });
});
