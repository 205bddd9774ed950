import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { withdrawAnswer } from '../queue/stays';
import type { SeatRow } from '../schema/tables/calls';
import type { Call } from '../seats/call';

async function returnToSender(
  change: Change,
  { session, seated }: Call,
  colleague: SeatRow,
): Promise<void> {
  const { tx } = change;
  const transfer = await tx
    .selectFrom('transfers')
    .innerJoin('callRecords', join =>
      join
        .onRef('callRecords.sessionId', '=', 'transfers.sessionId')
        .onRef('callRecords.agentId', '=', 'fromAgentId'),
    )
    .select(['fromAgentId', 'toSkillId', 'arrival', 'skillName'])
    .where('transfers.sessionId', '=', session.id)
    .where('takenBySeatId', '=', colleague.id)
    .executeTakeFirst();
  const senderStayed =
    transfer &&
    seated.some(
      ({ userId, arrival }) =>
        userId === transfer.fromAgentId && arrival <= transfer.arrival,
    );
  if (!senderStayed || !session.requestId) {
    return;
  }
  const { fromAgentId, toSkillId, skillName } = transfer;
  await tx
    .updateTable('requests')
    .set({ agentId: fromAgentId })
    .where('id', '=', session.requestId)
    .where('agentId', '=', colleague.userId)
    .execute();
  if (toSkillId) {
    await withdrawAnswer(change, session.requestId, toSkillId);
    await updateRow(tx, 'sessions', session.id, { skillName });
  }
}

/** A colleague who took a warm transfer, and left before its sender, was only consulted: the call is the sender's again. */
export async function settleConsultations(
  change: Change,
  call: Call,
): Promise<void> {
  for (const { seat, reason } of call.transfer ? change.exits : []) {
    if (seat.sessionId === call.session.id && reason !== 'transferred') {
      await returnToSender(change, call, seat);
    }
  }
}
