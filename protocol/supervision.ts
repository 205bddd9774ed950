import * as z from 'zod/mini';
import { Id, PageQuery, Time } from './fields';
import { Participant } from './sessions';

/** GET /sessions. `help` keeps only the calls in which an agent asks for a supervisor. */
export const LiveCallsQuery = z.extend(PageQuery, {
  scope: z.optional(z.enum(['all', 'help'])),
});
export type LiveCallsQuery = z.infer<typeof LiveCallsQuery>;

/** A call as a supervisor sees it from outside. */
export const LiveCall = z.object({
  id: Id,
  partyName: z.string(),
  skillName: z.nullable(z.string()),
  startedAt: Time,
  participants: z.array(Participant),
  seatsTaken: z.number(),
  onHold: z.boolean(),
  /** The name of an agent in it who asks for a supervisor. */
  helpFor: z.nullable(z.string()),
});
export type LiveCall = z.infer<typeof LiveCall>;

/** POST /requests/{id}/assign */
export const Assignment = z.object({ agentId: Id });

export type SupervisionEvents = {
  /** To supervisors. `helpFor` is null once the agent no longer asks. */
  'help.update': { sessionId: string; helpFor: string | null };
};
