import { AuditEntry } from '../../protocol/audit';
import { pageOf, PageQuery } from '../../protocol/fields';
import { staffOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { listAuditEntries } from './entries';

export function auditRoutes(api: Api, { db }: Context): void {
  api.get(
    '/audit',
    {
      config: { access: 'supervisorOrKey' },
      schema: {
        operationId: 'listAuditEntries',
        summary:
          'Who changed accounts or settings, and who exported, erased or joined',
        querystring: PageQuery,
        response: { 200: pageOf(AuditEntry) },
      },
    },
    request => listAuditEntries(db, staffOf(request).orgId, request.query),
  );
}
