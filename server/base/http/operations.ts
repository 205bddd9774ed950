import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Services } from '../services';
import { version } from '../version';
import type { Api } from './api';

/** JSON, whatever else its route produces. */
const errorReply = {
  content: {
    'application/json': {
      schema: z.object({ code: z.string(), message: z.string() }),
    },
  },
};

type Operation = { operationId: string; requestBody?: { required: boolean } };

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
  webhooks: Record<string, object>,
): Promise<void> {
  const withOptionalBody = new Set<string | undefined>();
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Video Desk', version },
      servers: [{ url: config.publicUrl }],
      webhooks,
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
      if (
        schema.body &&
        z.safeParse(schema.body as z.ZodMiniType, null).success
      ) {
        withOptionalBody.add(schema.operationId);
      }
      return jsonSchemaTransform({
        ...input,
        schema: {
          ...schema,
          description: [CALLERS[access], description].join(' ').trim(),
          security: access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(response as object), default: errorReply },
        },
      });
    },
    // The plugin calls every body required.
    transformObject(document) {
      const { openapiObject } = document as {
        openapiObject: { paths: Record<string, Record<string, Operation>> };
      };
      const operations = Object.values(openapiObject.paths).flatMap(
        Object.values<Operation>,
      );
      for (const { operationId, requestBody } of operations) {
        if (requestBody && withOptionalBody.has(operationId)) {
          requestBody.required = false;
        }
      }
      return openapiObject as object;
    },
  });
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    () => api.swagger(),
  );
}
