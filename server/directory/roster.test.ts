import { afterEach, beforeEach, expect, it } from 'vitest';
import { type TestAgent, TestServer } from '../testing/server';
import { signIn } from '../testing/signIn';

let server: TestServer;
let sam: TestAgent;
beforeEach(async () => {
  server = await TestServer.start();
  sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
});
afterEach(() => server.stop());

const names = async (agent: TestAgent, query = '') =>
  (await agent.must('GET', `/agents?${query}`)).items.map(
    ({ displayName }: any) => displayName,
  );
const assign = (agent: TestAgent, skills: unknown) =>
  sam.http('PUT', `/agents/${agent.id}/skills`, { skills });

it('lists colleagues by name with their status, and finds them without accents', async () => {
  const ada = await server.addAgent('ada');
  await server.availableAgent('Émile Zola');
  const gone = await server.addAgent('Gone');
  await server.addAgent('Eve', { org: await server.addOrg('bank') });
  await sam.must('PUT', `/agents/${gone.id}`, { active: false });

  expect(await names(ada)).toEqual(['Émile Zola', 'Sam']);
  expect((await ada.must('GET', '/agents?q=ZOLA%20emi')).items).toMatchObject([
    {
      displayName: 'Émile Zola',
      status: 'available',
      skills: [{ name: 'Billing', level: 3 }],
    },
  ]);
  expect(await names(sam, 'scope=roster')).toEqual([
    'ada',
    'Émile Zola',
    'Gone',
    'Sam',
  ]);

  await sam.must('PUT', `/agents/${ada.id}`, { displayName: 'Zoë' });
  expect(await names(sam)).toEqual(['Émile Zola', 'Zoë']);
});

it('adds an agent who can sign in, and a reset signs them out', async () => {
  const skillId = await server.skillId('Billing');
  const fields = {
    displayName: 'Bo',
    email: ' Bo@Clinic.example ',
    role: 'agent',
    skills: [{ skillId, level: 4 }],
  };
  const { agent, password } = await sam.must('POST', '/agents', fields);
  expect(agent).toMatchObject({
    email: 'bo@clinic.example',
    active: true,
    skills: fields.skills,
  });
  expect((await sam.http('POST', '/agents', fields)).body.code).toBe(
    'email_taken',
  );

  const signInAs = async (typed: string) =>
    server.client(
      agent.id,
      (await signIn(server.url, agent.email, typed)).access_token,
    );
  const before = await signInAs(password);
  expect((await before.must('GET', '/me')).id).toBe(agent.id);

  const reset = await sam.must('POST', `/agents/${agent.id}/password`);
  expect((await before.http('GET', '/me')).status).toBe(401);
  expect((await signInAs(password)).token).toBeNull();
  expect((await (await signInAs(reset.password)).must('GET', '/me')).id).toBe(
    agent.id,
  );
  expect((await sam.http('POST', `/agents/${sam.id}/password`)).body.code).toBe(
    'own_password',
  );
});

it('an agent who is given a skill is offered its waiting call at once', async () => {
  const ada = await server.availableAgent('Ada', { skills: {} });
  await server.caller('Carmen');
  expect(ada.state.offer).toBeNull();

  const skills = [
    { skillId: await server.skillId('Billing'), name: 'Billing', level: 1 },
  ];
  await assign(ada, skills);
  await server.settle();
  expect(ada.state.offer).toMatchObject({ customerName: 'Carmen' });
  expect(await ada.must('GET', `/agents/${ada.id}/skills`)).toEqual({ skills });
});

it('routes by a new level, and moves a ringing call on when its skill is taken away', async () => {
  const ada = await server.availableAgent('Ada', { skills: { Billing: 1 } });
  const bo = await server.availableAgent('Bo');
  const skillId = await server.skillId('Billing');
  await assign(ada, [{ skillId, level: 5 }]);
  await server.caller('Carmen');
  await assign(ada, [{ skillId, level: 4 }]);
  await server.settle();
  expect(ada.received('offer')).toHaveLength(1);
  expect(ada.state.offer).not.toBeNull();

  await assign(ada, []);
  await server.settle();
  expect(ada.state).toMatchObject({
    offer: null,
    me: { missedInRow: 0, skills: [] },
  });
  expect(bo.state.offer).toMatchObject({ customerName: 'Carmen' });
});

it('refuses bad skills and keeps the old ones', async () => {
  const ada = await server.addAgent('Ada');
  const skillId = await server.skillId('Billing');
  const foreign = await server.skillId('Loans', await server.addOrg('bank'));
  for (const [skills, code] of [
    [[{ skillId, level: 6 }], 'level_invalid'],
    [[{ skillId, level: 2.5 }], 'level_invalid'],
    [
      [
        { skillId, level: 1 },
        { skillId, level: 2 },
      ],
      'skill_repeated',
    ],
    [[{ skillId: foreign, level: 1 }], 'skill_missing'],
  ]) {
    expect((await assign(ada, skills)).body.code).toBe(code);
  }
  expect((await ada.must('GET', '/me')).skills).toMatchObject([
    { skillId, level: 3 },
  ]);
});

it('takes a deactivated agent out of their call and shuts them out', async () => {
  const { agent, customer } = await server.liveCall();
  await server.act(sam, 'PUT', `/agents/${agent.id}`, { active: false });

  expect(customer.state.seat).toBeNull();
  await expect
    .poll(() => agent.received('dismissed'))
    .toEqual([{ reason: 'deactivated' }]);
  expect((await agent.http('GET', '/contacts')).status).toBe(401);
  expect(
    await sam.must('PUT', `/agents/${agent.id}`, { active: true }),
  ).toMatchObject({
    active: true,
    status: 'offline',
  });
});

it('never leaves the organisation without a supervisor, even when two step down together', async () => {
  for (const change of [{ role: 'agent' }, { active: false }]) {
    expect(await sam.http('PUT', `/agents/${sam.id}`, change)).toMatchObject({
      status: 409,
      body: { code: 'last_supervisor' },
    });
  }
  const ada = await server.addAgent('Ada');
  await sam.must('PUT', `/agents/${ada.id}`, { role: 'supervisor' });
  const replies = await Promise.all(
    [sam, ada].map(agent =>
      agent.http('PUT', `/agents/${agent.id}`, { role: 'agent' }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it("lets only the organisation's own supervisors change the roster", async () => {
  const ada = await server.addAgent('Ada');
  const outsider = await server.addAgent('Eve', {
    role: 'supervisor',
    org: await server.addOrg('bank'),
  });
  for (const [method, path, body] of [
    ['PUT', `/agents/${ada.id}`, { role: 'supervisor' }],
    ['PUT', `/agents/${ada.id}/skills`, { skills: [] }],
    ['POST', `/agents/${ada.id}/password`, undefined],
  ] as const) {
    expect((await ada.http(method, path, body)).status).toBe(403);
    expect((await outsider.http(method, path, body)).status).toBe(404);
  }
  expect((await outsider.http('GET', `/agents/${ada.id}/skills`)).status).toBe(
    404,
  );
  expect((await ada.http('GET', '/agents?scope=roster')).status).toBe(403);
  expect(
    (
      await ada.http('POST', '/agents', {
        displayName: 'X',
        email: 'x@example.com',
        role: 'agent',
      })
    ).status,
  ).toBe(403);
});

it("changes an agent's email, unless it is taken", async () => {
  const agent = await server.addAgent('Ada');
  const password = await server.passwordFor(agent);
  const change = email => sam.http('PUT', `/agents/${agent.id}`, { email });

  expect((await change(sam.email)).body.code).toBe('email_taken');
  expect((await change(' Ada@Example.COM ')).body.email).toBe(
    'ada@example.com',
  );
  expect((await change('ada@example.com')).status).toBe(200);
  expect(await signIn(server.url, 'ada@example.com', password)).toHaveProperty(
    'access_token',
  );
});

it("refuses an edit that would overwrite someone else's, and takes a repeat or one of other fields", async () => {
  const { id } = await server.addAgent('Ada');
  const skillId = await server.skillId('Billing');
  const was = { displayName: 'Ada', skills: [{ skillId, level: 3 }] };
  const edit = async fields =>
    (await sam.http('PUT', `/agents/${id}`, { ...fields, was })).body;

  const promoted = { skills: [{ skillId, level: 5 }] };
  expect(await edit(promoted)).toMatchObject(promoted);
  expect(await edit(promoted)).toMatchObject(promoted);
  expect(await edit({ skills: [] })).toMatchObject({ code: 'agent_changed' });
  expect(await edit({ displayName: 'Ada L' })).toMatchObject({
    displayName: 'Ada L',
    ...promoted,
  });
});
