import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { offerUnacknowledged } from '../offers/acknowledge';
import { startServer } from '../testing/setup';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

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

/** Starts a command that holds the desk until the function that this resolves to is called. */
function holdDesk(server, first = async _change => {}) {
  return new Promise<() => void>(held =>
    server.app.context.desk.run(server.org.id, async change => {
      await first(change);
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

test.skipIf(onPostgres)(
  'on SQLite, all that are heard while the desk is busy are stored before a later command',
  async () => {
    const server = await startServer();
    const ada = await ringUnacknowledged(server, 'Ada');
    const ben = await ringUnacknowledged(server, 'Ben');
    const release = await holdDesk(server);
    await acknowledge(ada);
    await acknowledge(ben);
    const later = server.app.context.desk.run(server.org.id, ({ tx }) =>
      whoAcknowledged(tx),
    );
    release();

    expect(await later).toEqual(['Ada', 'Ben']);
  },
);

test.runIf(onPostgres)(
  'on PostgreSQL, one waits for a busy desk only if the command holds its offer',
  async () => {
    const server = await startServer();
    const ada = await ringUnacknowledged(server, 'Ada');
    const ben = await ringUnacknowledged(server, 'Ben');
    const release = await holdDesk(server, ({ tx }) =>
      tx
        .updateTable('offers')
        .set({ state: 'open' })
        .where('agentId', '=', ada.id)
        .execute(),
    );
    await acknowledge(ada);
    await acknowledge(ben);
    await expect.poll(() => whoAcknowledged(server.db)).toEqual(['Ben']);

    release();
    await server.settle();
    expect(await whoAcknowledged(server.db)).toEqual(['Ada', 'Ben']);
  },
);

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

test('one that is stored after its deadline read the offer still counts', async () => {
  const server = await startServer();
  const ada = await ringUnacknowledged(server, 'Ada');
  const [asRead] = await server.db.selectFrom('offers').selectAll().execute();
  await acknowledge(ada);
  await server.settle();

  await server.app.context.desk.run(server.org.id, change =>
    offerUnacknowledged(change, asRead),
  );
  await server.settle();
  expect(ada.received('offer.withdrawn')).toEqual([]);
  expect(ada.state.offer?.id).toBe(asRead.id);
});
