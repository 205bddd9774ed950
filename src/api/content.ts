import { nanoid } from '@reduxjs/toolkit';
import {
  type ContentEdit,
  type ContentItem,
  type NewContent,
  titleFromFileName,
} from '../../protocol/content';
import type { Page, PageQuery } from '../../protocol/fields';
import type { Framing, SharedItem } from '../../protocol/share';
import type { LocalFile, PickedFile } from '../platform/files/types';
import { http } from './client';
import { download } from './download';
import { byCursor, type Cursor, queries } from './queries';
import { upload } from './upload';

/** GET /content */
async function getContent(params: PageQuery): Promise<Page<ContentItem>> {
  return (await http.get('/content', { params })).data;
}

/** POST /content */
export async function postContent(content: NewContent): Promise<void> {
  await http.post('/content', content);
}

/** POST /content/uploads */
export async function uploadContent(
  title: string,
  file: PickedFile,
  signal: AbortSignal,
): Promise<void> {
  await upload('/content/uploads', file, { title, signal });
}

/** POST /sessions/{id}/uploads */
export async function uploadToCall(
  sessionId: string,
  file: PickedFile,
): Promise<void> {
  const title = titleFromFileName(file.name);
  await upload(`/sessions/${sessionId}/uploads`, file, { title });
}

/** PUT /content/{id} */
export async function putContent(id: string, edit: ContentEdit): Promise<void> {
  await http.put(`/content/${id}`, edit);
}

/** DELETE /content/{id} */
export async function deleteContent(id: string): Promise<void> {
  await http.delete(`/content/${id}`);
}

/** GET /sessions/{id}/shared */
async function getShared(sessionId: string): Promise<SharedItem[]> {
  return (await http.get(`/sessions/${sessionId}/shared`)).data.items;
}

type Link = { list: 'shared' | 'content'; id: string };

/** GET /shared/{id}/framing, GET /content/{id}/framing */
async function getFraming({ list, id }: Link): Promise<Framing> {
  return (await http.get(`/${list}/${id}/framing`)).data;
}

/** DELETE /shared/{id} */
export async function deleteShared(id: string): Promise<void> {
  await http.delete(`/shared/${id}`);
}

/** GET /files/{id} */
export function getFile(id: string, type: 'pdf' | 'image'): Promise<LocalFile> {
  // iOS wants an extension on an image's path, and then goes by its content.
  const name = `${nanoid()}.${type === 'pdf' ? 'pdf' : 'jpg'}`;
  return download(`/files/${id}`, name);
}

export const { useContentInfiniteQuery, useSharedQuery, useFramingQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      content: build.infiniteQuery<Page<ContentItem>, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query:
          ({ pageParam }) =>
          () =>
            getContent({ cursor: pageParam }),
        providesTags: ['Content'],
      }),
      shared: build.query<SharedItem[], string>({
        query: sessionId => () => getShared(sessionId),
        providesTags: ['Content'],
      }),
      framing: build.query<Framing, Link>({
        query: link => () => getFraming(link),
        providesTags: ['Content'],
      }),
    }),
  });
