import type { Session } from '../../protocol/sessions';
import { insertRow, updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { reachByReturn } from '../followups/attempts';
import { acceptInvitation } from '../invitations/end';
import { closeOffer } from '../offers/ring';
import { assertStillRinging, getOwnOffer } from '../offers/stale';
import type { OfferCard } from '../offers/views';
import { endStay } from '../queue/stays';
import type { SessionRow } from '../schema/tables/calls';
import type { OfferRow } from '../schema/tables/queue';
import { type Call, readCall } from '../seats/call';
import { findSeat } from '../seats/queries';
import { seatAgent, seatVisitor } from '../seats/take';
import { acceptTransfer } from '../transfers/end';
import { getVisit } from '../visits/visits';
import { sessionView } from './views';

async function startSession(
  change: Change,
  offer: OfferRow,
  requestId: string,
): Promise<Call> {
  const { tx, org, now } = change;
  const { sessionId, agentId } = offer;
  const visit = await getVisit(tx, requestId);
  const session: SessionRow = {
    id: sessionId,
    orgId: org.id,
    roomName: sessionId,
    direction: 'inbound',
    requestId,
    customerId: visit.customerId,
    state: 'live',
    partyName: visit.displayName,
    skillName: (JSON.parse(offer.card) as OfferCard).skillName,
    startedAt: now,
    endedAt: null,
    heldAt: null,
    heldBy: null,
    rating: null,
  };
  await insertRow(tx, 'sessions', session);
  await endStay(change, requestId, 'answered', { agentId, sessionId });
  await updateRow(tx, 'requests', requestId, { agentId });
  if (visit.returnsSessionId) {
    await reachByReturn(change, visit.returnsSessionId, { sessionId, agentId });
  }
  const seated = [
    await seatVisitor(change, sessionId, visit, {
      kind: 'customer',
      refId: null,
    }),
    await seatAgent(change, session, agentId, offer.id),
  ];
  return { session, seated, invitations: [], transfer: null };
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
      await acceptTransfer(change, offer);
    } else if (offer.invitationId) {
      await acceptInvitation(change, offer, offer.invitationId);
    } else if (offer.requestId) {
      const call = await startSession(change, offer, offer.requestId);
      return sessionView(change, call);
    }
  }
  return sessionView(change, await readCall(tx, offer.sessionId), agentId);
}
