import * as z from 'zod/mini';
import { Id, Name } from './fields';
import { SkillCounts } from './queue';

/** Each item of GET /skills */
export const Skill = z.object({
  id: Id,
  orgId: Id,
  name: z.string(),
  /** An inactive skill is hidden from customers and takes no transfers. */
  active: z.boolean(),
  /** In GET /skills: how many agents with it are online, not counting the reader. */
  colleaguesOnline: z.optional(z.number()),
});
export type Skill = z.infer<typeof Skill>;

/** POST /skills and PUT /skills/{id}, and the skill form. */
export const SkillFields = z.object({
  name: Name,
  active: z.optional(z.boolean()),
});
export type SkillFields = z.infer<typeof SkillFields>;

/** GET /queues. `since` is when the supervisor's day began; the default is midnight UTC. */
export const QueuesQuery = z.object({
  since: z.optional(
    z.coerce
      .number()
      .check(z.gte(0), z.lte(Number.MAX_SAFE_INTEGER), z.multipleOf(1)),
  ),
});

/** A skill's live counts, and how many of the calls that arrived today were lost. */
export const QueueStatistics = z.extend(SkillCounts, {
  abandoned: z.number(),
  expired: z.number(),
});
export type QueueStatistics = z.infer<typeof QueueStatistics>;
