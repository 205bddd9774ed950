import type { Page } from '../../protocol/fields';
import type { CallRequest } from '../../protocol/queue';
import type { Agent } from '../../protocol/roster';
import type { LiveCall, LiveCallsQuery } from '../../protocol/supervision';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

/** GET /queue?scope=organisation */
async function getWholeQueue(cursor: Cursor): Promise<Page<CallRequest>> {
  const params = { scope: 'organisation', cursor };
  return (await http.get('/queue', { params })).data;
}

/** GET /sessions */
async function getLiveCalls(params: LiveCallsQuery): Promise<Page<LiveCall>> {
  return (await http.get('/sessions', { params })).data;
}

/** POST /sessions/{id}/join */
export async function joinCall(sessionId: string): Promise<void> {
  await http.post(`/sessions/${sessionId}/join`, {});
}

/** POST /sessions/{id}/end */
export async function endCall(sessionId: string): Promise<void> {
  await http.post(`/sessions/${sessionId}/end`, {});
}

/** POST /sessions/{id}/help */
export async function askForHelp(sessionId: string): Promise<void> {
  await http.post(`/sessions/${sessionId}/help`, {});
}

/** DELETE /sessions/{id}/help */
export async function cancelHelp(sessionId: string): Promise<void> {
  await http.delete(`/sessions/${sessionId}/help`);
}

/** POST /requests/{id}/front */
export async function moveToFront(id: string): Promise<void> {
  await http.post(`/requests/${id}/front`, {});
}

/** POST /requests/{id}/assign */
export async function assignCall(id: string, agentId: string): Promise<void> {
  await http.post(`/requests/${id}/assign`, { agentId });
}

/** DELETE /requests/{id} */
export async function removeWaitingCall(id: string): Promise<void> {
  await http.delete(`/requests/${id}`);
}

/** POST /agents/{id}/away */
export async function setAway(id: string): Promise<Agent> {
  return (await http.post(`/agents/${id}/away`, {})).data;
}

export const { useWholeQueueInfiniteQuery, useLiveCallsInfiniteQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      wholeQueue: build.infiniteQuery<Page<CallRequest>, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ pageParam }) =>
          () =>
            getWholeQueue(pageParam),
        providesTags: ['Queue'],
      }),
      liveCalls: build.infiniteQuery<
        Page<LiveCall>,
        LiveCallsQuery['scope'],
        Cursor
      >({
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg: scope, pageParam: cursor }) =>
          () =>
            getLiveCalls({ scope, cursor }),
        providesTags: ['LiveCalls'],
      }),
    }),
  });
