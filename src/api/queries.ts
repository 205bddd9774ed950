import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { codeOf } from '../../client/refusals';
import type { ErrorCode } from '../../protocol/errors';

/** What can go stale. Each query names the subjects that it shows. */
const SUBJECTS = [
  'Queue',
  'Calls',
  'FollowUps',
  'Contacts',
  'Agents',
  'Skills',
  'Content',
  'QueueStats',
  'LiveCalls',
  'Organisation',
  'Links',
] as const;
export type Subject = (typeof SUBJECTS)[number];

const callEndpoint: BaseQueryFn<
  (signal: AbortSignal) => Promise<unknown>,
  unknown,
  { code: ErrorCode }
> = (request, { signal }) =>
  request(signal).then(
    data => ({ data: data ?? null }),
    (error: unknown) => ({
      error: { code: codeOf(error) },
    }),
  );

/**
 * The cache of what the API returns. Each subject injects its endpoints, whose `query` returns
 * a call to one of its functions. All that is on screen is read again after a reconnect.
 */
export const queries = createApi({
  baseQuery: callEndpoint,
  tagTypes: SUBJECTS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type Cursor = string | undefined;

/** The `infiniteQueryOptions` of every `{items, next}` list. */
export const byCursor = {
  initialPageParam: undefined as Cursor,
  getNextPageParam: ({ next }: { next: string | null }): Cursor =>
    next ?? undefined,
};

/** Dispatch it to have whatever shows the subject read again. */
export const wentStale = (subject: Subject): UnknownAction =>
  queries.util.invalidateTags([subject]);
