import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const GRACE = 30_000;
const namesIn = ({ state }) =>
  state.seat?.session.participants.map(({ displayName }) => displayName);

/** Ada and Carmen with a guest, Ines, and a free agent whom nobody should be sent to. */
async function groupCall() {
  const server = await startServer();
  const call = await server.liveCall();
  const path = `/sessions/${call.session.id}`;
  const { link } = await call.agent.must('POST', `${path}/invite`, {
    name: 'Ines',
  });
  const redeem = () =>
    server
      .client()
      .http('POST', '/invitations/redeem', { code: link.split('=')[1] });
  async function followLink() {
    const { body } = await redeem();
    const guest = await server.client(body.id, body.token).connect();
    await server.settle();
    return guest;
  }
  return {
    server,
    ...call,
    path,
    followLink,
    refusal: async () => (await redeem()).body.code,
    guest: await followLink(),
    stranger: await server.availableAgent('Ben'),
    async drop(visitor) {
      await server.disconnect(visitor);
      await server.advance(GRACE);
      await visitor.connect();
    },
    reconnect: visitor =>
      server.act(visitor, 'POST', `/requests/${visitor.id}/reconnect`),
  };
}

test('Reconnect returns a customer to the call that waited for them, with their chat', async () => {
  const { agent, customer, session, stranger, path, drop, reconnect } =
    await groupCall();
  const sessionId = session.id;
  await customer.ask('chat', {
    sessionId,
    id: randomUUID(),
    text: 'My number',
  });
  await drop(customer);
  expect(customer.state.visit).toMatchObject({
    ending: 'connection_lost',
    canReconnect: true,
  });
  expect(agent.state.seat!.session.partyLeft).toBe(true);

  await reconnect(customer);
  await reconnect(customer);
  expect(customer.state).toMatchObject({
    visit: { ending: null, waiting: false },
    seat: { id: customer.id, session: { id: sessionId, partyLeft: false } },
  });
  expect(stranger.received('offer')).toEqual([]);
  expect(
    JSON.stringify(await customer.ask('chat.sync', { sessionId })),
  ).toContain('My number');
  const { participants } = await agent.must('GET', `${path}/story`);
  expect(participants.filter(({ kind }) => kind === 'customer')).toHaveLength(
    2,
  );
});

test('a customer who dropped while on hold comes back on hold', async () => {
  const { server, agent, customer, path, drop, reconnect } = await groupCall();
  await server.act(agent, 'POST', `${path}/hold`);
  await drop(customer);
  await reconnect(customer);

  const { hold, participants } = customer.state.seat!.session;
  expect(hold).not.toBeNull();
  expect(participants.map(({ place }) => place)).toEqual([
    'aside',
    'main',
    'main',
  ]);
});

test.each(['ended', 'full'])(
  'Reconnect queues a customer whose call is %s',
  async state => {
    const { server, agent, customer, stranger, path, drop, reconnect } =
      await groupCall();
    await drop(customer);
    if (state === 'ended') {
      await server.act(agent, 'POST', `${path}/leave`);
    } else {
      await Promise.all(
        [...'ABCD'].map(name => agent.must('POST', `${path}/invite`, { name })),
      );
    }
    await reconnect(customer);
    expect(stranger.state.offer!.customerName).toBe('Carmen');
  },
);

test('a guest who hung up uses their link again, and their first pass is void', async () => {
  const { server, agent, guest, followLink, refusal } = await groupCall();
  expect(await refusal()).toBe('link_used');
  await server.act(guest, 'DELETE', `/requests/${guest.id}`);

  const again = await followLink();
  expect(namesIn(agent)).toEqual(['Carmen', 'Ada', 'Ines']);
  expect(again.state.seat!.id).toBe(guest.id);
  expect(guest.socket!.connected).toBe(false);
  expect(guest.state.seat).toBeNull();
  expect((await guest.http('DELETE', `/requests/${guest.id}`)).status).toBe(
    401,
  );
  expect(await refusal()).toBe('link_used');
});

test('a guest who dropped comes back by their link, even to a kept seat, or by Reconnect', async () => {
  const { server, agent, guest, followLink, drop, reconnect } =
    await groupCall();
  await server.disconnect(guest);
  const onAnotherDevice = await followLink();
  await server.advance(GRACE);
  expect(namesIn(onAnotherDevice)).toEqual(['Carmen', 'Ada', 'Ines']);

  await drop(onAnotherDevice);
  expect(onAnotherDevice.state.visit!.canReconnect).toBe(true);
  await reconnect(onAnotherDevice);
  await drop(onAnotherDevice);
  await followLink();
  expect(namesIn(agent)).toEqual(['Carmen', 'Ada', 'Ines']);
});

test.each([false, true])(
  'a removed guest stays out (hung up first: %s)',
  async hungUp => {
    const { server, agent, guest, path, refusal } = await groupCall();
    if (hungUp) {
      await server.act(guest, 'DELETE', `/requests/${guest.id}`);
    }
    await server.act(agent, 'DELETE', `${path}/participants/${guest.id}`);
    expect(await refusal()).toBe('link_used');
    expect(
      (await guest.http('POST', `/requests/${guest.id}/reconnect`)).body.code,
    ).toBe('cannot_reconnect');
  },
);

test('a link takes no seventh seat, and ends with its call', async () => {
  const { server, agent, guest, path, refusal } = await groupCall();
  await server.act(guest, 'DELETE', `/requests/${guest.id}`);
  await Promise.all(
    [...'ABCD'].map(name => agent.must('POST', `${path}/invite`, { name })),
  );
  expect(await refusal()).toBe('session_full');
  await server.act(agent, 'POST', `${path}/leave`);
  expect(await refusal()).toBe('link_call_ended');
});

test('a guest who comes back does not read what was written while they were out', async () => {
  const { server, agent, customer, guest, session, followLink } =
    await groupCall();
  const sessionId = session.id;
  async function say(text: string) {
    await server.advance(1000);
    await customer.ask('chat', { sessionId, id: randomUUID(), text });
  }
  await say('Thank you, Ines');
  await server.act(guest, 'DELETE', `/requests/${guest.id}`);
  await say('My card is 4242');
  const again = await followLink();
  await say('Welcome back');

  const { data } = await again.ask('chat.sync', { sessionId });
  expect(data.map(({ text }) => text)).toEqual([
    'Thank you, Ines',
    'Welcome back',
  ]);
  expect((await agent.ask('chat.sync', { sessionId })).data).toHaveLength(3);
});

test('someone who was dialled, and whose transfer came to nothing, has no queue to reconnect to', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  await server.availableAgent('Ben', { skills: { Loans: 3 } });
  const contact = await ada.must('POST', '/contacts', {
    kind: 'customer',
    name: 'Pat',
    callAddress: '+442079460958',
  });
  const { id, invitations } = await server.act(ada, 'POST', '/calls/outbound', {
    contactId: contact.id,
  });
  const pass = await server.client().must('POST', '/invitations/redeem', {
    code: invitations[0].link.split('=')[1],
  });
  const pat = await server.client(pass.id, pass.token).connect();
  await server.act(ada, 'POST', `/sessions/${id}/transfer`, {
    toSkillId: await server.skillId('Loans'),
    warm: true,
  });
  await server.act(ada, 'DELETE', `/sessions/${id}/transfer`);
  await server.disconnect(ada);
  await server.advance(GRACE);

  expect(pat.state.visit).toMatchObject({
    ending: 'agent_lost',
    canReconnect: false,
  });
  expect(
    (await pat.http('POST', `/requests/${pat.id}/reconnect`)).body.code,
  ).toBe('cannot_reconnect');
});
