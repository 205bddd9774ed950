import type { Selectable } from 'kysely';
import type { Db } from '../base/db/open';
import { insertRow } from '../base/db/rows';
import type { Tables } from '../base/db/tables';

export type Entry = Selectable<Tables['auditEntries']>;

/** The database that is replaced may be of a release that had no audit list. */
export async function readAuditEntries(db: Db): Promise<Entry[]> {
  const tables = await db.introspection.getTables();
  return tables.some(({ name }) => name === 'auditEntries')
    ? db.selectFrom('auditEntries').selectAll().orderBy('id').execute()
    : [];
}

/** Adds the entries made since the backup. By them, the server erases again whoever was erased since. */
export function keepLaterEntries(db: Db, entries: Entry[]): Promise<void> {
  return db.transaction().execute(async tx => {
    const orgs = await tx.selectFrom('organisations').select('id').execute();
    const { newest } = await tx
      .selectFrom('auditEntries')
      .select(({ fn }) => fn.max<number | null>('id').as('newest'))
      .executeTakeFirstOrThrow();
    for (const { id, ...entry } of entries) {
      if (id > (newest ?? 0) && orgs.some(org => org.id === entry.orgId)) {
        await insertRow(tx, 'auditEntries', entry);
      }
    }
  });
}
