import { sql } from 'kysely';
import { limits } from '../../protocol/limits';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import type {
  InvitationRow,
  SeatRow,
  SessionRow,
  TransferRow,
} from '../schema/tables/calls';

/** A session, with who is in it and whom it has sent for. */
export type Call = {
  session: SessionRow;
  /** Those seated now, in the order they joined. */
  seated: SeatRow[];
  invitations: InvitationRow[];
  /** The latest, in whatever state. */
  transfer: TransferRow | null;
};

const listSessions = allRows((db, ids: Param<string[]>) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .select(
      sql<number>`(select count(*) from invitations where "sessionId" = sessions.id)
        + (select count(*) from transfers where "sessionId" = sessions.id)`.as(
        'sentFor',
      ),
    )
    .where(isAmong(db, 'id', ids)),
);

const listSeats = allRows((db, sessionIds: Param<string[]>) =>
  db
    .selectFrom('seats')
    .selectAll()
    .where(isAmong(db, 'sessionId', sessionIds))
    .where('leftAt', 'is', null)
    .orderBy('arrival')
    .orderBy('kind', 'desc'),
);

const listInvitations = allRows((db, sessionIds: Param<string[]>) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where(isAmong(db, 'sessionId', sessionIds))
    .orderBy('arrival'),
);

const listTransfers = allRows((db, sessionIds: Param<string[]>) =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where(isAmong(db, 'sessionId', sessionIds))
    .orderBy('arrival'),
);

export async function readCalls(db: Db, ids: string[]): Promise<Call[]> {
  if (ids.length === 0) {
    return [];
  }
  const sessions = await listSessions(db, ids);
  const seats = await listSeats(db, ids);
  // Most calls never send for anyone.
  const hasSent = sessions.some(({ sentFor }) => sentFor > 0);
  const invitations = hasSent ? await listInvitations(db, ids) : [];
  const transfers = hasSent ? await listTransfers(db, ids) : [];
  return sessions.map(session => {
    const isOwn = (row: { sessionId: string }): boolean =>
      row.sessionId === session.id;
    return {
      session,
      seated: seats.filter(isOwn),
      invitations: invitations.filter(isOwn),
      transfer: transfers.findLast(isOwn) ?? null,
    };
  });
}

export async function readCall(db: Db, sessionId: string): Promise<Call> {
  const [call] = await readCalls(db, [sessionId]);
  return call as Call;
}

export function pendingTransfer({ transfer }: Call): TransferRow | null {
  return transfer?.state === 'pending' ? transfer : null;
}

export function pendingInvitations({ invitations }: Call): InvitationRow[] {
  return invitations.filter(({ state }) => state === 'pending');
}

export function hasAgent({ seated }: Call): boolean {
  return seated.some(({ kind }) => kind === 'agent');
}

/** The visit of the customer, or of whoever was dialled. A call between colleagues has none. */
export function partyIdOf({ session, invitations }: Call): string | null {
  const dialled = session.direction === 'outbound' ? invitations[0] : undefined;
  return session.requestId ?? dialled?.visitId ?? null;
}

/** Whether the call goes on without the person whom it is about. */
export function hasPartyLeft(call: Call): boolean {
  const partyId = partyIdOf(call);
  return partyId !== null && !call.seated.some(({ id }) => id === partyId);
}

/** Whether the target takes the sender's seat. Any other transfer needs a seat of its own. */
export function swapsSeats({ warm, toAgentId }: TransferRow): boolean {
  return !warm && toAgentId !== null;
}

/** Seats that are taken, or kept for someone who has been sent for. */
export function seatsTaken(call: Call): number {
  const transfer = pendingTransfer(call);
  const awaited = transfer && !swapsSeats(transfer) ? 1 : 0;
  return call.seated.length + pendingInvitations(call).length + awaited;
}

export function isFull(call: Call): boolean {
  return seatsTaken(call) >= limits.participants;
}
