import { migrationOf } from './sql';

export const hoursAndStory = migrationOf(`
  ALTER TABLE organisations ADD COLUMN hours TEXT;
  ALTER TABLE skills ADD COLUMN hours TEXT;

  ALTER TABLE sessions ADD COLUMN rating INTEGER CHECK (rating BETWEEN 1 AND 5);
  CREATE INDEX seats_left_by_customer ON seats ("userId")
    WHERE "userId" IS NOT NULL AND kind = 'customer' AND "leftAt" IS NOT NULL;

  CREATE TABLE "browsedPages" (
    "sessionId" TEXT NOT NULL REFERENCES sessions,
    arrival BIGINT NOT NULL,
    url TEXT NOT NULL,
    PRIMARY KEY ("sessionId", arrival)
  );
`);
