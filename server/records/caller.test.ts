import { expect, test } from 'vitest';
import { carmen, issueLink, openLink } from '../links/testing/links';
import { startServer } from '../testing/setup';

async function desk() {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const callerOf = (id: string, query = '', reader = ada) =>
    reader.must('GET', `/sessions/${id}/caller${query}`);
  async function answer(customer = {}, fields = {}) {
    const link = await issueLink(server, {
      customer: { ...carmen, ...customer },
    });
    await openLink(server, link, fields);
    const { verified } = ada.state.offer!;
    return { ...(await server.accept(ada)), verified };
  }
  async function finish({ id }, notes = '') {
    await ada.must('POST', `/sessions/${id}/leave`);
    await server.act(ada, 'PUT', `/callrecords/${id}`, {
      outcome: 'followup',
      notes,
    });
    await server.advance(1000);
  }
  return { server, ada, callerOf, answer, finish };
}

test('history follows the reference, through a new link and a new name', async () => {
  const { callerOf, answer, finish } = await desk();
  const details = { Plan: 'Gold', Age: 61, Insured: true };
  const first = await answer({ details, callAddress: '0044 20 7946 0958' });
  await finish(first, 'Sent the form.');
  const second = await answer(
    { name: 'Carmen Vega', language: 'es' },
    { pageUrl: 'https://clinic.example/bills?secret=1' },
  );

  expect(second.knownCustomer).toBe(true);
  expect(second.verified).toEqual({
    reference: 'P-1042',
    appointmentAt: null,
    lastCall: { startedAt: first.startedAt, outcome: 'followup' },
  });
  expect(await callerOf(second.id)).toMatchObject({
    name: 'Carmen Vega',
    verified: true,
    language: 'es',
    callAddress: '+442079460958',
    details,
    pageUrl: 'https://clinic.example/bills',
    earlierCalls: [
      {
        sessionId: first.id,
        records: [
          { agentName: 'Ada', outcome: 'followup', notes: 'Sent the form.' },
        ],
      },
    ],
  });
});

test("a typed name, or a reference that differs at all, shows nobody's history", async () => {
  const { server, ada, callerOf, answer, finish } = await desk();
  await finish(await answer(), 'Private.');
  for (let round = 0; round < 2; round += 1) {
    await server.caller(carmen.name);
    expect(ada.state.offer!.verified).toBeUndefined();
    const typed = await server.accept(ada);
    expect(typed.knownCustomer).toBe(false);
    expect(await callerOf(typed.id)).toMatchObject({
      verified: false,
      reference: null,
      earlierCalls: [],
    });
    await finish(typed);
  }
  const other = await answer({ reference: 'p-1042' });
  expect((await callerOf(other.id)).earlierCalls).toEqual([]);
});

test('a colleague gets the brief when rung, and the rest only while in the call', async () => {
  const { server, ada, callerOf, answer } = await desk();
  const { id } = await answer();
  const ben = await server.availableAgent('Ben');
  await server.act(ada, 'POST', `/sessions/${id}/transfer`, {
    toAgentId: ben.id,
    warm: false,
  });

  expect(ben.state.offer!.verified!.reference).toBe('P-1042');
  await expect(callerOf(id, '', ben)).rejects.toThrow('not_found');
  await server.accept(ben);
  expect((await callerOf(id, '', ben)).verified).toBe(true);
  await expect(callerOf(id)).rejects.toThrow('not_found');
});

test('earlier calls come newest first, a page at a time', async () => {
  const { callerOf, answer, finish } = await desk();
  for (const notes of ['one', 'two', 'three']) {
    await finish(await answer(), notes);
  }
  const { id } = await answer();
  const first = await callerOf(id, '?limit=2');
  const second = await callerOf(id, `?limit=2&cursor=${first.next}`);
  expect(
    [first, second].map(({ earlierCalls }) =>
      earlierCalls.map(({ records }) => records[0].notes),
    ),
  ).toEqual([['three', 'two'], ['one']]);
  expect(second.next).toBeNull();
});
