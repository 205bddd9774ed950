import { Refusal } from '../../protocol/errors';
import type { Change } from '../desk/change';
import type { ParticipantRow } from '../schema/tables/desk';
import { leaveSession } from './leave';
import {
  findLatestTransfer,
  findSeat,
  getSession,
  listSeated,
} from './queries';

/** End. Safe to repeat, and to send late, once the server has released the seat by itself. */
export async function endOwnPart(
  change: Change,
  agentId: string,
  sessionId: string,
  reason: 'connection_lost' | undefined,
): Promise<void> {
  const { tx } = change;
  const seat = await findSeat(tx, agentId);
  if (seat?.sessionId === sessionId) {
    const transfer = await findLatestTransfer(tx, sessionId);
    const handedOver =
      transfer?.state === 'accepted' &&
      transfer.fromAgentId === agentId &&
      transfer.arrival > seat.arrival;
    await leaveSession(
      change,
      seat,
      reason ?? (handedOver ? 'transferred' : 'left'),
    );
    return;
  }
  const tookPart = await tx
    .selectFrom('callRecords')
    .select('agentId')
    .where('sessionId', '=', sessionId)
    .where('agentId', '=', agentId)
    .executeTakeFirst();
  if (!tookPart) {
    throw new Refusal('not_found');
  }
}

export async function removeGuest(
  change: Change,
  { sessionId }: ParticipantRow,
  participantId: string,
): Promise<void> {
  const guest = (await listSeated(change.tx, sessionId)).find(
    ({ id }) => id === participantId,
  );
  if (!guest) {
    return;
  }
  const { requestId } = await getSession(change.tx, sessionId);
  if (guest.kind !== 'contact' || guest.userId === requestId) {
    throw new Refusal('cannot_remove');
  }
  await leaveSession(change, guest, 'removed');
}
