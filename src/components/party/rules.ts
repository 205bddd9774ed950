import type { Seat } from '../../../protocol/events';
import { limits } from '../../../protocol/limits';
import type {
  Invitation,
  Participant,
  Session,
  Transfer,
} from '../../../protocol/sessions';

export type Miss = 'declined' | 'unanswered' | 'expired';

export function isFull({ seatsTaken }: Pick<Session, 'seatsTaken'>): boolean {
  return seatsTaken >= limits.participants;
}

export function isPending(sent: Invitation | Transfer | null): boolean {
  return sent?.state === 'pending';
}

/** How an invitation came to nothing; null if it is open, taken or cancelled. */
export function missOf({ state, agentId }: Invitation): Miss | null {
  if (state === 'expired') {
    return agentId ? 'unanswered' : 'expired';
  }
  return state === 'declined' ? 'declined' : null;
}

/** Each person's latest invitation, newest first, while it is open or was missed. */
export function invitationsToShow({ invitations }: Session): Invitation[] {
  const personOf = ({ agentId, displayName }: Invitation): string =>
    agentId ?? displayName;
  return [...invitations]
    .reverse()
    .filter(
      (invitation, index, all) =>
        isPending(invitation) ||
        (missOf(invitation) &&
          all.findIndex(each => personOf(each) === personOf(invitation)) ===
            index),
    );
}

/** Only someone who was invited into the call, and whom it is not about. */
export function isRemovable(session: Session, person: Participant): boolean {
  return person.kind === 'contact' && person.id !== session.requestId;
}

/** The latest transfer, if this agent started it during their present stay in the call. */
export function ownTransfer({ id, session }: Seat): Transfer | null {
  const { transfer, participants } = session;
  const self = participants.find(person => person.id === id);
  return transfer &&
    transfer.fromAgentId === self?.refId &&
    transfer.createdAt >= self.joinedAt
    ? transfer
    : null;
}

/** Another agent's transfer is theirs to cancel, for as long as they are in the call. */
export function mayCancel({ id, session }: Seat, transfer: Transfer): boolean {
  const sender = session.participants.find(
    ({ refId }) => refId === transfer.fromAgentId,
  );
  return !sender || sender.id === id;
}

/** The colleague who accepted this agent's warm transfer, while they are in the call. */
export function successorIn(seat: Seat): Participant | undefined {
  const takenBy = ownTransfer(seat)?.takenBy;
  return seat.session.participants.find(({ id }) => id === takenBy);
}
