import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../testing/setup';

async function ringUnacknowledged(server, name) {
  const agent = await server.availableAgent(name);
  agent.acknowledges = false;
  await server.caller('Carmen');
  return agent;
}

/** Resolves once the server has heard it. */
async function acknowledge(agent) {
  agent.sendWithheldAcks();
  await agent.ask('heartbeat');
}

/** Starts a command that occupies the desk until the function that this resolves to is called. */
function occupyDesk(server) {
  return new Promise<() => void>(held =>
    server.app.context.desk.run(server.org.id, async () => {
      await new Promise<void>(release => {
        onTestFinished(() => release());
        held(release);
      });
    }),
  );
}

async function whoAcknowledged(db) {
  const offers = await db
    .selectFrom('offers')
    .innerJoin('agents', 'agents.id', 'agentId')
    .select('displayName')
    .where('acknowledgeBy', 'is', null)
    .orderBy('displayName')
    .execute();
  return offers.map(({ displayName }) => displayName);
}

test('all that are heard while the desk is busy are stored before a later command', async () => {
  const server = await startServer();
  const ada = await ringUnacknowledged(server, 'Ada');
  const ben = await ringUnacknowledged(server, 'Ben');
  const release = await occupyDesk(server);
  await acknowledge(ada);
  await acknowledge(ben);
  const later = server.app.context.desk.run(server.org.id, ({ tx }) =>
    whoAcknowledged(tx),
  );
  release();

  expect(await later).toEqual(['Ada', 'Ben']);
});

test('one that could not be stored does not hold back the next', async () => {
  const server = await startServer({ logLevel: 'silent' });
  const ada = await ringUnacknowledged(server, 'Ada');
  const rename = async (from, to) => {
    for (const table of ['organisations', 'offers']) {
      await sql
        .raw(`alter table ${from}${table} rename to ${to}${table}`)
        .execute(server.db);
    }
  };
  await rename('', 'hidden_');
  await acknowledge(ada);
  await server.settle();
  await rename('hidden_', '');

  await server.availableAgent('Ben');
  await server.caller('Dev');
  expect(await whoAcknowledged(server.db)).toEqual(['Ben']);
});
