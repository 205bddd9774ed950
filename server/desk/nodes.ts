import type { Parts } from './commit';
import type { Desk } from './desk';
import { lockNodes, readLastBeat } from './downtime';

/** A node that has been silent this long is taken for dead. */
export const NODE_SILENCE_MS = 6000;

/** Resolves to whether there were any. */
async function buryNodes(
  { db }: Parts,
  desk: Desk,
  silentSince: number,
): Promise<boolean> {
  const dead = await db
    .selectFrom('nodes')
    .select('id')
    .where('id', '!=', desk.nodeId)
    .where('beatAt', '<=', silentSince)
    .execute();
  for (const { id } of dead) {
    await desk.rules.releaseSockets(id);
    await db.deleteFrom('nodes').where('id', '=', id).execute();
  }
  return dead.length > 0;
}

/** Enters this node among the running ones, at start or after it was out of touch. */
export async function joinNodes(parts: Parts, desk: Desk): Promise<void> {
  await desk.downtime.forgive();
  // Sockets may have come and gone unrecorded, so all of this node's start again.
  await desk.rules.releaseSockets(desk.nodeId);
  parts.hub.resyncAll();
  if (!parts.config.databaseUrl) {
    await buryNodes(parts, desk, Number.MAX_SAFE_INTEGER);
  }
}

/** Says that this node is alive, and buries those that are not. False if it was buried itself. */
export async function beat(parts: Parts, desk: Desk): Promise<boolean> {
  const { db, hub, clock } = parts;
  desk.downtime.keepUpWith((await readLastBeat(db)) ?? 0);
  const now = clock.now();
  const { numUpdatedRows } = await db
    .updateTable('nodes')
    .set({ beatAt: now })
    .where('id', '=', desk.nodeId)
    .executeTakeFirst();
  if (await buryNodes(parts, desk, now - NODE_SILENCE_MS)) {
    // It may have died between a commit and its events, which were for people on any node.
    hub.resyncCluster();
  }
  return numUpdatedRows > 0;
}

/** On shutdown, so that the others have nobody to bury. The last node stays, to date the downtime. */
export async function leaveNodes({ db }: Parts, desk: Desk): Promise<void> {
  await desk.rules.releaseSockets(desk.nodeId);
  await db.transaction().execute(async tx => {
    if ((await lockNodes(tx)) > 1) {
      await tx.deleteFrom('nodes').where('id', '=', desk.nodeId).execute();
    }
  });
}
