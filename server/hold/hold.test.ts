import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { placeOf } from '../../protocol/hold';
import { periods } from '../../protocol/limits';
import { guide, upload } from '../content/testing/files';
import { startServer } from '../testing/setup';

async function heldCall(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  const { agent, customer, session } = await server.liveCall();
  const path = `/sessions/${session.id}`;
  await server.act(agent, 'POST', `${path}/hold`);
  const sessionId = session.id;

  async function say(who, text: string, aside?: boolean) {
    const reply = await who.ask('chat', {
      sessionId,
      id: randomUUID(),
      text,
      aside,
    });
    await server.settle();
    return reply;
  }
  async function sendFor(name: string, how: 'invite' | 'transfer', more = {}) {
    const colleague = await server.availableAgent(name, {
      skills: { Loans: 3 },
    });
    const { id } = colleague;
    await server.act(agent, 'POST', `${path}/${how}`, {
      [how === 'invite' ? 'agentId' : 'toAgentId']: id,
      ...more,
    });
    await server.accept(colleague);
    return colleague;
  }
  const history = async who =>
    (await who.ask('chat.sync', { sessionId })).data.map(({ text }) => text);
  const holdEvents = () =>
    server.db
      .selectFrom('callEvents')
      .select(['kind', 'agentId', 'reason', 'lastedMs'])
      .where('kind', 'in', ['held', 'resumed'])
      .orderBy('id')
      .execute();
  return {
    server,
    agent,
    customer,
    sessionId,
    path,
    say,
    sendFor,
    history,
    holdEvents,
  };
}

const holdOf = client => client.state.seat.session.hold;
const where = (...clients) => clients.map(({ state }) => placeOf(state.seat));
const heard = client => client.received('chat').map(({ text }) => text);

test('Hold and Resume are safe to repeat, and the hold’s length is recorded once', async () => {
  const { server, agent, customer, path, holdEvents } = await heldCall();
  const { since } = holdOf(customer);
  await server.advance(10 * 60_000);
  await server.act(agent, 'POST', `${path}/hold`);
  expect(holdOf(customer).since).toBe(since);
  expect(where(agent, customer)).toEqual(['aside', 'main']);

  await server.act(agent, 'DELETE', `${path}/hold`);
  await server.act(agent, 'DELETE', `${path}/hold`);
  expect(holdOf(customer)).toBeNull();
  expect(where(agent, customer)).toEqual(['main', 'main']);
  expect(await holdEvents()).toEqual([
    { kind: 'held', agentId: agent.id, reason: null, lastedMs: null },
    {
      kind: 'resumed',
      agentId: agent.id,
      reason: 'resumed',
      lastedMs: 600_000,
    },
  ]);
});

test('a hold waits for every device that was sending, and a word about an earlier hold is not enough', async () => {
  const { server, agent, customer, path, sendFor } = await heldCall();
  const earlier = holdOf(agent).rev;
  const ben = await sendFor('Ben', 'invite');
  expect(holdOf(customer).waitingFor).toEqual([agent.state.seat!.id]);
  await server.act(ben, 'DELETE', `${path}/hold`);
  await server.act(ben, 'POST', `${path}/hold`);

  await agent.ask('hold.confirm', { rev: earlier });
  await ben.ask('hold.confirm', { rev: holdOf(ben).rev });
  await server.settle();
  expect(holdOf(customer).waitingFor).toEqual([agent.state.seat!.id]);
  await agent.ask('hold.confirm', { rev: holdOf(agent).rev });
  await server.settle();
  expect(holdOf(customer).waitingFor).toEqual([]);
});

test('chat aside never reaches the customer, also when it arrives after Resume', async () => {
  const { server, agent, customer, path, say, sendFor, history } =
    await heldCall();
  await say(agent, 'unmarked');
  const ben = await sendFor('Ben', 'invite');
  expect(where(ben)).toEqual(['aside']);
  await say(ben, 'marked', true);
  await say(customer, 'still there?');
  await say(agent, 'one minute', false);
  expect(await say(customer, 'psst', true)).toMatchObject({
    code: 'forbidden',
  });
  await server.act(agent, 'DELETE', `${path}/hold`);
  await say(agent, 'late', true);

  const open = ['still there?', 'one minute'];
  expect(heard(customer)).toEqual(open);
  expect(await history(customer)).toEqual(open);
  expect(heard(ben)).toEqual(['marked', ...open, 'late']);
  expect(await history(ben)).toEqual(['unmarked', 'marked', ...open, 'late']);
});

test('a guest waits with the customer until brought aside, and reads nothing from before', async () => {
  const { server, agent, customer, sessionId, path, say, history } =
    await heldCall();
  const guest = await server.guest(agent, 'Ines');
  expect(where(guest)).toEqual(['main']);
  await say(agent, 'before');
  expect(
    (await agent.http('PUT', `${path}/aside/${customer.id}`)).body.code,
  ).toBe('cannot_bring_aside');
  await server.act(agent, 'PUT', `${path}/aside/${guest.id}`);
  expect(holdOf(customer).waitingFor).toContain(guest.id);
  await say(guest, 'after');
  expect(await say(guest, 'to everyone', false)).toMatchObject({
    code: 'on_hold',
  });

  expect(await history(guest)).toEqual(['after']);
  expect(heard(customer)).toEqual([]);
  expect(
    await guest.ask('share.link', { sessionId, url: 'https://example.com' }),
  ).toMatchObject({ code: 'on_hold' });
  expect((await upload(guest, `${path}/uploads`, guide)).body.code).toBe(
    'on_hold',
  );
  await server.act(agent, 'DELETE', `${path}/hold`);
  expect(where(guest)).toEqual(['main']);
});

test('those aside show the customer nothing, and still get what the customer sends', async () => {
  const { server, agent, customer, sessionId, path } = await heldCall();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { body: pdf } = await upload(boss, '/content/uploads', guide);
  const { body: sent } = await upload(customer, `${path}/uploads`, guide);
  await server.settle();
  expect(agent.received('share.item')).toMatchObject([{ id: sent.id }]);
  customer.events = [];

  const item = { sessionId, id: sent.id };
  for (const [name, input] of [
    ['share.item', { sessionId, contentId: pdf.id }],
    ['share.open', item],
    ['share.page', { ...item, page: 2 }],
    ['share.close', item],
    ['cobrowse.open', { url: 'https://example.com' }],
    ['cobrowse.join', {}],
  ] as const) {
    expect(await agent.ask(name, input), name).toMatchObject({
      code: 'on_hold',
    });
  }
  await agent.ask('spotlight.screen', { sharing: true });
  await server.settle();
  expect(customer.events).toEqual([]);
});

test('a colleague takes over with the hold, the note and the chat; the one who came first may let them go', async () => {
  const { server, agent, customer, path, say, sendFor, history } =
    await heldCall();
  await say(customer, 'my number is 42');
  const ben = await sendFor('Ben', 'transfer', { warm: true });
  const remove = (by, other) =>
    by.http('DELETE', `${path}/participants/${other.state.seat.id}`);
  expect((await remove(ben, agent)).body.code).toBe('cannot_remove');
  expect((await remove(agent, ben)).status).toBe(204);
  await server.settle();
  expect(ben.state.seat).toBeNull();

  const note = 'line\n'.repeat(20).trim();
  const cy = await sendFor('Cy', 'transfer', { warm: false, note });
  expect(agent.state.seat).toBeNull();
  expect(where(cy, customer)).toEqual(['aside', 'main']);
  expect(holdOf(customer).waitingFor).toEqual([]);
  expect(await history(cy)).toEqual(['my number is 42']);
  expect((await cy.must('GET', `${path}/story`)).transfers.at(-1).note).toBe(
    note,
  );
});

test('a customer who is sent to a queue is no longer on hold, and the story follows them', async () => {
  const { server, agent, customer, sessionId, path, say, history, holdEvents } =
    await heldCall();
  await say(customer, 'my number is 42');
  await customer.ask('share.link', { sessionId, url: 'https://example.com' });
  const ben = await server.availableAgent('Ben', { skills: { Loans: 3 } });
  const toSkillId = await server.skillId('Loans');
  await server.act(agent, 'POST', `${path}/transfer`, {
    toSkillId,
    warm: false,
    note: 'Wants a loan',
  });
  expect(holdOf(customer)).toBeNull();
  expect((await holdEvents()).at(-1)).toMatchObject({ reason: 'ended' });

  await server.accept(ben);
  expect(where(ben)).toEqual(['main']);
  expect(await history(ben)).toEqual(['my number is 42']);
  expect((await ben.ask('share.sync', { sessionId })).data.items).toHaveLength(
    1,
  );
  expect((await ben.must('GET', `${path}/story`)).transfers).toMatchObject([
    { note: 'Wants a loan', state: 'accepted' },
  ]);
});

test('when every agent is lost the customer is told, and can reconnect', async () => {
  const { server, agent, customer, holdEvents } = await heldCall();
  await server.disconnect(agent);
  expect(holdOf(customer)).not.toBeNull();
  await server.advance(periods.seatGrace);
  expect(customer.state.visit).toMatchObject({
    ending: 'agent_lost',
    canReconnect: true,
  });
  expect((await holdEvents()).at(-1)).toMatchObject({
    kind: 'resumed',
    reason: 'ended',
  });
});

test('a consultation stays private after the customer hangs up, and their hold is counted until then', async () => {
  const { server, agent, customer, path, sendFor, holdEvents } =
    await heldCall();
  await sendFor('Ben', 'invite');
  await server.advance(5000);
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);
  await server.advance(60_000);
  expect(where(agent)).toEqual(['aside']);
  await server.act(agent, 'DELETE', `${path}/hold`);
  expect((await holdEvents()).at(-1)!.lastedMs).toBe(5000);
  expect((await agent.http('POST', `${path}/hold`)).body.code).toBe(
    'nobody_to_hold',
  );
});

test('a hold outlasts a restart of the server', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'video-desk-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const { server, agent, customer, say } = await heldCall({ dataDir });
  await server.restart();
  await agent.connect();
  await customer.connect();
  await say(agent, 'private');
  expect(where(agent, customer)).toEqual(['aside', 'main']);
  expect(heard(customer)).toEqual([]);
  expect(await agent.ask('cobrowse.join')).toMatchObject({ code: 'on_hold' });
});

test('an agent who let their colleague go has handed nothing over', async () => {
  const { server, agent, path, sendFor } = await heldCall();
  const ben = await sendFor('Ben', 'transfer', { warm: true });
  await server.act(
    agent,
    'DELETE',
    `${path}/participants/${ben.state.seat!.id}`,
  );
  await server.act(agent, 'POST', `${path}/leave`);

  expect(agent.received('session.left')).toMatchObject([{ reason: 'left' }]);
});
