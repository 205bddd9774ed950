import * as z from 'zod/mini';
import { Id, Time } from './fields';
import { limits } from './limits';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export const Weekday = z.enum(DAYS);
export type Weekday = z.infer<typeof Weekday>;

const TimeOfDay = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'hours_invalid'));

/** One that closes no later than it opens runs past midnight, so 00:00 to 00:00 is the whole day. */
const Period = z.object({ opens: TimeOfDay, closes: TimeOfDay });
export type Period = z.infer<typeof Period>;

export const Periods = z
  .array(Period)
  .check(z.maxLength(limits.periodsPerDay, 'too_many_periods'));

export const Holidays = z
  .array(z.iso.date('holiday_invalid'))
  .check(z.maxLength(limits.holidays, 'too_many_holidays'));

/** PUT /organisation/hours and /skills/{id}/hours. Times and dates are in the organisation's zone. */
export const OpeningHours = z.object({
  /** A day that is left out is closed. */
  week: z.partialRecord(Weekday, Periods),
  /** Each is closed from midnight to midnight. */
  holidays: z._default(Holidays, []),
  /** For a skill: the organisation's holidays do not close it. */
  openOnHolidays: z.optional(z.boolean()),
});
export type OpeningHours = z.infer<typeof OpeningHours>;

/** `opensAt` is null when no hours are set on any day. */
export const Closure = z.object({ opensAt: z.nullable(Time) });
export type Closure = z.infer<typeof Closure>;

const Kept = z.object({
  hours: z.nullable(OpeningHours),
  /** Set while it is closed. */
  closed: z.optional(Closure),
});

/** GET /organisation/hours */
export const HoursOverview = z.extend(Kept, {
  skills: z.array(z.extend(Kept, { id: Id, name: z.string() })),
});
export type HoursOverview = z.infer<typeof HoursOverview>;
