import { expect, test } from 'vitest';
import { startServer } from '../server/testing/setup';
import { connectionInCall } from './testing/connectionInCall';

async function isReplacedOnJoiningNetwork(client) {
  const { connection } = await connectionInCall(client);
  const seen: boolean[] = [];
  connection.watchOnline(online => seen.push(online));
  connection.networkJoined();
  await expect.poll(() => seen.at(-1)).toBe(true);
  await connection.ask('heartbeat', {});
  return seen.includes(false);
}

test('joining a network replaces the socket at once in a call, and leaves a working one alone otherwise', async () => {
  const server = await startServer();
  const { customer, agent } = await server.liveCall();
  const waiting = await server.caller('Dev');

  expect(await isReplacedOnJoiningNetwork(customer)).toBe(true);
  expect(await isReplacedOnJoiningNetwork(waiting)).toBe(false);
  await server.settle();
  expect(agent.state.seat?.session.participants).toMatchObject([
    { connected: true },
    { connected: true },
  ]);
});
