import * as z from 'zod/mini';
import { Id, IdParams } from '../../protocol/fields';
import { VisitorPass } from '../../protocol/queue';
import {
  Invitation,
  LinkCode,
  LinkPreview,
  NewInvitation,
  Redemption,
} from '../../protocol/sessions';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { runFromSeat } from '../seats/seated';
import { cancelInvitation } from './end';
import { invite } from './invite';
import {
  getInvitationByCode,
  getOpenInvitation,
  redeemLink,
  sendLink,
} from './links';

export function invitationRoutes(api: Api, context: Context): void {
  const { db, desk, clock } = context;
  const config = { access: 'agent' } as const;

  api.post(
    '/sessions/:id/invite',
    {
      config,
      schema: {
        operationId: 'invite',
        summary: 'Invite a colleague, a contact or someone by name',
        params: IdParams,
        body: NewInvitation,
        response: { 201: Invitation },
      },
    },
    async (request, reply) => {
      const issued = await runFromSeat(desk, request, (change, seat) =>
        invite(change, seat, request.body),
      );
      sendLink(context, issued, request.body.language);
      return reply.status(201).send(issued.invitation);
    },
  );

  api.delete(
    '/sessions/:id/invitations/:invitationId',
    {
      config,
      schema: {
        operationId: 'cancelInvitation',
        summary: 'Cancel an invitation',
        params: z.extend(IdParams, { invitationId: Id }),
      },
    },
    async (request, reply) => {
      await runFromSeat(desk, request, (change, seat) =>
        cancelInvitation(change, seat, request.params.invitationId),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/invitations/preview',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'previewInvitation',
        summary: 'What a link is for, without using it up',
        body: LinkCode,
        response: { 200: LinkPreview },
      },
    },
    request => getOpenInvitation(db, request.body.code, clock.now()),
  );

  api.post(
    '/invitations/redeem',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'redeemInvitation',
        summary: 'Join with a link, which holds one person at a time',
        body: Redemption,
        response: { 201: VisitorPass },
      },
    },
    async (request, reply) => {
      const { orgId } = await getInvitationByCode(db, request.body.code);
      return reply
        .status(201)
        .send(
          await desk.run(orgId, change => redeemLink(change, request.body)),
        );
    },
  );
}
