import type { Db } from '../db/open';

// These need only the database, so the command line can use them. `sweep.ts` then closes the sockets.

export async function revokeSignIn(db: Db, signInId: string): Promise<void> {
  await db.deleteFrom('credentials').where('signInId', '=', signInId).execute();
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
  await db
    .deleteFrom('credentials')
    .where('accountId', '=', agentId)
    .where('signInId', '!=', keptSignInId)
    .execute();
  await db
    .updateTable('workstations')
    .set({ revoked: 1 })
    .where('agentId', '=', agentId)
    .where('signInId', '!=', keptSignInId)
    .execute();
}

/** Makes every sign-in end by this time. */
export async function shortenSignIns(db: Db, expiresAt: number): Promise<void> {
  await db
    .updateTable('credentials')
    .set({ expiresAt })
    .where('kind', '=', 'Grant')
    .where('expiresAt', '>', expiresAt)
    .execute();
}
