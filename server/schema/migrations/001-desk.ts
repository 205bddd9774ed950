import { migrationOf } from './sql';

const deadlineIndexes = [
  ['agents', 'wrapUpEndsAt'],
  ['agents', 'offlineAt'],
  ['visitors', 'placeLostAt'],
  ['requests', 'heldUntil'],
  ['requests', 'expiresAt'],
  ['offers', 'expiresAt'],
  ['offers', 'acknowledgeBy'],
  ['participants', 'releaseAt'],
  ['invitations', 'expiresAt'],
  ['transfers', 'expiresAt'],
].map(
  ([table, column]) =>
    `CREATE INDEX "${table}_${column}" ON ${table} ("${column}") WHERE "${column}" IS NOT NULL;`,
);

export const desk = migrationOf(`
  CREATE TABLE organisations (
    id TEXT PRIMARY KEY,
    slug TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    "offerSeconds" INTEGER NOT NULL DEFAULT 20,
    "wrapUpSeconds" INTEGER NOT NULL DEFAULT 120,
    "cobrowseSites" TEXT NOT NULL DEFAULT '[]',
    "webhookUrl" TEXT,
    "webhookSecret" TEXT,
    revision BIGINT NOT NULL DEFAULT 0
  );

  CREATE TABLE agents (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "authIssuer" TEXT NOT NULL,
    "authSubject" TEXT,
    email TEXT NOT NULL UNIQUE,
    "displayName" TEXT NOT NULL,
    "nameKey" TEXT NOT NULL DEFAULT '',
    role TEXT NOT NULL,
    active INTEGER NOT NULL DEFAULT 1,
    status TEXT NOT NULL DEFAULT 'offline',
    "statusReason" TEXT,
    "missedInRow" INTEGER NOT NULL DEFAULT 0,
    "lastStatusAt" BIGINT NOT NULL,
    "afterWrapUp" TEXT NOT NULL DEFAULT 'available',
    "statusBeforeDialling" TEXT,
    "wrapUpSessionId" TEXT,
    "wrapUpEndsAt" BIGINT,
    "socketId" TEXT,
    "nodeId" TEXT,
    "deviceId" TEXT,
    responsive INTEGER NOT NULL DEFAULT 1,
    "offlineAt" BIGINT,
    UNIQUE ("authIssuer", "authSubject")
  );
  CREATE INDEX agents_by_name ON agents ("orgId", "nameKey", id);
  CREATE INDEX agents_by_status ON agents ("orgId", status);

  CREATE TABLE skills (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    name TEXT NOT NULL,
    "nameKey" TEXT NOT NULL,
    active INTEGER NOT NULL DEFAULT 1,
    UNIQUE ("orgId", "nameKey")
  );

  CREATE TABLE "agentSkills" (
    "agentId" TEXT NOT NULL REFERENCES agents,
    "skillId" TEXT NOT NULL REFERENCES skills ON DELETE CASCADE,
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 5),
    "readySince" BIGINT,
    PRIMARY KEY ("agentId", "skillId")
  );
  CREATE INDEX agent_skills_by_skill ON "agentSkills" ("skillId");
  CREATE INDEX agents_in_rank ON "agentSkills" ("skillId", level DESC, "readySince", "agentId")
    WHERE "readySince" IS NOT NULL;

  CREATE TABLE visitors (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "tokenHash" TEXT NOT NULL UNIQUE,
    "displayName" TEXT NOT NULL,
    "socketId" TEXT,
    "nodeId" TEXT,
    dropped INTEGER NOT NULL DEFAULT 0,
    "placeLostAt" BIGINT,
    ending TEXT
  );
  CREATE INDEX visitors_by_node ON visitors ("nodeId") WHERE "nodeId" IS NOT NULL;

  CREATE TABLE requests (
    id TEXT PRIMARY KEY REFERENCES visitors,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "skillId" TEXT REFERENCES skills ON DELETE SET NULL,
    "customerName" TEXT NOT NULL,
    channel TEXT NOT NULL,
    priority INTEGER NOT NULL CHECK (priority BETWEEN 0 AND 9),
    "createdAt" BIGINT NOT NULL,
    arrival BIGINT NOT NULL,
    state TEXT NOT NULL,
    "agentId" TEXT REFERENCES agents,
    "passedBy" TEXT NOT NULL DEFAULT '[]',
    "heldUntil" BIGINT,
    "expiresAt" BIGINT,
    origin TEXT
  );
  CREATE INDEX requests_in_order ON requests ("orgId", state, priority DESC, arrival);
  CREATE INDEX requests_by_age ON requests ("orgId", "createdAt");
  CREATE INDEX requests_by_origin ON requests (origin) WHERE origin IS NOT NULL;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "roomName" TEXT NOT NULL,
    direction TEXT NOT NULL,
    "requestId" TEXT REFERENCES requests,
    state TEXT NOT NULL,
    "partyName" TEXT NOT NULL,
    "skillName" TEXT,
    "startedAt" BIGINT NOT NULL,
    "endedAt" BIGINT
  );

  CREATE TABLE participants (
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    id TEXT NOT NULL,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    kind TEXT NOT NULL,
    "refId" TEXT,
    "userId" TEXT NOT NULL,
    "displayName" TEXT NOT NULL,
    "joinedAt" BIGINT NOT NULL,
    arrival BIGINT NOT NULL,
    "leftAt" BIGINT,
    "releaseAt" BIGINT,
    PRIMARY KEY ("sessionId", id)
  );
  CREATE UNIQUE INDEX one_seat_per_person ON participants ("userId") WHERE "leftAt" IS NULL;

  CREATE TABLE invitations (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    "inviterName" TEXT NOT NULL,
    "displayName" TEXT NOT NULL,
    "agentId" TEXT REFERENCES agents,
    "contactId" TEXT,
    kind TEXT NOT NULL,
    code TEXT UNIQUE,
    delivery TEXT,
    state TEXT NOT NULL,
    arrival BIGINT NOT NULL,
    "expiresAt" BIGINT
  );
  CREATE INDEX invitations_by_session ON invitations ("sessionId");

  CREATE TABLE transfers (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    "fromAgentId" TEXT NOT NULL REFERENCES agents,
    "fromName" TEXT NOT NULL,
    "toAgentId" TEXT REFERENCES agents,
    "toSkillId" TEXT,
    "toName" TEXT NOT NULL,
    warm INTEGER NOT NULL,
    note TEXT,
    "formerSkillId" TEXT REFERENCES skills ON DELETE SET NULL,
    "formerPriority" INTEGER,
    state TEXT NOT NULL,
    "createdAt" BIGINT NOT NULL,
    arrival BIGINT NOT NULL,
    "expiresAt" BIGINT
  );
  CREATE INDEX transfers_by_session ON transfers ("sessionId");
  CREATE UNIQUE INDEX one_pending_transfer ON transfers ("sessionId") WHERE state = 'pending';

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
  CREATE UNIQUE INDEX one_open_offer_per_agent ON offers ("agentId") WHERE state = 'open';
  CREATE UNIQUE INDEX one_open_offer_per_request ON offers ("requestId") WHERE state = 'open';

  CREATE TABLE "callRecords" (
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    "agentId" TEXT NOT NULL REFERENCES agents,
    "orgId" TEXT NOT NULL REFERENCES organisations,
    direction TEXT NOT NULL,
    "partyName" TEXT NOT NULL,
    "skillName" TEXT,
    "startedAt" BIGINT NOT NULL,
    "endedAt" BIGINT,
    "durationSec" INTEGER NOT NULL DEFAULT 0,
    answered INTEGER NOT NULL DEFAULT 1,
    dropped INTEGER NOT NULL DEFAULT 0,
    outcome TEXT,
    notes TEXT NOT NULL DEFAULT '',
    "savedAt" BIGINT,
    version INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY ("sessionId", "agentId")
  );
  CREATE INDEX records_by_agent ON "callRecords" ("agentId", "startedAt", "sessionId");
  CREATE INDEX records_by_organisation ON "callRecords" ("orgId", "startedAt", "sessionId", "agentId");

  CREATE TABLE nodes (id TEXT PRIMARY KEY, "beatAt" BIGINT NOT NULL);

  ${deadlineIndexes.join('\n')}
`);
