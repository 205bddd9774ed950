import type { Offer } from '../../protocol/offers';
import type { Room } from '../../protocol/rooms';
import type { Change } from '../desk/change';
import { iceConfigFor } from '../relay/credentials';
import type { OfferRow } from '../schema/tables/desk';

export type OfferCard = Pick<
  Offer,
  'customerName' | 'skillName' | 'channel' | 'fromName' | 'note' | 'warm'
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

/** The room of a ringing call, from one side. The customer learns no name until it is answered. */
export function ringingRoom(
  { config, now }: Change,
  offer: OfferRow,
  side: 'agent' | 'customer',
): Room | null {
  const [agent, customer] = ringingPeers(offer);
  if (!agent || !customer) {
    return null;
  }
  const isAgent = side === 'agent';
  const selfId = isAgent ? agent.peerId : customer.peerId;
  const { customerName } = JSON.parse(offer.card) as OfferCard;
  return {
    name: offer.sessionId,
    selfId,
    peers: [
      isAgent
        ? {
            id: customer.peerId,
            kind: 'customer',
            displayName: customerName,
            connected: true,
          }
        : { id: agent.peerId, kind: 'agent', displayName: '', connected: true },
    ],
    live: false,
    ice: iceConfigFor(config, { id: selfId, isAgent }, now),
  };
}

export function offerView(change: Change, offer: OfferRow): Offer {
  return {
    id: offer.id,
    kind: offer.kind,
    requestId: offer.requestId ?? undefined,
    createdAt: offer.createdAt,
    expiresAt: offer.expiresAt ?? change.now,
    ...(JSON.parse(offer.card) as OfferCard),
    room: ringingRoom(change, offer, 'agent'),
  };
}
