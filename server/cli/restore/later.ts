import type { Selectable } from 'kysely';
import type { Db } from '../../base/db/open';
import { insertRow, updateRow } from '../../base/db/rows';
import type { Tables } from '../../base/db/tables';

// What the database that is being replaced knows, and a backup must not undo.

type Account = Pick<Selectable<Tables['agents']>, 'id' | 'active' | 'role'> & {
  hash: string | null;
};

export type Later = {
  accounts: Account[];
  revokedLinks: { id: string }[];
  auditEntries: Selectable<Tables['auditEntries']>[];
  /** Without the columns that its release did not have. */
  organisations: Selectable<Tables['organisations']>[];
};

export const NOTHING_LATER: Later = {
  accounts: [],
  revokedLinks: [],
  auditEntries: [],
  organisations: [],
};

/** It may be of an earlier release. `onFailure` decides about each table that cannot be read. */
export async function readLater(
  old: Db,
  onFailure?: () => never[],
): Promise<Later> {
  const tables = await old.introspection.getTables().catch(onFailure);
  const has = (table: keyof Tables): boolean =>
    tables.some(({ name }) => name === table);
  const read = <Row>(query: { execute(): Promise<Row[]> }): Promise<Row[]> =>
    query.execute().catch(onFailure);
  return {
    accounts: await read(
      old
        .selectFrom('agents')
        .leftJoin('passwords', 'passwords.agentId', 'agents.id')
        .select(['agents.id', 'active', 'role', 'hash']),
    ),
    organisations: await read(old.selectFrom('organisations').selectAll()),
    revokedLinks: has('links')
      ? await read(
          old
            .selectFrom('links')
            .select('id')
            .where('revokedAt', 'is not', null),
        )
      : [],
    auditEntries: has('auditEntries')
      ? await read(old.selectFrom('auditEntries').selectAll().orderBy('id'))
      : [],
  };
}

/** Repeats deactivations, demotions and password changes. */
async function keepAccounts(tx: Db, { accounts }: Later): Promise<void> {
  for (const { id, active, role, hash } of accounts) {
    if (!active) {
      await updateRow(tx, 'agents', id, { active });
    }
    if (role === 'agent') {
      await updateRow(tx, 'agents', id, { role });
    }
    if (hash) {
      await tx
        .updateTable('passwords')
        .set({ hash })
        .where('agentId', '=', id)
        .execute();
    }
  }
}

/** Or a receiver that was dropped would be sent customers' data again, and a period that was lifted would erase it. */
async function keepSettings(tx: Db, { organisations }: Later): Promise<void> {
  for (const org of organisations) {
    await updateRow(tx, 'organisations', org.id, {
      webhookUrl: org.webhookUrl,
      webhookSecret: org.webhookSecret,
      eventWebhookUrl: org.eventWebhookUrl,
      eventWebhookSecret: org.eventWebhookSecret,
      retentionDays: org.retentionDays,
    });
  }
}

/** By these, the server erases again whoever was erased since. */
async function keepAuditEntries(
  tx: Db,
  { auditEntries }: Later,
): Promise<void> {
  const orgs = await tx.selectFrom('organisations').select('id').execute();
  const { newest } = await tx
    .selectFrom('auditEntries')
    .select(({ fn }) => fn.max<number | null>('id').as('newest'))
    .executeTakeFirstOrThrow();
  for (const { id, ...entry } of auditEntries) {
    if (id > (newest ?? 0) && orgs.some(org => org.id === entry.orgId)) {
      await insertRow(tx, 'auditEntries', entry);
    }
  }
}

export async function keepLater(tx: Db, later: Later): Promise<void> {
  await keepAccounts(tx, later);
  await keepSettings(tx, later);
  await keepAuditEntries(tx, later);
  for (const { id } of later.revokedLinks) {
    await updateRow(tx, 'links', id, { revokedAt: Date.now() });
  }
}
