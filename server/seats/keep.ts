import { periods } from '../../protocol/limits';
import { type Param, write } from '../base/db/prepared';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { findSeat } from './queries';
import { particularsOf } from './views';

// A seat outlasts a lost socket for a while.

const storeAbsence = write(
  (
    db,
    sessionId: Param<string>,
    id: Param<string>,
    lostAt: Param<number | null>,
    releaseAt: Param<number | null>,
  ) =>
    db
      .updateTable('seats')
      .set({ lostAt, releaseAt })
      .where('sessionId', '=', sessionId)
      .where('id', '=', id),
);

export async function keepSeatUntil(
  change: Change,
  { sessionId, id, lostAt }: SeatRow,
  releaseAt: number | null,
): Promise<void> {
  await storeAbsence(change.tx, sessionId, id, lostAt, releaseAt);
  change.sessions.add(sessionId);
}

/** `heardAt` is the last sign of them, which for a silent loss is well before it was noticed. */
export async function keepSeat(
  change: Change,
  userId: string,
  heardAt: number,
): Promise<void> {
  const seat = await findSeat(change.tx, userId);
  if (!seat) {
    return;
  }
  const lostAt = seat.lostAt ?? Math.max(heardAt, seat.joinedAt);
  if (seat.lostAt === null) {
    change.record({ kind: 'lost', at: lostAt, ...particularsOf(seat) });
  }
  const releaseAt = change.now + periods.seatGrace;
  await keepSeatUntil(change, { ...seat, lostAt }, releaseAt);
}

export async function resumeSeat(
  change: Change,
  userId: string,
): Promise<void> {
  const seat = await findSeat(change.tx, userId);
  if (!seat || seat.releaseAt === null) {
    return;
  }
  // A guest is seated before their first socket, and has not come back from anywhere.
  if (seat.lostAt !== seat.joinedAt) {
    change.record({ kind: 'returned', ...particularsOf(seat) });
  }
  await keepSeatUntil(change, { ...seat, lostAt: null }, null);
}
