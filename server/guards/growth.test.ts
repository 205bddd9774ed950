import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { manualClock } from '../testing/clocks';
import { startServer } from '../testing/setup';

/** What may be read whole, because it does not grow with the history. */
const BOUNDED = [
  'organisations',
  'nodes',
  'agents',
  'ranks',
  'offers',
  'cobrowses',
  'passwordAttempts',
];

/** SQLite's plan for each statement that is run from now on. */
function watchPlans() {
  const plans = new Map<string, string[]>();
  const statement = Object.getPrototypeOf(new Sqlite().prepare('select 1'));
  const { all } = statement;
  for (const name of ['all', 'run']) {
    const original = statement[name];
    const spy = vi
      .spyOn(statement, name)
      .mockImplementation(function (this: Sqlite.Statement, ...values) {
        const { source, database } = this;
        if (/^(select|update|delete|with)/.test(source) && !plans.has(source)) {
          const explain = database.prepare(`explain query plan ${source}`);
          plans.set(
            source,
            all.apply(explain, values).map(({ detail }) => detail),
          );
        }
        return original.apply(this, values);
      });
    onTestFinished(() => spy.mockRestore());
  }
  return plans;
}

test.skipIf(process.env.TEST_DATABASE_URL)(
  'neither a call, the periodic work nor a corrected clock reads a whole table of history',
  async () => {
    const clock = manualClock();
    const server = await startServer({ clock });
    const plans = watchPlans();

    const { agent, session } = await server.liveCall();
    await server.act(agent, 'POST', `/sessions/${session.id}/hold`);
    clock.setSystemClock(60_000);
    await server.advance(1000);
    await server.act(agent, 'POST', `/sessions/${session.id}/leave`);
    await server.act(agent, 'PUT', `/callrecords/${session.id}`, {
      outcome: 'followup',
      notes: '',
    });
    await server.advance(24 * 60 * 60_000);

    expect(clock.drift()).toBe(0);
    expect(plans.size).toBeGreaterThan(50);
    const scans = [...plans].filter(([, plan]) =>
      plan.some(line => {
        const [, table] = /^SCAN (\w+)(?!.*VIRTUAL)/.exec(line) ?? [];
        return table && table !== 'CONSTANT' && !BOUNDED.includes(table);
      }),
    );
    expect(scans).toEqual([]);
  },
);
