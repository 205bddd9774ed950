import type { AuditEntry } from '../../protocol/audit';
import type { Page } from '../../protocol/fields';
import type {
  Person,
  Retention,
  RetentionPreview,
} from '../../protocol/privacy';
import { http } from './client';
import { saveDownload } from './download';
import { byCursor, type Cursor, queries } from './queries';

/** GET /customers */
async function getPeople(q: string, cursor: Cursor): Promise<Page<Person>> {
  return (await http.get('/customers', { params: { q, cursor } })).data;
}

/** GET /customers/{id}/export */
export function exportPerson(id: string): Promise<void> {
  const path = `/customers/${id}/export?format=zip`;
  return saveDownload(path, `person-${id}.zip`, 'application/zip');
}

/** DELETE /customers/{id}. It takes as long as their history is. */
export async function deletePerson(id: string): Promise<void> {
  await http.delete(`/customers/${id}`, { timeout: 5 * 60_000 });
}

/** GET /organisation/retention */
async function getRetention(): Promise<Retention> {
  return (await http.get('/organisation/retention')).data;
}

/** GET /organisation/retention/preview */
export async function getRetentionPreview(
  days: number,
): Promise<RetentionPreview> {
  const params = { days };
  return (await http.get('/organisation/retention/preview', { params })).data;
}

/** PUT /organisation/retention */
export async function putRetention(retention: Retention): Promise<void> {
  await http.put('/organisation/retention', retention);
}

/** GET /audit */
async function getAudit(cursor: Cursor): Promise<Page<AuditEntry>> {
  return (await http.get('/audit', { params: { cursor } })).data;
}

export const {
  usePeopleInfiniteQuery,
  useRetentionQuery,
  useAuditInfiniteQuery,
} = queries.injectEndpoints({
  endpoints: build => ({
    people: build.infiniteQuery<Page<Person>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam }) =>
        () =>
          getPeople(queryArg, pageParam),
      // An erasure changes this list and the calls alike.
      providesTags: ['Calls'],
      keepUnusedDataFor: 0,
    }),
    retention: build.query<Retention, void>({
      query: () => getRetention,
      providesTags: ['Organisation'],
    }),
    audit: build.infiniteQuery<Page<AuditEntry>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ pageParam }) =>
        () =>
          getAudit(pageParam),
    }),
  }),
});
