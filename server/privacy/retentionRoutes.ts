import {
  Retention,
  RetentionPreview,
  RetentionQuery,
} from '../../protocol/privacy';
import { runAudited } from '../audit/audited';
import { updateRow } from '../base/db/rows';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { getOrg } from '../desk/organisation';
import { cutoffOf, previewRetention } from './retention';

export function retentionRoutes(api: Api, { db, desk, clock }: Context): void {
  const access = 'supervisor';

  api.get(
    '/organisation/retention',
    {
      config: { access },
      schema: {
        operationId: 'getRetention',
        summary: 'For how many days personal data is kept',
        response: { 200: Retention },
      },
    },
    async request => ({
      days: (await getOrg(db, agentOf(request).orgId)).retentionDays,
    }),
  );

  api.get(
    '/organisation/retention/preview',
    {
      config: { access },
      schema: {
        operationId: 'previewRetention',
        summary: 'What a retention period would erase now',
        querystring: RetentionQuery,
        response: { 200: RetentionPreview },
      },
    },
    request =>
      previewRetention(
        db,
        agentOf(request).orgId,
        cutoffOf({ retentionDays: request.query.days }, clock.now()),
      ),
  );

  api.put(
    '/organisation/retention',
    {
      config: { access, audit: 'organisation.changed' },
      schema: {
        operationId: 'setRetention',
        summary: 'Set the retention period, or with null keep everything',
        description: 'Erasing begins within a minute, and cannot be undone.',
        body: Retention,
        response: { 200: Retention },
      },
    },
    async request => {
      await runAudited(desk, request, ({ tx, org }) =>
        updateRow(tx, 'organisations', org.id, {
          retentionDays: request.body.days,
        }),
      );
      return request.body;
    },
  );
}
