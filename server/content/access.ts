import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Principal } from '../auth/principal';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';
import type { SharedRow } from '../db/tables/content';

/**
 * A call's items are for its organisation's supervisors, the agents who took
 * part, and customers and guests for as long as they are in it.
 */
function visibleTo(principal: Principal): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'sharedItems'>();
  if (principal.kind === 'agent' && principal.role === 'supervisor') {
    return eb('sharedItems.orgId', '=', principal.orgId);
  }
  return eb.exists(
    eb
      .selectFrom('participants')
      .select('participants.id')
      .whereRef('participants.sessionId', '=', 'sharedItems.sessionId')
      .where('userId', '=', principal.id)
      .$if(principal.kind === 'visitor', seats =>
        seats.where('leftAt', 'is', null),
      ),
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
): Promise<void> {
  const inLibrary =
    principal.kind === 'agent' &&
    (await db
      .selectFrom('contentItems')
      .select('id')
      .where('fileId', '=', fileId)
      .where('orgId', '=', principal.orgId)
      .executeTakeFirst());
  if (!inLibrary) {
    await getShared(db, principal, 'fileId', fileId);
  }
}
