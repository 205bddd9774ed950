import { revokeAccount } from '../base/auth/revoke';
import type { Db } from '../base/db/open';

// These need only the database, so the command line can use them. `sweep.ts` then closes the sockets.

export async function revokeWorkstation(
  db: Db,
  signInId: string,
): Promise<void> {
  await db
    .updateTable('workstations')
    .set({ revoked: 1 })
    .where('signInId', '=', signInId)
    .execute();
}

/** Ends every token of one agent, except those of the sign-in named. */
export async function revokeTokens(
  db: Db,
  agentId: string,
  keptSignInId = '',
): Promise<void> {
  await revokeAccount(db, agentId, keptSignInId);
  await db
    .updateTable('workstations')
    .set({ revoked: 1 })
    .where('agentId', '=', agentId)
    .where('signInId', '!=', keptSignInId)
    .execute();
}
