import { Refusal } from '../../protocol/errors';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { tellNamedAgent } from '../links/appointments';
import { findSeat } from '../seats/queries';
import { endWait } from './leave';
import { findVisitByLink } from './resumeVisit';

/** Whoever waits by the link, or could reconnect by it, is turned away. A call under way goes on. */
export async function revokeLink(change: Change, id: string): Promise<void> {
  const { tx, org, now } = change;
  const { revokedAt } = await tx
    .selectFrom('links')
    .select('revokedAt')
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await updateRow(tx, 'links', id, { revokedAt: revokedAt ?? now });
  const visit = await findVisitByLink(tx, id);
  if (visit && !(await findSeat(tx, visit.id))) {
    await endWait(change, visit.id, 'turned_away');
  }
  await tellNamedAgent(change, id);
}
