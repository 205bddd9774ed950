import * as z from 'zod/mini';
import { CallAddress } from './callAddress';
import { freeText, Id, Name, Time } from './fields';
import { limits } from './limits';
import { LanguageTag, SecretCode, Priority, Topics } from './queue';

/** The organisation's own name for a person, such as a patient number. It is compared exactly. */
const Reference = freeText(limits.nameLength, 'reference_too_long').check(
  z.refine(text => text.trim() !== '', 'reference_blank'),
);

/** What the organisation tells its agents about a customer, by label. */
const Details = z
  .record(
    freeText(limits.nameLength, 'details_too_long'),
    z.union(
      [
        freeText(limits.detailLength, 'details_too_long'),
        z.number(),
        z.boolean(),
      ],
      'details_invalid',
    ),
    'details_invalid',
  )
  .check(
    z.refine(
      details => Object.keys(details).length <= limits.details,
      'details_too_long',
    ),
  );

/** Epoch milliseconds, or ISO 8601 with its offset. */
const Moment = z.union(
  [
    z.int().check(z.gte(0)),
    z.pipe(
      z.iso.datetime({ offset: true, error: 'time_invalid' }),
      z.transform(text => Date.parse(text)),
    ),
  ],
  'time_invalid',
);

/** What is left out stays as an earlier link gave it. */
export const LinkedCustomer = z.object({
  reference: Reference,
  name: Name,
  callAddress: z.optional(CallAddress),
  language: z.optional(LanguageTag),
  details: z.optional(Details),
});

/** POST /links */
export const NewLink = z.object({
  customer: LinkedCustomer,
  skillId: z.optional(z.uuid('unknown_skill')),
  agentId: z.optional(z.uuid('unknown_agent')),
  priority: z.optional(Priority),
  startsAt: z.optional(Moment),
  expiresAt: z.optional(Moment),
});
export type NewLink = z.infer<typeof NewLink>;

/** The code is stored only as a fingerprint, so this is the one time that `url` is told. */
export const IssuedLink = z.object({
  id: Id,
  url: z.string(),
  expiresAt: Time,
});
export type IssuedLink = z.infer<typeof IssuedLink>;

/** Each item of GET /links and GET /appointments */
export const PersonalLink = z.object({
  id: Id,
  name: z.string(),
  reference: z.nullable(z.string()),
  skillName: z.nullable(z.string()),
  agentName: z.nullable(z.string()),
  priority: z.number(),
  startsAt: z.nullable(Time),
  expiresAt: Time,
  /** When it last put its customer in a queue. */
  usedAt: z.nullable(Time),
  /** The customer has come early, and waits for `startsAt`. */
  checkedIn: z.boolean(),
});
export type PersonalLink = z.infer<typeof PersonalLink>;

/** POST /links/preview */
export const PreviewQuery = z.object({ link: SecretCode });

/** What the link's holder is shown. `items` are the topics to choose from, unless the link settles it. */
export const Welcome = z.extend(Topics, {
  id: Id,
  name: z.string(),
  language: z.nullable(z.string()),
  agentName: z.nullable(z.string()),
  startsAt: z.nullable(Time),
  /** It is before `startsAt`, by the server's clock. */
  early: z.boolean(),
});
export type Welcome = z.infer<typeof Welcome>;
