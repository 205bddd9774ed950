import { expect, test } from 'vitest';
import { startServer } from '../testing/setup';
import { forecastWaits, type Worker } from './forecast';

const MINUTE = 60_000;

const recent = {
  talks: new Map([
    ['a', Array(10).fill(4 * MINUTE)],
    ['b', Array(10).fill(2 * MINUTE)],
    ['new', Array(9).fill(MINUTE)],
  ]),
  wrapUps: [0],
  patience: Infinity,
};
const talking = (minutes: number, ...skillIds: string[]): Worker => ({
  skillIds,
  status: 'busy',
  forMs: minutes * MINUTE,
});
const told = (skills: string[], agents: Worker[]) =>
  forecastWaits(
    skills.map(skillId => ({ skillId, leftMs: 15 * MINUTE })),
    agents,
    recent,
  ).map(range => range && `${range.fromMinutes}-${range.toMinutes}`);

test('counts how far each call has got, and says nothing of a wait that will expire first', () => {
  expect(told(Array(5).fill('a'), [talking(3, 'a')])).toEqual([
    '1-2',
    '5-6',
    '9-10',
    '13-14',
    undefined,
  ]);
  expect(told(['a', 'a'], [talking(3, 'a'), talking(1, 'a')])).toEqual([
    '1-2',
    '3-4',
  ]);
});

test('counts the calls of other skills that the same agent will take first', () => {
  expect(told(['b', 'a'], [talking(3, 'a', 'b')])).toEqual(['1-2', '3-4']);
});

test('says nothing with too few calls to go on, or with nobody online', () => {
  expect(told(['new', 'b'], [talking(0, 'new', 'a')])).toEqual([
    undefined,
    undefined,
  ]);
});

test('a waiting caller is told a range once ten calls have been made', async () => {
  const server = await startServer();
  const agent = await server.availableAgent('Ada');
  async function answer() {
    await server.caller('Earlier');
    return server.accept(agent);
  }
  for (let call = 0; call < 10; call += 1) {
    const { id } = await answer();
    const next = call === 9 && (await server.caller('Tenth'));
    await server.advance(70_000);
    if (next) {
      expect(next.received('queue.place')).toEqual([
        { position: 1, agentsOnline: true },
      ]);
      await server.act(next, 'DELETE', `/requests/${next.id}`);
    }
    await server.act(agent, 'POST', `/sessions/${id}/leave`);
    await server.act(agent, 'PUT', `/callrecords/${id}`, {
      outcome: 'resolved',
      notes: '',
    });
  }
  await server.advance(MINUTE);
  await answer();
  const customer = await server.caller('Carmen');
  await server.advance(1000);
  expect(customer.received('queue.place').at(-1)).toEqual({
    position: 1,
    agentsOnline: true,
    wait: { fromMinutes: 1, toMinutes: 2 },
  });
});
