import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const namesIn = ({ state }) =>
  state.seat?.session.participants.map(({ displayName }) => displayName);

async function callToTransfer() {
  const server = await startServer();
  const call = await server.liveCall();
  const cleo = await server.availableAgent('Cleo', { skills: { Loans: 3 } });
  const path = `/sessions/${call.session.id}`;
  return {
    server,
    ...call,
    cleo,
    path,
    loans: await server.skillId('Loans'),
    transfer: body => server.act(call.agent, 'POST', `${path}/transfer`, body),
    request: () => cleo.must('GET', `/requests/${call.customer.id}`),
  };
}

test('warm: the target reads the note and joins, then the first agent leaves', async () => {
  const { server, agent, customer, cleo, path, transfer, request } =
    await callToTransfer();
  await transfer({ toAgentId: cleo.id, warm: true, note: ' Wants a loan ' });
  expect(cleo.state.offer).toMatchObject({
    kind: 'transfer',
    fromName: 'Ada',
    note: 'Wants a loan',
    warm: true,
  });
  expect(JSON.stringify(customer.events)).not.toContain('Wants a loan');

  await server.accept(cleo);
  expect(namesIn(customer)).toEqual(['Carmen', 'Ada', 'Cleo']);
  await server.act(agent, 'POST', `${path}/leave`);
  expect(namesIn(customer)).toEqual(['Carmen', 'Cleo']);
  expect(customer.received('participant.left')).toMatchObject([
    { reason: 'transferred' },
  ]);
  expect(await request()).toMatchObject({
    state: 'connected',
    offeredAgentId: cleo.id,
  });
});

test('cold: the first agent is released only once the target accepts', async () => {
  const { server, agent, customer, cleo, transfer } = await callToTransfer();
  await transfer({ toAgentId: cleo.id, warm: false });
  expect(namesIn(customer)).toEqual(['Carmen', 'Ada']);

  await server.accept(cleo);
  expect(namesIn(customer)).toEqual(['Carmen', 'Cleo']);
  expect(agent.state.me?.status).toBe('wrapup');
});

test('after 30 s, a decline or a cancel, the first agent keeps the call', async () => {
  const { server, agent, cleo, path, transfer } = await callToTransfer();
  const toCleo = { toAgentId: cleo.id, warm: false };
  await transfer(toCleo);
  expect((await agent.http('POST', `${path}/transfer`, toCleo)).body.code).toBe(
    'transfer_pending',
  );
  await server.advance(30 * SECOND);
  await transfer(toCleo);
  await server.act(cleo, 'POST', `/offers/${cleo.state.offer!.id}/decline`);
  await transfer(toCleo);
  await server.act(agent, 'DELETE', `${path}/transfer`);

  const endings = agent
    .received('transfer.update')
    .map(({ state }) => state)
    .filter(state => state !== 'pending');
  expect(endings).toEqual(['expired', 'declined', 'cancelled']);
  expect(namesIn(agent)).toEqual(['Carmen', 'Ada']);
  expect([
    cleo.state.offer,
    (await cleo.must('GET', '/me')).missedInRow,
  ]).toEqual([null, 0]);
});

test('cold to a skill: the agent is free at once, and the customer waits in the same session', async () => {
  const { server, agent, customer, session, cleo, loans, transfer, request } =
    await callToTransfer();
  await server.act(cleo, 'PUT', '/agents/me/status', { status: 'busy' });
  await server.caller('Waiting', { skill: 'Loans' });
  await server.advance(14 * 60 * SECOND);
  await transfer({ toSkillId: loans, warm: false, note: 'Mortgage' });
  expect(agent.state.me?.status).toBe('wrapup');
  expect(await request()).toMatchObject({
    state: 'waiting',
    priority: 1,
    skillName: 'Loans',
  });

  await server.advance(14 * 60 * SECOND);
  expect(customer.state).toMatchObject({
    visit: { waiting: true },
    seat: { session: { transfer: { state: 'pending', toName: 'Loans' } } },
  });
  await server.act(cleo, 'PUT', '/agents/me/status', { status: 'available' });
  expect(cleo.state.offer).toMatchObject({
    kind: 'transfer',
    customerName: 'Carmen',
    note: 'Mortgage',
  });
  expect(await server.accept(cleo)).toMatchObject({
    id: session.id,
    skillName: 'Loans',
  });
});

test('warm to a skill: with no answer in 30 s the request leaves the queue as it was', async () => {
  const { server, agent, cleo, loans, transfer, request } =
    await callToTransfer();
  await transfer({ toSkillId: loans, warm: true });
  await server.advance(20 * SECOND);
  await server.advance(10 * SECOND);

  expect(await request()).toMatchObject({
    state: 'connected',
    priority: 0,
    skillName: 'Billing',
    offeredAgentId: agent.id,
  });
  expect(agent.state.seat?.session).toMatchObject({
    seatsTaken: 2,
    transfer: { state: 'expired' },
  });
  expect(cleo.state.offer).toBeNull();
});

test('the sender is not rung again while anyone else could take it', async () => {
  const { server, agent, session, transfer } = await callToTransfer();
  const junior = await server.availableAgent('Junior', {
    skills: { Billing: 1 },
  });
  await transfer({ toSkillId: await server.skillId('Billing'), warm: false });
  await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
    outcome: 'escalated',
    notes: '',
  });

  await server.advance(20 * SECOND);
  expect([agent.state.offer, junior.received('offer').length]).toEqual([
    null,
    2,
  ]);
  await server.advance(20 * SECOND);
  expect(agent.state.offer?.customerName).toBe('Carmen');
});

test('a skill with nobody else online is refused', async () => {
  const { server, agent, path } = await callToTransfer();
  const reply = await agent.http('POST', `${path}/transfer`, {
    toSkillId: await server.skillId('Billing'),
    warm: false,
  });
  expect(reply).toMatchObject({ status: 409, body: { code: 'nobody_online' } });
});

test('at six a warm transfer is refused and a cold one swaps seats', async () => {
  const { server, agent, customer, cleo, path, transfer } =
    await callToTransfer();
  for (const name of 'WXYZ') {
    await server.guest(agent, name);
  }
  expect(
    (
      await agent.http('POST', `${path}/transfer`, {
        toAgentId: cleo.id,
        warm: true,
      })
    ).body.code,
  ).toBe('session_full');

  await transfer({ toAgentId: cleo.id, warm: false });
  await server.accept(cleo);
  expect(namesIn(customer)).toEqual(['Carmen', 'W', 'X', 'Y', 'Z', 'Cleo']);
});

test('a customer who gives up during a transfer stops the ringing and ends the session', async () => {
  const { server, customer, cleo, loans, transfer, request } =
    await callToTransfer();
  await transfer({ toSkillId: loans, warm: false });
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  expect(cleo.received('offer.withdrawn')).toMatchObject([
    { reason: 'caller_left' },
  ]);
  expect((await request()).state).toBe('abandoned');
  expect(
    await server.db.selectFrom('sessions').select('state').execute(),
  ).toEqual([{ state: 'ended' }]);
});
