import { Redis } from 'ioredis';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { updateAgent } from '../agents/status';
import { endStay } from '../queue/stays';
import { scratchDatabase } from '../testing/database';
import { freePort } from '../testing/ports';
import { TestServer } from '../testing/server';
import { joinNodes } from './nodes';

const redisUrl = process.env.TEST_REDIS_URL!;

async function startTwoNodes() {
  const { url: databaseUrl, drop } = await scratchDatabase();
  const first = await TestServer.start({ databaseUrl, redisUrl });
  const { config, clock } = first;
  const second = new TestServer(config, clock, await freePort(), drop);
  await second.listen();
  second.org = first.org;
  onTestFinished(async () => {
    await first.stop();
    await second.stop();
  });
  return { first, second };
}

test('offers are acknowledged while a node that lost power is still subscribed', async () => {
  const { first, second } = await startTwoNodes();
  const silent = new Redis(redisUrl);
  onTestFinished(() => silent.disconnect());
  await silent.subscribe(...((await silent.pubsub('CHANNELS')) as string[]));
  await first.availableAgent('Near');
  await second.availableAgent('Far');
  await first.caller('One');
  await first.caller('Two');

  await expect
    .poll(() => first.db.selectFrom('offers').select('acknowledgeBy').execute())
    .toEqual([{ acknowledgeBy: null }, { acknowledgeBy: null }]);
});

test('a node that starts beside a running command does not deadlock with it', async () => {
  const { first, second } = await startTwoNodes();
  const { agent, session } = await first.liveCall();
  await first.act(agent, 'POST', `/sessions/${session.id}/leave`);
  const waiting = await first.caller('Waiting');
  await first.db
    .updateTable('nodes')
    .set({ beatAt: first.clock.now() - 500 })
    .execute();
  const blocked = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  let joining!: Promise<void>;
  const command = first.app.context.desk.run(first.org.id, async change => {
    await updateAgent(change, agent.id, { afterWrapUp: 'away' });
    joining = joinNodes(second.app.context, second.app.context.desk);
    await expect
      .poll(async () => (await blocked.execute(first.db)).rows)
      .toHaveLength(1);
    await endStay(change, waiting.id, 'removed');
  });

  await command;
  await joining;

  expect((await agent.must('GET', '/me')).afterWrapUp).toBe('away');
});

test('the database is told to end a transaction whose node has gone silent', async () => {
  const { first } = await startTwoNodes();
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(
    first.db,
  );
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '15s' }]);
});

test('every node hashes an address alike', async () => {
  const { first, second } = await startTwoNodes();
  const hashOn = ({ app }) => app.context.salt.hash('203.0.113.7');
  expect(hashOn(second)).toBe(hashOn(first));
});
