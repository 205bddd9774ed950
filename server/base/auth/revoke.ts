import type { Db } from '../db/open';

export async function revokeSignIn(db: Db, signInId: string): Promise<void> {
  await db.deleteFrom('credentials').where('signInId', '=', signInId).execute();
}

/**
 * Ends every sign-in of one account, except the one named. Its access tokens open nothing without
 * their grant, and stay until they expire so that their bearer can be told why.
 */
export async function revokeAccount(
  db: Db,
  accountId: string,
  keptSignInId = '',
): Promise<void> {
  await db
    .deleteFrom('credentials')
    .where('accountId', '=', accountId)
    .where('signInId', '!=', keptSignInId)
    .where('kind', '!=', 'AccessToken')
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
