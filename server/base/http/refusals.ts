import type {
  FastifyBaseLogger,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { isErrorCode, Refusal } from '../../../protocol/errors';
import type { BaseConfig } from '../config';
import { isDiskFull } from '../db/disk';
import { errorBody, errorText } from '../i18n';
import type { Api } from './api';
import { HTML } from './html';
import { pagePolicy } from './page';
import { RATE_WINDOW_SECONDS } from './rates';
import { refusalPage } from './refusalPage';

declare module 'fastify' {
  interface FastifyInstance extends Pick<BaseConfig, 'problemTexts'> {}
}

z.config(z.locales.en());

function invalid(field: string, message = 'Invalid input'): Refusal {
  return isErrorCode(message)
    ? new Refusal(message)
    : new Refusal('invalid_input', field ? `${field}: ${message}` : message);
}

/** Parses input, or refuses it by naming its first fault. */
export function parseInput<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw invalid(issue?.path.join('.') ?? '', issue?.message);
}

/** What to tell the caller about any error. An unexpected one is logged and not described. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalid(
      issue?.instancePath.slice(1).replaceAll('/', '.') ?? '',
      issue?.message,
    );
  }
  if (isDiskFull(error)) {
    log.error({ err: error }, 'the disk is full');
    return new Refusal('disk_full');
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    return new Refusal('too_large');
  }
  if (statusCode < 500) {
    return new Refusal('invalid_input', message);
  }
  log.error({ err: error }, 'unexpected error');
  return new Refusal('internal');
}

export function sendRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalFor(error, request.log);
  if (refusal.code === 'rate_limited' || refusal.code === 'busy') {
    reply.header('retry-after', RATE_WINDOW_SECONDS);
  }
  if (refusal.code === 'proxy_hides_caller') {
    request.log.error(errorText(refusal.code));
  }
  reply.status(refusal.status);
  return request.headers.accept?.startsWith('text/html')
    ? reply
        .type(HTML)
        .header('content-security-policy', pagePolicy)
        .send(
          refusalPage(
            refusal,
            request.server.problemTexts,
            request.headers['accept-language'],
          ),
        )
    : reply.send(errorBody(refusal));
}

export function answerErrors(api: Api): void {
  api.setErrorHandler(sendRefusal);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}
