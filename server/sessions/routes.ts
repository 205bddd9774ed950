import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { Id, IdParams } from '../../protocol/fields';
import { VisitorPass } from '../../protocol/queue';
import {
  Invitation,
  Leave,
  LinkCode,
  LinkPreview,
  Redemption,
  NewInvitation,
  NewOutboundCall,
  NewTransfer,
  Session,
  Transfer,
} from '../../protocol/sessions';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { ParticipantRow } from '../schema/tables/desk';
import { endOwnPart, removeGuest } from './commands';
import { cancelInvitation, invite } from './invitations';
import { getLink, getOpenLink, redeemLink, sendLink } from './links';
import { dial } from './outbound';
import { runSeated } from './seated';
import { cancelTransfer, startTransfer } from './transfers';

export function sessionRoutes(api: Api, context: Context): void {
  const { db, desk, clock } = context;
  const config = { access: 'agent' } as const;

  /** Runs a command for an agent who is seated in the session that the path names. */
  function fromSeat<Result>(
    request: FastifyRequest & { params: { id: string } },
    command: (change: Change, seat: ParticipantRow) => Promise<Result>,
  ): Promise<Result> {
    return runSeated(desk, agentOf(request), request.params.id, command);
  }

  api.post(
    '/calls/outbound',
    {
      config,
      schema: {
        summary: 'Call a colleague or a contact',
        body: NewOutboundCall,
        response: { 201: Session },
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      const dialled = await desk.run(orgId, change =>
        dial(change, id, request.body),
      );
      sendLink(context, dialled);
      return reply.status(201).send(dialled.session);
    },
  );

  api.post(
    '/sessions/:id/leave',
    {
      config,
      schema: {
        summary: 'End your part in a call',
        params: IdParams,
        body: Leave,
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      await desk.run(orgId, change =>
        endOwnPart(change, id, request.params.id, request.body?.reason),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/sessions/:id/transfer',
    {
      config,
      schema: {
        summary: 'Transfer to an agent or a skill',
        params: IdParams,
        body: NewTransfer,
        response: { 201: Transfer },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(
          await fromSeat(request, (change, seat) =>
            startTransfer(change, seat, request.body),
          ),
        ),
  );

  api.delete(
    '/sessions/:id/transfer',
    {
      config,
      schema: { summary: 'Cancel the pending transfer', params: IdParams },
    },
    async (request, reply) => {
      await fromSeat(request, cancelTransfer);
      return reply.status(204).send();
    },
  );

  api.post(
    '/sessions/:id/invite',
    {
      config,
      schema: {
        summary: 'Invite a colleague, a contact or someone by name',
        params: IdParams,
        body: NewInvitation,
        response: { 201: Invitation },
      },
    },
    async (request, reply) => {
      const issued = await fromSeat(request, (change, seat) =>
        invite(change, seat, request.body),
      );
      sendLink(context, issued);
      return reply.status(201).send(issued.invitation);
    },
  );

  api.delete(
    '/sessions/:id/invitations/:invitationId',
    {
      config,
      schema: {
        summary: 'Cancel an invitation',
        params: z.extend(IdParams, { invitationId: Id }),
      },
    },
    async (request, reply) => {
      await fromSeat(request, (change, seat) =>
        cancelInvitation(change, seat, request.params.invitationId),
      );
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:id/participants/:participantId',
    {
      config,
      schema: {
        summary: 'Remove a guest',
        params: z.extend(IdParams, { participantId: Id }),
      },
    },
    async (request, reply) => {
      await fromSeat(request, (change, seat) =>
        removeGuest(change, seat, request.params.participantId),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/invitations/preview',
    {
      config: { access: 'public' },
      schema: {
        summary: 'What a link is for, without using it up',
        body: LinkCode,
        response: { 200: LinkPreview },
      },
    },
    request => getOpenLink(db, request.body.code, clock.now()),
  );

  api.post(
    '/invitations/redeem',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Join with a link, once',
        body: Redemption,
        response: { 201: VisitorPass },
      },
    },
    async (request, reply) => {
      const { orgId } = await getLink(db, request.body.code);
      return reply
        .status(201)
        .send(
          await desk.run(orgId, change => redeemLink(change, request.body)),
        );
    },
  );
}
