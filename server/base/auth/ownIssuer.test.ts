import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import Provider from 'oidc-provider';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../testing/ports';
import { scratchFolder, startServer } from '../../testing/setup';
import { refresh, signIn, SignInAttempt } from '../../testing/signIn';
import { randomToken } from '../secrets';

const WORKING_DAY = 16 * 60 * 60 * 1000;
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The server, and a second provider with its own keys and accounts, at which `person` signs in. */
async function setUp({ trustEmail = false } = {}) {
  const port = await freePort();
  const issuer = {
    url: `http://127.0.0.1:${port}`,
    clientId: 'desk',
    clientSecret: randomToken(),
    trustEmail,
  };
  const server = await startServer({ issuer, logLevel: 'silent' });
  let person: any = null;

  const provider = new Provider(issuer.url, {
    clients: [
      {
        client_id: 'desk',
        client_secret: issuer.clientSecret,
        redirect_uris: [`${server.url}/sign-in/return`],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    // The test's browser keeps one jar for every site.
    cookies: {
      keys: [randomToken()],
      names: { session: 'hr', interaction: 'hr_step', resume: 'hr_resume' },
    },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: 60,
      Grant: 60,
      IdToken: 60,
      Interaction: 60,
      Session: 60,
    },
    findAccount: (_ctx, accountId) => ({ accountId, claims: () => person }),
  });
  provider.use(async (ctx, next) => {
    if (!ctx.path.startsWith('/interaction/')) {
      return next();
    }
    const grant = new provider.Grant({
      accountId: person?.sub,
      clientId: 'desk',
    });
    grant.addOIDCScope('openid email');
    const result = person
      ? {
          login: { accountId: person.sub },
          consent: { grantId: await grant.save() },
        }
      : { error: 'access_denied' };
    ctx.redirect(await provider.interactionResult(ctx.req, ctx.res, result));
  });
  const listener = provider.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const stopProvider = () => listener.close().closeAllConnections();
  onTestFinished(stopProvider);

  async function signInAs(who) {
    person = who;
    const attempt = new SignInAttempt(server.url);
    await attempt.open();
    const tokens = await attempt.redeem();
    const app = server.client('', tokens.access_token);
    return { tokens, app, me: (await app.http('GET', '/me')).body };
  }
  return {
    server,
    signInAs,
    stopProvider,
    agent: await server.addAgent('Ada'),
  };
}

test('an agent is found by verified email once, and by subject from then on', async () => {
  const { signInAs, agent } = await setUp();
  const ada = {
    sub: 'u-17',
    email: agent.email.toUpperCase(),
    email_verified: true,
  };
  expect((await signInAs({ ...ada, email_verified: false })).me.code).toBe(
    'not_an_agent',
  );
  expect(
    (await signInAs({ ...ada, email: 'nobody@example.com' })).me.code,
  ).toBe('not_an_agent');
  expect((await signInAs(ada)).me.id).toBe(agent.id);
  expect((await signInAs({ ...ada, email: 'renamed@example.com' })).me.id).toBe(
    agent.id,
  );
  expect((await signInAs({ ...ada, sub: 'u-99' })).me.code).toBe(
    'not_an_agent',
  );
});

test('an unverified email is believed only when the operator says so', async () => {
  const { signInAs, agent } = await setUp({ trustEmail: true });
  expect((await signInAs({ sub: 'u-17', email: agent.email })).me.id).toBe(
    agent.id,
  );
});

test('there are no passwords, and signing out or the end of the day ends the tokens', async () => {
  const { server, signInAs, agent } = await setUp();
  const ada = { sub: 'u-17', email: agent.email, email_verified: true };
  const { app, tokens } = await signInAs(ada);
  expect(await app.must('GET', '/auth/config')).toMatchObject({
    passwords: false,
  });
  const change = { currentPassword: 'a', newPassword: 'a long enough one' };
  expect((await app.http('PUT', '/agents/me/password', change)).body.code).toBe(
    'passwords_elsewhere',
  );
  expect(
    (await app.http('POST', '/sign-in/any', { email: agent.email })).status,
  ).toBe(404);

  await app.must('POST', '/auth/sign-out');
  expect((await app.http('GET', '/me')).status).toBe(401);
  expect(await refresh(server.url, tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });

  const next = await signInAs(ada);
  await next.app.connect();
  await server.advance(WORKING_DAY + 1);
  expect(next.app.received('dismissed')).toEqual([{ reason: 'signed_out' }]);
  expect(await refresh(server.url, next.tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });
});

test('a sign-in from the time of passwords also ends with the day', async () => {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir });
  const agent = await server.addAgent('Ada');
  const password = await server.passwordFor(agent);
  const tokens = await signIn(server.url, agent.email, password);
  const renew = () => refresh(server.url, tokens.refresh_token);

  server.config.issuer = {
    url: 'http://127.0.0.1:1',
    clientId: 'desk',
    clientSecret: null,
    trustEmail: false,
  };
  await server.restart();
  // The first tries may meet connections that the restart closed.
  await expect.poll(renew).toHaveProperty('access_token');
  await server.advance(WORKING_DAY);
  expect(await renew()).toMatchObject({
    error: 'invalid_grant',
  });
});

test('a refusal, a forged return and an outage each end on a page that says so', async () => {
  const { server, stopProvider } = await setUp();
  const refused = 'sign-in service did not confirm';
  const attempt = new SignInAttempt(server.url);
  expect(await (await attempt.open()).text()).toContain(refused);

  const forged = `${server.url}/sign-in/return?code=guess&state=guess`;
  expect(await (await attempt.visit(forged)).text()).toContain(refused);
  expect(
    await (await new SignInAttempt(server.url).visit(forged)).text(),
  ).toContain('This page has expired');

  stopProvider();
  expect(await (await attempt.open()).text()).toContain(refused);
});
