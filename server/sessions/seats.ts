import { periods } from '../../protocol/limits';
import type { Departure } from '../../protocol/sessions';
import type { VisitEnding } from '../../protocol/visits';
import { setStatus } from '../agents/status';
import { getAgent } from '../agents/views';
import { insertRow, updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { ParticipantRow } from '../schema/tables/desk';
import { getVisitor } from '../visitors/views';
import { findSeat, getSession } from './queries';
import { participantView } from './views';

type Newcomer = Pick<
  ParticipantRow,
  'id' | 'sessionId' | 'kind' | 'refId' | 'userId' | 'displayName'
>;

const roomsOf = ({ sessionId, id }: Newcomer): string[] => [
  audience.session(sessionId),
  audience.peer(sessionId, id),
];

async function takeSeat(
  change: Change,
  newcomer: Newcomer,
  socketId: string | null,
): Promise<void> {
  const { tx, org, now } = change;
  const { sessionId, userId } = newcomer;
  const seat: ParticipantRow = {
    ...newcomer,
    orgId: org.id,
    joinedAt: now,
    arrival: org.revision,
    leftAt: null,
    releaseAt: socketId ? null : now + periods.seatGrace,
  };
  await insertRow(tx, 'participants', seat);
  change.sessions.add(sessionId);
  change.beforeEvents(hub => hub.admit(userId, roomsOf(seat)));
  change.emit(audience.session(sessionId), 'participant.joined', {
    sessionId,
    participant: { ...participantView(seat), refId: null },
  });
}

/** `calledBy` names the colleague, for an agent who answers a colleague's call. */
export async function seatAgent(
  change: Change,
  sessionId: string,
  agentId: string,
  seatId: string,
  calledBy?: string,
): Promise<void> {
  const { tx, org, now } = change;
  const { direction, partyName, skillName } = calledBy
    ? { direction: 'inbound' as const, partyName: calledBy, skillName: null }
    : await getSession(tx, sessionId);
  const { displayName, socketId } = await getAgent(tx, agentId);
  await takeSeat(
    change,
    {
      id: seatId,
      sessionId,
      kind: 'agent',
      refId: agentId,
      userId: agentId,
      displayName,
    },
    socketId,
  );
  await tx
    .insertInto('callRecords')
    .values({
      sessionId,
      agentId,
      orgId: org.id,
      direction,
      partyName,
      skillName,
      startedAt: now,
    })
    // An agent who comes back to a session carries on with the same record.
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'agentId']).doNothing(),
    )
    .execute();
  await setStatus(change, agentId, 'busy', { missedInRow: 0 });
}

export async function seatVisitor(
  change: Change,
  sessionId: string,
  visitorId: string,
  as: Pick<ParticipantRow, 'kind' | 'refId'>,
): Promise<void> {
  const { displayName, socketId } = await getVisitor(change.tx, visitorId);
  await takeSeat(
    change,
    { id: visitorId, sessionId, userId: visitorId, displayName, ...as },
    socketId,
  );
  change.visits.add(visitorId);
}

/** Empties a seat and tells the others. What follows for that person is the caller's to settle. */
export async function vacateSeat(
  change: Change,
  seat: ParticipantRow,
  reason: Departure,
): Promise<void> {
  const { sessionId, userId } = seat;
  await change.tx
    .updateTable('participants')
    .set({ leftAt: change.now, releaseAt: null })
    .where('sessionId', '=', sessionId)
    .where('id', '=', seat.id)
    .execute();
  change.sessions.add(sessionId);
  change.departed.push(seat);
  change.beforeEvents(hub => hub.expel(userId, roomsOf(seat)));
  change.emit(audience.session(sessionId), 'participant.left', {
    sessionId,
    participant: { ...participantView(seat), refId: null },
    reason,
  });
}

export async function endVisit(
  change: Change,
  visitorId: string,
  ending: VisitEnding,
): Promise<void> {
  await updateRow(change.tx, 'visitors', visitorId, {
    ending,
    placeLostAt: null,
  });
  change.visits.add(visitorId);
}

export async function setReleaseAt(
  change: Change,
  userId: string,
  releaseAt: number | null,
): Promise<void> {
  const seat = await findSeat(change.tx, userId);
  if (seat) {
    await change.tx
      .updateTable('participants')
      .set({ releaseAt })
      .where('sessionId', '=', seat.sessionId)
      .where('id', '=', seat.id)
      .execute();
    change.sessions.add(seat.sessionId);
  }
}

/** Keeps the seat of someone whose socket dropped, for a while. */
export function holdSeat(change: Change, userId: string): Promise<void> {
  return setReleaseAt(change, userId, change.now + periods.seatGrace);
}

export function resumeSeat(change: Change, userId: string): Promise<void> {
  return setReleaseAt(change, userId, null);
}
