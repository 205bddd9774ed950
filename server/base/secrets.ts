import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in a URL. */
export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

/** What is stored in place of a token, so that a copy of the database opens nothing. */
export function fingerprint(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
