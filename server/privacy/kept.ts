import { sql, type SqlBool } from 'kysely';
import type { Condition } from '../base/db/open';

// Erasing keeps a row, for the reports, and empties its name. These are spelled as in their indexes.

export const isKeptCustomer = sql<SqlBool>`customers."searchText" <> ''`;
export const isKeptCall = sql<SqlBool>`sessions."partyName" <> ''`;
export const isKeptVisit = sql<SqlBool>`visits."displayName" <> ''`;

/** True if any of these tables has a row that meets its condition. */
export function anyIn(conditions: Record<string, Condition>): Condition {
  const tests = Object.entries(conditions).map(
    ([table, which]) =>
      sql`exists (select 1 from ${sql.table(table)} where ${which})`,
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

const isTheirs = sql<SqlBool>`"customerId" = customers.id`;

/** Whether anything that names a customer is still kept. */
export const hasTraces = anyIn({
  sessions: sql`${isTheirs} and ${isKeptCall}`,
  visits: sql`${isTheirs} and ${isKeptVisit}`,
  invitations: sql`${isTheirs} and "displayName" <> ''`,
  followUps: isTheirs,
  links: isTheirs,
});
