import type { Participant } from '../../protocol/sessions';
import { audience } from '../base/sockets/hub';
import type { OfferCard } from '../offers/views';
import type { SeatRow } from '../schema/tables/calls';
import type { Call } from './call';

export function participantView(seat: SeatRow): Participant {
  const { id, kind, refId, displayName, language, joinedAt, place } = seat;
  return {
    id,
    kind,
    refId,
    displayName,
    language,
    joinedAt,
    place,
    connected: seat.releaseAt === null,
    supervising: seat.supervising === 1,
  };
}

/** The socket rooms that go with a seat. */
export function roomsOf({
  sessionId,
  id,
  place,
}: Pick<SeatRow, 'sessionId' | 'id' | 'place'>): string[] {
  return [
    ...(place === 'aside' ? [audience.aside(sessionId)] : []),
    audience.session(sessionId),
    audience.peer(sessionId, id),
  ];
}

/** What a call event says of a seat. */
export function particularsOf({ id, sessionId, kind, userId }: SeatRow): {
  sessionId: string;
  seatId: string;
  agentId: string | null;
} {
  return { sessionId, seatId: id, agentId: kind === 'agent' ? userId : null };
}

/** What a colleague's Incoming sheet shows of a call that someone in it asks them into. */
export function cardOf({ session, seated }: Call, from: SeatRow): OfferCard {
  const customer = seated.find(({ kind }) => kind === 'customer');
  return {
    customerName: session.partyName,
    skillName: session.skillName,
    channel: null,
    language: customer?.language ?? null,
    fromName: from.displayName,
    note: null,
    warm: false,
  };
}
