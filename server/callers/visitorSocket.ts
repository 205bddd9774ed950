import { periods } from '../../protocol/limits';
import { updateRow } from '../base/db/rows';
import type { SocketLoss } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { findOpenStay } from '../queue/stays';
import type { VisitRow } from '../schema/tables/queue';
import { keepSeat, resumeSeat } from '../seats/keep';
import { getVisit } from '../visits/visits';

/** Returns the socket that this one replaces. */
export async function visitorConnected(
  change: Change,
  id: string,
  presence: { socketId: string; nodeId: string },
): Promise<string | null> {
  const { socketId } = await getVisit(change.tx, id);
  await updateRow(change.tx, 'visits', id, {
    ...presence,
    connectBy: null,
    everConnected: 1,
    dropped: 0,
    placeLostAt: null,
  });
  await resumeSeat(change, id);
  change.reroute();
  return socketId;
}

/** Returns the time until which it is kept. */
export async function keepPlace(
  { tx, now }: Change,
  id: string,
): Promise<number> {
  const placeLostAt = now + periods.queuePlaceGrace;
  await updateRow(tx, 'visits', id, { placeLostAt });
  return placeLostAt;
}

/** A dropped caller keeps their place for a while, but is not offered. */
export async function markDropped(
  change: Change,
  { id, ending, queueAt }: VisitRow,
): Promise<void> {
  await updateRow(change.tx, 'visits', id, {
    socketId: null,
    nodeId: null,
    connectBy: null,
    dropped: 1,
  });
  if (!ending && (queueAt !== null || (await findOpenStay(change.tx, id)))) {
    await keepPlace(change, id);
    change.reroute();
  }
}

/** Starts the grace periods. An open offer stays where the fault may be the server's. */
export async function visitorSocketLost(
  change: Change,
  id: string,
  { socketId, heardAt, byServer }: SocketLoss,
): Promise<void> {
  const visit = await getVisit(change.tx, id);
  if (visit.socketId !== socketId) {
    return;
  }
  await markDropped(change, visit);
  if (visit.ending) {
    return;
  }
  await keepSeat(change, id, heardAt);
  if (!byServer) {
    await closeOfferWhere(change, 'requestId', id, 'caller_disconnected');
  }
}
