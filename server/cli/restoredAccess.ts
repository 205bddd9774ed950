import { sql } from 'kysely';
import type { Db } from '../base/db/open';

// A backup holds every way in that was open when it was made, and some have been closed since.

/** What the database that is being replaced says of each agent. */
export type Access = {
  id: string;
  active: 0 | 1;
  role: string;
  hash: string | null;
}[];

export function readAccess(db: Db): Promise<Access> {
  return db
    .selectFrom('agents')
    .leftJoin('passwords', 'passwords.agentId', 'agents.id')
    .select(['agents.id', 'agents.active', 'agents.role', 'passwords.hash'])
    .execute();
}

/** Ends every sign-in, customer's token and link, and repeats later deactivations, demotions and password changes. */
export function closeOldWaysIn(db: Db, later: Access): Promise<void> {
  return db.transaction().execute(async tx => {
    await tx.deleteFrom('credentials').execute();
    await tx.updateTable('workstations').set({ revoked: 1 }).execute();
    await tx
      .updateTable('visits')
      .set({ tokenHash: sql`'restored ' || id` })
      .execute();
    await tx
      .updateTable('invitations')
      .set({ codeHash: null })
      .where('codeHash', 'is not', null)
      .execute();
    for (const { id, active, role, hash } of later) {
      const agent = tx.updateTable('agents').where('id', '=', id);
      if (!active) {
        await agent.set({ active }).execute();
      }
      if (role === 'agent') {
        await agent.set({ role }).execute();
      }
      if (hash) {
        await tx
          .updateTable('passwords')
          .set({ hash })
          .where('agentId', '=', id)
          .execute();
      }
    }
  });
}
