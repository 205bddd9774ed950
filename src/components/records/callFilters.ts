import dayjs from 'dayjs';
import * as z from 'zod/mini';
import { CallsQuery } from '../../../protocol/records';
import { readDate } from '../../utils/typedDates';
import { ANY, chosen } from '../form/any';

/** How many days ago each begins and ends. */
const SPANS = {
  today: [0, 0],
  yesterday: [1, 1],
  week: [6, 0],
  month: [29, 0],
} as const;

export const DAY_CHOICES = [
  ...(Object.keys(SPANS) as (keyof typeof SPANS)[]),
  'typed',
] as const;

type OrAny<Value> = NonNullable<Value> | typeof ANY;

/** As the dialog holds them. */
export type CallFilters = {
  outcome: OrAny<CallsQuery['outcome']>;
  direction: OrAny<CallsQuery['direction']>;
  days: OrAny<(typeof DAY_CHOICES)[number]>;
  from: string;
  to: string;
  agentId: string;
  skillId: string;
};

export const NO_FILTERS: CallFilters = {
  outcome: ANY,
  direction: ANY,
  days: ANY,
  from: '',
  to: '',
  agentId: ANY,
  skillId: ANY,
};

function daysOf({ days, from, to }: CallFilters, now: number): CallsQuery {
  if (days === ANY) {
    return {};
  }
  const [first, last] =
    days === 'typed'
      ? [from, to].map(text => (text.trim() ? readDate(text) : undefined))
      : SPANS[days].map(ago =>
          dayjs(now).subtract(ago, 'day').format('YYYY-MM-DD'),
        );
  // The rows show their times in the device's zone, so its days are the ones meant.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { from: first, to: last, timeZone };
}

export function queryOf(filters: CallFilters, now: number): CallsQuery {
  return {
    outcome: chosen(filters.outcome),
    direction: chosen(filters.direction),
    agentId: chosen(filters.agentId),
    skillId: chosen(filters.skillId),
    ...daysOf(filters, now),
  };
}

/** Checks the typed days as the server will. */
export const TypedFilters = z.pipe(
  z.transform(
    (filters: CallFilters): z.input<typeof CallsQuery> =>
      queryOf(filters, Date.now()),
  ),
  CallsQuery,
);

export function countOf(query: CallsQuery): number {
  const { outcome, direction, from, to, agentId, skillId } = query;
  return [outcome, direction, from ?? to, agentId, skillId].filter(Boolean)
    .length;
}
