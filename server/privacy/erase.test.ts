import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { askForCallBack, codeOf, listOf } from '../followups/testing/followUps';
import { issueLink, openLink } from '../links/testing/links';
import { brokenInvariants } from '../sessions/testing/invariants';
import { scratchFolder, startServer } from '../testing/setup';
import {
  find,
  MARK,
  markedCustomer,
  placesOf,
  say,
  send,
  wrapUp,
} from './testing/traces';

const supervisor = server => server.addAgent('Sam', { role: 'supervisor' });

async function eraseFound(server, boss, q = MARK) {
  for (const { id } of await find(boss, q)) {
    await server.act(boss, 'DELETE', `/customers/${id}`);
  }
}

test('nothing of an erased person is in any column, and the figures stay', async () => {
  const server = await startServer();
  const { id, boss, customer, guest, link } = await markedCustomer(server);
  const figures = async () => ({
    report: await boss.must(
      'GET',
      '/reports/summary?from=2030-01-07&to=2030-01-07',
    ),
    records: (await boss.must('GET', '/calls')).items.map(record => ({
      ...record,
      partyName: '',
      notes: '',
    })),
  });
  const before = await figures();
  expect(before.report.total.answered).toBe(1);
  expect(await placesOf(server)).toEqual(
    expect.arrayContaining([
      'browsedPages.url',
      'callRecords.notes',
      'chatMessages.text',
      'customers.details',
      'fileParts.bytes',
      'followUps.callAddress',
      'invitations.displayName',
      'requests.pageUrl',
      'seats.displayName',
      'sharedItems.url',
      'transfers.note',
    ]),
  );

  await server.act(link.key, 'DELETE', `/customers/${id}`);

  expect(await placesOf(server)).toEqual([]);
  expect(await figures()).toEqual(before);
  expect(await brokenInvariants(server.db)).toEqual([]);
  for (const visitor of [customer, guest]) {
    const path = `/requests/${visitor.id}/takeaway`;
    expect((await visitor.http('GET', path)).status).toBe(401);
  }
  expect(
    await server.client().http('POST', '/links/preview', { link: link.code }),
  ).toMatchObject({ body: { code: 'link_unknown' } });
  expect((await boss.http('GET', `/customers/${id}/export`)).status).toBe(404);
  expect((await boss.http('DELETE', `/customers/${id}`)).status).toBe(204);
  expect((await boss.must('GET', '/audit')).items).toMatchObject([
    { action: 'person.erased', by: 'key', actorName: 'CRM', subjectId: id },
  ]);
});

test('nor is it in any file of the data folder', async () => {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir, databaseUrl: null });
  const { id, boss } = await markedCustomer(server);
  // Read by another process, since closing a file here would drop the server's locks on it.
  const isOnDisk = () =>
    execFileSync('cat', readdirSync(dataDir), {
      cwd: dataDir,
      maxBuffer: Infinity,
    }).includes(MARK);
  expect(isOnDisk()).toBe(true);
  await server.act(boss, 'DELETE', `/customers/${id}`);
  await server.advance(2000);
  expect(isOnDisk()).toBe(false);
});

test("a guest's erasure takes what they said and sent, and leaves the customer's call", async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const { agent, customer } = await server.liveCall();
  const guest = await server.guest(agent, MARK);
  await say(guest, MARK);
  await send(guest, MARK);
  await say(customer, 'Hello');
  const sessionId = await wrapUp(server, agent, { notes: 'Paid' });

  await eraseFound(server, boss);

  expect(await placesOf(server)).toEqual([]);
  const story = await boss.must('GET', `/sessions/${sessionId}/story`);
  expect(story.chat).toMatchObject([{ text: 'Hello' }]);
  expect((await boss.must('GET', '/calls')).items).toMatchObject([
    { partyName: 'Carmen', notes: 'Paid' },
  ]);
});

test('a contact goes with every call to it, answered or not', async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const ada = await server.availableAgent('Ada');
  const { id: contactId } = await ada.must('POST', '/contacts', {
    kind: 'customer',
    name: MARK,
    callAddress: '+442079460958',
    notes: MARK,
  });
  const dial = () => server.act(ada, 'POST', '/calls/outbound', { contactId });
  const missed = await dial();
  await server.advance(45_000);
  const code = codeOf(await dial());
  await server.act(server.client(), 'POST', '/invitations/redeem', { code });
  await wrapUp(server, ada, { outcome: 'followup', notes: MARK });

  await server.act(boss, 'DELETE', `/customers/${contactId}`);

  expect(await placesOf(server)).toEqual([]);
  expect(await placesOf(server, '2079460958')).toEqual([]);
  expect(
    await server
      .client()
      .http('POST', '/invitations/return', { code: codeOf(missed) }),
  ).toMatchObject({ body: { code: 'link_unknown' } });
});

test('whoever only waited, asked to be called back, or was invited and never came is erased too', async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const gaveUp = await server.caller(`${MARK} 1`);
  await server.act(gaveUp, 'DELETE', `/requests/${gaveUp.id}`);
  await askForCallBack(server, `${MARK} 2`);
  const { agent, session } = await server.liveCall();
  await agent.must('POST', `/sessions/${session.id}/invite`, { name: MARK });
  await wrapUp(server, agent, {});

  await eraseFound(server, boss);

  expect(await placesOf(server)).toEqual([]);
  expect(await listOf(agent)).toEqual([]);
});

test('a wait ends cleanly, whether it rings or is early for an appointment', async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const ada = await server.availableAgent('Ada');
  const ringing = await server.caller(MARK);
  const link = await issueLink(server, {
    customer: { reference: 'P-1', name: MARK },
    agentId: ada.id,
    startsAt: server.clock.now() + 600_000,
  });
  const early = await openLink(server, link);
  expect(await placesOf(server)).toContain('offers.card');

  await eraseFound(server, boss);

  expect(ada.state.offer).toBeNull();
  for (const { state } of [ringing, early]) {
    expect(state.visit).toMatchObject({
      waiting: false,
      ending: 'turned_away',
    });
  }
  await server.advance(600_000);
  expect(ada.state.offer).toBeNull();
  expect(await placesOf(server)).toEqual([]);
  expect(await brokenInvariants(server.db)).toEqual([]);
});

test('someone in a call is refused, and nothing changes', async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const { agent, customer } = await server.liveCall({ customerName: MARK });
  await server.guest(agent, `Son of ${MARK}`);
  const before = await placesOf(server);
  for (const { id } of await find(boss, MARK)) {
    expect(await boss.http('DELETE', `/customers/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'person_in_call' },
    });
  }
  expect(await placesOf(server)).toEqual(before);
  expect((await boss.must('GET', '/audit')).items).toEqual([]);
  await say(customer, 'Still here');
});

test('a late wrap-up is accepted, and keeps only its outcome', async () => {
  const server = await startServer();
  const boss = await supervisor(server);
  const { agent, session } = await server.liveCall({ customerName: MARK });
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  await eraseFound(server, boss);
  expect(agent.state.me!.wrapUp).toMatchObject({ partyName: '' });

  const saved = await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
    outcome: 'followup',
    notes: MARK,
    baseVersion: 7,
    followUp: { callAddress: `${MARK}@example.com` },
  });

  expect(saved).toMatchObject({ outcome: 'followup', notes: '' });
  expect(agent.state.me!.status).toBe('available');
  expect(await listOf(agent)).toEqual([]);
  expect(await placesOf(server)).toEqual([]);
});

test.each([
  ['within the hour', server => server.advance(60_000)],
  ['before a restarted server listens', server => server.restart()],
])(
  'an erasure that was cut off after its first command is finished %s',
  async (_, goOn) => {
    const server = await startServer({ dataDir: scratchFolder() });
    const { id, boss } = await markedCustomer(server);
    const { desk } = server.app.context;
    const run = desk.run.bind(desk);
    desk.run = (orgId, command) => {
      desk.run = () => Promise.reject(new Error('The power failed.'));
      return run(orgId, command);
    };
    server.app.api.log.level = 'silent';
    expect((await boss.http('DELETE', `/customers/${id}`)).status).toBe(500);
    desk.run = run;
    expect(await placesOf(server)).toContain('chatMessages.text');

    await goOn(server);

    expect(await placesOf(server)).toEqual([]);
  },
);
