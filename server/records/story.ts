import { Refusal } from '../../protocol/errors';
import type { CallStory } from '../../protocol/records';
import type { Db } from '../base/db/open';
import { readsEveryCall, type Staff } from '../base/principal';

/** Who took part in a call, and what passed in it. It is for the call's agents, supervisors and API keys. */
export async function readStory(
  db: Db,
  reader: Staff,
  sessionId: string,
): Promise<CallStory> {
  const seats = await db
    .selectFrom('seats')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('orgId', '=', reader.orgId)
    .orderBy('arrival')
    .orderBy('kind', 'desc')
    .execute();
  const mayRead = seats.some(
    ({ userId }) => readsEveryCall(reader) || userId === reader.id,
  );
  if (!mayRead) {
    throw new Refusal('not_found');
  }
  const transfers = await db
    .selectFrom('transfers')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('arrival')
    .execute();
  const ownSeat = seats.findLast(({ userId }) => userId === reader.id);
  const readsUntil = readsEveryCall(reader) ? null : ownSeat?.leftAt;
  const chat = await db
    .selectFrom('chatMessages')
    .select(['senderName', 'text', 'aside', 'sentAt'])
    .where('sessionId', '=', sessionId)
    .where('sentAt', '<=', readsUntil ?? Number.MAX_SAFE_INTEGER)
    .orderBy('rev')
    .execute();
  const pages = await db
    .selectFrom('browsedPages')
    .select('url')
    .where('sessionId', '=', sessionId)
    .orderBy('arrival')
    .execute();
  const { rating } = await db
    .selectFrom('sessions')
    .select('rating')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return {
    rating,
    chat: chat.map(message => ({ ...message, aside: message.aside === 1 })),
    pages: pages.map(({ url }) => url),
    participants: seats,
    transfers: transfers.map(transfer => ({
      ...transfer,
      warm: transfer.warm === 1,
      takenByName:
        seats.find(({ id }) => id === transfer.takenBySeatId)?.displayName ??
        null,
    })),
  };
}
