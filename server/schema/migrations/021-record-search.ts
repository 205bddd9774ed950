import type { Kysely, Migration } from 'kysely';
import type { Db } from '../../base/db/open';
import { proseText } from '../../base/db/search';
import { fillColumns, migrationOf } from './sql';

const columns = migrationOf(`
  ALTER TABLE customers ADD COLUMN "referenceText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "partyText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "notesText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "skillId" TEXT;
`);

function foldReferences(db: Db): Promise<void> {
  const customers = db
    .selectFrom('customers')
    .select(['id', 'reference'])
    .where('reference', 'is not', null)
    .$narrowType<{ reference: string }>();
  return fillColumns(db, 'customers', ['id'], customers, row => ({
    referenceText: proseText(row.reference),
  }));
}

function foldRecords(db: Db): Promise<void> {
  const records = db
    .selectFrom('callRecords')
    .select(['sessionId', 'agentId', 'partyName', 'notes'])
    .select(({ selectFrom }) => [
      // Not a join, which PostgreSQL could merge from the first session on in every batch.
      selectFrom('sessions')
        .innerJoin('customers', 'customers.id', 'customerId')
        .select('referenceText')
        .whereRef('sessions.id', '=', 'sessionId')
        .as('referenceText'),
      selectFrom('skills')
        .select('skills.id')
        .whereRef('skills.orgId', '=', 'callRecords.orgId')
        .whereRef('skills.name', '=', 'callRecords.skillName')
        .limit(1)
        .as('skillId'),
    ]);
  return fillColumns(
    db,
    'callRecords',
    ['sessionId', 'agentId'],
    records,
    row => ({
      partyText: `${proseText(row.partyName)} ${row.referenceText ?? ''}`,
      notesText: proseText(row.notes),
      skillId: row.skillId,
    }),
  );
}

export const recordSearch: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await columns.up(db);
    await foldReferences(db as Db);
    await foldRecords(db as Db);
  },
};
