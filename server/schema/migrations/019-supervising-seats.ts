import { migrationOf } from './sql';

export const supervisingSeats = migrationOf(`
  ALTER TABLE seats ADD COLUMN supervising INTEGER NOT NULL DEFAULT 0;
`);
