import * as z from 'zod/mini';
import { Viewable } from './content';
import { Time } from './fields';

const Rating = z.int().check(z.gte(1), z.lte(5));

/** POST /requests/{id}/rating, and its reply */
export const Rated = z.object({ rating: Rating });
export type Rated = z.infer<typeof Rated>;

/** GET /requests/{id}/takeaway */
export const Takeaway = z.object({
  items: z.array(Viewable),
  /** When the files can no longer be fetched, nor the call rated. */
  until: Time,
  rating: z.nullable(Rating),
});
export type Takeaway = z.infer<typeof Takeaway>;
