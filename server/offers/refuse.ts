import type { WithdrawalReason } from '../../protocol/offers';
import { countMiss } from '../agents/status';
import { getAgent } from '../agents/views';
import type { Change } from '../desk/change';
import { holdAfterDecline } from '../routing/requests';
import type { OfferRow } from '../schema/tables/desk';
import { endInvitation, endTransfer } from '../sessions/asks';
import { settleSession } from '../sessions/leave';
import { getInvitation, getTransfer } from '../sessions/queries';
import { closeOffer, openOfferWhere } from './ring';
import { assertStillRinging, getOwnOffer } from './stale';

/** Ends an offer that was not taken. Routing tries someone else; an agent who asked is told no. */
export async function dropOffer(
  change: Change,
  offer: OfferRow,
  reason: WithdrawalReason,
): Promise<void> {
  await closeOffer(change, offer, reason);
  if (offer.requestId) {
    return;
  }
  const state = reason === 'declined' ? 'declined' : 'expired';
  if (offer.transferId) {
    await endTransfer(
      change,
      await getTransfer(change.tx, offer.transferId),
      state,
    );
  }
  if (offer.invitationId) {
    await endInvitation(
      change,
      await getInvitation(change.tx, offer.invitationId),
      state,
    );
  }
  await settleSession(change, offer.sessionId);
}

export async function declineOffer(
  change: Change,
  agentId: string,
  offerId: string,
): Promise<void> {
  const offer = await getOwnOffer(change, agentId, offerId);
  if (offer.state === 'declined') {
    return;
  }
  assertStillRinging(change, offer);
  await dropOffer(change, offer, 'declined');
  if (offer.requestId) {
    await holdAfterDecline(change, offer.requestId, agentId);
    await countMiss(change, agentId);
  }
}

export async function offerExpired(
  change: Change,
  offer: OfferRow,
): Promise<void> {
  await dropOffer(change, offer, 'expired');
  // With no socket the agent has not been back since a restart, and could not have answered.
  if (offer.requestId && (await getAgent(change.tx, offer.agentId)).socketId) {
    await countMiss(change, offer.agentId);
  }
}

/** The agent can no longer take whatever is ringing. It is no miss. */
export async function withdrawOfferOf(
  change: Change,
  agentId: string,
): Promise<void> {
  const offer = await openOfferWhere(change.tx, 'agentId', agentId);
  if (offer) {
    await dropOffer(change, offer, 'unavailable');
  }
}
