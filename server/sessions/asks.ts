import type { AskState } from '../../protocol/sessions';
import { updateRow } from '../base/db/rows';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import { closeOfferWhere } from '../offers/ring';
import { leaveQueue } from '../routing/requests';
import type { InvitationRow, TransferRow } from '../schema/tables/desk';
import { getSession } from './queries';
import { transferView } from './views';

// Transfers and invitations both ask someone to join, and end in the same ways.

type Ending = Exclude<AskState, 'pending'>;

export function announceTransfer(change: Change, transfer: TransferRow): void {
  change.sessions.add(transfer.sessionId);
  // The sender is named as well, since a cold transfer has just taken them out of the session.
  const to = [
    audience.session(transfer.sessionId),
    audience.user(transfer.fromAgentId),
  ];
  change.emit(to, 'transfer.update', transferView(transfer));
}

export async function endTransfer(
  change: Change,
  transfer: TransferRow,
  state: Ending,
): Promise<void> {
  const { tx } = change;
  await closeOfferWhere(change, 'transferId', transfer.id, state);
  await updateRow(tx, 'transfers', transfer.id, {
    state,
    expiresAt: null,
    note: null,
  });
  announceTransfer(change, { ...transfer, state, expiresAt: null });
  const { requestId } = await getSession(tx, transfer.sessionId);
  if (transfer.toSkillId && requestId && state !== 'accepted') {
    await leaveQueue(change, requestId, {
      state: 'connected',
      skillId: transfer.formerSkillId ?? undefined,
      priority: transfer.formerPriority ?? undefined,
    });
  }
}

export async function endInvitation(
  change: Change,
  { id, sessionId }: InvitationRow,
  state: Ending,
): Promise<void> {
  await closeOfferWhere(change, 'invitationId', id, state);
  await updateRow(change.tx, 'invitations', id, { state, expiresAt: null });
  change.sessions.add(sessionId);
}
