import { Refusal } from '../../protocol/errors';
import { consultedBy } from '../../protocol/hold';
import type { Leave } from '../../protocol/sessions';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { readCall } from '../seats/call';
import { leaveSeat } from '../seats/leave';
import { findSeat } from '../seats/queries';
import { participantView } from '../seats/views';
import { endVisit } from '../visits/visits';

/** A transfer that an agent made from their present seat, and whose colleague is still in the call. */
const findHandOver = maybeRow(
  (
    db,
    sessionId: Param<string>,
    agentId: Param<string>,
    arrival: Param<number>,
  ) =>
    db
      .selectFrom('transfers')
      .innerJoin('seats', 'seats.id', 'transfers.takenBySeatId')
      .select('transfers.id')
      .where('transfers.sessionId', '=', sessionId)
      .where('fromAgentId', '=', agentId)
      .where('transfers.arrival', '>', arrival)
      .where('leftAt', 'is', null),
);

/** End. Safe to repeat, and to send late, once the server has released the seat by itself. */
export async function endOwnPart(
  change: Change,
  agentId: string,
  sessionId: string,
  { reason, leftAt }: NonNullable<Leave>,
): Promise<void> {
  const { tx } = change;
  const seat = await findSeat(tx, agentId);
  if (seat?.sessionId === sessionId) {
    const handOver = await findHandOver(tx, sessionId, agentId, seat.arrival);
    const departure = reason ?? (handOver ? 'transferred' : 'left');
    await leaveSeat(change, seat, departure, { leftAt });
    return;
  }
  await tx
    .selectFrom('callRecords')
    .select('agentId')
    .where('sessionId', '=', sessionId)
    .where('agentId', '=', agentId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Removes an invited guest, or lets a consulted colleague go. */
export async function removeParticipant(
  change: Change,
  by: SeatRow,
  participantId: string,
): Promise<void> {
  const { session, seated, invitations } = await readCall(
    change.tx,
    by.sessionId,
  );
  const seat = seated.find(({ id }) => id === participantId);
  if (!seat) {
    // A guest who hung up a moment earlier could otherwise come back.
    if (
      participantId !== session.requestId &&
      invitations.some(({ visitId }) => visitId === participantId)
    ) {
      await endVisit(change, participantId, 'removed');
    }
    return;
  }
  const consulted = consultedBy(seated.map(participantView), by.id);
  const isGuest = seat.kind === 'contact' && seat.userId !== session.requestId;
  if (!isGuest && !consulted.some(({ id }) => id === seat.id)) {
    throw new Refusal('cannot_remove');
  }
  await leaveSeat(change, seat, 'removed');
}
