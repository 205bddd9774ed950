import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import Provider from 'oidc-provider';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../testing/ports';
import { scratchFolder, startServer } from '../../testing/setup';
import { refresh, signIn, SignInAttempt } from '../../testing/signIn';
import { randomToken } from '../secrets';

const WORKING_DAY = 16 * 60 * 60 * 1000;
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The server, and a second provider with its own keys and accounts, at which `person` signs in. */
async function setUp({
  trustEmail = false,
  emailInIdToken = false,
  spelling = '',
} = {}) {
  const port = await freePort();
  const issuer = {
    url: `http://127.0.0.1:${port}/realm`,
    clientId: 'desk',
    clientSecret: randomToken(),
    trustEmail,
  };
  const server = await startServer({
    issuer: { ...issuer, url: issuer.url + spelling },
    logLevel: 'silent',
  });
  const warn = vi.spyOn(server.app.context.log, 'warn');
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
    conformIdTokenClaims: !emailInIdToken,
    routes: { authorization: '/realm/auth' },
    interactions: { url: (_ctx, { uid }) => `/interaction/${uid}` },
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: 60,
      Grant: 60,
      IdToken: 60,
      Interaction: 60,
      Session: 60,
    },
    findAccount: (_ctx, accountId) => ({
      accountId,
      // As at Okta, only userinfo says whether the email is verified.
      claims: use =>
        use === 'id_token' ? { sub: accountId, email: person.email } : person,
    }),
  });
  provider.use(async (ctx, next) => {
    ctx.path = ctx.path.replace('/realm/.well-known', '/.well-known');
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
          login: { accountId: person.sub, ts: person.signedInAt },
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
    becomes: who => (person = who),
    lastCause: () => (warn.mock.lastCall?.[0] as any).cause,
    agent: await server.addAgent('Ada'),
  };
}

test('an agent is found by verified email once, and by subject from then on', async () => {
  const { signInAs, agent, lastCause } = await setUp();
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
  expect(lastCause()).toBe('no account has that email');
  expect((await signInAs(ada)).me.id).toBe(agent.id);
  expect((await signInAs({ ...ada, email: 'renamed@example.com' })).me.id).toBe(
    agent.id,
  );
  expect((await signInAs({ ...ada, sub: 'u-99' })).me.code).toBe(
    'not_an_agent',
  );
  expect(lastCause()).toBe(`account ${agent.id} is linked to another subject`);
});

test('a verified email may be said only at userinfo, and as a string', async () => {
  const { signInAs, agent, lastCause } = await setUp({ emailInIdToken: true });
  const ada = { sub: 'u-17', email: agent.email };
  expect((await signInAs(ada)).me.code).toBe('not_an_agent');
  expect(lastCause()).toBe('email_verified is missing');
  expect((await signInAs({ ...ada, email_verified: 'true' })).me.id).toBe(
    agent.id,
  );
});

test('a session from before we asked signs nobody in, and the log says so', async () => {
  const { server, becomes, agent, lastCause } = await setUp();
  const signedInAt = Math.floor(Date.now() / 1000) - 600;
  becomes({
    sub: 'u-17',
    email: agent.email,
    email_verified: true,
    signedInAt,
  });
  expect((await new SignInAttempt(server.url).open()).status).toBe(403);
  expect(lastCause()).toMatch(/auth_time/);
});

test("a final slash on the issuer's address neither unlinks an account nor opens it to another subject", async () => {
  const { server, signInAs, agent } = await setUp({ spelling: '/' });
  const ada = { sub: 'u-17', email: agent.email, email_verified: true };
  expect((await signInAs(ada)).me.id).toBe(agent.id);

  server.config.issuer!.url = server.config.issuer!.url.slice(0, -1);
  expect((await signInAs({ ...ada, sub: 'u-99' })).me.code).toBe(
    'not_an_agent',
  );
  expect((await signInAs({ sub: 'u-17' })).me.id).toBe(agent.id);
});

test('a supervisor relinks an account that was made anew, which signs the old one out', async () => {
  const { server, signInAs, agent } = await setUp();
  const ada = { sub: 'u-17', email: agent.email, email_verified: true };
  const old = await signInAs(ada);
  const sam = await server.addAgent('Sam', { role: 'supervisor' });

  await sam.must('DELETE', `/agents/${agent.id}/identity`);
  expect((await old.app.http('GET', '/me')).status).toBe(401);
  expect((await signInAs({ ...ada, sub: 'u-99' })).me.id).toBe(agent.id);
  expect((await signInAs(ada)).me.code).toBe('not_an_agent');
});

test("a wrong client secret is logged in the provider's words", async () => {
  const { server, becomes, lastCause } = await setUp();
  server.config.issuer!.clientSecret = 'mistyped';
  becomes({ sub: 'u-17' });
  await new SignInAttempt(server.url).open();
  expect(lastCause()).toMatch(/invalid_client: client authentication failed/);
});

test('the operator can vouch for an email that the provider says nothing of, but not for one that it calls unverified', async () => {
  const { signInAs, agent } = await setUp({ trustEmail: true });
  for (const email_verified of [false, 'false']) {
    const { me } = await signInAs({
      sub: 'u-17',
      email: agent.email,
      email_verified,
    });
    expect(me.code).toBe('not_an_agent');
  }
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
  const { server, stopProvider, lastCause } = await setUp();
  const refused = 'sign-in service did not confirm';
  const attempt = new SignInAttempt(server.url);
  expect(await (await attempt.open()).text()).toContain(refused);
  expect(lastCause()).toMatch(/access_denied/);

  const forged = `${server.url}/sign-in/return?code=guess&state=guess`;
  expect(await (await attempt.visit(forged)).text()).toContain(refused);
  expect(
    await (await new SignInAttempt(server.url).visit(forged)).text(),
  ).toContain('This page has expired');

  stopProvider();
  expect(await (await attempt.open()).text()).toContain(refused);
  expect(lastCause()).toMatch(/^fetch failed: \w/);
});
