import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../server/testing/ports';
import { DeskProcess } from '../server/testing/process';
import { startServer } from '../server/testing/setup';

async function startMailServer() {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

function newDesk(env: Record<string, string>) {
  const desk = new DeskProcess({
    env: { OIDC_CLIENT_ID: 'desk', MAIL_FROM: 'desk@clinic.example', ...env },
  });
  onTestFinished(() => desk.stop());
  return desk;
}

test('the check passes where each service answers', async () => {
  const { url } = await startServer();
  const desk = newDesk({
    PUBLIC_URL: url,
    OIDC_ISSUER: `${url}/oidc`,
    SMTP_URL: `smtp://${await startMailServer()}`,
  });
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  const { code, stdout } = await desk.attempt('check');
  expect([code, stdout.match(/^\w+/gm)], stdout).toEqual([
    0,
    ['ok', 'ok', 'ok', 'ok'],
  ]);
});

test('the check goes on past a failure, and gives each its cause and no password', async () => {
  const nowhere = `127.0.0.1:${await freePort()}`;
  const desk = newDesk({
    PUBLIC_URL: `http://${nowhere}`,
    DATABASE_URL: `postgres://desk:hunter2@${nowhere}/desk`,
    REDIS_URL: `redis://:hunter2@${nowhere}`,
    OIDC_ISSUER: `${(await startServer()).url}/wrong`,
    SMTP_URL: `smtp://desk:hunter2@${await startMailServer()}`,
  });
  const { code, stdout } = await desk.attempt('check');
  expect(code).toBe(1);
  expect(stdout.trim().split('\n')).toEqual(
    [
      /Database: .*ECONNREFUSED/,
      /http:.*ECONNREFUSED/,
      /Backup: .*ECONNREFUSED/,
      /Redis: .*ECONNREFUSED/,
      /Sign-in service: .*404/,
      /Mail: .*STARTTLS/,
    ].map(cause => expect.stringMatching(`^FAILED  ${cause.source}`)),
  );
  expect(stdout).not.toContain('hunter2');
});
