import type { Updateable } from 'kysely';
import type { Status } from '../../protocol/agents';
import { limits } from '../../protocol/limits';
import { updateRow } from '../base/db/rows';
import type { Tables } from '../base/db/tables';
import type { Change } from '../desk/change';
import type { AgentRow } from '../schema/tables/desk';
import { getAgent } from './views';

type AgentUpdate = Updateable<Tables['agents']>;

/** Writes to an agent's row, and tells their app. */
export async function updateAgent(
  change: Change,
  agentId: string,
  update: AgentUpdate,
): Promise<void> {
  await updateRow(change.tx, 'agents', agentId, update);
  change.agents.add(agentId);
}

/** Every status move goes through here, so that none leaves a timer or a reason behind. */
export async function setStatus(
  change: Change,
  agentId: string,
  status: Status,
  extra: AgentUpdate = {},
): Promise<void> {
  await updateAgent(change, agentId, {
    status,
    lastStatusAt: change.now,
    statusReason: null,
    statusBeforeDialling: null,
    wrapUpSessionId: null,
    wrapUpEndsAt: null,
    ...(status === 'wrapup' ? {} : { afterWrapUp: 'available' }),
    ...(status === 'offline' ? { offlineAt: null } : {}),
    ...extra,
  });
  change.reroute();
}

export function beginWrapUp(
  change: Change,
  agentId: string,
  sessionId: string,
): Promise<void> {
  return setStatus(change, agentId, 'wrapup', {
    wrapUpSessionId: sessionId,
    wrapUpEndsAt: change.now + change.org.wrapUpSeconds * 1000,
  });
}

export function endWrapUp(change: Change, agent: AgentRow): Promise<void> {
  return setStatus(change, agent.id, agent.afterWrapUp);
}

export async function countMiss(
  change: Change,
  agentId: string,
): Promise<void> {
  const missedInRow = (await getAgent(change.tx, agentId)).missedInRow + 1;
  if (missedInRow >= limits.missesBeforeAway) {
    await setStatus(change, agentId, 'away', {
      missedInRow,
      statusReason: 'missed_offers',
    });
  } else {
    await updateAgent(change, agentId, { missedInRow });
  }
}
