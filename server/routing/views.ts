import { sql } from 'kysely';
import * as z from 'zod/mini';
import type { Page, PageQuery } from '../../protocol/fields';
import type { CallRequest } from '../../protocol/queue';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import type { AgentPrincipal } from '../base/principal';
import { isOpen } from '../offers/conditions';
import { isBehind, QUEUED_STATES, queuedAt } from './requests';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function selectRequests(db: Db, orgId: string) {
  return db
    .selectFrom('requests')
    .leftJoin('skills', 'skills.id', 'requests.skillId')
    .leftJoin('offers', join =>
      join.onRef('offers.requestId', '=', 'requests.id').on(isOpen),
    )
    .select(eb => [
      'requests.id',
      'requests.orgId',
      'skillId',
      eb.fn.coalesce('skills.name', sql.lit('')).as('skillName'),
      'customerName',
      'channel',
      'priority',
      'requests.createdAt',
      queuedAt.as('queuedAt'),
      'requests.state',
      'arrival',
      eb
        .case()
        .when('requests.state', '=', 'connected')
        .then(eb.ref('requests.agentId'))
        .else(eb.ref('offers.agentId'))
        .end()
        .as('offeredAgentId'),
      'offers.expiresAt as offerExpiresAt',
    ])
    .where('requests.orgId', '=', orgId);
}

export function readRequest(
  db: Db,
  orgId: string,
  id: string,
): Promise<CallRequest | undefined> {
  return selectRequests(db, orgId)
    .where('requests.id', '=', id)
    .executeTakeFirst();
}

/** The calls waiting for this agent's skills, in the order they will be offered. */
export function readQueue(
  db: Db,
  agent: AgentPrincipal,
  query: PageQuery,
): Promise<Page<CallRequest>> {
  const ownSkills = db
    .selectFrom('agentSkills')
    .select('skillId')
    .where('agentId', '=', agent.id);
  return readPage(query, {
    key: z.tuple([z.int32(), z.int()]),
    rows: (after, limit) =>
      selectRequests(db, agent.orgId)
        .where('requests.state', 'in', QUEUED_STATES)
        .where('skillId', 'in', ownSkills)
        .where(after ? isBehind(...after) : sql.lit(true))
        .orderBy('priority', 'desc')
        .orderBy('arrival')
        .limit(limit)
        .execute(),
    keyOf: ({ priority, arrival }): [number, number] => [priority, arrival],
  });
}
