import { sql } from 'kysely';
import type { Events } from '../../protocol/events';
import type { Departure } from '../../protocol/sessions';
import type { VisitEnding } from '../../protocol/visits';
import { beginWrapUp, setStatus } from '../agents/status';
import { getAgent } from '../agents/views';
import { oneRow, type Param, write } from '../base/db/prepared';
import type { Flag } from '../base/db/tables';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { endVisit } from '../visits/visits';
import { participantView, particularsOf, roomsOf } from './views';

type Circumstances = {
  /** Someone's lost connection is what ended this person's call. */
  failed?: boolean;
  /** What they are told, where that is not the reason itself. */
  told?: Events['session.left']['reason'];
  /** When they left, for someone who could not say so at the time. */
  leftAt?: number;
};

/** Empties a seat, and reads what its holder's talk time depends on. */
const vacate = oneRow(
  (
    db,
    sessionId: Param<string>,
    id: Param<string>,
    leftAt: Param<number>,
    departure: Param<Departure>,
  ) =>
    db
      .updateTable('seats')
      .set({ leftAt, departure, releaseAt: null })
      .where('sessionId', '=', sessionId)
      .where('id', '=', id)
      .returning([
        sql<number | null>`(
          select "startedAt" from sessions where sessions.id = ${sessionId} and state = 'live'
        )`.as('answeredAt'),
        sql<number | null>`(
          select max(coalesce(other."leftAt", other."lostAt", ${leftAt})) from seats as other
          where other."sessionId" = ${sessionId} and other.id != ${id}
        )`.as('hadCompanyUntil'),
      ]),
);

const closeRecord = write(
  (
    db,
    sessionId: Param<string>,
    agentId: Param<string>,
    endedAt: Param<number>,
    seconds: Param<number>,
    answered: Param<Flag>,
    dropped: Param<Flag>,
  ) =>
    db
      .updateTable('callRecords')
      .set(eb => ({
        endedAt,
        durationSec: eb('durationSec', '+', seconds),
        answered,
        dropped,
      }))
      .where('sessionId', '=', sessionId)
      .where('agentId', '=', agentId),
);

function endingFor(reason: Departure, failed: boolean): VisitEnding {
  if (reason === 'session_ended' || reason === 'transferred') {
    return failed ? 'agent_lost' : 'completed';
  }
  return reason;
}

/** `talkedMs` is null for a call that nobody picked up, which needs no wrap-up. */
async function releaseAgent(
  change: Change,
  { sessionId, userId }: SeatRow,
  talkedMs: number | null,
  failed: boolean,
): Promise<void> {
  const { tx, now } = change;
  const seconds = Math.round((talkedMs ?? 0) / 1000);
  const answered = talkedMs === null ? 0 : 1;
  await closeRecord(
    tx,
    sessionId,
    userId,
    now,
    seconds,
    answered,
    failed ? 1 : 0,
  );
  if (answered) {
    await beginWrapUp(change, userId, sessionId);
  } else {
    const { statusBeforeDialling } = await getAgent(tx, userId);
    await setStatus(change, userId, statusBeforeDialling ?? 'available');
  }
}

/**
 * Takes one person out of a session; `sessions/settle.ts` then decides whether it goes on.
 * Their talk ends when they, or the last of the others, were last there.
 */
export async function leaveSeat(
  change: Change,
  seat: SeatRow,
  reason: Departure,
  circumstances: Circumstances = {},
): Promise<void> {
  const { tx, now } = change;
  const { id, sessionId, userId, joinedAt } = seat;
  const {
    failed = reason === 'connection_lost',
    told = reason,
    leftAt = now,
  } = circumstances;
  const at = Math.max(joinedAt, Math.min(leftAt, seat.lostAt ?? now));
  const { answeredAt, hadCompanyUntil } = await vacate(
    tx,
    sessionId,
    id,
    at,
    reason,
  );
  const talkedMs =
    answeredAt === null
      ? null
      : Math.max(
          0,
          Math.min(at, hadCompanyUntil ?? 0) - Math.max(joinedAt, answeredAt),
        );

  change.record({
    kind: 'left',
    at,
    reason,
    lastedMs: talkedMs,
    ...particularsOf(seat),
  });
  change.exits.push({ seat, reason });
  change.sessions.add(sessionId);
  change.unsettled.add(sessionId);
  change.beforeEvents(hub => hub.expel(userId, roomsOf(seat)));
  change.emit(audience.session(sessionId), 'participant.left', {
    sessionId,
    participant: { ...participantView(seat), refId: null },
    reason,
  });
  change.emit(audience.user(userId), 'session.left', {
    ...change.stamp,
    sessionId,
    reason: told,
  });
  if (seat.kind === 'agent') {
    await releaseAgent(change, seat, talkedMs, failed);
  } else {
    await endVisit(change, userId, endingFor(reason, failed));
  }
}
