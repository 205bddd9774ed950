import { sql } from 'kysely';
import { limits } from '../../protocol/limits';
import type { Channel } from '../../protocol/queue';
import { isAmong } from '../db/lists';
import { allRows, rowCount } from '../db/prepared';
import type { Change } from '../desk/change';
import { listStaffedSkills } from './ranking';
import { ReadyAgents, type Waiting } from './readyAgents';
import { isBehind } from './requests';

export type Routable = Waiting & {
  id: string;
  customerName: string;
  channel: Channel;
  skillName: string;
  socketId: string | null;
};

export type Match = { request: Routable; agentId: string };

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

/** Pairs waiting requests, in queue order, with the best agents. It reads only as far as it must. */
export async function matchWaitingCalls(
  { tx, org }: Change,
  most: number,
): Promise<Match[]> {
  const agents = new ReadyAgents(tx);
  const matches: Match[] = [];
  let skillIds = (await listStaffedSkills(tx, org.id)).map(({ id }) => id);
  let place = { priority: limits.priority + 1, arrival: 0 };
  for (let turn = 0; skillIds.length > 0 && matches.length < most; turn += 1) {
    const size = Math.min(FIRST_PAGES[turn] ?? most, most - matches.length);
    const page = await listWaiting(
      tx,
      org.id,
      skillIds,
      place.priority,
      place.arrival,
      size,
    );
    for (const row of page) {
      const request = {
        ...row,
        passedBy: JSON.parse(row.passedBy) as string[],
        held: row.heldUntil !== null,
      };
      const agentId = await agents.takeFor(request);
      if (agentId) {
        matches.push({ request, agentId });
      }
      place = row;
    }

    skillIds =
      page.length < size ? [] : skillIds.filter(id => !agents.isSpent(id));
  }
  return matches;
}
