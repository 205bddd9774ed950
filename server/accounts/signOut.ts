import { Refusal } from '../../protocol/errors';
import { revokeSignIn } from '../base/auth/revoke';
import type { AgentPrincipal } from '../base/principal';
import type { Change } from '../desk/change';
import { takeOffDuty } from '../presence/status';
import { revokeTokens, revokeWorkstation } from './revoke';

type SignIn = Pick<AgentPrincipal, 'id' | 'signInId'>;

/** Refuses a sign-in that ended between a socket's handshake and now. */
export async function takeWorkstation(
  { tx }: Change,
  { id: agentId, signInId }: SignIn,
): Promise<void> {
  await tx
    .selectFrom('credentials')
    .select('kind')
    .where('signInId', '=', signInId)
    .where('kind', '=', 'Grant')
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  await tx
    .insertInto('workstations')
    .values({ agentId, signInId })
    .onConflict(row =>
      row.column('agentId').doUpdateSet({ signInId, revoked: 0 }),
    )
    .execute();
}

/** Takes the agent off duty if the sign-in that they work from has ended. */
export async function clearRevokedWorkstation(
  change: Change,
  agentId: string,
): Promise<void> {
  const working = await change.tx
    .selectFrom('workstations')
    .select('agentId')
    .where('agentId', '=', agentId)
    .where('revoked', '=', 0)
    .executeTakeFirst();
  if (!working) {
    await change.tx
      .deleteFrom('workstations')
      .where('agentId', '=', agentId)
      .execute();
    await takeOffDuty(change, agentId);
  }
}

/** Ends one device's sign-in. Another device that has taken over works on. */
export async function signOut(
  change: Change,
  { id, signInId }: SignIn,
): Promise<void> {
  await revokeSignIn(change.tx, signInId);
  await revokeWorkstation(change.tx, signInId);
  await clearRevokedWorkstation(change, id);
}

/** Ends an agent's tokens, sockets and call on every device, but for the sign-in named. */
export async function signOutEverywhere(
  change: Change,
  agentId: string,
  keptSignInId?: string,
): Promise<void> {
  await revokeTokens(change.tx, agentId, keptSignInId);
  await clearRevokedWorkstation(change, agentId);
}
