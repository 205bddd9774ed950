import { migrationOf } from './sql';

export const audit = migrationOf(`
  CREATE TABLE "auditEntries" (
    id COUNTING KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    at BIGINT NOT NULL,
    "by" TEXT NOT NULL,
    "actorId" TEXT,
    "actorName" TEXT,
    action TEXT NOT NULL,
    "subjectId" TEXT,
    "subjectName" TEXT,
    changes TEXT NOT NULL
  );
  CREATE INDEX audit_in_order ON "auditEntries" ("orgId", id);

  ALTER TABLE organisations ADD COLUMN "retentionDays" INTEGER;
`);
