import type { Transfer } from '../../protocol/sessions';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { TransferRow } from '../schema/tables/calls';

export function transferView(row: TransferRow): Transfer {
  return {
    id: row.id,
    sessionId: row.sessionId,
    fromAgentId: row.fromAgentId,
    toAgentId: row.toAgentId,
    toSkillId: row.toSkillId,
    toName: row.toName,
    warm: row.warm === 1,
    state: row.state,
    takenBy: row.takenBySeatId,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
  };
}

export function announceTransfer(change: Change, transfer: TransferRow): void {
  change.sessions.add(transfer.sessionId);
  // The sender is named as well, since a cold transfer has just taken them out of the session.
  const to = [
    audience.session(transfer.sessionId),
    audience.user(transfer.fromAgentId),
  ];
  change.emit(to, 'transfer.update', transferView(transfer));
}
