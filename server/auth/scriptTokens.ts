import type { Db } from '../db/open';
import { fingerprint, randomToken } from '../secrets';

export async function issueScriptToken(
  db: Db,
  agentId: string,
  expiresAt: number,
): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('scriptTokens')
    .values({ tokenHash: fingerprint(token), agentId, expiresAt })
    .execute();
  return token;
}
