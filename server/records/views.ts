import { Refusal } from '../../protocol/errors';
import type { CallRecord } from '../../protocol/records';
import type { Db } from '../base/db/open';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Flag } from '../base/db/tables';

type RecordRow = Omit<CallRecord, 'answered' | 'dropped'> & {
  answered: Flag;
  dropped: Flag;
};

export const recordView = (row: RecordRow): CallRecord => ({
  ...row,
  answered: row.answered === 1,
  dropped: row.dropped === 1,
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
export function selectRecords(db: Db) {
  return db
    .selectFrom('callRecords')
    .innerJoin('agents', 'agents.id', 'callRecords.agentId')
    .select([
      'sessionId',
      'agentId',
      'displayName as agentName',
      'direction',
      'partyName',
      'skillName',
      'startedAt',
      'durationSec',
      'answered',
      'dropped',
      'outcome',
      'notes',
      'savedAt',
      'version',
    ]);
}

const findRecord = maybeRow(
  (
    db,
    orgId: Param<string>,
    sessionId: Param<string>,
    agentId: Param<string>,
  ) =>
    selectRecords(db)
      .where('sessionId', '=', sessionId)
      .where('agentId', '=', agentId)
      .where('callRecords.orgId', '=', orgId),
);

export async function getRecord(
  db: Db,
  orgId: string,
  sessionId: string,
  agentId: string,
): Promise<CallRecord> {
  const row = await findRecord(db, orgId, sessionId, agentId);
  if (!row) {
    throw new Refusal('not_found');
  }
  return recordView(row);
}
