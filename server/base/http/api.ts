import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifySchemaCompiler,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type * as z from 'zod/mini';
import type { BaseConfig } from '../config';
import { loggerOptions } from './log';
import { sendRefusal } from './refusals';

export const MAX_BODY_BYTES = 64 * 1024;

/** Fastify, with requests and replies typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Leaves the body for the route to check: an upload has yet to arrive, and a union's fault names no field. */
export const exceptBody: FastifySchemaCompiler<unknown> = route =>
  route.httpPart === 'body'
    ? () => true
    : validatorCompiler({ ...route, schema: route.schema as z.ZodMiniType });

export function createApi(config: BaseConfig): Api {
  const api = Fastify({
    logger: loggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for the largest upload from a phone.
    requestTimeout: 5 * 60 * 1000,
    http: { headersTimeout: 15_000, connectionsCheckingInterval: 5000 },
    forceCloseConnections: true,
    frameworkErrors: sendRefusal,
  }).withTypeProvider<ZodTypeProvider>();
  api.decorate('problemTexts', config.problemTexts);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  return api;
}
