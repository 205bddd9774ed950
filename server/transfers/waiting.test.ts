import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const namesIn = ({ state }) =>
  state.seat?.session.participants.map(({ displayName }) => displayName);

/** A call, and a Loans queue that nobody answers until `lenderIsFree`. */
async function callBesideBusyQueue() {
  const server = await startServer();
  const call = await server.liveCall();
  const path = `/sessions/${call.session.id}`;
  const lender = await server.availableAgent('Cleo', { skills: { Loans: 3 } });
  const setLender = status =>
    server.act(lender, 'PUT', '/agents/me/status', { status });
  await setLender('busy');
  const loans = await server.skillId('Loans');
  return {
    server,
    ...call,
    path,
    lender,
    lenderIsFree: () => setLender('available'),
    request: () => lender.must('GET', `/requests/${call.customer.id}`),
    sendToLoans: () =>
      server.act(call.agent, 'POST', `${path}/transfer`, {
        toSkillId: loans,
        warm: false,
        note: 'Mortgage',
      }),
    async addColleague() {
      const ben = await server.availableAgent('Ben', { skills: {} });
      await server.act(call.agent, 'POST', `${path}/invite`, {
        agentId: ben.id,
      });
      await server.accept(ben);
      return ben;
    },
  };
}

test('when nobody takes it in 15 minutes, a customer who is still with a colleague stays in the call', async () => {
  const { server, customer, addColleague, sendToLoans, request } =
    await callBesideBusyQueue();
  const ben = await addColleague();
  await sendToLoans();
  await server.advance(15 * MINUTE);

  expect(namesIn(customer)).toEqual(['Carmen', 'Ben']);
  expect(customer.state.visit).toMatchObject({ waiting: false, ending: null });
  expect(ben.state.seat?.session.transfer?.state).toBe('expired');
  expect((await request()).state).toBe('connected');
});

test('when nobody takes it in 15 minutes, a customer who is alone is told so', async () => {
  const { server, customer, sendToLoans, request } =
    await callBesideBusyQueue();
  await sendToLoans();
  await server.advance(15 * MINUTE);

  expect(customer.state).toMatchObject({
    seat: null,
    visit: { ending: 'expired' },
  });
  expect((await request()).state).toBe('expired');
});

test.each(['before', 'after'])(
  'a customer whose phone locks just %s the transfer keeps their place and their call',
  async when => {
    const { server, customer, session, lender, lenderIsFree, sendToLoans } =
      await callBesideBusyQueue();
    const steps = [() => server.disconnect(customer), sendToLoans];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      await step();
    }
    await lenderIsFree();
    await server.advance(30 * SECOND);
    await server.advance(150 * SECOND - 1);
    expect(lender.state.offer).toBeNull();

    await customer.connect();
    await server.advance(SECOND);
    expect(lender.state.offer?.note).toBe('Mortgage');
    expect((await server.accept(lender)).id).toBe(session.id);
  },
);

test('a customer who stays away for 3 minutes loses that place', async () => {
  const { server, customer, sendToLoans, request } =
    await callBesideBusyQueue();
  await sendToLoans();
  await server.disconnect(customer);
  await server.advance(30 * SECOND);
  await server.advance(150 * SECOND);

  expect((await customer.connect()).state.visit?.ending).toBe('place_lost');
  expect((await request()).state).toBe('abandoned');
  expect(customer.state.seat).toBeNull();
});

test('a sender who was invited back keeps their seat when the queue answers', async () => {
  const call = await callBesideBusyQueue();
  const { server, agent, customer, session, path, lender } = call;
  const ben = await call.addColleague();
  await call.sendToLoans();
  await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
    outcome: 'escalated',
    notes: '',
  });
  await server.act(ben, 'POST', `${path}/invite`, { agentId: agent.id });
  expect((await server.accept(agent)).seatsTaken).toBe(4);

  await call.lenderIsFree();
  await server.accept(lender);
  expect(namesIn(customer)).toEqual(['Carmen', 'Ben', 'Ada', 'Cleo']);
});

test('time spent talking is not shown as waiting, and nobody is shown as being rung', async () => {
  const { server, lender, sendToLoans, request } = await callBesideBusyQueue();
  await server.advance(40 * MINUTE);
  const queuedAt = server.clock.now();
  await sendToLoans();
  await server.advance(SECOND);

  expect(lender.received('queue.counts').at(-1).skills).toMatchObject([
    { name: 'Loans', longestWaitingSince: queuedAt },
  ]);
  expect(await request()).toMatchObject({ queuedAt, offeredAgentId: null });
});

test("each agent's record keeps the skill that they took the call for", async () => {
  const { server, agent, session, lender, lenderIsFree, sendToLoans } =
    await callBesideBusyQueue();
  await sendToLoans();
  await lenderIsFree();
  await server.accept(lender);

  const records = await Promise.all(
    [agent, lender].map(each => each.must('GET', `/callrecords/${session.id}`)),
  );
  expect(records.map(({ skillName }) => skillName)).toEqual([
    'Billing',
    'Loans',
  ]);
});

test('declining a warm transfer to a skill is no miss, and is not asked again', async () => {
  const { server, agent, lender, lenderIsFree, path } =
    await callBesideBusyQueue();
  await lenderIsFree();
  const toSkillId = await server.skillId('Loans');
  await server.act(agent, 'POST', `${path}/transfer`, {
    toSkillId,
    warm: true,
  });
  await server.act(lender, 'POST', `/offers/${lender.state.offer!.id}/decline`);
  await server.advance(30 * SECOND);

  expect(lender.received('offer')).toHaveLength(1);
  expect(lender.state.me).toMatchObject({
    status: 'available',
    missedInRow: 0,
  });
  expect(agent.state.seat!.session.transfer!.state).toBe('expired');
});

test('only its sender cancels a transfer', async () => {
  const { server, agent, addColleague, path } = await callBesideBusyQueue();
  const ben = await addColleague();
  const toSkillId = await server.skillId('Loans');
  await server.act(agent, 'POST', `${path}/transfer`, {
    toSkillId,
    warm: true,
  });
  expect((await ben.http('DELETE', `${path}/transfer`)).body.code).toBe(
    'not_your_transfer',
  );
  await server.act(agent, 'DELETE', `${path}/transfer`);
  expect(ben.state.seat!.session.transfer!.state).toBe('cancelled');
});

test('a customer who has left cannot be transferred', async () => {
  const { server, agent, customer, lender, lenderIsFree, addColleague, path } =
    await callBesideBusyQueue();
  await addColleague();
  await lenderIsFree();
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);
  expect(agent.state.seat!.session.partyLeft).toBe(true);
  const reply = await agent.http('POST', `${path}/transfer`, {
    toAgentId: lender.id,
    warm: false,
  });
  expect(reply.body.code).toBe('party_left');
});

test('the list of skills says how many colleagues are online', async () => {
  const { agent } = await callBesideBusyQueue();
  expect((await agent.must('GET', '/skills')).items).toMatchObject([
    { name: 'Billing', colleaguesOnline: 0 },
    { name: 'Loans', colleaguesOnline: 1 },
  ]);
});

test.each([
  ['colleague', 'Billing', 1],
  ['sender', 'Loans', 2],
])(
  'once the %s of a warm transfer to a skill has left, Reconnect queues for %s',
  async (who, skillName, priority) => {
    const { server, agent, customer, path, lender, lenderIsFree, request } =
      await callBesideBusyQueue();
    await lenderIsFree();
    await server.act(agent, 'POST', `${path}/transfer`, {
      toSkillId: await server.skillId('Loans'),
      warm: true,
    });
    await server.accept(lender);
    const [leaver, stayer] =
      who === 'sender' ? [agent, lender] : [lender, agent];
    await server.act(leaver, 'POST', `${path}/leave`);
    expect(stayer.state.seat!.session.skillName).toBe(skillName);
    expect(await request()).toMatchObject({ offeredAgentId: stayer.id });

    await server.disconnect(stayer);
    await server.advance(MINUTE);
    await server.act(customer, 'POST', `/requests/${customer.id}/reconnect`);
    expect(await request()).toMatchObject({
      state: 'waiting',
      skillName,
      priority,
    });
  },
);
