import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { IdParams } from '../../protocol/fields';
import { NewRequest, Topics, VisitorPass } from '../../protocol/queue';
import { identify } from '../accounts/identify';
import { maybeRow } from '../base/db/prepared';
import { bearerToken, memberOf } from '../base/http/access';
import { limitedAddress } from '../base/http/address';
import type { Api } from '../base/http/api';
import type { Principal } from '../base/principal';
import type { Context } from '../context';
import { createRequest, reconnectVisitor } from './arrive';
import { visitorLeaves } from './leave';

const SlugParams = z.object({
  slug: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.regex(/^[a-z0-9-]{1,64}$/, 'unknown_organisation'),
    ),
});

const findOrganisation = maybeRow((db, slug: string) =>
  db
    .selectFrom('organisations')
    .select(['id', 'name'])
    .where('slug', '=', slug),
);

/** A visitor's token is good for their own request alone. */
function ownerOf(
  request: FastifyRequest & { params: { id: string } },
): Principal {
  const principal = memberOf(request);
  if (principal.kind !== 'visitor' || principal.id !== request.params.id) {
    throw new Refusal('forbidden');
  }
  return principal;
}

export function visitorRoutes(api: Api, context: Context): void {
  const { db, desk } = context;

  async function getOrganisation(
    slug: string,
  ): Promise<{ id: string; name: string }> {
    const org = await findOrganisation(db, slug);
    if (!org) {
      throw new Refusal('unknown_organisation');
    }
    return org;
  }

  async function comesFromSupervisor(
    request: FastifyRequest,
    orgId: string,
  ): Promise<boolean> {
    const token = bearerToken(request);
    const principal = token ? await identify(context, token) : null;
    return (
      principal?.kind === 'agent' &&
      principal.role === 'supervisor' &&
      principal.orgId === orgId
    );
  }

  api.get(
    '/orgs/:slug/topics',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The topics that a customer can call about',
        params: SlugParams,
        response: { 200: Topics },
      },
    },
    async request => {
      const org = await getOrganisation(request.params.slug);
      const items = await db
        .selectFrom('skills')
        .select(['id', 'name'])
        .where('orgId', '=', org.id)
        .where('active', '=', 1)
        .orderBy('nameKey')
        .execute();
      return { organisationName: org.name, items };
    },
  );

  api.post(
    '/orgs/:slug/requests',
    {
      config: { access: 'public' },
      schema: {
        summary: "Join the queue; a priority needs a supervisor's token",
        params: SlugParams,
        body: NewRequest,
        response: { 201: VisitorPass },
      },
    },
    async (request, reply) => {
      const org = await getOrganisation(request.params.slug);
      const trusted = await comesFromSupervisor(request, org.id);
      if (request.body.priority && !trusted) {
        throw new Refusal('priority_forbidden');
      }
      const address = trusted ? null : limitedAddress(request.ip);
      const pass = await desk.run(org.id, change =>
        createRequest(
          change,
          request.body,
          address && context.salt.hash(address),
        ),
      );
      return reply.status(201).send(pass);
    },
  );

  for (const [method, url, summary, command] of [
    ['DELETE', '/requests/:id', 'Leave, at any stage', visitorLeaves],
    [
      'POST',
      '/requests/:id/reconnect',
      'Queue again after a failed call',
      reconnectVisitor,
    ],
  ] as const) {
    api.route({
      method,
      url,
      config: { access: 'member' },
      schema: { summary, params: IdParams },
      async handler(request, reply) {
        const { id, orgId } = ownerOf(request);
        await desk.run(orgId, change => command(change, id));
        return reply.status(204).send();
      },
    });
  }
}
