import * as z from 'zod/mini';

/** GET /languages: those that the customer's page and messages come in, with their English names. */
export const Languages = z.object({
  items: z.array(z.object({ tag: z.string(), name: z.string() })),
});
export type Languages = z.infer<typeof Languages>;
