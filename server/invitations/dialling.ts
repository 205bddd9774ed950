import type { AnswerState } from '../../protocol/sessions';
import { insertRow } from '../base/db/rows';
import { proseText } from '../base/db/search';
import type { Change } from '../desk/change';
import { endAttempt } from '../followups/attempts';
import type { InvitationRow } from '../schema/tables/calls';
import { getSession } from '../seats/queries';

/** If this invitation was a call's dialling, leaves its trace: in a colleague's history, or on a follow-up. */
export async function traceDialling(
  change: Change,
  { sessionId, agentId, inviterName }: InvitationRow,
  answer: AnswerState,
): Promise<void> {
  const { tx, org, now } = change;
  const { state, startedAt } = await getSession(tx, sessionId);
  if (state !== 'connecting') {
    return;
  }
  if (!agentId) {
    await endAttempt(change, sessionId, answer === 'accepted');
  } else if (answer === 'expired' || answer === 'cancelled') {
    await insertRow(tx, 'callRecords', {
      sessionId,
      agentId,
      orgId: org.id,
      direction: 'inbound',
      partyName: inviterName,
      partyText: proseText(inviterName),
      startedAt,
      endedAt: now,
      answered: 0,
    });
  }
}
