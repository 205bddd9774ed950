import { type Expression, sql } from 'kysely';
import {
  MOST_CALLS_COUNTED,
  type RetentionPreview,
} from '../../protocol/privacy';
import type { Condition, Db } from '../base/db/open';
import type { Change } from '../desk/change';
import type { OrgRow } from '../schema/tables/desk';
import {
  blankIfTraceless,
  blankVisits,
  deleteFollowUps,
  deleteLinks,
} from './blank';
import { eraseCall, type Step } from './eraseCall';
import {
  anyIn,
  hasTraces,
  isKeptCall,
  isKeptCustomer,
  isKeptVisit,
} from './kept';

// What a retention period erases. Each command asks again, so a longer period or a new follow-up holds at once.

const DAY_MS = 24 * 60 * 60_000;

/** What ended before this is due. With no period, nothing did. */
export function cutoffOf(
  { retentionDays }: Pick<OrgRow, 'retentionDays'>,
  now: number,
): number {
  return retentionDays ? now - retentionDays * DAY_MS : -1;
}

const hasOpenFollowUp = (link: Condition): Condition =>
  anyIn({ followUps: sql`${link} and "closedAt" is null` });

export const isCallDue = (before: number): Condition =>
  sql`(${isKeptCall} and sessions."endedAt" < ${before}
    and not ${hasOpenFollowUp(sql`"customerId" = sessions."customerId"`)}
    and not ${hasOpenFollowUp(sql`"sessionId" = sessions.id`)})`;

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

export function isCustomerDue(before: number): Condition {
  const hasOldTraces = anyIn(oldTraces(sql.ref('customers.id'), before));
  return sql`(${isKeptCustomer} and customers."createdAt" < ${before}
    and not ${hasOpenFollowUp(sql`"customerId" = customers.id`)}
    and (not ${hasTraces} or ${hasOldTraces}))`;
}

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

export async function eraseOldTraces(
  change: Change,
  id: string,
): Promise<void> {
  const { tx, org, now } = change;
  const before = cutoffOf(org, now);
  const isDue = await tx
    .selectFrom('customers')
    .select('id')
    .where('id', '=', id)
    .where(isCustomerDue(before))
    .executeTakeFirst();
  if (isDue) {
    const old = oldTraces(sql.val(id), before);
    await blankVisits(tx, old.visits);
    await deleteFollowUps(change, old.followUps);
    await deleteLinks(change, old.links);
    await blankIfTraceless(tx, id);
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
