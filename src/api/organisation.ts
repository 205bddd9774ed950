import type {
  OrganisationChange,
  OrganisationProfile,
} from '../../protocol/organisation';
import type { PickedFile } from '../platform/files/types';
import { http } from './client';
import { queries } from './queries';
import { upload } from './upload';

/** GET /organisation */
async function getOrganisation(): Promise<OrganisationProfile> {
  return (await http.get('/organisation')).data;
}

/** PUT /organisation */
export async function putOrganisation(
  change: OrganisationChange,
): Promise<void> {
  await http.put('/organisation', change);
}

/** POST /organisation/logo */
export async function postLogo(file: PickedFile): Promise<void> {
  await upload('/organisation/logo', file);
}

/** DELETE /organisation/logo */
export async function deleteLogo(): Promise<void> {
  await http.delete('/organisation/logo');
}

export const { useOrganisationQuery } = queries.injectEndpoints({
  endpoints: build => ({
    organisation: build.query<OrganisationProfile, void>({
      query: () => getOrganisation,
      providesTags: ['Organisation'],
    }),
  }),
});
