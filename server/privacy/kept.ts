import { sql, type SqlBool } from 'kysely';

// Erasing keeps a row, for the reports, and empties its name. These are spelled as in their indexes.

export const isKeptCustomer = sql<SqlBool>`customers."searchText" <> ''`;
export const isKeptCall = sql<SqlBool>`sessions."partyName" <> ''`;
export const isKeptVisit = sql<SqlBool>`visits."displayName" <> ''`;
