import * as z from 'zod/mini';
import { Id, Time } from './fields';

export const Role = z.enum(['agent', 'supervisor']);
export type Role = z.infer<typeof Role>;

export const ChosenStatus = z.enum(['available', 'busy', 'away', 'offline']);
export type ChosenStatus = z.infer<typeof ChosenStatus>;

export const Status = z.enum([
  'available',
  'busy',
  'away',
  'offline',
  'wrapup',
]);
export type Status = z.infer<typeof Status>;

/** Why something other than the agent's choice set Away or Offline. */
export const StatusReason = z.enum([
  'missed_offers',
  'connection_lost',
  'background',
  'devices',
  'supervisor',
]);
export type StatusReason = z.infer<typeof StatusReason>;

export const AfterWrapUp = z.enum(['available', 'away']);
export type AfterWrapUp = z.infer<typeof AfterWrapUp>;

export const AgentSkill = z.object({
  skillId: Id,
  name: z.string(),
  level: z.number(),
});
export type AgentSkill = z.infer<typeof AgentSkill>;

const Organisation = z.object({
  id: Id,
  slug: z.string(),
  name: z.string(),
  offerSeconds: z.number(),
  wrapUpSeconds: z.number(),
});

export const WrapUp = z.object({
  sessionId: Id,
  endsAt: Time,
  partyName: z.string(),
  durationSec: z.number(),
  /** A connection failed, so the form starts on Dropped. */
  dropped: z.boolean(),
  /** For an outbound call, the status that the agent dialled it in. */
  dialledWhile: z.optional(Status),
  /** The saved record's version; above 0 only for an agent who joined this session twice. */
  version: z.number(),
});
export type WrapUp = z.infer<typeof WrapUp>;

/** The signed-in agent. */
export const Me = z.object({
  id: Id,
  orgId: Id,
  displayName: z.string(),
  email: z.string(),
  role: Role,
  status: Status,
  statusReason: z.nullable(StatusReason),
  maxConcurrent: z.literal(1),
  missedInRow: z.number(),
  lastStatusAt: Time,
  afterWrapUp: AfterWrapUp,
  wrapUp: z.nullable(WrapUp),
  skills: z.array(AgentSkill),
  organisation: Organisation,
});
export type Me = z.infer<typeof Me>;

/** PUT /agents/me/status */
export const StatusChange = z.object({
  status: ChosenStatus,
  reason: z.optional(z.enum(['background', 'devices'])),
});
export type StatusChange = z.infer<typeof StatusChange>;

/** PUT /agents/me/after-wrap-up */
export const AfterWrapUpChange = z.object({ status: AfterWrapUp });
