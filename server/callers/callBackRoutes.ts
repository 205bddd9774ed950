import { IdParams, SlugParams } from '../../protocol/fields';
import { CallBack, NewCallBack, ReturnedCall } from '../../protocol/followUps';
import { VisitorPass } from '../../protocol/queue';
import { LinkCode, LinkPreview } from '../../protocol/sessions';
import { ownerOf } from '../base/http/access';
import { limitedAddress } from '../base/http/address';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { getOrgBySlug } from '../desk/organisation';
import { getInvitationByCode } from '../invitations/links';
import { callBackNewcomer, callBackVisitor } from './callBack';
import { getMissedCall, returnCall } from './returnCall';

/** Either side calls the other back. */
export function callBackRoutes(api: Api, context: Context): void {
  const { db, desk, clock, salt } = context;
  const config = { access: 'public' } as const;

  function originOf(orgId: string, ip: string): string | null {
    const address = limitedAddress(ip);
    return address && salt.hash(`${orgId} ${address}`);
  }

  api.post(
    '/requests/:id/callback',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'swapWaitForCallBack',
        summary: 'Leave the queue, and ask to be called back',
        params: IdParams,
        body: CallBack,
      },
    },
    async (request, reply) => {
      const { id, orgId } = ownerOf(request);
      const origin = originOf(orgId, request.ip);
      await desk.run(orgId, change =>
        callBackVisitor(change, id, request.body.callAddress, origin),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/orgs/:slug/callbacks',
    {
      config,
      schema: {
        operationId: 'askForCallBack',
        summary: 'Ask to be called back, without joining the queue',
        params: SlugParams,
        body: NewCallBack,
      },
    },
    async (request, reply) => {
      const { id } = await getOrgBySlug(db, request.params.slug);
      await desk.run(id, change =>
        callBackNewcomer(change, request.body, originOf(id, request.ip)),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/invitations/missed',
    {
      config,
      schema: {
        operationId: 'previewMissedCall',
        summary: 'Whose call a link missed, if it can be returned',
        body: LinkCode,
        response: { 200: LinkPreview },
      },
    },
    request => getMissedCall(db, request.body.code, clock.now()),
  );

  api.post(
    '/invitations/return',
    {
      config,
      schema: {
        operationId: 'returnMissedCall',
        summary: 'Return a missed call: join the queue for its agent',
        body: ReturnedCall,
        response: { 201: VisitorPass },
      },
    },
    async (request, reply) => {
      const { orgId } = await getInvitationByCode(db, request.body.code);
      const pass = await desk.run(orgId, change =>
        returnCall(change, request.body),
      );
      return reply.status(201).send(pass);
    },
  );
}
