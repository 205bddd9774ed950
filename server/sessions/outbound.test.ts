import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;

async function dialContact(server, agent) {
  const contact = await agent.must('POST', '/contacts', {
    kind: 'customer',
    name: 'Pat',
    callAddress: '+442079460958',
  });
  return server.act(agent, 'POST', '/calls/outbound', {
    contactId: contact.id,
  });
}

test('a colleague is rung in the app, and the time spent ringing is not call time', async () => {
  const server = await startServer();
  const [ada, ben] = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
  ];
  const session = await server.act(ada, 'POST', '/calls/outbound', {
    agentId: ben.id,
  });
  expect([session.state, ada.state.me?.status]).toEqual(['connecting', 'busy']);
  expect(ben.state.offer).toMatchObject({ kind: 'colleague', fromName: 'Ada' });

  await server.advance(40 * SECOND);
  expect((await server.accept(ben)).partyName).toBe('Ada');
  expect([ada, ben].map(({ state }) => state.seat!.session.partyName)).toEqual([
    'Ben',
    'Ada',
  ]);
  await server.advance(7 * SECOND);
  await server.act(ben, 'POST', `/sessions/${session.id}/leave`);
  expect([ada, ben].map(({ state }) => state.me?.wrapUp?.durationSec)).toEqual([
    7, 7,
  ]);

  const rowOf = async agent => (await agent.must('GET', '/calls')).items[0];
  expect(await rowOf(ada)).toMatchObject({
    direction: 'outbound',
    partyName: 'Ben',
  });
  expect(await rowOf(ben)).toMatchObject({
    direction: 'inbound',
    partyName: 'Ada',
  });
});

test('no answer in 45 s fails the call, and an agent who was Away still is', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  await server.act(agent, 'PUT', '/agents/me/status', { status: 'away' });
  await dialContact(server, agent);
  await server.advance(45 * SECOND - 1);
  expect(agent.state.me?.status).toBe('busy');

  await server.advance(1);
  expect(agent.state).toMatchObject({
    seat: null,
    me: { status: 'away', wrapUp: null },
  });
  expect(agent.received('session.left')).toMatchObject([
    { reason: 'no_answer' },
  ]);
  expect(
    await server.db.selectFrom('sessions').select('state').execute(),
  ).toEqual([{ state: 'failed' }]);
  expect((await agent.must('GET', '/calls')).items).toMatchObject([
    { partyName: 'Pat', answered: false },
  ]);
});

test('Cancel stops the ringing, and a decline is reported as one', async () => {
  const server = await startServer();
  const [ada, ben] = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
  ];
  const dial = () =>
    server.act(ada, 'POST', '/calls/outbound', { agentId: ben.id });
  await server.act(ada, 'POST', `/sessions/${(await dial()).id}/leave`);
  expect([ben.state.offer, ada.state.me?.status]).toEqual([null, 'available']);

  await dial();
  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  expect(ada.received('session.left').at(-1).reason).toBe('declined');
});

test('transferring an outbound call to a skill creates its request', async () => {
  const server = await startServer();
  const [ada, ben] = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
  ];
  const session = await dialContact(server, ada);
  const code = session.invitations[0].link.split('=')[1];
  const { id, token } = await server
    .client()
    .must('POST', '/invitations/redeem', { code });
  await server.client(id, token).connect();

  await server.act(ada, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Billing'),
    warm: false,
  });
  expect(await server.accept(ben)).toMatchObject({
    id: session.id,
    requestId: id,
    participants: [{ displayName: 'Pat' }, { displayName: 'Ben' }],
  });
});

test("another agent's contact cannot be called", async () => {
  const server = await startServer();
  const [ada, ben] = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
  ];
  const { id } = await ada.must('POST', '/contacts', {
    kind: 'partner',
    name: 'Pat',
    callAddress: 'pat@example.com',
  });

  expect(
    (await ben.http('POST', '/calls/outbound', { contactId: id })).status,
  ).toBe(404);
  expect((await ben.must('GET', '/me')).status).toBe('available');
});

test('wrap-up tells an agent that they dialled while Away, and the next one does not', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const ben = await server.availableAgent('Ben', { skills: {} });
  await server.act(ada, 'PUT', '/agents/me/status', { status: 'away' });
  const { id } = await server.act(ada, 'POST', '/calls/outbound', {
    agentId: ben.id,
  });
  await server.accept(ben);
  await server.act(ada, 'POST', `/sessions/${id}/leave`);
  expect(ada.state.me!.wrapUp!.dialledWhile).toBe('away');

  await server.act(ada, 'PUT', `/callrecords/${id}`, {
    outcome: 'resolved',
    notes: '',
  });
  await server.caller('Carmen');
  const next = await server.accept(ada);
  await server.act(ada, 'POST', `/sessions/${next.id}/leave`);
  expect(ada.state.me!.wrapUp).not.toHaveProperty('dialledWhile');
});

test("a colleague's call that was missed is in the history, and one that was declined is not", async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const ben = await server.availableAgent('Ben');
  const dial = () =>
    server.act(ada, 'POST', '/calls/outbound', { agentId: ben.id });
  await dial();
  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  await server.act(ada, 'POST', `/sessions/${(await dial()).id}/leave`);
  await dial();
  await server.advance(45 * SECOND);

  const missed = { direction: 'inbound', partyName: 'Ada', answered: false };
  for (const path of ['/calls', '/calls?q=ada']) {
    expect((await ben.must('GET', path)).items).toMatchObject([missed, missed]);
  }
});
