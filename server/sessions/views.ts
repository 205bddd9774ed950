import type { Seat } from '../../protocol/events';
import type { Session } from '../../protocol/sessions';
import type { Change } from '../desk/change';
import { holdView } from '../hold/views';
import { invitationView } from '../invitations/views';
import { connectsWhileRinging } from '../offers/views';
import { iceConfigFor } from '../relay/credentials';
import type { SeatRow } from '../schema/tables/calls';
import type { OfferRow } from '../schema/tables/queue';
import { type Call, hasPartyLeft, seatsTaken } from '../seats/call';
import { participantView } from '../seats/views';
import { transferView } from '../transfers/views';

/** A session as its agents see it. */
export function sessionView(
  change: Change,
  call: Call,
  readerId?: string,
): Session {
  const { session, seated, invitations, transfer } = call;
  const dialling = session.direction === 'outbound' ? invitations[0] : null;
  return {
    id: session.id,
    orgId: session.orgId,
    roomName: session.roomName,
    direction: session.direction,
    requestId: session.requestId,
    state: session.state,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    // To a colleague who was dialled, the other party is the one who dialled.
    partyName:
      dialling && dialling.agentId === readerId
        ? dialling.inviterName
        : session.partyName,
    skillName: session.skillName,
    participants: seated.map(participantView),
    knownCustomer: ![null, session.requestId].includes(session.customerId),
    seatsTaken: seatsTaken(call),
    invitations: invitations.map(each => invitationView(change, each)),
    transfer: transfer && transferView(transfer),
    hold: holdView(call),
    partyLeft: hasPartyLeft(call),
    helpAsked: seated.some(({ asksForHelp }) => asksForHelp),
  };
}

/** What one participant is sent. Invitations and each person's `refId` are for agents alone. */
export function seatView(
  change: Change,
  call: Call,
  seat: SeatRow,
  rung: OfferRow[],
): Seat {
  const { id, kind, userId } = seat;
  const isAgent = kind === 'agent';
  const session = sessionView(change, call, userId);
  return {
    id,
    ice: iceConfigFor(change.config, { id, isAgent }, change.now),
    rung: rung
      .filter(offer => connectsWhileRinging(seat, offer))
      .map(offer => offer.id),
    session: isAgent
      ? session
      : {
          ...session,
          invitations: [],
          helpAsked: false,
          participants: session.participants.map(participant => ({
            ...participant,
            refId: null,
          })),
        },
  };
}
