import { type ErrorCode, Refusal } from '../../protocol/errors';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Change } from '../desk/change';
import type { OfferRow } from '../schema/tables/queue';

const refusalByState: Partial<Record<OfferRow['state'], ErrorCode>> = {
  accepted: 'offer_accepted',
  declined: 'offer_declined',
  expired: 'offer_expired',
  caller_left: 'caller_left',
};

const findOwnOffer = maybeRow((db, agentId: Param<string>, id: Param<string>) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', id)
    .where('agentId', '=', agentId),
);

export async function getOwnOffer(
  { tx }: Change,
  agentId: string,
  offerId: string,
): Promise<OfferRow> {
  const offer = await findOwnOffer(tx, agentId, offerId);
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
