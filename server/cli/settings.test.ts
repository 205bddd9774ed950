import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig, settingNames } from './settings';

const flags = { data: '/srv/desk', port: 3000 };

test('with nothing set, the server is for this machine and trusts no other', () => {
  expect(readConfig({ SMTP_URL: ' ' }, flags)).toMatchObject({
    publicUrl: 'http://localhost:3000',
    trustedProxies: ['loopback'],
    cobrowse: { gatewayUrl: 'http://localhost:3000', intranet: [] },
    relay: null,
    mail: null,
    webhookIntranet: [],
    metricsToken: null,
  });
});

test('values are read as people write them', () => {
  const variables = {
    PUBLIC_URL: ' HTTPS://Desk.Example.com:443/ ',
    TRUSTED_PROXIES: '10.0.0.0/8, fd00::1',
    TURN_URLS: 'turn:a.example:3478 turns:a.example:5349?transport=tcp,',
    TURN_SECRET: 'x'.repeat(16),
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'Riverside Clinic <desk@example.com>',
  };
  expect(readConfig(variables, flags)).toMatchObject({
    publicUrl: 'https://desk.example.com',
    trustedProxies: ['10.0.0.0/8', 'fd00::1'],
    relay: {
      urls: ['turn:a.example:3478', 'turns:a.example:5349?transport=tcp'],
    },
    mail: { from: variables.MAIL_FROM },
    cobrowse: { gatewayUrl: null },
  });
});

test.each([
  [{ PUBLIC_URL: 'http://desk.example.com' }, 'PUBLIC_URL must be an https://'],
  [{ PUBLIC_URL: 'https://example.com/desk' }, 'with no path'],
  [{ PUBLIC_URL: 'desk' }, 'PUBLIC_URL must be'],
  [{ REDIS_URL: 'redis://cache' }, 'REDIS_URL needs DATABASE_URL'],
  [{ TURN_URLS: 'turn:a.example' }, 'TURN_URLS needs TURN_SECRET'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must be'],
  [{ COBROWSE_INTRANET: '10.1' }, 'COBROWSE_INTRANET must be'],
  [
    { OIDC_ISSUER: 'http://id.example', OIDC_CLIENT_ID: 'desk' },
    'OIDC_ISSUER must be an https://',
  ],
  [{ METRICS_TOKEN: 'short' }, 'METRICS_TOKEN must be at least 16'],
  [{ WAITING_PER_ADDRESS: '0' }, 'above 0'],
  [
    {
      PUBLIC_URL: 'https://example.com',
      COBROWSE_GATEWAY_URL: 'https://browse.example.com',
    },
    'a domain apart',
  ],
  [
    {
      PUBLIC_URL: 'https://desk.example.com',
      COBROWSE_GATEWAY_URL: 'https://browse.example.com',
    },
    'a domain apart',
  ],
])('%j is refused', (variables, fault) => {
  expect(() => readConfig(variables, flags)).toThrow(fault);
});

test('every fault is named at once, and no secret is repeated', () => {
  const read = () =>
    readConfig(
      { DATABASE_URL: 'mysql://desk:hunter2@db', LOG_LEVEL: 'loud' },
      flags,
    );
  expect(read).toThrow(/DATABASE_URL must be a postgres.*LOG_LEVEL must be/s);
  expect(read).not.toThrow('hunter2');
});

test('the manual has every setting', () => {
  const manual = readFileSync('docs/deploy.md', 'utf8');
  expect(settingNames.filter(name => !manual.includes(`\`${name}\``))).toEqual(
    [],
  );
});
