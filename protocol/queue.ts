import * as z from 'zod/mini';
import { contentLimits } from './contentLimits';
import { Id, Name, PageQuery, Time } from './fields';
import { Closure } from './hours';
import { limits } from './limits';

export const Channel = z.enum(['web', 'mobile']);
export type Channel = z.infer<typeof Channel>;

export const RequestState = z.enum([
  'waiting',
  'offered',
  'connected',
  'abandoned',
  'expired',
  'callback',
]);
export type RequestState = z.infer<typeof RequestState>;

/** GET /orgs/{slug}/topics */
export const Topics = z.object({
  organisationName: z.string(),
  items: z.array(
    z.object({ id: Id, name: z.string(), closed: z.optional(Closure) }),
  ),
});
export type Topics = z.infer<typeof Topics>;

/** A BCP 47 tag, such as `es` or `pt-BR`. */
export const LanguageTag = z
  .string()
  .check(z.regex(/^[a-z]{2,3}(-[a-z0-9]{1,8}){0,4}$/i));

/** Random and secret. The same request with the same key gets the same pass, so a lost reply costs nothing. */
export const RetryKey = z.optional(z.uuidv4());

/** The page that a customer called from. A query or a fragment can hold a secret, so both are dropped. */
const PageUrl = z.pipe(
  z
    .url({ protocol: /^https?$/, error: 'url_invalid' })
    .check(z.maxLength(contentLimits.addressLength, 'url_too_long')),
  z.transform(text => {
    const { origin, pathname } = new URL(text);
    return origin + pathname;
  }),
);

export const Priority = z.int().check(z.gte(0), z.lte(limits.priority));

/** The secret in an invitation's or a personal link's fragment. */
export const SecretCode = z
  .string()
  .check(z.regex(/^[\w-]{16,64}$/, 'link_unknown'));

/** POST /orgs/{slug}/requests */
export const NewRequest = z.object({
  skillId: z.uuid('unknown_skill'),
  customerName: Name,
  channel: Channel,
  priority: z.optional(Priority),
  language: z.optional(LanguageTag),
  retryKey: RetryKey,
  pageUrl: z.optional(PageUrl),
});
export type NewRequest = z.infer<typeof NewRequest>;

/** The same route with a personal link, which gives the name and the priority, and may give the skill. */
export const LinkRequest = z.extend(
  z.omit(NewRequest, { customerName: true, priority: true }),
  {
    link: SecretCode,
    skillId: z.optional(NewRequest.shape.skillId),
    channel: z._default(Channel, 'web'),
  },
);
export type LinkRequest = z.infer<typeof LinkRequest>;

/** What a customer or guest holds: `id` is the one that `/requests/{id}` takes. */
export const VisitorPass = z.object({ id: Id, token: z.string() });
export type VisitorPass = z.infer<typeof VisitorPass>;

/** GET /requests/{id}, and each item of GET /queue */
export const CallRequest = z.object({
  id: Id,
  orgId: Id,
  skillId: z.nullable(Id),
  skillName: z.string(),
  customerName: z.string(),
  channel: Channel,
  priority: z.number(),
  createdAt: Time,
  /** When this wait began, which a transfer or Reconnect starts afresh; null once it is over. */
  queuedAt: z.nullable(Time),
  state: RequestState,
  /** The caller keeps their place, but is not offered until they are back. */
  disconnected: z.boolean(),
  /** The agent being rung, and once connected the one who has the call. */
  offeredAgentId: z.nullable(Id),
  offerExpiresAt: z.nullable(Time),
});
export type CallRequest = z.infer<typeof CallRequest>;

/** GET /queue. A supervisor may ask for every skill's calls. */
export const QueueQuery = z.extend(PageQuery, {
  scope: z.optional(z.enum(['mine', 'organisation'])),
});
export type QueueQuery = z.infer<typeof QueueQuery>;

export const SkillCounts = z.object({
  skillId: Id,
  name: z.string(),
  active: z.boolean(),
  waiting: z.number(),
  longestWaitingSince: z.nullable(Time),
  agentsAvailable: z.number(),
  /** Available, Busy or in wrap-up, with a live connection. */
  agentsOnline: z.number(),
});
export type SkillCounts = z.infer<typeof SkillCounts>;

/** How much longer a wait will probably last. */
export type WaitRange = { fromMinutes: number; toMinutes: number };

/** A waiting customer's place; position 1 is next. */
export type QueuePlace = {
  position: number;
  agentsOnline: boolean;
  /** Left out when there is too little to go on. */
  wait?: WaitRange;
  /** Set once their topic has closed. They are still served while anyone is online. */
  closed?: Closure;
};
