import { migrationOf } from './sql';

export const webhooks = migrationOf(`
  ALTER TABLE organisations ADD COLUMN "eventWebhookUrl" TEXT;
  ALTER TABLE organisations ADD COLUMN "eventWebhookSecret" TEXT;

  CREATE TABLE webhooks (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    type TEXT NOT NULL,
    "subjectId" TEXT NOT NULL,
    "agentId" TEXT,
    at BIGINT NOT NULL,
    "dueAt" BIGINT NOT NULL,
    failures INTEGER NOT NULL DEFAULT 0,
    cause TEXT
  );
  CREATE INDEX due_webhooks ON webhooks ("orgId", "dueAt");
  CREATE INDEX webhooks_by_age ON webhooks ("orgId", at);
`);
