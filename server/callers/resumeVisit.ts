import { Refusal } from '../../protocol/errors';
import type { VisitorPass } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import type { Change } from '../desk/change';
import type { VisitRow } from '../schema/tables/queue';
import { findSeat } from '../seats/queries';
import { reissuePass } from '../seats/rejoin';
import { endVisit } from '../visits/visits';
import { reconnectVisitor } from './arrive';
import { findCallDroppedFrom } from './views';

/** The visit that waits or talks by this link, or could reconnect. A link has one at most. */
export function findVisitByLink(
  db: Db,
  linkId: string,
): Promise<VisitRow | undefined> {
  return db
    .selectFrom('visits')
    .selectAll()
    .where('linkId', '=', linkId)
    .where(({ eb, or }) =>
      or([
        eb('ending', 'is', null),
        eb('ending', 'in', ['agent_lost', 'connection_lost']),
      ]),
    )
    .executeTakeFirst();
}

/**
 * Opened again, a link takes its place in the queue, or in a call that its holder dropped from.
 * It never takes a seat from someone who is talking. Null if there is nothing to go back to.
 */
export async function resumeVisit(
  change: Change,
  linkId: string,
  token: string,
): Promise<VisitorPass | null> {
  const { tx } = change;
  const visit = await findVisitByLink(tx, linkId);
  if (!visit) {
    return null;
  }
  const { id, ending, socketId } = visit;
  if (ending && !(await findCallDroppedFrom(tx, visit))) {
    // Its Reconnect would give the link a second place.
    await endVisit(change, id, 'left');
    return null;
  }
  if (socketId && (await findSeat(tx, id))) {
    throw new Refusal('link_in_use');
  }
  await reissuePass(change, { id, token });
  await reconnectVisitor(change, id);
  return { id, token };
}
