import { migrationOf } from './sql';

const skillOfRecord = (table: string): string => `(
  SELECT "skillId" FROM "callRecords" WHERE "sessionId" = "${table}"."sessionId" AND "agentId" = "${table}"."agentId"
)`;

// A skill that was renamed or deleted is found by the stay that the call came from.
const skillsOfRecords = `
  UPDATE "callRecords" SET "skillId" = (
    SELECT stays."skillId" FROM stays JOIN sessions ON sessions."requestId" = stays."requestId"
    WHERE sessions.id = "callRecords"."sessionId" AND stays.state = 'answered'
      AND stays."startedAt" <= "callRecords"."startedAt"
    ORDER BY turn DESC LIMIT 1
  ) WHERE "skillId" IS NULL AND "skillName" IS NOT NULL;
`;

// Version 0.1.0 knew who answered first, and who had the call last.
const answerers = `
  UPDATE "callEvents" SET "sessionId" = (
    SELECT id FROM sessions WHERE "requestId" = "callEvents"."requestId"
    ORDER BY CASE reason WHEN 'arrival' THEN "startedAt" ELSE -"startedAt" END LIMIT 1
  ) WHERE kind = 'answered' AND "agentId" IS NULL;
  UPDATE "callEvents" SET "agentId" = CASE reason WHEN 'arrival' THEN (
    SELECT "userId" FROM seats WHERE "sessionId" = "callEvents"."sessionId" AND seats.kind = 'agent'
    ORDER BY arrival LIMIT 1
  ) ELSE (
    SELECT "agentId" FROM requests WHERE id = "callEvents"."requestId"
  ) END WHERE kind = 'answered' AND "agentId" IS NULL;
`;

const COUNTED = `kind IN (
  'answered', 'abandoned', 'deferred', 'expired', 'removed', 'missed',
  'callback_reached', 'dialled', 'resumed', 'transferred', 'rated'
)`;

const indexes = `
  CREATE INDEX counted_events ON "callEvents" ("orgId", at, kind, "lastedMs") WHERE ${COUNTED};
  DROP INDEX status_spans_by_time;
  CREATE INDEX wrap_ups_by_time ON "statusSpans" ("orgId", "endedAt") WHERE status = 'wrapup';

  CREATE INDEX event_sums ON "callEvents"
    ("orgId", (at / 43200000), "agentId", "skillId", kind, at, reason, "lastedMs") WHERE ${COUNTED};
  CREATE INDEX record_sums ON "callRecords"
    ("orgId", ("startedAt" / 43200000), "agentId", "skillId", outcome, "startedAt", "durationSec")
    WHERE "endedAt" IS NOT NULL AND answered = 1;
  CREATE INDEX wrap_up_sums ON "statusSpans"
    ("orgId", ("endedAt" / 43200000), "agentId", "skillId", "endedAt", "startedAt") WHERE status = 'wrapup';

  CREATE INDEX events_of_records ON "callEvents" ("sessionId")
    WHERE kind = 'answered' OR kind = 'resumed' OR kind = 'transferred' OR kind = 'rated';
  CREATE INDEX wrap_ups_of_records ON "statusSpans" ("sessionId") WHERE status = 'wrapup';
`;

const skillsOfHistory = `
  ALTER TABLE sessions ADD COLUMN "heldBy" TEXT;
  ALTER TABLE "statusSpans" ADD COLUMN "skillId" TEXT;
  UPDATE "statusSpans" SET "skillId" = ${skillOfRecord(
    'statusSpans',
  )} WHERE status = 'wrapup';
  UPDATE "callEvents" SET "skillId" = ${skillOfRecord(
    'callEvents',
  )} WHERE kind IN ('resumed', 'transferred');
`;

export const reports = migrationOf(
  skillsOfRecords + answerers + skillsOfHistory + indexes,
);
