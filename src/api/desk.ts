import type { AfterWrapUp, Me, StatusChange } from '../../protocol/agents';
import { AuthConfig } from '../../protocol/auth';
import { Refusal } from '../../protocol/errors';
import type { Page } from '../../protocol/fields';
import type { CallRequest } from '../../protocol/queue';
import type { Leave } from '../../protocol/sessions';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

/** GET /auth/config. Whatever else answers at a mistyped address counts as unreachable. */
export async function getAuthConfig(): Promise<AuthConfig> {
  const { data } = AuthConfig.safeParse((await http.get('/auth/config')).data);
  if (!data) {
    throw new Refusal('unreachable');
  }
  return data;
}

/** GET /me */
export async function getMe(): Promise<Me> {
  return (await http.get('/me')).data;
}

/** PUT /agents/me/status */
export async function putStatus(change: StatusChange): Promise<void> {
  await http.put('/agents/me/status', change);
}

/** PUT /agents/me/after-wrap-up */
export async function putAfterWrapUp(status: AfterWrapUp): Promise<void> {
  await http.put('/agents/me/after-wrap-up', { status });
}

/** GET /queue */
async function getQueue(cursor: Cursor): Promise<Page<CallRequest>> {
  return (await http.get('/queue', { params: { cursor } })).data;
}

/** POST /offers/{id}/accept or /decline */
export async function postOfferAnswer(
  id: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  await http.post(`/offers/${id}/${answer}`, {});
}

/** POST /sessions/{id}/leave */
export async function postLeave(
  sessionId: string,
  leave: Leave,
): Promise<void> {
  await http.post(`/sessions/${sessionId}/leave`, leave);
}

export const { useAuthConfigQuery, useQueueInfiniteQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      authConfig: build.query<AuthConfig, void>({ query: () => getAuthConfig }),
      queue: build.infiniteQuery<Page<CallRequest>, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ pageParam }) =>
          () =>
            getQueue(pageParam),
        providesTags: ['Queue'],
      }),
    }),
  });
