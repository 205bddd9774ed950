import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';
import { startSite } from '../../cobrowse/testing/site';

type Delivery = { headers: Record<string, string>; body: string };

/** Another system on loopback, for the running test alone. Change `answer` to make it misbehave. */
export async function startReceiver() {
  const deliveries: Delivery[] = [];
  const site = await startSite(async (request, response) => {
    const body = await text(request);
    if (request.method === 'POST') {
      deliveries.push({ headers: request.headers as never, body });
    }
    receiver.answer(response);
  });
  onTestFinished(site.close);
  const receiver = {
    site,
    deliveries,
    url: `${site.origin}/events`,
    answer: (response: ServerResponse): unknown => response.end(),
    ids: () => deliveries.map(({ headers }) => headers['webhook-id']),
    /** The events, as the standard's own library accepts them. */
    verified: (secret: string): any[] =>
      deliveries.map(({ body, headers }) =>
        new Webhook(secret).verify(body, headers),
      ),
  };
  return receiver;
}

export const status =
  (code: number, headers = {}) =>
  (response: ServerResponse) =>
    response.writeHead(code, headers).end();

export const silence = () => {};
