import type { Page } from '../../protocol/fields';
import type {
  CallRecord,
  CallsQuery,
  CallStory,
  RecordSave,
} from '../../protocol/records';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

type RecordKey = Pick<CallRecord, 'sessionId' | 'agentId'>;

/** GET /calls */
async function getCalls(
  params: CallsQuery,
  signal: AbortSignal,
): Promise<Page<CallRecord>> {
  return (await http.get('/calls', { params, signal })).data;
}

/** GET /callrecords/{sessionId} */
export async function getRecord({
  sessionId,
  agentId,
}: RecordKey): Promise<CallRecord> {
  return (await http.get(`/callrecords/${sessionId}`, { params: { agentId } }))
    .data;
}

/** GET /sessions/{id}/story */
async function getStory(sessionId: string): Promise<CallStory> {
  return (await http.get(`/sessions/${sessionId}/story`)).data;
}

/** PUT /callrecords/{sessionId} */
export async function putRecord(
  sessionId: string,
  save: RecordSave,
): Promise<CallRecord> {
  return (await http.put(`/callrecords/${sessionId}`, save)).data;
}

/** DELETE /callrecords/{sessionId}/notes */
export async function deleteNotes(sessionId: string): Promise<CallRecord> {
  return (await http.delete(`/callrecords/${sessionId}/notes`)).data;
}

export const { useCallsInfiniteQuery, useRecordQuery, useStoryQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      calls: build.infiniteQuery<Page<CallRecord>, CallsQuery, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg, pageParam }) =>
          signal =>
            getCalls({ ...queryArg, cursor: pageParam }, signal),
        providesTags: ['Calls'],
        // Dropping a search that was typed over also stops the server's reading.
        keepUnusedDataFor: 0,
      }),
      record: build.query<CallRecord, RecordKey>({
        query: key => () => getRecord(key),
        providesTags: ['Calls'],
        // A kept copy would be older than the row that opens it next.
        keepUnusedDataFor: 0,
      }),
      story: build.query<CallStory, string>({
        query: sessionId => () => getStory(sessionId),
        providesTags: ['Calls'],
        keepUnusedDataFor: 0,
      }),
    }),
  });
