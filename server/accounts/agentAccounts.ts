import type { Accounts } from '../base/auth/accounts';
import { otherSpellingOf } from '../base/auth/upstream';
import type { Db } from '../base/db/open';
import { revokeWorkstation } from './revoke';

const spellingsOf = (url: string): string[] => [url, otherSpellingOf(url)];

/** The desk's accounts are its agents. */
export function agentAccounts(db: Db): Accounts {
  const agents = db.selectFrom('agents').select('id');
  return {
    withEmail: async email =>
      (await agents.where('email', '=', email).executeTakeFirst())?.id,

    async withIdentity({ issuer, subject }) {
      const agent = await agents
        .where('authIssuer', 'in', spellingsOf(issuer))
        .where('authSubject', '=', subject)
        .executeTakeFirst();
      return agent?.id;
    },

    async link(id, { issuer, subject }) {
      const { numUpdatedRows } = await db
        .updateTable('agents')
        .set({ authIssuer: issuer, authSubject: subject })
        .where('id', '=', id)
        .where('authIssuer', 'not in', spellingsOf(issuer))
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    signInRevoked: signInId => revokeWorkstation(db, signInId),
  };
}

/** The agent's next sign-in at the provider finds them by email again. */
export async function unlinkIdentity(db: Db, id: string): Promise<void> {
  await db
    .updateTable('agents')
    .set({ authIssuer: 'local', authSubject: id })
    .where('id', '=', id)
    .execute();
}
