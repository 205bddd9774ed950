import { sql, type SqlBool } from 'kysely';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import type { SharedRow } from '../schema/tables/content';

type PastCall = {
  sessionId: string;
  requestId: string | null;
  leftAt: number;
  rating: number | null;
};

/** The calls that a customer has lately left, the latest first: a Reconnect makes more than one. */
async function listPastCalls(
  db: Db,
  visitId: string,
  now: number,
): Promise<PastCall[]> {
  const calls = await db
    .selectFrom('seats')
    .innerJoin('sessions', 'sessions.id', 'seats.sessionId')
    .select(['sessionId', 'requestId', 'leftAt', 'rating'])
    .$narrowType<{ leftAt: number }>()
    .where('userId', '=', visitId)
    // Spelled out, as in the index.
    .where(sql<SqlBool>`seats.kind = 'customer' and "leftAt" is not null`)
    .where('departure', '!=', 'removed')
    .orderBy('seats.arrival', 'desc')
    .execute();
  return calls.some(({ leftAt }) => now < leftAt + periods.takeaway)
    ? calls
    : [];
}

/** What was shared before the customer left, each file or link once. */
export async function findTakeaway(
  db: Db,
  visitId: string,
  now: number,
): Promise<{
  items: SharedRow[];
  until: number;
  rating: number | null;
} | null> {
  const calls = await listPastCalls(db, visitId, now);
  if (!calls[0]) {
    return null;
  }
  const shared = await db
    .selectFrom('sharedItems')
    .selectAll()
    .where(eb =>
      eb.or(
        calls.map(({ sessionId, leftAt }) =>
          eb('sessionId', '=', sessionId).and('sharedAt', '<=', leftAt),
        ),
      ),
    )
    .orderBy('arrival')
    .execute();
  const once = new Map(shared.map(item => [item.fileId ?? item.url, item]));
  const { leftAt, rating } = calls[0];
  return {
    items: [...once.values()],
    until: leftAt + periods.takeaway,
    rating,
  };
}

/** The first rating stands, and is returned. Reports count it for the agent who stayed to the end. */
export async function rateCall(
  change: Change,
  visitId: string,
  rating: number,
): Promise<number> {
  const { tx, now } = change;
  const [call] = await listPastCalls(tx, visitId, now);
  if (!call) {
    throw new Refusal('not_found');
  }
  const { sessionId, requestId, leftAt } = call;
  if (call.rating !== null) {
    return call.rating;
  }
  const agent = await tx
    .selectFrom('seats')
    .select('userId')
    .where('sessionId', '=', sessionId)
    .where('kind', '=', 'agent')
    .where('joinedAt', '<=', leftAt)
    .orderBy(
      eb => eb.fn.coalesce('leftAt', eb.lit(Number.MAX_SAFE_INTEGER)),
      'desc',
    )
    .orderBy('arrival')
    .executeTakeFirst();
  const stay = await tx
    .selectFrom('stays')
    .select('skillId')
    .where('requestId', '=', visitId)
    .where('state', '=', 'answered')
    .orderBy('turn', 'desc')
    .executeTakeFirst();
  await updateRow(tx, 'sessions', sessionId, { rating });
  change.record({
    kind: 'rated',
    reason: String(rating),
    sessionId,
    requestId,
    agentId: agent?.userId,
    skillId: stay?.skillId,
  });
  return rating;
}
