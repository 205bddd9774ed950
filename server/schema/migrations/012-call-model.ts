import { migrationOf } from './sql';

const QUEUE_MS = 15 * 60_000;

const peopleAndSeats = `
  CREATE TABLE customers (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    reference TEXT,
    name TEXT NOT NULL,
    "createdAt" BIGINT NOT NULL
  );
  CREATE UNIQUE INDEX customers_by_reference ON customers ("orgId", reference) WHERE reference IS NOT NULL;
  INSERT INTO customers (id, "orgId", name, "createdAt")
    SELECT id, "orgId", "displayName", COALESCE(
      (SELECT "createdAt" FROM requests WHERE requests.id = visitors.id),
      (SELECT MIN("joinedAt") FROM participants WHERE participants.id = visitors.id),
      0
    ) FROM visitors;

  ALTER TABLE visitors RENAME TO visits;
  ALTER TABLE visits ADD COLUMN "customerId" TEXT REFERENCES customers;
  ALTER TABLE visits ADD COLUMN language TEXT;
  ALTER TABLE visits ADD COLUMN "connectBy" BIGINT;
  ALTER TABLE visits ADD COLUMN "everConnected" INTEGER NOT NULL DEFAULT 0;
  UPDATE visits SET "customerId" = id,
    "everConnected" = CASE WHEN dropped = 1 OR "socketId" IS NOT NULL THEN 1 ELSE 0 END;
  UPDATE visits SET "connectBy" = (SELECT "createdAt" + 10000 FROM requests WHERE requests.id = visits.id)
    WHERE "everConnected" = 0 AND ending IS NULL;
  CREATE INDEX visits_by_customer ON visits ("customerId");
  CREATE INDEX "visits_connectBy" ON visits ("connectBy") WHERE "connectBy" IS NOT NULL;

  ALTER TABLE participants RENAME TO seats;
  ALTER TABLE seats ADD COLUMN language TEXT;
  ALTER TABLE seats ADD COLUMN "lostAt" BIGINT;
  ALTER TABLE seats ADD COLUMN departure TEXT;

  ALTER TABLE transfers ADD COLUMN "takenBySeatId" TEXT;
  UPDATE transfers SET "takenBySeatId" = (
    SELECT id FROM offers WHERE "transferId" = transfers.id AND state = 'accepted'
  );
  CREATE INDEX sessions_by_request ON sessions ("requestId") WHERE "requestId" IS NOT NULL;
`;

const firstSkillTransfer = (column: string): string => `(
  SELECT "${column}" FROM transfers JOIN sessions ON sessions.id = "sessionId"
  WHERE "requestId" = requests.id AND "toSkillId" IS NOT NULL ORDER BY transfers."createdAt" LIMIT 1
)`;
const firstAnswer = `(
  SELECT MIN("startedAt") FROM sessions WHERE "requestId" = requests.id AND direction = 'inbound'
)`;
const lastSkillTransfer = `(
  SELECT MAX(transfers."createdAt") FROM transfers JOIN sessions ON sessions.id = "sessionId"
  WHERE "requestId" = requests.id AND "toSkillId" IS NOT NULL
)`;

// A request held only where it stood last. Its first answer is found again from its session.
const stays = `
  CREATE TABLE stays (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "requestId" TEXT NOT NULL REFERENCES requests,
    turn INTEGER NOT NULL,
    cause TEXT NOT NULL,
    "skillId" TEXT,
    priority INTEGER NOT NULL CHECK (priority BETWEEN 0 AND 9),
    precedence INTEGER NOT NULL,
    arrival BIGINT NOT NULL,
    state TEXT NOT NULL,
    "startedAt" BIGINT NOT NULL,
    "endedAt" BIGINT,
    "passedBy" TEXT NOT NULL,
    "passedUntil" BIGINT,
    "expiresAt" BIGINT,
    origin TEXT,
    UNIQUE ("requestId", turn)
  );
  INSERT INTO stays
    SELECT id || '/1', "orgId", id, 1, 'arrival',
      COALESCE(${firstSkillTransfer('formerSkillId')}, "skillId"),
      COALESCE(${firstSkillTransfer('formerPriority')}, priority),
      0, arrival, 'answered', "createdAt", ${firstAnswer}, '[]', NULL, NULL, NULL
    FROM requests WHERE ${firstAnswer} IS NOT NULL;
  INSERT INTO stays
    SELECT id || '/2', "orgId", id,
      CASE WHEN ${firstAnswer} IS NULL THEN 1 ELSE 2 END,
      CASE WHEN ${lastSkillTransfer} IS NOT NULL THEN 'transfer'
        WHEN ${firstAnswer} IS NOT NULL THEN 'reconnect' ELSE 'arrival' END,
      "skillId", priority, priority, arrival,
      CASE state WHEN 'connected' THEN 'answered' ELSE state END,
      COALESCE("expiresAt" - ${QUEUE_MS}, ${lastSkillTransfer}, "createdAt"),
      NULL, "passedBy", "heldUntil", "expiresAt", origin
    FROM requests
    WHERE state != 'connected' OR NOT EXISTS (
      SELECT 1 FROM stays WHERE "requestId" = requests.id AND priority = requests.priority
        AND COALESCE("skillId", '') = COALESCE(requests."skillId", '')
    );
  CREATE INDEX stays_in_order ON stays ("orgId", state, precedence DESC, arrival)
    WHERE state IN ('waiting', 'offered') AND "orgId" IS NOT NULL;
  CREATE INDEX stays_by_origin ON stays (origin) WHERE origin IS NOT NULL;
  CREATE INDEX lost_stays ON stays ("orgId", "startedAt") WHERE state IN ('abandoned', 'expired');
  CREATE INDEX "stays_expiresAt" ON stays ("expiresAt") WHERE "expiresAt" IS NOT NULL;
  CREATE INDEX "stays_passedUntil" ON stays ("passedUntil") WHERE "passedUntil" IS NOT NULL;

  DROP INDEX requests_in_order;
  DROP INDEX requests_by_origin;
  DROP INDEX lost_requests;
  DROP INDEX "requests_heldUntil";
  DROP INDEX "requests_expiresAt";
  ${[
    'skillId',
    'priority',
    'arrival',
    'state',
    'passedBy',
    'heldUntil',
    'expiresAt',
    'origin',
  ]
    .map(column => `ALTER TABLE requests DROP COLUMN "${column}";`)
    .join('\n')}
  ALTER TABLE requests ADD COLUMN "pageUrl" TEXT;
  ALTER TABLE transfers DROP COLUMN "formerSkillId";
  ALTER TABLE transfers DROP COLUMN "formerPriority";
`;

const offersWithForeignKeys = `
  ALTER TABLE offers RENAME TO "formerOffers";
  CREATE TABLE offers (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "agentId" TEXT NOT NULL REFERENCES agents,
    kind TEXT NOT NULL,
    "sessionId" TEXT NOT NULL,
    "requestId" TEXT REFERENCES requests,
    "transferId" TEXT REFERENCES transfers,
    "invitationId" TEXT REFERENCES invitations,
    card TEXT NOT NULL,
    state TEXT NOT NULL,
    "createdAt" BIGINT NOT NULL,
    "expiresAt" BIGINT,
    "acknowledgeBy" BIGINT
  );
  INSERT INTO offers SELECT * FROM "formerOffers";
  DROP TABLE "formerOffers";
  CREATE UNIQUE INDEX one_open_offer_per_agent ON offers ("agentId")
    WHERE state = 'open' AND "agentId" IS NOT NULL;
  CREATE UNIQUE INDEX one_open_offer_per_request ON offers ("requestId")
    WHERE state = 'open' AND "requestId" IS NOT NULL;
  CREATE INDEX offers_by_transfer ON offers ("transferId") WHERE "transferId" IS NOT NULL;
  CREATE INDEX offers_by_invitation ON offers ("invitationId") WHERE "invitationId" IS NOT NULL;
  CREATE INDEX "offers_expiresAt" ON offers ("expiresAt") WHERE "expiresAt" IS NOT NULL;
  CREATE INDEX "offers_acknowledgeBy" ON offers ("acknowledgeBy") WHERE "acknowledgeBy" IS NOT NULL;
`;

const addEvents = `INSERT INTO "callEvents"
  ("orgId", at, kind, "requestId", "sessionId", "seatId", "agentId", "skillId", reason, "lastedMs")`;
const agentOfSeat = `CASE kind WHEN 'agent' THEN "userId" END`;

// Earlier calls get the events that their rows still tell of.
const history = `
  CREATE TABLE "callEvents" (
    id COUNTING KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    at BIGINT NOT NULL,
    kind TEXT NOT NULL,
    "requestId" TEXT,
    "sessionId" TEXT,
    "seatId" TEXT,
    "agentId" TEXT,
    "skillId" TEXT,
    reason TEXT,
    "lastedMs" BIGINT
  );
  ${addEvents} SELECT "orgId", "startedAt", 'queued', "requestId", NULL, NULL, NULL, "skillId", cause, NULL
    FROM stays;
  ${addEvents} SELECT "orgId", COALESCE("endedAt", "startedAt"), state, "requestId", NULL, NULL, NULL,
    "skillId", cause, "endedAt" - "startedAt" FROM stays WHERE "expiresAt" IS NULL;
  ${addEvents} SELECT "orgId", "startedAt", 'dialled', NULL, id, NULL, NULL, NULL, NULL, NULL
    FROM sessions WHERE direction = 'outbound';
  ${addEvents} SELECT "orgId", "joinedAt", 'joined', NULL, "sessionId", id, ${agentOfSeat}, NULL, NULL, NULL
    FROM seats;
  ${addEvents} SELECT "orgId", "createdAt", 'transferred', NULL, "sessionId", NULL, "fromAgentId", "toSkillId",
    CASE warm WHEN 1 THEN 'warm' ELSE 'cold' END, NULL FROM transfers WHERE state = 'accepted';
  ${addEvents} SELECT "orgId", "leftAt", 'left', NULL, "sessionId", id, ${agentOfSeat}, NULL, NULL,
    CASE WHEN NOT EXISTS (
      SELECT 1 FROM "callRecords" WHERE "sessionId" = seats."sessionId" AND answered = 0
    ) THEN "leftAt" - "joinedAt" END FROM seats WHERE "leftAt" IS NOT NULL;
  ${addEvents} SELECT "orgId", "endedAt", 'ended', "requestId", id, NULL, NULL, NULL, state, NULL
    FROM sessions WHERE "endedAt" IS NOT NULL;
  CREATE INDEX call_events_by_time ON "callEvents" ("orgId", at);

  CREATE TABLE "statusSpans" (
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "agentId" TEXT NOT NULL REFERENCES agents,
    status TEXT NOT NULL,
    "sessionId" TEXT,
    "startedAt" BIGINT NOT NULL,
    "endedAt" BIGINT NOT NULL
  );
  CREATE INDEX status_spans_by_time ON "statusSpans" ("orgId", "endedAt");
`;

export const callModel = migrationOf(
  peopleAndSeats + stays + offersWithForeignKeys + history,
);
