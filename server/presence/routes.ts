import { AfterWrapUpChange, Me, StatusChange } from '../../protocol/agents';
import { readMe } from '../agents/views';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { chooseAfterWrapUp, chooseStatus } from './status';

export function agentRoutes(api: Api, { db, desk }: Context): void {
  const config = { access: 'agent' } as const;
  const response = { 200: Me };

  api.get(
    '/me',
    {
      config,
      schema: {
        operationId: 'getMe',
        summary: 'The signed-in agent',
        response,
      },
    },
    request => readMe(db, agentOf(request).id),
  );

  api.put(
    '/agents/me/status',
    {
      config,
      schema: {
        operationId: 'setStatus',
        summary: 'Set your status',
        body: StatusChange,
        response,
      },
    },
    async request => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change => chooseStatus(change, id, request.body));
      return readMe(db, id);
    },
  );

  api.put(
    '/agents/me/after-wrap-up',
    {
      config,
      schema: {
        operationId: 'setStatusAfterWrapUp',
        summary: 'Choose the status that follows this wrap-up',
        body: AfterWrapUpChange,
        response,
      },
    },
    async request => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        chooseAfterWrapUp(change, id, request.body.status),
      );
      return readMe(db, id);
    },
  );
}
