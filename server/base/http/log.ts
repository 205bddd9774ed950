import type { FastifyError, FastifyServerOptions } from 'fastify';
import type { BaseConfig } from '../config';
import type { Api } from './api';

export function loggerOptions({
  logLevel,
}: BaseConfig): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      // Only these: a database error's other fields quote the row, and an HTTP client's the request.
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
      }),
      req: ({ method }) => ({ method }),
    },
  };
}

/** One line for each request. It names the route, since an address can hold a code or a search. */
export function logRequests(api: Api): void {
  api.addHook('onResponse', async (request, reply) => {
    const route = request.routeOptions.url;
    request.log[route === '/healthz' ? 'debug' : 'info'](
      {
        method: request.method,
        route,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        caller: request.principal?.id,
      },
      'request',
    );
  });
}
