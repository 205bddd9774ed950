import { expect, test } from 'vitest';
import { Refusal } from '../../protocol/errors';
import { startServer } from '../testing/setup';

const SECOND = 1000;

const durationOf = async (agent, session) =>
  (await agent.must('GET', `/callrecords/${session.id}`)).durationSec;

/** Ada answers Carmen after 3 s, and 10 s later sends her to Loans, where Ben is at work. */
async function sentToLoans() {
  const server = await startServer();
  const ben = await server.addAgent('Ben', {
    skills: { Loans: 3 },
    role: 'supervisor',
  });
  await ben.connect();
  await server.act(ben, 'PUT', '/agents/me/status', { status: 'busy' });
  const ada = await server.availableAgent('Ada');
  const carmen = await server.caller('Carmen');
  await server.advance(3 * SECOND);
  const session = await server.accept(ada);
  await server.advance(10 * SECOND);
  await server.act(ada, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Loans'),
    warm: false,
    note: 'A mortgage',
  });
  await server.advance(2 * SECOND);
  return { server, ada, ben, carmen, session };
}

test('a transferred call keeps both stays, every event and each status', async () => {
  const { server, ada, ben, carmen, session } = await sentToLoans();
  await server.act(ben, 'PUT', '/agents/me/status', { status: 'available' });
  await server.accept(ben);
  await server.advance(5 * SECOND);
  await server.act(carmen, 'DELETE', `/requests/${carmen.id}`);
  await server.act(ada, 'PUT', `/callrecords/${session.id}`, {
    outcome: 'escalated',
    notes: '',
  });

  const { db } = server;
  expect(
    await db.selectFrom('stays').selectAll().orderBy('turn').execute(),
  ).toMatchObject([
    {
      cause: 'arrival',
      state: 'answered',
      priority: 0,
      skillId: await server.skillId('Billing'),
    },
    {
      cause: 'transfer',
      state: 'answered',
      priority: 1,
      skillId: await server.skillId('Loans'),
    },
  ]);
  const names = { [ada.id]: 'Ada', [ben.id]: 'Ben' };
  const events = await db
    .selectFrom('callEvents')
    .selectAll()
    .orderBy('id')
    .execute();
  expect(
    events.map(({ kind, agentId, reason, lastedMs }) =>
      [kind, names[agentId!], reason, lastedMs].filter(Boolean).join(' '),
    ),
  ).toEqual([
    'queued arrival',
    'offered Ada call',
    'answered Ada arrival 3000',
    'joined',
    'joined Ada',
    'queued transfer',
    'left Ada transferred 10000',
    'offered Ben transfer',
    'answered Ben transfer 2000',
    'transferred Ada cold',
    'joined Ben',
    'left left 17000',
    'left Ben session_ended 5000',
    'ended ended',
  ]);
  const spans = await db
    .selectFrom('statusSpans')
    .selectAll()
    .where('agentId', '=', ada.id)
    .orderBy('startedAt')
    .execute();
  expect(
    spans.map(span => [span.status, span.endedAt - span.startedAt]),
  ).toEqual([
    ['available', 3000],
    ['busy', 10_000],
    ['wrapup', 7000],
  ]);
  expect(await ada.must('GET', `/sessions/${session.id}/story`)).toMatchObject({
    participants: [
      { displayName: 'Carmen', departure: 'left' },
      { displayName: 'Ada', departure: 'transferred' },
      { displayName: 'Ben', departure: 'session_ended' },
    ],
    transfers: [
      {
        fromName: 'Ada',
        toName: 'Loans',
        takenByName: 'Ben',
        state: 'accepted',
        note: 'A mortgage',
      },
    ],
  });
});

test('a command that fails records nothing, also in a shared commit', async () => {
  const server = await startServer();
  await Promise.allSettled(
    ['kept', 'undone'].map(reason =>
      server.app.context.desk.run(server.org.id, async change => {
        change.record({ kind: 'ended', reason });
        if (reason === 'undone') {
          throw new Refusal('forbidden');
        }
      }),
    ),
  );
  expect(
    await server.db.selectFrom('callEvents').select('reason').execute(),
  ).toEqual([{ reason: 'kept' }]);
});

test('a call that was answered, requeued and then left is not counted as abandoned', async () => {
  const { server, ben, carmen } = await sentToLoans();
  const unanswered = await server.caller('Dev', { skill: 'Loans' });
  for (const caller of [carmen, unanswered]) {
    await server.act(caller, 'DELETE', `/requests/${caller.id}`);
  }
  expect((await ben.must('GET', '/queues?since=0')).items).toMatchObject([
    { name: 'Billing', abandoned: 0 },
    { name: 'Loans', abandoned: 1 },
  ]);
});

test.each(['agent', 'customer'])(
  'the wait for a lost %s is no part of the duration',
  async lost => {
    const server = await startServer();
    const call = await server.liveCall();
    await server.advance(6 * SECOND);
    await server.disconnect(call[lost]);
    await server.advance(31 * SECOND);
    expect(await durationOf(call.agent, call.session)).toBe(6);
  },
);

test('an End that was pressed offline counts from then, and an outage that was ridden out counts as talk', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  for (const away of [2, 20]) {
    await server.advance(2 * SECOND);
    await server.disconnect(agent);
    await server.advance(away * SECOND);
    await agent.connect();
  }
  await server.act(agent, 'POST', `/sessions/${session.id}/leave`, {
    leftAt: session.startedAt + 6 * SECOND,
  });
  expect(await durationOf(agent, session)).toBe(6);
});

test.each([
  [-5000, 0],
  [60_000, 6],
])(
  'an End said to be %i ms into a call of 6 s gives %i s',
  async (ms, seconds) => {
    const server = await startServer();
    const { agent, session } = await server.liveCall();
    await server.advance(6 * SECOND);
    await server.act(agent, 'POST', `/sessions/${session.id}/leave`, {
      leftAt: session.startedAt + ms,
    });
    expect(await durationOf(agent, session)).toBe(seconds);
  },
);
