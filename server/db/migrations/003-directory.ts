import { migrationOf } from './sql';

export const directory = migrationOf(`
  CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    "ownerAgentId" TEXT NOT NULL REFERENCES agents,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    "callAddress" TEXT NOT NULL
  );
`);
