import { randomUUID } from 'node:crypto';
import type { Db } from '../db/open';
import { fingerprint, randomToken } from '../secrets';

/** A bearer token that is a sign-in of its own, with nothing to refresh it. */
export async function issueScriptToken(
  db: Db,
  accountId: string,
  expiresAt: number,
): Promise<string> {
  const token = randomToken();
  const signInId = randomUUID();
  const signIn = { payload: '{}', signInId, accountId, expiresAt };
  await db
    .insertInto('credentials')
    .values([
      { ...signIn, kind: 'Grant', idHash: fingerprint(signInId) },
      { ...signIn, kind: 'AccessToken', idHash: fingerprint(token) },
    ])
    .execute();
  return token;
}
