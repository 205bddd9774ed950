import { SlugParams } from '../../protocol/fields';
import {
  OrganisationChange,
  OrganisationProfile,
} from '../../protocol/organisation';
import { runAudited } from '../audit/audited';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { changeProfile, readProfile } from './profile';

export function organisationRoutes(api: Api, { db, desk }: Context): void {
  const response = { 200: OrganisationProfile };

  api.get(
    '/orgs/:slug',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getPublicOrganisation',
        summary: "What an organisation's page shows of it",
        params: SlugParams,
        response,
      },
    },
    request => readProfile(db, 'slug', request.params.slug),
  );

  api.get(
    '/organisation',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'getOrganisation',
        summary: "Your organisation's name, logo, time zone and privacy link",
        response,
      },
    },
    request => readProfile(db, 'id', agentOf(request).orgId),
  );

  api.put(
    '/organisation',
    {
      config: { access: 'supervisor', audit: 'organisation.changed' },
      schema: {
        operationId: 'updateOrganisation',
        summary: 'Change its name, time zone or privacy link',
        body: OrganisationChange,
        response,
      },
    },
    request =>
      runAudited(desk, request, change => changeProfile(change, request.body)),
  );
}
