import { selectList } from '../base/db/lists';
import { type Param, write } from '../base/db/prepared';
import type { CallEvent } from '../schema/tables/history';
import type { Change } from './change';

const COLUMNS = [
  'orgId',
  'at',
  'kind',
  'requestId',
  'sessionId',
  'seatId',
  'agentId',
  'skillId',
  'reason',
  'lastedMs',
] as const;

const insertEvents = write((db, events: Param<CallEvent[]>) =>
  db
    .insertInto('callEvents')
    .columns(COLUMNS)
    .expression(selectList(db, 'callEvents', COLUMNS, events)),
);

/** Appends all that a commit's commands recorded, in their order. */
export async function storeHistory({ tx, history }: Change): Promise<void> {
  if (history.length > 0) {
    await insertEvents(tx, history);
  }
}
