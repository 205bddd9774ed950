import type { Updateable } from 'kysely';
import type { Status } from '../../protocol/agents';
import { limits, periods } from '../../protocol/limits';
import { type Param, write } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import type { Tables } from '../base/db/tables';
import type { Change } from '../desk/change';
import { deadline, stopwatch } from '../desk/timers';
import type { AgentRow } from '../schema/tables/desk';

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

const closeStatusSpan = write(
  (db, agentId: Param<string>, now: Param<number>) =>
    db
      .insertInto('statusSpans')
      .columns([
        'orgId',
        'agentId',
        'status',
        'sessionId',
        'skillId',
        'startedAt',
        'endedAt',
      ])
      .expression(
        db
          .selectFrom('agents')
          .select(eb => [
            'orgId',
            'id',
            'status',
            'wrapUpSessionId',
            eb
              .selectFrom('callRecords')
              .select('skillId')
              .whereRef('sessionId', '=', 'wrapUpSessionId')
              .whereRef('agentId', '=', 'agents.id')
              .as('skillId'),
            'lastStatusAt',
            eb.cast(now, 'bigint').as('endedAt'),
          ])
          .where('id', '=', agentId)
          .where('lastStatusAt', '<', now),
      ),
);

/** Every status move goes through here, so that each is recorded and none leaves a timer or a reason behind. */
export async function setStatus(
  change: Change,
  agentId: string,
  status: Status,
  extra: AgentUpdate = {},
): Promise<void> {
  await closeStatusSpan(change.tx, agentId, change.now);
  await updateAgent(change, agentId, {
    status,
    lastStatusAt: change.now,
    statusReason: null,
    wrapUpSessionId: null,
    wrapUpEndsAt: null,
    ...(status === 'wrapup'
      ? {}
      : { afterWrapUp: 'available', statusBeforeDialling: null }),
    ...(status === 'offline' ? { offlineAt: null } : {}),
    ...extra,
  });
  change.reroute();
}

/** An agent who acts with no socket, through the API alone, is still timed out like any other. */
export function graceWithoutSocket(
  change: Change,
  agent: AgentRow,
): { offlineAt: number | null } {
  return { offlineAt: agent.socketId ? null : change.now + periods.agentGrace };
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
  agent: AgentRow,
): Promise<void> {
  const missedInRow = agent.missedInRow + 1;
  if (missedInRow >= limits.missesBeforeAway) {
    await setStatus(change, agent.id, 'away', {
      missedInRow,
      statusReason: 'missed_offers',
    });
  } else {
    await updateAgent(change, agent.id, { missedInRow });
  }
}

export const agentTimers = {
  wrapUp: deadline('agents', 'wrapUpEndsAt', endWrapUp),
  status: stopwatch('agents', 'lastStatusAt'),
};
