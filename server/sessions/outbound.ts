import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import type { NewOutboundCall, Session } from '../../protocol/sessions';
import { graceWithoutSocket } from '../agents/status';
import { updateAgent } from '../agents/status';
import { getAgent } from '../agents/views';
import { insertRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { beginAttempt, getFollowUpToDial } from '../followups/attempts';
import { type Issued, issueInvitation } from '../invitations/invite';
import {
  customerFor,
  findInvitee,
  type Invitee,
} from '../invitations/invitees';
import { withdrawOfferOf } from '../offers/refuse';
import type { SessionRow } from '../schema/tables/calls';
import { readCall } from '../seats/call';
import { findSeat } from '../seats/queries';
import { seatAgent } from '../seats/take';
import { sessionView } from './views';

/** An outbound call is a session of one, with an invitation that decides its fate. */
export async function dial(
  change: Change,
  agentId: string,
  input: NewOutboundCall,
): Promise<Issued & { session: Session; language?: string }> {
  const { tx, org, now } = change;
  const agent = await getAgent(tx, agentId);
  if (await findSeat(tx, agentId)) {
    throw new Refusal('in_call');
  }
  if (agent.status === 'wrapup') {
    throw new Refusal('in_wrap_up');
  }
  const followUp = input.followUpId
    ? await getFollowUpToDial(change, agentId, input.followUpId)
    : null;
  const invitee: Invitee = followUp
    ? {
        kind: 'customer',
        displayName: followUp.name,
        address: followUp.callAddress,
        agentId: null,
        contactId: null,
      }
    : await findInvitee(change, agentId, input);
  await withdrawOfferOf(change, agentId);

  const id = randomUUID();
  const session: SessionRow = {
    id,
    orgId: org.id,
    roomName: id,
    direction: 'outbound',
    requestId: null,
    customerId: followUp?.customerId ?? (await customerFor(change, invitee)),
    state: 'connecting',
    partyName: invitee.displayName,
    skillName: null,
    startedAt: now,
    endedAt: null,
    heldAt: null,
    heldBy: null,
    rating: null,
  };
  await insertRow(tx, 'sessions', session);
  if (followUp) {
    await beginAttempt(change, followUp, agentId, id);
  }
  change.record({ kind: 'dialled', sessionId: id, agentId });
  const seat = await seatAgent(change, session, agentId, randomUUID());
  await updateAgent(change, agentId, {
    statusBeforeDialling: agent.status,
    ...graceWithoutSocket(change, agent),
  });
  const call = { session, seated: [seat], invitations: [], transfer: null };
  const issued = await issueInvitation(change, call, seat, invitee);
  return {
    ...issued,
    language: input.language ?? followUp?.language ?? undefined,
    session: sessionView(change, await readCall(tx, id)),
  };
}
