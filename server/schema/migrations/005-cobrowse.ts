import { migrationOf } from './sql';

export const cobrowse = migrationOf(`
  CREATE TABLE cobrowses (
    "sessionId" TEXT PRIMARY KEY REFERENCES sessions,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    secret TEXT NOT NULL,
    "leaderId" TEXT NOT NULL,
    rev BIGINT NOT NULL,
    turn BIGINT NOT NULL,
    history TEXT NOT NULL,
    position INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    paused INTEGER NOT NULL,
    request TEXT
  );

  CREATE TABLE "cobrowseOrigins" (
    label TEXT PRIMARY KEY,
    "sessionId" TEXT NOT NULL REFERENCES cobrowses ON DELETE CASCADE,
    origin TEXT NOT NULL
  );
  CREATE INDEX "cobrowseOrigins_by_session" ON "cobrowseOrigins" ("sessionId");
`);
