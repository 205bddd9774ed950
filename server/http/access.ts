import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../protocol/errors';
import { identify } from '../auth/identify';
import type { AgentPrincipal, Principal } from '../auth/principal';
import type { Context } from '../context';
import type { Api } from './api';

/** Who may call a route. `member` is any agent, customer or guest. Ownership is the route's to check. */
export type Access = 'public' | 'member' | 'agent' | 'supervisor';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function memberOf({ principal }: FastifyRequest): Principal {
  if (!principal) {
    throw new Refusal('unauthenticated');
  }
  return principal;
}

export function agentOf(request: FastifyRequest): AgentPrincipal {
  const principal = memberOf(request);
  if (principal.kind !== 'agent') {
    throw new Refusal('forbidden');
  }
  return principal;
}

/** Checks each route's `config.access`. A route that states none is for supervisors. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('principal', null);
  api.addHook('onRequest', async request => {
    const { access = 'supervisor' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = bearerToken(request);
    if (!token) {
      throw new Refusal('unauthenticated');
    }
    request.principal = await identify(context, token);
    if (
      access !== 'member' &&
      agentOf(request).role !== 'supervisor' &&
      access === 'supervisor'
    ) {
      throw new Refusal('forbidden');
    }
  });
}
