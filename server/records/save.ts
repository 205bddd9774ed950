import { Refusal } from '../../protocol/errors';
import type { CallRecord, RecordSave } from '../../protocol/records';
import { endWrapUp } from '../agents/status';
import { getAgent } from '../agents/views';
import { type Param, write } from '../base/db/prepared';
import { proseText } from '../base/db/search';
import { queueWebhook } from '../delivery/outbox';
import type { Change } from '../desk/change';
import { bookFollowUp, cancelBooking } from '../followups/booking';
import { getRecord } from './views';

const storeRecord = write(
  (
    db,
    sessionId: Param<string>,
    agentId: Param<string>,
    outcome: Param<CallRecord['outcome']>,
    notes: Param<string>,
    notesText: Param<string>,
    savedAt: Param<number>,
    version: Param<number>,
  ) =>
    db
      .updateTable('callRecords')
      .set({ outcome, notes, notesText, savedAt, version })
      .where('sessionId', '=', sessionId)
      .where('agentId', '=', agentId),
);

async function revise(
  change: Change,
  record: CallRecord,
  content: Pick<CallRecord, 'outcome' | 'notes'>,
): Promise<CallRecord> {
  const update = {
    ...content,
    savedAt: change.now,
    version: record.version + 1,
  };
  const { sessionId, agentId } = record;
  const { outcome, notes, savedAt, version } = update;
  await storeRecord(
    change.tx,
    sessionId,
    agentId,
    outcome,
    notes,
    proseText(notes),
    savedAt,
    version,
  );
  await queueWebhook(change, 'wrapup.saved', sessionId, agentId);
  return { ...record, ...update };
}

/** A wrap-up can come after its call was erased, as from a device that was offline. Only its outcome is kept. */
function withoutErased(save: RecordSave, record: CallRecord): RecordSave {
  return record.partyName ? save : { outcome: save.outcome, notes: '' };
}

/** Stores a wrap-up. A repeat changes nothing, and a late one leaves the agent's status alone. */
export async function saveRecord(
  change: Change,
  agentId: string,
  sessionId: string,
  save: RecordSave,
): Promise<CallRecord> {
  const record = await getRecord(change.tx, change.org.id, sessionId, agentId);
  const { outcome, notes, baseVersion, followUp } = withoutErased(save, record);
  const isRepeat = record.outcome === outcome && record.notes === notes;
  if (
    !isRepeat &&
    baseVersion !== undefined &&
    baseVersion !== record.version
  ) {
    throw new Refusal('record_conflict');
  }
  if (outcome === 'followup' && record.partyName) {
    await bookFollowUp(change, record, followUp);
  } else if (record.outcome === 'followup') {
    await cancelBooking(change, record);
  }
  const saved = isRepeat
    ? record
    : await revise(change, record, { outcome, notes });
  const agent = await getAgent(change.tx, agentId);
  if (agent.wrapUpSessionId === sessionId) {
    await endWrapUp(change, agent);
  }
  return saved;
}

/** Erases an agent's own notes. The call and its outcome stay in the history. */
export async function deleteNotes(
  change: Change,
  agentId: string,
  sessionId: string,
): Promise<CallRecord> {
  const record = await getRecord(change.tx, change.org.id, sessionId, agentId);
  return record.notes
    ? revise(change, record, { outcome: record.outcome, notes: '' })
    : record;
}
