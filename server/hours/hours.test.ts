import { expect, test } from 'vitest';
import { Weekday } from '../../protocol/hours';
import { startServer } from '../testing/setup';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

async function desk() {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const now = server.clock.now() - (server.clock.now() % MINUTE);
  const iso = (ms: number) => new Date(now + ms).toISOString();
  const daily = (fromMs: number, toMs: number) => ({
    week: Object.fromEntries(
      Weekday.options.map(day => [
        day,
        [{ opens: iso(fromMs).slice(11, 16), closes: iso(toMs).slice(11, 16) }],
      ]),
    ),
  });
  const topics = async () =>
    (await server.client().must('GET', '/orgs/clinic/topics')).items;
  return {
    server,
    boss,
    now,
    iso,
    daily,
    topics,
    skillId: await server.skillId('Billing'),
  };
}

test('a closed desk says when it opens, and takes calls from then on', async () => {
  const { server, boss, now, daily, topics } = await desk();
  await boss.must('PUT', '/organisation/hours', daily(2 * MINUTE, 60 * MINUTE));
  expect(await topics()).toMatchObject([
    { closed: { opensAt: now + 2 * MINUTE } },
  ]);
  await expect(server.caller('Carmen')).rejects.toThrow(/closed/);
  await server.advance(2 * MINUTE);
  expect((await topics())[0].closed).toBeUndefined();
  expect((await server.caller('Carmen')).state.visit!.waiting).toBe(true);
});

test("a skill's own hours replace the organisation's, but for its holidays", async () => {
  const { boss, iso, daily, topics, skillId } = await desk();
  const isOpen = async () => !(await topics())[0].closed;
  const own = `/skills/${skillId}/hours`;
  await boss.must('PUT', '/organisation/hours', { week: {} });
  expect((await topics())[0].closed).toEqual({ opensAt: null });
  await boss.must('PUT', own, daily(0, DAY));
  expect(await isOpen()).toBe(true);
  await boss.must('PUT', '/organisation/hours', {
    week: {},
    holidays: [iso(0).slice(0, 10)],
  });
  expect(await isOpen()).toBe(false);
  await boss.must('PUT', own, { ...daily(0, DAY), openOnHolidays: true });
  expect(await isOpen()).toBe(true);
  await boss.must('DELETE', own);
  expect(await isOpen()).toBe(false);
  await boss.must('DELETE', '/organisation/hours');
  expect(await isOpen()).toBe(true);
});

test('someone waiting at closing time is told, and is still served', async () => {
  const { server, boss, now, daily } = await desk();
  await boss.must('PUT', '/organisation/hours', daily(0, 2 * MINUTE));
  const customer = await server.caller('Carmen');
  await server.advance(2 * MINUTE + 10_000);
  expect(customer.received('queue.place').at(-1)).toEqual({
    position: 1,
    agentsOnline: false,
    closed: { opensAt: now + DAY },
  });
  await server.accept(await server.availableAgent('Ada'));
  expect(customer.state.seat).not.toBeNull();
});

test('an appointment passes a closed desk, and a plain personal link does not', async () => {
  const { server, boss, now, skillId } = await desk();
  await boss.must('PUT', '/organisation/hours', { week: {} });
  async function come(startsAt?: number) {
    const { url } = await boss.must('POST', '/links', {
      customer: { reference: 'c-1', name: 'Carmen' },
      skillId,
      startsAt,
    });
    const link = url.split('=')[1];
    const { items } = await server
      .client()
      .must('POST', '/links/preview', { link });
    const joined = await server
      .client()
      .must('POST', '/orgs/clinic/requests', { link })
      .then(() => 'joined', String);
    return [items[0].closed, joined];
  }
  expect(await come()).toEqual([
    { opensAt: null },
    expect.stringContaining('closed'),
  ]);
  expect(await come(now + 2 * MINUTE)).toEqual([undefined, 'joined']);
});
