import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { limits, periods } from '../../protocol/limits';
import type { Invitation, NewInvitation } from '../../protocol/sessions';
import { randomToken } from '../base/secrets';
import { canDeliver } from '../delivery/courier';
import type { Change } from '../desk/change';
import { openOffers } from '../offers/ring';
import type { InvitationRow, ParticipantRow } from '../schema/tables/desk';
import { endInvitation } from './asks';
import { findInvitee, type Invitee } from './invitees';
import { settleSession } from './leave';
import { getSession, listInvitations } from './queries';
import { invitationView, readSession } from './views';

/** An invitation, with the address that its link still has to be sent to. */
export type Issued = { invitation: Invitation; sendTo: string | null };

/** Rings a colleague or makes a link. While the session is connecting, this is its dialling. */
export async function issueInvitation(
  change: Change,
  from: ParticipantRow,
  invitee: Invitee,
): Promise<Issued> {
  const { tx, org, now, config } = change;
  const { address, ...who } = invitee;
  const session = await getSession(tx, from.sessionId);
  const dialling = session.state === 'connecting';
  const period = who.agentId
    ? periods.colleagueInvitation
    : periods.linkInvitation;
  const expiresAt = now + (dialling ? periods.dialling : period);
  const sendTo = address && canDeliver(config, org, address) ? address : null;
  const row: InvitationRow = {
    id: randomUUID(),
    orgId: org.id,
    sessionId: session.id,
    inviterName: from.displayName,
    ...who,
    ...(who.agentId
      ? { code: null, delivery: null }
      : { code: randomToken(), delivery: sendTo ? 'sending' : 'manual' }),
    state: 'pending',
    arrival: org.revision,
    expiresAt,
  };
  await tx.insertInto('invitations').values(row).execute();
  change.sessions.add(session.id);

  if (who.agentId) {
    const card = {
      customerName: dialling ? from.displayName : session.partyName,
      skillName: session.skillName,
      channel: null,
      fromName: from.displayName,
      note: null,
      warm: false,
    };
    const kind = dialling ? 'colleague' : 'invitation';
    await openOffers(change, [
      {
        agentId: who.agentId,
        kind,
        sessionId: session.id,
        invitationId: row.id,
        card,
        expiresAt,
      },
    ]);
  }
  return { invitation: invitationView(change, row), sendTo };
}

export async function invite(
  change: Change,
  from: ParticipantRow,
  input: NewInvitation,
): Promise<Issued> {
  const { session } = await readSession(change, from.sessionId);
  if (session.state !== 'live') {
    throw new Refusal('not_answered_yet');
  }
  const repeated = (await listInvitations(change.tx, session.id)).find(
    ({ state, agentId, contactId }) =>
      state === 'pending' &&
      (agentId === input.agentId || contactId === input.contactId),
  );
  if (repeated) {
    return { invitation: invitationView(change, repeated), sendTo: null };
  }
  if (session.seatsTaken >= limits.participants) {
    throw new Refusal('session_full');
  }
  const invitee = await findInvitee(change, from.userId, input);
  // Only the person whom the call is about counts as its customer.
  return issueInvitation(
    change,
    from,
    invitee.agentId ? invitee : { ...invitee, kind: 'contact' },
  );
}

export async function cancelInvitation(
  change: Change,
  { sessionId }: ParticipantRow,
  id: string,
): Promise<void> {
  const invitation = (await listInvitations(change.tx, sessionId)).find(
    each => each.id === id,
  );
  if (!invitation) {
    throw new Refusal('not_found');
  }
  if (invitation.state === 'pending') {
    await endInvitation(change, invitation, 'cancelled');
    await settleSession(change, sessionId);
  }
}

/** Marks an invitation taken, which makes a dialled call live. The caller seats the invitee. */
export async function acceptInvitation(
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
