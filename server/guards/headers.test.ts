import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder, startServer } from '../testing/setup';
import { SignInAttempt } from '../testing/signIn';

test("another site's page can neither write, sign in nor open a socket", async () => {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  for (const origin of [
    'https://elsewhere.example',
    'null',
    `http://site.localhost:${server.port}`,
    'http://localhost:1',
  ]) {
    agent.headers = { origin };
    expect(
      (await agent.http('PUT', '/agents/me/status', { status: 'away' })).body
        .code,
    ).toBe('origin_refused');
    await expect(agent.connect()).rejects.toThrow('websocket error');
    const attempt = new SignInAttempt(server.url, { origin });
    await attempt.open();
    expect((await attempt.submit(agent.email, 'anything')).status).toBe(403);
  }
  agent.headers = { origin: server.url };
  await agent.connect();
  expect((await agent.must('GET', '/me')).status).toBe('offline');
});

test('every page has a policy that allows no inline script and no framing by other sites', async () => {
  const distDir = scratchFolder();
  for (const name of ['agent', 'stage', 'cobrowse', 'customer']) {
    mkdirSync(join(distDir, name));
    writeFileSync(join(distDir, name, 'index.html'), '<!doctype html>');
  }
  const server = await startServer({ distDir });
  const pages = [
    await new SignInAttempt(server.url).open(),
    await new SignInAttempt(server.url).open({ client_id: 'unknown' }),
    ...(await Promise.all(
      ['/agent/', '/stage/', '/cobrowse/', '/join/clinic', '/nowhere'].map(
        path => fetch(server.url + path),
      ),
    )),
  ];
  expect(pages.map(({ status }) => status)).toEqual([
    200, 400, 200, 200, 200, 200, 404,
  ]);
  for (const { headers } of pages) {
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'none'");
    expect(policy).toMatch(/frame-ancestors '(none|self)'(;|$)/);
    expect(policy).not.toMatch(/'unsafe-(inline|eval)'/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
  // A shared or co-browsed site could otherwise send its frame to a second copy of the app.
  expect(
    pages
      .filter(({ headers }) =>
        headers.get('content-security-policy')!.includes("ancestors 'self'"),
      )
      .map(({ url }) => new URL(url).pathname),
  ).toEqual(['/stage/']);
  expect(
    (await fetch(`${server.url}/agent/%2e%2e%2fstage/index.html`)).status,
  ).toBeGreaterThanOrEqual(400);
});

test('OpenAPI describes the routes, who may call them and their errors', async () => {
  const server = await startServer();
  const { paths } = await server.client().must('GET', '/openapi.json');
  const setStatus = paths['/agents/me/status'].put;
  expect(setStatus.security).toEqual([{ bearer: [] }]);
  expect(
    setStatus.requestBody.content['application/json'].schema.required,
  ).toEqual(['status']);
  expect(
    setStatus.responses.default.content['application/json'].schema.required,
  ).toEqual(['code', 'message']);
  expect(paths['/orgs/{slug}/topics'].get.security).toEqual([]);
  const operations: any[] = Object.values(paths).flatMap(Object.values);
  expect(operations.filter(({ summary }) => !summary)).toEqual([]);
  // A generated client names its functions after these.
  expect(
    operations
      .filter(({ operationId = '' }) => !/^[a-z][A-Za-z]+$/.test(operationId))
      .map(({ summary }) => summary),
  ).toEqual([]);
  const ids = operations.map(({ operationId }) => operationId);
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});
