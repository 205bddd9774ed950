import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/setup';
import { refresh, signIn, SignInAttempt } from '../../testing/signIn';

const HOUR = 60 * 60 * 1000;

async function setUp() {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const password = await server.passwordFor(agent);
  return {
    server,
    agent,
    password,
    signInAgain: () => signIn(server.url, agent.email, password),
    device: tokens => server.client(agent.id, tokens.access_token),
  };
}

describe('signing in', () => {
  test('discovery, the page and the code lead to the agent, however the email is typed', async () => {
    const { server, agent, password, device } = await setUp();
    const { issuer } = await server.client().must('GET', '/auth/config');
    const discovery = await fetch(
      `${issuer}/.well-known/openid-configuration`,
      {
        headers: { 'x-forwarded-host': 'elsewhere.example' },
      },
    );
    expect(await discovery.json()).toMatchObject({
      issuer: `${server.url}/oidc`,
      authorization_endpoint: `${server.url}/oidc/auth`,
      token_endpoint: `${server.url}/oidc/token`,
    });

    const tokens = await signIn(
      server.url,
      ` ${agent.email.toUpperCase()} `,
      `${password} `,
    );
    expect(await device(tokens).must('GET', '/me')).toMatchObject({
      id: agent.id,
    });

    const stored = JSON.stringify([
      await server.db.selectFrom('credentials').selectAll().execute(),
      await server.db.selectFrom('passwords').selectAll().execute(),
    ]);
    for (const secret of [
      password,
      tokens.access_token,
      tokens.refresh_token,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });

  test('a wrong password and an unknown email get one answer, and markup stays text', async () => {
    const { server, agent, password } = await setUp();
    const attempt = new SignInAttempt(server.url);
    await attempt.open();
    const wrong = await attempt.submit(agent.email, 'not-the-password');
    const unknown = await attempt.submit('"><img src=x>', password);
    const pages = [await wrong.text(), await unknown.text()];
    expect([wrong.status, unknown.status]).toEqual([400, 400]);
    pages.forEach(page => expect(page).toContain('email and password don'));
    expect(pages[1]).not.toContain('<img');

    await attempt.submit(agent.email, password);
    expect(await attempt.redeem()).toHaveProperty('refresh_token');
  });

  test('a shared browser is asked again, and the next agent gets their own account', async () => {
    const { server, agent, password } = await setUp();
    const ben = await server.addAgent('Ben');
    const browser = new SignInAttempt(server.url);
    await browser.open();
    await browser.submit(agent.email, password);
    expect(await (await browser.open()).text()).toContain('type="password"');
    await browser.submit(ben.email, await server.passwordFor(ben));
    const { access_token: token } = await browser.redeem();
    expect((await server.client('', token).must('GET', '/me')).id).toBe(ben.id);
  });

  test('redirects match exactly, and PKCE is required', async () => {
    const server = await startServer();
    for (const uri of [
      `${server.url}/agent`,
      `${server.url}/agent/?next=1`,
      `${server.url}/agent/../join/`,
      'http://localhost:1/agent/',
      'videodesk://signed-in/more',
    ]) {
      const page = await new SignInAttempt(server.url).open({
        redirect_uri: uri,
      });
      expect([uri, page.status]).toEqual([uri, 400]);
      expect(await page.text()).toContain('redirect_uri did not match');
    }
    const attempt = new SignInAttempt(server.url);
    await attempt.open({ code_challenge: '', code_challenge_method: '' });
    expect(attempt.location).toContain('error=invalid_request');
  });

  test('a code needs its verifier and works once, even when sent twice together', async () => {
    const { server, agent, password, device } = await setUp();
    const attempt = new SignInAttempt(server.url);
    await attempt.open();
    await attempt.submit(agent.email, password);
    const { verifier } = attempt;
    attempt.verifier = 'x'.repeat(64);
    expect(await attempt.redeem()).toMatchObject({ error: 'invalid_grant' });

    attempt.verifier = verifier;
    const granted = await attempt.redeem();
    expect((await device(granted).http('GET', '/me')).status).toBe(200);
    expect(await attempt.redeem()).toMatchObject({ error: 'invalid_grant' });
    expect((await device(granted).http('GET', '/me')).status).toBe(401);

    await attempt.open();
    await attempt.submit(agent.email, password);
    const together = await Promise.all([attempt.redeem(), attempt.redeem()]);
    expect(together.map(({ error }) => error)).toContain('invalid_grant');
  });

  test('a stale page says what to do', async () => {
    const { server, agent, password } = await setUp();
    const attempt = new SignInAttempt(server.url);
    await attempt.open();
    await server.advance(2 * HOUR);
    expect(
      await (await attempt.submit(agent.email, password)).text(),
    ).toContain('This page has expired');
  });

  test('someone who is deactivated signs in, and is told so', async () => {
    const { server, signInAgain, device } = await setUp();
    await server.db.updateTable('agents').set({ active: 0 }).execute();
    expect(await device(await signInAgain()).http('GET', '/me')).toMatchObject({
      status: 401,
      body: { code: 'deactivated' },
    });
  });
});

describe('refreshing', () => {
  test('survives a lost reply, and a replay ends the sign-in and its socket', async () => {
    const { server, signInAgain, device } = await setUp();
    const first = await signInAgain();
    await server.advance(HOUR);
    expect((await device(first).http('GET', '/me')).status).toBe(401);

    const lost = await refresh(server.url, first.refresh_token);
    const second = await refresh(server.url, first.refresh_token);
    const third = await refresh(server.url, second.refresh_token);
    expect(
      new Set([first, lost, second, third].map(each => each.refresh_token))
        .size,
    ).toBe(4);
    const tablet = await device(third).connect();

    expect(await refresh(server.url, first.refresh_token)).toMatchObject({
      error: 'invalid_grant',
    });
    expect((await tablet.http('GET', '/me')).status).toBe(401);
    await server.advance(1000);
    await expect
      .poll(() => tablet.received('dismissed'))
      .toEqual([{ reason: 'signed_out' }]);
  });
});
