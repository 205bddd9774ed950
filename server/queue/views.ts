import { sql } from 'kysely';
import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import type { Page } from '../../protocol/fields';
import type {
  CallRequest,
  QueueQuery,
  RequestState,
} from '../../protocol/queue';
import { isOpen } from '../agents/readiness';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import type { AgentPrincipal } from '../base/principal';
import type { StayRow } from '../schema/tables/queue';
import { isBehind, isLatestStay, isQueued } from './order';

const REQUEST_STATES: Record<StayRow['state'], RequestState> = {
  waiting: 'waiting',
  offered: 'offered',
  answered: 'connected',
  withdrawn: 'connected',
  abandoned: 'abandoned',
  removed: 'abandoned',
  deferred: 'callback',
  expired: 'expired',
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function selectRequests(db: Db, orgId: string) {
  return db
    .selectFrom('stays')
    .innerJoin('requests', 'requests.id', 'stays.requestId')
    .innerJoin('visits', 'visits.id', 'requests.id')
    .leftJoin('skills', 'skills.id', 'stays.skillId')
    .leftJoin('offers', join =>
      join.onRef('offers.requestId', '=', 'requests.id').on(isOpen),
    )
    .select([
      'requests.id',
      'requests.orgId',
      'requests.createdAt',
      'requests.agentId',
      'customerName',
      'channel',
      'dropped',
      'skills.id as skillId',
      'skills.name as skillName',
      'priority',
      'precedence',
      'arrival',
      'startedAt',
      'stays.state',
      'offers.agentId as rungAgentId',
      'offers.expiresAt as offerExpiresAt',
    ])
    .where('stays.orgId', '=', orgId);
}

type RequestRow = Awaited<
  ReturnType<ReturnType<typeof selectRequests>['execute']>
>[number];

function requestView(row: RequestRow): CallRequest {
  const state = REQUEST_STATES[row.state];
  const isWaiting = state === 'waiting' || state === 'offered';
  return {
    ...row,
    state,
    skillName: row.skillName ?? '',
    queuedAt: isWaiting ? row.startedAt : null,
    disconnected: isWaiting && row.dropped === 1,
    offeredAgentId: state === 'connected' ? row.agentId : row.rungAgentId,
  };
}

export async function getRequestView(
  db: Db,
  orgId: string,
  id: string,
): Promise<CallRequest> {
  return requestView(
    await selectRequests(db, orgId)
      .where('requests.id', '=', id)
      .where(isLatestStay)
      .executeTakeFirstOrThrow(() => new Refusal('not_found')),
  );
}

/** The waiting calls, in the order they will be offered. */
export async function readQueue(
  db: Db,
  agent: AgentPrincipal,
  query: QueueQuery,
): Promise<Page<CallRequest>> {
  const isWhole = query.scope === 'organisation';
  if (isWhole && agent.role !== 'supervisor') {
    throw new Refusal('forbidden');
  }
  const ownSkills = db
    .selectFrom('agentSkills')
    .select('skillId')
    .where('agentId', '=', agent.id);
  const page = await readPage(query, {
    key: z.tuple([z.int32(), z.int()]),
    rows: (after, limit) =>
      selectRequests(db, agent.orgId)
        .where(isQueued)
        .$if(!isWhole, all => all.where('stays.skillId', 'in', ownSkills))
        .where(after ? isBehind(...after) : sql.lit(true))
        .orderBy('precedence', 'desc')
        .orderBy('arrival')
        .limit(limit)
        .execute(),
    keyOf: (row): [number, number] => [row.precedence, row.arrival],
  });
  return { ...page, items: page.items.map(requestView) };
}
