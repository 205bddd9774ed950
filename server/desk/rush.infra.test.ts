import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  acknowledgeOffers,
  acknowledgeWithoutLock,
  offerUnacknowledged,
} from '../offers/acknowledge';
import { openOfferWhere } from '../offers/ring';
import { leaveRanks, refreshRanks } from '../routing/ranking';
import { listSeated } from '../sessions/queries';
import { startServer } from '../testing/setup';
import { readVisits } from '../visitors/views';
import { deadlines, meetDeadline } from './deadlines';

const CALLS = 2000;

/** Offers and seats for as many calls, all over or all going on. */
async function addCalls(db, orgId, over) {
  const [name, state, due, leftAt] = over
    ? ['past', 'accepted', null, 1]
    : ['rush', 'open', 1, null];
  const ids = sql`(select ${name} || n as id from generate_series(1, ${sql.lit(
    CALLS,
  )}) n) ids`;
  for (const statement of [
    sql`offers select id, ${orgId}, id, 'call', id, id, null, null, '{}', ${state}, 0, ${due}, ${due}`,
    sql`sessions select id, ${orgId}, id, 'inbound', null, 'live', 'Caller', null, 0`,
    sql`participants select id, id, ${orgId}, 'customer', null, id, 'Caller', 0, 0, ${leftAt}, ${due}`,
  ]) {
    await sql`insert into ${statement} from ${ids}`.execute(db);
  }
}

/** How many rows and index entries of offers and seats this transaction has read. */
async function rowsRead(tx) {
  const { rows } = await sql<{ total: number }>`
    select sum(pg_stat_get_xact_tuples_returned(oid))::integer as total
    from pg_class left join pg_index on indexrelid = oid
    where coalesce(indrelid, oid) in ('offers'::regclass, 'participants'::regclass)
  `.execute(tx);
  return rows[0].total;
}

test.each(['with calls that are over', 'empty'])(
  'in a rush, a step for one call reads few rows, though PostgreSQL last saw the tables %s',
  async past => {
    const server = await startServer();
    const { db, org } = server;
    const ringing = await server.availableAgent('Ada');
    const caller = await server.caller('Carmen');
    const { id } = ringing.state.offer!;
    const receipt = { id, orgId: org.id, agentId: ringing.id };
    if (past !== 'empty') {
      await addCalls(db, org.id, true);
    }
    await sql`vacuum analyze`.execute(db);

    const read = await server.app.context.desk.run(org.id, async change => {
      const { tx } = change;
      const steps = {
        acknowledge: () => acknowledgeOffers(change, [receipt]),
        withoutLock: () => acknowledgeWithoutLock(tx, [receipt]),
        unacknowledged: () =>
          offerUnacknowledged(change, { id: 'none' } as never),
        rank: () => refreshRanks(tx, [ringing.id]),
        visit: () => readVisits(change, [caller.id]),
        byAgent: () => openOfferWhere(tx, 'agentId', 'none'),
        byRequest: () => openOfferWhere(tx, 'requestId', 'none'),
        byTransfer: () => openOfferWhere(tx, 'transferId', 'none'),
        byInvitation: () => openOfferWhere(tx, 'invitationId', 'none'),
        seats: () => listSeated(tx, 'none'),
      };
      // PostgreSQL settles on a plan at the sixth run.
      for (const step of Array(6).fill(Object.values(steps)).flat()) {
        await step();
      }
      await addCalls(tx, org.id, false);

      for (const [kind, { table, column }] of deadlines.entries()) {
        steps[`${table}.${column}`] = () =>
          meetDeadline(change, { orgId: org.id, kind, id: 'none' });
      }
      const counts = {};
      for (const [name, step] of Object.entries(steps)) {
        const before = await rowsRead(tx);
        await step();
        counts[name] = (await rowsRead(tx)) - before;
      }
      return counts;
    });

    expect(read.acknowledge).toBeGreaterThan(0);
    expect(Object.entries(read).filter(([, rows]) => rows > 20)).toEqual([]);
  },
);

test('agents leave the ranks by their key, though PostgreSQL last saw only one of them', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  await sql`vacuum analyze`.execute(server.db);

  const scansInOrder = await server.db.transaction().execute(async tx => {
    const count = async () => {
      const { rows } = await sql<{ scans: number }>`
        select pg_stat_get_xact_numscans('ranks_in_order'::regclass) as scans
      `.execute(tx);
      return rows[0].scans;
    };
    const before = await count();
    await leaveRanks(tx, [ada.id]);
    return (await count()) - before;
  });

  expect(scansInOrder).toBe(0);
});
