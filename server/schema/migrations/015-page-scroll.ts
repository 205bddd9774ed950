import { migrationOf } from './sql';

export const pageScroll = migrationOf(`
  ALTER TABLE "sharedItems" ADD COLUMN scroll DOUBLE PRECISION NOT NULL DEFAULT 0;
`);
