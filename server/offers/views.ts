import type { Offer } from '../../protocol/offers';
import type { Peer, Room } from '../../protocol/rooms';
import type { Change } from '../desk/change';
import { iceConfigFor } from '../relay/credentials';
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

/** The two who connect while a new call rings. Their seats will have these ids. */
export function ringingPeers(
  offer: OfferRow,
): { userId: string; peerId: string }[] {
  return offer.kind === 'call' && offer.requestId
    ? [
        { userId: offer.agentId, peerId: offer.id },
        { userId: offer.requestId, peerId: offer.requestId },
      ]
    : [];
}

/** The room of a ringing call, from one side. */
export function ringingRoom(
  { config, now }: Change,
  name: string,
  selfId: string,
  other: Omit<Peer, 'connected' | 'place'>,
): Room {
  const isAgent = other.kind !== 'agent';
  return {
    name,
    selfId,
    peers: [{ ...other, connected: true, place: 'ringing' }],
    place: 'ringing',
    ice: iceConfigFor(config, { id: selfId, isAgent }, now),
  };
}

export function offerView(change: Change, offer: OfferRow): Offer {
  const card = JSON.parse(offer.card) as OfferCard;
  const [, customer] = ringingPeers(offer);
  return {
    id: offer.id,
    kind: offer.kind,
    requestId: offer.requestId ?? undefined,
    createdAt: offer.createdAt,
    expiresAt: offer.expiresAt ?? change.now,
    ...card,
    room: customer
      ? ringingRoom(change, offer.sessionId, offer.id, {
          id: customer.peerId,
          kind: 'customer',
          displayName: card.customerName,
        })
      : null,
  };
}
