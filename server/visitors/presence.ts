import { periods } from '../../protocol/limits';
import { updateRow } from '../base/db/rows';
import type { DeskSocket } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { findRequest, isQueued } from '../routing/requests';
import { holdSeat, resumeSeat } from '../sessions/seats';
import { getVisitor } from './views';

/** Returns the socket that this one replaces. */
export async function visitorConnected(
  change: Change,
  id: string,
  presence: { socketId: string; nodeId: string },
): Promise<string | null> {
  const { socketId } = await getVisitor(change.tx, id);
  await updateRow(change.tx, 'visitors', id, {
    ...presence,
    dropped: 0,
    placeLostAt: null,
  });
  await resumeSeat(change, id);
  change.reroute();
  return socketId;
}

/** Returns the time until which it is held. */
export async function holdPlace(
  { tx, now }: Change,
  id: string,
): Promise<number> {
  const placeLostAt = now + periods.queuePlaceGrace;
  await updateRow(tx, 'visitors', id, { placeLostAt });
  return placeLostAt;
}

/** Starts the grace periods. An open offer stays, since the fault may be the server's. */
export async function visitorSocketLost(
  change: Change,
  id: string,
): Promise<void> {
  const { tx } = change;
  await updateRow(tx, 'visitors', id, {
    socketId: null,
    nodeId: null,
    dropped: 1,
  });
  if (isQueued(await findRequest(tx, id))) {
    await holdPlace(change, id);
  }
  await holdSeat(change, id);
}

export async function visitorDisconnected(
  change: Change,
  id: string,
  socket: DeskSocket,
): Promise<void> {
  if ((await getVisitor(change.tx, id)).socketId === socket.id) {
    await visitorSocketLost(change, id);
    if (!socket.data.resyncing) {
      await closeOfferWhere(change, 'requestId', id, 'caller_left');
    }
  }
}
