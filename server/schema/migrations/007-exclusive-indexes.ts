import { migrationOf } from './sql';

// Each partial index names its own key in its condition, so that only a search by that key can use it.
// PostgreSQL takes an index that was empty at a quiet time to be free to read whole, for any search.
// The other ways of finding an offer or a seat get indexes of their own.
export const exclusiveIndexes = migrationOf(`
  DROP INDEX one_open_offer_per_agent;
  CREATE UNIQUE INDEX one_open_offer_per_agent ON offers ("agentId")
    WHERE state = 'open' AND "agentId" IS NOT NULL;

  DROP INDEX one_open_offer_per_request;
  CREATE UNIQUE INDEX one_open_offer_per_request ON offers ("requestId")
    WHERE state = 'open' AND "requestId" IS NOT NULL;

  CREATE INDEX offers_by_transfer ON offers ("transferId") WHERE "transferId" IS NOT NULL;
  CREATE INDEX offers_by_invitation ON offers ("invitationId") WHERE "invitationId" IS NOT NULL;

  DROP INDEX one_seat_per_person;
  CREATE UNIQUE INDEX one_seat_per_person ON participants ("userId")
    WHERE "leftAt" IS NULL AND "userId" IS NOT NULL;
  CREATE INDEX participants_by_id ON participants (id);

  DROP INDEX ranks_in_order;
  CREATE INDEX ranks_in_order ON ranks ("skillId", level DESC, "readySince", "agentId")
    WHERE "skillId" IS NOT NULL;
`);
