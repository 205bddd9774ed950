import { migrationOf } from './sql';

// The index holds `searchText` so that a search reads no row that it does not return.
export const directory = migrationOf(`
  CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    "ownerAgentId" TEXT NOT NULL REFERENCES agents,
    "nameKey" TEXT NOT NULL,
    "searchText" TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    organisation TEXT,
    "callAddress" TEXT NOT NULL,
    email TEXT,
    notes TEXT,
    "createdAt" BIGINT NOT NULL
  );
  CREATE INDEX contacts_by_name ON contacts ("ownerAgentId", "nameKey", id, "searchText");
`);
