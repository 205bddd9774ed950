import type { HoursOverview, OpeningHours } from '../../protocol/hours';
import { http } from './client';
import { queries } from './queries';

/** GET /organisation/hours */
async function getHours(): Promise<HoursOverview> {
  return (await http.get('/organisation/hours')).data;
}

/** PUT /organisation/hours or /skills/{id}/hours, and DELETE for no hours of its own */
export async function saveHours(
  skillId: string | undefined,
  hours: OpeningHours | null,
): Promise<void> {
  const path = skillId ? `/skills/${skillId}/hours` : '/organisation/hours';
  await (hours ? http.put(path, hours) : http.delete(path));
}

export const { useHoursQuery } = queries.injectEndpoints({
  endpoints: build => ({
    hours: build.query<HoursOverview, void>({
      query: () => getHours,
      providesTags: ['Organisation', 'Skills'],
    }),
  }),
});
