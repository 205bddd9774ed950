import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import { periods } from '../../protocol/limits';
import type { Invitation, NewInvitation } from '../../protocol/sessions';
import { nameKeyOf } from '../base/db/search';
import { fingerprint } from '../base/secrets';
import { canDeliver } from '../delivery/courier';
import type { Change } from '../desk/change';
import { ringColleague } from '../offers/ring';
import type { InvitationRow, SeatRow } from '../schema/tables/calls';
import { type Call, pendingInvitations, readCall, isFull } from '../seats/call';
import { cardOf } from '../seats/views';
import {
  customerFor,
  findInvitee,
  type Invitee,
  typedAddress,
} from './invitees';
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
  const { tx, org, now, config, salt } = change;
  const { address, ...who } = invitee;
  const { session } = call;
  const dialling = session.state === 'connecting';
  const period = who.agentId
    ? periods.colleagueInvitation
    : periods.linkInvitation;
  const expiresAt = now + (dialling ? periods.dialling : period);
  const sendTo = address && canDeliver(config, org, address) ? address : null;
  const id = randomUUID();
  const row: InvitationRow = {
    id,
    orgId: org.id,
    sessionId: session.id,
    inviterName: from.displayName,
    ...who,
    ...(who.agentId
      ? { codeHash: null, delivery: null }
      : {
          codeHash: fingerprint(salt.secretOf(id)),
          delivery: sendTo ? 'sending' : 'manual',
        }),
    addressHash: address && salt.hash(address),
    customerId: dialling
      ? session.customerId
      : await customerFor(change, invitee),
    visitId: null,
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

/** The open invitation that this request repeats. Someone typed in is known by name and address. */
function findRepeated(
  { salt }: Change,
  call: Call,
  input: NewInvitation,
): InvitationRow | undefined {
  const address = typedAddress(input);
  return pendingInvitations(call).find(open =>
    input.name && !open.agentId && !open.contactId
      ? nameKeyOf(open.displayName) === nameKeyOf(input.name) &&
        open.addressHash === (address && salt.hash(address))
      : open.agentId === input.agentId || open.contactId === input.contactId,
  );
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
  const repeated = findRepeated(change, call, input);
  if (repeated) {
    return { invitation: invitationView(change, repeated), sendTo: null };
  }
  if (isFull(call)) {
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
