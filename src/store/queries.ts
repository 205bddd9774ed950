import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { codeOf } from '../../client/refusals';
import type { ErrorCode } from '../../protocol/errors';

const callEndpoint: BaseQueryFn<
  () => Promise<unknown>,
  unknown,
  { code: ErrorCode }
> = request =>
  request().then(
    data => ({ data: data ?? null }),
    (error: unknown) => ({
      error: { code: codeOf(error) },
    }),
  );

/**
 * The cache of what the API returns. Each subject injects its endpoints, whose `query` returns
 * a call to one of the functions in `api/`. All that is on screen is read again after a reconnect.
 */
export const queries = createApi({
  baseQuery: callEndpoint,
  tagTypes: [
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
  ],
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
