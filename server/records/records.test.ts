import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

async function finishedCall(server, options = {}) {
  const { agent, session } = await server.liveCall(options);
  await server.advance(61_000);
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  return { agent, path: `/callrecords/${session.id}` };
}

test('a call is listed as needing wrap-up, and saving it frees the agent', async () => {
  const server = await startServer();
  const { agent, path } = await finishedCall(server);
  expect((await agent.must('GET', '/calls')).items).toMatchObject([
    {
      direction: 'inbound',
      partyName: 'Carmen',
      skillName: 'Billing',
      durationSec: 61,
      outcome: null,
    },
  ]);

  const notes = ' <b>Refund</b>\r\n\t€12,50 — 返金 🙂 ';
  await server.act(agent, 'PUT', path, { outcome: 'followup', notes });
  expect(agent.state.me?.status).toBe('available');
  expect(await agent.must('GET', path)).toMatchObject({
    outcome: 'followup',
    notes,
    savedAt: server.clock.now(),
  });
});

test.each([
  [{ outcome: 'resolved', notes: 'x'.repeat(4001) }, 'notes_too_long'],
  [{ outcome: 'resolved', notes: 'a\0b' }, 'text_unstorable'],
  [{ outcome: 'fine', notes: '' }, 'outcome_missing'],
  [{ outcome: 'resolved' }, 'invalid_input'],
])(
  'a bad save is refused by name and changes nothing (%#)',
  async (body, code) => {
    const server = await startServer();
    const { agent, path } = await finishedCall(server);

    expect(await agent.http('PUT', path, body)).toMatchObject({
      status: 400,
      body: { code },
    });
    expect((await agent.must('GET', '/me')).status).toBe('wrapup');
    expect(
      (
        await agent.must('PUT', path, {
          outcome: 'resolved',
          notes: 'x'.repeat(4000),
        })
      ).version,
    ).toBe(1);
  },
);

test('a late save is stored, and leaves the wrap-up of a later call alone', async () => {
  const server = await startServer();
  const { agent, path } = await finishedCall(server);
  await server.advance(120_000);
  await server.caller('Next');
  const next = await server.accept(agent);
  await server.act(agent, 'POST', `/sessions/${next.id}/leave`);

  expect(
    await server.act(agent, 'PUT', path, {
      outcome: 'resolved',
      notes: 'Late',
    }),
  ).toMatchObject({ notes: 'Late' });
  expect(agent.state.me).toMatchObject({
    status: 'wrapup',
    wrapUp: { sessionId: next.id },
  });
});

test('a repeated save is stored once, and a stale one never replaces newer notes', async () => {
  const server = await startServer();
  const { agent, path } = await finishedCall(server);
  const save = { outcome: 'resolved', notes: 'From the desk', baseVersion: 0 };
  const first = await agent.must('PUT', path, save);
  await server.advance(1000);
  expect(await agent.must('PUT', path, save)).toEqual(first);

  const stale = await agent.http('PUT', path, {
    ...save,
    notes: 'From the tablet',
  });
  expect(stale).toMatchObject({
    status: 409,
    body: { code: 'record_conflict' },
  });
  expect(await agent.must('GET', path)).toEqual(first);
});

test("agents see and change their own records, and supervisors read their organisation's", async () => {
  const server = await startServer();
  const { agent, path } = await finishedCall(server);
  await agent.must('PUT', path, { outcome: 'resolved', notes: 'Private' });
  const colleague = await server.addAgent('Ben');
  const supervisor = await server.addAgent('Sam', { role: 'supervisor' });
  const outsider = await server.addAgent('Otto', {
    role: 'supervisor',
    org: await server.addOrg('bank'),
  });
  const read = async caller =>
    (await caller.http('GET', `${path}?agentId=${agent.id}`)).status;
  const count = async caller =>
    (await caller.must('GET', '/calls')).items.length;

  expect(
    await Promise.all([agent, colleague, supervisor, outsider].map(read)),
  ).toEqual([200, 403, 200, 404]);
  expect(
    await Promise.all([agent, colleague, supervisor, outsider].map(count)),
  ).toEqual([1, 0, 1, 0]);
  expect(
    (await supervisor.http('PUT', path, { outcome: 'dropped', notes: '' }))
      .status,
  ).toBe(404);
  expect((await supervisor.http('DELETE', `${path}/notes`)).status).toBe(404);
  expect(await agent.must('DELETE', `${path}/notes`)).toMatchObject({
    outcome: 'resolved',
    notes: '',
  });
});

test('history is paged, newest first', async () => {
  const server = await startServer();
  for (const customerName of ['One', 'Two', 'Three']) {
    await finishedCall(server, { customerName, skill: customerName });
  }
  const supervisor = await server.addAgent('Sam', { role: 'supervisor' });
  const first = await supervisor.must('GET', '/calls?limit=2');
  const second = await supervisor.must(
    'GET',
    `/calls?limit=2&cursor=${first.next}`,
  );

  expect([...first.items, ...second.items].map(item => item.partyName)).toEqual(
    ['Three', 'Two', 'One'],
  );
  expect(second.next).toBeNull();
  expect(
    (await supervisor.http('GET', '/calls?cursor=nonsense')).body.code,
  ).toBe('invalid_cursor');
});
