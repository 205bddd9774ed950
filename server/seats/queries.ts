import { sql, type SqlBool } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { allRows, maybeRow, oneRow, type Param } from '../base/db/prepared';
import type { SeatRow } from '../schema/tables/calls';

/** Seats that are held now. It names the key of their index, which spares a walk through past calls. */
export const isPresent = sql<SqlBool>`"leftAt" is null and "userId" > ''`;

export const getSession = oneRow((db, id: Param<string>) =>
  db.selectFrom('sessions').selectAll().where('id', '=', id),
);

/** The seat that an agent or visitor has now. Nobody has two. */
export const findSeat = maybeRow((db, userId: Param<string>) =>
  db
    .selectFrom('seats')
    .selectAll()
    .where('userId', '=', userId)
    .where('leftAt', 'is', null),
);

/** The ownership check for anything done inside a session. */
export async function getOwnSeat(
  db: Db,
  userId: string,
  sessionId?: string,
): Promise<SeatRow> {
  const seat = await findSeat(db, userId);
  if (!seat || (sessionId !== undefined && seat.sessionId !== sessionId)) {
    throw new Refusal('not_in_session');
  }
  return seat;
}

/** Those seated now, in the order they joined. */
export const listSeated = allRows((db, sessionId: Param<string>) =>
  db
    .selectFrom('seats')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('leftAt', 'is', null)
    .orderBy('arrival')
    .orderBy('kind', 'desc'),
);
