import * as client from 'openid-client';
import { periods } from '../../../protocol/limits';
import type { BaseConfig } from '../config';

export type Issuer = NonNullable<BaseConfig['issuer']>;

const MISMATCH = 'OAUTH_JSON_ATTRIBUTE_COMPARISON_FAILED';

/** An issuer's address is written with a final slash or without, and is the same issuer. */
export function otherSpellingOf(url: string): string {
  return url.endsWith('/') ? url.slice(0, -1) : `${url}/`;
}

/** Reads the provider's metadata. */
export function discover({
  url,
  clientId,
  clientSecret,
}: Issuer): Promise<client.Configuration> {
  const at = (address: string): Promise<client.Configuration> =>
    client.discovery(
      new URL(address),
      clientId,
      clientSecret ?? undefined,
      undefined,
      {
        timeout: periods.requestTimeout / 1000,
        // The settings allow http only on this machine.
        execute: url.startsWith('http:') ? [client.allowInsecureRequests] : [],
      },
    );
  return at(url).catch((error: client.ClientError) =>
    error.code === MISMATCH ? at(otherSpellingOf(url)) : Promise.reject(error),
  );
}

/** Why an exchange with the provider failed, in one line. It quotes no token or claim. */
export function causeOf(failure: unknown): string {
  if (failure instanceof Response) {
    return `HTTP ${failure.status}`;
  }
  if (!(failure instanceof Error)) {
    return '';
  }
  const said =
    failure instanceof client.WWWAuthenticateChallengeError
      ? failure.cause[0]?.parameters
      : (failure as Partial<client.ResponseBodyError>);
  return [
    failure.message || (failure as NodeJS.ErrnoException).code,
    said?.error,
    said?.error_description,
    causeOf(failure.cause),
  ]
    .filter(Boolean)
    .join(': ');
}
