import { migrationOf } from './sql';

export const hold = migrationOf(`
  ALTER TABLE sessions ADD COLUMN "heldAt" BIGINT;
  CREATE INDEX sessions_on_hold ON sessions ("heldAt") WHERE "heldAt" IS NOT NULL;
  ALTER TABLE seats ADD COLUMN place TEXT NOT NULL DEFAULT 'main';
  ALTER TABLE seats ADD COLUMN "movedRev" BIGINT NOT NULL DEFAULT 0;
  ALTER TABLE seats ADD COLUMN unconfirmed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE "chatMessages" ADD COLUMN aside INTEGER NOT NULL DEFAULT 0;
`);
