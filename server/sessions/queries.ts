import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../db/open';
import type {
  InvitationRow,
  ParticipantRow,
  SessionRow,
  TransferRow,
} from '../db/tables/desk';

export function isPending(
  table: 'transfers' | 'invitations',
): RawBuilder<SqlBool> {
  return sql`${sql.table(table)}.state = 'pending'`;
}

export function getSession(db: Db, id: string): Promise<SessionRow> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function getTransfer(db: Db, id: string): Promise<TransferRow> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function getInvitation(db: Db, id: string): Promise<InvitationRow> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** The seat that an agent or visitor has now. Nobody has two. */
export function findSeat(
  db: Db,
  userId: string,
): Promise<ParticipantRow | undefined> {
  return db
    .selectFrom('participants')
    .selectAll()
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
}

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
export function listSeated(
  db: Db,
  sessionId: string,
): Promise<ParticipantRow[]> {
  return db
    .selectFrom('participants')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('leftAt', 'is', null)
    .orderBy('arrival')
    .orderBy('kind', 'desc')
    .execute();
}

export function listInvitations(
  db: Db,
  sessionId: string,
): Promise<InvitationRow[]> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('arrival')
    .execute();
}

export function findLatestTransfer(
  db: Db,
  sessionId: string,
): Promise<TransferRow | undefined> {
  return db
    .selectFrom('transfers')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('arrival', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function findPendingTransfer(
  db: Db,
  sessionId: string,
): Promise<TransferRow | undefined> {
  const transfer = await findLatestTransfer(db, sessionId);
  return transfer?.state === 'pending' ? transfer : undefined;
}
