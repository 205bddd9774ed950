import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';

async function namesFound(reader, query) {
  const { items } = await reader.must(
    'GET',
    `/calls?${new URLSearchParams(query)}`,
  );
  return items.map(({ partyName }) => partyName);
}

async function takeCall(server, agent, notes) {
  const { id } = await server.accept(agent);
  await server.advance(1000);
  await server.act(agent, 'POST', `/sessions/${id}/leave`);
  await server.act(agent, 'PUT', `/callrecords/${id}`, {
    outcome: 'resolved',
    notes,
  });
  return id;
}

/** Records of finished calls, stored as they stand. */
async function store({ db, org }, agent, records) {
  const rows = records.map(record => ({
    sessionId: randomUUID(),
    agentId: agent.id,
    orgId: org.id,
    direction: 'inbound',
    startedAt: 1000,
    endedAt: 1000,
    outcome: 'resolved',
    answered: 1,
    ...record,
  }));
  await db
    .insertInto('sessions')
    .values(
      rows.map(({ sessionId: id, orgId, direction, partyName, startedAt }) => ({
        ...{ id, orgId, direction, partyName, startedAt },
        roomName: id,
        state: 'ended',
      })),
    )
    .execute();
  await db.insertInto('callRecords').values(rows).execute();
}

test('a call is found by name, reference or notes, however they are typed', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const customer = { name: "Zoë O'Brien", reference: 'ACC 1042' };
  await openLink(server, await issueLink(server, { customer }));
  const long = `${'Talked it over. '.repeat(240)}Straße 5,\nring 020 7946 0958`;
  const sessionId = await takeCall(server, ada, long);
  await server.caller('山田 太郎');
  await takeCall(server, ada, 'طَلَبَ فاتورة 100%');

  for (const q of [
    '  ZOE  obrien ',
    'O’Brien zoë',
    'acc1042',
    'ACC-1042',
    '１０４２',
    'strasse',
    '02079460958',
    '020 7946 0958',
    'zoe ring',
  ]) {
    expect(await namesFound(ada, { q }), q).toEqual(["Zoë O'Brien"]);
  }
  for (const q of ['山田太郎', '太郎 山田', 'طلب', '١٠٠']) {
    expect(await namesFound(ada, { q }), q).toEqual(['山田 太郎']);
  }
  expect(await namesFound(ada, { q: 'zoe طلب' })).toEqual([]);
  expect(await namesFound(ada, { q: ' ' })).toHaveLength(2);

  await ada.must('DELETE', `/callrecords/${sessionId}/notes`);
  expect(await namesFound(ada, { q: 'strasse' })).toEqual([]);
  expect(await namesFound(ada, { q: 'acc1042' })).toHaveLength(1);
});

test("a skill's calls are found under its new name too", async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const ada = await server.availableAgent('Ada');
  await server.caller('Carmen');
  await takeCall(server, ada, '');
  const skillId = await server.skillId('Billing');
  await sam.must('PUT', `/skills/${skillId}`, {
    name: 'Invoices',
    active: true,
  });

  expect(await namesFound(sam, { skillId })).toEqual(['Carmen']);
  expect(await namesFound(sam, { skillId: randomUUID() })).toEqual([]);
});

test('filters narrow the list together, and show nobody more than they may see', async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const ada = await server.addAgent('Ada');
  await store(server, ada, [
    { partyName: 'Escalated', outcome: 'escalated', startedAt: 4 },
    { partyName: 'Unsaved', outcome: null, startedAt: 3 },
    { partyName: 'Missed', outcome: null, answered: 0, startedAt: 2 },
  ]);
  await store(server, sam, [
    {
      partyName: 'Rang out',
      direction: 'outbound',
      outcome: null,
      answered: 0,
    },
  ]);

  for (const [query, names] of [
    [{ outcome: 'escalated' }, ['Escalated']],
    [{ outcome: 'none' }, ['Unsaved']],
    [{ direction: 'missed' }, ['Missed']],
    [{ direction: 'outbound' }, ['Rang out']],
    [{ direction: 'outbound', outcome: 'escalated' }, []],
    [{ agentId: ada.id }, ['Escalated', 'Unsaved', 'Missed']],
  ]) {
    expect(await namesFound(sam, query)).toEqual(names);
  }
  expect(await namesFound(ada, { direction: 'outbound' })).toEqual([]);
  await expect(namesFound(ada, { agentId: sam.id })).rejects.toThrow(
    /forbidden/,
  );

  const stranger = await server.addAgent('Eve', {
    role: 'supervisor',
    org: await server.addOrg('other'),
  });
  expect(await namesFound(stranger, { agentId: ada.id })).toEqual([]);
});

test("days are whole, in the organisation's zone or the one that is named", async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  await sam.must('PUT', '/organisation', { timeZone: 'America/New_York' });
  // Its clocks go forward on 8 March, which has 23 hours.
  const start = Date.parse('2026-03-08T05:00Z');
  const end = Date.parse('2026-03-09T04:00Z');
  await store(server, sam, [
    { partyName: 'Before', startedAt: start - 1 },
    { partyName: 'First', startedAt: start },
    { partyName: 'Last', startedAt: end - 1 },
    { partyName: 'After', startedAt: end },
  ]);
  const day = { from: '2026-03-08', to: '2026-03-08' };

  expect(await namesFound(sam, day)).toEqual(['Last', 'First']);
  expect(await namesFound(sam, { from: '2026-03-09' })).toEqual(['After']);
  expect(await namesFound(sam, { ...day, timeZone: 'UTC' })).toEqual([
    'First',
    'Before',
  ]);
  for (const [query, code] of [
    [{ from: '2026-02-30' }, 'day_invalid'],
    [{ ...day, to: '2026-03-07' }, 'days_reversed'],
    [{ ...day, timeZone: 'Mars' }, 'time_zone_unknown'],
  ] as const) {
    await expect(namesFound(sam, query)).rejects.toThrow(code);
  }
});

test('a search reads a long history to its end, and loses no call at the edge of a slice or a page', async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  // Many share a millisecond, so edges fall among them.
  await store(
    server,
    sam,
    Array.from({ length: 2300 }, (_, n) => ({
      partyName: `Caller ${n}`,
      partyText: n === 0 ? 'oldest caller' : 'caller',
      startedAt: Math.floor(n / 7),
    })),
  );
  expect(await namesFound(sam, { q: 'oldest' })).toEqual(['Caller 0']);
  expect(await sam.must('GET', '/calls?q=nobody')).toEqual({
    items: [],
    next: null,
  });

  // One in seven, so that a page of 200 spans several slices, and all that lie at one edge.
  const { db } = server;
  const all = await db
    .selectFrom('callRecords')
    .select('sessionId')
    .orderBy('startedAt', 'desc')
    .orderBy('sessionId', 'desc')
    .execute();
  const chosen = all
    .map(({ sessionId }) => sessionId)
    .filter((_, n) => n % 7 === 0 || Math.abs(n - 1000) < 3);
  await db
    .updateTable('callRecords')
    .set({ outcome: 'dropped' })
    .where('sessionId', 'in', chosen)
    .execute();
  for (const scope of ['mine', 'organisation']) {
    const path = `/calls?scope=${scope}&outcome=dropped&limit=200`;
    const first = await sam.must('GET', path);
    const second = await sam.must('GET', `${path}&cursor=${first.next}`);
    expect(second.next).toBeNull();
    expect(
      [...first.items, ...second.items].map(({ sessionId }) => sessionId),
    ).toEqual(chosen);
  }
});
