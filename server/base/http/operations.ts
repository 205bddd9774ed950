import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Services } from '../services';
import { version } from '../version';
import type { Api } from './api';

const ErrorReply = z.object({ code: z.string(), message: z.string() });

const CALLERS = {
  public: 'Needs no token.',
  member: 'For agents, customers and guests.',
  agent: 'For agents.',
  supervisor: 'For supervisors.',
  agentOrKey: 'For agents and API keys.',
  supervisorOrKey: 'For supervisors and API keys.',
};

/** OpenAPI, made from the schemas of the routes that are added after this. */
export async function describeRoutes(
  api: Api,
  { config }: Services,
): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Video Desk', version },
      servers: [{ url: config.publicUrl }],
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(input) {
      const { access = 'supervisor' } = input.route.config ?? {};
      const {
        response = { '2XX': z.undefined() },
        description,
        ...schema
      } = input.schema ?? {};
      return jsonSchemaTransform({
        ...input,
        schema: {
          ...schema,
          description: [CALLERS[access], description].join(' ').trim(),
          security: access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(response as object), default: ErrorReply },
        },
      });
    },
  });
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    () => api.swagger(),
  );
}
