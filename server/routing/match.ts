import { sql } from 'kysely';
import { limits } from '../../protocol/limits';
import type { Channel } from '../../protocol/queue';
import { isAmong } from '../base/db/lists';
import { allRows, rowCount } from '../base/db/prepared';
import type { Change } from '../desk/change';
import { type Pair, ReadyAgents, type Waiting } from './readyAgents';
import { isBehind } from './requests';

export type Routable = Waiting & {
  id: string;
  customerName: string;
  channel: Channel;
  skillName: string;
  socketId: string | null;
};

export type Match = Pair<Routable>;

/** Most passes make one offer, so the first pages are small. */
const FIRST_PAGES = [4, 32];

/** The queue from a place onwards, among callers who are present. */
const listWaiting = allRows(
  (
    db,
    orgId: string,
    skillIds: string[],
    priority: number,
    arrival: number,
    limit: number,
  ) =>
    db
      .selectFrom('requests')
      .innerJoin('visitors', 'visitors.id', 'requests.id')
      .innerJoin('skills', 'skills.id', 'requests.skillId')
      .select([
        'requests.id',
        'skills.id as skillId',
        'skills.name as skillName',
        'customerName',
        'channel',
        'passedBy',
        'heldUntil',
        'socketId',
        'priority',
        'arrival',
      ])
      .where('requests.orgId', '=', orgId)
      .where('state', '=', sql.lit('waiting'))
      .where('dropped', '=', sql.lit(0))
      .where(isAmong(db, 'requests.skillId', skillIds))
      .where(isBehind(priority, arrival))
      .orderBy('priority', 'desc')
      .orderBy('arrival')
      .limit(rowCount(limit)),
);

type WaitingRow = Awaited<ReturnType<typeof listWaiting>>[number];

// Spelled out: a spread of the row takes longer than matching it.
function routable(row: WaitingRow): Routable {
  return {
    id: row.id,
    skillId: row.skillId,
    skillName: row.skillName,
    customerName: row.customerName,
    channel: row.channel,
    socketId: row.socketId,
    passedBy: JSON.parse(row.passedBy) as string[],
    held: row.heldUntil !== null,
  };
}

/** Pairs waiting requests, in queue order, with the best agents. It reads only as far as it must. */
export async function matchWaitingCalls(
  { tx, org }: Change,
  most: number,
): Promise<Match[]> {
  const agents = await ReadyAgents.of(tx, org.id);
  const matches: Match[] = [];
  let place = { priority: limits.priority + 1, arrival: 0 };
  for (let turn = 0; matches.length < most; turn += 1) {
    const { skillIds } = agents;
    if (skillIds.length === 0) {
      break;
    }
    const size = Math.min(FIRST_PAGES[turn] ?? most, most - matches.length);
    const page = await listWaiting(
      tx,
      org.id,
      skillIds,
      place.priority,
      place.arrival,
      size,
    );
    matches.push(...(await agents.takeFor(page.map(routable))));
    if (page.length < size) {
      break;
    }
    place = page.at(-1) ?? place;
  }
  return matches;
}
