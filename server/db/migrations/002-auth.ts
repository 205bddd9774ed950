import { migrationOf } from './sql';

export const auth = migrationOf(`
  CREATE TABLE "scriptTokens" (
    "tokenHash" TEXT PRIMARY KEY,
    "agentId" TEXT NOT NULL REFERENCES agents,
    "expiresAt" BIGINT NOT NULL
  );
`);
