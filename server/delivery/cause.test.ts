import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../testing/ports';
import { causeOf } from './cause';
import { mailTransport } from './email';

async function failureWith(options: SMTPServerOptions, user = '') {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  const { port } = listener.address() as AddressInfo;
  return mailTransport(`smtp://${user}127.0.0.1:${port}`)
    .sendMail({ from: 'desk@clinic.example', to: 'jo@example.com', text: 'Hi' })
    .then(() => 'sent', causeOf);
}

const refuse = (text: string) => (_what, _session, done) =>
  done(Object.assign(new Error(text), { responseCode: 550 }));

test("a mail server's reason is kept, unless it could quote the recipient", async () => {
  expect(
    await failureWith({ onMailFrom: refuse('Sender is not verified') }),
  ).toContain('550 Sender is not verified');
  expect(await failureWith({}, 'desk:hunter2@')).toMatch(/^ETLS .*STARTTLS/);
  expect(
    await failureWith({ onRcptTo: refuse('5.1.1 No jo@example.com here') }),
  ).toBe('EENVELOPE 550 5.1.1 at RCPT TO');
});

test('a webhook that is not listening is told from any other failure', async () => {
  const url = `http://127.0.0.1:${await freePort()}`;
  expect(await fetch(url).catch(causeOf)).toContain('ECONNREFUSED');
});
