import { sql } from 'kysely';
import * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import { Id, type Page } from '../../protocol/fields';
import type { FollowUp, FollowUpsQuery } from '../../protocol/followUps';
import type { Db } from '../base/db/open';
import { inOrder, readPage } from '../base/db/paging';
import type { AgentPrincipal } from '../base/principal';

/** An agent's own id, and those of their skills. */
export async function listOwnerIds(db: Db, agentId: string): Promise<string[]> {
  const skills = await db
    .selectFrom('agentSkills')
    .select('skillId')
    .where('agentId', '=', agentId)
    .execute();
  return [agentId, ...skills.map(({ skillId }) => skillId)];
}

/** A skill is not deleted from under the people who wait for its call. */
export async function assertOwnsNone(db: Db, skillId: string): Promise<void> {
  const open = await db
    .selectFrom('followUps')
    .select('id')
    .where('ownerId', '=', skillId)
    .where('closedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (open) {
    throw new Refusal('skill_has_followups');
  }
}

/** These follow-ups, the soonest first. */
export async function readFollowUps(
  db: Db,
  ids: string[],
): Promise<FollowUp[]> {
  if (ids.length === 0) {
    return [];
  }
  const calls = sql`from "followUpCalls" where "followUpId" = "followUps".id`;
  const rows = await db
    .selectFrom('followUps')
    .leftJoin('customers', 'customers.id', 'followUps.customerId')
    .leftJoin('skills', 'skills.id', 'followUps.ownerId')
    .leftJoin('agents as owner', 'owner.id', 'followUps.ownerId')
    .leftJoin('agents as taker', 'taker.id', 'followUps.takenBy')
    .select(({ fn }) => [
      'followUps.id',
      'followUps.name',
      'followUps.callAddress',
      'cause',
      'dueAt',
      'closedAs',
      'reference',
      'owner.id as agentId',
      'skills.id as skillId',
      fn.coalesce('owner.displayName', 'skills.name').as('ownerName'),
      'taker.displayName as takenByName',
      sql<number>`(select count("missedAt") ${calls})`.as('attempts'),
      sql<number | null>`(select max("missedAt") ${calls})`.as('lastAttemptAt'),
    ])
    .where('followUps.id', 'in', ids)
    .orderBy('dueAt')
    .orderBy('followUps.id')
    .execute();
  return rows.map(({ reference, ...row }) => ({
    ...row,
    verified: reference !== null,
  }));
}

type Key = [dueAt: number, id: string];

/** The open ones, the soonest first. Each owner's come from an index, so no page reads past itself. */
export async function listFollowUps(
  db: Db,
  agent: AgentPrincipal,
  query: FollowUpsQuery,
): Promise<Page<FollowUp>> {
  const isForAll = query.scope === 'organisation';
  if (isForAll && agent.role !== 'supervisor') {
    throw new Refusal('forbidden');
  }
  const owners = isForAll ? [agent.orgId] : await listOwnerIds(db, agent.id);

  async function rows(after: Key | null, limit: number): Promise<FollowUp[]> {
    const open = db
      .selectFrom('followUps')
      .select(['id', 'dueAt'])
      .where('closedAt', 'is', null);
    const firstOfEach = await Promise.all(
      owners.map(owner =>
        inOrder(open, ['dueAt', 'id'], after)
          .where(isForAll ? 'orgId' : 'ownerId', '=', owner)
          .limit(limit)
          .execute(),
      ),
    );
    const first = firstOfEach
      .flat()
      .sort((a, b) => a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1))
      .slice(0, limit);
    return readFollowUps(
      db,
      first.map(({ id }) => id),
    );
  }

  return readPage(query, {
    key: z.tuple([z.int(), Id]),
    keyOf: ({ dueAt, id }): Key => [dueAt, id],
    rows,
  });
}
