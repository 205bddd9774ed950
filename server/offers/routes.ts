import { IdParams } from '../../protocol/fields';
import { Session } from '../../protocol/sessions';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { acceptOffer } from './accept';
import { declineOffer } from './refuse';

export function offerRoutes(api: Api, { desk }: Context): void {
  const config = { access: 'agent' } as const;

  api.post(
    '/offers/:id/accept',
    {
      config,
      schema: {
        summary: 'Answer a call, transfer or invitation',
        params: IdParams,
        response: { 200: Session },
      },
    },
    request => {
      const { id, orgId } = agentOf(request);
      return desk.run(orgId, change =>
        acceptOffer(change, id, request.params.id),
      );
    },
  );

  api.post(
    '/offers/:id/decline',
    {
      config,
      schema: {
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
