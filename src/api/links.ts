import type { Caller } from '../../protocol/caller';
import type { Page } from '../../protocol/fields';
import type { IssuedLink, NewLink, PersonalLink } from '../../protocol/links';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

type LinkList = 'links' | 'appointments';

/** GET /links, GET /appointments */
async function getLinks(
  list: LinkList,
  cursor: Cursor,
): Promise<Page<PersonalLink>> {
  return (await http.get(`/${list}`, { params: { cursor } })).data;
}

/** POST /links */
export async function postLink(link: NewLink): Promise<IssuedLink> {
  return (await http.post('/links', link)).data;
}

/** DELETE /links/{id} */
export async function deleteLink(id: string): Promise<void> {
  await http.delete(`/links/${id}`);
}

/** GET /sessions/{id}/caller */
async function getCaller(sessionId: string, cursor: Cursor): Promise<Caller> {
  return (
    await http.get(`/sessions/${sessionId}/caller`, { params: { cursor } })
  ).data;
}

export const { useLinksInfiniteQuery, useCallerInfiniteQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      links: build.infiniteQuery<Page<PersonalLink>, LinkList, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg, pageParam }) =>
          () =>
            getLinks(queryArg, pageParam),
        providesTags: ['Links'],
      }),
      caller: build.infiniteQuery<Caller, string, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg, pageParam }) =>
          () =>
            getCaller(queryArg, pageParam),
        // It is for those in the call, so nothing of it is kept afterwards.
        keepUnusedDataFor: 0,
      }),
    }),
  });
