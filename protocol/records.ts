import * as z from 'zod/mini';
import { Day, daysInOrder, freeText, Id, Time } from './fields';
import { Booking } from './followUps';
import { limits } from './limits';
import { SearchQuery } from './search';
import { AnswerState, Departure, Direction, ParticipantKind } from './sessions';

export const Outcome = z.enum(
  ['resolved', 'followup', 'escalated', 'dropped'],
  'outcome_missing',
);
export type Outcome = z.infer<typeof Outcome>;

export const Notes = freeText(limits.notesLength, 'notes_too_long');

/** PUT /callrecords/{sessionId} */
export const RecordSave = z
  .object({
    outcome: Outcome,
    notes: Notes,
    /** The version that the writer started from. A save over a newer one is refused. */
    baseVersion: z.optional(z.int().check(z.gte(0))),
    followUp: z.optional(Booking),
  })
  .check(
    z.refine(
      ({ outcome, followUp }) => !followUp || outcome === 'followup',
      'followup_needs_outcome',
    ),
  );
export type RecordSave = z.infer<typeof RecordSave>;

/** One agent's part in one session. `outcome` and `savedAt` are null until wrap-up is saved. */
export const CallRecord = z.object({
  sessionId: Id,
  agentId: Id,
  agentName: z.string(),
  direction: Direction,
  partyName: z.string(),
  skillName: z.nullable(z.string()),
  startedAt: Time,
  durationSec: z.number(),
  /** False for a call that was dialled and not picked up, which needs no wrap-up. */
  answered: z.boolean(),
  dropped: z.boolean(),
  outcome: z.nullable(Outcome),
  notes: z.string(),
  savedAt: z.nullable(Time),
  version: z.number(),
});
export type CallRecord = z.infer<typeof CallRecord>;

/** GET /calls. `q` looks in the party's name, the customer's reference and the notes. */
export const CallsQuery = z
  .extend(SearchQuery, {
    /** A supervisor gets the organisation's unless they ask for `mine`. */
    scope: z.optional(z.enum(['mine', 'organisation'])),
    /** `none` is an answered call whose wrap-up is not saved. */
    outcome: z.optional(z.enum([...Outcome.options, 'none'])),
    direction: z.optional(z.enum([...Direction.options, 'missed'])),
    /** The first day and the last, in `timeZone` or else the organisation's. */
    from: z.optional(Day),
    to: z.optional(Day),
    timeZone: z.optional(
      z.string().check(z.maxLength(limits.nameLength, 'time_zone_unknown')),
    ),
    agentId: z.optional(Id),
    skillId: z.optional(Id),
  })
  .check(daysInOrder);
export type CallsQuery = z.infer<typeof CallsQuery>;

/** GET /callrecords/{sessionId}. Only a supervisor may name another agent. */
export const RecordQuery = z.object({ agentId: z.optional(Id) });

/** GET /sessions/{id}/story */
export const CallStory = z.object({
  /** In the order they joined. Someone who came back is listed for each seat. */
  participants: z.array(
    z.object({
      id: Id,
      kind: ParticipantKind,
      displayName: z.string(),
      joinedAt: Time,
      leftAt: z.nullable(Time),
      departure: z.nullable(Departure),
    }),
  ),
  transfers: z.array(
    z.object({
      id: Id,
      fromName: z.string(),
      /** The agent or the skill that it was sent to. */
      toName: z.string(),
      takenByName: z.nullable(z.string()),
      warm: z.boolean(),
      state: AnswerState,
      note: z.nullable(z.string()),
      createdAt: Time,
    }),
  ),
  /** An agent reads it up to where they left, and a supervisor to its end. */
  chat: z.array(
    z.object({
      senderName: z.string(),
      text: z.string(),
      /** The customer never saw it. */
      aside: z.boolean(),
      sentAt: Time,
    }),
  ),
  /** The co-browsed addresses, with no query or fragment. */
  pages: z.array(z.string()),
  /** The customer's, from 1 to 5. */
  rating: z.nullable(z.number()),
});
export type CallStory = z.infer<typeof CallStory>;
