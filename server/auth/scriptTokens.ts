import { randomUUID } from 'node:crypto';
import type { Db } from '../db/open';
import { fingerprint, randomToken } from '../secrets';

/** A bearer token that is a sign-in of its own, with nothing to refresh it. */
export async function issueScriptToken(
  db: Db,
  agentId: string,
  expiresAt: number,
): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('credentials')
    .values({
      idHash: fingerprint(token),
      kind: 'AccessToken',
      payload: '{}',
      signInId: randomUUID(),
      accountId: agentId,
      expiresAt,
    })
    .execute();
  return token;
}
