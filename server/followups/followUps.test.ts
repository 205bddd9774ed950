import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { issueLink, openLink } from '../links/testing/links';
import { scratchFolder, startServer } from '../testing/setup';
import {
  askForCallBack,
  callFollowUp,
  eventsOf,
  listOf,
  NUMBER,
  pickUp,
} from './testing/followUps';

const HOUR = 3_600_000;

test('from a link at night to the next follow-up, with a restart between all steps', async () => {
  const server = await startServer({ dataDir: scratchFolder() });
  const ada = await server.availableAgent('Ada');
  const link = await issueLink(server);
  await openLink(server, link);
  const first = await server.accept(ada);
  await server.act(ada, 'POST', `/sessions/${first.id}/leave`);
  await server.act(ada, 'PUT', `/callrecords/${first.id}`, {
    outcome: 'resolved',
    notes: 'Sent the March invoice.',
  });
  async function restart(hours = 0) {
    await server.restart(() => server.clock.advance(hours * HOUR));
    await ada.connect();
    await server.settle();
  }

  await server.act(server.client(), 'POST', '/orgs/clinic/callbacks', {
    link: link.code,
    customerName: 'Mallory',
    callAddress: '0044 20 7946 0958',
  });
  await restart(10);
  const [callBack] = await listOf(ada);
  expect(callBack).toMatchObject({
    name: 'Carmen Ruiz',
    callAddress: NUMBER,
    verified: true,
    ownerName: 'Billing',
  });

  const session = await callFollowUp(server, ada, callBack);
  await restart();
  expect(await listOf(ada)).toMatchObject([{ takenByName: 'Ada' }]);
  await pickUp(server, session);
  await restart();
  expect(await listOf(ada)).toEqual([]);
  expect(await ada.must('GET', `/sessions/${session.id}/caller`)).toMatchObject(
    {
      verified: true,
      earlierCalls: [{ records: [{ notes: 'Sent the March invoice.' }] }],
    },
  );

  await server.act(ada, 'POST', `/sessions/${session.id}/leave`);
  const dueAt = server.clock.now() + 48 * HOUR;
  // The second is the repeat of a save whose reply was lost.
  for (let round = 0; round < 2; round += 1) {
    await restart();
    await server.act(ada, 'PUT', `/callrecords/${session.id}`, {
      outcome: 'followup',
      notes: 'Check the refund.',
      baseVersion: 0,
      followUp: { dueAt },
    });
  }
  await restart();
  expect(await listOf(ada)).toMatchObject([
    {
      name: 'Carmen Ruiz',
      callAddress: NUMBER,
      dueAt,
      agentId: ada.id,
      verified: true,
    },
  ]);
  expect(await eventsOf(server, /callback/)).toMatchObject([
    { kind: 'callback_asked' },
    { kind: 'callback_reached', agentId: ada.id, lastedMs: 10 * HOUR },
  ]);
});

test('one agent has it while it rings, and no answer leaves it open with the attempt', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const ben = await server.availableAgent('Ben');
  await askForCallBack(server);
  const [{ id }] = await listOf(ada);
  const replies = await Promise.all(
    [ada, ben].map(agent =>
      agent.http('POST', '/calls/outbound', { followUpId: id }),
    ),
  );

  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    'followup_taken',
    undefined,
  ]);
  expect((await ben.http('DELETE', `/followups/${id}`)).status).toBe(409);
  await server.advance(periods.dialling);
  expect(await listOf(ben)).toMatchObject([
    { attempts: 1, lastAttemptAt: server.clock.now(), takenByName: null },
  ]);
  expect(ben.received('followups.changed')).toHaveLength(3);

  await pickUp(server, await callFollowUp(server, ben, { id }));
  expect(
    (await ada.http('POST', '/calls/outbound', { followUpId: id })).body.code,
  ).toBe('followup_closed');
});

test('the list holds your own and your skills’, soonest first, page after page', async () => {
  const server = await startServer();
  const ada = await server.addAgent('Ada', {
    skills: { Billing: 3, Loans: 1 },
  });
  const ben = await server.addAgent('Ben', { skills: { Cards: 3 } });
  const sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
  for (const [index, skill] of [
    'Loans',
    'Billing',
    'Cards',
    'Billing',
    'Loans',
  ].entries()) {
    await askForCallBack(server, `Caller ${index}`, skill);
    await server.advance(1000);
  }
  const first = await ada.must('GET', '/followups?limit=3');
  const rest = await ada.must('GET', `/followups?cursor=${first.next}`);

  expect(
    [...first.items, ...rest.items].map(({ name }) => name.at(-1)),
  ).toEqual(['0', '1', '3', '4']);
  expect(await listOf(sam, '?scope=organisation')).toHaveLength(5);
  expect((await ben.http('GET', '/followups?scope=organisation')).status).toBe(
    403,
  );
  const [{ id, skillId }] = await listOf(ben);
  expect(
    (await ada.http('POST', '/calls/outbound', { followUpId: id })).status,
  ).toBe(404);
  expect((await sam.http('DELETE', `/skills/${skillId}`)).body.code).toBe(
    'skill_has_followups',
  );
  await ben.must('DELETE', `/followups/${id}`);
  await ben.must('DELETE', `/followups/${id}`);
  expect(await listOf(ben)).toEqual([]);
});

test('the outcome Follow-up books one, which later saves change or cancel', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  const save = (fields = {}) =>
    agent.http('PUT', `/callrecords/${session.id}`, {
      outcome: 'followup',
      notes: '',
      ...fields,
    });
  const dueAt = server.clock.now() + periods.followUp;
  const skillId = await server.skillId('Billing');

  for (const [code, fields] of [
    ['due_invalid', { followUp: { dueAt: Math.floor(dueAt / 1000) } }],
    ['number_needs_country', { followUp: { callAddress: '020 7946' } }],
    ['unknown_agent', { followUp: { agentId: randomUUID() } }],
    ['followup_needs_outcome', { outcome: 'resolved', followUp: {} }],
  ] as const) {
    expect((await save(fields)).body.code).toBe(code);
  }
  await save();
  expect(await listOf(agent)).toMatchObject([
    { name: 'Carmen', dueAt, agentId: agent.id, callAddress: null },
  ]);
  await save({ followUp: { skillId, callAddress: NUMBER } });
  await save({ notes: 'More' });
  const [booked, ...others] = await listOf(agent);
  expect([booked, others]).toMatchObject([
    { dueAt, skillId, callAddress: NUMBER },
    [],
  ]);

  await save({ outcome: 'resolved' });
  expect(await listOf(agent)).toEqual([]);
  await save();
  await agent.must('DELETE', `/followups/${booked.id}`);
  await save({ notes: 'A later edit', followUp: { dueAt } });
  expect(await listOf(agent)).toEqual([]);
  await save({ followUp: { dueAt: dueAt + HOUR } });
  expect(await listOf(agent)).toMatchObject([{ id: booked.id }]);
});
