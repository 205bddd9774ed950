import * as z from 'zod/mini';
import { Name } from './fields';
import { limits } from './limits';
import { tidyLine } from './names';
import { WebAddress } from './webAddress';

/** GET /organisation, and GET /orgs/{slug} for the customer's page */
export const OrganisationProfile = z.object({
  slug: z.string(),
  name: z.string(),
  /** An IANA name, such as `Europe/London`. */
  timeZone: z.string(),
  privacyUrl: z.nullable(z.string()),
  /** A path on this server, which changes with the picture. */
  logoUrl: z.nullable(z.string()),
});
export type OrganisationProfile = z.infer<typeof OrganisationProfile>;

/** PUT /organisation. What is left out stays as it is. */
export const OrganisationChange = z.object({
  name: z.optional(Name),
  timeZone: z.optional(
    z
      .string()
      .check(
        z.overwrite(tidyLine),
        z.minLength(1, 'time_zone_unknown'),
        z.maxLength(limits.nameLength, 'time_zone_unknown'),
      ),
  ),
  /** Blank or null removes it. */
  privacyUrl: z.optional(
    z.pipe(
      z.pipe(
        z.nullable(z.string()),
        z.transform(text => text?.trim() || null),
      ),
      z.nullable(WebAddress),
    ),
  ),
});
export type OrganisationChange = z.input<typeof OrganisationChange>;
