import * as z from 'zod/mini';
import { freeText, Id, Name, Time } from './fields';
import { limits } from './limits';
import { LanguageTag, SecretCode, RetryKey } from './queue';

export const ParticipantKind = z.enum(['agent', 'customer', 'contact']);
export type ParticipantKind = z.infer<typeof ParticipantKind>;

/** One seat in a session. Its `id` names the person in signalling, chat and co-browse. */
export const Participant = z.object({
  id: Id,
  kind: ParticipantKind,
  /** The agent's or the contact's id. Customers and guests are not shown it. */
  refId: z.nullable(Id),
  displayName: z.string(),
  /** A customer's own language, as a BCP 47 tag, if their page gave one. */
  language: z.nullable(z.string()),
  joinedAt: Time,
  /** False while the seat is kept for someone whose connection dropped. */
  connected: z.boolean(),
  /** `aside` only during a hold. */
  place: z.enum(['main', 'aside']),
  /** A supervisor who joined by their own choice, and whom nobody can remove. */
  supervising: z.boolean(),
});
export type Participant = z.infer<typeof Participant>;

export const Departure = z.enum([
  'left',
  'transferred',
  'removed',
  'connection_lost',
  'session_ended',
]);
export type Departure = z.infer<typeof Departure>;

/** Where a transfer or an invitation stands. */
export const AnswerState = z.enum([
  'pending',
  'accepted',
  'declined',
  'expired',
  'cancelled',
]);
export type AnswerState = z.infer<typeof AnswerState>;

/** Whether a link reached its address; `manual` leaves it to the agent to pass on. */
export const Delivery = z.enum(['sending', 'sent', 'failed', 'manual']);
export type Delivery = z.infer<typeof Delivery>;

export const Invitation = z.object({
  id: Id,
  displayName: z.string(),
  /** The colleague who is rung; null for a link. */
  agentId: z.nullable(Id),
  state: AnswerState,
  expiresAt: z.nullable(Time),
  link: z.nullable(z.string()),
  delivery: z.nullable(Delivery),
});
export type Invitation = z.infer<typeof Invitation>;

export const Transfer = z.object({
  id: Id,
  sessionId: Id,
  fromAgentId: Id,
  toAgentId: z.nullable(Id),
  toSkillId: z.nullable(Id),
  /** The target agent's or skill's name. */
  toName: z.string(),
  warm: z.boolean(),
  state: AnswerState,
  /** The participant who accepted it. */
  takenBy: z.nullable(Id),
  createdAt: Time,
  expiresAt: z.nullable(Time),
});
export type Transfer = z.infer<typeof Transfer>;

const Hold = z.object({
  since: Time,
  /** The revision at which someone last went aside. */
  rev: z.number(),
  /** Those aside whose device has yet to say that it sends nothing to the main room. */
  waitingFor: z.array(Id),
});

export const Direction = z.enum(['inbound', 'outbound']);
export type Direction = z.infer<typeof Direction>;

export const SessionState = z.enum(['connecting', 'live', 'ended', 'failed']);
export type SessionState = z.infer<typeof SessionState>;

export const Session = z.object({
  id: Id,
  orgId: Id,
  roomName: z.string(),
  direction: Direction,
  requestId: z.nullable(Id),
  state: SessionState,
  startedAt: Time,
  endedAt: z.nullable(Time),
  /** The customer, or whoever was dialled. */
  partyName: z.string(),
  skillName: z.nullable(z.string()),
  /** Those seated now, in the order they joined. */
  participants: z.array(Participant),
  /** The customer was known before this visit: by a personal link, or as someone to call back. */
  knownCustomer: z.boolean(),
  /** Seats taken, or kept for a pending invitation or transfer. */
  seatsTaken: z.number(),
  /** Empty for customers and guests. */
  invitations: z.array(Invitation),
  /** The latest transfer. */
  transfer: z.nullable(Transfer),
  hold: z.nullable(Hold),
  /** The call goes on without the person whom `partyName` names. */
  partyLeft: z.boolean(),
  /** An agent in it asks for a supervisor. Customers and guests are not told. */
  helpAsked: z.boolean(),
});
export type Session = z.infer<typeof Session>;

/** POST /sessions/{id}/leave; a client that gave up reconnecting says so. */
export const Leave = z.nullish(
  z.object({
    reason: z.optional(z.literal('connection_lost')),
    /** When the talk ended, for a request that could not be sent then. */
    leftAt: z.optional(z.int()),
  }),
);
export type Leave = z.infer<typeof Leave>;

/** POST /sessions/{id}/transfer */
export const NewTransfer = z
  .object({
    toAgentId: z.optional(Id),
    toSkillId: z.optional(Id),
    warm: z.boolean(),
    note: z.optional(
      freeText(limits.transferNoteLength, 'transfer_note_too_long'),
    ),
  })
  .check(
    z.refine(
      ({ toAgentId, toSkillId }) => !toAgentId !== !toSkillId,
      'one_target',
    ),
  );
export type NewTransfer = z.infer<typeof NewTransfer>;

export const SendTo = z.enum(['callAddress', 'email']);
export type SendTo = z.infer<typeof SendTo>;

const callee = {
  agentId: z.optional(Id),
  contactId: z.optional(Id),
  /** Which of the contact's addresses gets the link. */
  sendTo: z.optional(SendTo),
  /** Of the message that carries the link. One that the server lacks gives English. */
  language: z.optional(LanguageTag),
};

/** POST /calls/outbound */
export const NewOutboundCall = z
  .object({ ...callee, followUpId: z.optional(Id) })
  .check(
    z.refine(
      ({ agentId, contactId, followUpId }) =>
        [agentId, contactId, followUpId].filter(Boolean).length === 1,
      'one_target',
    ),
  );
export type NewOutboundCall = z.infer<typeof NewOutboundCall>;

/** POST /sessions/{id}/invite */
export const NewInvitation = z
  .object({
    ...callee,
    name: z.optional(Name),
    callAddress: z.optional(z.string().check(z.maxLength(320))),
  })
  .check(
    z.refine(
      ({ agentId, contactId, name }) =>
        [agentId, contactId, name].filter(Boolean).length === 1,
      'one_target',
    ),
  );
export type NewInvitation = z.infer<typeof NewInvitation>;

/**
 * POST /invitations/preview and /invitations/redeem. A link is
 * `/join/{slug}#invite={code}`: a fragment reaches no log, and only a POST uses it up.
 */
export const LinkCode = z.object({
  code: SecretCode,
});

export const Redemption = z.extend(LinkCode, { retryKey: RetryKey });
export type Redemption = z.infer<typeof Redemption>;

export const LinkPreview = z.object({
  organisationName: z.string(),
  inviterName: z.string(),
  displayName: z.string(),
});
export type LinkPreview = z.infer<typeof LinkPreview>;
