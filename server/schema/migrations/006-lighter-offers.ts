import { migrationOf } from './sql';

// Offers are made in bulk, so each should write as little as it can. Leaving `ranks` is a delete,
// which costs less than an update. `offers` is rebuilt without its foreign keys, whose checks took
// as long as the insert: an offer is kept for an hour, and nothing that it names is ever deleted.
export const lighterOffers = migrationOf(`
  CREATE TABLE ranks (
    "agentId" TEXT NOT NULL,
    "skillId" TEXT NOT NULL,
    level INTEGER NOT NULL,
    "readySince" BIGINT NOT NULL,
    PRIMARY KEY ("agentId", "skillId"),
    FOREIGN KEY ("agentId", "skillId") REFERENCES "agentSkills" ON DELETE CASCADE
  );
  CREATE INDEX ranks_in_order ON ranks ("skillId", level DESC, "readySince", "agentId");
  INSERT INTO ranks SELECT "agentId", "skillId", level, "readySince"
    FROM "agentSkills" WHERE "readySince" IS NOT NULL;
  DROP INDEX agents_in_rank;
  ALTER TABLE "agentSkills" DROP COLUMN "readySince";

  ALTER TABLE offers RENAME TO "formerOffers";
  CREATE TABLE offers (
    id TEXT PRIMARY KEY,
    "orgId" TEXT NOT NULL,
    "agentId" TEXT NOT NULL,
    kind TEXT NOT NULL,
    "sessionId" TEXT NOT NULL,
    "requestId" TEXT,
    "transferId" TEXT,
    "invitationId" TEXT,
    card TEXT NOT NULL,
    state TEXT NOT NULL,
    "createdAt" BIGINT NOT NULL,
    "expiresAt" BIGINT,
    "acknowledgeBy" BIGINT
  );
  INSERT INTO offers SELECT * FROM "formerOffers";
  DROP TABLE "formerOffers";
  CREATE UNIQUE INDEX one_open_offer_per_agent ON offers ("agentId") WHERE state = 'open';
  CREATE UNIQUE INDEX one_open_offer_per_request ON offers ("requestId") WHERE state = 'open';
  CREATE INDEX "offers_expiresAt" ON offers ("expiresAt") WHERE "expiresAt" IS NOT NULL;
  CREATE INDEX "offers_acknowledgeBy" ON offers ("acknowledgeBy") WHERE "acknowledgeBy" IS NOT NULL;

  DROP INDEX requests_by_age;
  CREATE INDEX lost_requests ON requests ("orgId", "createdAt") WHERE state IN ('abandoned', 'expired');
`);
