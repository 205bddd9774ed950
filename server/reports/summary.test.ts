import fc from 'fast-check';
import { expect, test } from 'vitest';
import { manualClock } from '../testing/clocks';
import { TestServer } from '../testing/server';
import { startServer } from '../testing/setup';
import { type Entry, openDiary } from './testing/diary';

const ENDINGS = ['answered', 'abandoned', 'deferred', 'expired', 'removed'];
const OUTCOMES = ['resolved', 'followup', 'escalated', 'dropped'];

/** The figures as the manual defines them, from the diary alone. */
function countOut(entries: Entry[], offers = ENDINGS) {
  const all = (...whats: string[]) =>
    entries.filter(({ what }) => whats.includes(what));
  const count = (what: string) => all(what).length;
  const mean = (what: string, parts = 1) =>
    count(what)
      ? Math.round(
          (all(what).reduce((sum, { value }) => sum + value!, 0) * parts) /
            count(what),
        ) / parts
      : null;
  const counts = (whats: string[]) =>
    Object.fromEntries(whats.map(what => [what, count(what)]));
  return {
    offered: all(...offers).length,
    ...counts([...ENDINGS, 'missed', 'calledBack', 'handled']),
    answeredWithin20s: all('answered').filter(({ value }) => value! <= 20_000)
      .length,
    holds: count('hold'),
    transfers: count('transferred'),
    ratings: count('rated'),
    outcomes: counts(OUTCOMES),
    averageWaitMs: mean('answered'),
    averageTalkMs: mean('handled'),
    averageHoldMs: mean('hold'),
    averageWrapUpMs: mean('wrapUp'),
    averageRating: mean('rated', 100),
  };
}

function expectedReport(diary: Entry[], timeZone, from, to) {
  const local = (at: number) =>
    new Date(at).toLocaleString('sv-SE', { timeZone });
  const entries = diary.filter(
    ({ at }) => local(at).slice(0, 10) >= from && local(at).slice(0, 10) <= to,
  );
  const rows = (key: string, names: unknown[], offers?: string[]) =>
    names.flatMap(name => {
      const own = entries.filter(entry => entry[key] === name);
      const id = name === null ? null : expect.any(String);
      return own.length ? [{ id, name, ...countOut(own, offers) }] : [];
    });
  return {
    timeZone,
    total: countOut(entries),
    skills: rows('skill', ['Billing', 'Loans', null]),
    agents: rows('agent', ['Ada', 'Bea'], ['answered', 'missed']),
    hours: Array.from({ length: 24 }, (_, hour) => {
      const { offered, answered, averageWaitMs }: any = countOut(
        entries.filter(({ at }) => Number(local(at).slice(11, 13)) === hour),
      );
      return { offered, answered, averageWaitMs };
    }),
  };
}

const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, { freq: 2 });
const plans = fc.record({
  // Most calls begin just before midnight or the hour, and run past it.
  afterMinutes: fc.constantFrom(0, 1, 57, 58, 59, 60, 12 * 60, 24 * 60 - 2),
  skill: fc.constantFrom('Billing', 'Loans'),
  waitSec: fc.constantFrom(0, 7, 20, 21, 300),
  declined: fc.boolean(),
  ending: fc.constantFrom<any>('answered', 'answered', 'answered', ...ENDINGS),
  talkSec: fc.nat(900),
  holdSec: sometimes(fc.integer({ min: 1, max: 200 })),
  leavesOnHold: fc.boolean(),
  transferTo: sometimes(fc.constantFrom('Bea', 'Billing', 'Loans')),
  wrapUpSec: fc.nat(119),
  outcome: fc.constantFrom(null, ...OUTCOMES),
  rating: sometimes(fc.integer({ min: 1, max: 5 })),
});

/** Each starts two minutes before the midnight that begins its second day. Three change their clocks on that day. */
const places = [
  ['Europe/London', '2030-03-30T23:58Z', ['03-30', '03-31', '04-01', '04-09']],
  [
    'America/New_York',
    '2030-11-03T03:58Z',
    ['11-02', '11-03', '11-04', '11-12'],
  ],
  ['Asia/Kathmandu', '2030-01-31T18:13Z', ['01-31', '02-01', '02-02', '02-10']],
  [
    'America/Santiago',
    '2030-09-08T03:58Z',
    ['09-07', '09-08', '09-09', '09-17'],
  ],
] as const;

test.each(places)(
  'every figure in %s equals a count kept beside the calls',
  async (timeZone, start, dates) => {
    const days = dates.map(date => `2030-${date}`);
    const seen = new Set<string>();
    const property = fc.asyncProperty(
      fc.array(plans, { minLength: 12, maxLength: 12 }),
      async script => {
        const server = await TestServer.start({
          clock: manualClock(Date.parse(start)),
        });
        try {
          const { entries, play, supervisor } = await openDiary(server);
          await supervisor.must('PUT', '/organisation', { timeZone });
          for (const plan of script) {
            await play(plan);
            await server.advance(plan.afterMinutes * 60_000);
          }
          for (const from of days) {
            for (const to of days.filter(day => day >= from)) {
              expect(
                await supervisor.must(
                  'GET',
                  `/reports/summary?from=${from}&to=${to}`,
                ),
              ).toEqual(expectedReport(entries, timeZone, from, to));
            }
          }
          entries.forEach(({ what }) => seen.add(what));
        } finally {
          await server.stop();
        }
      },
    );
    await fc.assert(property, {
      seed: Date.parse(start) % 997,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 2),
      endOnFailure: true,
    });
    expect([...seen]).toEqual(
      expect.arrayContaining(['hold', 'transferred', 'rated', 'missed']),
    );
  },
  600_000,
);

const TODAY = '/reports/summary?from=2030-01-07&to=2030-01-07';
const plainCall = { skill: 'Billing', waitSec: 5, ending: 'answered' } as const;

test('a renamed skill stays one row, and a deleted one keeps its figures', async () => {
  const server = await startServer();
  const { play, supervisor } = await openDiary(server);
  const path = `/skills/${await server.skillId('Billing')}`;
  await play(plainCall);
  await supervisor.must('PUT', path, { name: 'Invoices', active: true });
  await play({ ...plainCall, skill: 'Invoices' });
  expect((await supervisor.must('GET', TODAY)).skills).toMatchObject([
    { name: 'Invoices', answered: 2, handled: 2 },
  ]);

  await supervisor.must('DELETE', path);
  expect((await supervisor.must('GET', TODAY)).skills).toMatchObject([
    { id: expect.any(String), name: null, answered: 2, handled: 2 },
  ]);
});

test('a hold counts for the agent who began it, though a colleague resumes', async () => {
  const server = await startServer();
  const { agent, session } = await server.liveCall();
  const sam = await server.availableAgent('Sam', { role: 'supervisor' });
  await server.act(agent, 'POST', `/sessions/${session.id}/hold`);
  await server.act(sam, 'POST', `/sessions/${session.id}/join`);
  await server.advance(9000);
  await server.act(sam, 'DELETE', `/sessions/${session.id}/hold`);
  expect((await sam.must('GET', TODAY)).agents).toMatchObject([
    { name: 'Ada', holds: 1, averageHoldMs: 9000, handled: 0 },
  ]);
});

test('another organisation’s calls are not counted', async () => {
  const server = await startServer();
  await (await openDiary(server)).play(plainCall);
  const org = await server.addOrg('bank');
  const outsider = await server.addAgent('Olu', { role: 'supervisor', org });
  expect(await outsider.must('GET', TODAY)).toMatchObject({
    total: { offered: 0, handled: 0, averageWaitMs: null },
    skills: [],
    agents: [],
  });
});

test.each([
  ['from=2030-01-08&to=2030-01-07', 'days_reversed'],
  ['from=2030-02-30&to=2030-03-01', 'day_invalid'],
  ['from=2030-01-07', 'day_invalid'],
])('%s is refused with %s', async (query, code) => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  expect(await sam.http('GET', `/reports/summary?${query}`)).toMatchObject({
    status: 400,
    body: { code },
  });
});

test('a range of every day there can be is read at once', async () => {
  const server = await startServer();
  const { play, supervisor } = await openDiary(server);
  await play(plainCall);
  await supervisor.must('PUT', '/organisation', { timeZone: 'Asia/Kolkata' });
  const { total, hours } = await supervisor.must(
    'GET',
    '/reports/summary?from=0001-01-01&to=9999-12-31',
  );
  expect([total.answered, hours[14].answered]).toEqual([1, 1]);
});
