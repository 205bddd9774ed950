import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { allRows, maybeRow, oneRow } from '../base/db/prepared';
import type { ParticipantRow, TransferRow } from '../schema/tables/desk';

export const getSession = oneRow((db, id: string) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id),
);

export const getTransfer = oneRow((db, id: string) =>
  db.selectFrom('transfers').selectAll().where('id', '=', id),
);

export const getInvitation = oneRow((db, id: string) =>
  db.selectFrom('invitations').selectAll().where('id', '=', id),
);

/** The seat that an agent or visitor has now. Nobody has two. */
export const findSeat = maybeRow((db, userId: string) =>
  db
    .selectFrom('participants')
    .selectAll()
    .where('userId', '=', userId)
    .where('leftAt', 'is', null),
);

/** The ownership check for anything done inside a session. */
export async function getOwnSeat(
  db: Db,
  userId: string,
  sessionId?: string,
): Promise<ParticipantRow> {
  const seat = await findSeat(db, userId);
  if (!seat || (sessionId !== undefined && seat.sessionId !== sessionId)) {
    throw new Refusal('not_in_session');
  }
  return seat;
}

/** Those seated now, in the order they joined. */
export const listSeated = allRows((db, sessionId: string) =>
  db
    .selectFrom('participants')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('leftAt', 'is', null)
    .orderBy('arrival')
    .orderBy('kind', 'desc'),
);

export const listInvitations = allRows((db, sessionId: string) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('arrival'),
);

export const findLatestTransfer = maybeRow((db, sessionId: string) =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('arrival', 'desc')
    .limit(sql.lit(1)),
);

export async function findPendingTransfer(
  db: Db,
  sessionId: string,
): Promise<TransferRow | undefined> {
  const transfer = await findLatestTransfer(db, sessionId);
  return transfer?.state === 'pending' ? transfer : undefined;
}
