import * as z from 'zod/mini';
import { Id, Time } from './fields';
import { Outcome } from './records';

const EarlierCall = z.object({
  sessionId: Id,
  startedAt: Time,
  skillName: z.nullable(z.string()),
  /** One for each agent who took part. `outcome` is null if they saved no wrap-up. */
  records: z.array(
    z.object({
      agentId: Id,
      agentName: z.string(),
      outcome: z.nullable(Outcome),
      notes: z.string(),
    }),
  ),
});
export type EarlierCall = z.infer<typeof EarlierCall>;

/** GET /sessions/{id}/caller */
export const Caller = z.object({
  name: z.string(),
  /** The organisation vouched for them with a personal link. Otherwise somebody typed the name. */
  verified: z.boolean(),
  reference: z.nullable(z.string()),
  callAddress: z.nullable(z.string()),
  language: z.nullable(z.string()),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  pageUrl: z.nullable(z.string()),
  appointmentAt: z.nullable(Time),
  /** Newest first, a page at a time. */
  earlierCalls: z.array(EarlierCall),
  next: z.nullable(z.string()),
});
export type Caller = z.infer<typeof Caller>;
