import type { Seat } from '../../protocol/events';
import type {
  Invitation,
  Participant,
  Session,
  Transfer,
} from '../../protocol/sessions';
import type { Change } from '../desk/change';
import { iceConfigFor } from '../relay/credentials';
import type {
  InvitationRow,
  ParticipantRow,
  TransferRow,
} from '../schema/tables/desk';
import {
  findLatestTransfer,
  getSession,
  listInvitations,
  listSeated,
} from './queries';

export type SessionView = { session: Session; seated: ParticipantRow[] };

export function participantView({
  id,
  kind,
  refId,
  displayName,
  joinedAt,
  releaseAt,
}: ParticipantRow): Participant {
  return {
    id,
    kind,
    refId,
    displayName,
    joinedAt,
    connected: releaseAt === null,
  };
}

export function transferView(transfer: TransferRow): Transfer {
  const {
    id,
    sessionId,
    fromAgentId,
    toAgentId,
    toSkillId,
    toName,
    state,
    createdAt,
    expiresAt,
  } = transfer;
  return {
    id,
    sessionId,
    fromAgentId,
    toAgentId,
    toSkillId,
    toName,
    state,
    createdAt,
    expiresAt,
    warm: transfer.warm === 1,
  };
}

export function invitationView(
  { config, org }: Change,
  invitation: InvitationRow,
): Invitation {
  const { id, displayName, agentId, state, expiresAt, delivery, code } =
    invitation;
  const link =
    code && state === 'pending'
      ? `${config.publicUrl}/join/${org.slug}#invite=${code}`
      : null;
  return { id, displayName, agentId, state, expiresAt, delivery, link };
}

/** Whether the target takes the sender's seat. Any other transfer holds a seat of its own. */
export function swapsSeats({ warm, toAgentId }: TransferRow): boolean {
  return !warm && toAgentId !== null;
}

/** A session as its agents see it. */
export async function readSession(
  change: Change,
  sessionId: string,
): Promise<SessionView> {
  const { tx } = change;
  const row = await getSession(tx, sessionId);
  const seated = await listSeated(tx, sessionId);
  const invitations = await listInvitations(tx, sessionId);
  const transfer = await findLatestTransfer(tx, sessionId);
  const invited = invitations.filter(({ state }) => state === 'pending').length;
  const awaited = transfer?.state === 'pending' && !swapsSeats(transfer);
  const session: Session = {
    ...row,
    participants: seated.map(participantView),
    seatsTaken: seated.length + invited + Number(awaited),
    invitations: invitations.map(invitation =>
      invitationView(change, invitation),
    ),
    transfer: transfer ? transferView(transfer) : null,
  };
  return { session, seated };
}

/** What one participant is sent. Invitations and each person's `refId` are for agents alone. */
export function seatView(
  { config, now }: Change,
  { session }: SessionView,
  { id, kind }: ParticipantRow,
): Seat {
  const isAgent = kind === 'agent';
  return {
    id,
    ice: iceConfigFor(config, { id, isAgent }, now),
    session: isAgent
      ? session
      : {
          ...session,
          invitations: [],
          participants: session.participants.map(participant => ({
            ...participant,
            refId: null,
          })),
        },
  };
}
