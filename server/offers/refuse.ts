import { periods } from '../../protocol/limits';
import { countMiss } from '../agents/status';
import { getAgent } from '../agents/views';
import type { Change } from '../desk/change';
import { findOpenStay, leaveToSkill, passOver } from '../queue/stays';
import type { OfferRow } from '../schema/tables/queue';
import { getVisit } from '../visits/visits';
import { closeOffer, closeOfferWhere } from './ring';
import { assertStillRinging, getOwnOffer } from './stale';
import type { OfferCard } from './views';

/** Ends an offer that its agent did not take. Only a caller left waiting makes it a miss. */
async function missOffer(
  change: Change,
  offer: OfferRow,
  reason: 'declined' | 'expired',
): Promise<void> {
  const { tx } = change;
  const { agentId, requestId, sessionId } = offer;
  await closeOffer(change, offer, reason);
  const stay = requestId && (await findOpenStay(tx, requestId));
  if (!stay) {
    return;
  }
  if ((JSON.parse(offer.card) as OfferCard).warm) {
    // The customer still has an agent, and one refusal holds for the whole transfer.
    return passOver(change, stay, agentId, periods.transfer);
  }
  const agent = await getAgent(tx, agentId);
  if (reason === 'declined') {
    await passOver(change, stay, agentId, periods.declinedPause);
  } else if (!agent.socketId || !(await getVisit(tx, requestId)).socketId) {
    // With one of the two not there, there was no call to answer.
    return;
  }
  if (stay.namedAgentId === agentId) {
    await leaveToSkill(change, stay, agentId);
  }
  const { skillId } = stay;
  change.record({
    kind: 'missed',
    reason,
    agentId,
    requestId,
    sessionId,
    skillId,
  });
  await countMiss(change, agent);
}

export async function declineOffer(
  change: Change,
  agentId: string,
  offerId: string,
): Promise<void> {
  const offer = await getOwnOffer(change, agentId, offerId);
  if (offer.state !== 'declined') {
    assertStillRinging(change, offer);
    await missOffer(change, offer, 'declined');
  }
}

export function offerExpired(change: Change, offer: OfferRow): Promise<void> {
  return missOffer(change, offer, 'expired');
}

/** The agent can no longer take whatever is ringing. It is no miss. */
export function withdrawOfferOf(
  change: Change,
  agentId: string,
): Promise<void> {
  return closeOfferWhere(change, 'agentId', agentId, 'unavailable');
}
