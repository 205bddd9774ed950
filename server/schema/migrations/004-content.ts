import { migrationOf } from './sql';

export const content = migrationOf(`
  CREATE TABLE files (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "sourceUrl" TEXT,
    "mediaType" TEXT,
    bytes BLOB
  );

  CREATE TABLE "contentItems" (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    title TEXT NOT NULL,
    "nameKey" TEXT NOT NULL,
    type TEXT NOT NULL,
    url TEXT,
    "fileId" TEXT REFERENCES files,
    "createdBy" TEXT NOT NULL REFERENCES agents,
    "updatedAt" BIGINT NOT NULL
  );
  CREATE INDEX content_by_title ON "contentItems" ("orgId", "nameKey", id);
  CREATE INDEX content_by_file ON "contentItems" ("fileId");

  CREATE TABLE "sharedItems" (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    "sharedBy" TEXT NOT NULL,
    "sharedByName" TEXT NOT NULL,
    "contentId" TEXT,
    title TEXT NOT NULL,
    type TEXT NOT NULL,
    url TEXT,
    "fileId" TEXT REFERENCES files,
    page INTEGER NOT NULL,
    shown INTEGER NOT NULL,
    "sharedAt" BIGINT NOT NULL,
    arrival BIGINT NOT NULL
  );
  CREATE INDEX shared_by_session ON "sharedItems" ("sessionId", arrival);
  CREATE INDEX shared_by_file ON "sharedItems" ("fileId", "sessionId");

  CREATE TABLE "chatMessages" (
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    "senderId" TEXT NOT NULL,
    id TEXT NOT NULL,
    "senderName" TEXT NOT NULL,
    text TEXT NOT NULL,
    "sentAt" BIGINT NOT NULL,
    rev BIGINT NOT NULL,
    PRIMARY KEY ("sessionId", "senderId", id)
  );
`);
