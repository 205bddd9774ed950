import { type ChatMessage, NewChatMessage } from '../../protocol/chat';
import { chatLimits } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import { InSession } from '../../protocol/share';
import type { Db } from '../base/db/open';
import type { CommandTable } from '../base/sockets/commands';
import { audience } from '../base/sockets/hub';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { getOwnSeat } from '../seats/queries';
import { runSeated } from '../seats/seated';

async function postMessage(
  change: Change,
  seat: SeatRow,
  draft: NewChatMessage,
): Promise<ChatMessage> {
  const own = change.tx
    .selectFrom('chatMessages')
    .where('sessionId', '=', seat.sessionId)
    .where('senderId', '=', seat.id);
  const repeated = await own
    .selectAll()
    .where('id', '=', draft.id)
    .executeTakeFirst();
  if (repeated) {
    return repeated;
  }
  const { count } = await own
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= chatLimits.messagesPerPerson) {
    throw new Refusal('chat_full');
  }
  const message = {
    ...draft,
    senderId: seat.id,
    senderName: seat.displayName,
    sentAt: change.now,
    rev: change.org.revision,
  };
  await change.tx.insertInto('chatMessages').values(message).execute();
  change.emit(audience.session(seat.sessionId), 'chat', message);
  return message;
}

/** A colleague who joins reads it all. A guest does not read what was typed before they came. */
function listMessages(db: Db, seat: SeatRow): Promise<ChatMessage[]> {
  return db
    .selectFrom('chatMessages')
    .selectAll()
    .where('sessionId', '=', seat.sessionId)
    .where('rev', '>=', seat.kind === 'agent' ? 0 : seat.arrival)
    .orderBy('rev')
    .execute();
}

export function chatCommands(
  commands: CommandTable,
  { db, desk }: Context,
): void {
  commands.on('chat', NewChatMessage, (draft, { data }) =>
    runSeated(desk, data.principal, draft.sessionId, (change, seat) =>
      postMessage(change, seat, draft),
    ),
  );

  commands.on('chat.sync', InSession, async ({ sessionId }, { data }) =>
    listMessages(db, await getOwnSeat(db, data.principal.id, sessionId)),
  );
}

/** Chat is kept only so that people can catch up during the call. */
export async function eraseEndedChats(db: Db): Promise<void> {
  await db
    .deleteFrom('chatMessages')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('sessions')
          .select('sessions.id')
          .whereRef('sessions.id', '=', 'chatMessages.sessionId')
          .where('endedAt', 'is not', null),
      ),
    )
    .execute();
}
