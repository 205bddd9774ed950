import { randomUUID } from 'node:crypto';
import type { Db } from '../base/db/open';
import { insertRow, updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { customerText } from '../schema/customerText';

const ADDRESSES_SEARCHED = 20;

/** Everyone whose name is stored is a customer, so that they can be found and erased. Returns their id. */
export async function addCustomer(
  { tx, org, now }: Change,
  name: string,
  id: string = randomUUID(),
): Promise<string> {
  await insertRow(tx, 'customers', {
    id,
    orgId: org.id,
    name,
    searchText: customerText(name),
    createdAt: now,
  });
  return id;
}

/** Follows a change to their name, their reference or an address, their follow-ups' included. */
export async function refreshSearchText(
  db: Db,
  id?: string | null,
): Promise<void> {
  if (!id) {
    return;
  }
  const { name, reference, callAddress } = await db
    .selectFrom('customers')
    .select(['name', 'reference', 'callAddress'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const followUps = await db
    .selectFrom('followUps')
    .select('callAddress')
    .where('customerId', '=', id)
    .orderBy('createdAt', 'desc')
    .limit(ADDRESSES_SEARCHED)
    .execute();
  const addresses = [callAddress, ...followUps.map(each => each.callAddress)];
  await updateRow(db, 'customers', id, {
    searchText: customerText(name, reference, addresses),
  });
}
