import type { Db } from '../base/db/open';
import { openOfferWhere } from '../offers/ring';
import type { OfferRow } from '../schema/tables/queue';
import { type Call, pendingInvitations, pendingTransfer } from './call';

/** The offers that are ringing for this call. One that has sent for no colleague needs no query. */
export async function listRung(db: Db, call: Call): Promise<OfferRow[]> {
  const transfer = pendingTransfer(call);
  const offers = transfer
    ? [await openOfferWhere(db, 'transferId', transfer.id)]
    : [];
  for (const { id, agentId } of pendingInvitations(call)) {
    if (agentId) {
      offers.push(await openOfferWhere(db, 'invitationId', id));
    }
  }
  return offers.filter(offer => offer !== undefined);
}
