import { Refusal } from '../../protocol/errors';
import type { CallStory } from '../../protocol/records';
import type { Db } from '../base/db/open';
import type { AgentPrincipal } from '../base/principal';

/** Who took part in a call, and what passed in it. It is for the call's agents, and for supervisors. */
export async function readStory(
  db: Db,
  reader: AgentPrincipal,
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
    ({ userId }) => reader.role === 'supervisor' || userId === reader.id,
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
  const readsUntil = reader.role === 'supervisor' ? null : ownSeat?.leftAt;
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
