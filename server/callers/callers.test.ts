import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';
import { createRequest } from './arrive';

async function post(server, fields, slug = 'clinic') {
  const body = {
    skillId: await server.skillId('Billing'),
    customerName: 'Carmen',
    channel: 'web',
    ...fields,
  };
  return server.client().http('POST', `/orgs/${slug}/requests`, body);
}

test('bad requests are refused by name, and nobody is queued', async () => {
  const server = await startServer();
  const foreignSkill = await server.skillId(
    'Loans',
    await server.addOrg('bank'),
  );
  const cases = [
    [{ customerName: ' \t\u200b ' }, 'name_blank'],
    [{ customerName: 'x'.repeat(101) }, 'name_too_long'],
    [{ skillId: randomUUID() }, 'unknown_skill'],
    [{ skillId: 'Billing' }, 'unknown_skill'],
    [{ skillId: foreignSkill }, 'unknown_skill'],
    [{ channel: 'fax' }, 'invalid_input'],
    [{ priority: 3 }, 'priority_forbidden'],
  ];
  for (const [fields, code] of cases) {
    expect((await post(server, fields)).body.code).toBe(code);
  }
  expect((await post(server, {}, 'nowhere')).body.code).toBe(
    'unknown_organisation',
  );

  const malformed = await fetch(`${server.url}/orgs/clinic/requests`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"skillId":',
  });
  expect([malformed.status, (await malformed.json()).message]).toEqual([
    400,
    expect.stringContaining('JSON'),
  ]);
  expect(await server.db.selectFrom('visits').select('id').execute()).toEqual(
    [],
  );
});

test.each([
  ['  Jose\u0301 \u00a0 Ruiz\n', 'José Ruiz'],
  ['\u202eAda\0', 'Ada'],
  ['王\u3000芳', '王 芳'],
])('the name %j reaches the agent as %j', async (typed, shown) => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await post(server, { customerName: typed }, 'Clinic');
  await server.settle();
  expect(agent.state.offer?.customerName).toBe(shown);
});

test("a customer's token is good for their own request alone", async () => {
  const server = await startServer();
  const one = await server.caller('One');
  const two = await server.caller('Two');

  expect((await one.http('DELETE', `/requests/${two.id}`)).status).toBe(403);
  expect((await one.http('GET', '/queue')).status).toBe(403);
  expect((await one.http('DELETE', `/requests/${one.id}`)).status).toBe(204);
  expect((await one.http('DELETE', `/requests/${one.id}`)).status).toBe(204);
});

test('one address can have only so many calls waiting', async () => {
  const server = await startServer({ waitingPerAddress: 2 });
  const input = {
    skillId: await server.skillId('Billing'),
    customerName: 'Carmen',
    channel: 'web',
  } as const;
  const callFrom = address =>
    server.app.context.desk.run(server.org.id, change =>
      createRequest(change, input, address),
    );
  const { id, token } = await callFrom('office');
  await callFrom('office');

  await expect(callFrom('office')).rejects.toMatchObject({
    code: 'too_many_waiting',
  });
  await expect(callFrom('home')).resolves.toHaveProperty('token');
  await server.client(id, token).must('DELETE', `/requests/${id}`);
  await expect(callFrom('office')).resolves.toHaveProperty('token');
});
