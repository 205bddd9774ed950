import * as z from 'zod/mini';
import { Id, Time } from './fields';

/** GET /customers. One human can be several: a typed name never joins two visits. */
export const Person = z.object({
  id: Id,
  /** A guest was invited into someone else's call. A contact is in one agent's own list. */
  kind: z.enum(['customer', 'guest', 'contact']),
  name: z.string(),
  reference: z.nullable(z.string()),
  callAddress: z.nullable(z.string()),
  createdAt: Time,
  calls: z.number(),
  lastCallAt: z.nullable(Time),
  /** What they last asked for. */
  skillName: z.nullable(z.string()),
  /** The agent whose contact this is. */
  ownerName: z.nullable(z.string()),
});
export type Person = z.infer<typeof Person>;

/** GET /customers/{id}/export */
export const ExportQuery = z.object({
  format: z.optional(z.enum(['json', 'zip'])),
});

const MOST_DAYS = 36_500;

const RetentionDays = z
  .int('retention_invalid')
  .check(z.gte(1, 'retention_invalid'), z.lte(MOST_DAYS, 'retention_invalid'));

/** GET and PUT /organisation/retention. Null keeps everything. */
export const Retention = z.object({ days: z.nullable(RetentionDays) });
export type Retention = z.infer<typeof Retention>;

export const RetentionQuery = z.object({
  days: z.pipe(z.coerce.number('retention_invalid'), RetentionDays),
});

export const MOST_CALLS_COUNTED = 1000;

/** GET /organisation/retention/preview: what a period would erase now. */
export const RetentionPreview = z.object({
  before: Time,
  /** Counted up to `MOST_CALLS_COUNTED`. */
  calls: z.number(),
});
export type RetentionPreview = z.infer<typeof RetentionPreview>;
