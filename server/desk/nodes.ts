import { agentSocketLost } from '../agents/presence';
import type { Db } from '../base/db/open';
import type { Context } from '../context';
import { visitorSocketLost } from '../visitors/presence';
import { postponeDeadlines } from './deadlines';

/** A node that has been silent this long is taken for dead. */
const NODE_SILENCE_MS = 6000;

/** Starts the grace periods of everyone whose socket was on a node that is gone. */
async function releaseSockets(
  { db, desk }: Context,
  nodeId: string,
): Promise<void> {
  const orgs = await db
    .selectFrom('agents')
    .select('orgId')
    .where('nodeId', '=', nodeId)
    .union(
      db.selectFrom('visitors').select('orgId').where('nodeId', '=', nodeId),
    )
    .execute();
  for (const { orgId } of orgs) {
    await desk.run(orgId, async change => {
      const sockets = [
        ['agents', agentSocketLost],
        ['visitors', visitorSocketLost],
      ] as const;
      for (const [table, lost] of sockets) {
        const people = await change.tx
          .selectFrom(table)
          .select('id')
          .where('orgId', '=', orgId)
          .where('nodeId', '=', nodeId)
          .execute();
        for (const { id } of people) {
          await lost(change, id);
        }
      }
    });
  }
}

/** Resolves to whether there were any. */
async function buryNodes(
  context: Context,
  silentSince: number,
): Promise<boolean> {
  const { db, desk } = context;
  const dead = await db
    .selectFrom('nodes')
    .select('id')
    .where('id', '!=', desk.nodeId)
    .where('beatAt', '<=', silentSince)
    .execute();
  for (const { id } of dead) {
    await releaseSockets(context, id);
    await db.deleteFrom('nodes').where('id', '=', id).execute();
  }
  return dead.length > 0;
}

/** Resolves to how many there are. */
async function lockNodes(tx: Db): Promise<number> {
  const { numUpdatedRows } = await tx
    .updateTable('nodes')
    .set(eb => ({ beatAt: eb.ref('beatAt') }))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** Enters this node among the running ones, at start or after it lost the database. */
export async function joinNodes(context: Context): Promise<void> {
  const { db, desk, hub, clock, config } = context;
  await db.transaction().execute(async tx => {
    // Of two nodes starting together, only one may see the downtime.
    await lockNodes(tx);
    const now = clock.now();
    const { lastBeat } = await tx
      .selectFrom('nodes')
      .select(eb => eb.fn.max<number | null>('beatAt').as('lastBeat'))
      .executeTakeFirstOrThrow();
    const downtime = now - (lastBeat ?? now);
    if (downtime > 0) {
      await postponeDeadlines(tx, downtime);
      await tx
        .updateTable('nodes')
        .set(eb => ({ beatAt: eb('beatAt', '+', downtime) }))
        .execute();
    }
    await tx
      .insertInto('nodes')
      .values({ id: desk.nodeId, beatAt: now })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({ beatAt: now }),
      )
      .execute();
  });
  // Sockets may have come and gone unrecorded, so all of this node's start again.
  await releaseSockets(context, desk.nodeId);
  hub.resyncAll();
  if (!config.databaseUrl) {
    await buryNodes(context, Number.MAX_SAFE_INTEGER);
  }
}

/** Says that this node is alive, and buries those that are not. False if it was buried itself. */
export async function beat(context: Context): Promise<boolean> {
  const { db, desk, hub, clock } = context;
  const now = clock.now();
  const { numUpdatedRows } = await db
    .updateTable('nodes')
    .set({ beatAt: now })
    .where('id', '=', desk.nodeId)
    .executeTakeFirst();
  if (await buryNodes(context, now - NODE_SILENCE_MS)) {
    // It may have died between a commit and its events, which were for people on any node.
    hub.resyncCluster();
  }
  return numUpdatedRows > 0;
}

/** On shutdown, so that the others have nobody to bury. The last node stays, to date the downtime. */
export async function leaveNodes(context: Context): Promise<void> {
  const { db, desk } = context;
  await releaseSockets(context, desk.nodeId);
  await db.transaction().execute(async tx => {
    if ((await lockNodes(tx)) > 1) {
      await tx.deleteFrom('nodes').where('id', '=', desk.nodeId).execute();
    }
  });
}
