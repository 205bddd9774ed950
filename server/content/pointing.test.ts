import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

async function call() {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const camera = { sessionId: session.id, ownerId: customer.state.seat!.id };
  return { server, agent, customer, camera };
}

test("an agent's point reaches everyone with their name, and only inside the picture", async () => {
  const { server, agent, customer, camera } = await call();
  const point = { ...camera, x: 0.25, y: 1 };
  await agent.ask('point', point);
  for (const [wrong, code] of [
    [{ x: 1.01 }, 'invalid_input'],
    [{ y: -1 }, 'invalid_input'],
    [{ ownerId: camera.sessionId }, 'not_found'],
  ] as const) {
    expect((await agent.ask('point', { ...point, ...wrong })).code).toBe(code);
  }
  await server.settle();
  for (const each of [agent, customer]) {
    expect(each.received('point')).toEqual([{ ...point, byName: 'Ada' }]);
  }
});

test('a photo is asked of a caller, who answers only for their own camera', async () => {
  const { server, agent, customer, camera } = await call();
  const agents = { ...camera, ownerId: agent.state.seat!.id };
  expect((await agent.ask('photo.ask', agents)).code).toBe('forbidden');
  await agent.ask('photo.ask', camera);
  await customer.ask('photo.answer', { ...agents, state: 'declined' });
  await server.settle();
  expect(agent.received('photo')).toMatchObject([
    { ...camera, state: 'asked', byName: 'Ada' },
    { ...camera, state: 'declined' },
  ]);
});

test('a customer on hold gets no point and no question', async () => {
  const { server, agent, customer, camera } = await call();
  await agent.must('POST', `/sessions/${camera.sessionId}/hold`);
  const spot = { ...camera, x: 0, y: 0 };
  expect((await agent.ask('point', spot)).code).toBe('on_hold');
  expect((await agent.ask('photo.ask', camera)).code).toBe('on_hold');
  await agent.ask('point', { ...spot, ownerId: agent.state.seat!.id });
  await server.settle();
  expect(agent.received('point')).toHaveLength(1);
  expect([
    ...customer.received('point'),
    ...customer.received('photo'),
  ]).toEqual([]);
});
