import { migrationOf } from './sql';

export const storedBytes = migrationOf(`
  ALTER TABLE organisations ADD COLUMN "storedBytes" BIGINT NOT NULL DEFAULT 0;
  UPDATE organisations SET "storedBytes" =
    (SELECT COALESCE(SUM(size), 0) FROM files WHERE "orgId" = organisations.id);
  DROP INDEX file_sizes;
`);
