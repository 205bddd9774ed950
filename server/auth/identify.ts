import { Refusal } from '../../protocol/errors';
import type { Context } from '../context';
import { fingerprint } from '../secrets';
import type { Principal } from './principal';

/** Who holds this bearer token. */
export async function identify(
  { db, clock }: Context,
  token: string,
): Promise<Principal> {
  const tokenHash = fingerprint(token);
  const agent = await db
    .selectFrom('scriptTokens')
    .innerJoin('agents', 'agents.id', 'scriptTokens.agentId')
    .select(['agents.id', 'orgId', 'role'])
    .where('tokenHash', '=', tokenHash)
    .where('scriptTokens.expiresAt', '>', clock.now())
    .where('active', '=', 1)
    .executeTakeFirst();
  if (agent) {
    return { kind: 'agent', ...agent };
  }
  const visitor = await db
    .selectFrom('visitors')
    .select(['id', 'orgId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (visitor) {
    return { kind: 'visitor', ...visitor };
  }
  throw new Refusal('unauthenticated');
}
