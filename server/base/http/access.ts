import type { FastifyRequest, RouteOptions } from 'fastify';
import { type ErrorCode, Refusal } from '../../../protocol/errors';
import type {
  AgentPrincipal,
  Bearer,
  Identify,
  Principal,
  Staff,
} from '../principal';
import type { Services } from '../services';
import type { Api } from './api';
import { assertShallow } from './nesting';
import { assertOwnOrigin } from './origin';
import { resolveAddress } from './proxy';

/** Who may call a route. `member` is any agent, customer or guest. Ownership is the route's to check. */
export type Access =
  | 'public'
  | 'member'
  | 'agent'
  | 'supervisor'
  | 'agentOrKey'
  | 'supervisorOrKey';

const ADMITTED = {
  member: ['visitor', 'agent', 'supervisor'],
  agent: ['agent', 'supervisor'],
  supervisor: ['supervisor'],
  agentOrKey: ['agent', 'supervisor', 'key'],
  supervisorOrKey: ['supervisor', 'key'],
};

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    principal: Bearer | null;
  }
}

/** For an `onRoute` hook: open to anyone, and left out of OpenAPI. */
export function asPublicPage(route: RouteOptions): void {
  route.config = { ...route.config, access: 'public' };
  route.schema = { ...route.schema, hide: true };
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function bearerOf({ principal }: FastifyRequest): Bearer {
  if (!principal) {
    throw new Refusal('unauthenticated');
  }
  return principal;
}

export function memberOf(request: FastifyRequest): Principal {
  const principal = bearerOf(request);
  if (principal.kind === 'key') {
    throw new Refusal('forbidden');
  }
  return principal;
}

/** For a route that admits API keys. */
export function staffOf(request: FastifyRequest): Staff {
  const principal = bearerOf(request);
  return principal.kind === 'key' ? principal : agentOf(request);
}

export function agentOf(request: FastifyRequest): AgentPrincipal {
  const principal = memberOf(request);
  if (principal.kind !== 'agent') {
    throw new Refusal('forbidden');
  }
  return principal;
}

/** A visitor's token is good for their own request alone. */
export function ownerOf(
  request: FastifyRequest & { params: { id: string } },
): Principal {
  const principal = memberOf(request);
  if (principal.kind !== 'visitor' || principal.id !== request.params.id) {
    throw new Refusal('forbidden');
  }
  return principal;
}

/** A route that states none is for supervisors. */
function accessOf({ is404, routeOptions }: FastifyRequest): Access {
  return is404 ? 'public' : routeOptions.config.access ?? 'supervisor';
}

/** Who bears the request's token, or why nobody does. */
async function callerOf(
  request: FastifyRequest,
  identify: Identify,
): Promise<Bearer | ErrorCode> {
  const token = bearerToken(request);
  try {
    return token ? await identify(token) : 'unauthenticated';
  } catch (error) {
    if (error instanceof Refusal) {
      return error.code;
    }
    throw error;
  }
}

/** Sets the request's principal, and says why the route is not for them, if it is not. */
async function judge(
  request: FastifyRequest,
  identify: Identify,
): Promise<Refusal | null> {
  const caller = await callerOf(request, identify);
  request.principal = typeof caller === 'string' ? null : caller;
  const access = accessOf(request);
  if (access === 'public') {
    return null;
  }
  if (typeof caller === 'string') {
    return new Refusal(caller);
  }
  const role = caller.kind === 'agent' ? caller.role : caller.kind;
  return ADMITTED[access].includes(role) ? null : new Refusal('forbidden');
}

/** Checks each request's origin and rate, and its route's `config.access`. */
export function guardRoutes(
  api: Api,
  { config, rates }: Services,
  identify: Identify,
): void {
  api.decorateRequest('principal', null);

  api.addHook('onRequest', async request => {
    // A load balancer's own health check forwards nobody.
    if (request.routeOptions.url !== '/healthz') {
      resolveAddress(request.raw, config);
    }
    const writes = !['GET', 'HEAD'].includes(request.method);
    if (writes) {
      assertOwnOrigin(config.publicUrl, request.headers);
    }
    const refusal = await judge(request, identify);
    rates.countRequest(request.ip, request.principal);
    if (refusal) {
      throw refusal;
    }
    if (
      writes &&
      accessOf(request) === 'public' &&
      request.principal?.kind !== 'agent'
    ) {
      rates.count('anonymousWrites', request.ip);
    }
  });

  api.addHook('preValidation', async request => {
    assertShallow(request.body);
    // A body can be held back for minutes, until after its sender has been signed out or demoted.
    const refusal =
      request.body !== undefined && (await judge(request, identify));
    if (refusal) {
      throw refusal;
    }
  });
}
