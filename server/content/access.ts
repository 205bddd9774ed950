import { expressionBuilder } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Condition, Db } from '../base/db/open';
import type { Tables } from '../base/db/tables';
import type { Principal } from '../base/principal';
import type { SharedRow } from '../schema/tables/content';
import { findTakeaway } from './takeaway';

/**
 * A call's items are for its organisation's supervisors, the agents who took
 * part, and customers and guests for as long as they are in it.
 */
function visibleTo(principal: Principal): Condition {
  const eb = expressionBuilder<Tables, 'sharedItems'>();
  if (principal.kind === 'agent' && principal.role === 'supervisor') {
    return eb('sharedItems.orgId', '=', principal.orgId);
  }
  const seats = eb
    .selectFrom('seats')
    .select('seats.sessionId')
    .where('userId', '=', principal.id);
  // Starting from a visitor's one seat spares a walk through every call that ever shared the file.
  return principal.kind === 'visitor'
    ? eb('sharedItems.sessionId', 'in', seats.where('leftAt', 'is', null))
    : eb.exists(
        seats.whereRef('seats.sessionId', '=', 'sharedItems.sessionId'),
      );
}

export function listShared(
  db: Db,
  principal: Principal,
  sessionId: string,
): Promise<SharedRow[]> {
  return db
    .selectFrom('sharedItems')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where(visibleTo(principal))
    .orderBy('arrival')
    .execute();
}

/** The first shared item with this id, or this file, that the principal may see. */
export function getShared(
  db: Db,
  principal: Principal,
  column: 'id' | 'fileId',
  value: string,
): Promise<SharedRow> {
  return db
    .selectFrom('sharedItems')
    .selectAll()
    .where(column, '=', value)
    .where(visibleTo(principal))
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function assertMayReadFile(
  db: Db,
  principal: Principal,
  fileId: string,
  now: number,
): Promise<void> {
  const inLibrary =
    principal.kind === 'agent' &&
    (await db
      .selectFrom('contentItems')
      .select('id')
      .where('fileId', '=', fileId)
      .where('orgId', '=', principal.orgId)
      .executeTakeFirst());
  const isTakeaway =
    principal.kind === 'visitor' &&
    (await findTakeaway(db, principal.id, now))?.items.some(
      item => item.fileId === fileId,
    );
  if (!inLibrary && !isTakeaway) {
    await getShared(db, principal, 'fileId', fileId);
  }
}
