import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestClient } from '../testing/client';
import { TestServer } from '../testing/server';
import { brokenInvariants } from './testing/invariants';
import { leaksAmong, listenIn } from './testing/overheard';

type World = {
  server: TestServer;
  agents: TestClient[];
  visitors: TestClient[];
  skills: string[];
  /** Every link that was ever made, used or not. */
  codes: string[];
};
type Choose = <Item>(items: Item[]) => Item | undefined;

const sessionPath = (agent: TestClient) =>
  `/sessions/${agent.state.seat!.session.id}`;
const seated = ({ agents }: World) => agents.filter(({ state }) => state.seat);
const rung = ({ agents }: World) => agents.filter(({ state }) => state.offer);
const everyone = ({ agents, visitors }: World) => [...agents, ...visitors];

const supervisors = ({ agents }: World) =>
  agents.filter(({ state }) => state.me!.role === 'supervisor');
const visitorsSeated = ({ visitors }: World) =>
  visitors.filter(({ state }) => state.seat);

/** Someone acts on what their own screen last showed, which may be stale. Refusals are allowed. */
const move = (
  weight: number,
  who: (world: World) => TestClient[],
  act: (client: TestClient, world: World, choose: Choose) => unknown,
) => ({ weight, who, act });

/** A supervisor acts on a call from one of their lists. */
const supervise = (
  weight: number,
  list: string,
  request: (id: string, agentId: string) => [string, string, unknown?],
) =>
  move(weight, supervisors, async (supervisor, { agents }, choose) => {
    const call = choose<any>((await supervisor.must('GET', list)).items);
    return call && supervisor.http(...request(call.id, choose(agents)!.id));
  });
const QUEUE = '/queue?scope=organisation';

const moves = {
  call: move(
    3,
    ({ agents }) => agents,
    async (_, { server, visitors }, choose) => {
      visitors.push(
        await server.caller('Caller', { skill: choose(['Billing', 'Loans']) }),
      );
    },
  ),
  accept: move(9, rung, agent =>
    agent.http('POST', `/offers/${agent.state.offer!.id}/accept`),
  ),
  decline: move(1, rung, agent =>
    agent.http('POST', `/offers/${agent.state.offer!.id}/decline`),
  ),
  status: move(
    4,
    ({ agents }) => agents.filter(({ state }) => !state.seat),
    (agent, _, choose) =>
      agent.state.me!.wrapUp
        ? agent.http(
            'PUT',
            `/callrecords/${agent.state.me!.wrapUp.sessionId}`,
            { outcome: 'resolved', notes: '' },
          )
        : agent.http('PUT', '/agents/me/status', {
            status: choose(['available', 'available', 'available', 'away']),
          }),
  ),
  dial: move(
    1,
    ({ agents }) => agents,
    (agent, { agents }, choose) =>
      agent.http('POST', '/calls/outbound', { agentId: choose(agents)!.id }),
  ),
  inviteColleague: move(3, seated, (agent, { agents }, choose) =>
    agent.http('POST', `${sessionPath(agent)}/invite`, {
      agentId: choose(agents)!.id,
    }),
  ),
  inviteGuest: move(7, seated, async (agent, { codes }, choose) => {
    const name = choose([...'ABCDEFG']);
    const reply = await agent.http('POST', `${sessionPath(agent)}/invite`, {
      name,
    });
    if (reply.status === 201) {
      codes.push(reply.body.link.split('=')[1]);
    }
    return reply;
  }),
  redeem: move(
    8,
    ({ agents, codes }) => (codes.length ? agents : []),
    async (_, world, choose) => {
      const { server, codes } = world;
      const code = choose(codes.slice(-3));
      const reply = await server
        .client()
        .http('POST', '/invitations/redeem', { code });
      if (reply.status === 201) {
        const { id, token } = reply.body;
        const guest = await server.client(id, token).connect();
        // A guest who comes back has a new pass, and the old one is void.
        world.visitors = [
          ...world.visitors.filter(each => each.id !== id),
          guest,
        ];
      }
      return reply;
    },
  ),
  transfer: move(6, seated, (agent, { agents, skills }, choose) =>
    agent.http('POST', `${sessionPath(agent)}/transfer`, {
      ...choose([
        { toAgentId: choose(agents)!.id },
        { toSkillId: choose(skills) },
      ]),
      warm: choose([true, false]),
    }),
  ),
  cancel: move(2, seated, (agent, _, choose) => {
    const { invitations, participants } = agent.state.seat!.session;
    const parts = [
      'transfer',
      ...invitations.map(({ id }) => `invitations/${id}`),
      ...participants.map(({ id }) => `participants/${id}`),
    ];
    return agent.http('DELETE', `${sessionPath(agent)}/${choose(parts)}`);
  }),
  end: move(2, seated, agent =>
    agent.http('POST', `${sessionPath(agent)}/leave`),
  ),
  hangUp: move(
    1,
    ({ visitors }) => visitors,
    visitor => visitor.http('DELETE', `/requests/${visitor.id}`),
  ),
  requeue: move(
    2,
    ({ visitors }) => visitors.filter(({ state }) => state.visit!.ending),
    visitor => visitor.http('POST', `/requests/${visitor.id}/reconnect`),
  ),
  dropAndReturn: move(2, visitorsSeated, async (visitor, { server }) => {
    await server.disconnect(visitor);
    await server.advance(30_000);
    await visitor.connect();
    return visitor.http('POST', `/requests/${visitor.id}/reconnect`);
  }),
  help: move(2, seated, (agent, _, choose) =>
    agent.http(
      choose(['POST', 'POST', 'DELETE'])!,
      `${sessionPath(agent)}/help`,
    ),
  ),
  join: supervise(3, '/sessions', id => ['POST', `/sessions/${id}/join`]),
  endForAll: supervise(1, '/sessions', id => ['POST', `/sessions/${id}/end`]),
  front: supervise(1, QUEUE, id => ['POST', `/requests/${id}/front`]),
  assign: supervise(2, QUEUE, (id, agentId) => [
    'POST',
    `/requests/${id}/assign`,
    { agentId },
  ]),
  remove: supervise(1, QUEUE, id => ['DELETE', `/requests/${id}`]),
  setAway: move(1, supervisors, (supervisor, { agents }, choose) =>
    supervisor.http('POST', `/agents/${choose(agents)!.id}/away`),
  ),
  disconnect: move(2, everyone, (client, { server }) =>
    server.disconnect(client),
  ),
  reconnect: move(
    2,
    world => everyone(world).filter(({ socket }) => !socket!.connected),
    async client => {
      await client.connect();
    },
  ),
  wait: move(
    3,
    ({ agents }) => agents,
    (_, { server }, choose) =>
      server.advance(choose([3, 10, 20, 30, 30, 60, 900])! * 1000),
  ),
};

const inCall = (world: World) =>
  everyone(world).filter(
    ({ state, socket }) => state.seat && socket!.connected,
  );

/** Someone says or shows something, and it reaches only those who may receive it. */
const utterance = (
  weight: number,
  name: string,
  inputFor: (choose: Choose) => any,
) =>
  move(weight, inCall, async (client, world, choose) => {
    const { server } = world;
    const input = inputFor(choose);
    const sessionId = client.state.seat!.session.id;
    const faults = await listenIn(server.db, everyone(world), client);
    const reply = await client.ask(name, { sessionId, ...input });
    await server.settle();
    expect(faults(name === 'chat' && reply.ok ? input : undefined)).toEqual([]);
    return { body: reply.data?.aside ? { code: 'said_aside' } : reply };
  });

const asideMoves = {
  hold: move(7, seated, agent =>
    agent.http('POST', `${sessionPath(agent)}/hold`),
  ),
  resume: move(2, seated, agent =>
    agent.http('DELETE', `${sessionPath(agent)}/hold`),
  ),
  bringAside: move(4, seated, (agent, _, choose) => {
    const { id } = choose(agent.state.seat!.session.participants)!;
    return agent.http('PUT', `${sessionPath(agent)}/aside/${id}`);
  }),
  chat: utterance(10, 'chat', choose => ({
    id: randomUUID(),
    text: 'Hello',
    aside: choose([true, false, undefined]),
  })),
  shareLink: utterance(3, 'share.link', () => ({
    url: 'https://example.com/',
  })),
  shareScreen: utterance(3, 'spotlight.screen', () => ({ sharing: true })),
  cobrowse: utterance(4, 'cobrowse.open', () => ({
    url: 'https://example.com/',
  })),
};
const allMoves = { ...moves, ...asideMoves };

const scriptsOf = (table: Partial<typeof allMoves>) =>
  fc.array(
    fc.record({
      name: fc.oneof(
        ...Object.entries(table).map(([name, { weight }]) => ({
          weight,
          arbitrary: fc.constant(name),
        })),
      ),
      dice: fc.array(fc.nat(419), { minLength: 5, maxLength: 5 }),
    }),
    { minLength: 90, maxLength: 110 },
  );

/** Each connected client must show the seat and the offer that the database holds. */
async function expectScreensToAgree(world: World) {
  const { db } = world.server;
  const seats = await db
    .selectFrom('seats')
    .select(['userId', 'id', 'sessionId'])
    .where('leftAt', 'is', null)
    .execute();
  const offers = await db
    .selectFrom('offers')
    .select(['agentId', 'id'])
    .where('state', '=', 'open')
    .execute();
  const connected = everyone(world).filter(({ socket }) => socket!.connected);
  expect(
    connected.map(({ state }) => [state.seat?.id, state.offer?.id]),
  ).toEqual(
    connected.map(({ id }) => [
      seats.find(seat => seat.userId === id)?.id,
      offers.find(offer => offer.agentId === id)?.id,
    ]),
  );
  // Nobody listens unseen: everyone in a call is shown everyone else.
  for (const { seat } of connected.map(({ state }) => state)) {
    expect(seat?.session.participants.map(({ id }) => id).sort() ?? []).toEqual(
      seats
        .filter(({ sessionId }) => sessionId === seat?.session.id)
        .map(({ id }) => id)
        .sort(),
    );
  }
}

async function play(script, seen: Set<string>) {
  const server = await TestServer.start();
  try {
    const world: World = {
      server,
      agents: [],
      visitors: [],
      codes: [],
      skills: [await server.skillId('Billing'), await server.skillId('Loans')],
    };
    for (const skills of [
      { Billing: 5 },
      { Billing: 4, Loans: 1 },
      { Billing: 1, Loans: 2 },
      { Loans: 3 },
      { Loans: 5 },
    ]) {
      const role = world.agents.length < 3 ? 'agent' : 'supervisor';
      world.agents.push(await server.availableAgent('Agent', { skills, role }));
    }
    for (const { name, dice } of script) {
      const rolls = [...dice];
      const choose: Choose = items => items[rolls.pop() % items.length];
      const client = choose(allMoves[name].who(world));
      const reply: any =
        client && (await allMoves[name].act(client, world, choose));
      await server.settle();
      expect(reply?.status ?? 0, name).toBeLessThan(500);
      expect(await brokenInvariants(server.db), name).toEqual([]);
      await expectScreensToAgree(world);
      expect(await leaksAmong(server.db, everyone(world)), name).toEqual([]);
      seen.add(reply?.body?.code).add(reply?.body?.transfer?.state);
    }
    for (const { kind, reason } of await server.db
      .selectFrom('callEvents')
      .selectAll()
      .execute()) {
      seen.add(kind === 'supervised' ? reason! : kind);
    }
    const seats = await server.db.selectFrom('seats').selectAll().execute();
    for (const { id, userId, kind } of seats) {
      seen.add(id === userId ? kind : `${kind} back`);
    }
  } finally {
    await server.stop();
  }
}

/** Resolves to the refusals and states that were met. */
async function playMany(table: Partial<typeof allMoves>) {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(scriptsOf(table), script => play(script, seen)),
    {
      seed: 2027,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 12),
      endOnFailure: true,
    },
  );
  return [...seen];
}

test('invitations, transfers, supervisors, departures and returns in any order leave nobody stranded', async () => {
  // The scripts reach the states that matter.
  expect(await playMany(moves)).toEqual(
    expect.arrayContaining([
      'session_full',
      'transfer_pending',
      'accepted',
      'asked',
      'join',
      'end',
      'front',
      'assign',
      'customer back',
      'contact back',
    ]),
  );
}, 600_000);

test('with holds among them, nobody ever receives what their place forbids', async () => {
  expect(await playMany(allMoves)).toEqual(
    expect.arrayContaining(['said_aside', 'on_hold', 'cannot_bring_aside']),
  );
}, 600_000);
