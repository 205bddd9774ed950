import { type Deed, withAudit } from '../audit/entries';
import type { Db } from '../base/db/open';

/** One transaction, with its entry in the audit list. */
export function changeAudited<Result>(
  db: Db,
  deed: Omit<Deed, 'at' | 'actor'>,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute(tx =>
      withAudit(tx, { ...deed, at: Date.now(), actor: null }, () => work(tx)),
    );
}
