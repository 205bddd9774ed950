import { randomUUID } from 'node:crypto';
import { Refusal } from '../../protocol/errors';
import type { NewOutboundCall, Session } from '../../protocol/sessions';
import { graceWithoutSocket } from '../agents/commands';
import { updateAgent } from '../agents/status';
import { getAgent } from '../agents/views';
import type { Change } from '../desk/change';
import { withdrawOfferOf } from '../offers/refuse';
import { type Issued, issueInvitation } from './invitations';
import { findInvitee } from './invitees';
import { findSeat, getOwnSeat } from './queries';
import { seatAgent } from './seats';
import { readSession } from './views';

/** An outbound call is a session of one, with an invitation that decides its fate. */
export async function dial(
  change: Change,
  agentId: string,
  input: NewOutboundCall,
): Promise<Issued & { session: Session }> {
  const { tx, org, now } = change;
  const agent = await getAgent(tx, agentId);
  if (await findSeat(tx, agentId)) {
    throw new Refusal('in_call');
  }
  if (agent.status === 'wrapup') {
    throw new Refusal('in_wrap_up');
  }
  const invitee = await findInvitee(change, agentId, input);
  await withdrawOfferOf(change, agentId);

  const id = randomUUID();
  await tx
    .insertInto('sessions')
    .values({
      id,
      orgId: org.id,
      roomName: id,
      direction: 'outbound',
      state: 'connecting',
      partyName: invitee.displayName,
      startedAt: now,
    })
    .execute();
  await seatAgent(change, id, agentId, randomUUID());
  await updateAgent(change, agentId, {
    statusBeforeDialling: agent.status,
    ...graceWithoutSocket(change, agent),
  });
  const issued = await issueInvitation(
    change,
    await getOwnSeat(tx, agentId),
    invitee,
  );
  return { ...issued, session: (await readSession(change, id)).session };
}
