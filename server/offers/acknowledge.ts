import { isAmong } from '../db/lists';
import { write } from '../db/prepared';
import { updateRow } from '../db/rows';
import type { OfferRow } from '../db/tables/desk';
import type { Change } from '../desk/change';
import type { Receipt } from '../desk/ringer';
import { dropOffer } from './refuse';

const clearAcknowledgeBy = write((db, offerIds: string[]) =>
  db
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where(isAmong(db, 'id', offerIds))
    .where('state', '!=', 'unacknowledged'),
);

const markResponsive = write((db, agentIds: string[]) =>
  db
    .updateTable('agents')
    .set({ responsive: 1 })
    .where(isAmong(db, 'id', agentIds)),
);

/** The apps have shown these offers. A late acknowledgement puts its agent back in routing. */
export async function acknowledgeOffers(
  change: Change,
  offers: Receipt[],
): Promise<void> {
  const onTime = await clearAcknowledgeBy(
    change.tx,
    offers.map(({ id }) => id),
  );
  if (onTime < offers.length) {
    const agentIds = offers.map(({ agentId }) => agentId);
    await markResponsive(change.tx, agentIds);
    change.reroute(...agentIds);
  }
}

export async function offerUnacknowledged(
  change: Change,
  offer: OfferRow,
): Promise<void> {
  await updateRow(change.tx, 'agents', offer.agentId, { responsive: 0 });
  await dropOffer(change, offer, 'unacknowledged');
}
