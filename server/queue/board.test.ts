import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';

test('queue.counts holds the skills that changed, however many there are', async () => {
  const server = await startServer();
  for (let count = 0; count < 500; count += 1) {
    await server.skillId(`Skill ${count}`);
  }
  const ada = await server.availableAgent('Ada');
  await server.advance(1000);
  await server.caller('Carmen', { skill: 'Skill 7' });
  await server.advance(1000);
  expect(ada.received('queue.counts').at(-1).skills).toMatchObject([
    { name: 'Skill 7', waiting: 1 },
  ]);
});

test('a caller is told their place when it changes, and on each new socket', async () => {
  const server = await startServer();
  const [first, second] = [
    await server.caller('Carmen'),
    await server.caller('Dev'),
  ];
  await server.advance(1000);
  await server.caller('Eve');
  await server.advance(1000);
  await server.act(first, 'DELETE', `/requests/${first.id}`);
  await server.advance(1000);
  await second.connect();
  await server.advance(1000);
  expect(
    second.received('queue.place').map(({ position }) => position),
  ).toEqual([2, 1, 1]);
});
