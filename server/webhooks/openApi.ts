import * as z from 'zod/mini';
import {
  webhookBody,
  webhookData,
  type WebhookType,
} from '../../protocol/webhooks';

const HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

function describe(type: WebhookType): object {
  const schema = z.toJSONSchema(webhookBody(type), { io: 'input' });
  delete schema.$schema;
  return {
    post: {
      parameters: HEADERS.map(name => ({
        name,
        in: 'header',
        required: true,
        schema: { type: 'string' },
      })),
      requestBody: {
        required: true,
        content: { 'application/json': { schema } },
      },
      responses: { '2XX': { description: 'Taken. Anything else is retried.' } },
    },
  };
}

/** The `webhooks` of the OpenAPI file. */
export const describedWebhooks = Object.fromEntries(
  Object.keys(webhookData).map(type => [type, describe(type as WebhookType)]),
);
