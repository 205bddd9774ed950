import { IdParams } from '../../protocol/fields';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { declineOffer } from './refuse';

/** Accepting starts a session, so that route is in `sessions/`. */
export function offerRoutes(api: Api, { desk }: Context): void {
  api.post(
    '/offers/:id/decline',
    {
      config: { access: 'agent' },
      schema: {
        operationId: 'declineOffer',
        summary: 'Decline a call, transfer or invitation',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        declineOffer(change, id, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
