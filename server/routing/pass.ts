import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Channel } from '../../protocol/queue';
import type { TransferRow } from '../db/tables/desk';
import type { Change } from '../desk/change';
import { allRows } from '../db/prepared';
import { type NewOffer, openOffers } from '../offers/ring';
import { match, type Waiting } from './match';
import { listBestAgents, refreshRanks } from './ranking';

/** Most passes make one offer, so the first batch is small; a backlog makes them grow. */
const BATCH = { first: 8, growth: 8, largest: 1000 };

type Routable = Waiting & {
  id: string;
  customerName: string;
  channel: Channel;
  skillName: string;
  socketId: string | null;
};

/** The head of the queue, among callers who are present and whose skill has a ready agent. */
const listRoutable = allRows(
  (db, orgId: string, offset: number, limit: number) => {
    const staffedSkills = db
      .selectFrom('skills')
      .select('skills.id')
      .where('skills.orgId', '=', orgId)
      .where(eb =>
        eb(
          eb
            .selectFrom('agentSkills')
            .select('agentId')
            .whereRef('skillId', '=', 'skills.id')
            .where('readySince', 'is not', null)
            .orderBy('level', 'desc')
            .limit(1),
          'is not',
          null,
        ),
      );
    // Asked once, `exists` spares a walk through the whole backlog when everyone is busy.
    return db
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
      ])
      .where('requests.orgId', '=', orgId)
      .where('state', '=', 'waiting')
      .where('dropped', '=', 0)
      .where(({ exists }) => exists(staffedSkills))
      .where('requests.skillId', 'in', staffedSkills)
      .orderBy('priority', 'desc')
      .orderBy('arrival')
      .limit(limit)
      .offset(offset);
  },
);

async function readRoutable(
  { tx, org }: Change,
  offset: number,
  limit: number,
): Promise<Routable[]> {
  const rows = await listRoutable(tx, org.id, offset, limit);
  return rows.map(({ passedBy, heldUntil, ...request }) => ({
    ...request,
    passedBy: JSON.parse(passedBy) as string[],
    held: heldUntil !== null,
  }));
}

/** For each skill, only as many agents as these requests could use up. */
async function rankAgents(
  { tx }: Change,
  requests: Routable[],
): Promise<Map<string, string[]>> {
  const enough =
    requests.length +
    Math.max(...requests.map(({ passedBy }) => passedBy.length));
  const ranked = new Map<string, string[]>();
  for (const skillId of new Set(requests.map(request => request.skillId))) {
    const agents = await listBestAgents(tx, skillId, enough);
    ranked.set(
      skillId,
      agents.map(({ agentId }) => agentId),
    );
  }
  return ranked;
}

/** The transfers that put any of these requests in the queue, by request. */
async function readTransfers(
  { tx }: Change,
  requests: Routable[],
): Promise<Map<string | null, TransferRow>> {
  const sentBack = requests
    .filter(({ passedBy }) => passedBy.length > 0)
    .map(({ id }) => id);
  if (sentBack.length === 0) {
    return new Map();
  }
  const transfers = await tx
    .selectFrom('transfers')
    .innerJoin('sessions', 'sessions.id', 'transfers.sessionId')
    .selectAll('transfers')
    .select('requestId')
    .where('transfers.state', '=', sql.lit('pending'))
    .where('toSkillId', 'is not', null)
    .where('requestId', 'in', sentBack)
    .execute();
  return new Map(transfers.map(transfer => [transfer.requestId, transfer]));
}

function offerFor(
  { now, org }: Change,
  request: Routable,
  agentId: string,
  transfer?: TransferRow,
): NewOffer {
  const { customerName, skillName, channel } = request;
  return {
    agentId,
    kind: transfer ? 'transfer' : 'call',
    requestId: request.id,
    sessionId: transfer?.sessionId ?? randomUUID(),
    transferId: transfer?.id ?? null,
    expiresAt: Math.min(
      now + org.offerSeconds * 1000,
      transfer?.expiresAt ?? Infinity,
    ),
    card: {
      customerName,
      skillName,
      channel,
      fromName: transfer?.fromName ?? null,
      note: transfer?.note ?? null,
      warm: transfer?.warm === 1,
    },
  };
}

/** Offers every waiting request that someone can take. */
export async function routeWaitingCalls(change: Change): Promise<void> {
  await refreshRanks(change.tx, [...change.agents, ...change.reranked]);
  // Requests that stay waiting because of a hold are stepped over in later batches.
  for (let offset = 0, size = BATCH.first; ; ) {
    const requests = await readRoutable(change, offset, size);
    if (requests.length === 0) {
      return;
    }
    const pairs = match(requests, await rankAgents(change, requests));
    if (pairs.length > 0) {
      const offered = pairs.map(({ request }) => request);
      const transfers = await readTransfers(change, offered);
      await change.tx
        .updateTable('requests')
        .set({ state: 'offered' })
        .where(
          'id',
          'in',
          offered.map(({ id }) => id),
        )
        .execute();
      offered
        .filter(({ socketId }) => socketId)
        .forEach(({ id }) => change.visits.add(id));
      await openOffers(
        change,
        pairs.map(({ request, agentId }) =>
          offerFor(change, request, agentId, transfers.get(request.id)),
        ),
      );
    }
    if (requests.length < size) {
      return;
    }
    offset = pairs.length > 0 ? 0 : offset + size;
    size = Math.min(size * BATCH.growth, BATCH.largest);
  }
}
