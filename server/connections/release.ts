import type { Db } from '../base/db/open';
import { visitorSocketLost } from '../callers/visitorSocket';
import type { Desk } from '../desk/desk';
import { agentSocketLost } from '../presence/agentSocket';

const SOCKETS = [
  ['agents', agentSocketLost],
  ['visits', visitorSocketLost],
] as const;

/** Starts the grace periods of everyone whose socket was on this node. */
export async function releaseSockets(
  db: Db,
  desk: Desk,
  nodeId: string,
): Promise<void> {
  for (const [table, lost] of SOCKETS) {
    const people = await db
      .selectFrom(table)
      .select(['id', 'orgId', 'socketId'])
      .where('nodeId', '=', nodeId)
      .execute();
    await Promise.all(
      people.map(({ id, orgId, socketId }) =>
        desk.run(orgId, change =>
          lost(change, id, { socketId, heardAt: change.now, byServer: true }),
        ),
      ),
    );
  }
}
