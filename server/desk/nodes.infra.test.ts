import { expect, onTestFinished, test } from 'vitest';
import { Connection } from '../../client/connection';
import { applyStateEvent, emptyDeskState } from '../../client/deskState';
import { startPostgres, startRedis } from '../../scripts/lib/services';
import { openDatabase } from '../base/db/open';
import { migrations } from '../schema/migrations';
import { brokenInvariants } from '../sessions/testing/invariants';
import { DeskProcess } from '../testing/process';

async function startCluster() {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  const env = {
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    PUBLIC_URL: 'http://localhost',
  };
  const [left, right] = [new DeskProcess({ env }), new DeskProcess({ env })];
  const db = await openDatabase(
    { dataDir: null, databaseUrl: postgres.url },
    migrations,
  );
  const connections: Connection[] = [];
  onTestFinished(async () => {
    connections.forEach(connection => connection.close());
    await Promise.all([left.stop(), right.stop(), db.destroy()]);
    await Promise.all([postgres.stop(), redis.stop()]);
  });
  await left.run(
    'org',
    'add',
    'clinic',
    '--name',
    'Clinic',
    '--offer-seconds',
    '120',
  );
  await Promise.all([left.serve(), right.serve()]);

  /** A person on the apps' own connection, which reconnects by itself. `use` stands for a load balancer. */
  async function person(node: DeskProcess, id: string, token: string) {
    const self = {
      id,
      state: emptyDeskState,
      link: '',
      signals: 0,
      api: node.client(id, token),
      connection: null as unknown as Connection,
      async use(next: DeskProcess) {
        self.connection?.close();
        self.api = next.client(id, token);
        self.connection = new Connection({
          url: next.url,
          deviceId: id,
          token: async () => token,
          onState: event => (self.state = applyStateEvent(self.state, event)),
          onConnectionState: ({ status }) => (self.link = status),
        });
        connections.push(self.connection);
        self.connection.on('signal', () => (self.signals += 1));
        self.connection.open();
        await expect.poll(() => self.link).toBe('online');
      },
    };
    await self.use(node);
    return self;
  }

  async function agentOn(node: DeskProcess, name: string, skill: string) {
    const { id, token } = await node.addAgent(
      name,
      'clinic',
      '--skill',
      `${skill}:3`,
    );
    const agent = await person(node, id, token!);
    await agent.api.must('PUT', '/agents/me/status', { status: 'available' });
    return agent;
  }

  async function callerOn(node: DeskProcess, topic: string) {
    const { items } = await node.client().must('GET', '/orgs/clinic/topics');
    const skillId = items.find(({ name }) => name === topic).id;
    const { id, token } = await node
      .client()
      .must('POST', '/orgs/clinic/requests', {
        skillId,
        customerName: 'Carmen',
        channel: 'web',
      });
    return person(node, id, token);
  }

  return { postgres, redis, left, right, db, agentOn, callerOn };
}

async function answer(agent) {
  await expect.poll(() => agent.state.offer).not.toBeNull();
  const session = await agent.api.must(
    'POST',
    `/offers/${agent.state.offer.id}/accept`,
  );
  await expect.poll(() => agent.state.seat?.session.id).toBe(session.id);
  return session;
}

/** Both are seated and connected in the session, and signals cross between them. */
async function expectInTouch(session, one, other) {
  for (const [from, to] of [
    [one, other],
    [other, one],
  ]) {
    await expect
      .poll(() => to.state.seat?.session)
      .toMatchObject({
        id: session.id,
        participants: [{ connected: true }, { connected: true }],
      });
    to.signals = 0;
    await expect
      .poll(() => {
        from.connection.send('signal', {
          room: session.id,
          to: to.state.seat.id,
          data: {},
        });
        return to.signals;
      })
      .toBeGreaterThan(0);
  }
}

test('with people on different nodes, calls, co-browse and transfers work and nobody is offered twice', async () => {
  const { left, right, db, agentOn, callerOn } = await startCluster();
  const ada = await agentOn(left, 'Ada', 'Billing');
  const customer = await callerOn(right, 'Billing');
  const session = await answer(ada);
  await expectInTouch(session, ada, customer);

  const seen: unknown[] = [];
  customer.connection.on('cobrowse.state', ({ url }) => seen.push(url));
  await customer.connection.ask('cobrowse.join', {});
  await ada.connection.ask('cobrowse.open', { url: 'https://help.example/' });
  await expect.poll(() => seen).toContain('https://help.example/');

  const ben = await agentOn(right, 'Ben', 'Billing');
  await ada.api.must('POST', `/sessions/${session.id}/transfer`, {
    toAgentId: ben.id,
    warm: false,
  });
  await answer(ben);
  await expectInTouch(session, ben, customer);
  await expect.poll(() => ada.state.me?.status).toBe('wrapup');

  const lenders = await Promise.all([
    agentOn(left, 'Cleo', 'Loans'),
    agentOn(right, 'Dev', 'Loans'),
  ]);
  await Promise.all(
    [left, right, left, right, left, right].map(node =>
      callerOn(node, 'Loans'),
    ),
  );
  await expect
    .poll(
      () =>
        new Set(
          lenders.map(({ state }) => state.offer?.requestId).filter(Boolean),
        ).size,
    )
    .toBe(2);
  expect(await brokenInvariants(db)).toEqual([]);
});

test('losing Redis, PostgreSQL or either node ends no call and loses no offer or deadline', async () => {
  const { postgres, redis, left, right, db, agentOn, callerOn } =
    await startCluster();
  const ada = await agentOn(left, 'Ada', 'Billing');
  const customer = await callerOn(right, 'Billing');
  const session = await answer(ada);
  const ben = await agentOn(right, 'Ben', 'Loans');
  const waiting = await callerOn(left, 'Loans');
  const health = async (node: DeskProcess) =>
    (await node.client().http('GET', '/healthz')).body.status === 'ok';
  const untilHealthy = (expected: boolean) =>
    expect
      .poll(() => Promise.all([left, right].map(health)))
      .toEqual([expected, expected]);

  async function expectAllWell() {
    await expectInTouch(session, ada, customer);
    await expect.poll(() => ben.state.offer?.requestId).toBe(waiting.id);
    expect(await brokenInvariants(db)).toEqual([]);
  }

  for (const service of [redis, postgres]) {
    await service.restart(() => untilHealthy(false));
    await untilHealthy(true);
    await expectAllWell();
  }
  for (const [dying, survivor] of [
    [left, right],
    [right, left],
  ]) {
    await dying.kill('SIGKILL');
    await Promise.all(
      [ada, customer, ben, waiting].map(person => person.use(survivor)),
    );
    await expectAllWell();
    await dying.serve();
  }

  // The survivor meets the deadlines of people on a dead node, and finds out that they are gone.
  await waiting.use(right);
  await right.kill('SIGKILL');
  // As if the node had committed this, and died before it could say so.
  await db
    .updateTable('agents')
    .set({ displayName: 'Benjamin' })
    .where('id', '=', ben.id)
    .execute();
  await db
    .updateTable('stays')
    .set({ expiresAt: Date.now() })
    .where('requestId', '=', waiting.id)
    .execute();
  await expect
    .poll(
      async () => (await ben.api.must('GET', `/requests/${waiting.id}`)).state,
    )
    .toBe('expired');
  await expect
    .poll(() =>
      db
        .selectFrom('visits')
        .select('dropped')
        .where('id', '=', waiting.id)
        .execute(),
    )
    .toEqual([{ dropped: 1 }]);
  await expect.poll(() => ben.state.me?.displayName).toBe('Benjamin');
  expect(await ben.api.must('GET', '/me')).toMatchObject({
    status: 'available',
    missedInRow: 0,
  });
});
