import * as z from 'zod/mini';
import { Id, IdParams } from '../../protocol/fields';
import { Leave, NewOutboundCall, Session } from '../../protocol/sessions';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { sendLink } from '../invitations/links';
import { runFromSeat } from '../seats/seated';
import { acceptOffer } from './accept';
import { endOwnPart, removeParticipant } from './leave';
import { dial } from './outbound';

export function sessionRoutes(api: Api, context: Context): void {
  const { desk } = context;
  const config = { access: 'agent' } as const;

  api.post(
    '/offers/:id/accept',
    {
      config,
      schema: {
        operationId: 'acceptOffer',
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
    '/calls/outbound',
    {
      config,
      schema: {
        operationId: 'placeCall',
        summary: 'Call a colleague, a contact or a follow-up',
        body: NewOutboundCall,
        response: { 201: Session },
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      const dialled = await desk.run(orgId, change =>
        dial(change, id, request.body),
      );
      sendLink(context, dialled, dialled.language);
      return reply.status(201).send(dialled.session);
    },
  );

  api.post(
    '/sessions/:id/leave',
    {
      config,
      schema: {
        operationId: 'leaveCall',
        summary: 'End your part in a call',
        params: IdParams,
        body: Leave,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        endOwnPart(change, id, request.params.id, request.body ?? {}),
      );
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:id/participants/:participantId',
    {
      config,
      schema: {
        operationId: 'removeParticipant',
        summary: 'Remove a guest, or let a consulted colleague go',
        params: z.extend(IdParams, { participantId: Id }),
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, (change, seat) =>
        removeParticipant(change, seat, request.params.participantId),
      );
      return reply.status(204).send();
    },
  );
}
