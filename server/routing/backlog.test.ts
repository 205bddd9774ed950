import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseStatus } from '../presence/status';
import { startServer } from '../testing/setup';
import { OFFERS_PER_PASS } from './pass';

const AGENTS = OFFERS_PER_PASS + 200;
const REQUESTS = 2 * AGENTS;

const some = (arbitrary, length) =>
  fc.sample(fc.noBias(arbitrary), { seed: 9, numRuns: length });

test('a backlog that takes several passes is offered as one pass over all of it would', async () => {
  const server = await startServer();
  const { db, org } = server;
  const skills = [
    await server.skillId('A'),
    await server.skillId('B'),
    await server.skillId('C'),
  ];
  const skill = fc.constantFrom(...skills);
  const agents = some(
    fc.dictionary(skill, fc.integer({ min: 1, max: 5 }), {
      minKeys: 1,
      maxKeys: 2,
    }),
    AGENTS,
  ).map((levels, lastStatusAt) => ({ id: randomUUID(), levels, lastStatusAt }));
  const requests = some(
    fc.record({
      skillId: skill,
      priority: fc.nat(2),
      passed: fc.array(
        fc.constantFrom(...agents.slice(-20).map(({ id }) => id)),
        { maxLength: 10 },
      ),
      passedUntil: fc.constantFrom(null, server.clock.now() + 5000),
    }),
    REQUESTS,
  ).map((request, arrival) => ({ id: randomUUID(), arrival, ...request }));

  const own = id => ({ id, orgId: org.id });
  await db
    .insertInto('agents')
    .values(
      agents.map(({ id, lastStatusAt }) => ({
        ...own(id),
        authIssuer: 'local',
        email: id,
        displayName: 'Agent',
        role: 'agent',
        status: 'available',
        socketId: id,
        lastStatusAt,
      })),
    )
    .execute();
  await db
    .insertInto('agentSkills')
    .values(
      agents.flatMap(({ id, levels }) =>
        Object.entries(levels).map(([skillId, level]) => ({
          agentId: id,
          skillId,
          level,
        })),
      ),
    )
    .execute();
  const insert = (table, columnsOf) =>
    db
      .insertInto(table)
      .values(requests.map(each => ({ ...own(each.id), ...columnsOf(each) })))
      .execute();
  await insert('customers', () => ({ name: 'Caller', createdAt: 0 }));
  await insert('visits', ({ id }) => ({
    customerId: id,
    tokenHash: id,
    displayName: 'Caller',
  }));
  await insert('requests', () => ({
    customerName: 'Caller',
    channel: 'web',
    createdAt: 0,
  }));
  await insert('stays', ({ passed, ...stay }) => ({
    ...stay,
    requestId: stay.id,
    turn: 1,
    cause: 'arrival',
    precedence: stay.priority,
    state: 'waiting',
    startedAt: 0,
    passedBy: JSON.stringify(passed),
  }));
  await server.app.context.desk.run(org.id, async change =>
    change.reroute(...agents.map(({ id }) => id)),
  );
  await server.settle();

  const expected = {};
  for (const { id, skillId, passed, passedUntil } of requests.sort(
    (a, b) => b.priority - a.priority,
  )) {
    const free = agents
      .filter(agent => agent.levels[skillId] && !expected[agent.id])
      .sort((a, b) => b.levels[skillId] - a.levels[skillId]);
    const chosen =
      free.find(agent => !passed.includes(agent.id)) ??
      (!passedUntil && free[0]);
    if (chosen) {
      expected[chosen.id] = id;
    }
  }
  const offers = await db.selectFrom('offers').selectAll().execute();
  expect(offers.length).toBeGreaterThan(OFFERS_PER_PASS);
  expect(
    Object.fromEntries(offers.map(offer => [offer.agentId, offer.requestId])),
  ).toEqual(expected);
});

test('of agents who go Available in one commit, the best is rung, even if the last command fails', async () => {
  const server = await startServer();
  const agents = [
    await server.addAgent('Ada', { skills: { Billing: 2 } }),
    await server.addAgent('Ben', { skills: { Billing: 5 } }),
  ];
  await Promise.all(agents.map(agent => agent.connect()));
  await server.caller('Carmen');
  const { desk } = server.app.context;
  await Promise.allSettled(
    [...agents.map(({ id }) => id), randomUUID()].map(id =>
      desk.run(server.org.id, change =>
        chooseStatus(change, id, { status: 'available' }),
      ),
    ),
  );
  await server.settle();

  expect(agents.map(({ state }) => state.offer?.customerName)).toEqual([
    undefined,
    'Carmen',
  ]);
});
