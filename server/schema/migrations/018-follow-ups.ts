import { migrationOf } from './sql';

export const followUps = migrationOf(`
  CREATE TABLE "followUps" (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "customerId" TEXT REFERENCES customers,
    name TEXT NOT NULL,
    "callAddress" TEXT,
    language TEXT,
    cause TEXT NOT NULL,
    "ownerId" TEXT NOT NULL,
    "requestId" TEXT,
    "sessionId" TEXT,
    "bookedBy" TEXT,
    origin TEXT,
    "createdAt" BIGINT NOT NULL,
    "dueAt" BIGINT NOT NULL,
    "takenBy" TEXT,
    "closedAt" BIGINT,
    "closedAs" TEXT
  );
  CREATE INDEX open_follow_ups ON "followUps" ("orgId", "dueAt", id)
    WHERE "closedAt" IS NULL AND "orgId" IS NOT NULL;
  CREATE INDEX open_follow_ups_by_owner ON "followUps" ("ownerId", "dueAt", id)
    WHERE "closedAt" IS NULL AND "ownerId" IS NOT NULL;
  CREATE INDEX open_follow_ups_by_address ON "followUps" ("callAddress")
    WHERE "closedAt" IS NULL AND "callAddress" IS NOT NULL;
  CREATE INDEX follow_ups_by_customer ON "followUps" ("customerId") WHERE "customerId" IS NOT NULL;
  CREATE INDEX follow_ups_by_origin ON "followUps" (origin) WHERE origin IS NOT NULL;
  CREATE UNIQUE INDEX one_follow_up_a_record ON "followUps" ("sessionId", "bookedBy")
    WHERE "sessionId" IS NOT NULL;

  CREATE TABLE "followUpCalls" (
    "sessionId" TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    "followUpId" TEXT NOT NULL REFERENCES "followUps" ON DELETE CASCADE,
    "missedAt" BIGINT
  );
  CREATE INDEX calls_by_follow_up ON "followUpCalls" ("followUpId");

  ALTER TABLE visits ADD COLUMN "returnsSessionId" TEXT;
  CREATE INDEX visits_by_returned_call ON visits ("returnsSessionId") WHERE "returnsSessionId" IS NOT NULL;
`);
