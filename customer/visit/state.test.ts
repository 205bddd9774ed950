import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { startServer } from '../../server/testing/setup';
import { isLosingSeat } from './state';

const cutOff = ({ state }) =>
  ({
    desk: state,
    link: { status: 'reconnecting' },
    place: null,
    ownEnding: null,
  } as const);

test('the page gives up a seat with an agent, but waits on while alone in a transfer, as the server does', async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  expect(isLosingSeat(cutOff(customer))).toBe(true);

  const lender = await server.availableAgent('Cleo', { skills: { Loans: 3 } });
  await server.act(lender, 'PUT', '/agents/me/status', { status: 'busy' });
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Loans'),
    warm: false,
  });
  expect(isLosingSeat(cutOff(customer))).toBe(false);

  await server.disconnect(customer);
  await server.advance(2 * periods.seatGrace);
  await customer.connect();
  expect(customer.state.seat?.session.id).toBe(session.id);
});
