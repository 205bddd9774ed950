import { sql } from 'kysely';
import { isAmong } from '../base/db/lists';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import { AHEAD_OF_EVERYONE, isBehind, isQueued } from '../queue/order';
import { listBestAgents, listReadySkills } from './ranking';

const PAGE = 32;

/** The stays in the queue whose callers are present. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
export function selectPresent(db: Db) {
  return db
    .selectFrom('stays')
    .innerJoin('requests', 'requests.id', 'stays.requestId')
    .innerJoin('visits', 'visits.id', 'stays.requestId')
    .innerJoin('skills', 'skills.id', 'stays.skillId')
    .select([
      'stays.id',
      'requestId',
      'skills.id as skillId',
      'skills.name as skillName',
      'customerName',
      'channel',
      'language',
      'customerId',
      'linkId',
      'visits.socketId',
      'cause',
      'passedBy',
      'passedUntil',
      'precedence',
      'arrival',
    ])
    .where(isQueued)
    .where('dropped', '=', sql.lit(0));
}

/** The queue from a place onwards. */
const listWaiting = allRows(
  (
    db,
    orgId: Param<string>,
    skillIds: Param<string[]>,
    precedence: Param<number>,
    arrival: Param<number>,
  ) =>
    selectPresent(db)
      .where('stays.orgId', '=', orgId)
      .where('state', '=', sql.lit('waiting'))
      .where('keptUntil', 'is', null)
      .where(isAmong(db, 'stays.skillId', skillIds))
      .where(isBehind(precedence, arrival))
      .orderBy('precedence', 'desc')
      .orderBy('arrival')
      .limit(sql.lit(PAGE)),
);

export type Waiting = Awaited<ReturnType<typeof listWaiting>>[number];
export type Match = { stay: Waiting; agentId: string };

/** Gives each stay in turn its best free agent. Someone who passed on it is rung only when nobody else is left. */
async function matchPage(tx: Db, page: Waiting[]): Promise<Match[]> {
  const passes = page.map(({ passedBy }) => JSON.parse(passedBy) as string[]);
  // No stay looks past those whom the others took and those who passed on it.
  const depth = page.length + Math.max(...passes.map(({ length }) => length));
  const rankings = new Map<string, string[]>();
  for (const skillId of new Set(page.map(stay => stay.skillId))) {
    const best = await listBestAgents(tx, skillId, depth);
    rankings.set(
      skillId,
      best.map(({ agentId }) => agentId),
    );
  }
  const taken = new Set<string>();
  return page.flatMap((stay, index) => {
    const free = rankings.get(stay.skillId)?.filter(id => !taken.has(id)) ?? [];
    const agentId =
      free.find(id => !passes[index]?.includes(id)) ??
      (stay.passedUntil === null ? free[0] : undefined);
    if (!agentId) {
      return [];
    }
    taken.add(agentId);
    return { stay, agentId };
  });
}

/** Pairs waiting calls with agents, a page at a time. Take each page's agents out of the ranks before asking for the next. */
export async function* matchWaitingCalls(
  tx: Db,
  orgId: string,
): AsyncGenerator<Match[]> {
  let place: Pick<Waiting, 'precedence' | 'arrival'> | undefined = {
    precedence: AHEAD_OF_EVERYONE,
    arrival: 0,
  };
  while (place) {
    const skillIds = (await listReadySkills(tx, orgId)).map(({ id }) => id);
    const page: Waiting[] = skillIds.length
      ? await listWaiting(tx, orgId, skillIds, place.precedence, place.arrival)
      : [];
    const matches = await matchPage(tx, page);
    if (matches.length > 0) {
      yield matches;
    }
    place = page[PAGE - 1];
  }
}
