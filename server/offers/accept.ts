import type { Session } from '../../protocol/sessions';
import { insertRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { getRequest, leaveQueue } from '../routing/requests';
import type { OfferRow } from '../schema/tables/desk';
import { acceptInvitation } from '../sessions/invitations';
import { findSeat, getInvitation, getTransfer } from '../sessions/queries';
import { seatAgent, seatVisitor } from '../sessions/seats';
import { acceptTransfer } from '../sessions/transfers';
import { readSession } from '../sessions/views';
import { closeOffer } from './ring';
import { assertStillRinging, getOwnOffer } from './stale';
import type { OfferCard } from './views';

async function startSession(
  change: Change,
  offer: OfferRow,
  requestId: string,
): Promise<void> {
  const { tx, org, now } = change;
  const { sessionId, agentId } = offer;
  const request = await getRequest(tx, requestId);
  await insertRow(tx, 'sessions', {
    id: sessionId,
    orgId: org.id,
    roomName: sessionId,
    direction: 'inbound',
    requestId,
    state: 'live',
    partyName: request.customerName,
    skillName: (JSON.parse(offer.card) as OfferCard).skillName,
    startedAt: now,
  });
  await leaveQueue(change, requestId, { state: 'connected', agentId });
  await seatVisitor(change, sessionId, requestId, {
    kind: 'customer',
    refId: null,
  });
  await seatAgent(change, sessionId, agentId, offer.id);
}

export async function acceptOffer(
  change: Change,
  agentId: string,
  offerId: string,
): Promise<Session> {
  const { tx } = change;
  const offer = await getOwnOffer(change, agentId, offerId);
  const isRepeat =
    offer.state === 'accepted' &&
    (await findSeat(tx, agentId))?.id === offer.id;
  if (!isRepeat) {
    assertStillRinging(change, offer);
    await closeOffer(change, offer, 'accepted');
    if (offer.transferId) {
      await acceptTransfer(
        change,
        await getTransfer(tx, offer.transferId),
        offer,
      );
    } else if (offer.invitationId) {
      const invitation = await getInvitation(tx, offer.invitationId);
      const calledBy =
        offer.kind === 'colleague' ? invitation.inviterName : undefined;
      await acceptInvitation(change, invitation);
      await seatAgent(change, offer.sessionId, agentId, offer.id, calledBy);
    } else if (offer.requestId) {
      await startSession(change, offer, offer.requestId);
    }
  }
  return (await readSession(change, offer.sessionId)).session;
}
