import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

const SECOND = 1000;
const HOUR = 3600 * SECOND;

test('a working app whose acknowledgement was lost is rung again', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  agent.acknowledges = false;
  await server.caller('Carmen');
  agent.acknowledges = true;
  await server.advance(3 * SECOND);

  expect(agent.received('offer.withdrawn')).toMatchObject([
    { reason: 'unacknowledged' },
  ]);
  expect(agent.state.offer?.customerName).toBe('Carmen');
});

test('a closed offer explains itself to a late answer, and is gone after an hour', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  const path = `/offers/${agent.state.offer!.id}/accept`;
  await server.act(customer, 'DELETE', `/requests/${customer.id}`);

  await server.advance(HOUR - 1);
  expect((await agent.http('POST', path)).body.code).toBe('caller_left');
  await server.advance(1);
  expect(await server.db.selectFrom('offers').select('id').execute()).toEqual(
    [],
  );
});

test('acknowledgements that are heard while the desk is busy are all stored before a later command', async () => {
  const server = await startServer();
  const { desk } = server.app.context;
  const agents = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
  ];
  for (const agent of agents) {
    agent.acknowledges = false;
    await server.caller('Carmen');
  }

  let release;
  void desk.run(server.org.id, () => new Promise(done => (release = done)));
  for (const agent of agents) {
    agent.withheldAcks.forEach(acknowledge => acknowledge());
    await agent.ask('heartbeat');
  }
  const later = desk.run(server.org.id, ({ tx }) =>
    tx.selectFrom('offers').select('acknowledgeBy').execute(),
  );
  release();

  expect(await later).toEqual([
    { acknowledgeBy: null },
    { acknowledgeBy: null },
  ]);
});

test('an acknowledgement that could not be stored does not hold back the next', async () => {
  const server = await startServer({ logLevel: 'silent' });
  const ada = await server.availableAgent('Ada');
  ada.acknowledges = false;
  await server.caller('Carmen');
  await sql`alter table organisations rename to hidden`.execute(server.db);
  ada.withheldAcks.forEach(acknowledge => acknowledge());
  await server.settle();
  await sql`alter table hidden rename to organisations`.execute(server.db);

  const ben = await server.availableAgent('Ben');
  await server.caller('Dev');
  expect(
    await server.db
      .selectFrom('offers')
      .select('agentId')
      .where('acknowledgeBy', 'is', null)
      .execute(),
  ).toEqual([{ agentId: ben.id }]);
});
