import { sql } from 'kysely';
import { periods } from '../../protocol/limits';
import { setStatus } from '../agents/status';
import { getAgent } from '../agents/views';
import { type Param, write } from '../base/db/prepared';
import { insertRow } from '../base/db/rows';
import { proseText } from '../base/db/search';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { SeatRow, SessionRow } from '../schema/tables/calls';
import type { VisitRow } from '../schema/tables/queue';
import { participantView, particularsOf, roomsOf } from './views';

type Newcomer = Pick<
  SeatRow,
  | 'id'
  | 'sessionId'
  | 'kind'
  | 'refId'
  | 'userId'
  | 'displayName'
  | 'language'
  | 'place'
>;

async function takeSeat(
  change: Change,
  newcomer: Newcomer,
  socketId: string | null,
): Promise<SeatRow> {
  const { tx, org, now } = change;
  const { sessionId, userId } = newcomer;
  const seat: SeatRow = {
    ...newcomer,
    orgId: org.id,
    joinedAt: now,
    arrival: org.revision,
    lostAt: socketId ? null : now,
    releaseAt: socketId ? null : now + periods.seatGrace,
    leftAt: null,
    departure: null,
    movedRev: org.revision,
    unconfirmed: 0,
    asksForHelp: 0,
    supervising: 0,
  };
  await insertRow(tx, 'seats', seat);
  change.record({ kind: 'joined', ...particularsOf(seat) });
  change.sessions.add(sessionId);
  change.beforeEvents(hub => hub.admit(userId, roomsOf(seat)));
  change.emit(audience.session(sessionId), 'participant.joined', {
    sessionId,
    participant: { ...participantView(seat), refId: null },
  });
  return seat;
}

const openRecord = write(
  (
    db,
    sessionId: Param<string>,
    agentId: Param<string>,
    orgId: Param<string>,
    direction: Param<SessionRow['direction']>,
    partyName: Param<string>,
    nameText: Param<string>,
    customerId: Param<string | null>,
    skillName: Param<string | null>,
    startedAt: Param<number>,
  ) =>
    db
      .insertInto('callRecords')
      .values({
        sessionId,
        agentId,
        orgId,
        direction,
        partyName,
        partyText: sql`${nameText} || ' ' || coalesce(
          (select "referenceText" from customers where id = ${customerId}), '')`,
        skillName,
        skillId: db
          .selectFrom('sessions')
          .innerJoin('stays', 'stays.requestId', 'sessions.requestId')
          .select('stays.skillId')
          .where('sessions.id', '=', sessionId)
          .where('stays.state', '=', sql.lit('answered'))
          .orderBy('turn', 'desc')
          .limit(sql.lit(1)),
        startedAt,
      })
      // An agent who comes back to a session carries on with the same record.
      .onConflict(conflict =>
        conflict.columns(['sessionId', 'agentId']).doNothing(),
      ),
);

/** `session` is as this agent's record will show it. During a hold they arrive aside. */
export async function seatAgent(
  change: Change,
  session: Pick<
    SessionRow,
    'id' | 'direction' | 'customerId' | 'partyName' | 'skillName' | 'heldAt'
  >,
  agentId: string,
  seatId: string,
): Promise<SeatRow> {
  const { tx, org, now } = change;
  const { id: sessionId, direction, partyName, skillName } = session;
  const { displayName, socketId } = await getAgent(tx, agentId);
  const seat = await takeSeat(
    change,
    {
      id: seatId,
      sessionId,
      kind: 'agent',
      refId: agentId,
      userId: agentId,
      displayName,
      language: null,
      place: session.heldAt === null ? 'main' : 'aside',
    },
    socketId,
  );
  await openRecord(
    tx,
    sessionId,
    agentId,
    org.id,
    direction,
    partyName,
    proseText(partyName),
    session.customerId,
    skillName,
    now,
  );
  await setStatus(change, agentId, 'busy', { missedInRow: 0 });
  return seat;
}

export function seatVisitor(
  change: Change,
  sessionId: string,
  { id, displayName, language, socketId }: VisitRow,
  as: Pick<SeatRow, 'kind' | 'refId'>,
): Promise<SeatRow> {
  change.visits.add(id);
  return takeSeat(
    change,
    { id, sessionId, userId: id, displayName, language, place: 'main', ...as },
    socketId,
  );
}
