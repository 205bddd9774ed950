import type {
  AfterWrapUp,
  StatusChange,
  StatusReason,
} from '../../protocol/agents';
import { Refusal } from '../../protocol/errors';
import { graceWithoutSocket, setStatus, updateAgent } from '../agents/status';
import { getAgent } from '../agents/views';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import { leaveSeat } from '../seats/leave';
import { findSeat } from '../seats/queries';

export async function chooseStatus(
  change: Change,
  agentId: string,
  { status, reason }: StatusChange,
): Promise<void> {
  const agent = await getAgent(change.tx, agentId);
  if (await findSeat(change.tx, agentId)) {
    throw new Refusal('in_call');
  }
  if (agent.status === 'wrapup' && status !== 'offline') {
    throw new Refusal('in_wrap_up');
  }
  if (status !== 'available') {
    await withdrawOfferOf(change, agentId);
  }
  const update = {
    statusReason: reason ?? null,
    responsive: 1 as const,
    ...(status === 'offline' ? {} : graceWithoutSocket(change, agent)),
  };
  if (status === agent.status) {
    // Saying it again costs no idle time and forgives no miss.
    await updateAgent(change, agentId, update);
    change.reroute();
  } else {
    const missedInRow = status === 'available' ? 0 : agent.missedInRow;
    await setStatus(change, agentId, status, { ...update, missedInRow });
  }
}

export async function chooseAfterWrapUp(
  change: Change,
  agentId: string,
  afterWrapUp: AfterWrapUp,
): Promise<void> {
  await updateAgent(change, agentId, { afterWrapUp });
}

/** Offline from any state, a ringing or live call included. */
export async function forceOffline(
  change: Change,
  agentId: string,
  statusReason: StatusReason | null,
): Promise<void> {
  await withdrawOfferOf(change, agentId);
  const seat = await findSeat(change.tx, agentId);
  if (seat) {
    await leaveSeat(change, seat, 'connection_lost');
  }
  await setStatus(change, agentId, 'offline', {
    statusReason,
    socketId: null,
    nodeId: null,
  });
}

/** For a sign-out, a reset password or a deactivation. Their devices are told which. */
export async function takeOffDuty(
  change: Change,
  agentId: string,
): Promise<void> {
  await forceOffline(change, agentId, null);
  const { active } = await getAgent(change.tx, agentId);
  const reason = active ? 'signed_out' : 'deactivated';
  change.afterCommit(hub => hub.dismiss(audience.user(agentId), reason));
}
