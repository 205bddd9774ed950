import { type Expression, sql, type SqlBool } from 'kysely';
import {
  MOST_CALLS_COUNTED,
  type RetentionPreview,
} from '../../protocol/privacy';
import type { Db } from '../base/db/open';
import type { Change } from '../desk/change';
import type { OrgRow } from '../schema/tables/desk';
import {
  blankCustomer,
  blankVisits,
  deleteFollowUps,
  deleteLinks,
} from './blank';
import { eraseCall, type Step } from './eraseCall';
import { isKeptCall, isKeptCustomer, isKeptVisit } from './kept';

// What a retention period erases. Each command asks again, so a longer period or a new follow-up holds at once.

type Condition = Expression<SqlBool>;

const DAY_MS = 24 * 60 * 60_000;

/** What ended before this is due. With no period, nothing did. */
export function cutoffOf(
  { retentionDays }: Pick<OrgRow, 'retentionDays'>,
  now: number,
): number {
  return retentionDays ? now - retentionDays * DAY_MS : -1;
}

const hasOpenFollowUp = (column: string, id: string): Condition =>
  sql`exists (select 1 from "followUps"
    where ${sql.ref(`followUps.${column}`)} = ${sql.ref(
    id,
  )} and "closedAt" is null)`;

export const isCallDue = (before: number): Condition =>
  sql`(${isKeptCall} and sessions."endedAt" < ${before}
    and not ${hasOpenFollowUp('customerId', 'sessions.customerId')}
    and not ${hasOpenFollowUp('sessionId', 'sessions.id')})`;

/** What a customer has apart from calls: waits that nobody answered, follow-ups and links. */
function oldTraces(
  customerId: Expression<string>,
  before: number,
): Record<'visits' | 'followUps' | 'links', Condition> {
  const theirs = sql`"customerId" = ${customerId}`;
  return {
    visits: sql`${theirs} and ${isKeptVisit} and ending is not null
      and exists (select 1 from requests where requests.id = visits.id and "createdAt" < ${before})
      and not exists (select 1 from sessions where "requestId" = visits.id and ${isKeptCall})`,
    followUps: sql`${theirs} and "closedAt" < ${before}`,
    links: sql`${theirs} and coalesce("revokedAt", "expiresAt") < ${before}`,
  };
}

const anyIn = (conditions: Record<string, Condition>): Condition =>
  sql`(${sql.join(
    Object.entries(conditions).map(
      ([table, which]) =>
        sql`exists (select 1 from ${sql.table(table)} where ${which})`,
    ),
    sql` or `,
  )})`;

const isTheirs = sql<SqlBool>`"customerId" = customers.id`;
const hasTraces = anyIn({
  sessions: sql`${isTheirs} and ${isKeptCall}`,
  visits: sql`${isTheirs} and ${isKeptVisit}`,
  invitations: sql`${isTheirs} and "displayName" <> ''`,
  followUps: isTheirs,
  links: isTheirs,
});

export const isCustomerDue = (before: number): Condition =>
  sql`(${isKeptCustomer} and customers."createdAt" < ${before}
    and not ${hasOpenFollowUp('customerId', 'customers.id')}
    and (not ${hasTraces} or ${anyIn(
    oldTraces(sql.ref('customers.id'), before),
  )}))`;

export const eraseOldCall =
  (id: string): Step =>
  async change => {
    const session = await change.tx
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', id)
      .where(isCallDue(cutoffOf(change.org, change.now)))
      .executeTakeFirst();
    return !session || eraseCall(session)(change);
  };

/** The customer goes with the last of their traces. */
export async function eraseOldTraces(
  change: Change,
  id: string,
): Promise<void> {
  const { tx, org, now } = change;
  const before = cutoffOf(org, now);
  const customer = tx.selectFrom('customers').select('id').where('id', '=', id);
  if (!(await customer.where(isCustomerDue(before)).executeTakeFirst())) {
    return;
  }
  const old = oldTraces(sql.val(id), before);
  await blankVisits(tx, old.visits);
  await deleteFollowUps(change, old.followUps);
  await deleteLinks(change, old.links);
  if (!(await customer.where(hasTraces).executeTakeFirst())) {
    await blankCustomer(tx, id);
  }
}

export async function previewRetention(
  db: Db,
  orgId: string,
  before: number,
): Promise<RetentionPreview> {
  const calls = await db
    .selectFrom('sessions')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isCallDue(before))
    .limit(MOST_CALLS_COUNTED)
    .execute();
  return { before, calls: calls.length };
}
