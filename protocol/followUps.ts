import * as z from 'zod/mini';
import { CallAddress } from './callAddress';
import { Id, Name, PageQuery, Time } from './fields';
import { LanguageTag, NewRequest } from './queue';
import { LinkCode, Redemption } from './sessions';

/** POST /requests/{id}/callback */
export const CallBack = z.object({ callAddress: CallAddress });

/** POST /orgs/{slug}/callbacks, with a personal link, or else a name and a topic. */
export const NewCallBack = z
  .extend(CallBack, {
    link: z.optional(LinkCode.shape.code),
    customerName: z.optional(Name),
    skillId: z.optional(NewRequest.shape.skillId),
    language: z.optional(LanguageTag),
  })
  .check(
    z.refine(({ link, customerName }) => Boolean(link ?? customerName), {
      error: 'name_blank',
      path: ['customerName'],
    }),
  );
export type NewCallBack = z.infer<typeof NewCallBack>;

/** POST /invitations/return */
export const ReturnedCall = z.extend(Redemption, {
  language: z.optional(LanguageTag),
});
export type ReturnedCall = z.infer<typeof ReturnedCall>;

/** The bounds catch a time in seconds or microseconds. One just past is taken: a save can arrive late. */
const DueAt = z
  .int('due_invalid')
  .check(
    z.gte(Date.UTC(2020, 0), 'due_invalid'),
    z.lt(Date.UTC(2200, 0), 'due_invalid'),
  );

/** The `followUp` of a wrap-up. What it leaves out is tomorrow, the address that is known, and the writer. */
export const Booking = z
  .object({
    dueAt: z.optional(DueAt),
    callAddress: z.optional(CallAddress),
    agentId: z.optional(Id),
    skillId: z.optional(Id),
  })
  .check(
    z.refine(({ agentId, skillId }) => !(agentId && skillId), 'one_target'),
  );
export type Booking = z.infer<typeof Booking>;

/** Someone to call. An agent or a skill owns it. */
export const FollowUp = z.object({
  id: Id,
  name: z.string(),
  /** Without one, the agent passes the call's link on themselves. */
  callAddress: z.nullable(z.string()),
  /** The customer asked for it, or an agent booked it. */
  cause: z.enum(['callback', 'wrapup']),
  /** The customer came by a personal link. */
  verified: z.boolean(),
  dueAt: Time,
  agentId: z.nullable(Id),
  skillId: z.nullable(Id),
  ownerName: z.nullable(z.string()),
  /** The calls that nobody picked up. */
  attempts: z.number(),
  lastAttemptAt: z.nullable(Time),
  /** The agent who is dialling it now. */
  takenByName: z.nullable(z.string()),
  /** Null while it is open. */
  closedAs: z.nullable(z.enum(['reached', 'dismissed', 'cancelled'])),
});
export type FollowUp = z.infer<typeof FollowUp>;

/** GET /followups. A supervisor may ask for everyone's. */
export const FollowUpsQuery = z.extend(PageQuery, {
  scope: z.optional(z.enum(['mine', 'organisation'])),
});
export type FollowUpsQuery = z.infer<typeof FollowUpsQuery>;

/** GET /callrecords/{sessionId}/followup */
export const RecordFollowUp = z.object({
  booked: z.nullable(FollowUp),
  /** Where a follow-up's link would go, unless the wrap-up says otherwise. */
  callAddress: z.nullable(z.string()),
});
export type RecordFollowUp = z.infer<typeof RecordFollowUp>;
