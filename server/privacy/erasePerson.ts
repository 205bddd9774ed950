import { Refusal } from '../../protocol/errors';
import { updateRow } from '../base/db/rows';
import { endWait } from '../callers/leave';
import type { Context } from '../context';
import type { Change } from '../desk/change';
import {
  blankCustomer,
  blankInvitations,
  blankVisits,
  deleteFollowUps,
  deleteLinks,
  has,
} from './blank';
import { eraseCall, eraseGuestVisit, runSteps } from './eraseCall';
import { type Identity, listCallsOf, listVisitIds } from './person';

async function shutOutCustomer(change: Change, id: string): Promise<void> {
  const { tx } = change;
  const calls = await listCallsOf(tx, id);
  if (calls.some(({ endedAt }) => endedAt === null)) {
    throw new Refusal('person_in_call');
  }
  const waiting = await tx
    .selectFrom('visits')
    .select('id')
    .where('customerId', '=', id)
    .where('ending', 'is', null)
    .execute();
  for (const visit of waiting) {
    await endWait(change, visit.id, 'turned_away');
  }
  const theirs = has('customerId', id);
  await deleteLinks(change, theirs);
  await deleteFollowUps(change, theirs);
  await blankVisits(tx, theirs);
  await blankInvitations(tx, theirs);
  // A link that is made from now on is for a new customer.
  await updateRow(tx, 'customers', id, { reference: null });
}

/** The first command of an erasure. It ends their wait and every way back in, or refuses and changes nothing. */
export async function shutOut(
  change: Change,
  { customerIds }: Identity,
): Promise<void> {
  for (const id of customerIds) {
    await shutOutCustomer(change, id);
  }
}

async function eraseCustomer(
  { db, desk }: Context,
  orgId: string,
  id: string,
): Promise<void> {
  const visitIds = await listVisitIds(db, id);
  for (const call of await listCallsOf(db, id)) {
    const steps =
      call.customerId === id
        ? [eraseCall(call)]
        : visitIds.map(visitId => eraseGuestVisit(call.id, visitId));
    for (const step of steps) {
      await runSteps(desk, orgId, step);
    }
  }
  await desk.run(orgId, async change => {
    // A wrap-up may have booked a follow-up meanwhile.
    await shutOutCustomer(change, id);
    await blankCustomer(change.tx, id);
  });
}

/** The rest, in small commands. They can be found until the last, so an erasure that is cut off can be repeated. */
export async function eraseShutOut(
  context: Context,
  orgId: string,
  { contact, customerIds }: Identity,
): Promise<void> {
  for (const id of customerIds) {
    await eraseCustomer(context, orgId, id);
  }
  if (contact) {
    await context.desk.run(orgId, ({ tx }) =>
      tx.deleteFrom('contacts').where('id', '=', contact.id).execute(),
    );
  }
}
