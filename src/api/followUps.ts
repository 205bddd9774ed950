import type { Page } from '../../protocol/fields';
import type {
  FollowUp,
  FollowUpsQuery,
  RecordFollowUp,
} from '../../protocol/followUps';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

/** GET /followups */
async function getFollowUps(params: FollowUpsQuery): Promise<Page<FollowUp>> {
  return (await http.get('/followups', { params })).data;
}

/** DELETE /followups/{id} */
export async function dismissFollowUp(id: string): Promise<void> {
  await http.delete(`/followups/${id}`);
}

/** GET /callrecords/{sessionId}/followup */
async function getRecordFollowUp(sessionId: string): Promise<RecordFollowUp> {
  return (await http.get(`/callrecords/${sessionId}/followup`)).data;
}

export const { useFollowUpsInfiniteQuery, useRecordFollowUpQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      followUps: build.infiniteQuery<
        Page<FollowUp>,
        FollowUpsQuery['scope'],
        Cursor
      >({
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg, pageParam }) =>
          () =>
            getFollowUps({ scope: queryArg, cursor: pageParam }),
        providesTags: ['FollowUps'],
      }),
      recordFollowUp: build.query<RecordFollowUp, string>({
        query: sessionId => () => getRecordFollowUp(sessionId),
        keepUnusedDataFor: 0,
      }),
    }),
  });
