import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { limits, periods } from '../../protocol/limits';
import type { Invitation, NewInvitation } from '../../protocol/sessions';
import { randomToken } from '../base/secrets';
import { canDeliver } from '../delivery/courier';
import type { Change } from '../desk/change';
import { ringColleague } from '../offers/ring';
import type { InvitationRow, SeatRow } from '../schema/tables/calls';
import {
  type Call,
  pendingInvitations,
  readCall,
  seatsTaken,
} from '../seats/call';
import { cardOf } from '../seats/views';
import { findInvitee, type Invitee } from './invitees';
import { invitationView } from './views';

/** An invitation, with the address that its link still has to be sent to. */
export type Issued = { invitation: Invitation; sendTo: string | null };

/** Rings a colleague or makes a link. While the session is connecting, this is its dialling. */
export async function issueInvitation(
  change: Change,
  call: Call,
  from: SeatRow,
  invitee: Invitee,
): Promise<Issued> {
  const { tx, org, now, config } = change;
  const { address, ...who } = invitee;
  const { session } = call;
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
    const card = cardOf(call, from);
    await ringColleague(change, {
      agentId: who.agentId,
      kind: dialling ? 'colleague' : 'invitation',
      sessionId: session.id,
      invitationId: row.id,
      card: dialling ? { ...card, customerName: from.displayName } : card,
      expiresAt,
    });
  }
  return { invitation: invitationView(change, row), sendTo };
}

export async function invite(
  change: Change,
  from: SeatRow,
  input: NewInvitation,
): Promise<Issued> {
  const call = await readCall(change.tx, from.sessionId);
  if (call.session.state !== 'live') {
    throw new Refusal('not_answered_yet');
  }
  const repeated = pendingInvitations(call).find(
    ({ agentId, contactId }) =>
      agentId === input.agentId || contactId === input.contactId,
  );
  if (repeated) {
    return { invitation: invitationView(change, repeated), sendTo: null };
  }
  if (seatsTaken(call) >= limits.participants) {
    throw new Refusal('session_full');
  }
  const invitee = await findInvitee(change, from.userId, input);
  // Only the person whom the call is about counts as its customer.
  return issueInvitation(
    change,
    call,
    from,
    invitee.agentId ? invitee : { ...invitee, kind: 'contact' },
  );
}
