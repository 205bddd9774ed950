import { type Kysely, type Migration, sql } from 'kysely';
import type { Db } from '../../base/db/open';
import { proseText } from '../../base/db/search';
import { migrationOf, storeColumns } from './sql';

const BATCH = 2000;

const columns = migrationOf(`
  ALTER TABLE customers ADD COLUMN "referenceText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "partyText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "notesText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "skillId" TEXT;
`);

async function foldReferences(db: Db): Promise<void> {
  for (let after = ['', '']; ; ) {
    const rows = await db
      .selectFrom('customers')
      .select(['id', 'orgId', 'reference'])
      .where('reference', 'is not', null)
      .where(sql<boolean>`("orgId", reference) > (${sql.join(after)})`)
      .orderBy('orgId')
      .orderBy('reference')
      .limit(BATCH)
      .$narrowType<{ reference: string }>()
      .execute();
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    const folded = rows.map(({ id, reference }) => ({
      id,
      referenceText: proseText(reference),
    }));
    await storeColumns(db, 'customers', ['id'], folded);
    after = [last.orgId, last.reference];
  }
}

async function foldRecords(db: Db): Promise<void> {
  const key = sql`record."orgId", record."startedAt", "sessionId", "agentId"`;
  for (let after = ['', 0, '', '']; ; ) {
    const rows = await db
      .selectFrom('callRecords as record')
      .leftJoin('sessions', 'sessions.id', 'sessionId')
      .leftJoin('customers', 'customers.id', 'customerId')
      .selectAll('record')
      .select(({ selectFrom }) => [
        'referenceText',
        selectFrom('skills')
          .select('skills.id')
          .whereRef('skills.orgId', '=', 'record.orgId')
          .whereRef('skills.name', '=', 'record.skillName')
          .limit(1)
          .as('skillId'),
      ])
      .where(sql<boolean>`(${key}) > (${sql.join(after)})`)
      .orderBy(key)
      .limit(BATCH)
      .execute();
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    const folded = rows.map(row => ({
      sessionId: row.sessionId,
      agentId: row.agentId,
      partyText: `${proseText(row.partyName)} ${row.referenceText ?? ''}`,
      notesText: proseText(row.notes),
      skillId: row.skillId,
    }));
    await storeColumns(db, 'callRecords', ['sessionId', 'agentId'], folded);
    after = [last.orgId, last.startedAt, last.sessionId, last.agentId];
  }
}

export const recordSearch: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await columns.up(db);
    await foldReferences(db as Db);
    await foldRecords(db as Db);
  },
};
