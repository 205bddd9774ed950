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

test('a caller who reloads while ringing has not left, and rings again', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  const customer = await server.caller('Carmen');
  await server.disconnect(customer);
  await expect
    .poll(() => agent.received('offer.withdrawn'))
    .toMatchObject([{ reason: 'caller_disconnected' }]);
  await customer.connect();
  await expect.poll(() => agent.state.offer?.customerName).toBe('Carmen');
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
