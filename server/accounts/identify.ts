import { Refusal } from '../../protocol/errors';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Bearer } from '../base/principal';
import { fingerprint } from '../base/secrets';
import type { Context } from '../context';
import { findVisitByHash } from '../visits/passes';
import { findApiKey } from './apiKeys';

const findAccount = maybeRow(
  (db, tokenHash: Param<string>, now: Param<number>) =>
    db
      .selectFrom('credentials as access')
      .leftJoin('credentials as signIn', join =>
        join
          .onRef('signIn.signInId', '=', 'access.signInId')
          .on('signIn.kind', '=', 'Grant'),
      )
      .leftJoin('agents', 'agents.id', 'access.accountId')
      .select(['agents.id', 'orgId', 'role', 'active', 'signIn.signInId'])
      .where('access.idHash', '=', tokenHash)
      .where('access.kind', '=', 'AccessToken')
      .where('access.expiresAt', '>', now),
);

/** Who holds this bearer token. */
export async function identify(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  token: string,
): Promise<Bearer> {
  const tokenHash = fingerprint(token);
  const account = await findAccount(db, tokenHash, clock.now());
  if (account) {
    const { id, orgId, role, active, signInId } = account;
    if (active === 0) {
      throw new Refusal('deactivated');
    }
    // A token is good only while its sign-in has a grant.
    if (!signInId) {
      throw new Refusal('unauthenticated');
    }
    if (!id || !orgId || !role) {
      throw new Refusal('not_an_agent');
    }
    return { kind: 'agent', id, orgId, role, signInId };
  }
  const visitor = await findVisitByHash(db, tokenHash);
  if (visitor) {
    return { kind: 'visitor', ...visitor };
  }
  const key = await findApiKey(db, tokenHash);
  if (key) {
    return { kind: 'key', ...key };
  }
  throw new Refusal('unauthenticated');
}
