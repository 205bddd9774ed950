import { migrationOf } from './sql';

export const auth = migrationOf(`
  CREATE TABLE "serverKeys" (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE passwords (
    "agentId" TEXT PRIMARY KEY REFERENCES agents,
    hash TEXT NOT NULL,
    "familiarAddress" TEXT
  );

  CREATE TABLE "passwordAttempts" (
    account TEXT NOT NULL,
    address TEXT NOT NULL,
    count INTEGER NOT NULL,
    "expiresAt" BIGINT NOT NULL,
    PRIMARY KEY (account, address)
  );
  CREATE INDEX password_attempts_by_address ON "passwordAttempts" (address);

  CREATE TABLE credentials (
    "idHash" TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    "signInId" TEXT,
    "accountId" TEXT,
    rotation INTEGER NOT NULL DEFAULT 0,
    consumed INTEGER NOT NULL DEFAULT 0,
    "expiresAt" BIGINT NOT NULL,
    PRIMARY KEY ("idHash", kind)
  );
  CREATE INDEX credentials_by_sign_in ON credentials ("signInId", kind);
  CREATE INDEX credentials_by_account ON credentials ("accountId");
  CREATE INDEX credentials_by_expiry ON credentials ("expiresAt");

  CREATE TABLE workstations (
    "agentId" TEXT PRIMARY KEY REFERENCES agents,
    "signInId" TEXT NOT NULL UNIQUE,
    revoked INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX workstations_by_revoked ON workstations (revoked);
`);
