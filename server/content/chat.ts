import { type ChatMessage, NewChatMessage } from '../../protocol/chat';
import { chatLimits } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import { mayReceive, type Place } from '../../protocol/places';
import { InSession } from '../../protocol/share';
import type { Db } from '../base/db/open';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { getOwnSeat } from '../seats/queries';
import { runSeated } from '../seats/seated';
import { assertReachesMainRoom, tellCall } from '../seats/tell';

const originOf = ({ aside }: ChatMessage): Place => (aside ? 'aside' : 'main');

const messageView = (
  row: Omit<ChatMessage, 'aside'> & { aside: number },
): ChatMessage => ({ ...row, aside: row.aside === 1 });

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
    return messageView(repeated);
  }
  const { count } = await own
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= chatLimits.messagesPerPerson) {
    throw new Refusal('chat_full');
  }
  // What was typed aside stays aside, even if it arrives after Resume.
  const { aside = seat.place === 'aside' } = draft;
  if (aside && seat.kind === 'customer') {
    throw new Refusal('forbidden');
  }
  if (!aside && seat.kind !== 'agent') {
    assertReachesMainRoom(seat);
  }
  const message = {
    ...draft,
    aside,
    senderId: seat.id,
    senderName: seat.displayName,
    sentAt: change.now,
    rev: change.org.revision,
  };
  await change.tx
    .insertInto('chatMessages')
    .values({ ...message, aside: aside ? 1 : 0 })
    .execute();
  const origin = { sessionId: seat.sessionId, place: originOf(message) };
  await tellCall(change, origin, 'chat', message);
  return message;
}

/** A colleague who joins reads it all. A guest reads only what was typed while they were there, in the call or aside. */
async function listMessages(db: Db, seat: SeatRow): Promise<ChatMessage[]> {
  const rows = await db
    .selectFrom('chatMessages')
    .selectAll()
    .where('sessionId', '=', seat.sessionId)
    .orderBy('rev')
    .execute();
  const ownSeats = await db
    .selectFrom('seats')
    .select(['arrival', 'leftAt'])
    .where('sessionId', '=', seat.sessionId)
    .where('userId', '=', seat.userId)
    .execute();
  const wasThere = ({ rev, aside, sentAt }: ChatMessage): boolean =>
    aside
      ? rev >= seat.movedRev
      : ownSeats.some(
          ({ arrival, leftAt }) =>
            rev >= arrival &&
            (seat.kind === 'customer' || sentAt <= (leftAt ?? Infinity)),
        );
  return rows
    .map(messageView)
    .filter(
      message =>
        mayReceive(seat, 'message', originOf(message)) &&
        (seat.kind === 'agent' || wasThere(message)),
    );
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
