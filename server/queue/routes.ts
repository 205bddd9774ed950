import { IdParams, pageOf } from '../../protocol/fields';
import { CallRequest, QueueQuery } from '../../protocol/queue';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { getRequestView, readQueue } from './views';

export function queueRoutes(api: Api, { db }: Context): void {
  const config = { access: 'agent' } as const;

  api.get(
    '/queue',
    {
      config,
      schema: {
        operationId: 'listQueue',
        summary: 'The calls waiting for your skills',
        querystring: QueueQuery,
        response: { 200: pageOf(CallRequest) },
      },
    },
    request => readQueue(db, agentOf(request), request.query),
  );

  api.get(
    '/requests/:id',
    {
      config,
      schema: {
        operationId: 'getRequest',
        summary: 'One request, in any state',
        params: IdParams,
        response: { 200: CallRequest },
      },
    },
    request => getRequestView(db, agentOf(request).orgId, request.params.id),
  );
}
