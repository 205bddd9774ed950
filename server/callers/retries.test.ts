import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

test('a request that is sent again with its retry key takes one place in the queue', async () => {
  const server = await startServer();
  const body = {
    skillId: await server.skillId('Billing'),
    customerName: 'Carmen',
    channel: 'web',
    retryKey: randomUUID(),
  };
  const ask = (changes = {}) =>
    server
      .client()
      .must('POST', '/orgs/clinic/requests', { ...body, ...changes });

  const [first, ...repeats] = await Promise.all([ask(), ask(), ask()]);
  expect(repeats).toEqual([first, first]);
  await ask({ retryKey: randomUUID() });
  await ask({ customerName: 'Dev' });
  expect(
    await server.db.selectFrom('requests').select('id').execute(),
  ).toHaveLength(3);
});

test('a link whose reply was lost lets the same guest in, and nobody else', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  const { link } = await agent.must('POST', `/sessions/${session.id}/invite`, {
    name: 'Gil',
  });
  const redeem = (retryKey?: string) =>
    server.client().http('POST', '/invitations/redeem', {
      code: link.split('=')[1],
      retryKey,
    });
  const key = randomUUID();
  await redeem(key);

  const { body: pass } = await redeem(key);
  const guest = await server.client(pass.id, pass.token).connect();
  expect(guest.state.seat?.session.participants).toHaveLength(3);
  for (const other of [randomUUID(), undefined]) {
    expect((await redeem(other)).body.code).toBe('link_used');
  }
});
