import { Refusal } from '../../protocol/errors';
import { IdParams, pageOf, PageQuery } from '../../protocol/fields';
import { CallRequest } from '../../protocol/queue';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { readQueue, readRequest } from './views';

export function queueRoutes(api: Api, { db }: Context): void {
  const config = { access: 'agent' } as const;

  api.get(
    '/queue',
    {
      config,
      schema: {
        summary: 'The calls waiting for your skills',
        querystring: PageQuery,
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
        summary: 'One request, in any state',
        params: IdParams,
        response: { 200: CallRequest },
      },
    },
    async request => {
      const found = await readRequest(
        db,
        agentOf(request).orgId,
        request.params.id,
      );
      if (!found) {
        throw new Refusal('not_found');
      }
      return found;
    },
  );
}
