import { migrationOf } from './sql';

// A customer's latest follow-ups are read whenever they get a link or another follow-up.
export const latestFollowUps = migrationOf(`
  DROP INDEX follow_ups_by_customer;
  CREATE INDEX follow_ups_by_customer ON "followUps" ("customerId", "createdAt")
    WHERE "customerId" IS NOT NULL;
`);
