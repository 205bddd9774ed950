import { tidyEmail } from '../../../protocol/email';
import type { Accounts } from './accounts';
import type { Issuer } from './upstream';

export type Claims = {
  sub: string;
  email?: unknown;
  email_verified?: unknown;
};

/** An account, or for the operator's log the reason why there is none. */
export type Match = { accountId?: string; cause?: string };

const ROUNDING_SECONDS = 5;

/**
 * Whether the provider let an earlier session stand for the sign-in that we asked for. Both claims
 * are by its own clock, so ours need not agree. Some providers never give `auth_time`.
 */
export function isStale(
  { iat, auth_time: signedInAt = iat }: { iat: number; auth_time?: number },
  secondsSinceAsked: number,
): boolean {
  return iat - signedInAt > secondsSinceAsked + ROUNDING_SECONDS;
}

export function statesEmail(claims: Claims): boolean {
  return Boolean(claims.email) && claims.email_verified !== undefined;
}

/** Links a subject that is new here to the account that has its email. */
export async function linkByEmail(
  accounts: Accounts,
  issuer: Issuer,
  { sub: subject, email, email_verified: verified }: Claims,
): Promise<Match> {
  if (typeof email !== 'string') {
    return { cause: 'the provider gave no email claim' };
  }
  // Some providers send the flag as a string.
  if (String(verified ?? issuer.trustEmail).toLowerCase() !== 'true') {
    return { cause: `email_verified is ${verified ?? 'missing'}` };
  }
  const accountId = await accounts.withEmail(tidyEmail(email));
  if (!accountId) {
    return { cause: 'no account has that email' };
  }
  return (await accounts.link(accountId, { issuer: issuer.url, subject }))
    ? { accountId }
    : { cause: `account ${accountId} is linked to another subject` };
}
