import * as z from 'zod/mini';
import { limits } from './limits';
import { nameFault, tidyLine } from './names';

// A check's message is an error code, so a form and the server report a fault in the same words.

export const Id = z.uuid();
export const IdParams = z.object({ id: Id });

export const SlugParams = z.object({
  slug: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.regex(/^[a-z0-9-]{1,64}$/, 'unknown_organisation'),
    ),
});

/** Milliseconds since the Unix epoch, on the server's clock. */
export const Time = z.number();

/** A date such as `2027-12-25`. */
export const Day = z.iso.date('day_invalid');

/** The check on a range of days, of which either end may be left open. */
export const daysInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { error: 'days_reversed', path: ['to'] },
);

export const Name = z.string().check(
  z.overwrite(tidyLine),
  z.refine(name => !nameFault(name), {
    error: ({ input }) => nameFault(input as string) ?? undefined,
  }),
);

/** Free text, kept as typed. NUL is refused because PostgreSQL cannot store it. */
export function freeText(maxLength: number, tooLong: string): z.ZodMiniString {
  return z.string().check(
    z.maxLength(maxLength, tooLong),
    z.refine(text => !text.includes('\0'), 'text_unstorable'),
  );
}

export const PageQuery = z.object({
  cursor: z.optional(z.string().check(z.maxLength(1000))),
  limit: z.optional(
    z.coerce
      .number()
      .check(z.gte(1), z.lte(limits.maxPageSize), z.multipleOf(1)),
  ),
});
export type PageQuery = z.infer<typeof PageQuery>;

export type Page<Item> = { items: Item[]; next: string | null };

export function pageOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniObject<{
  items: z.ZodMiniArray<Item>;
  next: z.ZodMiniNullable<z.ZodMiniString<string>>;
}> {
  return z.object({ items: z.array(item), next: z.nullable(z.string()) });
}
