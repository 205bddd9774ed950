import type { Languages } from '../../protocol/languages';
import { http } from './client';
import { queries } from './queries';

/** GET /languages */
async function getLanguages(): Promise<Languages['items']> {
  return (await http.get<Languages>('/languages')).data.items;
}

export const { useLanguagesQuery } = queries.injectEndpoints({
  endpoints: build => ({
    languages: build.query<Languages['items'], void>({
      query: () => getLanguages,
      // They change only with the server, and a ringing call should not wait for them.
      keepUnusedDataFor: Infinity,
    }),
  }),
});
