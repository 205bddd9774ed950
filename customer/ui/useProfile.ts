import { useEffect, useState } from 'preact/hooks';
import type { OrganisationProfile } from '../../protocol/organisation';
import { readAddress } from '../address';
import { request } from '../http';

let asked: Promise<OrganisationProfile | undefined> | undefined;
let known: OrganisationProfile | undefined;

/** No call waits for it. After a failure, the next screen asks again. */
async function ask(): Promise<OrganisationProfile | undefined> {
  const path = `/orgs/${readAddress(location.href).slug}`;
  known = await request<OrganisationProfile>('GET', path).catch(
    () => (asked = undefined),
  );
  return known;
}

/** The logo and privacy link of the organisation, once the page knows that there is one. */
export function useProfile(
  organisation: string | undefined,
): OrganisationProfile | undefined {
  const [profile, setProfile] = useState(known);
  useEffect(() => {
    if (organisation) {
      void (asked ??= ask()).then(setProfile);
    }
  }, [organisation]);
  return profile;
}
