import * as z from 'zod/mini';
import { Id, type Page } from '../../protocol/fields';
import type { LiveCall, LiveCallsQuery } from '../../protocol/supervision';
import type { Db } from '../base/db/open';
import { inOrder, readPage } from '../base/db/paging';
import { type Call, readCalls, seatsTaken } from '../seats/call';
import { isPresent } from '../seats/queries';
import { participantView } from '../seats/views';

function liveCallView(call: Call): LiveCall {
  const { id, partyName, skillName, startedAt, heldAt } = call.session;
  return {
    id,
    partyName,
    skillName,
    startedAt,
    participants: call.seated.map(participantView),
    seatsTaken: seatsTaken(call),
    onHold: heldAt !== null,
    helpFor: call.seated.find(seat => seat.asksForHelp)?.displayName ?? null,
  };
}

/** The calls that have been answered and have not ended, the longest first. */
export async function listLiveCalls(
  db: Db,
  orgId: string,
  query: LiveCallsQuery,
): Promise<Page<LiveCall>> {
  const withSeats = db
    .selectFrom('seats')
    .select('sessionId')
    .where('orgId', '=', orgId)
    .where(isPresent)
    .$if(query.scope === 'help', seats => seats.where('asksForHelp', '=', 1));
  const live = db
    .selectFrom('sessions')
    .select(['id', 'startedAt'])
    .where('id', 'in', withSeats)
    .where('state', '=', 'live');
  const { items, next } = await readPage(query, {
    key: z.tuple([z.int(), Id]),
    rows: (after, limit) =>
      inOrder(live, ['startedAt', 'id'], after).limit(limit).execute(),
    keyOf: (row): [number, string] => [row.startedAt, row.id],
  });
  const ids = items.map(({ id }) => id);
  const calls = (await readCalls(db, ids)).map(liveCallView);
  return {
    items: calls.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
    next,
  };
}
