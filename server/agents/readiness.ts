import { sql, type SqlBool } from 'kysely';

// Spelled out, not bound: a planner uses a partial index only for a value that it can see.
export const isOpen = sql<SqlBool>`offers.state = 'open'`;

/**
 * True of a row of `agents` that can be rung now. Asked with `not exists`, PostgreSQL may compare
 * each agent with every open offer.
 */
export const isReady = sql<SqlBool>`(
  agents.status = 'available' and agents."socketId" is not null and agents.responsive = 1
  and (select 1 from offers where offers."agentId" = agents.id and ${isOpen}) is null
)`;

/** True of a row of `agents` that is at work: connected, and neither Away nor Offline. */
export const isOnline = sql<SqlBool>`(
  agents.status in ('available', 'busy', 'wrapup') and agents."socketId" is not null
)`;
