import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { InvitationRow } from '../schema/tables/calls';
import { keepSeat } from '../seats/keep';
import { findSeat } from '../seats/queries';
import { reseatVisitor } from '../seats/rejoin';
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
  const { tx, now } = change;
  const { id, token } = pass;
  change.beforeEvents(hub => hub.dismiss(audience.user(id), 'replaced'));
  await updateRow(tx, 'visits', id, {
    tokenHash: fingerprint(token),
    socketId: null,
    nodeId: null,
    dropped: 0,
    connectBy: now + periods.firstConnection,
  });
  if (await findSeat(tx, id)) {
    await keepSeat(change, id, now);
  } else {
    await reseatVisitor(change, sessionId, id);
  }
  return pass;
}
