import type { Offer } from '../../protocol/offers';
import { ringingPeer } from '../../protocol/ringing';
import type { Peer, Room } from '../../protocol/rooms';
import type { Change } from '../desk/change';
import { iceConfigFor } from '../relay/credentials';
import type { SeatRow } from '../schema/tables/calls';
import type { OfferRow } from '../schema/tables/queue';

export type OfferCard = Pick<
  Offer,
  | 'customerName'
  | 'skillName'
  | 'channel'
  | 'language'
  | 'verified'
  | 'fromName'
  | 'note'
  | 'warm'
>;

/** Those who connect without a seat while it rings. Their seats will have these ids. */
export function ringingPeers(
  offer: OfferRow,
): { userId: string; peerId: string }[] {
  const agent = { userId: offer.agentId, peerId: offer.id };
  return offer.kind === 'call' && offer.requestId
    ? [agent, { userId: offer.requestId, peerId: offer.requestId }]
    : [agent];
}

/** A colleague is told once whom to connect to, so whoever comes later connects after Accept. */
export function connectsWhileRinging(seat: SeatRow, offer: OfferRow): boolean {
  return seat.joinedAt <= offer.createdAt;
}

/** The room of someone who has no seat yet. */
export function ringingRoom(
  { config, now }: Change,
  name: string,
  self: { id: string; isAgent: boolean },
  others: Pick<Peer, 'id' | 'kind'>[],
): Room {
  return {
    name,
    selfId: self.id,
    peers: others.map(ringingPeer),
    place: 'ringing',
    ice: iceConfigFor(config, self, now),
  };
}

/** `seated` are those in the call that the agent is asked into. A new call has none. */
export function offerView(
  change: Change,
  offer: OfferRow,
  seated: SeatRow[],
): Offer {
  const [, customer] = ringingPeers(offer);
  return {
    id: offer.id,
    kind: offer.kind,
    requestId: offer.requestId ?? undefined,
    createdAt: offer.createdAt,
    expiresAt: offer.expiresAt ?? change.now,
    ...(JSON.parse(offer.card) as OfferCard),
    room: ringingRoom(
      change,
      offer.sessionId,
      { id: offer.id, isAgent: true },
      customer
        ? [{ id: customer.peerId, kind: 'customer' }]
        : seated.filter(seat => connectsWhileRinging(seat, offer)),
    ),
  };
}
