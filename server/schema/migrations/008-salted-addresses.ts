import { migrationOf } from './sql';

// Network addresses were hashed without a salt, so each could be found by trying them all.
export const saltedAddresses = migrationOf(`
  UPDATE requests SET origin = NULL WHERE origin IS NOT NULL;
  UPDATE passwords SET "familiarAddress" = NULL;
  DELETE FROM "passwordAttempts";
`);
