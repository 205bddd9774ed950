import type { CallerBrief } from '../../protocol/offers';
import type { Db } from '../base/db/open';

/** What a ringing agent is told of a verified customer. The notes are for those who have answered. */
export async function readCallerBrief(
  db: Db,
  customerId: string,
  call: { sessionId: string; linkId: string | null },
): Promise<CallerBrief | undefined> {
  const customer = await db
    .selectFrom('customers')
    .leftJoin('links', join => join.on('links.id', '=', call.linkId ?? ''))
    .select(['reference', 'startsAt as appointmentAt'])
    .where('customers.id', '=', customerId)
    .executeTakeFirst();
  if (!customer?.reference) {
    return undefined;
  }
  const lastCall = await db
    .selectFrom('sessions')
    .innerJoin('callRecords', 'callRecords.sessionId', 'sessions.id')
    .select(['sessions.startedAt', 'outcome'])
    .where('sessions.customerId', '=', customerId)
    .where('sessions.id', '!=', call.sessionId)
    .where('answered', '=', 1)
    .orderBy('sessions.startedAt', 'desc')
    .orderBy('sessions.id', 'desc')
    .orderBy('callRecords.startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { ...customer, reference: customer.reference, lastCall };
}

/** The same for a call that is under way, which a colleague is asked into. */
export async function readSessionBrief(
  db: Db,
  sessionId: string,
): Promise<CallerBrief | undefined> {
  const { customerId, linkId } = await db
    .selectFrom('sessions')
    .leftJoin('visits', 'visits.id', 'sessions.requestId')
    .select(['sessions.customerId', 'linkId'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return customerId
    ? readCallerBrief(db, customerId, { sessionId, linkId })
    : undefined;
}
