import type {
  AfterWrapUp,
  StatusChange,
  StatusReason,
} from '../../protocol/agents';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import type { AgentRow } from '../schema/tables/desk';
import { leaveSession } from '../sessions/leave';
import { findSeat } from '../sessions/queries';
import { setStatus, updateAgent } from './status';
import { getAgent } from './views';

/** An agent who acts with no socket, through the API alone, is still timed out like any other. */
export function graceWithoutSocket(
  change: Change,
  agent: AgentRow,
): { offlineAt: number | null } {
  return { offlineAt: agent.socketId ? null : change.now + periods.agentGrace };
}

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
  const repeated = status === agent.status;
  await setStatus(change, agentId, status, {
    statusReason: reason ?? null,
    responsive: 1,
    // Saying it again costs no idle time and forgives no miss.
    ...(repeated ? { lastStatusAt: agent.lastStatusAt } : {}),
    ...(status === 'available' && !repeated ? { missedInRow: 0 } : {}),
    ...(status === 'offline' ? {} : graceWithoutSocket(change, agent)),
  });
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
    await leaveSession(change, seat, 'connection_lost');
  }
  await setStatus(change, agentId, 'offline', {
    statusReason,
    socketId: null,
    nodeId: null,
  });
}

/** For a sign-out, a reset password or a deactivation. */
export async function takeOffDuty(
  change: Change,
  agentId: string,
): Promise<void> {
  await forceOffline(change, agentId, null);
  change.afterCommit(hub => hub.dismiss(audience.user(agentId), 'signed_out'));
}
