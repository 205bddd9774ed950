import { type Kysely, type Migration, sql } from 'kysely';
import type { Db } from '../../base/db/open';
import { customerText } from '../customerText';
import { fillColumns, migrationOf } from './sql';

const isDialling = `sessions.direction = 'outbound' AND invitations.arrival = (
  SELECT MIN(arrival) FROM invitations AS first WHERE first."sessionId" = sessions.id
)`;

// Someone who was dialled or invited became a customer only by opening their link.
// Before 017 an invitation did not name its visit, which is found again by its seat.
const everyoneIsACustomer = migrationOf(`
  ALTER TABLE customers ADD COLUMN "searchText" TEXT NOT NULL DEFAULT '';
  ALTER TABLE invitations ADD COLUMN "customerId" TEXT;
  UPDATE invitations SET "customerId" = COALESCE(
    (SELECT "customerId" FROM visits WHERE visits.id = invitations."visitId"),
    (SELECT "customerId" FROM sessions WHERE sessions.id = invitations."sessionId" AND ${isDialling}),
    (SELECT MIN("customerId") FROM seats JOIN visits ON visits.id = seats."userId"
      WHERE seats."sessionId" = invitations."sessionId" AND seats."displayName" = invitations."displayName"
        AND seats.arrival > invitations.arrival AND invitations.state = 'accepted'),
    id
  ) WHERE "agentId" IS NULL;
  INSERT INTO customers (id, "orgId", name, "createdAt")
    SELECT invitations.id, invitations."orgId", "displayName", "startedAt"
    FROM invitations JOIN sessions ON sessions.id = "sessionId"
    WHERE invitations."customerId" = invitations.id;
  UPDATE sessions SET "customerId" = (
    SELECT MIN("customerId") FROM invitations WHERE "sessionId" = sessions.id AND ${isDialling}
  ) WHERE "customerId" IS NULL AND direction = 'outbound';
  UPDATE "followUps" SET "customerId" = (
    SELECT "customerId" FROM sessions WHERE sessions.id = "followUps"."sessionId"
  ) WHERE "customerId" IS NULL;
`);

// The first holds `searchText`, so that a search reads no row that it does not return.
const indexes = migrationOf(`
  CREATE INDEX kept_customers ON customers ("orgId", "createdAt", id, "searchText")
    WHERE "searchText" <> '' AND "orgId" IS NOT NULL;
  CREATE INDEX kept_calls ON sessions ("orgId", "endedAt", id)
    WHERE "partyName" <> '' AND "endedAt" IS NOT NULL AND "orgId" IS NOT NULL;
  CREATE INDEX invitations_by_customer ON invitations ("customerId") WHERE "customerId" IS NOT NULL;
  CREATE INDEX invitations_by_contact ON invitations ("contactId") WHERE "contactId" IS NOT NULL;
  CREATE INDEX erasures ON "auditEntries" ("orgId", at, "subjectId") WHERE action = 'person.erased';
`);

function foldCustomers(db: Db): Promise<void> {
  const customers = db
    .selectFrom('customers')
    .select(['id', 'name', 'reference', 'callAddress'])
    .select(
      sql<string | null>`(select string_agg("callAddress", ' ')
        from "followUps" where "customerId" = customers.id)`.as('others'),
    );
  return fillColumns(db, 'customers', ['id'], customers, row => ({
    searchText: customerText(row.name, row.reference, [
      row.callAddress,
      ...(row.others?.split(' ') ?? []),
    ]),
  }));
}

export const people: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await everyoneIsACustomer.up(db);
    await foldCustomers(db as Db);
    await indexes.up(db);
  },
};
