import { IdParams, pageOf } from '../../protocol/fields';
import { FollowUp, FollowUpsQuery } from '../../protocol/followUps';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { dismissFollowUp } from './attempts';
import { listFollowUps } from './views';

export function followUpRoutes(api: Api, { db, desk }: Context): void {
  const config = { access: 'agent' } as const;

  api.get(
    '/followups',
    {
      config,
      schema: {
        operationId: 'listFollowUps',
        summary: 'The open follow-ups of you and your skills, soonest first',
        querystring: FollowUpsQuery,
        response: { 200: pageOf(FollowUp) },
      },
    },
    request => listFollowUps(db, agentOf(request), request.query),
  );

  api.delete(
    '/followups/:id',
    {
      config,
      schema: {
        operationId: 'closeFollowUp',
        summary: 'Close a follow-up without a call',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        dismissFollowUp(change, id, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
