import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { carmen } from '../server/links/testing/links';
import { DeskProcess } from '../server/testing/process';
import { scratchFolder } from '../server/testing/setup';
import { signIn, SignInAttempt } from '../server/testing/signIn';
import { clinicWithRecord } from './support/installation';

function newDesk(options?: ConstructorParameters<typeof DeskProcess>[0]) {
  const desk = new DeskProcess(options);
  onTestFinished(() => desk.stop());
  return desk;
}

async function refusal(desk: DeskProcess, ...args: string[]) {
  const { code, stderr } = await desk.attempt(...args);
  expect(code, args.join(' ')).toBe(1);
  return stderr;
}

test('an operator sets up, changes and backs up a running server, whose log holds no secret', async () => {
  const desk = newDesk();
  const { agent, secrets } = await clinicWithRecord(desk);

  const changed = await desk.run(
    ...[
      'org',
      'set',
      ' Clinic ',
      '--name',
      'Lakeside',
      '--offer-seconds',
      '30',
    ],
    ...[
      '--cobrowse-site',
      'WWW.example.com/prices',
      '--cobrowse-mask',
      ' .iban, #diagnosis ',
      '--webhook',
      'http://localhost:1/sms',
    ],
  );
  expect(changed).toMatch(
    /https:\/\/www\.example\.com\n.*masks +\.iban, #diagnosis\n.*Webhook secret \(shown once\): \S{32}/s,
  );
  expect((await agent.must('GET', '/me')).organisation).toMatchObject({
    name: 'Lakeside',
    offerSeconds: 30,
    wrapUpSeconds: 120,
  });

  const password = (
    await desk.run('agent', 'password', agent.email.toUpperCase())
  )
    .split(' ')
    .at(-1)!;
  expect((await agent.http('GET', '/me')).status).toBe(401);
  await expect
    .poll(() => agent.received('dismissed'))
    .toEqual([{ reason: 'signed_out' }]);
  const tokens = await signIn(desk.url, agent.email, password);

  const copy = join(desk.folder, 'copy.sqlite');
  await desk.run('backup', copy);
  expect(statSync(copy).mode.toString(8)).toMatch(/600$/);
  expect(await refusal(desk, 'backup', copy)).toContain('already exists');
  expect(await refusal(desk, 'serve', '--port', '1')).toContain(
    'already running',
  );

  expect(await desk.kill('SIGTERM')).toBe(0);
  const lines = desk.output
    .split('\n')
    .filter(line => line.startsWith('{'))
    .map(line => JSON.parse(line));
  expect(lines.find(({ msg }) => msg === 'ready')).toMatchObject({
    relay: expect.stringContaining('not set up'),
    gateway: 'set up',
    mail: expect.stringContaining('not set up'),
  });
  expect(lines).toContainEqual(
    expect.objectContaining({
      route: '/callrecords/:sessionId',
      status: 200,
      caller: agent.id,
    }),
  );
  expect(lines.at(-1).msg).toBe('stopped');
  for (const secret of [
    ...secrets,
    password,
    tokens.access_token,
    tokens.refresh_token,
  ]) {
    expect(desk.output).not.toContain(secret);
  }
});

test('a request that is under way at shutdown is answered', async () => {
  const desk = newDesk();
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  await desk.serve();
  const { token } = await desk.addAgent('Ada', 'clinic');
  const slow = request(`${desk.url}/agents/me/status`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exitCode = desk.kill('SIGTERM');
  await expect.poll(() => desk.output).toContain('"stopping"');
  const [reply] = await once(slow.end('{"status":"away"}'), 'response');
  expect([reply.statusCode, await exitCode]).toEqual([200, 0]);
});

test("the sign-in page's fonts are in the build", async () => {
  const { url } = await newDesk().serve();
  const page = await (await new SignInAttempt(url).open()).text();
  const statuses = await Promise.all(
    [...page.matchAll(/url\((.*?)\)/g)].map(
      async ([, path]) => (await fetch(url + path, { method: 'HEAD' })).status,
    ),
  );
  expect(statuses).toEqual([200, 200, 200, 200]);
});

test('the sample shows its passwords once, and is never served beyond this machine', async () => {
  const desk = await newDesk({ flags: ['--sample'] }).serve();
  const [, password] = /ada@example.com .*password: (\S+)/.exec(desk.output)!;
  expect(desk.output).toContain(`${desk.url}/join/sample`);
  const [, site] = /Its site +(\S+)\//.exec(desk.output)!;
  expect(await (await fetch(site)).text()).toContain(`${desk.url}/button.js`);
  const status = await fetch(`${desk.url}/embed/sample/status`, {
    headers: { origin: site },
  });
  expect(await status.json()).toEqual({ available: false });
  await desk.kill();

  desk.output = '';
  await desk.serve();
  expect(desk.output).not.toContain('password:');
  expect(desk.output).toMatch(/ node \S+ agent password ada@example.com/);
  expect(await signIn(desk.url, 'ada@example.com', password)).toHaveProperty(
    'access_token',
  );
  await desk.kill();

  expect(
    await refusal(desk, 'serve', '--sample', '--host', '0.0.0.0'),
  ).toContain('this machine only');
  desk.env.PUBLIC_URL = 'https://desk.example.com';
  expect(await refusal(desk, 'serve')).toContain('holds the sample accounts');
});

test('a mistake is named, and changes nothing', async () => {
  const desk = newDesk();
  expect(await refusal(desk, 'token', 'ada@example.com')).toContain(
    'There is no database',
  );
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  const addAda = ['agent', 'add', 'ada@example.com', '--name', 'Ada', '--org'];
  const mistakes = [
    [['org', 'add', 'clinic', '--name', 'Again'], 'already exists'],
    [
      ['org', 'add', 'my clinic', '--name', 'Clinic'],
      'letters (a to z), digits and dashes',
    ],
    [['org', 'set', 'clinic', '--name', ' '], 'Enter a name'],
    [
      ['org', 'set', 'clinic', '--cobrowse-site', 'http://example.com'],
      'https://',
    ],
    [['org', 'set', 'clinic', '--cobrowse-mask', ' '], 'a CSS selector'],
    [[...addAda, 'bank'], 'no organisation "bank"'],
    [[...addAda, 'clinic', '--skill', 'Billing:6'], 'from 1 to 5'],
    [['token', 'ada@example.com'], 'No agent has the address'],
  ] as const;
  for (const [args, cause] of mistakes) {
    expect(await refusal(desk, ...args)).toContain(cause);
  }
});

test('a key makes links until it is revoked, and a restore reopens nothing', async () => {
  const desk = newDesk();
  await clinicWithRecord(desk);
  const add = async () => {
    const added = await desk.run(
      'key',
      'add',
      '--org',
      'clinic',
      '--name',
      'CRM',
    );
    const [, id, token] = /id (\S+)\.\n.*: (\S+)/.exec(added)!;
    return desk.client(id, token);
  };
  const [key, other] = [await add(), await add()];
  const issue = () => key.must('POST', '/links', { customer: carmen });
  const [kept, revoked] = [await issue(), await issue()];
  const backup = join(scratchFolder(), 'backup');
  await desk.run('backup', backup);
  await key.must('DELETE', `/links/${revoked.id}`);
  await desk.run('key', 'revoke', key.id);

  await expect(issue()).rejects.toThrow('unauthenticated');
  expect(await desk.run('key', 'list')).toMatch(
    new RegExp(`^${other.id}  \\S+  clinic  CRM\\s*$`),
  );
  expect(await refusal(desk, 'key', 'revoke', 'nope')).toContain('No key');
  expect((await other.must('GET', '/audit')).items.slice(0, 2)).toMatchObject([
    { by: 'cli', action: 'key.revoked', subjectId: key.id, subjectName: 'CRM' },
    { by: 'cli', action: 'key.added', subjectId: other.id },
  ]);

  await desk.kill();
  await desk.run('restore', backup);
  await desk.serve();
  await expect(issue()).rejects.toThrow('unauthenticated');
  expect((await (await add()).must('GET', '/links')).items).toMatchObject([
    { id: kept.id },
  ]);
});
