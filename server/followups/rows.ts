import { randomUUID } from 'node:crypto';
import type { Insertable, Updateable } from 'kysely';
import { insertRow, updateRow } from '../base/db/rows';
import type { Tables } from '../base/db/tables';
import { audience } from '../base/sockets/hub';
import type { Change } from '../desk/change';
import type { FollowUpRow } from '../schema/tables/followUps';
import { refreshSearchText } from '../visits/customers';

// Every write goes through here, so that the owners' lists follow, and the search for a person.

type Table = Tables['followUps'];

function tellOwner(change: Change, ownerId: string): void {
  change.emit(audience.agents(change.org.id), 'followups.changed', { ownerId });
}

export async function addFollowUp(
  change: Change,
  followUp: Omit<Insertable<Table>, 'id' | 'orgId' | 'createdAt'>,
): Promise<string> {
  const id = randomUUID();
  await insertRow(change.tx, 'followUps', {
    ...followUp,
    id,
    orgId: change.org.id,
    createdAt: change.now,
  });
  await refreshSearchText(change.tx, followUp.customerId);
  tellOwner(change, followUp.ownerId);
  return id;
}

export async function updateFollowUp(
  change: Change,
  { id, ownerId, customerId }: FollowUpRow,
  update: Updateable<Table>,
): Promise<void> {
  await updateRow(change.tx, 'followUps', id, update);
  if (update.callAddress) {
    await refreshSearchText(change.tx, customerId);
  }
  for (const owner of new Set([ownerId, update.ownerId ?? ownerId])) {
    tellOwner(change, owner);
  }
}

export async function closeFollowUp(
  change: Change,
  followUp: FollowUpRow,
  closedAs: NonNullable<FollowUpRow['closedAs']>,
): Promise<void> {
  if (followUp.closedAt === null) {
    await updateFollowUp(change, followUp, {
      closedAs,
      closedAt: change.now,
      origin: null,
    });
  }
}

export async function deleteFollowUp(
  change: Change,
  { id, ownerId, customerId }: FollowUpRow,
): Promise<void> {
  await change.tx.deleteFrom('followUps').where('id', '=', id).execute();
  await refreshSearchText(change.tx, customerId);
  tellOwner(change, ownerId);
}
