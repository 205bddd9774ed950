import { Refusal } from '../../protocol/errors';
import type { AnswerState } from '../../protocol/sessions';
import { oneRow, type Param } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { deadline } from '../desk/timers';
import { closeOfferWhere, refusalOf } from '../offers/ring';
import type { InvitationRow, SeatRow } from '../schema/tables/calls';
import type { OfferRow } from '../schema/tables/queue';
import { type Call, pendingInvitations, readCall } from '../seats/call';
import { getSession } from '../seats/queries';
import { seatAgent } from '../seats/take';
import { traceDialling } from './dialling';

// Every way in which a pending invitation ends.

export const getInvitation = oneRow((db, id: Param<string>) =>
  db.selectFrom('invitations').selectAll().where('id', '=', id),
);

export async function endInvitation(
  change: Change,
  invitation: InvitationRow,
  state: Exclude<AnswerState, 'pending'>,
): Promise<void> {
  const { id, sessionId } = invitation;
  await traceDialling(change, invitation, state);
  await closeOfferWhere(change, 'invitationId', id, state);
  await updateRow(change.tx, 'invitations', id, { state, expiresAt: null });
  change.sessions.add(sessionId);
  change.unsettled.add(sessionId);
}

export async function cancelInvitation(
  change: Change,
  { sessionId }: SeatRow,
  id: string,
): Promise<void> {
  const { invitations } = await readCall(change.tx, sessionId);
  const invitation = invitations.find(each => each.id === id);
  if (!invitation) {
    throw new Refusal('not_found');
  }
  if (invitation.state === 'pending') {
    await endInvitation(change, invitation, 'cancelled');
  }
}

/** Marks an invitation taken, which makes a dialled call live. The caller seats the invitee. */
export async function takeInvitation(
  change: Change,
  invitation: InvitationRow,
): Promise<void> {
  await endInvitation(change, invitation, 'accepted');
  await change.tx
    .updateTable('sessions')
    .set({ state: 'live', startedAt: change.now })
    .where('id', '=', invitation.sessionId)
    .where('state', '=', 'connecting')
    .execute();
}

/** A colleague who was rung accepts. To one who was dialled, the call is an inbound one. */
export async function acceptInvitation(
  change: Change,
  offer: OfferRow,
  invitationId: string,
): Promise<void> {
  const invitation = await getInvitation(change.tx, invitationId);
  await takeInvitation(change, invitation);
  const session = await getSession(change.tx, offer.sessionId);
  await seatAgent(
    change,
    offer.kind === 'colleague'
      ? { ...session, direction: 'inbound', partyName: invitation.inviterName }
      : session,
    offer.agentId,
    offer.id,
  );
}

/** An invitation ends with its colleague's refusal. Resolves to whether any did. */
export async function settleInvitations(
  change: Change,
  call: Call,
): Promise<boolean> {
  let hasChanged = false;
  for (const invitation of pendingInvitations(call)) {
    const refusal = refusalOf(change, 'invitationId', invitation.id);
    if (refusal) {
      await endInvitation(change, invitation, refusal);
      hasChanged = true;
    }
  }
  return hasChanged;
}

export const invitationDeadline = deadline(
  'invitations',
  'expiresAt',
  (change, invitation) => endInvitation(change, invitation, 'expired'),
);
