import type { VisitorPass } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import type { Change } from '../desk/change';
import type { InvitationRow } from '../schema/tables/calls';
import { findSeat } from '../seats/queries';
import { reissuePass, reseatVisitor } from '../seats/rejoin';
import { getVisit } from '../visits/visits';

/** A link that was used works again once its guest has hung up or dropped, but not if they were removed. */
export async function mayComeBack(
  db: Db,
  { visitId, sessionId }: InvitationRow,
): Promise<boolean> {
  if (!visitId) {
    return false;
  }
  const { ending, dropped } = await getVisit(db, visitId);
  const seat = await findSeat(db, visitId);
  return seat
    ? seat.sessionId === sessionId && dropped === 1
    : ending === 'left' || ending === 'connection_lost';
}

/** The same guest carries on under a new token, so a link never holds two people. */
export async function readmit(
  change: Change,
  sessionId: string,
  pass: VisitorPass,
): Promise<VisitorPass> {
  await reissuePass(change, pass);
  if (!(await findSeat(change.tx, pass.id))) {
    await reseatVisitor(change, sessionId, pass.id);
  }
  return pass;
}
