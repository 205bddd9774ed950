import { type Kysely, type Migration, sql } from 'kysely';
import { selectList } from '../../base/db/lists';
import type { Db } from '../../base/db/open';
import { proseText } from '../../base/db/search';
import { migrationOf } from './sql';

const BATCH = 2000;

const columns = migrationOf(`
  ALTER TABLE customers ADD COLUMN "referenceText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "partyText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "notesText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE "callRecords" ADD COLUMN "skillId" TEXT;
`);

/** Sets the other columns of the rows that `keys` names, in one statement. */
async function store<Row extends object>(
  db: Db,
  table: string,
  keys: string[],
  rows: Row[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const list = sql.val(JSON.stringify(rows)).$castTo<Row[]>();
  const settings = names
    .filter(name => !keys.includes(name))
    .map(name => sql`${sql.id(name)} = ${sql.id('folded', name)}`);
  const links = keys.map(
    key => sql`${sql.id(table, key)} = ${sql.id('folded', key)}`,
  );
  await sql`with folded (${sql.join(names.map(name => sql.id(name)))})
    as (${selectList(db, table, names, list)})
    update ${sql.table(table)} set ${sql.join(settings)}
    from folded where ${sql.join(links, sql` and `)}`.execute(db);
}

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
    await store(db, 'customers', ['id'], folded);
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
    await store(db, 'callRecords', ['sessionId', 'agentId'], folded);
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
