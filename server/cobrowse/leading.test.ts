import { expect, test } from 'vitest';
import { scratchFolder, startServer } from '../testing/setup';
import { MOST_IN_FLIGHT } from './placeOutlet';
import {
  browsingCall,
  does,
  HELP,
  reportOf,
  scrolledTo,
  seatId,
  stateOf,
} from './testing/calls';

const NOT_LEADER = { ok: false, code: 'cobrowse_not_leader' };

test('five followers get the leader’s scrollY, in the spec’s event', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const followers = [customer];
  for (const name of ['A', 'B', 'C', 'D']) {
    followers.push(await server.guest(agent, name));
  }
  const pointer = { x: 10, y: 20, anchor: ['body/p', 4, 0.5, 0.5], taps: 1 };
  await does(server, agent, 'state', reportOf(agent, 840, { pointer }));
  for (const follower of followers) {
    expect(stateOf(follower)).toMatchObject({
      leaderId: seatId(agent),
      url: HELP,
      scrollY: 840,
      pointer: { x: 10, y: 20 },
      ts: expect.any(Number),
    });
  }
});

test('what a follower sends is dropped', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const { turn } = stateOf(customer);
  const heard = agent.events.length;
  for (const [command, input] of [
    ['move', [turn, scrolledTo(50)]],
    ['state', reportOf(customer, 50)],
    ['step', { by: 0 }],
    ['open', { url: `${HELP}/more` }],
  ] as const) {
    expect(await customer.ask(`cobrowse.${command}`, input)).toMatchObject(
      NOT_LEADER,
    );
  }
  await server.settle();
  expect(agent.events.slice(heard)).toEqual([]);
});

test('when everyone takes control together, all agree on one leader', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const people = [customer, await server.guest(agent, 'Gus'), agent];
  await Promise.all(
    people.map(person =>
      person.ask('cobrowse.lead', { leaderId: seatId(person) }),
    ),
  );
  await server.settle();

  expect(new Set(people.map(person => stateOf(person).leaderId)).size).toBe(1);
  const replies = await Promise.all(
    people.map(person => person.ask('cobrowse.state', reportOf(person, 5))),
  );
  expect(replies.map(({ ok }) => ok)).toEqual(
    people.map(
      person => person === agent || seatId(person) === stateOf(agent).leaderId,
    ),
  );
});

test('taking control in mid-navigation: the last write wins, whichever it is', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const late = reportOf(agent, 0, { url: `${HELP}/late`, document: 'late' });
  await does(server, customer, 'lead', { leaderId: seatId(customer) });
  expect(await agent.ask('cobrowse.state', late)).toMatchObject(NOT_LEADER);

  // Leading again does not revive a report or a link from the earlier turn.
  await does(server, agent, 'lead', { leaderId: seatId(agent) });
  expect(await agent.ask('cobrowse.state', late)).toMatchObject(NOT_LEADER);
  expect(
    await agent.ask('cobrowse.open', { url: late.url, turn: late.turn }),
  ).toMatchObject(NOT_LEADER);

  await does(
    server,
    agent,
    'state',
    reportOf(agent, 0, { url: `${HELP}/early` }),
  );
  await does(server, customer, 'lead', { leaderId: seatId(customer) });
  expect(stateOf(agent)).toMatchObject({
    url: `${HELP}/early`,
    leaderId: seatId(customer),
  });
});

test('the server stamps every state in order, whatever any clock says', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const startedAt = server.clock.now();
  await does(
    server,
    agent,
    'state',
    reportOf(agent, 100, { ts: startedAt + 1e9 }),
  );
  await server.advance(-1000);
  await does(server, agent, 'state', reportOf(agent, 200, { ts: 0 }));

  const states = customer.received('cobrowse.state');
  expect(states.map(({ scrollY }) => scrollY)).toEqual([0, 100, 200]);
  const [first, second, third] = states.map(({ ts }) => ts - startedAt);
  expect([first < second, second < third, third < 10]).toEqual([
    true,
    true,
    true,
  ]);
});

test('only the leader gives control, and only to someone in the call', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const guest = await server.guest(agent, 'Gus');
  const other = await server.liveCall({ skill: 'Claims' });
  expect(
    await guest.ask('cobrowse.lead', { leaderId: seatId(customer) }),
  ).toMatchObject(NOT_LEADER);
  expect(
    await agent.ask('cobrowse.lead', { leaderId: seatId(other.customer) }),
  ).toMatchObject({ code: 'not_found' });
  await does(server, agent, 'lead', { leaderId: seatId(guest) });
  expect(stateOf(customer).leaderId).toBe(seatId(guest));

  await does(server, other.agent, 'stop');
  await does(server, other.customer, 'join');
  expect(other.customer.received('cobrowse.state')).toEqual([]);
  expect(customer.received('cobrowse.stopped')).toEqual([]);
  const waiting = await server.caller('Waiting', { skill: 'Loans' });
  for (const command of ['join', 'stop']) {
    expect(await waiting.ask(`cobrowse.${command}`)).toMatchObject({
      code: 'not_in_session',
    });
  }
});

test('the viewport is the customer’s, and the leader hears how each page is doing', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  expect(
    await agent.ask('cobrowse.viewport', { width: 900, height: 700 }),
  ).toMatchObject({ code: 'forbidden' });
  expect(
    await customer.ask('cobrowse.viewport', { width: 1e6, height: 700 }),
  ).toMatchObject({ code: 'invalid_input' });
  await does(server, customer, 'viewport', { width: 360, height: 410 });
  await does(server, customer, 'status', { viewing: 'timeout' });
  expect(stateOf(agent).viewport).toEqual({ width: 360, height: 410 });
  expect(agent.received('cobrowse.viewers').at(-1)).toEqual({
    [seatId(customer)]: 'timeout',
  });
});

test('a slow follower gets the newest state and no backlog, and slows nobody else', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const guest = await server.guest(agent, 'Gus');
  const { turn } = stateOf(agent);
  customer.acknowledges = false;
  for (let top = 1; top <= 200; top += 1) {
    await agent.ask('cobrowse.move', [turn, scrolledTo(top)]);
    await guest.ask('heartbeat');
  }
  await server.settle();
  expect(guest.received('cobrowse.move')).toHaveLength(200);
  expect(customer.received('cobrowse.move')).toHaveLength(MOST_IN_FLIGHT);

  const heard = customer.events.length;
  customer.sendWithheldAcks();
  await server.settle();
  expect(customer.events.slice(heard)).toMatchObject([
    { name: 'cobrowse.state', data: { scrollY: 200 } },
  ]);
});

test('a late joiner and a reconnect land at the place, and an agent leads when the leader leaves', async () => {
  const server = await startServer();
  const { agent, customer, session } = await browsingCall(server);
  await does(server, agent, 'move', [stateOf(agent).turn, scrolledTo(700)]);
  const guest = await server.guest(agent, 'Gus');
  await does(server, guest, 'join');
  await server.disconnect(customer);
  await customer.connect();
  await does(server, customer, 'join');
  expect([stateOf(guest).scrollY, stateOf(customer).scrollY]).toEqual([
    700, 700,
  ]);

  await does(server, guest, 'lead', { leaderId: seatId(guest) });
  await server.act(
    agent,
    'DELETE',
    `/sessions/${session.id}/participants/${seatId(guest)}`,
  );
  await expect
    .poll(() => stateOf(customer))
    .toMatchObject({ leaderId: seatId(agent), scrollY: 700 });
});

test('a transfer hands the new agent the lead, at the place', async () => {
  const server = await startServer();
  const { agent, session } = await browsingCall(server);
  await does(server, agent, 'state', reportOf(agent, 1200));
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toAgentId: colleague.id,
    warm: false,
  });
  await server.accept(colleague);
  await expect
    .poll(() => stateOf(colleague))
    .toMatchObject({ leaderId: seatId(colleague), url: HELP, scrollY: 1200 });
});

test('a customer who waits alone for the next agent leads meanwhile', async () => {
  const server = await startServer();
  const { agent, customer, session } = await browsingCall(server);
  await server.availableAgent('Bo', { skills: { Claims: 3 } });
  const toSkillId = await server.skillId('Claims');
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId,
    warm: false,
  });
  await expect.poll(() => stateOf(customer).leaderId).toBe(seatId(customer));
});

test('a restart keeps the leader, the address and the gateway host, and the call’s end erases them', async () => {
  const dataDir = scratchFolder();
  const server = await startServer({ dataDir });
  const { agent, customer, session } = await browsingCall(server);
  const { leaderId, url, turn, hosting } = stateOf(agent);
  await server.restart();
  for (const client of [agent, customer]) {
    await client.connect();
    client.events = [];
    await does(server, client, 'join');
  }
  await does(server, agent, 'state', reportOf(agent, 64));
  expect(stateOf(customer)).toMatchObject({
    leaderId,
    url,
    turn,
    scrollY: 64,
  });
  expect(stateOf(agent).hosting).toEqual(hosting);

  await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
  for (const table of ['cobrowses', 'cobrowseOrigins'] as const) {
    await expect
      .poll(() => server.db.selectFrom(table).selectAll().execute())
      .toEqual([]);
  }
});
