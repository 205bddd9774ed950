import type { ReactElement } from 'react';
import { useOrganisationQuery } from '../../api/organisation';
import { FormScroll, NotYetLoaded, RowGroup, Screen } from '../kit';
import { PrivacyRows } from '../privacy/PrivacyRows';
import { HoursRows } from './HoursRows';
import { LogoRow } from './LogoRow';
import { ProfileRow } from './ProfileRow';

export function OrganisationTab(): ReactElement {
  const { data: profile, error, refetch } = useOrganisationQuery();
  if (!profile) {
    return <NotYetLoaded error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <FormScroll>
        <RowGroup>
          <ProfileRow profile={profile} field="name" />
          <LogoRow profile={profile} />
          <ProfileRow profile={profile} field="timeZone" />
          <ProfileRow profile={profile} field="privacyUrl" />
        </RowGroup>
        <HoursRows timeZone={profile.timeZone} />
        <PrivacyRows />
      </FormScroll>
    </Screen>
  );
}
