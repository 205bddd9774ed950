import { Refusal } from '../../protocol/errors';
import type { Handshake } from '../../protocol/events';
import { periods } from '../../protocol/limits';
import { isOpen } from '../agents/readiness';
import { getAgent } from '../agents/views';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { SocketLoss } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { deadline } from '../desk/timers';
import { withdrawOfferOf } from '../offers/refuse';
import { keepSeat, resumeSeat } from '../seats/keep';
import { findSeat } from '../seats/queries';
import { forceOffline } from './status';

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

/** Starts the grace periods. An open offer stays where the fault may be the server's. */
export async function agentSocketLost(
  change: Change,
  agentId: string,
  { socketId, heardAt, byServer }: SocketLoss,
): Promise<void> {
  const agent = await getAgent(change.tx, agentId);
  if (agent.socketId !== socketId) {
    return;
  }
  const offlineAt =
    agent.status === 'offline' ? null : change.now + periods.agentGrace;
  await updateRow(change.tx, 'agents', agentId, {
    socketId: null,
    nodeId: null,
    offlineAt,
  });
  await keepSeat(change, agentId, heardAt);
  if (!byServer) {
    await withdrawOfferOf(change, agentId);
  }
  change.reroute(agentId);
}

export const agentGrace = deadline('agents', 'offlineAt', (change, { id }) =>
  forceOffline(change, id, 'connection_lost'),
);
