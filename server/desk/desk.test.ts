import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { Refusal } from '../../protocol/errors';
import { setStatus } from '../agents/status';
import { insertRow } from '../base/db/rows';
import { startServer } from '../testing/setup';

test('among commands that share a commit, one that fails is undone alone and announces nothing', async () => {
  const server = await startServer();
  const agents = [
    await server.availableAgent('Ada'),
    await server.availableAgent('Ben'),
    await server.availableAgent('Cleo'),
  ];
  const outcomes = await Promise.allSettled(
    agents.map((agent, index) =>
      server.app.context.desk.run(server.org.id, async change => {
        await setStatus(change, agent.id, 'away');
        if (index === 1) {
          throw new Refusal('forbidden');
        }
        return change.org.revision;
      }),
    ),
  );
  await server.settle();

  const first = (outcomes[0] as PromiseFulfilledResult<number>).value;
  expect(outcomes).toMatchObject([
    { value: first },
    { reason: { code: 'forbidden' } },
    { value: first + 2 },
  ]);
  const stored = await Promise.all(
    agents.map(agent => agent.must('GET', '/me')),
  );
  expect(stored.map(({ status }) => status)).toEqual([
    'away',
    'available',
    'away',
  ]);
  expect(agents.map(({ state }) => state.me?.status)).toEqual([
    'away',
    'available',
    'away',
  ]);
});

test('someone whose disconnection could not be stored is still timed out', async () => {
  const server = await startServer({ logLevel: 'silent' });
  const ada = await server.availableAgent('Ada');
  await sql`alter table seats rename to hidden`.execute(server.db);
  await server.disconnect(ada);
  await sql`alter table hidden rename to seats`.execute(server.db);

  await server.advance(1000);
  await server.advance(60_000);
  expect(await ada.must('GET', '/me')).toMatchObject({
    status: 'offline',
    statusReason: 'connection_lost',
  });
});

test('events trail the commits by one at most, however many there are', async () => {
  const server = await startServer();
  const { desk } = server.app.context;
  const EVENTS = 3000;
  let sent = 0;

  // Each asks for the next, which therefore has a commit of its own.
  const chain = (length: number) =>
    new Promise<number>(resolve =>
      desk.run(server.org.id, async change => {
        for (let count = 0; count < EVENTS; count += 1) {
          change.afterCommit(() => (sent += 1));
        }
        resolve(length > 1 ? chain(length - 1) : sent);
      }),
    );

  expect(await chain(5)).toBeGreaterThanOrEqual(3 * EVENTS);
});

test.each([[['bad']], [['good', 'bad', 'good']]])(
  'a last write that the database refuses fails its own command, and no other: %j',
  async kinds => {
    const server = await startServer();
    const orgId = server.org.id;
    const outcomes = await Promise.allSettled(
      kinds.map((name, index) =>
        server.app.context.desk.run(orgId, async ({ tx }) => {
          const customer = { orgId, name, createdAt: 0 };
          await insertRow(tx, 'customers', { ...customer, id: `a${index}` });
          await insertRow(tx, 'customers', {
            ...customer,
            id: `b${index}`,
            orgId: name === 'bad' ? 'none' : orgId,
          });
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(
      kinds.map(name => (name === 'bad' ? 'rejected' : 'fulfilled')),
    );
    const stored = await server.db
      .selectFrom('customers')
      .select('name')
      .execute();
    expect(stored.map(({ name }) => name)).toEqual(
      kinds.flatMap(name => (name === 'bad' ? [] : [name, name])),
    );
  },
);
