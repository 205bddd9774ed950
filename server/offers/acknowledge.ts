import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { write } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import type { Receipt } from '../desk/ringer';
import type { OfferRow } from '../schema/tables/desk';
import { dropOffer } from './refuse';

/** Among these, the offers whose acknowledgement is not too late. */
function isInTime(db: Db, offerIds: string[]): RawBuilder<SqlBool> {
  return sql`${isAmong(db, 'id', offerIds)} and state != 'unacknowledged'`;
}

const clearAcknowledgeBy = write((db, offerIds: string[]) =>
  db
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where(isInTime(db, offerIds)),
);

// It never waits for a row, so it cannot deadlock with a command.
const clearWhereUnlocked = write((db, offerIds: string[]) => {
  const unlocked = sql`select ctid from offers where ${isInTime(db, offerIds)}`;
  return db
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where(
      sql<SqlBool>`ctid = any(array(${unlocked} for no key update skip locked))`,
    );
});

const clearIfUnacknowledged = write((db, id: string) =>
  db
    .updateTable('offers')
    .set({ acknowledgeBy: null })
    .where('id', '=', id)
    // Put as `is not null`, this would let PostgreSQL search every such offer.
    .where(sql<SqlBool>`coalesce("acknowledgeBy", 0) > 0`),
);

const markResponsive = write((db, agentIds: string[]) =>
  db
    .updateTable('agents')
    .set({ responsive: 1 })
    .where(isAmong(db, 'id', agentIds)),
);

/** For PostgreSQL. False if any was late or in a command's hands, and so needs `acknowledgeOffers`. */
export async function acknowledgeWithoutLock(
  db: Db,
  offers: Receipt[],
): Promise<boolean> {
  const ids = offers.map(({ id }) => id);
  return (await clearWhereUnlocked(db, ids)) === ids.length;
}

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
  // An acknowledgement may have been stored since the offer was read. This takes the row's lock.
  if ((await clearIfUnacknowledged(change.tx, offer.id)) === 0) {
    return;
  }
  await updateRow(change.tx, 'agents', offer.agentId, { responsive: 0 });
  await dropOffer(change, offer, 'unacknowledged');
}
