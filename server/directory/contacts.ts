import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Contact, ContactFields } from '../../protocol/contacts';
import { Refusal } from '../../protocol/errors';
import type { Page } from '../../protocol/fields';
import type { SearchQuery } from '../../protocol/search';
import { readPageByName } from '../base/db/byName';
import type { Db } from '../base/db/open';
import {
  matches,
  nameKeyOf,
  nationalDigits,
  searchText,
} from '../base/db/search';
import type { Tables } from '../base/db/tables';

type Columns = Omit<Tables['contacts'], 'id' | 'ownerAgentId' | 'createdAt'>;

function columnsOf(fields: ContactFields): Columns {
  const { kind, name, organisation, callAddress, email, notes } = fields;
  return {
    kind,
    name,
    callAddress,
    organisation: organisation || null,
    email: email || null,
    notes: notes || null,
    nameKey: nameKeyOf(name),
    searchText: searchText(
      [
        name,
        organisation,
        callAddress,
        nationalDigits(callAddress),
        email,
      ].join(' '),
    ),
  };
}

const notFound = (): Refusal => new Refusal('not_found');

export function listContacts(
  db: Db,
  ownerAgentId: string,
  query: SearchQuery,
): Promise<Page<Contact>> {
  return readPageByName(
    db
      .selectFrom('contacts')
      .selectAll()
      .where('ownerAgentId', '=', ownerAgentId)
      .where(matches(sql.ref('searchText'), query.q)),
    query,
  );
}

export function getContact(
  db: Db,
  ownerAgentId: string,
  id: string,
): Promise<Contact> {
  return db
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', id)
    .where('ownerAgentId', '=', ownerAgentId)
    .executeTakeFirstOrThrow(notFound);
}

/** Adding the very same contact again, as a retry does, makes no second one. */
export async function addContact(
  db: Db,
  ownerAgentId: string,
  fields: ContactFields,
  createdAt: number,
): Promise<Contact> {
  const columns = { ownerAgentId, ...columnsOf(fields) };
  const twin = await db
    .selectFrom('contacts')
    .selectAll()
    .where(({ and }) => and(columns))
    .executeTakeFirst();
  return (
    twin ??
    db
      .insertInto('contacts')
      .values({ id: randomUUID(), createdAt, ...columns })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export function editContact(
  db: Db,
  ownerAgentId: string,
  id: string,
  fields: ContactFields,
): Promise<Contact> {
  return db
    .updateTable('contacts')
    .set(columnsOf(fields))
    .where('id', '=', id)
    .where('ownerAgentId', '=', ownerAgentId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

export async function deleteContact(
  db: Db,
  ownerAgentId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('contacts')
    .where('id', '=', id)
    .where('ownerAgentId', '=', ownerAgentId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
