import { upload } from '../../content/testing/files';
import type { TestClient } from '../../testing/client';
import type { Sample } from './rows';

/** `code` is null when the server agreed. */
export type Answer = { code: string | null; text: string };

export async function sendRequest(
  client: TestClient,
  route: string,
  { params, query, body, file }: Sample,
): Promise<Answer> {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    new URLSearchParams({ '': params![name] }).toString().slice(1),
  );
  if (file) {
    const reply = await upload(client, path, file);
    return { code: reply.body.code ?? null, text: JSON.stringify(reply.body) };
  }
  const response = await fetch(
    `${client.url}${path}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        ...(client.token && { authorization: `Bearer ${client.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  return { code: response.ok ? null : JSON.parse(text).code, text };
}

/** Someone without a socket is answered by the handshake. */
export async function sendCommand(
  client: TestClient,
  name: string,
  { body = {} }: Sample,
): Promise<Answer> {
  try {
    if (!client.socket?.connected) {
      await client.connect({ token: client.token ?? '' });
    }
  } catch (refusal: any) {
    return { code: refusal.code, text: '' };
  }
  const reply = await client.ask(name, body);
  return { code: reply.code ?? null, text: JSON.stringify(reply) };
}
