import { createHmac, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { roomOf } from '../../client/deskState';
import { audience } from '../base/sockets/hub';
import { listenIn } from '../sessions/testing/overheard';
import { startServer } from '../testing/setup';

const signalToPeer = (client, room = roomOf(client.state)!) =>
  client.ask('signal', {
    room: room.name,
    to: room.peers[0].id,
    data: { hello: true },
    from: 'someone else',
  });

test('the room made while ringing carries on into the call, and the server names the sender', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  const ringing = roomOf(agent.state)!;
  expect(roomOf(customer.state)).toMatchObject({
    name: ringing.name,
    place: 'ringing',
    peers: [{ id: ringing.selfId, displayName: '' }],
  });

  await signalToPeer(agent);
  await server.settle();
  expect(customer.received('signal')).toEqual([
    { room: ringing.name, from: ringing.selfId, data: { hello: true } },
  ]);

  const roomNames = new Set();
  [agent, customer].forEach(client =>
    client.socket!.onAny(() => roomNames.add(roomOf(client.state)?.name)),
  );
  await server.accept(agent);
  expect([...roomNames]).toEqual([ringing.name]);
  expect(roomOf(agent.state)).toMatchObject({
    selfId: ringing.selfId,
    place: 'main',
    peers: [{ id: ringing.peers[0].id, place: 'main' }],
  });
});

test.each([
  ['an invitation', 'invite', ben => ({ agentId: ben.id })],
  ['a transfer', 'transfer', ben => ({ toAgentId: ben.id, warm: true })],
  [
    'a transfer to a skill',
    'transfer',
    (_, toSkillId) => ({ toSkillId, warm: true }),
  ],
])(
  'a colleague rung for %s can connect to those in the call, and gets nothing else',
  async (_, path, body) => {
    const server = await startServer();
    const { agent, customer, session } = await server.liveCall();
    const ben = await server.availableAgent('Ben', { skills: { Claims: 3 } });
    const ring = async () =>
      server.act(
        agent,
        'POST',
        `/sessions/${session.id}/${path}`,
        body(ben, await server.skillId('Claims')),
      );
    const peersOf = client =>
      roomOf(client.state)!.peers.map(({ id, place, displayName }) => [
        id,
        place,
        displayName,
      ]);

    await ring();
    const { selfId, ...room } = roomOf(ben.state)!;
    expect(room).toMatchObject({ name: session.id, place: 'ringing' });
    expect(peersOf(ben)).toEqual(
      session.participants.map(({ id }) => [id, 'ringing', '']),
    );
    expect(peersOf(customer).at(-1)).toEqual([selfId, 'ringing', '']);

    await customer.ask('signal', { room: room.name, to: selfId, data: {} });
    const overheard = await listenIn(server.db, [customer, ben], agent);
    await agent.ask('chat', {
      sessionId: session.id,
      id: randomUUID(),
      text: 'Hello',
    });
    await server.settle();
    expect(overheard({})).toEqual([]);
    expect(ben.received('signal')).toHaveLength(1);

    await server.advance(10);
    const guest = await server.guest(agent, 'Gus');
    expect(guest.state.seat!.rung).toEqual([]);
    await server.disconnect(agent);
    await agent.connect();
    expect(agent.state.seat!.rung).toEqual([selfId]);

    await server.accept(ben);
    expect(peersOf(customer).filter(([id]) => id === selfId)).toEqual([
      [selfId, 'main', 'Ben'],
    ]);
  },
);

test('a colleague who declines is dropped by everyone, and can signal no more', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const ben = await server.availableAgent('Ben');
  await server.act(agent, 'POST', `/sessions/${session.id}/invite`, {
    agentId: ben.id,
  });
  const room = roomOf(ben.state)!;
  expect(await signalToPeer(ben)).toEqual({ ok: true });

  await server.act(ben, 'POST', `/offers/${room.selfId}/decline`);
  expect([agent, customer].map(({ state }) => state.seat!.rung)).toEqual([
    [],
    [],
  ]);
  expect(await signalToPeer(ben, room)).toMatchObject({
    code: 'not_in_session',
  });
});

test('signals stop with the offer, and never came from outside the room', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  const stranger = await server.caller('Stranger');
  const room = roomOf(agent.state)!;
  expect(await signalToPeer(stranger, room)).toMatchObject({
    ok: false,
    code: 'not_in_session',
  });

  await server.act(agent, 'POST', `/offers/${agent.state.offer!.id}/decline`);
  expect(await signalToPeer(agent, room)).toMatchObject({
    ok: false,
    code: 'not_in_session',
  });
  expect(customer.received('signal')).toEqual([]);
});

test('malformed messages get a reason, and the socket lives on', async () => {
  const server = await startServer();
  const { agent } = await server.liveCall();

  for (const [name, input] of [
    ['signal', null],
    ['signal', { room: 7 }],
    ['nonsense', {}],
  ] as const) {
    expect(await agent.ask(name, input)).toMatchObject({
      ok: false,
      code: 'invalid_input',
    });
  }
  expect(await signalToPeer(agent)).toEqual({ ok: true });
});

test('relay credentials are short-lived, come only with an offer or a seat, and hide the agent', async () => {
  const relay = { urls: ['turn:127.0.0.1:3478'], secret: 'made-for-this-test' };
  const server = await startServer({ relay });
  const agent = await server.availableAgent('Ada');
  expect(await agent.ask('ice.renew')).toMatchObject({
    ok: false,
    code: 'not_in_session',
  });

  const customer = await server.caller('Carmen');
  const { data } = await agent.ask('ice.renew');
  const [{ username, credential }] = data.iceServers;
  expect(parseInt(username, 10)).toBe(server.clock.now() / 1000 + 15 * 60);
  expect(credential).toBe(
    createHmac('sha1', relay.secret).update(username).digest('base64'),
  );
  expect([
    data.iceTransportPolicy,
    roomOf(customer.state)?.ice.iceTransportPolicy,
  ]).toEqual(['relay', 'all']);
});

test('a room left over from an earlier offer does not stand in the way of the next call', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  server.app.context.hub.admit(agent.id, [audience.peer('earlier', 'offer')]);
  const customer = await server.caller('Carmen');
  const { id: room } = await server.accept(agent);

  expect(
    await agent.ask('signal', { room, to: customer.id, data: {} }),
  ).toMatchObject({ ok: true });
});
