import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { Id, type Page } from '../../protocol/fields';
import type { CallRecord, CallsQuery } from '../../protocol/records';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import { maybeRow, type Param } from '../base/db/prepared';
import type { Flag } from '../base/db/tables';
import { readsEveryCall, type Staff } from '../base/principal';

type RecordRow = Omit<CallRecord, 'answered' | 'dropped'> & {
  answered: Flag;
  dropped: Flag;
};

const recordView = (row: RecordRow): CallRecord => ({
  ...row,
  answered: row.answered === 1,
  dropped: row.dropped === 1,
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function selectRecords(db: Db) {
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

/** Finished calls, newest first. */
export async function listRecords(
  db: Db,
  reader: Staff,
  query: CallsQuery,
): Promise<Page<CallRecord>> {
  const readsAll = readsEveryCall(reader);
  const { scope = readsAll ? 'organisation' : 'mine' } = query;
  if (scope === 'organisation' && !readsAll) {
    throw new Refusal('forbidden');
  }
  const page = await readPage(query, {
    key: z.tuple([z.int(), Id, Id]),
    rows: (after, limit) =>
      selectRecords(db)
        .where(eb =>
          scope === 'mine'
            ? eb('agentId', '=', reader.id)
            : eb('callRecords.orgId', '=', reader.orgId),
        )
        .where('endedAt', 'is not', null)
        .where(eb =>
          after
            ? eb(
                eb.refTuple('startedAt', 'sessionId', 'agentId'),
                '<',
                eb.tuple(...after),
              )
            : eb.lit(true),
        )
        .orderBy('startedAt', 'desc')
        .orderBy('sessionId', 'desc')
        .orderBy('agentId', 'desc')
        .limit(limit)
        .execute(),
    keyOf: ({ startedAt, sessionId, agentId }): [number, string, string] => [
      startedAt,
      sessionId,
      agentId,
    ],
  });
  return { ...page, items: page.items.map(recordView) };
}
