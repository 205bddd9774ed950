import { expect, test } from 'vitest';
import { consultedBy } from '../../protocol/hold';
import { startServer } from '../testing/setup';

const namesIn = ({ state }) =>
  state.seat?.session.participants.map(({ displayName }) => displayName);

async function supervisedDesk() {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
  await sam.connect();
  return {
    server,
    sam,
    act: (path, body?) => server.act(sam, 'POST', path, body),
    refusal: async (path, body?) =>
      (await sam.http('POST', path, body)).body.code,
    audit: () =>
      server.db
        .selectFrom('callEvents')
        .select(['reason', 'agentId'])
        .where('kind', '=', 'supervised')
        .orderBy('id')
        .execute(),
  };
}

async function supervisedCall() {
  const desk = await supervisedDesk();
  const call = await desk.server.liveCall();
  return { ...desk, ...call, path: `/sessions/${call.session.id}` };
}

test('live calls are listed, the longest first, a page at a time, until they end', async () => {
  const { server, sam, agent, path } = await supervisedCall();
  await server.advance(1000);
  await server.liveCall({
    agentName: 'Ben',
    customerName: 'Dev',
    skill: 'Loans',
  });
  await server.liveCall({ org: await server.addOrg('bank') });

  const first = await sam.must('GET', '/sessions?limit=1');
  expect(first.items).toMatchObject([
    {
      partyName: 'Carmen',
      skillName: 'Billing',
      participants: [{ displayName: 'Carmen' }, { displayName: 'Ada' }],
    },
  ]);
  const rest = { items: [{ partyName: 'Dev' }], next: null };
  expect(await sam.must('GET', `/sessions?cursor=${first.next}`)).toMatchObject(
    rest,
  );
  await server.act(agent, 'POST', `${path}/leave`);
  expect(await sam.must('GET', '/sessions')).toMatchObject(rest);
});

test('a supervisor joins once, in everyone’s sight, and is not rung afterwards', async () => {
  const { server, sam, agent, customer, path, act, audit } =
    await supervisedCall();
  await act(`${path}/join`);
  await act(`${path}/join`);

  for (const person of [sam, agent, customer]) {
    expect(namesIn(person)).toEqual(['Carmen', 'Ada', 'Sam']);
  }
  expect(
    customer.received('participant.joined').at(-1).participant.displayName,
  ).toBe('Sam');
  expect(await audit()).toEqual([{ reason: 'join', agentId: sam.id }]);

  await act(`${path}/leave`);
  await server.advance(120_000);
  expect(sam.state.me!.status).toBe('away');
  expect(namesIn(customer)).toEqual(['Carmen', 'Ada']);
});

test('a supervisor needs a free seat, unless invited, and a call that goes on', async () => {
  const { server, sam, agent, customer, path, act, refusal } =
    await supervisedCall();
  await server.act(sam, 'PUT', '/agents/me/status', { status: 'available' });
  const invited = [];
  for (const name of 'ABCD') {
    invited.push(await agent.must('POST', `${path}/invite`, { name }));
  }
  expect(await refusal(`${path}/join`)).toBe('session_full');

  await agent.must('DELETE', `${path}/invitations/${invited[0].id}`);
  await agent.must('POST', `${path}/invite`, { agentId: sam.id });
  expect(await act(`${path}/join`)).toMatchObject({ seatsTaken: 6 });
  expect(sam.state.offer).toBeNull();

  await act(`${path}/leave`);
  expect(await refusal(`${path}/join`)).toBe('in_wrap_up');
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);
  expect(await refusal(`${path}/join`)).toBe('call_ended');
});

test('during a hold a supervisor arrives aside, and ending the call closes the hold', async () => {
  const { server, sam, agent, customer, session, path, act } =
    await supervisedCall();
  await server.act(agent, 'POST', `${path}/hold`);
  expect((await sam.must('GET', '/sessions')).items[0].onHold).toBe(true);
  await act(`${path}/join`);
  expect(customer.state.seat!.session.participants.at(-1)).toMatchObject({
    displayName: 'Sam',
    place: 'aside',
  });

  await server.advance(5000);
  await act(`${path}/end`);
  expect(
    await server.db
      .selectFrom('callEvents')
      .select('lastedMs')
      .where('sessionId', '=', session.id)
      .where('kind', '=', 'resumed')
      .execute(),
  ).toEqual([{ lastedMs: 5000 }]);
});

test('an agent cannot let go of a supervisor who joined a hold', async () => {
  const { server, sam, agent, path, act } = await supervisedCall();
  await server.act(agent, 'POST', `${path}/hold`);
  await act(`${path}/join`);
  const { id, session } = agent.state.seat!;

  expect(consultedBy(session.participants, id)).toEqual([]);
  expect(
    (await agent.http('DELETE', `${path}/participants/${sam.state.seat!.id}`))
      .body.code,
  ).toBe('cannot_remove');
});

test('ending a call ends it for all, stops its ringing, and tells its agents who did', async () => {
  const { server, sam, agent, customer, path, act, audit } =
    await supervisedCall();
  const ben = await server.availableAgent('Ben');
  await agent.must('POST', `${path}/transfer`, {
    toAgentId: ben.id,
    warm: true,
  });
  await act(`${path}/end`);
  await act(`${path}/end`);

  expect(agent.received('session.left')).toMatchObject([
    { reason: 'ended_by_supervisor' },
  ]);
  expect(agent.state.me!.wrapUp).toMatchObject({ dropped: false });
  expect(customer.state.visit).toMatchObject({
    ending: 'completed',
    canReconnect: false,
  });
  expect(ben.state.offer).toBeNull();
  expect(await audit()).toEqual([{ reason: 'end', agentId: sam.id }]);
});

test('a request for help reaches supervisors alone, and lasts until one joins', async () => {
  const { server, sam, agent, customer, session, path, act } =
    await supervisedCall();
  const ben = await server.availableAgent('Ben');
  const asking = async () =>
    (await sam.must('GET', '/sessions?scope=help')).items.map(
      ({ helpFor }) => helpFor,
    );
  expect(await asking()).toEqual([]);
  await server.act(agent, 'POST', `${path}/help`);
  await server.act(agent, 'POST', `${path}/help`);

  expect(sam.received('help.update')).toEqual([
    { sessionId: session.id, helpFor: 'Ada' },
  ]);
  expect([ben, customer].flatMap(each => each.received('help.update'))).toEqual(
    [],
  );
  expect(
    [agent, customer].map(({ state }) => state.seat!.session.helpAsked),
  ).toEqual([true, false]);
  expect(await asking()).toEqual(['Ada']);

  await act(`${path}/join`);
  expect(await asking()).toEqual([]);
  expect(agent.state.seat!.session.helpAsked).toBe(false);
  // The only supervisor is already here.
  expect((await agent.http('POST', `${path}/help`)).body.code).toBe(
    'no_supervisor',
  );
});

test('an agent set Away stops ringing with no miss; one in a call finishes it first', async () => {
  const { server, agent, path, act } = await supervisedCall();
  const ben = await server.availableAgent('Ben');
  await server.caller('Dev');
  expect(ben.state.offer).not.toBeNull();
  await act(`/agents/${ben.id}/away`);
  expect(ben.state).toMatchObject({
    offer: null,
    me: { status: 'away', statusReason: 'supervisor', missedInRow: 0 },
  });

  expect(await act(`/agents/${agent.id}/away`)).toMatchObject({
    status: 'busy',
  });
  await server.act(agent, 'POST', `${path}/leave`);
  await server.advance(120_000);
  expect(agent.state).toMatchObject({ offer: null, me: { status: 'away' } });
});

test('the call last moved to the front is offered first, ahead of any priority', async () => {
  const { server, sam, act } = await supervisedDesk();
  await server.caller('Vip', { priority: 9, by: sam });
  const [dev, eve] = [await server.caller('Dev'), await server.caller('Eve')];
  await act(`/requests/${dev.id}/front`);
  await act(`/requests/${eve.id}/front`);

  const { items } = await sam.must('GET', '/queue?scope=organisation');
  expect(items.map(({ customerName }) => customerName)).toEqual([
    'Eve',
    'Dev',
    'Vip',
  ]);
  const ada = await server.availableAgent('Ada');
  expect(ada.state.offer!.customerName).toBe('Eve');
});

test('a call sent to an agent rings them whatever their skills, and goes on as usual if they decline', async () => {
  const { server, act, refusal } = await supervisedDesk();
  const ada = await server.availableAgent('Ada');
  const ben = await server.availableAgent('Ben', { skills: {} });
  const dev = await server.caller('Dev');
  const assign = `/requests/${dev.id}/assign`;
  await act(assign, { agentId: ben.id });
  await act(assign, { agentId: ben.id });
  expect(ben.received('offer')).toMatchObject([{ customerName: 'Dev' }]);
  expect(ada.state).toMatchObject({ offer: null, me: { missedInRow: 0 } });

  await server.act(ben, 'POST', `/offers/${ben.state.offer!.id}/decline`);
  expect(ada.state.offer!.customerName).toBe('Dev');
  await server.disconnect(dev);
  expect(await refusal(assign, { agentId: ben.id })).toBe(
    'caller_disconnected',
  );

  await dev.connect();
  await act(assign, { agentId: ben.id });
  await server.accept(ben);
  expect(namesIn(dev)).toEqual(['Dev', 'Ben']);
  expect(await refusal(assign, { agentId: ada.id })).toBe('already_answered');
});
