import { migrationOf } from './sql';

export const livePage = migrationOf(`
  ALTER TABLE organisations ADD COLUMN "cobrowseMasks" TEXT NOT NULL DEFAULT '[]';

  ALTER TABLE cobrowses ADD COLUMN "hostId" TEXT;
  ALTER TABLE cobrowses ADD COLUMN home TEXT NOT NULL DEFAULT 'agent';
  ALTER TABLE cobrowses ADD COLUMN consent TEXT;
  ALTER TABLE cobrowses ADD COLUMN "load" BIGINT NOT NULL DEFAULT 0;
  ALTER TABLE cobrowses ADD COLUMN reopened INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE spotlights (
    "sessionId" TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    rev BIGINT NOT NULL,
    subject TEXT NOT NULL,
    since BIGINT NOT NULL,
    "presenterId" TEXT,
    "seenBy" TEXT NOT NULL
  );

  INSERT INTO spotlights ("sessionId", rev, subject, since, "seenBy")
  SELECT "sessionId", 1, 'page', 1, '[]' FROM cobrowses;

  INSERT INTO spotlights ("sessionId", rev, subject, since, "seenBy")
  SELECT id, 1, 'document', 1, '[]' FROM sessions
  WHERE "endedAt" IS NULL
    AND id IN (SELECT "sessionId" FROM "sharedItems" WHERE shown = 1)
    AND id NOT IN (SELECT "sessionId" FROM cobrowses);
`);
