import axios, { type AxiosError, type InternalAxiosRequestConfig } from 'axios';
import qs from 'qs';
import { refusalIn } from '../../client/refusals';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import { renewAccessToken } from '../platform/signIn/credentials';
import { SignInError } from '../platform/signIn/SignInError';
import { connectionLog } from '../utils/connectionLog';

type Bearer = { token: string; onExpired: () => void };
type Sent = InternalAxiosRequestConfig & {
  bearer?: Bearer | null;
  sentAt?: number;
  renewed?: boolean;
};

const SLOW_MS = 1000;

let bearer: Bearer | null = null;

/** The API. It sends the bearer token, renews it once on a 401, and rejects with a `Refusal`. */
export const http = axios.create({
  timeout: periods.requestTimeout,
  paramsSerializer: params => qs.stringify(params, { skipNulls: true }),
  transitional: { clarifyTimeoutError: true },
  // There is no such cookie, and looking for one holds each request until after the next render.
  withXSRFToken: false,
});

export function setServerUrl(url: string): void {
  http.defaults.baseURL = url;
}

export function serverUrl(): string {
  return http.defaults.baseURL ?? '';
}

export function setBearer(next: Bearer | null): void {
  bearer = next;
}

/** The present token; with `rejected`, a fresh one. For the socket and for downloads. */
export async function accessToken(rejected = false): Promise<string> {
  const own = bearer;
  if (!own) {
    throw new Refusal('unauthenticated');
  }
  if (rejected) {
    await renew(own, own.token);
  }
  return own.token;
}

async function renew(own: Bearer, rejected: string): Promise<void> {
  try {
    own.token = await renewAccessToken(rejected);
    connectionLog.add('http', 'token renewed');
  } catch (error) {
    const refused = error instanceof SignInError && error.reason === 'refused';
    connectionLog.add(
      'http',
      refused ? 'token renewal refused' : 'token renewal failed',
    );
    if (refused) {
      own.onExpired();
    }
    throw new Refusal(refused ? 'unauthenticated' : 'unreachable');
  }
}

function logReply(
  { method = '', url = '', sentAt = 0 }: Sent,
  result: string | number,
): void {
  // A query string can hold a name that was searched for.
  const [path] = url.split('?');
  connectionLog.add(
    'http',
    `${method.toUpperCase()} ${path} ${result} ${Date.now() - sentAt} ms`,
  );
}

function refusalOf({ response, code }: AxiosError): Refusal {
  if (code === 'ETIMEDOUT') {
    return new Refusal('timeout');
  }
  const refusal = refusalIn(response?.status, response?.data);
  return response?.status === 401 && refusal.code === 'unreachable'
    ? new Refusal('unauthenticated')
    : refusal;
}

http.interceptors.request.use(
  (request: Sent) => {
    request.sentAt = Date.now();
    if (bearer) {
      request.headers.setAuthorization(`Bearer ${bearer.token}`);
    }
    return Object.assign(request, { bearer });
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  response => {
    const { method, sentAt = 0 }: Sent = response.config;
    // Live lists are read so often that they would push all else out of the log.
    if (method !== 'get' || Date.now() - sentAt > SLOW_MS) {
      logReply(response.config, response.status);
    }
    return response;
  },
  async (error: AxiosError) => {
    if (error.code === 'ERR_CANCELED') {
      throw error;
    }
    const sent = error.config as Sent;
    const refusal = refusalOf(error);
    logReply(
      sent,
      [error.response?.status, refusal.code].filter(Boolean).join(' '),
    );
    // A request that outlives its agent's sign-in must not be repeated under the next one's.
    const own = sent.bearer === bearer ? bearer : null;
    if (refusal.code !== 'unauthenticated' || !own) {
      throw refusal;
    }
    if (sent.renewed) {
      own.onExpired();
      throw refusal;
    }
    await renew(own, String(sent.headers.Authorization).replace('Bearer ', ''));
    return http.request({ ...sent, renewed: true } as Sent);
  },
);
