import { refusalIn } from '../client/refusals';
import { Refusal } from '../protocol/errors';
import { periods } from '../protocol/limits';

type Options = {
  token?: string;
  /** A form goes as it is, with no time limit; anything else goes as JSON. */
  body?: FormData | object;
};

/** Calls the server that served this page; rejects with a `Refusal`. */
export async function request<Reply = void>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  { token, body }: Options = {},
): Promise<Reply> {
  const upload = body instanceof FormData;
  const response = await fetch(path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && !upload && { 'content-type': 'application/json' }),
    },
    body: upload ? body : JSON.stringify(body),
    signal: upload ? null : AbortSignal.timeout(periods.requestTimeout),
  }).catch((error: Error) => {
    throw new Refusal(
      error.name === 'TimeoutError' ? 'timeout' : 'unreachable',
    );
  });
  if (response.status === 204) {
    return undefined as Reply;
  }
  const reply: unknown = await response.json().catch(() => null);
  if (!response.ok || reply === null) {
    throw refusalIn(response.status, reply);
  }
  return reply as Reply;
}
