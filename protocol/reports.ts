import * as z from 'zod/mini';
import { Day, daysInOrder, Id } from './fields';
import { Outcome } from './records';

/** GET /reports/summary and /reports/calls.csv. Both days are included, in the organisation's zone. */
export const ReportQuery = z.object({ from: Day, to: Day }).check(daysInOrder);
export type ReportQuery = z.infer<typeof ReportQuery>;

const Count = z.number();
/** Null where there is nothing to take the mean of. */
const Mean = z.nullable(z.number());

/** `docs/reports.md` defines each. */
export const Figures = z.object({
  offered: Count,
  answered: Count,
  answeredWithin20s: Count,
  abandoned: Count,
  deferred: Count,
  expired: Count,
  removed: Count,
  missed: Count,
  calledBack: Count,
  handled: Count,
  holds: Count,
  transfers: Count,
  ratings: Count,
  outcomes: z.record(Outcome, Count),
  averageWaitMs: Mean,
  averageTalkMs: Mean,
  averageHoldMs: Mean,
  averageWrapUpMs: Mean,
  averageRating: Mean,
});
export type Figures = z.infer<typeof Figures>;

export const Report = z.object({
  timeZone: z.string(),
  total: Figures,
  /** Calls that no queue answered have a null id, and a deleted skill has a null name. */
  skills: z.array(
    z.extend(Figures, { id: z.nullable(Id), name: z.nullable(z.string()) }),
  ),
  agents: z.array(z.extend(Figures, { id: Id, name: z.string() })),
  /** The 24 hours of the day, each summed over the range. */
  hours: z.array(
    z.pick(Figures, { offered: true, answered: true, averageWaitMs: true }),
  ),
});
export type Report = z.infer<typeof Report>;
