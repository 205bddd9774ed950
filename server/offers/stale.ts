import { type ErrorCode, Refusal } from '../../protocol/errors';
import type { OfferRow } from '../db/tables/desk';
import type { Change } from '../desk/change';

const refusalByState: Partial<Record<OfferRow['state'], ErrorCode>> = {
  accepted: 'offer_accepted',
  declined: 'offer_declined',
  expired: 'offer_expired',
  caller_left: 'caller_left',
};

export async function getOwnOffer(
  { tx }: Change,
  agentId: string,
  offerId: string,
): Promise<OfferRow> {
  const offer = await tx
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .where('agentId', '=', agentId)
    .executeTakeFirst();
  if (!offer) {
    throw new Refusal('not_found');
  }
  return offer;
}

/** Tells whoever answers too late what became of the offer. */
export function assertStillRinging(
  { now }: Change,
  { state, expiresAt }: OfferRow,
): void {
  if (state !== 'open') {
    throw new Refusal(refusalByState[state] ?? 'offer_withdrawn');
  }
  if (expiresAt !== null && now >= expiresAt) {
    throw new Refusal('offer_expired');
  }
}
