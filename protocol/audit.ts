import * as z from 'zod/mini';
import { Id, Time } from './fields';

/** The word before the dot says what the entry's subject is. */
export const AuditAction = z.enum([
  'agent.added',
  'agent.changed',
  'agent.password',
  'agent.relinked',
  'agent.token',
  'skill.added',
  'skill.changed',
  'skill.hours',
  'skill.deleted',
  'content.added',
  'content.changed',
  'content.deleted',
  'key.added',
  'key.revoked',
  'organisation.changed',
  'organisation.hours',
  'organisation.logo',
  'organisation.webhook',
  'call.joined',
  'call.ended',
  'upload.erased',
  'person.exported',
  'person.erased',
  'reports.exported',
]);
export type AuditAction = z.infer<typeof AuditAction>;

export const AuditValues = z.record(
  z.string(),
  z.nullable(z.union([z.string(), z.number(), z.boolean()])),
);
export type AuditValues = z.infer<typeof AuditValues>;

/** GET /audit. It holds no customer's name or text. */
export const AuditEntry = z.object({
  id: z.number(),
  at: Time,
  by: z.enum(['agent', 'key', 'cli']),
  /** The agent or the API key. Null for the command line. */
  actorId: z.nullable(Id),
  actorName: z.nullable(z.string()),
  action: AuditAction,
  subjectId: z.nullable(Id),
  /** As it was then. A person, a call and an upload have only their id. */
  subjectName: z.nullable(z.string()),
  /** The new value of each field that changed. */
  changes: AuditValues,
});
export type AuditEntry = z.infer<typeof AuditEntry>;
