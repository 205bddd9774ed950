import { sql } from 'kysely';
import { isAmong } from '../base/db/lists';
import { allRows, type Param, write } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import type { OfferRow } from '../schema/tables/queue';
import { closeOffer } from './ring';
import type { Receipt } from './ringer';

const clearAcknowledgeBy = allRows((db, offerIds: Param<string[]>) =>
  db
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where(isAmong(db, 'id', offerIds))
    .where('state', '!=', sql.lit('unacknowledged'))
    .returning('id'),
);

const markResponsive = write((db, agentIds: Param<string[]>) =>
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
  if (onTime.length < offers.length) {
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
  await closeOffer(change, offer, 'unacknowledged');
}
