import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../protocol/errors';
import { identify } from '../auth/identify';
import type { AgentPrincipal, Principal } from '../auth/principal';
import type { Context } from '../context';
import type { Api } from './api';
import { assertShallow } from './nesting';
import { assertOwnOrigin } from './origin';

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

/** The caller, if the request bears a token that is good. */
async function callerOf(
  request: FastifyRequest,
  context: Context,
): Promise<Principal | Refusal> {
  const token = bearerToken(request);
  try {
    return token
      ? await identify(context, token)
      : new Refusal('unauthenticated');
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

/** Checks each request's origin and rate, and its route's `config.access`: supervisors, if it states none. */
export function guardRoutes(api: Api, context: Context): void {
  const { config, rates } = context;
  api.decorateRequest('principal', null);

  api.addHook('onRequest', async request => {
    const { access = 'supervisor' } = request.routeOptions.config;
    const writes = !['GET', 'HEAD'].includes(request.method);
    if (writes) {
      assertOwnOrigin(config.publicUrl, request.headers);
    }
    const caller = await callerOf(request, context);
    request.principal = caller instanceof Refusal ? null : caller;
    rates.countRequest(request.ip, request.principal);

    if (access === 'public' || request.is404) {
      if (writes && request.principal?.kind !== 'agent') {
        rates.count('anonymousWrites', request.ip);
      }
    } else if (caller instanceof Refusal) {
      throw caller;
    } else if (
      access !== 'member' &&
      agentOf(request).role !== 'supervisor' &&
      access === 'supervisor'
    ) {
      throw new Refusal('forbidden');
    }
  });

  api.addHook('preValidation', async request => assertShallow(request.body));
}
