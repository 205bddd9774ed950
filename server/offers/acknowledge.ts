import type { OfferRow } from '../db/tables/desk';
import type { Change } from '../desk/change';
import type { Receipt } from '../desk/ringer';
import { dropOffer } from './refuse';

/** The apps have shown these offers. A late acknowledgement puts its agent back in routing. */
export async function acknowledgeOffers(
  change: Change,
  offers: Receipt[],
): Promise<void> {
  const { tx } = change;
  const { numUpdatedRows: onTime } = await tx
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where(
      'id',
      'in',
      offers.map(({ id }) => id),
    )
    .where('acknowledgeBy', 'is not', null)
    .executeTakeFirst();
  if (onTime < offers.length) {
    const agentIds = offers.map(({ agentId }) => agentId);
    await tx
      .updateTable('agents')
      .set({ responsive: 1 })
      .where('id', 'in', agentIds)
      .execute();
    change.reroute(...agentIds);
  }
}

export async function offerUnacknowledged(
  change: Change,
  offer: OfferRow,
): Promise<void> {
  await change.tx
    .updateTable('agents')
    .set({ responsive: 0 })
    .where('id', '=', offer.agentId)
    .execute();
  await dropOffer(change, offer, 'unacknowledged');
}
