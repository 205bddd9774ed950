import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { IdParams, SlugParams } from '../../protocol/fields';
import {
  LinkRequest,
  NewRequest,
  Topics,
  VisitorPass,
} from '../../protocol/queue';
import { bearerToken, memberOf, ownerOf, staffOf } from '../base/http/access';
import { limitedAddress } from '../base/http/address';
import { type Api, exceptBody } from '../base/http/api';
import { parseInput } from '../base/http/refusals';
import type { Bearer } from '../base/principal';
import type { Context } from '../context';
import { getOrgBySlug } from '../desk/organisation';
import { closureOf } from '../hours/closure';
import { createRequest, reconnectVisitor } from './arrive';
import { arriveByLink } from './byLink';
import { removeWaitingCall, visitorLeaves } from './leave';
import { revokeLink } from './revokeLink';

function isSupervisorOf(orgId: string, caller: Bearer | null): boolean {
  return (
    caller?.kind === 'agent' &&
    caller.role === 'supervisor' &&
    caller.orgId === orgId
  );
}

/** Checked as the one kind or the other, so that a refusal names the field at fault. */
function readRequest(body: unknown): LinkRequest | NewRequest {
  return Object.hasOwn(Object(body), 'link')
    ? parseInput(LinkRequest, body)
    : parseInput(NewRequest, body);
}

export function callerRoutes(api: Api, context: Context): void {
  const { db, desk, clock } = context;

  api.get(
    '/orgs/:slug/topics',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listTopics',
        summary: 'The topics that a customer can call about',
        params: SlugParams,
        response: { 200: Topics },
      },
    },
    async request => {
      const org = await getOrgBySlug(db, request.params.slug);
      const skills = await db
        .selectFrom('skills')
        .select(['id', 'name', 'hours'])
        .where('orgId', '=', org.id)
        .where('active', '=', 1)
        .orderBy('nameKey')
        .execute();
      const items = skills.map(skill => ({
        ...skill,
        closed: closureOf(org, skill, clock.now()),
      }));
      return { organisationName: org.name, items };
    },
  );

  api.post(
    '/orgs/:slug/requests',
    {
      config: { access: 'public' },
      validatorCompiler: exceptBody,
      schema: {
        operationId: 'joinQueue',
        summary:
          "Join the queue, by name or by personal link; a priority needs a supervisor's token",
        params: SlugParams,
        body: z.union([LinkRequest, NewRequest]),
        response: { 201: VisitorPass },
      },
    },
    async (request, reply) => {
      const org = await getOrgBySlug(db, request.params.slug);
      const body = readRequest(request.body);
      if ('link' in body) {
        const pass = await desk.run(org.id, change =>
          arriveByLink(change, body),
        );
        return reply.status(201).send(pass);
      }
      if (bearerToken(request) && !request.principal) {
        throw new Refusal('unauthenticated');
      }
      const trusted = isSupervisorOf(org.id, request.principal);
      if (body.priority && !trusted) {
        throw new Refusal('priority_forbidden');
      }
      const address = trusted ? null : limitedAddress(request.ip);
      const pass = await desk.run(org.id, change =>
        createRequest(change, body, address && context.salt.hash(address)),
      );
      return reply.status(201).send(pass);
    },
  );

  api.delete(
    '/requests/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'cancelRequest',
        summary: 'Leave, at any stage; for a supervisor, remove a waiting call',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const caller = memberOf(request);
      const removes = isSupervisorOf(caller.orgId, caller);
      const { orgId } = removes ? caller : ownerOf(request);
      const command = removes ? removeWaitingCall : visitorLeaves;
      await desk.run(orgId, change => command(change, request.params.id));
      return reply.status(204).send();
    },
  );

  api.delete(
    '/links/:id',
    {
      config: { access: 'supervisorOrKey', audit: false },
      schema: {
        operationId: 'revokeLink',
        summary: 'Revoke a personal link, and end any wait by it',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await desk.run(staffOf(request).orgId, change =>
        revokeLink(change, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  api.post(
    '/requests/:id/reconnect',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'reconnectRequest',
        summary: 'Return to a call that dropped, or queue again',
        params: IdParams,
      },
    },
    async (request, reply) => {
      const { id, orgId } = ownerOf(request);
      await desk.run(orgId, change => reconnectVisitor(change, id));
      return reply.status(204).send();
    },
  );
}
