import type { Contact } from '../../protocol/contacts';
import type { Db } from '../base/db/open';
import type { SessionRow } from '../schema/tables/calls';
import { isKeptCall } from './kept';

/** One customer, or an agent's contact with the customer that each call to it made. */
export type Identity = { contact?: Contact; customerIds: string[] };

/** Nothing for an id that is unknown, or erased already. */
export async function findIdentity(
  db: Db,
  orgId: string,
  id: string,
): Promise<Identity | undefined> {
  const contact = await db
    .selectFrom('contacts')
    .innerJoin('agents', 'agents.id', 'ownerAgentId')
    .selectAll('contacts')
    .where('contacts.id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const invited = db
    .selectFrom('invitations')
    .select('customerId')
    .where('contactId', '=', id);
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'orgId', 'searchText'])
    .where('id', 'in', contact ? invited : [id])
    .execute();
  const customerIds = customers
    .filter(each => each.orgId === orgId && each.searchText)
    .map(each => each.id);
  return contact || customerIds[0] ? { contact, customerIds } : undefined;
}

/** Their own calls, and those that they were invited into, oldest first. */
export function listCallsOf(db: Db, customerId: string): Promise<SessionRow[]> {
  const ids = db
    .selectFrom('sessions')
    .select('id')
    .where('customerId', '=', customerId)
    .union(
      db
        .selectFrom('invitations')
        .select('sessionId as id')
        .where('customerId', '=', customerId),
    );
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', 'in', ids)
    .where(isKeptCall)
    .orderBy('startedAt')
    .execute();
}

/** A visit's id is also its seat's, and so names them in chat and in what was shared. */
export async function listVisitIds(
  db: Db,
  customerId: string,
): Promise<string[]> {
  const visits = await db
    .selectFrom('visits')
    .select('id')
    .where('customerId', '=', customerId)
    .execute();
  return visits.map(({ id }) => id);
}
