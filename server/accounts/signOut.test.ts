import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { issueScriptToken } from '../base/auth/scriptTokens';
import { startServer } from '../testing/setup';
import { refresh, signIn, SignInAttempt } from '../testing/signIn';

const MINUTE = 60 * 1000;

async function anotherDevice(server, agent, lifetime = 60 * MINUTE) {
  return server.client(
    agent.id,
    await issueScriptToken(server.db, agent.id, server.clock.now() + lifetime),
  );
}

test('signing out ends the tokens, the socket and the call, and sets Offline', async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const tokens = await signIn(
    server.url,
    agent.email,
    await server.passwordFor(agent),
  );
  const tablet = await server.client(agent.id, tokens.access_token).connect();
  await server.act(tablet, 'PUT', '/agents/me/status', { status: 'available' });
  const customer = await server.caller('Carmen');
  await server.accept(tablet);

  await server.act(tablet, 'POST', '/auth/sign-out');
  await expect.poll(() => tablet.socket!.connected).toBe(false);
  expect(tablet.received('dismissed')).toEqual([{ reason: 'signed_out' }]);
  expect(customer.state.seat).toBeNull();
  expect((await agent.must('GET', '/me')).status).toBe('offline');
  expect((await tablet.http('GET', '/me')).status).toBe(401);
  await expect(tablet.connect()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(await refresh(server.url, tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });
});

test('signing out on a replaced device leaves the other one in its call', async () => {
  const server = await startServer();
  const { agent: replaced } = await server.liveCall();
  const current = await anotherDevice(server, replaced);
  await current.connect({ claim: 'force' });

  await server.act(replaced, 'POST', '/auth/sign-out');
  await server.advance(1000);
  expect((await replaced.http('GET', '/me')).status).toBe(401);
  expect(current.socket!.connected).toBe(true);
  expect(current.state.seat!.session.state).toBe('live');
});

test('a socket ends after its sign-in has expired, but not in the middle of a call', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  const device = await anotherDevice(server, agent, MINUTE);
  await device.connect({ claim: 'force' });
  await server.advance(11 * MINUTE);
  expect(device.state.seat!.session.state).toBe('live');

  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  await server.advance(3 * MINUTE);
  await server.advance(11 * MINUTE);
  await expect
    .poll(() => device.received('dismissed'))
    .toEqual([{ reason: 'signed_out' }]);
});

test('changing the password needs the present one, and ends only the other sign-ins', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const currentPassword = await server.passwordFor(agent);
  const other = await anotherDevice(server, agent);
  const newPassword = 'cafe\u0301 au lait, no sugar';
  const change = async body =>
    (await agent.http('PUT', '/agents/me/password', body)).body?.code;

  expect(await change({ currentPassword, newPassword: 'short' })).toBe(
    'password_too_short',
  );
  expect(await change({ currentPassword, newPassword: ' '.repeat(12) })).toBe(
    'password_too_short',
  );
  expect(await change({ currentPassword: 'wrong', newPassword })).toBe(
    'password_wrong',
  );
  expect((await other.http('GET', '/me')).status).toBe(200);

  expect(await change({ currentPassword, newPassword })).toBeUndefined();
  await server.advance(1000);
  expect((await other.http('GET', '/me')).status).toBe(401);
  expect((await agent.must('GET', '/me')).status).toBe('available');
  expect(
    await signIn(server.url, agent.email, newPassword.normalize('NFC')),
  ).toHaveProperty('access_token');
});

test('a request that was held back cannot undo the deactivation of its sender', async () => {
  const server = await startServer();
  const leaver = await server.addAgent('Lee', { role: 'supervisor' });
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const held = request(`${server.url}/agents/${leaver.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${leaver.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(held, 'continue');
  await boss.must('PUT', `/agents/${leaver.id}`, { active: false });

  const [reply] = await once(held.end('{"active":true}'), 'response');
  expect(reply.statusCode).toBe(401);
});

test('the hash of a refresh token ends its sign-in and no other, and opens nothing', async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const tokens = await signIn(
    server.url,
    agent.email,
    await server.passwordFor(agent),
  );
  const tablet = await server.client(agent.id, tokens.access_token).connect();
  await server.act(tablet, 'PUT', '/agents/me/status', { status: 'available' });
  const tokenHash = createHash('sha256')
    .update(tokens.refresh_token)
    .digest('hex');
  expect(await refresh(server.url, tokenHash)).toHaveProperty('error');

  for (let sent = 0; sent < 2; sent += 1) {
    await server.act(server.client(), 'POST', '/auth/revoke', { tokenHash });
  }
  expect((await tablet.http('GET', '/me')).status).toBe(401);
  expect(await refresh(server.url, tokens.refresh_token)).toHaveProperty(
    'error',
  );
  expect((await agent.must('GET', '/me')).status).toBe('offline');
});

test("signing out everywhere ends each of the agent's sign-ins, and nobody else's", async () => {
  const server = await startServer();
  const desk = await server.availableAgent('Ada');
  const colleague = await server.addAgent('Ben');
  const phone = await anotherDevice(server, desk);

  await server.act(phone, 'POST', '/auth/sign-out-everywhere');
  await expect.poll(() => desk.socket!.connected).toBe(false);
  const statuses = [desk, phone, colleague].map(
    async device => (await device.http('GET', '/me')).status,
  );
  expect(await Promise.all(statuses)).toEqual([401, 401, 200]);
});

test('a deactivated agent is told so on each device, and reactivation revives no token', async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const password = await server.passwordFor(agent);
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const codeFor = async device => (await device.http('GET', '/me')).body.code;

  await sam.must('PUT', `/agents/${agent.id}`, { active: false });
  const tokens = await signIn(server.url, agent.email, password);
  expect(await codeFor(agent)).toBe('deactivated');
  expect(await codeFor(server.client('', tokens.access_token))).toBe(
    'deactivated',
  );

  await sam.must('PUT', `/agents/${agent.id}`, { active: true });
  expect(await codeFor(agent)).toBe('unauthenticated');
});

test("a key for a colleague's notes comes back to that colleague alone", async () => {
  const server = await startServer();
  const [ada, ben] = [
    await server.addAgent('Ada'),
    await server.addAgent('Ben'),
  ];
  const key = await ben.must('POST', '/notes-keys', { agentId: ada.id });
  expect(await ada.must('GET', `/notes-keys/${key.id}`)).toEqual(key);
  expect(await ben.must('GET', `/notes-keys/${key.id}`)).not.toEqual(key);
  expect(
    await ben.must('POST', '/notes-keys', { agentId: ada.id }),
  ).not.toMatchObject({ secret: key.secret });
});

test("going back to a finished sign-in page returns to the browser's app", async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  const browser = new SignInAttempt(server.url);
  browser.redirectUri = `${server.url}/agent/`;
  await browser.open();
  const page = browser.location;
  await browser.submit(agent.email, await server.passwordFor(agent));

  await browser.visit(page);
  expect(browser.location).toBe(browser.redirectUri);
});
