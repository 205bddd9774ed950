import { migrationOf } from './sql';

export const knownCallers = migrationOf(`
  ALTER TABLE organisations ADD COLUMN "timeZone" TEXT NOT NULL DEFAULT 'UTC';
  ALTER TABLE organisations ADD COLUMN "privacyUrl" TEXT;
  ALTER TABLE organisations ADD COLUMN "namesAgents" INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE logos (
    "orgId" TEXT PRIMARY KEY REFERENCES organisations,
    digest TEXT NOT NULL,
    png BLOB NOT NULL
  );

  CREATE TABLE "apiKeys" (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    name TEXT NOT NULL,
    "tokenHash" TEXT NOT NULL UNIQUE,
    "createdAt" BIGINT NOT NULL,
    "revokedAt" BIGINT
  );

  ALTER TABLE customers ADD COLUMN "callAddress" TEXT;
  ALTER TABLE customers ADD COLUMN language TEXT;
  ALTER TABLE customers ADD COLUMN details TEXT NOT NULL DEFAULT '{}';

  CREATE TABLE links (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "customerId" TEXT NOT NULL REFERENCES customers,
    "codeHash" TEXT NOT NULL UNIQUE,
    "skillId" TEXT,
    "agentId" TEXT REFERENCES agents,
    priority INTEGER NOT NULL CHECK (priority BETWEEN 0 AND 9),
    "createdAt" BIGINT NOT NULL,
    "startsAt" BIGINT,
    "expiresAt" BIGINT NOT NULL,
    "usedAt" BIGINT,
    "revokedAt" BIGINT
  );
  CREATE INDEX links_by_expiry ON links ("orgId", "expiresAt", id);
  CREATE INDEX links_by_customer ON links ("customerId");
  CREATE INDEX appointments_by_agent ON links ("agentId", "expiresAt") WHERE "startsAt" IS NOT NULL;

  ALTER TABLE visits ADD COLUMN "linkId" TEXT;
  ALTER TABLE visits ADD COLUMN "queueAt" BIGINT;
  ALTER TABLE visits ADD COLUMN "queueSkillId" TEXT;
  CREATE INDEX visits_by_link ON visits ("linkId") WHERE "linkId" IS NOT NULL;
  CREATE INDEX "visits_queueAt" ON visits ("queueAt") WHERE "queueAt" IS NOT NULL;

  ALTER TABLE stays ADD COLUMN "namedAgentId" TEXT;
  ALTER TABLE stays ADD COLUMN "keptUntil" BIGINT;
  CREATE INDEX stays_by_named_agent ON stays ("namedAgentId") WHERE "namedAgentId" IS NOT NULL;
  CREATE INDEX "stays_keptUntil" ON stays ("keptUntil") WHERE "keptUntil" IS NOT NULL;

  ALTER TABLE sessions ADD COLUMN "customerId" TEXT;
  UPDATE sessions SET "customerId" = "requestId" WHERE "requestId" IS NOT NULL;
  CREATE INDEX sessions_by_customer ON sessions ("customerId", "startedAt", id) WHERE "customerId" IS NOT NULL;
`);
