import { Refusal } from '../../protocol/errors';
import type { Handshake } from '../../protocol/events';
import { periods } from '../../protocol/limits';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { DeskSocket } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { isOpen } from '../offers/conditions';
import { withdrawOfferOf } from '../offers/refuse';
import type { AgentRow } from '../schema/tables/desk';
import { findSeat } from '../sessions/queries';
import { holdSeat, resumeSeat } from '../sessions/seats';
import { forceOffline } from './commands';
import { getAgent } from './views';

/** An agent works from one device at a time. */
export async function assertMayClaim(
  db: Db,
  agentId: string,
  { deviceId, claim }: Omit<Handshake, 'token'>,
): Promise<void> {
  const agent = await getAgent(db, agentId);
  if (claim === 'force' || agent.deviceId === deviceId) {
    return;
  }
  // A device that is reconnecting still counts, but not against one that the agent has just opened.
  if (claim === 'resume' && (agent.socketId || agent.offlineAt !== null)) {
    throw new Refusal('replaced');
  }
  if (agent.socketId && (await findSeat(db, agentId))) {
    throw new Refusal('in_call_elsewhere');
  }
}

/** Returns the socket that this one replaces. */
export async function agentConnected(
  change: Change,
  agentId: string,
  presence: { socketId: string; nodeId: string; deviceId: string },
): Promise<string | null> {
  const { tx } = change;
  const { socketId } = await getAgent(tx, agentId);
  await updateRow(tx, 'agents', agentId, {
    ...presence,
    responsive: 1,
    offlineAt: null,
  });
  // An offer that is still open reaches the app in its snapshot.
  await tx
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where('agentId', '=', agentId)
    .where(isOpen)
    .execute();
  await resumeSeat(change, agentId);
  change.reroute(agentId);
  return socketId;
}

/** Starts the grace periods. An open offer stays, since the fault may be the server's. */
export async function agentSocketLost(
  change: Change,
  agentId: string,
): Promise<void> {
  const { status } = await getAgent(change.tx, agentId);
  const offlineAt =
    status === 'offline' ? null : change.now + periods.agentGrace;
  await updateRow(change.tx, 'agents', agentId, {
    socketId: null,
    nodeId: null,
    offlineAt,
  });
  await holdSeat(change, agentId);
  change.reroute(agentId);
}

export async function agentDisconnected(
  change: Change,
  agentId: string,
  socket: DeskSocket,
): Promise<void> {
  if ((await getAgent(change.tx, agentId)).socketId === socket.id) {
    await agentSocketLost(change, agentId);
    if (!socket.data.resyncing) {
      await withdrawOfferOf(change, agentId);
    }
  }
}

export function agentLost(change: Change, { id }: AgentRow): Promise<void> {
  return forceOffline(change, id, 'connection_lost');
}
